import type { Logger } from 'pino';
import { Registry } from 'prom-client';
import { createChoreRunner } from './chores';
import { openDatabase } from './db';
import { createDevices } from './devices';
import { createExpress } from './express';
import type { Clock, Core, Feature } from './feature';
import { createApi, type Api, type HttpSettings } from './http';
import { monitoringRoutes } from './monitoring';
import { catalogRoutes, type Network } from './network';
import { createNotices, type GatewaySettings } from './notices';
import { createOperations } from './operations';
import { createFeeds, type FeedSettings } from './realtime';
import { createRouting } from './routing';
import { createStatus } from './status';
import { createTrains } from './trains';

export type { Clock };

export interface ServerParts {
  network: Network;
  clock: Clock;
  log: Logger;
  databaseUrl: string;
  http: HttpSettings;
  feeds: FeedSettings;
  gateway?: GatewaySettings;
}

export interface Server {
  /** Ready to answer; the caller makes it listen. */
  api: Api;
  /** Polls the feeds and does every other chore now, without waiting for their timers. */
  runChores(): Promise<void>;
  close(): Promise<void>;
}

export async function createServer(parts: ServerParts): Promise<Server> {
  const { network, clock, log } = parts;
  const db = await openDatabase(parts.databaseUrl, log);
  const core: Core = { network, clock, db, log, metrics: new Registry() };

  const feeds = createFeeds(core, parts.feeds);
  const devices = createDevices(core);
  const notices = createNotices(core, { devices, gateway: parts.gateway });
  const status = createStatus(core, { feeds, devices, notices });
  const operations = createOperations(core, { feeds, status });
  const features: Feature[] = [
    feeds,
    devices,
    notices,
    status,
    operations,
    createExpress(core, { operations, devices, notices }),
    createTrains(core, { operations }),
    createRouting(core, { operations }),
  ];

  const api = await createApi(parts.http, core);
  catalogRoutes(api, network);
  monitoringRoutes(api, core, features);
  for (const feature of features) feature.routes?.(api);

  await db.startFollowing();
  for (const feature of features) await feature.start?.();
  const chores = createChoreRunner(
    core,
    features.flatMap((feature) => feature.chores ?? []),
  );
  await api.ready();

  return {
    api,
    runChores: chores.runAll,
    async close(): Promise<void> {
      await chores.stop();
      await api.close();
      for (const feature of features.toReversed()) await feature.stop?.();
      await db.close();
    },
  };
}
