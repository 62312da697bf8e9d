import { randomUUID } from 'node:crypto';
import type { Transaction } from '../db';
import type { Core } from '../feature';
import { decodeFeed, type DecodedFeed } from './decodeFeed';
import { FeedFault } from './feedFault';
import {
  clearFault,
  storedFault,
  storedFeed,
  storedStamp,
  storeFault,
  storeFeed,
  type StoredFault,
} from './feedQueries';
import type { FeedSnapshot } from './types';

/** One URL, which may serve several kinds of entity. */
export interface FeedSource {
  name: string;
  storingHooks: ((tx: Transaction, snapshot: FeedSnapshot) => Promise<void>)[];
  changeListeners: ((snapshot: FeedSnapshot) => void)[];
  latest(): FeedSnapshot | null;
  fault(): StoredFault | null;
  isCurrent(tx: Transaction, snapshot: FeedSnapshot): Promise<boolean>;
  poll(): Promise<void>;
}

interface HeldFeed extends DecodedFeed {
  stamp: string;
  body: Buffer;
}

export function createFeedSource(core: Core, name: string, download: () => Promise<Buffer>): FeedSource {
  const { db, clock, log } = core;
  const topic = `feed:${name}`;
  const storingHooks: FeedSource['storingHooks'] = [];
  const changeListeners: FeedSource['changeListeners'] = [];
  let held: HeldFeed | null = null;
  /** Spares the polling server from reading back and decoding what it has just stored. */
  let lastPolled: HeldFeed | null = null;
  let fault: StoredFault | null = null;

  async function readBack(): Promise<HeldFeed | null> {
    const row = await storedFeed(db, name);
    if (!row) return null;
    return { stamp: row.stamp, body: row.body, ...decodeFeed(row.body, row.receivedAt.getTime()) };
  }

  db.follow(topic, async () => {
    const [stamp, currentFault] = await Promise.all([storedStamp(db, name), storedFault(db, name)]);
    fault = currentFault;
    if (stamp === null || stamp === held?.stamp) return;
    held = stamp === lastPolled?.stamp ? lastPolled : await readBack();
    if (held) for (const listener of changeListeners) listener(held.snapshot);
  });

  async function takeIn(body: Buffer): Promise<void> {
    // Without a header time, being served again is the only sign that a feed is still kept up.
    if (held?.headerTime && held.body.equals(body)) return;
    const now = clock.now();
    const { headerTime, snapshot } = decodeFeed(body, now);
    const stamp = randomUUID();
    lastPolled = { stamp, body, headerTime, snapshot };
    await db.transaction(async (tx) => {
      const stored = await storeFeed(tx, {
        source: name,
        stamp,
        body,
        headerTime,
        receivedAt: new Date(now),
      });
      if (!stored) throw new FeedFault('The feed is older than the last one.');
      for (const hook of storingHooks) await hook(tx, snapshot);
      tx.announce(topic);
    });
  }

  async function report(problem: string | null): Promise<void> {
    if (problem === (fault?.problem ?? null)) return;
    if (problem) log.warn({ feed: name, problem }, 'A realtime feed is failing');
    else log.info({ feed: name }, 'A realtime feed has recovered');
    await db.transaction(async (tx) => {
      await (problem ? storeFault(tx, name, problem, clock.now()) : clearFault(tx, name));
      tx.announce(topic);
    });
  }

  return {
    name,
    storingHooks,
    changeListeners,
    latest: () => held?.snapshot ?? null,
    fault: () => fault,
    async isCurrent(tx, snapshot): Promise<boolean> {
      const stamp = await storedStamp(tx, name);
      return held?.snapshot === snapshot && held.stamp === stamp;
    },
    async poll(): Promise<void> {
      try {
        await takeIn(await download());
      } catch (error) {
        if (error instanceof FeedFault) return report(error.message);
        await report('The feed could not be stored.');
        throw error;
      }
      await report(null);
    },
  };
}
