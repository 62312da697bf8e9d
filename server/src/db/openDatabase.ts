import { randomUUID } from 'node:crypto';
import { SECOND_MS } from '@noriba/contract';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { Client, Pool, type ClientConfig } from 'pg';
import type { Logger } from 'pino';
import { MIGRATIONS_DIR } from '../paths';
import { DatabaseSetupError, isDatabaseAway } from './errors';
import { createFollowers } from './followers';
import { CHANNEL, createListener } from './listener';
import type { Database, Transaction } from './types';

export interface OpenDatabase extends Database {
  /** Resolves once every follower has caught up, and `leads` is known. */
  startFollowing(): Promise<void>;
  close(): Promise<void>;
}

/** A broken connection also fails its queries, which is where the error is handled. */
function ignoreConnectionError(): void {}

async function migrateAlone(config: ClientConfig): Promise<void> {
  const client = new Client(config).on('error', ignoreConnectionError);
  await client.connect();
  try {
    await client.query(`select pg_advisory_lock(hashtext('noriba migrations'))`);
    await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_DIR });
  } finally {
    await client.end();
  }
}

function createPool(config: ClientConfig): Pool {
  return new Pool({
    ...config,
    max: 10,
    query_timeout: 15 * SECOND_MS,
    // A server that vanishes in a transaction must not keep the notice log locked.
    idle_in_transaction_session_timeout: 10 * SECOND_MS,
  })
    .on('error', ignoreConnectionError)
    .on('connect', (client) => client.on('error', ignoreConnectionError));
}

export async function openDatabase(url: string, log: Logger): Promise<OpenDatabase> {
  const config = {
    connectionString: url,
    application_name: 'noriba',
    connectionTimeoutMillis: 5 * SECOND_MS,
  };
  await migrateAlone(config).catch((error) => {
    throw new DatabaseSetupError(error);
  });

  const pool = createPool(config);
  const followers = createFollowers(log);
  /** This server's announcements, which it follows without waiting for their echo. */
  const ownAnnouncements = new Set<string>();
  const listener = createListener(config, log, {
    onMessage(payload) {
      if (!ownAnnouncements.delete(payload)) void followers.catchUp(payload.split('\n').slice(1));
    },
    onReconnect() {
      ownAnnouncements.clear();
      void followers.catchUpAll();
    },
  });

  async function transaction<T>(work: (tx: Transaction) => Promise<T>): Promise<T> {
    const client = await pool.connect();
    const topics = new Set<string>();
    let announcement: string | undefined;
    let result: T;
    try {
      await client.query('begin');
      result = await work({ client, orm: drizzle(client), announce: (topic) => void topics.add(topic) });
      if (topics.size > 0) {
        announcement = [randomUUID(), ...topics].join('\n');
        ownAnnouncements.add(announcement);
        await client.query('select pg_notify($1, $2)', [CHANNEL, announcement]);
      }
      await client.query('commit');
    } catch (error) {
      const rolledBack = !isDatabaseAway(error) && (await client.query('rollback').catch(() => null));
      client.release(!rolledBack);
      if (announcement) {
        // The commit may have gone through with only its answer lost.
        ownAnnouncements.delete(announcement);
        void followers.catchUp([...topics]);
      }
      throw error;
    }
    client.release();
    await followers.catchUp([...topics]);
    return result;
  }

  return {
    orm: drizzle(pool),
    pool,
    transaction,
    follow: followers.add,
    leads: listener.leads,
    async startFollowing(): Promise<void> {
      await listener.start();
      await followers.start();
    },
    async close(): Promise<void> {
      await followers.stop();
      await listener.stop();
      await pool.end();
    },
  };
}
