import { DAY_MS, directionId, SECOND_MS, type Departure, type Language } from '@noriba/contract';
import { entryOf, type Day, type Instant, type Network, type Run, type Station } from '../network';
import type { Operations, Train } from '../operations';
import { destinationFrom, stopsFor } from './destination';
import { compareHeadings, directionsAt, firstFrom, type Direction, type Heading } from './directions';

const ROWS = 3;
/** Far enough for a line that runs only at weekends, or only on weekdays. */
const DAYS_AHEAD = 7;

interface Leaving extends Heading {
  run: Run;
  day: Day;
  call: number;
  expected: Instant;
}

export interface Board {
  departures: Departure[];
  /** The last moment at which it is right, unless the trains change. */
  validThrough: Instant;
}

export function boardAt(
  network: Network,
  operations: Operations,
  station: Station,
  now: Instant,
  language: Language,
): Board {
  const leaving = nextLeaving(network, operations, station, now);
  const { calendar } = network;
  return {
    departures: leaving.map(({ run, day, call }) =>
      departureOf(network, operations, operations.train(run, day), call, language),
    ),
    // Tomorrow the board looks one day further ahead.
    validThrough: leaving.reduce(
      (end, { expected }) => Math.min(end, expected),
      calendar.startOf(calendar.dayAt(now) + 1),
    ),
  };
}

/** Direction by direction, in the order in which the trains are expected to leave. */
function nextLeaving(network: Network, operations: Operations, station: Station, now: Instant): Leaving[] {
  const { calendar } = network;
  const isListed = ({ line }: Heading): boolean => line.role !== 'bus' || station.mode === 'bus';
  const directions = directionsAt(station).filter(isListed);
  const columns = new Map<string, Leaving[]>(directions.map(({ id }) => [id, []]));

  function offer(id: string, leaving: readonly Leaving[]): void {
    const column = [...(columns.get(id) ?? []), ...leaving];
    columns.set(
      id,
      column.sort((a, b) => a.expected - b.expected || a.run.index - b.run.index).slice(0, ROWS),
    );
  }

  const today = calendar.dayAt(now);
  const latest = directions.reduce((most, { seconds }) => Math.max(most, seconds[seconds.length - 1]), 0);
  const daysBack = Math.max(1, Math.floor((latest * SECOND_MS) / DAY_MS));
  for (let day = today - daysBack; day <= today + DAYS_AHEAD; day++) {
    const dayStart = calendar.startOf(day);
    const unfilled = directions.filter(
      ({ id }) => (columns.get(id)?.[ROWS - 1]?.expected ?? Infinity) > dayStart,
    );
    if (unfilled.length === 0 && day > today) break;
    const altered = indexAltered(operations.alteredTrains(day));
    for (const direction of unfilled) offer(direction.id, onTime(network, direction, day, now, altered.runs));
    for (const leaving of altered.byStation.get(station) ?? []) {
      if (leaving.expected >= now && isListed(leaving))
        offer(directionId(leaving.line.id, leaving.way), [leaving]);
    }
  }
  return [...columns.values()].flat().sort(compareHeadings);
}

/** One service day's next trains, of those that keep to the timetable. */
function onTime(
  network: Network,
  direction: Direction,
  day: Day,
  now: Instant,
  altered: ReadonlySet<Run>,
): Leaving[] {
  const { line, way, seconds, runs, calls } = direction;
  const dayStart = network.calendar.startOf(day);
  const found: Leaving[] = [];
  let place = firstFrom(direction, (now - dayStart) / SECOND_MS);
  for (; place < seconds.length && found.length < ROWS; place++) {
    const run = network.runs[runs[place]];
    if (!network.calendar.runsOn(run.service, day) || altered.has(run)) continue;
    found.push({ line, way, run, day, call: calls[place], expected: dayStart + seconds[place] * SECOND_MS });
  }
  return found;
}

interface AlteredIndex {
  runs: Set<Run>;
  byStation: Map<Station, Leaving[]>;
}

const alteredIndexes = new WeakMap<readonly Train[], AlteredIndex>();

function indexAltered(trains: readonly Train[]): AlteredIndex {
  const known = alteredIndexes.get(trains);
  if (known) return known;
  const byStation = new Map<Station, Leaving[]>();
  for (const { run, day, calls } of trains) {
    calls.forEach(({ station, canBoard, expectedDeparture }, call) => {
      if (!canBoard) return;
      const { line, way } = run.pattern.hops[call];
      entryOf(byStation, station, () => []).push({ line, way, run, day, call, expected: expectedDeparture });
    });
  }
  const index = { runs: new Set(trains.map(({ run }) => run)), byStation };
  alteredIndexes.set(trains, index);
  return index;
}

function departureOf(
  network: Network,
  operations: Operations,
  train: Train,
  index: number,
  language: Language,
): Departure {
  const { run, calls } = train;
  const call = calls[index];
  const { line, way } = run.pattern.hops[index];
  const destination = destinationFrom(train, index);
  let nextStop = index + 1;
  while (nextStop < calls.length - 1 && !stopsFor(calls[nextStop])) nextStop++;
  return {
    trainId: train.id,
    trainNo: run.number,
    type: run.type,
    stationId: call.station.id,
    lineId: line.id,
    direction: directionId(line.id, way),
    time: network.calendar.format(call.departure),
    delayMin: call.departureCancelled ? null : call.delayMin,
    destinationId: destination.id,
    destination: destination.names[language],
    platform: call.platform,
    platformChanged: call.platformChanged,
    cancelled: call.departureCancelled,
    suspended: operations.crossesClosure(train, index, nextStop),
  };
}
