import { max, min } from 'drizzle-orm';
import type { Transaction } from '../../db';
import { devices } from '../../db/schema/devices';
import { chunksOf } from '../chunks';
import type { Entry } from '../entry';
import type { Among } from '../recipients';

const DEVICES_PER_RANGE = 10_000;
const WATCH_NOTICES_PER_JOB = 20;

/** One notice for some devices. A job holds one of a line notice, or several of watch notices. */
export interface Parcel {
  noticeId: number;
  among: Among;
  /** Parcels in one lane replace each other on the same phones, so they go one at a time, in order. */
  lane: string;
}

/** The ranges are cut at fixed keys, so that every notice of an incident meets a device in the same lane. */
async function deviceRanges(tx: Transaction): Promise<{ first: number; last: number }[]> {
  const [{ lowest, highest }] = await tx.orm
    .select({ lowest: min(devices.id), highest: max(devices.id) })
    .from(devices);
  if (lowest === null || highest === null) return [];
  const ranges = [];
  for (let first = lowest - (lowest % DEVICES_PER_RANGE); first <= highest; first += DEVICES_PER_RANGE) {
    ranges.push({ first, last: first + DEVICES_PER_RANGE - 1 });
  }
  return ranges;
}

/** The parcels of new log entries, job by job. */
export async function packParcels(tx: Transaction, entries: readonly Entry[]): Promise<Parcel[][]> {
  const lineEntries = entries.filter(({ deviceId }) => deviceId === null);
  const ranges = lineEntries.length > 0 ? await deviceRanges(tx) : [];
  const lineJobs = lineEntries.flatMap(({ id, collapseKey }) =>
    ranges.map((range) => [{ noticeId: id, among: range, lane: `${range.first} ${collapseKey}` }]),
  );
  const watchParcels = entries.flatMap(({ id, deviceId, kind, collapseKey }) =>
    deviceId === null || kind === null ? [] : { noticeId: id, among: [deviceId], lane: collapseKey },
  );
  return [...lineJobs, ...chunksOf(watchParcels, WATCH_NOTICES_PER_JOB)];
}
