import { CAN_ALIGHT, CAN_BOARD } from '../network';
import type { Changes, Walks } from './changes';
import type { Lane } from './lanes';
import { ALL_DAY, periodAt } from './periods';
import { onwardLanes, type Onward, type Seat, type ThroughRun } from './throughRuns';

/** A lane with this many trips has some in most periods, so looking them all up would gain nothing. */
const BUSY_LANE_TRIPS = 100;

/** 1 searches forwards from a departure; -1 backwards from an arrival. */
export type TimeSign = 1 | -1;

/**
 * The lanes as flat arrays, in the order of scanning. With sign -1 it is the timetable in a mirror: calls
 * and trips are reversed, times negated, and boarding and alighting swapped, so one search serves both ways.
 *
 * A slot is a place where a lane stops. Trip `t` is at slot `s` at
 * `sign * (times[tripOffset[t] + slotCall[s]] + tripShift[t])`.
 */
export interface Layout {
  sign: TimeSign;
  lanes: readonly Lane[];
  /** By lane: the times at which riders get on, and get off. */
  boardTimes: readonly Int32Array[];
  alightTimes: readonly Int32Array[];
  isBus: Uint8Array;
  /** Where a scan starts to look for a trip. Scans update it, and it changes no result. */
  lastCaught: Int32Array;
  onward: readonly (readonly Onward[] | null)[];

  /** Lane `l` has the slots from `slotStart[l]` up to `slotStart[l + 1]`; its trips likewise. */
  slotStart: Int32Array;
  slotLane: Int32Array;
  slotStation: Int32Array;
  slotCall: Int32Array;
  slotAccess: Uint8Array;
  /** The periods in which a trip can be boarded there. */
  slotPeriods: Int32Array;

  tripStart: Int32Array;
  tripLane: Int32Array;
  tripOffset: Int32Array;
  tripShift: Int32Array;
  /** In real time, the trip that each goes on as, or -1. */
  tripAfter: Int32Array;

  /** The slots at station `s` are entries `visitStart[s]` up to `visitStart[s + 1]`. */
  visitStart: Int32Array;
  visitSlot: Int32Array;

  changeSeconds: Int32Array;
  walksAhead: Walks;
  walksBehind: Walks;
}

type Slots = Pick<Layout, 'slotStart' | 'slotLane' | 'slotStation' | 'slotCall' | 'slotAccess'>;
type Trips = Pick<Layout, 'tripStart' | 'tripLane' | 'tripOffset' | 'tripShift'>;

function laySlots(lanes: readonly Lane[], sign: TimeSign): Slots {
  const capacity = lanes.reduce((sum, lane) => sum + lane.lastCall - lane.firstCall + 1, 0);
  const slotStart = new Int32Array(lanes.length + 1);
  const slotLane = new Int32Array(capacity);
  const slotStation = new Int32Array(capacity);
  const slotCall = new Int32Array(capacity);
  const slotAccess = new Uint8Array(capacity);
  const [on, off] = sign > 0 ? [CAN_BOARD, CAN_ALIGHT] : [CAN_ALIGHT, CAN_BOARD];

  let slot = 0;
  lanes.forEach(({ pattern, firstCall, lastCall, access }, lane) => {
    const [first, last] = sign > 0 ? [firstCall, lastCall] : [lastCall, firstCall];
    for (let call = first; call !== last + sign; call += sign) {
      const boards = call !== last && access[call] & on ? CAN_BOARD : 0;
      const alights = call !== first && access[call] & off ? CAN_ALIGHT : 0;
      if (!boards && !alights) continue;
      slotLane[slot] = lane;
      slotStation[slot] = pattern.stations[call];
      slotCall[slot] = call;
      slotAccess[slot++] = boards | alights;
    }
    slotStart[lane + 1] = slot;
  });
  return { slotStart, slotLane, slotStation, slotCall, slotAccess };
}

function tripAt(tripStart: Int32Array, sign: TimeSign, lane: number, position: number): number {
  return sign > 0 ? tripStart[lane] + position : tripStart[lane + 1] - 1 - position;
}

export function seatOf({ tripStart, tripLane, sign }: Layout, trip: number): Seat {
  const lane = tripLane[trip];
  return { lane, position: Math.abs(trip - tripAt(tripStart, sign, lane, 0)) };
}

