import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import type { GatewayBatch, Notice } from '@noriba/contract';
import { listenOnLoopback } from './loopback';

export interface GatewayReply {
  status?: number;
  headers?: Record<string, string>;
  body?: unknown;
}

type Replier = (batch: GatewayBatch) => GatewayReply | void | Promise<GatewayReply | void>;

/** A push gateway on loopback that records what it is sent. It accepts everything until told otherwise. */
export async function startTestGateway() {
  const posts: (GatewayBatch & { at: number; authorization?: string })[] = [];
  const accepted: GatewayBatch[] = [];
  let replier: Replier = () => {};

  const server = createServer(async (request, response) => {
    const batch = (await json(request).catch(() => null)) as GatewayBatch | null;
    if (!batch) return;
    posts.push({ ...batch, at: Date.now(), authorization: request.headers.authorization });
    const { status = 200, headers, body } = (await replier(batch)) ?? {};
    if (status < 300) accepted.push(batch);
    response.writeHead(status, headers).end(JSON.stringify(body));
  });

  return {
    url: `${await listenOnLoopback(server)}/push`,
    /** Every post, accepted or not, as it arrived. */
    posts,
    accepted,
    /** What was accepted for one channel, in order. */
    noticesFor: (channelId: string): Notice[] =>
      accepted.filter(({ channelIds }) => channelIds.includes(channelId)).map(({ notice }) => notice),
    replyWith(next: Replier): void {
      replier = next;
    },
    close(): void {
      server.close().closeAllConnections();
    },
  };
}

export type TestGateway = Awaited<ReturnType<typeof startTestGateway>>;
