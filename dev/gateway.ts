import type { WebSocket } from '@fastify/websocket';
import type { GatewayBatch, Notice } from '@noriba/contract';
import { gatewayBatchSchema } from '@noriba/contract/schemas';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import type { SettableClock } from './clock';

type ChannelMessage = { type: 'notice'; notice: Notice } | { type: 'clock'; now: number; running: boolean };

/** Stands in for the operator's delivery service. A browser's socket takes the place of a phone's OS. */
export interface Gateway {
  /** The latest batches that the server has posted, oldest first. */
  batches: readonly GatewayBatch[];
  /** Tells every app what the clock says. */
  announceClock(): void;
  routes(host: FastifyInstance): void;
}

const BATCHES_KEPT = 200;
const channelQuerySchema = z.object({ id: z.string().default('') });

export function createGateway(clock: SettableClock): Gateway {
  const batches: GatewayBatch[] = [];
  const channelOf = new Map<WebSocket, string>();
  /** As push services do, it keeps the newest notice of each collapse key for a phone that is away. */
  const waiting = new Map<string, Map<string, Notice>>();

  function send(socket: WebSocket, message: ChannelMessage): void {
    socket.send(JSON.stringify(message));
  }

  function sendClock(socket: WebSocket): void {
    send(socket, { type: 'clock', now: clock.now(), running: clock.isRunning() });
  }

  function deliver({ notice, channelIds }: GatewayBatch): void {
    const absent = new Set(channelIds);
    for (const [socket, channelId] of channelOf) {
      if (!channelIds.includes(channelId)) continue;
      send(socket, { type: 'notice', notice });
      absent.delete(channelId);
    }
    for (const channelId of absent) {
      waiting.set(channelId, (waiting.get(channelId) ?? new Map()).set(notice.collapseKey, notice));
    }
  }

  return {
    batches,
    announceClock: () => [...channelOf.keys()].forEach(sendClock),
    routes(host): void {
      host.post('/gateway', (request) => {
        const batch = gatewayBatchSchema.parse(request.body);
        if (batches.push(batch) > BATCHES_KEPT) batches.shift();
        deliver(batch);
        return { gone: [] };
      });

      host.get('/channel', { websocket: true }, (socket, request) => {
        const { id } = channelQuerySchema.parse(request.query);
        channelOf.set(socket, id);
        socket.on('close', () => channelOf.delete(socket));
        sendClock(socket);
        for (const notice of waiting.get(id)?.values() ?? []) send(socket, { type: 'notice', notice });
        waiting.delete(id);
      });
    },
  };
}
