import { DAY_MS, HOUR_MS } from '@noriba/contract';
import type { FastifyRequest } from 'fastify';
import { batched } from '../coalesce';
import type { Core } from '../feature';
import { bearerOf, unauthorized } from '../http';
import { devicesByHash, hashOfInstall, markSeen, purgeIdleDevices } from './registry';
import { deviceRoutes } from './routes';
import { subscriberCounter } from './subscriptions';
import type { Device, Devices } from './types';
import { createWriteLimit } from './writeLimit';

export const UNKNOWN_DEVICE = unauthorized('unknownDevice', {
  en: 'This device is not registered.',
  ja: 'この端末は登録されていません。',
});

export function createDevices(core: Core): Devices {
  const { db, clock } = core;
  const lookUp = batched((hashes: string[]) => devicesByHash(db, hashes));
  const limitWrite = createWriteLimit();

  async function authenticate(request: FastifyRequest): Promise<Device> {
    const installId = bearerOf(request);
    if (!installId) throw UNKNOWN_DEVICE;
    if (request.method !== 'GET' && request.method !== 'HEAD') limitWrite(installId);

    const device = await lookUp(hashOfInstall(installId));
    if (!device) throw UNKNOWN_DEVICE;
    const now = clock.now();
    if (now - device.lastSeenAt.getTime() > DAY_MS) await markSeen(db, device, now);
    return device;
  }

  return {
    authenticate,
    find: (installId) => lookUp(hashOfInstall(installId)),
    subscriberCount: subscriberCounter(db),
    routes: (api) => deviceRoutes(api, core, authenticate, limitWrite),
    chores: [{ name: 'purge idle devices', everyMs: HOUR_MS, run: () => purgeIdleDevices(db, clock.now()) }],
  };
}
