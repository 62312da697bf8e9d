import { MINUTE_MS, SECOND_MS } from '@noriba/contract';
import { CAN_ALIGHT, CAN_BOARD, type Calendar } from '../network';
import type { CallUpdate, DatedRun } from '../realtime';
import type { Call } from './types';

export function timetabledCalls(calendar: Calendar, { run, day }: DatedRun): Call[] {
  const { access, arrivals, departures } = run.pattern;
  const dayStart = calendar.startOf(day);
  return run.stops.map(({ station }, call) => {
    const arrival = dayStart + arrivals[run.offset + call] * SECOND_MS;
    const departure = dayStart + departures[run.offset + call] * SECOND_MS;
    return {
      station,
      canBoard: (access[call] & CAN_BOARD) !== 0,
      canAlight: (access[call] & CAN_ALIGHT) !== 0,
      arrival,
      departure,
      expectedArrival: arrival,
      expectedDeparture: departure,
      delayMin: null,
      platform: run.platforms[call],
      platformChanged: false,
      arrivalCancelled: false,
      departureCancelled: false,
      onwardCancelled: false,
    };
  });
}

/** In seconds. `isStated` tells the feed's own figure for a call from one that was carried forward. */
type Delays = { arrival: number; departure: number; isStated: boolean } | null;

/** A delay carries forward, over skipped calls too, until the next update. So does having no data. */
function delaysByCall(callCount: number, updates: readonly CallUpdate[]): Delays[] {
  const delays = new Array<Delays | undefined>(callCount).fill(undefined);
  for (const { call, kind, arrivalDelay, departureDelay } of updates) {
    const arrival = arrivalDelay ?? departureDelay;
    if (kind === 'noData') delays[call] = null;
    if (kind !== 'timed' || arrival === null) continue;
    // A train that comes in early waits for its time.
    delays[call] = { arrival, departure: departureDelay ?? Math.max(0, arrival), isStated: true };
  }
  let carried: Delays = null;
  return delays.map((stated) => {
    if (stated === undefined) return carried;
    carried = stated && { arrival: stated.departure, departure: stated.departure, isStated: false };
    return stated;
  });
}

function applyDelays(calls: readonly Call[], delays: readonly Delays[]): void {
  // Times that the feed didn't state give way to those that it did, so that a train never runs backwards.
  let latest = Infinity;
  for (let index = calls.length - 1; index >= 0; index--) {
    const [call, delay] = [calls[index], delays[index]];
    const departure = call.departure + (delay?.departure ?? 0) * SECOND_MS;
    call.expectedDeparture = delay?.isStated ? departure : Math.min(departure, latest);
    const arrival = call.arrival + (delay?.arrival ?? 0) * SECOND_MS;
    latest = call.expectedArrival =
      index === calls.length - 1 ? arrival : Math.min(arrival, call.expectedDeparture);
  }

  let earliest = -Infinity;
  calls.forEach((call, index) => {
    call.expectedArrival = Math.max(call.expectedArrival, earliest);
    earliest = call.expectedDeparture = Math.max(call.expectedDeparture, call.expectedArrival);
    if (!delays[index]) return;
    const lateBy =
      index === calls.length - 1
        ? call.expectedArrival - call.arrival
        : call.expectedDeparture - call.departure;
    call.delayMin = Math.max(0, Math.floor(lateBy / MINUTE_MS));
  });
}

/** Lays a feed's times and platforms over the timetable's. Of two updates on one call, the later wins. */
export function applyUpdates(calls: readonly Call[], updates: readonly CallUpdate[]): void {
  applyDelays(calls, delaysByCall(calls.length, updates));
  for (const { call: index, platform } of updates) {
    const call = calls[index];
    if (platform === null || platform === call.platform) continue;
    call.platformChanged = call.platform !== null;
    call.platform = platform;
  }
}
