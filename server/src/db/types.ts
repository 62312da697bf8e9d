import type { NodePgDatabase } from 'drizzle-orm/node-postgres';
import type { Pool, PoolClient } from 'pg';

export interface Transaction {
  orm: NodePgDatabase;
  client: PoolClient;
  /** Makes the followers of `topic` catch up, on every server, once this transaction commits. */
  announce(topic: string): void;
}

export interface Database {
  orm: NodePgDatabase;
  pool: Pool;
  /** Resolves once this server's followers of the announced topics have caught up. */
  transaction<T>(work: (tx: Transaction) => Promise<T>): Promise<T>;
  /**
   * Keeps something in memory level with its tables. `catchUp` runs at start (in the order of these calls),
   * after each announcement and after a reconnect. Runs never overlap, and a burst is folded into one.
   * It must not wait for a transaction that announces its own topic, since that waits for it.
   */
  follow(topic: string, catchUp: () => Promise<void>): void;
  /** Whether this is the one server that polls the feeds and does the chores. */
  leads(): boolean;
}
