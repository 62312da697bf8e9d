import type { Pool, PoolClient } from 'pg';
import PgBoss from 'pg-boss';
import type { Database, Transaction } from '../../db';
import type { Parcel } from './parcels';

const QUEUE = 'gateway';

/** Times here are real ones, never the handed-in clock's. */
interface Work {
  parcels: Parcel[];
  queuedAt: number;
  /** How often the gateway has turned these parcels away. */
  refusals: number;
}

export interface Job extends Work {
  id: string;
  /** Whether some of it may have been posted before. */
  isRetry: boolean;
}

export interface Queue {
  start(): Promise<void>;
  add(tx: Transaction, jobs: readonly Parcel[][]): Promise<void>;
  /** The jobs of the oldest notices, in the log's order. */
  take(count: number): Promise<Job[]>;
  retryLater(job: Job, parcels: Parcel[], delayMs: number): Promise<void>;
  finish(job: Job): Promise<void>;
  /** Puts back the jobs that were taken, but for those named. */
  reclaim(exceptIds: string[]): Promise<void>;
  size(): Promise<number>;
  stop(): Promise<void>;
}

function through(connection: Pool | PoolClient): PgBoss.Db {
  return { executeSql: (text, values) => connection.query(text, values) };
}

function insertionOf(data: Work): PgBoss.JobInsert {
  return { name: QUEUE, data, priority: -data.parcels[0].noticeId };
}

export function createQueue(db: Database, onError: (error: Error) => void): Queue {
  const boss = new PgBoss({ db: through(db.pool), schedule: false }).on('error', onError);

  return {
    start: () =>
      db.transaction(async ({ client }) => {
        await client.query(`select pg_advisory_xact_lock(hashtext('noriba migrations'))`);
        await boss.start();
        // The queue's own retries are for a job that a crash or an outage cut short.
        await boss.createQueue(QUEUE, { name: QUEUE, retryLimit: 10_000, expireInSeconds: 300 });
      }),
    async add(tx, jobs): Promise<void> {
      const insertions = jobs.map((parcels) => insertionOf({ parcels, queuedAt: Date.now(), refusals: 0 }));
      if (insertions.length > 0) await boss.insert(insertions, { db: through(tx.client) });
    },
    async take(count): Promise<Job[]> {
      const taken = await boss.fetch<Work>(QUEUE, { batchSize: count, includeMetadata: true });
      return taken
        .sort((a, b) => b.priority - a.priority)
        .map(({ id, data, retryCount }) => ({ ...data, id, isRetry: retryCount > 0 || data.refusals > 0 }));
    },
    async retryLater({ queuedAt, refusals }, parcels, delayMs): Promise<void> {
      const { data = {}, priority } = insertionOf({ parcels, queuedAt, refusals: refusals + 1 });
      await boss.send(QUEUE, data, { priority, startAfter: `${Math.ceil(delayMs)} milliseconds` });
    },
    finish: ({ id }) => boss.deleteJob(QUEUE, id),
    async reclaim(exceptIds): Promise<void> {
      const { rows } = await db.pool.query<{ id: string }>(
        `select id from pgboss.job where name = $1 and state = 'active' and id <> all($2)`,
        [QUEUE, exceptIds],
      );
      const abandoned = rows.map(({ id }) => id);
      if (abandoned.length > 0) await boss.fail(QUEUE, abandoned);
    },
    size: () => boss.getQueueSize(QUEUE, { before: 'completed' }),
    stop: () => boss.stop({ graceful: false }),
  };
}
