import { instantOf, type Day, type Instant, type Network } from '../network';

const MIDNIGHT_SECONDS = 24 * 3600;
/** A night train doesn't draw its service day out into the next morning's. */
const LATEST_END_SECONDS = 28 * 3600;

export interface ServiceDay {
  day: Day;
  /** When the previous one ended. */
  start: Instant;
  end: Instant;
}

const endSecondsByNetwork = new WeakMap<Network, number>();

function lastArrivalSeconds(network: Network): number {
  let last = MIDNIGHT_SECONDS;
  for (const { pattern, offset } of network.runs) {
    if (pattern.hops[0]?.line.role === 'own')
      last = Math.max(last, pattern.arrivals[offset + pattern.hops.length]);
  }
  return last;
}

/** The service day under way. It ends at midnight, or when the timetable's last train has arrived. */
export function serviceDayAt(network: Network, now: Instant): ServiceDay {
  const endSeconds =
    endSecondsByNetwork.get(network) ?? Math.min(lastArrivalSeconds(network), LATEST_END_SECONDS);
  endSecondsByNetwork.set(network, endSeconds);
  const endOf = (day: Day): Instant => instantOf(network.calendar, day, endSeconds);
  const today = network.calendar.dayAt(now);
  const day = [today - 1, today].find((candidate) => now < endOf(candidate)) ?? today + 1;
  return { day, start: endOf(day - 1), end: endOf(day) };
}
