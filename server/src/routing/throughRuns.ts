import { groupBy } from '../network';
import type { Lane, Trip } from './lanes';

/** A trip's place among the lanes. */
export interface Seat {
  lane: number;
  position: number;
}

/** A vehicle ends one trip and goes on as another, with its riders aboard. */
export interface ThroughRun {
  before: Seat;
  after: Seat;
}

/**
 * Another lane that riders of a lane reach by staying aboard. Both arrays are indexed by the first trip
 * that a rider can catch, since a later trip may run through where that one doesn't.
 */
export interface Onward {
  lane: number;
  /** The trip to take, or -1. */
  take: Int32Array;
  /** The trip that it becomes. */
  becomes: Int32Array;
}

function reachesTheEnd(lane: Lane): boolean {
  return lane.lastCall === lane.pattern.stations.length - 1;
}

export function findThroughRuns(lanes: readonly Lane[], runCount: number): ThroughRun[] {
  const ending: Seat[] = [];
  lanes.forEach((lane, index) => {
    if (!reachesTheEnd(lane)) return;
    lane.trips.forEach(({ run }, position) => {
      if (run.continuesAs.length > 0) ending.push({ lane: index, position });
    });
  });
  if (ending.length === 0) return [];

  // A window's three days leave different remainders.
  const keyOf = (run: Trip['run'], day: number): number => run.index * 3 + (day % 3);
  const startLane = new Int32Array(runCount * 3).fill(-1);
  const startPosition = new Int32Array(runCount * 3);
  lanes.forEach((lane, index) => {
    if (lane.firstCall > 0 || lane.pattern.index < 0) return;
    lane.trips.forEach(({ run, day }, position) => {
      startLane[keyOf(run, day)] = index;
      startPosition[keyOf(run, day)] = position;
    });
  });

  const throughRuns: ThroughRun[] = [];
  for (const before of ending) {
    const lane = lanes[before.lane];
    const trip = lane.trips[before.position];
    const key = trip.run.continuesAs.map((run) => keyOf(run, trip.day)).find((next) => startLane[next] >= 0);
    if (key === undefined) continue;
    const nextLane = lanes[startLane[key]];
    const next = nextLane.trips[startPosition[key]];
    const arrives = lane.arrivals[trip.offset + lane.lastCall] + trip.shift;
    if (nextLane.departures[next.offset] + next.shift < arrives) continue;
    throughRuns.push({ before, after: { lane: startLane[key], position: startPosition[key] } });
  }
  return throughRuns;
}

/**
 * Every lane's onward lanes, however many trips ahead. `links` join trips in the direction of the search,
 * which are numbered in scanning order: those of lane `l` from `tripStart[l]` up to `tripStart[l + 1]`.
 */
export function onwardLanes(
  links: readonly { from: number; to: number }[],
  tripStart: Int32Array,
  tripLane: Int32Array,
): (Onward[] | null)[] {
  const byLane = new Array<Onward[] | null>(tripStart.length - 1).fill(null);
  const linksFrom = groupBy(links, ({ from }) => from);

  for (const [trip, firstLinks] of linksFrom) {
    const lane = tripLane[trip];
    const tripCount = tripStart[lane + 1] - tripStart[lane];
    const onwards = (byLane[lane] ??= []);
    // Grows while it is read. Being a set, it ends even if a feed's block goes round in no time.
    const ahead = new Set(firstLinks.map(({ to }) => to));
    for (const next of ahead) {
      let onward = onwards.find((candidate) => candidate.lane === tripLane[next]);
      if (!onward) {
        onward = {
          lane: tripLane[next],
          take: new Int32Array(tripCount).fill(-1),
          becomes: new Int32Array(tripCount).fill(tripLane.length),
        };
        onwards.push(onward);
      }
      const position = trip - tripStart[lane];
      if (next < onward.becomes[position]) {
        onward.take[position] = trip;
        onward.becomes[position] = next;
      }
      // A vehicle that is back in its own lane is a later trip, which could be caught from the start.
      if (tripLane[next] !== lane || next < trip) linksFrom.get(next)?.forEach(({ to }) => ahead.add(to));
    }
  }

  for (const { take, becomes } of byLane.flatMap((onwards) => onwards ?? [])) {
    for (let position = take.length - 2; position >= 0; position--) {
      if (becomes[position + 1] >= becomes[position]) continue;
      take[position] = take[position + 1];
      becomes[position] = becomes[position + 1];
    }
  }
  return byLane;
}
