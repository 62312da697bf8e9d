import { CAN_ALIGHT, CAN_BOARD } from '../network';
import type { Changes, Walks } from './changes';
import type { Lane } from './lanes';
import { onwardLanes, type Onward, type Seat, type ThroughRun } from './throughRuns';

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
  onward: readonly (readonly Onward[] | null)[];

  /** Lane `l` has the slots from `slotStart[l]` up to `slotStart[l + 1]`; its trips likewise. */
  slotStart: Int32Array;
  slotLane: Int32Array;
  slotStation: Int32Array;
  slotCall: Int32Array;
  slotAccess: Uint8Array;

  tripStart: Int32Array;
  tripLane: Int32Array;
  tripOffset: Int32Array;
  tripShift: Int32Array;
  /** In real time, the trip that each goes on as, or -1. */
  tripAfter: Int32Array;

  /** The slots that can be boarded at station `s` are entries `boardStart[s]` up to `boardStart[s + 1]`. */
  boardStart: Int32Array;
  boardSlot: Int32Array;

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

function indexBoarding(
  { slotStation, slotAccess }: Slots,
  stationCount: number,
): Pick<Layout, 'boardStart' | 'boardSlot'> {
  const boardStart = new Int32Array(stationCount + 1);
  for (let slot = 0; slot < slotAccess.length; slot++) {
    if (slotAccess[slot] & CAN_BOARD) boardStart[slotStation[slot] + 1]++;
  }
  for (let station = 0; station < stationCount; station++) boardStart[station + 1] += boardStart[station];
  const boardSlot = new Int32Array(boardStart[stationCount]);
  const free = boardStart.slice();
  for (let slot = 0; slot < slotAccess.length; slot++) {
    if (slotAccess[slot] & CAN_BOARD) boardSlot[free[slotStation[slot]]++] = slot;
  }
  return { boardStart, boardSlot };
}

export function layOut(
  lanes: readonly Lane[],
  throughRuns: readonly ThroughRun[],
  changes: Changes,
  sign: TimeSign,
): Layout {
  const slots = laySlots(lanes, sign);
  const trips = layTrips(lanes, sign);
  const departures = lanes.map((lane) => lane.departures);
  const arrivals = lanes.map((lane) => lane.arrivals);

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
    boardTimes: sign > 0 ? departures : arrivals,
    alightTimes: sign > 0 ? arrivals : departures,
    isBus: Uint8Array.from(lanes, (lane) => Number(lane.pattern.mode === 'bus')),
    onward: onwardLanes(links, trips.tripStart, trips.tripLane),
    tripAfter,
    changeSeconds: changes.seconds,
    walksAhead: sign > 0 ? changes.walksOut : changes.walksIn,
    walksBehind: sign > 0 ? changes.walksIn : changes.walksOut,
    ...slots,
    ...trips,
    ...indexBoarding(slots, changes.seconds.length),
  };
}
