import { SECOND_MS } from '@noriba/contract';
import type { Core } from '../feature';
import { createFeedHealth } from './feedHealth';
import { createFeedSource, type FeedSource } from './feedSource';
import { fetchFeed } from './fetchFeed';
import type { FeedKind, Feeds, FeedSettings } from './types';

const FEED_KINDS: readonly FeedKind[] = ['alerts', 'tripUpdates', 'vehiclePositions'];
const POLL_EVERY_MS = 10 * SECOND_MS;

export function createFeeds(core: Core, settings: FeedSettings): Feeds {
  const sources = sourcesByKind(core, settings);
  const { health, reportMatches } = createFeedHealth(core, sources);

  return {
    health,
    reportMatches,
    isConfigured: (kind) => sources.has(kind),
    latest: (kind) => sources.get(kind)?.latest() ?? null,
    isCurrent: async (tx, kind, snapshot) => (await sources.get(kind)?.isCurrent(tx, snapshot)) ?? false,
    whenStoring: (kind, hook) => void sources.get(kind)?.storingHooks.push(hook),
    whenChanged: (kind, listener) => void sources.get(kind)?.changeListeners.push(listener),
    // A chore for each, so that a feed that hangs holds up no other.
    chores: [...new Set(sources.values())].map((source) => ({
      name: `poll ${source.name}`,
      everyMs: settings.pollEveryMs ?? POLL_EVERY_MS,
      run: source.poll,
    })),
  };
}

/** Kinds with the same URL share one source, and so one download. */
function sourcesByKind(core: Core, { urls, headers }: FeedSettings): Map<FeedKind, FeedSource> {
  const sources = new Map<FeedKind, FeedSource>();
  for (const kind of FEED_KINDS) {
    const url = urls[kind];
    if (!url || sources.has(kind)) continue;
    const sharing = FEED_KINDS.filter((other) => urls[other] === url);
    const source = createFeedSource(core, sharing.join('+'), () => fetchFeed(url, headers));
    for (const other of sharing) sources.set(other, source);
  }
  return sources;
}
