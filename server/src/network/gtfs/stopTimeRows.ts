import { NetworkError } from '../problems';
import { CAN_ALIGHT, CAN_BOARD } from '../types';
import { CARRIAGE_RETURN, LINE_FEED, type Archive } from './archive';
import { MAX_STOP_TIMES, TOO_MANY_STOP_TIMES } from './limits';
import type { Stops } from './stops';
import { openTable, type FeedSource, type Table } from './table';
import type { Trips } from './trips';
import type { FeedStop, FeedTrip } from './types';
import { parseInteger, parseTime } from './values';

const TABLE = 'stop_times.txt';
const SHORTEST_ROW_BYTES = 'a,b,1\n'.length;
const USUAL_ROW_BYTES = 32;
const NOT_AVAILABLE = 1;

export const NO_TIME = -1;

/** The places of a row's values within its stretch of `StopTimeRows.cells`. */
export const SEQUENCE = 0;
export const STOP = 1;
export const ARRIVAL = 2;
export const DEPARTURE = 3;
/** The bits of `Pattern.access`, and above them an index into `StopTimeRows.tracks`. */
export const MARKS = 4;
export const LINE = 5;
/** Where the same trip's previous row begins, or -1. */
export const PREVIOUS = 6;
const ROW_SIZE = 7;
export const ACCESS_BITS = 2;

/** stop_times.txt as numbers, since it has too many rows for an object each. */
export interface StopTimeRows {
  table: Table;
  count: number;
  cells: Int32Array;
  /** By `FeedTrip.index`: where its last row begins, or -1. */
  lastRows: Int32Array;
  tracks: (string | null)[];
}

/** Counts the lines of a file that is large enough to pass the limit, before anything is kept in memory. */
export async function checkStopTimeCount(archive: Archive): Promise<void> {
  if (archive.sizeOf(TABLE) <= MAX_STOP_TIMES * SHORTEST_ROW_BYTES) return;
  let rows = -1;
  for await (const block of archive.blocksOf(TABLE)) {
    const lineEnd = block.includes(LINE_FEED) ? LINE_FEED : CARRIAGE_RETURN;
    for (let start = 0, end = block.indexOf(lineEnd); end >= 0; end = block.indexOf(lineEnd, start)) {
      if (end + 1 - start >= SHORTEST_ROW_BYTES) rows += 1;
      start = end + 1;
    }
    if (rows > MAX_STOP_TIMES) throw new NetworkError(archive.fileOf(TABLE), TOO_MANY_STOP_TIMES);
  }
}

function isAvailable(column: string, text: string): boolean {
  return text === '' || parseInteger(column, text, 3) !== NOT_AVAILABLE;
}

/** A stop is mostly followed by the one that followed it last time, and trying that is quicker than hashing. */
function stopFinder({ byId, list }: Stops): (id: string) => FeedStop | null | undefined {
  const followers = [...list];
  let previous = 0;
  return (id) => {
    const stop = followers[previous]?.id === id ? followers[previous] : byId.get(id);
    if (stop) {
      followers[previous] = stop;
      previous = stop.index;
    }
    return stop;
  };
}

export async function readStopTimeRows(
  source: FeedSource,
  trips: Trips,
  stops: Stops,
): Promise<StopTimeRows> {
  const table = openTable(source, {
    name: TABLE,
    required: ['trip_id', 'stop_id', 'stop_sequence'],
    optional: ['arrival_time', 'departure_time', 'pickup_type', 'drop_off_type', 'track'],
    expected: ['departure_time'],
  });
  const lastRows = new Int32Array(trips.list.length).fill(-1);
  const findStop = stopFinder(stops);
  const trackIndexes = new Map([['', 0]]);
  let cells = new Int32Array(Math.ceil(source.archive.sizeOf(TABLE) / USUAL_ROW_BYTES) * ROW_SIZE);
  let row = 0;
  let currentId = '';
  let trip: FeedTrip | null | undefined;

  // By index: on millions of rows, destructuring the values is measurably slower.
  await table.read((values, line) => {
    const sequence = parseInteger('stop_sequence', values[2]);
    if (values[0] !== currentId) trip = trips.byId.get((currentId = values[0]));
    if (trip === undefined) table.setAside(line, 'its trip_id is not in trips.txt', currentId);
    if (!trip) return;
    const stop = findStop(values[1]);
    if (stop === undefined) table.setAside(line, 'its stop_id is not in stops.txt', values[1]);
    if (!stop) return;

    if (row === cells.length) {
      const grown = new Int32Array(cells.length * 2);
      grown.set(cells);
      cells = grown;
    }
    const arrival = values[3] ? parseTime('arrival_time', values[3]) : NO_TIME;
    const departure = values[4] && values[4] !== values[3] ? parseTime('departure_time', values[4]) : arrival;
    let track = values[7] ? trackIndexes.get(values[7]) : 0;
    if (track === undefined) trackIndexes.set(values[7], (track = trackIndexes.size));
    cells[row + SEQUENCE] = sequence;
    cells[row + STOP] = stop.index;
    cells[row + ARRIVAL] = arrival === NO_TIME ? departure : arrival;
    cells[row + DEPARTURE] = departure;
    cells[row + MARKS] =
      (isAvailable('pickup_type', values[5]) ? CAN_BOARD : 0) |
      (isAvailable('drop_off_type', values[6]) ? CAN_ALIGHT : 0) |
      (track << ACCESS_BITS);
    cells[row + LINE] = line;
    cells[row + PREVIOUS] = lastRows[trip.index];
    lastRows[trip.index] = row;
    row += ROW_SIZE;
  });

  const tracks = [...trackIndexes.keys()].map((track) => track || null);
  return { table, count: row / ROW_SIZE, cells, lastRows, tracks };
}
