import { entryOf, type Instant, type Network } from '../network';
import type { Suspension } from '../status';
import { serviceDayAt } from './serviceDay';
import type { Timed } from './timedMemo';
import type { Closure, Train } from './types';

export interface Closures {
  list: readonly Closure[];
  /** By gap index. */
  byGap: ReadonlyMap<number, readonly Closure[]>;
}

export function closuresAt(
  network: Network,
  suspensions: readonly Suspension[],
  now: Instant,
): Timed<Closures> {
  const { start, end } = serviceDayAt(network, now);
  const list = suspensions.map((suspension) => {
    const { resumeEstimate } = suspension;
    return { ...suspension, until: resumeEstimate !== null && resumeEstimate > now ? resumeEstimate : end };
  });
  const byGap = new Map<number, Closure[]>();
  for (const closure of list) {
    for (const { index } of closure.gaps) entryOf(byGap, index, () => []).push(closure);
  }
  const estimates = suspensions.flatMap(({ resumeEstimate }) => resumeEstimate ?? []);
  return { value: { list, byGap }, turningPoints: [start, end, ...estimates] };
}

/** Whether a closure stops a train that leaves one call and reaches the next at these times. */
export function isClosedDuring({ since, until }: Closure, departure: Instant, arrival: Instant): boolean {
  return departure < until && arrival > since;
}

export function meetsClosure(
  { byGap }: Closures,
  { run, calls }: Train,
  fromCall: number,
  toCall: number,
): boolean {
  if (byGap.size === 0) return false;
  for (let hop = fromCall; hop < Math.min(toCall, calls.length - 1); hop++) {
    const isClosedThen = (closure: Closure): boolean =>
      isClosedDuring(closure, calls[hop].expectedDeparture, calls[hop + 1].expectedArrival);
    if (run.pattern.hops[hop].crossings.some(({ gap }) => byGap.get(gap.index)?.some(isClosedThen)))
      return true;
  }
  return false;
}
