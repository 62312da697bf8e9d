import type { ServiceStatus } from '@noriba/contract';
import type { Network } from '@noriba/server/network';
import type { FeedKind } from '@noriba/server/realtime';
import { pino } from 'pino';
import { onTestFinished } from 'vitest';
import { bodyOf } from './client';
import { smallNetwork } from './gtfs';
import { startFeedHost, type Entity } from './realtime';
import { startTestServer } from './server';

/** A time of the test server's first day, or of another day of that January, as it stands on the wire. */
export function jst(time: string, date = 7): string {
  return `2027-01-${`${date}`.padStart(2, '0')}T${time.padEnd(8, ':00')}+09:00`;
}

interface Options {
  network?: Network;
  at?: string;
  databaseUrl?: string;
}

/** A server, by default on the small network, with a host for its feeds. Both stop when the test ends. */
export async function startRailway({ network, ...options }: Options = {}) {
  const host = await startFeedHost();
  onTestFinished(host.close);
  const loggedErrors: unknown[] = [];
  const log = pino(
    { level: 'warn' },
    { write: (line) => loggedErrors.push(...[JSON.parse(line).err ?? []].flat()) },
  );
  const api = await startTestServer({
    network: network ?? (await smallNetwork()),
    feeds: host.settings(),
    log,
    ...options,
  });
  onTestFinished(api.close);
  const read = async (path: string, language = 'en') =>
    bodyOf(await api.get(path, { 'accept-language': language }));

  return {
    ...api,
    host,
    loggedErrors,
    read,
    statusOf: async (lineId: string): Promise<ServiceStatus> =>
      (await read('/status')).find((status: ServiceStatus) => status.lineId === lineId),
    putIncident: async (id: string, incident: object) =>
      bodyOf(await api.operator('PUT', `/operator/incidents/${encodeURIComponent(id)}`, incident)),
    resolve: async (id: string, body?: object) =>
      bodyOf(await api.operator('POST', `/operator/incidents/${encodeURIComponent(id)}/resolve`, body)),
    async publish(kind: FeedKind, entities: Entity[]) {
      host.publish(kind, entities, api.clock.now());
      await api.server.runChores();
    },
    async moveTo(instant: string) {
      api.clock.set(Date.parse(instant));
      await api.server.runChores();
    },
    async subscriber(lineIds: string[], language: 'en' | 'ja' = 'en') {
      const device = await api.registerDevice({ language });
      await device.subscribe(lineIds);
      return { ...device, kinds: async () => (await device.notices()).map(({ kind }) => kind) };
    },
  };
}

export type Railway = Awaited<ReturnType<typeof startRailway>>;
