import type { Day, Instant, Network, Pattern, Run } from '../network';
import type { Train } from '../operations';

/** One of the service days that a search covers. */
export interface ServiceDay {
  day: Day;
  /** Seconds from the window's start to this day's. Not a whole day across a daylight-saving change. */
  shift: number;
  /** By service. */
  running: Uint8Array;
}

/** The previous, current and next service days. A search counts its seconds from `start`. */
export interface DayWindow {
  start: Instant;
  days: readonly ServiceDay[];
}

/** A run on one service day. Its time at a call is `times[offset + call] + shift`. */
export interface Trip {
  run: Run;
  day: Day;
  offset: number;
  shift: number;
  /** Only where it differs from the timetable. */
  train: Train | null;
}

/** The stretch of a pattern that some trips serve, and where their times are kept. */
export interface Course {
  pattern: Pattern;
  firstCall: number;
  lastCall: number;
  access: Uint8Array;
  arrivals: Int32Array;
  departures: Int32Array;
}

/** Trips of one course in time order, none overtaking another, so the first one caught is the best. */
export interface Lane extends Course {
  trips: Trip[];
}

export function dayWindow({ calendar }: Network, current: Day): DayWindow {
  const start = calendar.startOf(current);
  const days = [current - 1, current, current + 1].map((day) => ({
    day,
    shift: Math.round((calendar.startOf(day) - start) / 1000),
    running: new Uint8Array(calendar.serviceCount).map((_, service) => Number(calendar.runsOn(service, day))),
  }));
  return { start, days };
}

export function laneOf(course: Course, trips: Trip[]): Lane {
  const { pattern, firstCall, lastCall, access, arrivals, departures } = course;
  return { pattern, firstCall, lastCall, access, arrivals, departures, trips };
}

function staysBehind(
  { firstCall, lastCall, arrivals, departures }: Course,
  ahead: Trip,
  trip: Trip,
): boolean {
  const lead = trip.shift - ahead.shift;
  for (let call = firstCall; call < lastCall; call++) {
    if (departures[trip.offset + call] + lead < departures[ahead.offset + call]) return false;
    if (arrivals[trip.offset + call + 1] + lead < arrivals[ahead.offset + call + 1]) return false;
  }
  return true;
}

export function sortIntoLanes(course: Course, trips: Trip[]): Lane[] {
  const leaves = (trip: Trip): number => course.departures[trip.offset + course.firstCall] + trip.shift;
  const lanes: Lane[] = [];
  for (const trip of trips.sort((a, b) => leaves(a) - leaves(b))) {
    const lane = lanes.find((candidate) => staysBehind(course, candidate.trips.at(-1)!, trip));
    if (lane) lane.trips.push(trip);
    else lanes.push(laneOf(course, [trip]));
  }
  return lanes;
}

/** The lanes point into the network's own times, so a window costs little memory. */
export function scheduledLanes(pattern: Pattern, window: DayWindow): Lane[] {
  const trips: Trip[] = [];
  for (const { day, shift, running } of window.days) {
    for (const run of pattern.runs) {
      if (running[run.service]) trips.push({ run, day, offset: run.offset, shift, train: null });
    }
  }
  const { access, arrivals, departures } = pattern;
  const lastCall = pattern.stations.length - 1;
  return sortIntoLanes({ pattern, firstCall: 0, lastCall, access, arrivals, departures }, trips);
}
