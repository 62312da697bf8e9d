import type { WatchInput } from '@noriba/contract';
import { and, count, eq, isNull, lte, or, sql, type SQL } from 'drizzle-orm';
import { batched } from '../../coalesce';
import type { Database, Transaction } from '../../db';
import { devices } from '../../db/schema/devices';
import { watches } from '../../db/schema/express';
import { dateOfDay, groupBy, type Instant } from '../../network';
import type { DatedRun } from '../../realtime';

type Source = Database | Transaction;
export type WatchRow = typeof watches.$inferSelect;
/** What all the watches on one ride have in common. */
export type RideKey = Pick<WatchInput, 'trainNo' | 'date' | 'depStationId' | 'arrStationId'>;
export type WatchedRide = RideKey & Pick<WatchRow, 'state' | 'names' | 'depTime' | 'arrTime'>;
export type Watcher = Pick<WatchRow, 'id' | 'deviceId' | 'cancelNotice'>;

const { trainNo, date, depStationId, arrStationId, state, names, depTime, arrTime } = watches;
const isUnexpired = isNull(watches.expiredAt);

function isOn(ride: WatchedRide): SQL | undefined {
  return and(
    isUnexpired,
    eq(date, ride.date),
    eq(trainNo, ride.trainNo),
    eq(depStationId, ride.depStationId),
    eq(arrStationId, ride.arrStationId),
    eq(state, ride.state),
  );
}

/** Makes one device's writes take turns. False if the device has just been removed. */
export async function lockDevice(tx: Transaction, deviceId: number): Promise<boolean> {
  const rows = await tx.orm
    .select({ id: devices.id })
    .from(devices)
    .where(eq(devices.id, deviceId))
    .for('no key update');
  return rows.length > 0;
}

/** Creates a loader of a device's watches, sorted by departure. Concurrent calls share one query. */
export function createWatchLoader({ orm }: Database): (deviceId: number) => Promise<WatchRow[]> {
  const query = orm
    .select()
    .from(watches)
    .where(sql`${watches.deviceId} = any(${sql.placeholder('deviceIds')})`)
    .orderBy(depTime, watches.id)
    .prepare('watches by device');
  const loadBatched = batched(async (deviceIds: number[]) =>
    groupBy(await query.execute({ deviceIds }), (row) => row.deviceId),
  );
  return async (deviceId) => (await loadBatched(deviceId)) ?? [];
}

/** Returns the watches of `deviceId`, plus the watch `watchId` even if another device owns it. */
export function findWatchesForWrite(tx: Transaction, deviceId: number, watchId: string): Promise<WatchRow[]> {
  return tx.orm
    .select()
    .from(watches)
    .where(or(eq(watches.deviceId, deviceId), eq(watches.id, watchId)));
}

/** False if another device has taken the id in the meantime. */
export async function storeWatch(tx: Transaction, row: WatchRow): Promise<boolean> {
  const { rowCount } = await tx.orm
    .insert(watches)
    .values(row)
    .onConflictDoUpdate({ target: watches.id, set: row, setWhere: eq(watches.deviceId, row.deviceId) });
  return rowCount === 1;
}

export async function deleteWatch(tx: Transaction, id: string): Promise<void> {
  await tx.orm.delete(watches).where(eq(watches.id, id));
}

/** The rides that have unexpired watches, once for each state that those are in. */
export function watchedRides(
  { orm }: Source,
  { runs, dueBy }: { runs?: readonly DatedRun[] | null; dueBy?: Instant } = {},
): Promise<WatchedRide[]> {
  const isOnRuns =
    runs &&
    sql`(${date}, ${trainNo}) in (select * from unnest(
      ${sql.param(runs.map(({ day }) => dateOfDay(day)))}::date[],
      ${sql.param(runs.map(({ run }) => run.key))}::text[]))`;
  return orm
    .selectDistinct({ trainNo, date, depStationId, arrStationId, state, names, depTime, arrTime })
    .from(watches)
    .where(and(isUnexpired, isOnRuns ?? undefined, dueBy ? lte(arrTime, new Date(dueBy)) : undefined));
}

export function updateWatchesOn(
  tx: Transaction,
  ride: WatchedRide,
  change: Partial<WatchRow>,
): Promise<Watcher[]> {
  // Removing a device locks it and then its watches; the same order here keeps the two from deadlocking.
  const deviceRemains = sql`exists (select from ${devices} where ${devices.id} = ${watches.deviceId} for key share)`;
  return tx.orm
    .update(watches)
    .set(change)
    .where(and(isOn(ride), deviceRemains))
    .returning({ id: watches.id, deviceId: watches.deviceId, cancelNotice: watches.cancelNotice });
}

/** Leaves out a device that already watches the train under its new key. */
export async function retimeWatchesOn(
  tx: Transaction,
  ride: WatchedRide,
  change: Pick<WatchRow, 'trainNo' | 'names' | 'depTime' | 'arrTime'>,
): Promise<void> {
  const hasNoTwin = sql`not exists (
    select from ${watches} twin
    where twin.id <> ${watches.id} and twin.device_id = ${watches.deviceId}
      and (twin.date, twin.train_no, twin.dep_station_id) = (${date}, ${change.trainNo}, ${depStationId}))`;
  await tx.orm
    .update(watches)
    .set(change)
    .where(and(isOn(ride), hasNoTwin));
}

export async function deleteWatchesExpiredBy({ orm }: Source, instant: Instant): Promise<void> {
  await orm.delete(watches).where(lte(watches.expiredAt, new Date(instant)));
}

export function watcherCounts({
  orm,
}: Source): Promise<{ trainNo: string; date: string; watchers: number }[]> {
  return orm
    .select({ trainNo, date, watchers: count() })
    .from(watches)
    .where(isUnexpired)
    .groupBy(date, trainNo);
}
