import { entryOf } from '../collections';
import { DAY_SECONDS } from '../days';
import { metersBetween } from '../geometry';
import { CAN_ALIGHT, CAN_BOARD } from '../types';
import {
  ACCESS_BITS,
  ARRIVAL,
  DEPARTURE,
  LINE,
  MARKS,
  NO_TIME,
  PREVIOUS,
  SEQUENCE,
  STOP,
  type StopTimeRows,
} from './stopTimeRows';
import type { Trips } from './trips';
import type { CallList, FeedStop, FeedTimes, FeedTrip } from './types';

/** Timetables rounded to the minute sometimes step back this far. */
const ROUNDING_SECONDS = 60;

/** A trip's rows, as the places where they begin, by stop_sequence. */
function rowsOfTrip({ cells, lastRows, table }: StopTimeRows, trip: FeedTrip): number[] {
  const rows: number[] = [];
  let isInOrder = true;
  for (let row = lastRows[trip.index], later = Infinity; row >= 0; row = cells[row + PREVIOUS]) {
    isInOrder &&= cells[row + SEQUENCE] < later;
    later = cells[row + SEQUENCE];
    rows.push(row);
  }
  rows.reverse();
  if (isInOrder) return rows;

  rows.sort((a, b) => cells[a + SEQUENCE] - cells[b + SEQUENCE]);
  return rows.filter((row, call) => {
    const isRepeat = call > 0 && cells[row + SEQUENCE] === cells[rows[call - 1] + SEQUENCE];
    if (isRepeat) table.setAside(cells[row + LINE], 'its trip already has this stop_sequence', trip.id);
    return !isRepeat;
  });
}

/** Makes one call of an arrival and a departure that are written as two rows at one station. */
function joinCallsAtOneStation(cells: Int32Array, rows: number[], stationOf: Int32Array): void {
  let kept = 0;
  for (const row of rows) {
    if (kept > 0 && stationOf[cells[row + STOP]] === stationOf[cells[rows[kept - 1] + STOP]]) {
      const before = rows[--kept];
      if (cells[before + ARRIVAL] !== NO_TIME) cells[row + ARRIVAL] = cells[before + ARRIVAL];
      if (cells[row + DEPARTURE] === NO_TIME) cells[row + DEPARTURE] = cells[before + DEPARTURE];
      cells[row + MARKS] |= cells[before + MARKS] & (CAN_BOARD | CAN_ALIGHT);
    }
    rows[kept++] = row;
  }
  if (kept < rows.length) rows.length = kept;
}

/** Reads 00:02 after 23:10 as 24:02. Gives the row at which time still runs backwards, if any. */
function carryPastMidnight(cells: Int32Array, rows: readonly number[]): number | null {
  let latest = 0;
  for (const row of rows) {
    if (cells[row + ARRIVAL] === NO_TIME) continue;
    for (let cell = row + ARRIVAL; cell <= row + DEPARTURE; cell++) {
      while (latest - cells[cell] > DAY_SECONDS / 2) cells[cell] += DAY_SECONDS;
      if (latest - cells[cell] > ROUNDING_SECONDS) return row;
      cells[cell] = latest = Math.max(latest, cells[cell]);
    }
  }
  return null;
}

/** Spreads the time between two timed calls over the blank ones, by distance. */
function fillBlankTimes(cells: Int32Array, rows: readonly number[], stops: readonly FeedStop[]): void {
  for (let timed = 0, next = 1; next < rows.length; next++) {
    if (cells[rows[next] + ARRIVAL] === NO_TIME) continue;
    if (next > timed + 1) {
      let meters = 0;
      // The extra metre keeps stops that share their coordinates apart.
      const along = stops
        .slice(timed + 1, next + 1)
        .map((stop, at) => (meters += 1 + metersBetween(stops[timed + at], stop)));
      const start = cells[rows[timed] + DEPARTURE];
      const seconds = cells[rows[next] + ARRIVAL] - start;
      rows.slice(timed + 1, next).forEach((row, at) => {
        cells[row + ARRIVAL] = cells[row + DEPARTURE] = start + Math.round((seconds * along[at]) / meters);
      });
    }
    timed = next;
  }
}

/** Gives the same `CallList` for rows that make the same calls. */
function callListMaker(
  { cells, tracks }: StopTimeRows,
  stops: readonly FeedStop[],
): (rows: number[]) => CallList {
  const byHash = new Map<number, { rows: number[]; calls: CallList }[]>();
  const isSameCall = (a: number, b: number): boolean =>
    cells[a + STOP] === cells[b + STOP] &&
    cells[a + MARKS] === cells[b + MARKS] &&
    cells[a + SEQUENCE] === cells[b + SEQUENCE];

  return (rows) => {
    let hash = 0;
    for (const row of rows) {
      hash = Math.imul(hash, 1_000_003) ^ (cells[row + STOP] + 8191 * cells[row + MARKS]);
      hash = (Math.imul(hash, 31) + cells[row + SEQUENCE]) & 0x3fffffff;
    }
    const alike = entryOf(byHash, hash, () => []);
    const known = alike.find(
      (other) =>
        other.rows.length === rows.length && rows.every((row, call) => isSameCall(row, other.rows[call])),
    );
    if (known) return known.calls;

    const calls: CallList = {
      stops: rows.map((row) => stops[cells[row + STOP]]),
      access: rows.map((row) => cells[row + MARKS] & (CAN_BOARD | CAN_ALIGHT)),
      sequences: rows.map((row) => cells[row + SEQUENCE]),
      platforms: rows.map(
        (row) => tracks[cells[row + MARKS] >> ACCESS_BITS] ?? stops[cells[row + STOP]].platform,
      ),
    };
    alike.push({ rows, calls });
    return calls;
  };
}

/** Gives each trip its calls and times, and sets aside those that have no usable ones. */
export function assignCalls(stopTimes: StopTimeRows, trips: Trips, stops: readonly FeedStop[]): FeedTimes {
  const { cells, table } = stopTimes;
  const arrivals = new Int32Array(stopTimes.count);
  const departures = new Int32Array(stopTimes.count);
  const stationOf = Int32Array.from(stops, (stop) => (stop.parent ?? stop).index);
  const callListOf = callListMaker(stopTimes, stops);
  let offset = 0;

  function leaveOut(trip: FeedTrip, row: number, cause: string): void {
    trips.byId.set(trip.id, null);
    table.setAside(cells[row + LINE], `${cause}, so the trip is left out`, trip.id);
  }

  trips.list.forEach((trip) => {
    const rows = rowsOfTrip(stopTimes, trip);
    joinCallsAtOneStation(cells, rows, stationOf);
    if (rows.length < 2) return trips.setAside(trip, 'the trip has fewer than two calls in stop_times.txt');
    const untimed = [rows[0], rows[rows.length - 1]].find((row) => cells[row + ARRIVAL] === NO_TIME);
    if (untimed !== undefined) return leaveOut(trip, untimed, 'a first or last call has no time');
    const backwards = carryPastMidnight(cells, rows);
    if (backwards !== null) return leaveOut(trip, backwards, 'the time is earlier than the one before it');

    trip.calls = callListOf(rows);
    trip.offset = offset;
    fillBlankTimes(cells, rows, trip.calls.stops);
    for (const row of rows) {
      arrivals[offset] = cells[row + ARRIVAL];
      departures[offset++] = cells[row + DEPARTURE];
    }
  });
  return { arrivals, departures };
}
