import type { Lane, Trip } from './lanes';
import { seatOf, type Layout } from './layout';

/** The part of a ride that is on one trip. */
export interface Stage {
  lane: Lane;
  trip: Trip;
  fromCall: number;
  toCall: number;
}

/** One vehicle, from boarding to alighting. It has several stages where it runs through. */
export type Ride = Stage[];

/** Rides in real order. Walks fill the gaps between their stations. */
export interface Path {
  rides: Ride[];
  /** The time found at the far end: the arrival of a forward search, the departure of a backward one. */
  time: number;
}

export function arrivalAt({ lane, trip }: Stage, call: number): number {
  return lane.arrivals[trip.offset + call] + trip.shift;
}

export function departureAt({ lane, trip }: Stage, call: number): number {
  return lane.departures[trip.offset + call] + trip.shift;
}

/** The ride between two slots, given in real order. */
export function rideBetween(
  layout: Layout,
  firstTrip: number,
  firstSlot: number,
  lastTrip: number,
  lastSlot: number,
): Ride {
  const ride: Ride = [];
  for (let trip = firstTrip; ; trip = layout.tripAfter[trip]) {
    const seat = seatOf(layout, trip);
    const lane = layout.lanes[seat.lane];
    const fromCall = ride.length === 0 ? layout.slotCall[firstSlot] : lane.firstCall;
    const alights = trip === lastTrip && layout.slotCall[lastSlot] > fromCall;
    const toCall = alights ? layout.slotCall[lastSlot] : lane.lastCall;
    ride.push({ lane, trip: lane.trips[seat.position], fromCall, toCall });
    if (alights) return ride;
  }
}
