import { hash } from 'node:crypto';
import type { DeviceRegistration, Language } from '@noriba/contract';
import { eq, inArray, lt } from 'drizzle-orm';
import moment from 'moment-timezone';
import { codeOf, deleteInBatches, type Database } from '../db';
import { devices } from '../db/schema/devices';
import type { Instant } from '../network';
import type { Device } from './types';

const IDLE_MONTHS = 13;
const UNIQUE_VIOLATION = '23505';

export interface KnownDevice extends Device {
  lastSeenAt: Date;
}

/** An installId is a random credential: a plain digest is enough to make a copy of the table useless. */
export function hashOfInstall(installId: string): string {
  return hash('sha256', installId.toLowerCase(), 'base64url');
}

// It updates first because an insert uses up a key even when it conflicts, and apps register often.
const UPSERT = `
  with known as (
    update devices set push_channel_id = $2, language = coalesce($3, language), last_seen_at = $5
    where install_hash = $1 returning id
  )
  insert into devices (install_hash, push_channel_id, language, last_seen_at)
  select $1, $2, coalesce($3, $4), $5 where not exists (select from known)`;

/** `fallbackLanguage` is for a new device that names none. */
export async function registerDevice(
  db: Database,
  { installId, pushChannelId, language }: DeviceRegistration,
  fallbackLanguage: Language,
  now: Instant,
): Promise<void> {
  const values = [hashOfInstall(installId), pushChannelId, language, fallbackLanguage, new Date(now)];
  for (;;) {
    try {
      await db.pool.query({ name: 'register device', text: UPSERT, values });
      return;
    } catch (error) {
      if (codeOf(error) !== UNIQUE_VIOLATION) throw error;
      // A reinstalled app may keep its channel, and must not get the earlier install's notices through it.
      await releaseChannels(db, [pushChannelId]);
    }
  }
}

/** The devices keep their subscriptions, and still hear through the socket and the inbox. */
export async function releaseChannels(db: Database, channelIds: string[]): Promise<void> {
  await db.orm.update(devices).set({ pushChannelId: null }).where(inArray(devices.pushChannelId, channelIds));
}

export async function devicesOnChannels(db: Database, channelIds: string[]): Promise<number[]> {
  const rows = await db.orm
    .select({ id: devices.id })
    .from(devices)
    .where(inArray(devices.pushChannelId, channelIds));
  return rows.map(({ id }) => id);
}

export async function languagesOfDevices(db: Database, ids: number[]): Promise<Map<number, Language>> {
  const { id, language } = devices;
  const rows = await db.orm.select({ id, language }).from(devices).where(inArray(id, ids));
  return new Map(rows.map((row) => [row.id, row.language]));
}

export async function devicesByHash(db: Database, hashes: string[]): Promise<Map<string, KnownDevice>> {
  const { rows } = await db.pool.query<KnownDevice & { hash: string }>({
    name: 'devices by hash',
    text: `select install_hash as hash, id, language, last_seen_at as "lastSeenAt"
      from devices where install_hash = any($1)`,
    values: [hashes],
  });
  return new Map(rows.map((row) => [row.hash, row]));
}

export async function markSeen(db: Database, device: Device, now: Instant): Promise<void> {
  await db.orm
    .update(devices)
    .set({ lastSeenAt: new Date(now) })
    .where(eq(devices.id, device.id));
}

/** Every other table's rows for it go too, by cascade. */
export async function deleteDevice(db: Database, device: Device): Promise<void> {
  await db.orm.delete(devices).where(eq(devices.id, device.id));
}

export function purgeIdleDevices(db: Database, now: Instant): Promise<void> {
  const idleSince = moment.utc(now).subtract(IDLE_MONTHS, 'months').toDate();
  return deleteInBatches(db, devices, lt(devices.lastSeenAt, idleSince));
}
