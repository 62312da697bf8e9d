import { WATCH_PURGE_AFTER_MS, type ExpressWatch } from '@noriba/contract';
import { expressWatchSchema, watchInputSchema, watchPatchSchema } from '@noriba/contract/schemas';
import type { FastifyRequest } from 'fastify';
import { DEVICE_SECURITY, type Devices } from '../../devices';
import type { Core } from '../../feature';
import { languageOf, type Api } from '../../http';
import type { Operations } from '../../operations';
import type { Windows } from '../windows';
import { createWatchLoader, type WatchRow } from './queries';
import { presentWatch } from './watchedRide';
import { createWatchWrites } from './writes';

export function watchRoutes(
  api: Api,
  core: Core,
  { operations, devices, windows }: { operations: Operations; devices: Devices; windows: Windows },
): void {
  const { network, db, clock } = core;
  const writes = createWatchWrites(core, { operations, windows });
  const loadWatches = createWatchLoader(db);
  const security = DEVICE_SECURITY;
  const params = watchInputSchema.pick({ id: true });
  const response = { 200: expressWatchSchema };
  const present = (request: FastifyRequest, row: WatchRow): ExpressWatch =>
    presentWatch(network, operations, row, languageOf(request), clock.now());

  api.get(
    '/watches',
    {
      schema: {
        summary: "The device's watches, by departure",
        security,
        response: { 200: expressWatchSchema.array() },
      },
    },
    async (request) => {
      const device = await devices.authenticate(request);
      return (await loadWatches(device.id))
        .map((row) => present(request, row))
        .filter(({ expectedArrTime }) => clock.now() < Date.parse(expectedArrTime) + WATCH_PURGE_AFTER_MS);
    },
  );

  api.post(
    '/watches',
    {
      schema: {
        summary: 'Watch a train, or update the watch on it',
        security,
        body: watchInputSchema,
        response,
      },
    },
    async (request) => {
      const device = await devices.authenticate(request);
      return present(request, await writes.save(device.id, request.body));
    },
  );

  api.patch(
    '/watches/:id',
    { schema: { summary: "Change a watch's notices", security, params, body: watchPatchSchema, response } },
    async (request) => {
      const device = await devices.authenticate(request);
      return present(request, await writes.edit(device.id, request.params.id, request.body));
    },
  );

  api.delete(
    '/watches/:id',
    { schema: { summary: 'Remove a watch', security, params } },
    async (request, reply) => {
      const device = await devices.authenticate(request);
      await writes.remove(device.id, request.params.id);
      return reply.code(204).send();
    },
  );
}
