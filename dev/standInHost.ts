import { fastifyWebsocket } from '@fastify/websocket';
import { fastify, type FastifyInstance } from 'fastify';
import type { Logger } from 'pino';
import { z } from 'zod';
import { controlRoom } from './controlRoom/routes';
import type { Controls } from './controls';
import { serveAssets } from './pages/layout';
import { informationRoutes } from './sites/information';
import { reservationRoutes } from './sites/reservation';

/** One web server for all that the operator would run around the real one. */
export async function createStandInHost(controls: Controls, log: Logger): Promise<FastifyInstance> {
  const host = fastify({ forceCloseConnections: true });
  host.setErrorHandler<Error & { statusCode?: number }>((error, _request, reply) => {
    if (error instanceof z.ZodError) return reply.code(400).send(z.prettifyError(error));
    if (!error.statusCode) log.error({ err: error }, 'A stand-in failed');
    return reply.code(error.statusCode ?? 500).send(error.message);
  });
  await host.register(fastifyWebsocket, {
    async preClose() {
      for (const socket of host.websocketServer.clients) socket.terminate();
    },
  });
  await serveAssets(host);
  await host.register(controlRoom, controls);
  controls.feeds.routes(host);
  controls.gateway.routes(host);
  reservationRoutes(host, controls.network);
  informationRoutes(host, controls.network, controls.operator);
  return host;
}
