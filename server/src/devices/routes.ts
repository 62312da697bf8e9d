import { deviceRegistrationSchema, subscriptionsSchema } from '@noriba/contract/schemas';
import type { Core } from '../feature';
import { languageOf, type Api } from '../http';
import { deleteDevice, registerDevice } from './registry';
import { saveSubscriptions } from './subscriptions';
import type { Devices } from './types';
import type { WriteLimit } from './writeLimit';

/** For the schema of a route that calls `authenticate`. */
export const DEVICE_SECURITY = [{ device: [] }];

export function deviceRoutes(
  api: Api,
  { db, clock, network }: Core,
  authenticate: Devices['authenticate'],
  limitWrite: WriteLimit,
): void {
  api.post(
    '/devices',
    { schema: { summary: 'Registers a device, or renews its channel', body: deviceRegistrationSchema } },
    async (request, reply) => {
      limitWrite(request.body.installId);
      await registerDevice(db, request.body, languageOf(request), clock.now());
      return reply.code(204).send();
    },
  );

  api.delete(
    '/devices/me',
    { schema: { summary: 'Removes all that the server holds for the device', security: DEVICE_SECURITY } },
    async (request, reply) => {
      await deleteDevice(db, await authenticate(request));
      return reply.code(204).send();
    },
  );

  api.put(
    '/subscriptions',
    {
      schema: {
        summary: "Replaces the device's lines and quiet hours",
        security: DEVICE_SECURITY,
        body: subscriptionsSchema,
      },
    },
    async (request, reply) => {
      await saveSubscriptions(db, network, await authenticate(request), request.body);
      return reply.code(204).send();
    },
  );
}
