import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND_MS } from '@noriba/contract';
import { Client, type ClientConfig } from 'pg';
import type { Logger } from 'pino';

export const CHANNEL = 'noriba';

const BEAT_MS = SECOND_MS / 2;
const ANSWER_WITHIN_MS = 5 * SECOND_MS;
/** PostgreSQL drops a listener that is silent for this long, which frees the lock of a frozen leader. */
const SILENCE_MS = 8 * SECOND_MS;

interface ListenerEvents {
  onMessage(payload: string): void;
  /** Messages may have been missed. */
  onReconnect(): void;
}

export interface Listener {
  start(): Promise<void>;
  leads(): boolean;
  stop(): Promise<void>;
}

/** The one connection that hears announcements and, on one server, holds the leader's lock. */
export function createListener(config: ClientConfig, log: Logger, events: ListenerEvents): Listener {
  const stopping = new AbortController();
  let current: Client | null = null;
  let isLeader = false;
  let beating: Promise<void> | undefined;

  function drop(client: Client, err?: unknown): Promise<void> {
    if (client === current) {
      if (err) log.warn({ err }, 'Lost the database; reads go on from memory');
      current = null;
      isLeader = false;
    }
    return client.end();
  }

  async function connect(client: Client): Promise<void> {
    client.on('error', (err) => void drop(client, err));
    client.on('notification', ({ payload }) => events.onMessage(payload ?? ''));
    await client.connect();
    await client.query(`set idle_session_timeout = ${SILENCE_MS}; listen ${CHANNEL}`);
    current = client;
  }

  async function tryToLead(client: Client): Promise<void> {
    const { rows } = await client.query<{ won: boolean }>(
      `select pg_try_advisory_lock(hashtext('noriba leader')) as won`,
    );
    isLeader = rows[0].won && client === current;
    if (isLeader) log.info('This server now leads');
  }

  async function beat(): Promise<void> {
    const client = current ?? new Client({ ...config, query_timeout: ANSWER_WITHIN_MS });
    try {
      if (client !== current) await connect(client);
      await (isLeader ? client.query('select') : tryToLead(client));
    } catch (err) {
      void drop(client, err);
      throw err;
    }
  }

  async function keepBeating(): Promise<void> {
    while (!stopping.signal.aborted) {
      try {
        await sleep(BEAT_MS, undefined, { signal: stopping.signal });
        const wasAway = current === null;
        await beat();
        if (wasAway) {
          log.info('The database is back');
          events.onReconnect();
        }
      } catch {
        // The loss was logged once, and the next beat tries again.
      }
    }
  }

  return {
    async start(): Promise<void> {
      await beat();
      beating = keepBeating();
    },
    leads: () => isLeader,
    async stop(): Promise<void> {
      stopping.abort();
      await beating;
      if (current) await drop(current);
    },
  };
}
