import { SECOND_MS } from '@noriba/contract';
import { Gauge } from 'prom-client';
import type { Core } from '../feature';
import type { FeedSource } from './feedSource';
import type { FeedKind, Feeds } from './types';

const SAMPLE_SIZE = 20;

interface FeedHealth {
  ok: boolean;
  problem: string | null;
  failingSince: string | null;
  producedAt: string | null;
  ageSeconds: number | null;
  matched: number;
  unmatched: number;
  /** From 0 to 1. Null while the feed has nothing to match. */
  matchRate: number | null;
  /** The first few. */
  unmatchedIds: readonly string[];
  unreadable: number;
}

/** Each configured feed's entry in `/operator/health`, and its gauges in `/operator/metrics`. */
export function createFeedHealth(
  { network: { calendar }, clock, metrics }: Core,
  sources: ReadonlyMap<FeedKind, FeedSource>,
): Required<Pick<Feeds, 'health' | 'reportMatches'>> {
  const matches = new Map<FeedKind, { matched: number; unmatchedIds: readonly string[] }>();

  function healthOf(kind: FeedKind, source: FeedSource): FeedHealth {
    const snapshot = source.latest();
    const fault = source.fault();
    const { matched, unmatchedIds } = matches.get(kind) ?? { matched: 0, unmatchedIds: [] };
    const total = matched + unmatchedIds.length;
    return {
      ok: snapshot !== null && fault === null,
      problem: fault?.problem ?? null,
      failingSince: fault && calendar.format(fault.since.getTime()),
      producedAt: snapshot && calendar.format(snapshot.producedAt),
      ageSeconds: snapshot && Math.max(0, Math.round((clock.now() - snapshot.producedAt) / SECOND_MS)),
      matched,
      unmatched: unmatchedIds.length,
      matchRate: total === 0 ? null : matched / total,
      unmatchedIds: unmatchedIds.slice(0, SAMPLE_SIZE),
      unreadable: snapshot?.unreadableIds?.length ?? 0,
    };
  }

  function addGauge(name: string, help: string, read: (health: FeedHealth) => number | null): void {
    const gauge = new Gauge({
      name,
      help,
      labelNames: ['feed'],
      registers: [],
      collect(): void {
        for (const [feed, source] of sources) this.set({ feed }, read(healthOf(feed, source)) ?? NaN);
      },
    });
    metrics.registerMetric(gauge);
  }

  addGauge('noriba_feed_up', 'Whether the last poll gave a usable feed', ({ ok }) => Number(ok));
  addGauge('noriba_feed_age_seconds', 'Age of the last good feed', ({ ageSeconds }) => ageSeconds);
  addGauge(
    'noriba_feed_match_ratio',
    'Share of entities found in the timetable',
    ({ matchRate }) => matchRate,
  );

  return {
    reportMatches: (kind, matched, unmatchedIds) => void matches.set(kind, { matched, unmatchedIds }),
    health: () => ({
      feeds: Object.fromEntries([...sources].map(([kind, source]) => [kind, healthOf(kind, source)])),
    }),
  };
}
