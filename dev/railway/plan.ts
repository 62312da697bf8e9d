import { MINUTE_MS, SECOND_MS } from '@noriba/contract';
import type { Gap, Instant, Network } from '@noriba/server/network';
import { between, chance } from './chance';
import type { Blockage, Conditions } from './conditions';
import { stepsOfHop } from './track';
import { arrivalOf, departureOf, lastCall, workingKey, type Working } from './workings';

/** One call as the simulated train really makes it. */
export interface PlannedCall {
  arrival: Instant;
  departure: Instant;
  /** False at the last call, and where the train is cancelled onward or turns back before a blockage. */
  leaves: boolean;
  /** A wait at a signal on the way to the next call, `share` of the way there. */
  halt?: { share: number; from: Instant; to: Instant };
}

const SHARE_OF_LATE_TRAINS = 0.2;
/** Trains that meet a blockage this soon are caught by it. Later ones are turned back on either side. */
const CAUGHT_WITHIN_MS = 10 * MINUTE_MS;
const WAIT_WITHOUT_ESTIMATE_MS = 10 * MINUTE_MS;

function everydayLateness(working: Working): number {
  const key = workingKey(working);
  return chance('late', key) < SHARE_OF_LATE_TRAINS ? between(1, 3, 'minutes', key) * MINUTE_MS : 0;
}

function runsOver({ run }: Working, hop: number, gaps: ReadonlySet<Gap>): boolean {
  return run.pattern.hops[hop].crossings.some(({ gap }) => gaps.has(gap));
}

/** The first blockage that a train meets on a hop, if it leaves at `departure` and takes `runningMs`. */
function blockageAhead(
  working: Working,
  hop: number,
  { departure, runningMs }: { departure: Instant; runningMs: number },
  blockages: readonly Blockage[],
): { blockage: Blockage; share: number; reachedAt: Instant } | null {
  if (!blockages.some(({ gaps }) => runsOver(working, hop, gaps))) return null;
  for (const { crossing, startShare } of stepsOfHop(working.run.pattern, hop)) {
    const reachedAt = departure + Math.round((startShare * runningMs) / SECOND_MS) * SECOND_MS;
    const blockage = blockages.find(
      ({ gaps, since, until }) =>
        gaps.has(crossing.gap) && reachedAt >= since && reachedAt < (until ?? Infinity),
    );
    if (blockage) return { blockage, share: startShare, reachedAt };
  }
  return null;
}

/** Runs one train from its first call to its last. The result depends on nothing but the arguments. */
export function planWorking(network: Network, working: Working, conditions: Conditions): PlannedCall[] {
  const cancelled = conditions.orders.get(workingKey(working))?.cancelled ?? [];
  let setback = conditions.setbacks.get(workingKey(working));
  let lateness = conditions.everydayDelays ? everydayLateness(working) : 0;

  function actual(timetableTime: Instant): Instant {
    if (setback && timetableTime + lateness > setback.since) {
      lateness += setback.minutes * MINUTE_MS;
      setback = undefined;
    }
    return timetableTime + lateness;
  }

  function obeySlowZones(hop: number, planned: PlannedCall): void {
    for (const { gaps, since, minutes } of conditions.slowZones) {
      if (!runsOver(working, hop, gaps) || arrivalOf(network, working, hop + 1) < since) continue;
      const lost = Math.max(0, between(...minutes, 'slow', workingKey(working)) * MINUTE_MS - lateness);
      lateness += lost;
      if (planned.departure >= since) planned.departure += lost;
    }
  }

  function obeyBlockages(hop: number, planned: PlannedCall): void {
    const { departure } = planned;
    const runningMs = actual(arrivalOf(network, working, hop + 1)) - departure;
    const ahead = blockageAhead(working, hop, { departure, runningMs }, conditions.blockages);
    if (!ahead) return;

    const { blockage, share, reachedAt } = ahead;
    const release = blockage.until ?? Math.max(conditions.now, reachedAt) + WAIT_WITHOUT_ESTIMATE_MS;
    if (departure < blockage.since) {
      planned.halt = { share, from: reachedAt, to: release };
      lateness += release - reachedAt;
    } else if (reachedAt < blockage.since + CAUGHT_WITHIN_MS) {
      planned.departure = release;
      lateness += release - departure;
    } else {
      planned.leaves = false;
    }
  }

  return Array.from(working.run.pattern.stations, (_, call) => {
    const planned: PlannedCall = {
      arrival: actual(arrivalOf(network, working, call)),
      departure: actual(departureOf(network, working, call)),
      leaves: call < lastCall(working.run) && !cancelled[call],
    };
    if (planned.leaves) {
      obeySlowZones(call, planned);
      obeyBlockages(call, planned);
    }
    return planned;
  });
}

export function isServed(plan: readonly PlannedCall[], call: number): boolean {
  return plan[call].leaves || (call > 0 && plan[call - 1].leaves);
}
