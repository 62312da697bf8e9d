import { SECOND_MS } from '@noriba/contract';
import type { Logger } from 'pino';
import { coalesce } from '../coalesce';

export interface Followers {
  add(topic: string, catchUp: () => Promise<void>): void;
  /** The first catch-up, in order. Unlike later ones, it fails if a follower does. */
  start(): Promise<void>;
  catchUp(topics: readonly string[]): Promise<void>;
  catchUpAll(): Promise<void>;
  stop(): Promise<void>;
}

interface Follower {
  topic: string;
  run(): Promise<void>;
  retry?: NodeJS.Timeout;
}

export function createFollowers(log: Logger): Followers {
  const waiting: Follower[] = [];
  const started: Follower[] = [];
  let isStopped = false;

  async function runOrRetry(follower: Follower): Promise<void> {
    try {
      await follower.run();
    } catch (err) {
      log.warn({ err, topic: follower.topic }, 'Could not catch up with the database; trying again');
      clearTimeout(follower.retry);
      follower.retry = setTimeout(runOrRetry, SECOND_MS, follower).unref();
    }
  }

  async function catchUpAll(): Promise<void> {
    for (const follower of started) await runOrRetry(follower);
  }

  return {
    add(topic, catchUp): void {
      waiting.push({ topic, run: coalesce(async () => (isStopped ? undefined : catchUp())) });
    },
    async start(): Promise<void> {
      for (const follower of waiting.splice(0)) {
        started.push(follower);
        await follower.run();
      }
    },
    async catchUp(topics): Promise<void> {
      await Promise.all(started.filter(({ topic }) => topics.includes(topic)).map(runOrRetry));
    },
    catchUpAll,
    async stop(): Promise<void> {
      isStopped = true;
      await catchUpAll();
    },
  };
}
