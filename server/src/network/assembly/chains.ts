import { entryOf } from '../collections';
import type { DaySet, Feed, FeedTrip } from '../gtfs/types';
import { formatSeconds } from '../timeZone';
import type { CompanyRoute, Course } from './courses';

/** The longest that a train stands between two trips of one number. */
const MAX_WAIT_SECONDS = 2 * 3600;
/** With more trips than this on one date, a trip_short_name is a label such as "S1", and no train number. */
const MAX_TRIPS_OF_A_NUMBER = 12;

export interface Leg {
  trip: FeedTrip;
  course: Course;
}

/** A run in the making: the trips that it is made of, on the dates when all of them run. */
export interface Chain {
  legs: Leg[];
  days: DaySet;
  /** Without the company's prefix. */
  key: string;
  number: string | null;
  /** Seconds added to every time, for one departure of a frequency-based trip. */
  shift: number;
}

export function departureOf(feed: Feed, trip: FeedTrip): number {
  return feed.departures[trip.offset];
}

function arrivalOf(feed: Feed, trip: FeedTrip): number {
  return feed.arrivals[trip.offset + trip.calls.stops.length - 1];
}

function isLabel(number: string, legs: readonly Leg[]): boolean {
  const most = /\d/.test(number) ? MAX_TRIPS_OF_A_NUMBER : 1;
  if (legs.length <= most) return false;
  // The dates with at least one trip, those with at least two, and so on.
  const layers: DaySet[] = [];
  for (const { trip } of legs) {
    for (let depth = 0, days = trip.days; days; depth++) {
      if (depth === most) return true;
      const layer = layers[depth] ?? 0n;
      layers[depth] = layer | days;
      days &= layer;
    }
  }
  return false;
}

function leadsTo(feed: Feed, { legs }: Chain, next: Leg): boolean {
  const { trip, course } = legs[legs.length - 1];
  const [before, after] = [course.stations, next.course.stations];
  if (before.at(-1) !== after[0] || course.owner.mode !== next.course.owner.mode) return false;
  const wait = departureOf(feed, next.trip) - arrivalOf(feed, trip);
  const isWayBack =
    before.at(-2) === after[1] && legs.some((leg) => leg.course.stations.includes(after[after.length - 1]));
  return wait >= 0 && wait <= MAX_WAIT_SECONDS && !isWayBack && trip.staysAboard?.get(next.trip) !== false;
}

/** Where one trip follows another on only some of its dates, the train is a different run on the others. */
function chainByNumber(feed: Feed, number: string, legs: Leg[]): Chain[] {
  const chains: Chain[] = [];
  for (const leg of legs.sort((a, b) => departureOf(feed, a.trip) - departureOf(feed, b.trip))) {
    let alone = leg.trip.days;
    for (const chain of chains.filter((earlier) => leadsTo(feed, earlier, leg))) {
      const days = chain.days & alone;
      if (!days) continue;
      chains.push({ legs: [...chain.legs, leg], days, key: number, number, shift: 0 });
      chain.days ^= days;
      alone ^= days;
    }
    if (alone) chains.push({ legs: [leg], days: alone, key: number, number, shift: 0 });
  }
  return chains.filter(({ days }) => days);
}

function expandHeadways(feed: Feed, leg: Leg): Chain[] {
  const { trip } = leg;
  const legs = [leg];
  const starts = new Set<number>();
  for (const { start, seconds, count } of trip.headways ?? []) {
    for (let turn = 0; turn < count; turn++) starts.add(start + turn * seconds);
  }
  return [...starts].map((start) => {
    const key = `${trip.id}@${formatSeconds(start)}`;
    return { legs, days: trip.days, key, number: null, shift: start - departureOf(feed, trip) };
  });
}

/** Trains before buses, and long runs before short: the first to ask for a key keeps it. */
function byClaimToKey(a: Chain, b: Chain): number {
  const isBus = ({ legs }: Chain): number => Number(legs[0].course.owner.mode === 'bus');
  const callCount = ({ legs }: Chain): number =>
    legs.reduce((sum, { course }) => sum + course.hops.length, 0);
  return isBus(a) - isBus(b) || callCount(b) - callCount(a);
}

/** The chains of one feed's routes. Their keys may still collide. */
export function chainTrips(feed: Feed, routes: readonly CompanyRoute[]): Chain[] {
  const byNumber = new Map<string, Leg[]>();
  const unnumbered: Leg[] = [];
  for (const course of routes.flatMap((route) => route.courses)) {
    for (const trip of course.trips) {
      (trip.number && !trip.headways ? entryOf(byNumber, trip.number, () => []) : unnumbered).push({
        trip,
        course,
      });
    }
  }

  const chains: Chain[] = [];
  for (const [number, legs] of byNumber) {
    if (isLabel(number, legs)) for (const leg of legs) unnumbered.push(leg);
    else for (const chain of chainByNumber(feed, number, legs).sort(byClaimToKey)) chains.push(chain);
  }
  for (const leg of unnumbered) {
    if (leg.trip.headways) for (const chain of expandHeadways(feed, leg)) chains.push(chain);
    else chains.push({ legs: [leg], days: leg.trip.days, key: leg.trip.id, number: null, shift: 0 });
  }
  return chains;
}
