import assert from 'node:assert/strict';
import { catalogSchema } from '@noriba/contract/schemas';
import type { Network } from '@noriba/server/network';
import type { FeedKind } from '@noriba/server/realtime';
import { sample, shuffledSubarray } from 'fast-check';
import type { ZodType } from 'zod';
import { rushHour } from '../../bench/support/timetableDay';
import { loadReplay } from '../../dev/feeds/replay';
import { startFeedHost } from '../support/realtime';
import { startTestServer } from '../support/server';

/** The same few items at every run. */
export function sampleOf<T>(items: readonly T[], size: number): T[] {
  const length = Math.min(size, items.length);
  return sample(shuffledSubarray([...items], { minLength: length, maxLength: length }), {
    seed: 1,
    numRuns: 1,
    unbiased: true,
  })[0];
}

/** The real server on a network. With a replay, it has polled those feeds, and its clock stands at their time. */
export async function serveNetwork(network: Network, replayDir: string | null) {
  const replay = replayDir ? await loadReplay(replayDir) : null;
  const host = await startFeedHost();
  const feeds = { ...host.settings(), urls: {} as Partial<Record<FeedKind, string>> };
  const urlByCapture = new Map<Uint8Array, string>();
  const captures = Object.entries(replay?.sources ?? {}).map(
    ([kind, read]) => [kind as FeedKind, read()] as const,
  );
  for (const [kind, capture] of captures) {
    urlByCapture.set(capture, (feeds.urls[kind] = urlByCapture.get(capture) ?? host.urls[kind]));
  }

  async function start() {
    const api = await startTestServer({ network, feeds, at: replay?.at ?? rushHour(network) });
    // Subscribed before the first feed arrives, as a rider would be.
    const rider = await api.registerDevice();
    await rider.subscribe(network.ownLines.map(({ id }) => id));
    for (const [kind, capture] of captures) host.serve(kind, capture);
    await api.server.runChores();
    return { ...api, rider };
  }
  const api = await start().finally(host.close);

  /** The answer, once it has passed the contract. */
  async function ask<T>(schema: ZodType<T>, path: string, query: Record<string, string> = {}): Promise<T> {
    const address = `${path}?${new URLSearchParams(query)}`;
    const { status, body } = await api.get(address);
    assert.equal(status, 200, `${address} answered ${status}: ${JSON.stringify(body)}`);
    const parsed = schema.safeParse(body);
    assert.ok(parsed.success, `${address} breaks the contract: ${parsed.error?.message}`);
    return parsed.data;
  }

  const catalog = await ask(catalogSchema, '/network').catch(async (error) => {
    await api.close();
    throw error;
  });
  const places = new Map([...catalog.stations, ...catalog.busStops].map((place) => [place.id, place]));
  return { ...api, ask, catalog, places, now: () => new Date(api.clock.now()).toISOString() };
}

export type Served = Awaited<ReturnType<typeof serveNetwork>>;

/** Each throws if something is wrong, and else says how much it saw. */
export type Checks = Record<string, (served: Served) => Promise<string>>;
