import { MINUTE_MS, SECOND_MS } from '@noriba/contract';
import { Gauge } from 'prom-client';
import { coalesce } from '../../coalesce';
import type { Transaction } from '../../db';
import type { Chore, Core } from '../../feature';
import type { Entry } from '../entry';
import { LOG_TOPIC } from '../log';
import type { GatewaySettings } from '../types';
import { createGatewayClient } from './client';
import { createCourier } from './courier';
import { packParcels, type Parcel } from './parcels';
import { createQueue, type Job } from './queue';

const JOBS_AT_ONCE = 6;
/** While dispatch keeps up, every revision of an incident is posted. Once it lags this much, only the newest. */
const LATE_AFTER_MS = 2 * SECOND_MS;
const SHUTDOWN_GRACE_MS = 2 * SECOND_MS;

export interface Dispatch {
  enqueue(tx: Transaction, entries: readonly Entry[]): Promise<void>;
  chore: Chore;
  health(): Promise<{ backlog: number; failure: string | null }>;
  start(): Promise<void>;
  stop(): Promise<void>;
}

function backoffMs(refusals: number): number {
  return Math.min(SECOND_MS * 2 ** refusals, MINUTE_MS) * (0.5 + Math.random() / 2);
}

/**
 * Only the leader posts. So it can keep each lane in order in memory, and it knows at once that a taken job
 * which it is not running was left by a dead server, without waiting for that job to expire.
 */
export function createDispatch(core: Core, settings: GatewaySettings): Dispatch {
  const { db, log, metrics } = core;
  const warn = (err: unknown): void => log.warn({ err }, 'Dispatch was interrupted, and will go on');
  const queue = createQueue(db, warn);
  const gateway = createGatewayClient(settings);
  const mayPost = (): boolean => isOpen && db.leads() && gateway.pauseLeftMs() === 0;
  const courier = createCourier(core, gateway, mayPost);
  const running = new Map<string, Promise<void>>();
  const lastInLane = new Map<string, Promise<unknown>>();
  let isOpen = false;
  let shouldReclaim = true;

  async function deliverInTurn(job: Job, parcel: Parcel): Promise<Parcel | null> {
    const deliver = (): Promise<Parcel | null> =>
      courier.deliver(parcel, job.isRetry || Date.now() - job.queuedAt > LATE_AFTER_MS);
    const turn = lastInLane.get(parcel.lane)?.then(deliver, deliver) ?? deliver();
    lastInLane.set(parcel.lane, turn);
    try {
      return await turn;
    } finally {
      if (lastInLane.get(parcel.lane) === turn) lastInLane.delete(parcel.lane);
    }
  }

  async function run(job: Job): Promise<void> {
    try {
      const outcomes = await Promise.all(job.parcels.map((parcel) => deliverInTurn(job, parcel)));
      const left = outcomes.filter((parcel) => parcel !== null);
      if (left.length > 0) {
        await queue.retryLater(job, left, Math.max(backoffMs(job.refusals), gateway.pauseLeftMs()));
      }
      await queue.finish(job);
    } catch (error) {
      warn(error);
    }
    running.delete(job.id);
    takeJobs().catch(warn);
  }

  const takeJobs = coalesce(async () => {
    if (!mayPost()) return;
    if (shouldReclaim) await queue.reclaim([...running.keys()]);
    shouldReclaim = false;
    if (running.size === JOBS_AT_ONCE) return;
    for (const job of await queue.take(JOBS_AT_ONCE - running.size)) running.set(job.id, run(job));
  });
  db.follow(LOG_TOPIC, takeJobs);

  const backlog: Gauge = new Gauge({
    name: 'noriba_dispatch_backlog',
    help: 'Jobs that the push gateway has yet to accept',
    registers: [metrics],
    collect: async () => backlog.set(await queue.size().catch(() => NaN)),
  });

  return {
    enqueue: async (tx, entries) => queue.add(tx, await packParcels(tx, entries)),
    chore: {
      name: 'take up retries and abandoned jobs',
      everyMs: SECOND_MS / 2,
      run(): Promise<void> {
        shouldReclaim = true;
        return takeJobs();
      },
    },
    health: async () => ({ backlog: await queue.size(), failure: courier.failure() }),
    async start(): Promise<void> {
      await queue.start();
      isOpen = true;
    },
    async stop(): Promise<void> {
      isOpen = false;
      const grace = setTimeout(gateway.close, SHUTDOWN_GRACE_MS);
      await takeJobs();
      await Promise.all(running.values());
      clearTimeout(grace);
      gateway.close();
      await queue.stop();
    },
  };
}
