import { HOUR_MS, SECOND_MS } from '@noriba/contract';
import type { transit_realtime } from 'gtfs-realtime-bindings';
import { groupBy, instantOf, type Day, type Instant, type Network, type Run } from '../../network';
import { arrivalSeconds, callRange, departureSeconds, stationOfStop } from './calls';
import { dayOfField, given, secondsOfField } from './fields';
import { nearest } from './nearest';
import type { TripHints, TripMatch } from './types';

type Descriptor = transit_realtime.ITripDescriptor;

const DAY_SECONDS = 86_400;
/** An undated trip is today's, unless yesterday's or tomorrow's is under way within this time. */
const OTHER_DAY_REACH_MS = 6 * HOUR_MS;
/** A train found by number is another one if it starts further than this from the stated time. */
const START_TOLERANCE_MS = 3 * HOUR_MS;

/** How far the moment lies outside the trip's timetable. */
function distanceFrom({ calendar }: Network, match: TripMatch, moment: Instant): number {
  const [first, last] = callRange(match);
  const start = instantOf(calendar, match.day, departureSeconds(match.run, first));
  const end = instantOf(calendar, match.day, arrivalSeconds(match.run, last));
  return Math.max(0, start - moment, moment - end);
}

/** Feeds write a start after midnight both as 24:10 and as 00:10. */
function startDifference(run: Run, firstCall: number, startSeconds: number): number {
  const apart = Math.abs(departureSeconds(run, firstCall) - startSeconds) % DAY_SECONDS;
  return Math.min(apart, DAY_SECONDS - apart) * SECOND_MS;
}

/** The departures of a frequency-based trip differ in nothing but their start. */
function departureMeant(runs: readonly Run[], trip: Descriptor): Run | undefined {
  const start = secondsOfField(trip.startTime);
  return start === null ? undefined : nearest(runs, (run) => startDifference(run, 0, start));
}

function matchOnDay(network: Network, runs: readonly Run[], trip: Descriptor, day: Day): TripMatch | null {
  const running = runs.filter((run) => network.calendar.runsOn(run.service, day));
  const run = running.length > 1 ? departureMeant(running, trip) : running.at(0);
  const tripId = trip.tripId?.trim();
  return run ? { run, day, part: run.parts.find((part) => part.tripId === tripId) ?? null } : null;
}

function matchAmong(
  network: Network,
  runs: readonly Run[] | undefined,
  trip: Descriptor,
  { runningAt }: TripHints,
  now: Instant,
): TripMatch | null {
  if (!runs?.length) return null;
  const distance = (match: TripMatch): number => distanceFrom(network, match, runningAt ?? now);
  const nearOn = (day: Day): TripMatch | null => {
    const match = matchOnDay(network, runs, trip, day);
    return match && distance(match) <= OTHER_DAY_REACH_MS ? match : null;
  };

  const statedDay = dayOfField(trip.startDate);
  const day = statedDay ?? network.calendar.dayAt(runningAt ?? now);
  const candidates = [matchOnDay(network, runs, trip, day)];
  if (statedDay === null) candidates.push(nearOn(day - 1), nearOn(day + 1));
  else if (runningAt) {
    // Some feeds date a trip that starts after midnight by the calendar, and not by its service day.
    const eve = nearOn(day - 1);
    if (eve && departureSeconds(eve.run, callRange(eve)[0]) >= DAY_SECONDS) candidates.push(eve);
  }
  const found = candidates.filter((match) => match !== null);
  return found.length > 0 ? nearest(found, distance) : null;
}

/** A label may equal a train number by chance, so the rest of the entity must not speak against it. */
function isPlausible(network: Network, match: TripMatch, trip: Descriptor, hints: TripHints): boolean {
  const start = secondsOfField(trip.startTime);
  const startsThen =
    start === null ||
    match.run.parts.some((part) => startDifference(match.run, part.firstCall, start) <= START_TOLERANCE_MS);
  const stations = (hints.stopIds ?? []).flatMap((stopId) => stationOfStop(network, stopId) ?? []);
  const served = stations.filter((station) => match.run.pattern.stations.includes(station.index));
  return startsThen && served.length * 2 >= stations.length;
}

const startIndexes = new WeakMap<Network, Map<string, Run[]>>();

/** Without a trip id, the reference names a trip by its route, direction and start. */
function runsByStart(network: Network, trip: Descriptor): Run[] | undefined {
  const start = secondsOfField(trip.startTime);
  if (!trip.routeId || start === null) return undefined;
  let index = startIndexes.get(network);
  if (!index) {
    index = groupBy(network.runs, (run) => {
      const [{ route, directionId }] = run.parts;
      return `${departureSeconds(run, 0)} ${directionId} ${route.id}`;
    });
    startIndexes.set(network, index);
  }
  return index.get(`${start} ${given(trip, 'directionId')} ${trip.routeId}`);
}

/** Finds the run and service date that a feed means: by trip id, else by train number. */
export function matchTrip(
  network: Network,
  trip: Descriptor,
  hints: TripHints,
  now: Instant,
): TripMatch | null {
  const tripId = trip.tripId?.trim();
  const named = tripId ? network.runsByTripId.get(tripId) : runsByStart(network, trip);
  const byId = matchAmong(network, named, trip, hints, now);
  if (byId) return byId;

  // A known trip that doesn't run that day still tells the train's number.
  for (const number of [named?.[0].number, tripId, ...(hints.numbers ?? [])]) {
    const runs = number ? network.runsByKey.get(number.trim())?.filter((run) => run.number) : undefined;
    const match = matchAmong(network, runs, trip, hints, now);
    if (match && isPlausible(network, match, trip, hints)) return match;
  }
  return null;
}
