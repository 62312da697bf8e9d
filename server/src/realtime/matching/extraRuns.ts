import { DAY_MS, SECOND_MS } from '@noriba/contract';
import bindings, { type transit_realtime } from 'gtfs-realtime-bindings';
import {
  CAN_ALIGHT,
  CAN_BOARD,
  type Hop,
  type Instant,
  type Network,
  type Pattern,
  type Run,
  type Station,
  type Stop,
} from '../../network';
import { callRange, departureSeconds } from './calls';
import { dayOfField, given, instantOfField, secondsOfField } from './fields';
import type { DatedRun } from './types';

type TripUpdate = transit_realtime.ITripUpdate;

const { SKIPPED } = bindings.transit_realtime.TripUpdate.StopTimeUpdate.ScheduleRelationship;
/** A time further than this from the trip's date is a fault in the feed. */
const LONGEST_SERVICE_DAY_MS = 3 * DAY_MS;

type Timings = Pick<Pattern, 'mode' | 'stations' | 'access' | 'hops' | 'arrivals' | 'departures'>;

function standaloneRun(
  facts: Omit<Run, 'index' | 'key' | 'pattern' | 'offset' | 'continuesAs' | 'express'>,
  timings: Timings,
): Run {
  const runs: Run[] = [];
  const pattern = { ...timings, index: -1, runs };
  pattern.access[0] &= ~CAN_ALIGHT;
  pattern.access[pattern.access.length - 1] &= ~CAN_BOARD;
  // The mark keeps it apart from a timetabled train whose number or trip id it borrows.
  const key = `+${facts.parts[0].tripId}`;
  runs.push({ ...facts, index: -1, key, pattern, offset: 0, continuesAs: [], express: null });
  return runs[0];
}

/** A copy of a timetabled trip, at another time. */
export function duplicatedRun(network: Network, update: TripUpdate, now: Instant): DatedRun | null {
  const { trip, tripProperties: copy } = update;
  const tripId = trip.tripId?.trim() ?? '';
  const run = network.runsByTripId.get(tripId)?.[0];
  const part = run?.parts.find((candidate) => candidate.tripId === tripId);
  const startTime = copy?.startTime || trip.startTime;
  const start = secondsOfField(startTime);
  if (!run || !part || start === null) return null;

  const [first, last] = callRange({ run, part });
  const shift = start - departureSeconds(run, first);
  const shifted = (times: Int32Array): Int32Array =>
    times.slice(run.offset + first, run.offset + last + 1).map((seconds) => seconds + shift);
  const { pattern } = run;
  return {
    day: dayOfField(copy?.startDate || trip.startDate) ?? network.calendar.dayAt(now),
    run: standaloneRun(
      {
        ...run,
        number: copy?.tripShortName || null,
        parts: [{ ...part, tripId: copy?.tripId || `${tripId}@${startTime}`, firstCall: 0 }],
        stops: run.stops.slice(first, last + 1),
        platforms: run.platforms.slice(first, last + 1),
      },
      {
        mode: pattern.mode,
        stations: pattern.stations.slice(first, last + 1),
        access: pattern.access.slice(first, last + 1),
        hops: pattern.hops.slice(first, last),
        arrivals: shifted(pattern.arrivals),
        departures: shifted(pattern.departures),
      },
    ),
  };
}

interface ListedCall {
  stop: Stop;
  sequence: number;
  arrival: Instant;
  departure: Instant;
}

function listedCalls(network: Network, update: TripUpdate): ListedCall[] {
  const timeOf = (event?: transit_realtime.TripUpdate.IStopTimeEvent | null): Instant | null =>
    instantOfField(event?.scheduledTime) ?? instantOfField(event?.time);
  return (update.stopTimeUpdate ?? [])
    .flatMap((listed, index) => {
      const stop = network.stopById.get(listed.stopId?.trim() ?? '');
      const arrival = timeOf(listed.arrival) ?? timeOf(listed.departure);
      if (!stop || arrival === null || listed.scheduleRelationship === SKIPPED) return [];
      const departure = Math.max(arrival, timeOf(listed.departure) ?? arrival);
      return [{ stop, sequence: given(listed, 'stopSequence') ?? index, arrival, departure }];
    })
    .filter(({ stop }, index, calls) => stop.station !== calls[index - 1]?.stop.station);
}

