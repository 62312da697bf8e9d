import { CAN_ALIGHT, CAN_BOARD, groupBy, type Pattern } from '../network';
import { isClosedDuring, type Closure, type Train } from '../operations';
import { laneOf, sortIntoLanes, type Course, type DayWindow, type Lane, type Trip } from './lanes';

/** A closed section between `call` and the next call. */
export interface ClosedHop {
  call: number;
  closure: Closure;
}

/** A stretch of a trip that riders can use from end to end. */
interface Piece {
  course: Course;
  trip: Trip;
}

export function closedHopsByPattern(
  patterns: Iterable<Pattern>,
  closures: readonly Closure[],
): Map<Pattern, ClosedHop[]> {
  const byPattern = new Map<Pattern, ClosedHop[]>();
  if (closures.length === 0) return byPattern;
  const byGap = groupBy(
    closures.flatMap((closure) => closure.gaps.map((gap) => ({ gap, closure }))),
    ({ gap }) => gap,
  );
  for (const pattern of patterns) {
    const closed: ClosedHop[] = [];
    pattern.hops.forEach((hop, call) => {
      for (const { gap } of hop.crossings)
        byGap.get(gap)?.forEach(({ closure }) => closed.push({ call, closure }));
    });
    if (closed.length > 0) byPattern.set(pattern, closed);
  }
  return byPattern;
}

/** The calls after which the trip would meet a section while it is closed. */
function blockedCalls({ course, trip }: Piece, closed: readonly ClosedHop[], window: DayWindow): number[] {
  const instant = (times: Int32Array, call: number): number =>
    window.start + (times[trip.offset + call] + trip.shift) * 1000;
  return closed
    .filter(({ call, closure }) =>
      isClosedDuring(closure, instant(course.departures, call), instant(course.arrivals, call + 1)),
    )
    .map(({ call }) => call);
}

function cancelledHops({ calls }: Train): number[] {
  return calls.flatMap(({ onwardCancelled }, call) => (onwardCancelled ? call : []));
}

function cutAfter({ course, trip }: Piece, calls: readonly number[]): Piece[] {
  const pieces: Piece[] = [];
  let { firstCall } = course;
  for (const lastCall of [...calls, course.lastCall].sort((a, b) => a - b)) {
    if (lastCall > firstCall) pieces.push({ course: { ...course, firstCall, lastCall }, trip });
    firstCall = lastCall + 1;
  }
  return pieces;
}

/** The trains of one pattern that differ from the timetable, with their expected times. */
function expectedPieces(pattern: Pattern, trains: readonly Train[], window: DayWindow): Piece[] {
  const callCount = pattern.stations.length;
  const arrivals = new Int32Array(trains.length * callCount);
  const departures = new Int32Array(arrivals.length);

  return trains.flatMap((train, index) => {
    const firstCall = train.calls.findIndex((call) => !call.departureCancelled);
    const lastCall = train.calls.findLastIndex((call) => !call.arrivalCancelled);
    if (firstCall < 0 || lastCall <= firstCall) return [];

    const offset = index * callCount;
    const access = pattern.access.slice();
    // A feed's estimates can run backwards, which no search may.
    let latest = -Infinity;
    const advanceTo = (instant: number): number =>
      (latest = Math.max(latest, Math.round((instant - window.start) / 1000)));
    for (let call = firstCall; call <= lastCall; call++) {
      const { expectedArrival, expectedDeparture, arrivalCancelled, departureCancelled } = train.calls[call];
      arrivals[offset + call] = advanceTo(expectedArrival);
      departures[offset + call] = advanceTo(expectedDeparture);
      if (arrivalCancelled) access[call] &= ~CAN_ALIGHT;
      if (departureCancelled) access[call] &= ~CAN_BOARD;
    }
    return {
      course: { pattern, firstCall, lastCall, access, arrivals, departures },
      trip: { run: train.run, day: train.day, offset, shift: 0, train },
    };
  });
}

function lanesOfPieces(pieces: readonly Piece[]): Lane[] {
  const alike = groupBy(
    pieces,
    ({ course }) => `${course.firstCall} ${course.lastCall} ${course.access.join('')}`,
  );
  return [...alike.values()].flatMap((group) =>
    sortIntoLanes(
      group[0].course,
      group.map(({ trip }) => trip),
    ),
  );
}

/** One pattern's lanes once its altered trains and closed sections are laid over the scheduled ones. */
export function liveLanes(
  pattern: Pattern,
  scheduled: readonly Lane[],
  live: { trains: readonly Train[]; closed: readonly ClosedHop[]; window: DayWindow },
): Lane[] {
  const { trains, closed, window } = live;
  const trainsByRun = groupBy(trains, (train) => train.run);
  const cut: Piece[] = [];

  const undisturbed = scheduled.map((lane) => {
    const kept: Trip[] = [];
    for (const trip of lane.trips) {
      if (trainsByRun.get(trip.run)?.some((train) => train.day === trip.day)) continue;
      const whole = { course: lane, trip };
      const blocked = blockedCalls(whole, closed, window);
      if (blocked.length === 0) kept.push(trip);
      else cut.push(...cutAfter(whole, blocked));
    }
    return laneOf(lane, kept);
  });

  const altered = expectedPieces(pattern, trains, window).flatMap((piece) => {
    const { firstCall, lastCall } = piece.course;
    const breaks = [...cancelledHops(piece.trip.train!), ...blockedCalls(piece, closed, window)];
    return cutAfter(
      piece,
      breaks.filter((call) => call >= firstCall && call < lastCall),
    );
  });

  return [
    ...undisturbed.filter((lane) => lane.trips.length > 0),
    ...lanesOfPieces(cut),
    ...lanesOfPieces(altered),
  ];
}
