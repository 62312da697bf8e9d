import { DAY_MS } from '@noriba/contract';
import { eq, gt, lt, max, sql } from 'drizzle-orm';
import { deleteInBatches, lockWrites, type Database, type Transaction } from '../db';
import { pastSubscriptions } from '../db/schema/devices';
import { noticeLog } from '../db/schema/notices';
import type { Instant } from '../network';
import { chunksOf } from './chunks';
import type { Entry, NewEntry } from './entry';

export const LOG_TOPIC = 'notices';

const KEPT_FOR_MS = 30 * DAY_MS;
const ROWS_PER_INSERT = 500;

export async function appendToLog(tx: Transaction, additions: readonly NewEntry[]): Promise<Entry[]> {
  if (additions.length === 0) return [];
  await lockWrites(tx);
  const entries: Entry[] = [];
  for (const chunk of chunksOf(additions, ROWS_PER_INSERT)) {
    entries.push(...(await tx.orm.insert(noticeLog).values(chunk).returning()));
  }
  tx.announce(LOG_TOPIC);
  return entries;
}

export async function headOfLog(db: Database): Promise<number> {
  const [{ head }] = await db.orm.select({ head: max(noticeLog.id) }).from(noticeLog);
  return head ?? 0;
}

export function entriesAfter(db: Database, cursor: number, limit: number): Promise<Entry[]> {
  return db.orm.select().from(noticeLog).where(gt(noticeLog.id, cursor)).orderBy(noticeLog.id).limit(limit);
}

/** A repeat after quiet hours supersedes nothing, and nor does a silent row that restates a watch's state. */
const IS_SUPERSEDED = sql<boolean>`exists (
  select from notice_log later
  where later.collapse_key = notice_log.collapse_key and later.id > notice_log.id
    and later.for_quiet_end is null and (later.kind is not null or later.watch_state <> notice_log.watch_state)
)`;

export function prepareFindEntry(
  db: Database,
): (id: number) => Promise<{ entry: Entry; isSuperseded: boolean } | undefined> {
  const query = db.orm
    .select({ entry: noticeLog, isSuperseded: IS_SUPERSEDED })
    .from(noticeLog)
    .where(eq(noticeLog.id, sql.placeholder('id')))
    .prepare('find entry');
  return async (id) => (await query.execute({ id })).at(0);
}

/** Drops old notices, and then the past subscriptions under which none is left. */
export async function pruneLog(db: Database, now: Instant): Promise<void> {
  await deleteInBatches(db, noticeLog, lt(noticeLog.createdAt, new Date(now - KEPT_FOR_MS)));
  const oldestLeft = sql`all (select id from notice_log where device_id is null order by id limit 1)`;
  await deleteInBatches(db, pastSubscriptions, lt(pastSubscriptions.throughNotice, oldestLeft));
}
