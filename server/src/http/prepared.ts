import { hash } from 'node:crypto';
import type { OutgoingHttpHeaders } from 'node:http';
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

/** Writes to the raw response, because `prepared` already holds what the ETag and gzip hooks would compute. */
export function sendPrepared(request: FastifyRequest, reply: FastifyReply, prepared: PreparedJson): void {
  const headers = reply.getHeaders() as OutgoingHttpHeaders;
  headers.etag = prepared.etag;
  reply.hijack();
  if (request.headers['if-none-match']?.includes(prepared.etag)) {
    reply.raw.writeHead(304, headers).end();
    return;
  }

  let body = prepared.bytes;
  if (body.length >= COMPRESS_FROM_BYTES && ACCEPTS_GZIP.test(request.headers['accept-encoding'] ?? '')) {
    prepared.gzipped ??= gzipSync(body);
    body = prepared.gzipped;
    headers['content-encoding'] = 'gzip';
  }
  headers['content-type'] = 'application/json; charset=utf-8';
  headers['content-length'] = body.length;
  reply.raw.writeHead(200, headers).end(body);
}
