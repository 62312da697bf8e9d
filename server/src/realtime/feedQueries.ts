import { and, eq, gt, isNull, lte, or } from 'drizzle-orm';
import type { Database, Transaction } from '../db';
import { feedFaults, feeds } from '../db/schema/feeds';
import type { Instant } from '../network';

type StoredFeed = typeof feeds.$inferSelect;
export type StoredFault = typeof feedFaults.$inferSelect;

/** Stores nothing, and gives false, if the feed is older than the stored one. */
export async function storeFeed(tx: Transaction, feed: StoredFeed): Promise<boolean> {
  const replaceable =
    feed.headerTime === null
      ? undefined
      : or(
          isNull(feeds.headerTime),
          lte(feeds.headerTime, feed.headerTime),
          // A time in the future was a mistake, and must not shut out the feeds that follow it.
          gt(feeds.headerTime, feed.receivedAt.getTime()),
        );
  const replaced = await tx.orm
    .update(feeds)
    .set(feed)
    .where(and(eq(feeds.source, feed.source), replaceable));
  if (replaced.rowCount) return true;
  const first = await tx.orm.insert(feeds).values(feed).onConflictDoNothing();
  return Boolean(first.rowCount);
}

export async function storedStamp({ orm }: Database | Transaction, source: string): Promise<string | null> {
  const [row] = await orm.select({ stamp: feeds.stamp }).from(feeds).where(eq(feeds.source, source));
  return row?.stamp ?? null;
}

export async function storedFeed(db: Database, source: string): Promise<StoredFeed | undefined> {
  const [row] = await db.orm.select().from(feeds).where(eq(feeds.source, source));
  return row;
}

export async function storedFault(db: Database, source: string): Promise<StoredFault | null> {
  const [row] = await db.orm.select().from(feedFaults).where(eq(feedFaults.source, source));
  return row ?? null;
}

/** `since` stays that of the first failure in a row. */
export async function storeFault(
  tx: Transaction,
  source: string,
  problem: string,
  now: Instant,
): Promise<void> {
  await tx.orm
    .insert(feedFaults)
    .values({ source, problem, since: new Date(now) })
    .onConflictDoUpdate({ target: feedFaults.source, set: { problem } });
}

export async function clearFault(tx: Transaction, source: string): Promise<void> {
  await tx.orm.delete(feedFaults).where(eq(feedFaults.source, source));
}
