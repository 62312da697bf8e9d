import type { IncidentRevision, Localized, Section } from '@noriba/contract';
import { bigint, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';

export interface StoredSection extends Section {
  /** From an alert: the stations between which the track is closed. Empty if trains still run one way. */
  closedStationIds?: string[];
}

/** What an alert says of its incident. */
export interface AlertFacts {
  sections: StoredSection[];
  cause: Localized;
}

export interface IncidentFacts extends AlertFacts {
  altLines: string[];
  resumeEstimate: number | null;
}

export interface StoredRevision {
  at: number;
  kind: IncidentRevision['kind'];
  facts: IncidentFacts;
}

/** Times are milliseconds since 1970, in the columns as in the JSON. */
export const incidents = pgTable('incidents', {
  id: text('id').primaryKey(),
  /** New with each write, so that a server can tell which rows to read again. */
  stamp: uuid('stamp').notNull(),
  facts: jsonb('facts').$type<IncidentFacts>().notNull(),
  /** The feed's last word, for as long as its alert is in force. */
  alert: jsonb('alert').$type<AlertFacts>(),
  /** Every line that it has affected since it last opened. */
  touchedLineIds: jsonb('touched_line_ids').$type<string[]>().notNull(),
  revisions: jsonb('revisions').$type<StoredRevision[]>().notNull(),
  occurredAt: bigint('occurred_at', { mode: 'number' }).notNull(),
  updatedAt: bigint('updated_at', { mode: 'number' }).notNull(),
  endedAt: bigint('ended_at', { mode: 'number' }),
});
