import type { Language, NoticeKind, WatchState } from '@noriba/contract';
import { sql } from 'drizzle-orm';
import { index, integer, jsonb, pgTable, smallint, text, timestamp } from 'drizzle-orm/pg-core';
import { devices } from './devices';

/** Append-only. A line notice is one row for all its riders; a watch's row names its device. */
export const noticeLog = pgTable(
  'notice_log',
  {
    id: integer('id').primaryKey().generatedAlwaysAsIdentity(),
    collapseKey: text('collapse_key').notNull(),
    createdAt: timestamp('created_at', { withTimezone: true }).notNull(),
    /** Both null where a watch changed and the rider is shown nothing. */
    kind: text('kind').$type<NoticeKind>(),
    text: jsonb('text').$type<Record<Language, { title: string; body: string }>>(),

    incidentId: text('incident_id'),
    lineIds: text('line_ids').array(),
    /** When a line notice was written, in half hours since the operator's midnight. */
    halfHour: smallint('half_hour'),
    /** Both set on a repeat, which is for the quiet hours that end at the one and covered the other. */
    forQuietEnd: smallint('for_quiet_end'),
    missedHalfHour: smallint('missed_half_hour'),

    deviceId: integer('device_id').references(() => devices.id, { onDelete: 'cascade' }),
    watchId: text('watch_id'),
    watchState: text('watch_state').$type<WatchState>(),
  },
  (table) => [
    index('notice_log_lines')
      .on(table.id)
      .where(sql`device_id is null`),
    index('notice_log_device').on(table.deviceId, table.id),
    index('notice_log_collapse').on(table.collapseKey, table.id),
  ],
);

/** Each open incident's last notice, until all quiet hours that could have covered it have ended. */
export const heldNotices = pgTable('held_notices', {
  incidentId: text('incident_id').primaryKey(),
  noticeId: integer('notice_id')
    .notNull()
    .references(() => noticeLog.id, { onDelete: 'cascade' }),
  /** The last half hour that was dealt with, counted on the operator's wall clock since 1970. */
  repeatedThrough: integer('repeated_through').notNull(),
});