function layTrips(lanes: readonly Lane[], sign: TimeSign): Trips {
  const tripStart = new Int32Array(lanes.length + 1);
  lanes.forEach(({ trips }, lane) => (tripStart[lane + 1] = tripStart[lane] + trips.length));
  const tripLane = new Int32Array(tripStart[lanes.length]);
  const tripOffset = new Int32Array(tripLane.length);
  const tripShift = new Int32Array(tripLane.length);
  lanes.forEach(({ trips }, lane) => {
    let trip = tripAt(tripStart, sign, lane, 0);
    for (const { offset, shift } of trips) {
      tripLane[trip] = lane;
      tripOffset[trip] = offset;
      tripShift[trip] = shift;
      trip += sign;
    }
  });
  return { tripStart, tripLane, tripOffset, tripShift };
}

function boardingPeriods(
  { slotStart, slotCall, slotAccess }: Slots,
  { tripStart, tripOffset, tripShift }: Trips,
  boardTimes: readonly Int32Array[],
  sign: TimeSign,
): Int32Array {
  const periods = new Int32Array(slotCall.length);
  boardTimes.forEach((times, lane) => {
    const isBusy = tripStart[lane + 1] - tripStart[lane] >= BUSY_LANE_TRIPS;
    for (let slot = slotStart[lane]; slot < slotStart[lane + 1]; slot++) {
      if (!(slotAccess[slot] & CAN_BOARD)) continue;
      if (isBusy) periods[slot] = ALL_DAY;
      for (let trip = tripStart[lane]; !isBusy && trip < tripStart[lane + 1]; trip++) {
        periods[slot] |= periodAt(
          Math.imul(sign, times[tripOffset[trip] + slotCall[slot]] + tripShift[trip]),
        );
      }
    }
  });
  return periods;
}

function indexVisits(
  { slotStart, slotStation }: Slots,
  stationCount: number,
): Pick<Layout, 'visitStart' | 'visitSlot'> {
  const visitSlot = new Int32Array(slotStart[slotStart.length - 1]);
  const visitStart = new Int32Array(stationCount + 1);
  for (let slot = 0; slot < visitSlot.length; slot++) visitStart[slotStation[slot] + 1]++;
  for (let station = 0; station < stationCount; station++) visitStart[station + 1] += visitStart[station];
  const free = visitStart.slice();
  for (let slot = 0; slot < visitSlot.length; slot++) visitSlot[free[slotStation[slot]]++] = slot;
  return { visitStart, visitSlot };
}

export function layOut(
  lanes: readonly Lane[],
  throughRuns: readonly ThroughRun[],
  changes: Changes,
  sign: TimeSign,
): Layout {
  const slots = laySlots(lanes, sign);
  const trips = layTrips(lanes, sign);
  const boardTimes = lanes.map((lane) => (sign > 0 ? lane.departures : lane.arrivals));

  const tripAfter = new Int32Array(trips.tripLane.length).fill(-1);
  const links = throughRuns.map((seats) => {
    const before = tripAt(trips.tripStart, sign, seats.before.lane, seats.before.position);
    const after = tripAt(trips.tripStart, sign, seats.after.lane, seats.after.position);
    tripAfter[before] = after;
    return sign > 0 ? { from: before, to: after } : { from: after, to: before };
  });

  return {
    sign,
    lanes,
    boardTimes,
    alightTimes: lanes.map((lane) => (sign > 0 ? lane.arrivals : lane.departures)),
    slotPeriods: boardingPeriods(slots, trips, boardTimes, sign),
    isBus: Uint8Array.from(lanes, (lane) => Number(lane.pattern.mode === 'bus')),
    onward: onwardLanes(links, trips.tripStart, trips.tripLane),
    tripAfter,
    lastCaught: trips.tripStart.slice(0, -1),
    changeSeconds: changes.seconds,
    walksAhead: sign > 0 ? changes.walksOut : changes.walksIn,
    walksBehind: sign > 0 ? changes.walksIn : changes.walksOut,
    ...slots,
    ...trips,
    ...indexVisits(slots, changes.seconds.length),
  };
}
