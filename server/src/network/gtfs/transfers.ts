import type { Stops } from './stops';
import { openTable, type FeedSource } from './table';
import type { Trips } from './trips';
import type { FeedTransfer, RowsById } from './types';
import { parseInteger } from './values';

const TIMED = 1;
const IMPOSSIBLE = 3;
const STAY_ABOARD = 4;
const MUST_ALIGHT = 5;

/** Gives the rows that hold between two stops for every trip, and notes in-seat ones on their trips. */
export async function readTransfers(source: FeedSource, stops: Stops, trips: Trips): Promise<FeedTransfer[]> {
  const transfers: FeedTransfer[] = [];
  const table = openTable(source, {
    name: 'transfers.txt',
    required: [],
    optional: [
      'from_stop_id',
      'to_stop_id',
      'transfer_type',
      'min_transfer_time',
      'from_trip_id',
      'to_trip_id',
      'from_route_id',
      'to_route_id',
    ],
    expected: ['transfer_type'],
  });

  function find<T>(rows: RowsById<T>, id: string, kind: 'stop' | 'trip', line: number): T | null {
    const found = rows.get(id);
    if (found === undefined) table.setAside(line, `it names a ${kind} that is not in ${kind}s.txt`, id);
    return found ?? null;
  }

  await table.read(([fromStop, toStop, typeText, minimum, fromTrip, toTrip, fromRoute, toRoute], line) => {
    const type = typeText ? parseInteger('transfer_type', typeText, MUST_ALIGHT) : 0;
    if (type >= STAY_ABOARD) {
      const from = find(trips.byId, fromTrip, 'trip', line);
      const to = from && find(trips.byId, toTrip, 'trip', line);
      if (from && to) (from.staysAboard ??= new Map()).set(to, type === STAY_ABOARD);
      return;
    }
    if (fromTrip || toTrip || fromRoute || toRoute || !(fromStop || toStop)) return;

    const from = find(stops.byId, fromStop, 'stop', line);
    const to = from && find(stops.byId, toStop, 'stop', line);
    if (!from || !to) return;
    if (type === IMPOSSIBLE) transfers.push({ from, to, kind: 'impossible', seconds: 0 });
    else if (minimum)
      transfers.push({
        from,
        to,
        kind: 'minimum',
        seconds: parseInteger('min_transfer_time', minimum, 86_400),
      });
    else if (type === TIMED) transfers.push({ from, to, kind: 'timed', seconds: 0 });
  });
  return transfers;
}
