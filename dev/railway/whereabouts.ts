import { MINUTE_MS, SECOND_MS } from '@noriba/contract';
import type { Instant } from '@noriba/server/network';
import { isServed, type PlannedCall } from './plan';
import type { Working } from './workings';

/** At a call, or `share` of the way to it from the call before. */
export interface Whereabouts {
  call: number;
  share: number | null;
}

/** How long a train is seen at the platform before it starts and after it ends. */
const LAYOVER_MS = MINUTE_MS;
/** Many timetables give one time for arrival and departure, and yet their trains stop. */
const LEAST_DWELL_MS = 25 * SECOND_MS;

function shareOfHop({ departure, halt }: PlannedCall, arrival: Instant, now: Instant): number {
  if (!halt) return (now - departure) / (arrival - departure);
  if (now < halt.from) return (halt.share * (now - departure)) / (halt.from - departure);
  if (now <= halt.to) return halt.share;
  return halt.share + ((1 - halt.share) * (now - halt.to)) / (arrival - halt.to);
}

/** Null while the train is not in service. */
export function whereabouts(
  working: Working,
  plan: readonly PlannedCall[],
  now: Instant,
): Whereabouts | null {
  const call = plan.findIndex(
    ({ arrival, departure, leaves }, index) =>
      isServed(plan, index) && now <= (leaves ? departure : arrival + LAYOVER_MS),
  );
  if (call < 0) return null;
  const { arrival, departure } = plan[call];
  if (call === 0 || !plan[call - 1].leaves)
    return now >= departure - LAYOVER_MS ? { call, share: null } : null;
  const stops = working.run.pattern.access[call] !== 0;
  const standsFrom = stops ? Math.min(arrival, departure - LEAST_DWELL_MS) : arrival;
  return { call, share: now >= standsFrom ? null : shareOfHop(plan[call - 1], arrival, now) };
}
