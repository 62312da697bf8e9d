import type { transit_realtime } from 'gtfs-realtime-bindings';
import type { Transaction } from '../db';
import type { Feature } from '../feature';
import type { Instant } from '../network';

export type FeedKind = 'alerts' | 'tripUpdates' | 'vehiclePositions';

export interface FeedSettings {
  urls: Partial<Record<FeedKind, string>>;
  headers?: Record<string, string>;
  pollEveryMs?: number;
}

/** One whole, decoded feed. A combined feed's entities are of several kinds. */
export interface FeedSnapshot {
  /** The header's time; `receivedAt` if the header has none, or a later one. */
  producedAt: Instant;
  receivedAt: Instant;
  entities: readonly transit_realtime.IFeedEntity[];
  /** The ids of entities that could not be decoded, and so are not among `entities`. */
  unreadableIds?: readonly string[];
}

export interface Feeds extends Feature {
  isConfigured(kind: FeedKind): boolean;
  latest(kind: FeedKind): FeedSnapshot | null;
  /** Whether no newer feed has been stored since `snapshot`. `latest` can lag the database by a moment. */
  isCurrent(tx: Transaction, kind: FeedKind, snapshot: FeedSnapshot): Promise<boolean>;
  /** Runs on the polling server, inside the transaction that stores a fresh feed. */
  whenStoring(kind: FeedKind, hook: (tx: Transaction, snapshot: FeedSnapshot) => Promise<void>): void;
  /** Runs on every server, once `latest` has changed. */
  whenChanged(kind: FeedKind, listener: (snapshot: FeedSnapshot) => void): void;
  /** How much of the latest feed matched the timetable, for `/operator/health`. */
  reportMatches(kind: FeedKind, matched: number, unmatchedIds: readonly string[]): void;
}
