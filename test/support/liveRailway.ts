import { randomUUID } from 'node:crypto';
import type {
  ExpressTrain,
  ExpressWatch,
  RunPatch,
  TrainDetail,
  TrainPosition,
  WatchInput,
} from '@noriba/contract';
import type { FeedKind } from '@noriba/server/realtime';
import { onTestFinished } from 'vitest';
import { bodyOf, type TestDevice } from './client';
import { smallNetwork } from './gtfs';
import { startFeedHost, type Entity } from './realtime';
import { startTestServer } from './server';

export const TODAY = '2027-01-07';

/** An instant in Japan, such as `tokyo('09:05')`. */
export function tokyo(time: string, date = TODAY): string {
  return `${date}T${time.padEnd(8, ':00')}+09:00`;
}

export function tripUpdate(trip: string | object, stopTimeUpdate: object[] = [], more: object = {}): Entity {
  return {
    id: 'update',
    tripUpdate: { trip: typeof trip === 'string' ? { tripId: trip } : trip, stopTimeUpdate, ...more },
  };
}

/** By default, on today's Swift 1 from Central (9:05) to Cape (9:23). */
export function watchOn(fields: Partial<WatchInput> = {}): WatchInput {
  const ride = { trainNo: '1001', date: TODAY, depStationId: 'central', arrStationId: 'cape' };
  return { id: randomUUID(), ...ride, cancelNotice: true, reminderOffsetMin: null, ...fields };
}

export async function watchesOf(device: TestDevice): Promise<ExpressWatch[]> {
  return bodyOf(await device.call('GET', '/watches'));
}

/** A server with feeds that the test writes, closed when the test ends. */
export async function startRailway(options: Partial<Parameters<typeof startTestServer>[0]> = {}) {
  const host = await startFeedHost();
  const network = options.network ?? (await smallNetwork());
  const app = await startTestServer({ ...options, network, feeds: host.settings() });
  onTestFinished(() => app.close().finally(host.close));

  const askExpress = (query: Record<string, string> = {}, language = 'en') =>
    app.get(
      `/express?${new URLSearchParams({ dep: 'central', arr: 'cape', at: tokyo('08:10'), ...query })}`,
      {
        'accept-language': language,
      },
    );

  return {
    ...app,
    askExpress,
    search: async (...args: Parameters<typeof askExpress>): Promise<ExpressTrain[]> =>
      bodyOf(await askExpress(...args)),
    train: async (key: string, date = TODAY): Promise<TrainDetail> =>
      bodyOf(await app.get(`/trains/${encodeURIComponent(`${date}_${key}`)}`)),
    positions: async (lineId = 'main'): Promise<TrainPosition[]> =>
      bodyOf(await app.get(`/positions?lineId=${lineId}`)),
    /** Entries are about today's Swift 1 unless they say otherwise. */
    async patchRuns(...patches: Partial<RunPatch>[]): Promise<void> {
      const entries = patches.map((patch) => ({ trainNo: '1001', date: TODAY, ...patch }));
      bodyOf(await app.operator('PATCH', '/operator/runs', entries));
    },
    async publish(kind: FeedKind, ...entities: Entity[]): Promise<void> {
      host.publish(kind, entities, app.clock.now());
      await app.server.runChores();
    },
    async moveTo(instant: string): Promise<void> {
      app.clock.set(Date.parse(instant));
      await app.server.runChores();
    },
    /** A new device with one watch. */
    async watcher(fields: Partial<WatchInput> = {}, language: 'en' | 'ja' = 'en') {
      const device = await app.registerDevice({ language });
      const watch: ExpressWatch = bodyOf(await device.call('POST', '/watches', watchOn(fields)));
      return {
        ...device,
        watch,
        state: async () => (await watchesOf(device))[0]?.state,
        heard: async () => (await device.notices()).map(({ kind }) => kind),
      };
    },
  };
}
