import { LRUCache } from 'lru-cache';
import { groupBy, type Day, type Instant, type Network, type Pattern } from '../network';
import type { Closure, Operations, Train } from '../operations';
import type { Changes } from './changes';
import { dayWindow, scheduledLanes, type DayWindow, type Lane } from './lanes';
import { layOut, type Layout, type TimeSign } from './layout';
import { closedHopsByPattern, liveLanes } from './liveLanes';
import type { Pause } from './searchQueue';
import { findThroughRuns } from './throughRuns';

const MAX_CACHED_DAYS = 40;
const MAX_CACHED_TRIPS = 600_000;

export type LiveState = Pick<Operations, 'alteredTrains' | 'closures'>;

/** How long a suspended section counts as closed. */
export type ClosedFor = 'untilResumption' | 'throughout';

/** Three service days as they run now, ready to scan. */
export interface Timetable {
  /** The instant from which its seconds count. */
  start: Instant;
  layout(sign: TimeSign): Layout;
}

interface Schedule {
  window: DayWindow;
  lanes: Map<Pattern, Lane[]>;
  tripCount: number;
  /** The latest timetables, each with the live lists that it was built from. */
  built: Partial<Record<ClosedFor, { timetable: Timetable; lists: (readonly object[])[] }>>;
}

/** Operations hands out the same list until something in it changes. */
function isSameList(a: readonly object[], b: readonly object[]): boolean {
  return a === b || a.length + b.length === 0;
}

/**
 * Gives the timetable around a day. The scheduled lanes are built once for that day, and a live change
 * rebuilds only the patterns that it touches, when the next search asks.
 */
export function createTimetables(
  network: Network,
  live: LiveState,
  changes: Changes,
  pause: Pause,
): (day: Day, closedFor: ClosedFor) => Promise<Timetable> {
  const schedules = new LRUCache<Day, Schedule>({
    max: MAX_CACHED_DAYS,
    maxSize: MAX_CACHED_TRIPS,
    // However large the network, today and one other day are kept.
    sizeCalculation: ({ tripCount }) => Math.min(tripCount + 1, MAX_CACHED_TRIPS / 2),
  });

  async function buildSchedule(day: Day): Promise<Schedule> {
    const window = dayWindow(network, day);
    const lanes = new Map<Pattern, Lane[]>();
    let tripCount = 0;
    for (const pattern of network.patterns) {
      const ofPattern = scheduledLanes(pattern, window);
      if (ofPattern.length === 0) continue;
      lanes.set(pattern, ofPattern);
      for (const lane of ofPattern) tripCount += lane.trips.length;
      await pause();
    }
    const schedule = { window, lanes, tripCount, built: {} };
    schedules.set(day, schedule);
    return schedule;
  }

  async function buildTimetable(
    schedule: Schedule,
    alteredTrains: readonly Train[],
    closures: readonly Closure[],
  ): Promise<Timetable> {
    const { window } = schedule;
    const altered = groupBy(alteredTrains, (train) => train.run.pattern);
    const patterns = new Set([...schedule.lanes.keys(), ...altered.keys()]);
    const closedHops = closedHopsByPattern(patterns, closures);

    const lanes: Lane[] = [];
    for (const pattern of patterns) {
      const scheduled = schedule.lanes.get(pattern) ?? [];
      const trains = altered.get(pattern);
      const closed = closedHops.get(pattern);
      if (trains || closed) {
        lanes.push(...liveLanes(pattern, scheduled, { trains: trains ?? [], closed: closed ?? [], window }));
        await pause();
      } else lanes.push(...scheduled);
    }
    const throughRuns = findThroughRuns(lanes, network.runs.length);
    await pause();

    const layouts: Partial<Record<TimeSign, Layout>> = {};
    return {
      start: window.start,
      layout: (sign) => (layouts[sign] ??= layOut(lanes, throughRuns, changes, sign)),
    };
  }

  return async (current, closedFor) => {
    const schedule = schedules.get(current) ?? (await buildSchedule(current));
    const closures = live.closures();
    const trains = schedule.window.days.map(({ day }) => live.alteredTrains(day));
    const lists = [closures, ...trains];
    const variant = closures.length === 0 ? 'untilResumption' : closedFor;
    const built = schedule.built[variant];
    if (built?.lists.every((list, index) => isSameList(list, lists[index]))) return built.timetable;

    const inForce =
      variant === 'throughout' ? closures.map((each) => ({ ...each, until: Infinity })) : closures;
    const timetable = await buildTimetable(schedule, trains.flat(), inForce);
    schedule.built[variant] = { timetable, lists };
    return timetable;
  };
}
