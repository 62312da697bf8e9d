import { hash } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import type { FastifyReply, FastifyRequest } from 'fastify';

export const COMPRESS_FROM_BYTES = 1024;

const ACCEPTS_GZIP = /(gzip|\*)(?!\s*;\s*q=0(\.0*)?\s*(,|$))/i;

/** An answer that is encoded once and sent many times. */
export interface PreparedJson {
  readonly bytes: Buffer;
  readonly etag: string;
  /** Made when it is first asked for. */
  gzipped?: Buffer;
}

export function prepareJson(value: unknown): PreparedJson {
  const bytes = Buffer.from(JSON.stringify(value));
  return { bytes, etag: `W/"${hash('sha1', bytes, 'base64url')}"`, gzipped: undefined };
}

export function sendPrepared(request: FastifyRequest, reply: FastifyReply, prepared: PreparedJson): void {
  const { bytes, etag } = prepared;
  reply.header('etag', etag).header('content-type', 'application/json; charset=utf-8');
  if (bytes.length >= COMPRESS_FROM_BYTES && ACCEPTS_GZIP.test(request.headers['accept-encoding'] ?? '')) {
    reply.header('content-encoding', 'gzip').send((prepared.gzipped ??= gzipSync(bytes)));
  } else {
    reply.send(bytes);
  }
}