/** Timetabled patterns through these stations: the route's own first, then those most like the list. */
function similarPatterns(stations: readonly Station[], routeId: string | null | undefined): Pattern[] {
  const scores = new Map<Pattern, number>();
  stations.slice(1).forEach((next, index) => {
    for (const { pattern, call } of stations[index].visits) {
      if (pattern.stations.includes(next.index, call)) scores.set(pattern, (scores.get(pattern) ?? 0) + 1);
    }
  });
  const onRoute = (pattern: Pattern): number =>
    Number(pattern.runs[0].parts.some((part) => part.route.id === routeId));
  return [...scores]
    .sort(([a, x], [b, y]) => onRoute(b) - onRoute(a) || y - x || a.stations.length - b.stations.length)
    .map(([pattern]) => pattern);
}

/** The timetabled train that tells an added one's service type. */
function modelRun(origin: Station, similar: readonly Pattern[], routeId: string | null | undefined): Run {
  for (const pattern of [...similar, ...origin.visits.map((visit) => visit.pattern)]) {
    const ofRoute = pattern.runs.find((run) => run.parts[0].route.id === routeId);
    if (ofRoute) return ofRoute;
  }
  return (similar.find(({ runs }) => !runs[0].express) ?? similar[0]).runs[0];
}

function borrowHop(patterns: readonly Pattern[], from: Station, to: Station): Hop | null {
  for (const { stations, hops } of patterns) {
    const start = stations.indexOf(from.index);
    const end = start < 0 ? -1 : stations.indexOf(to.index, start);
    if (end > 0) return { ...hops[start], crossings: hops.slice(start, end).flatMap((hop) => hop.crossings) };
  }
  return null;
}

/** A train that only the feed knows. It takes the track that timetabled trains take between its stops. */
export function addedRun(network: Network, update: TripUpdate): DatedRun | null {
  const { trip } = update;
  const calls = listedCalls(network, update);
  if (!trip.tripId || calls.length < 2) return null;

  const day = dayOfField(trip.startDate) ?? network.calendar.dayAt(calls[0].departure);
  const dayStart = network.calendar.startOf(day);
  const isSound = calls.every(
    ({ arrival, departure }, index) =>
      Math.max(dayStart - arrival, departure - dayStart) < LONGEST_SERVICE_DAY_MS &&
      (index === 0 || arrival >= calls[index - 1].arrival),
  );
  const stations = calls.map(({ stop }) => stop.station);
  const patterns = similarPatterns(stations, trip.routeId);
  const hops = stations.slice(1).map((to, index) => borrowHop(patterns, stations[index], to));
  if (!isSound || !hops.every((hop) => hop !== null)) return null;

  const model = modelRun(stations[0], patterns, trip.routeId);
  const part = {
    tripId: trip.tripId.trim(),
    route: network.routeById.get(trip.routeId ?? '') ?? model.parts[0].route,
    directionId: given(trip, 'directionId') ?? model.parts[0].directionId,
    firstCall: 0,
    sequences: calls.map(({ sequence }) => sequence),
  };
  const run = standaloneRun(
    {
      number: update.tripProperties?.tripShortName || null,
      service: model.service,
      type: model.type,
      parts: [part],
      stops: calls.map(({ stop }) => stop),
      platforms: calls.map(({ stop }) => stop.platform),
      formation: null,
    },
    {
      mode: model.pattern.mode,
      stations: Int32Array.from(stations, (station) => station.index),
      access: new Uint8Array(calls.length).fill(CAN_BOARD | CAN_ALIGHT),
      hops,
      arrivals: Int32Array.from(calls, ({ arrival }) => (arrival - dayStart) / SECOND_MS),
      departures: Int32Array.from(calls, ({ departure }) => (departure - dayStart) / SECOND_MS),
    },
  );
  return { run, day };
}
