import type { RequestListener } from 'node:http';
import { gzipSync } from 'node:zlib';
import { afterAll, expect, test } from 'vitest';
import { startFeedHost } from '../../../test/support/realtime';
import { fetchFeed } from './fetchFeed';

const MEGABYTE = 2 ** 20;
const host = await startFeedHost();
afterAll(host.close);

function fetchFrom(handler: RequestListener, limits?: { megabytes: number; seconds: number }) {
  host.serve('alerts', handler);
  return fetchFeed(host.urls.alerts, {}, limits);
}

test.each<[string, RequestListener]>([
  ['never answers', () => {}],
  ['stalls in its body', (_, response) => response.write('x')],
])('gives up on a feed that %s', async (_, handler) => {
  await expect(fetchFrom(handler, { megabytes: 1, seconds: 0.2 })).rejects.toThrow('longer than 0.2 seconds');
});

test('refuses a declared length over 50 MB without waiting for the body', async () => {
  const fetching = fetchFrom((_, response) =>
    response.writeHead(200, { 'content-length': 51 * MEGABYTE }).write('x'),
  );
  await expect(fetching).rejects.toThrow('larger than 50 MB');
});

test('counts the size after decompression', async () => {
  const packed = gzipSync(Buffer.alloc(2 * MEGABYTE));
  const handler: RequestListener = (_, response) =>
    response.writeHead(200, { 'content-encoding': 'gzip' }).end(packed);
  await expect(fetchFrom(handler, { megabytes: 1, seconds: 30 })).rejects.toThrow('larger than 1 MB');
  expect(await fetchFrom(handler, { megabytes: 2, seconds: 30 })).toHaveLength(2 * MEGABYTE);
});

test('refuses a body that breaks off', async () => {
  const fetching = fetchFrom((_, response) =>
    response.writeHead(200, { 'content-length': 100 }).write('x', () => response.destroy()),
  );
  await expect(fetching).rejects.toThrow('could not be downloaded');
});

test('never quotes the URL, which may hold a key', async () => {
  const failure = await fetchFeed(host.urls.alerts.replace('//', '//user:secret@')).catch((error) => error);
  expect(failure.message).toBe('The feed could not be downloaded.');
  expect(failure.cause).toBeUndefined();
});
