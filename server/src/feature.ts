import type { Logger } from 'pino';
import type { Registry } from 'prom-client';
import type { Database } from './db';
import type { Api } from './http';
import type { Instant, Network } from './network';

export interface Clock {
  now(): Instant;
}

/** What `createServer` hands to every feature. */
export interface Core {
  network: Network;
  clock: Clock;
  db: Database;
  log: Logger;
  metrics: Registry;
}

/** Work that time alone makes due. It reads the clock, so that running it early or twice does no harm. */
export interface Chore {
  name: string;
  everyMs: number;
  /** Whether every server does it, and not only the leader. */
  everywhere?: boolean;
  run(): Promise<void> | void;
}

/** What every feature hands back. */
export interface Feature {
  /** Paths under `/operator/` get the operator's authentication and body limit. */
  routes?(api: Api): void;
  chores?: readonly Chore[];
  /** Its fields of `/operator/health`. */
  health?(): Promise<object> | object;
  /** Called once every follower has first caught up. */
  start?(): Promise<void>;
  stop?(): Promise<void>;
}
