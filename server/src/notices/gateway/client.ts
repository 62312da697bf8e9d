import http, { type IncomingMessage } from 'node:http';
import https from 'node:https';
import { text } from 'node:stream/consumers';
import { HOUR_MS, SECOND_MS, type GatewayBatch } from '@noriba/contract';
import { z } from 'zod';
import { codeOf } from '../../db';
import type { GatewaySettings } from '../types';

const ANSWER_WITHIN_MS = 10 * SECOND_MS;
const LONGEST_PAUSE_MS = HOUR_MS;

const acceptanceSchema = z.object({ gone: z.array(z.unknown()) });

export type GatewayAnswer = { accepted: true; gone: string[] } | { accepted: false; reason: string };

export interface GatewayClient {
  post(batch: GatewayBatch): Promise<GatewayAnswer>;
  /** How much longer the gateway has asked, by Retry-After, to be left alone. */
  pauseLeftMs(): number;
  /** Fails the posts that are under way. */
  close(): void;
}

/** Retry-After is a number of seconds or a date. */
export function retryAfterMs(header: string, now: number): number {
  const wait = /^\d+(\.\d+)?$/.test(header) ? Number(header) * SECOND_MS : Date.parse(header) - now;
  return wait > 0 ? Math.min(wait, LONGEST_PAUSE_MS) : 0;
}

/** Any 2xx accepts the batch, whatever its body. Only the batch's own channels can be reported dead. */
function goneChannels(body: string, { channelIds }: GatewayBatch): string[] {
  if (!body.includes('gone')) return [];
  try {
    const gone = new Set(acceptanceSchema.parse(JSON.parse(body)).gone);
    return channelIds.filter((channelId) => gone.has(channelId));
  } catch {
    return [];
  }
}

/** Encodes `channelIds` separately: a Japanese `notice` would make V8 store the whole body as UTF-16. */
function encodeBatch({ notice, channelIds }: GatewayBatch): Buffer {
  const parts = [`{"notice":${JSON.stringify(notice)},`, `"channelIds":${JSON.stringify(channelIds)}}`];
  return Buffer.concat(parts.map((part) => Buffer.from(part)));
}

/** On node:http, since `fetch` takes several times the processor for each of a fan-out's many posts. */
export function createGatewayClient(settings: GatewaySettings): GatewayClient {
  const url = new URL(settings.url);
  const transport = url.protocol === 'https:' ? https : http;
  const agent = new transport.Agent({ keepAlive: true, timeout: 4 * SECOND_MS });
  const headers = {
    'content-type': 'application/json',
    ...(settings.token && { authorization: `Bearer ${settings.token}` }),
  };
  let pausedUntil = 0;

  async function exchange(body: Buffer): Promise<{ response: IncomingMessage; body: string }> {
    const request = transport.request(url, { method: 'POST', agent, headers });
    const deadline = setTimeout(() => request.destroy(new Error('no answer in time')), ANSWER_WITHIN_MS);
    try {
      const response = await new Promise<IncomingMessage>((resolve, reject) => {
        request.on('response', resolve).on('error', reject).end(body);
      });
      return { response, body: await text(response) };
    } finally {
      clearTimeout(deadline);
    }
  }

  return {
    async post(batch): Promise<GatewayAnswer> {
      try {
        const { response, body } = await exchange(encodeBatch(batch));
        const status = response.statusCode ?? 0;
        if (status >= 200 && status < 300) return { accepted: true, gone: goneChannels(body, batch) };
        const now = Date.now();
        pausedUntil = Math.max(pausedUntil, now + retryAfterMs(response.headers['retry-after'] ?? '', now));
        return { accepted: false, reason: `HTTP ${status}` };
      } catch (error) {
        return { accepted: false, reason: codeOf(error) || String(error) };
      }
    },
    pauseLeftMs: () => Math.max(0, pausedUntil - Date.now()),
    close: () => agent.destroy(),
  };
}
