import type { Language, Notice } from '@noriba/contract';
import type { noticeLog } from '../db/schema/notices';
import type { Calendar } from '../network';

/** A row of the notice log. */
export type Entry = typeof noticeLog.$inferSelect;
export type NewEntry = typeof noticeLog.$inferInsert;

/** What the rider is shown, or null for a watch change that shows nothing. */
export function noticeOf(entry: Entry, language: Language, calendar: Calendar): Notice | null {
  if (entry.kind === null || entry.text === null) return null;
  return {
    id: entry.id,
    kind: entry.kind,
    collapseKey: entry.collapseKey,
    ...entry.text[language],
    createdAt: calendar.format(entry.createdAt.getTime()),
    lineIds: entry.lineIds ?? undefined,
    incidentId: entry.incidentId ?? undefined,
    watchId: entry.watchId ?? undefined,
  };
}
