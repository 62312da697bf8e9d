import type { transit_realtime } from 'gtfs-realtime-bindings';
import type { FeedSnapshot } from '../types';
import { instantOfField, trainNumbersOf } from './fields';
import type { MatchedFeed } from './types';

/**
 * Reads each entity of one kind. Entity ids may repeat, so reports are told apart by `subjectOf`,
 * and the newest about a subject wins.
 */
export function matchEntities<Report>(
  snapshot: FeedSnapshot,
  kind: 'tripUpdate' | 'vehicle',
  read: (entity: transit_realtime.IFeedEntity, numbers: readonly string[]) => Report | null,
  subjectOf: (report: Report) => string,
): MatchedFeed<Report> {
  const newest = new Map<string, { report: Report; stamp: number }>();
  const unmatchedIds: string[] = [];
  let matched = 0;

  snapshot.entities.forEach((entity, index) => {
    const message = entity[kind];
    if (!message || entity.isDeleted) return;
    let report: Report | null = null;
    try {
      report = read(entity, trainNumbersOf(entity, index));
    } catch {
      // It is reported as unmatched below, and must not cost riders the rest of the feed.
    }
    if (!report) {
      unmatchedIds.push(message.trip?.tripId || entity.id);
      return;
    }
    matched++;
    const subject = subjectOf(report);
    const stamp = instantOfField(message.timestamp) ?? snapshot.producedAt;
    if (stamp >= (newest.get(subject)?.stamp ?? 0)) newest.set(subject, { report, stamp });
  });
  return { reports: Array.from(newest.values(), ({ report }) => report), matched, unmatchedIds };
}
