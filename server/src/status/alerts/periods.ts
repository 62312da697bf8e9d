import { SECOND_MS } from '@noriba/contract';
import type { transit_realtime } from 'gtfs-realtime-bindings';
import type { Instant } from '../../network';

/** Feeds write "never" as any huge number, and no date on the wire can hold one. */
const END_OF_TIME = Date.UTC(9999, 0);

/** Open ends are infinite. */
export interface Period {
  start: Instant;
  end: Instant;
}

/** By start. An alert that gives none applies for as long as it is in the feed. */
export function readPeriods(ranges: readonly transit_realtime.ITimeRange[] | null | undefined): Period[] {
  return (ranges?.length ? ranges : [{}])
    .map(({ start, end }) => ({ start: instantOrElse(start, -Infinity), end: instantOrElse(end, Infinity) }))
    .filter(({ start, end }) => start < end)
    .sort((a, b) => (a.start < b.start ? -1 : 1));
}

function instantOrElse(seconds: transit_realtime.ITimeRange['start'], absent: Instant): Instant {
  const instant = Number(seconds ?? 0) * SECOND_MS || absent;
  return instant < END_OF_TIME ? instant : Infinity;
}

export function currentPeriod(periods: readonly Period[], now: Instant): Period | undefined {
  return periods.find(({ start, end }) => start <= now && now < end);
}

export function currentOrNextPeriod(periods: readonly Period[], now: Instant): Period | undefined {
  return periods.find(({ end }) => now < end);
}
