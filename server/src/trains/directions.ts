import { directionId, WAYS } from '@noriba/contract';
import { CAN_BOARD, entryOf, groupBy, type Hop, type Station } from '../network';

/** Room for a departure's number below its time, within a float's 53 bits. */
const ORDINALS = 2 ** 26;

export type Heading = Pick<Hop, 'line' | 'way'>;

/** Every timetabled departure one way along a line, on any date, by time. The arrays run in parallel. */
export interface Direction extends Heading {
  id: string;
  seconds: Int32Array;
  /** Indexes into `Network.runs`. */
  runs: Int32Array;
  calls: Int32Array;
}

const byStation = new WeakMap<Station, readonly Direction[]>();

export function compareHeadings(a: Heading, b: Heading): number {
  return a.line.index - b.line.index || WAYS.indexOf(a.way) - WAYS.indexOf(b.way);
}

/** Built when a station is first asked for, since a large network has millions of departures. */
export function directionsAt(station: Station): readonly Direction[] {
  return entryOf(byStation, station, () => indexStation(station));
}

function indexStation(station: Station): Direction[] {
  const boarded = station.visits.filter(({ pattern, call }) => pattern.access[call] & CAN_BOARD);
  const visitsById = groupBy(boarded, ({ pattern, call }) =>
    directionId(pattern.hops[call].line.id, pattern.hops[call].way),
  );
  return Array.from(visitsById, ([id, visits]) => indexDirection(id, visits)).sort(compareHeadings);
}

function indexDirection(id: string, visits: Station['visits']): Direction {
  const count = visits.reduce((sum, { pattern }) => sum + pattern.runs.length, 0);
  // Sorting plain numbers is several times quicker than sorting with a comparison function.
  const keys = new Float64Array(count);
  const unsorted = { runs: new Int32Array(count), calls: new Int32Array(count) };
  let ordinal = 0;
  for (const { pattern, call } of visits) {
    for (const run of pattern.runs) {
      keys[ordinal] = pattern.departures[run.offset + call] * ORDINALS + ordinal;
      unsorted.runs[ordinal] = run.index;
      unsorted.calls[ordinal++] = call;
    }
  }

  const { line, way } = visits[0].pattern.hops[visits[0].call];
  const [seconds, runs, calls] = [new Int32Array(count), new Int32Array(count), new Int32Array(count)];
  keys.sort().forEach((key, place) => {
    seconds[place] = Math.floor(key / ORDINALS);
    const source = key - seconds[place] * ORDINALS;
    runs[place] = unsorted.runs[source];
    calls[place] = unsorted.calls[source];
  });
  return { id, line, way, seconds, runs, calls };
}

/** The place of the first departure at or after a time of the service day. */
export function firstFrom({ seconds }: Direction, from: number): number {
  let [low, high] = [0, seconds.length];
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (seconds[middle] < from) low = middle + 1;
    else high = middle;
  }
  return low;
}
