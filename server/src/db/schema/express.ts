import type { Localized, WatchState } from '@noriba/contract';
import { sql } from 'drizzle-orm';
import {
  boolean,
  date,
  index,
  integer,
  jsonb,
  pgTable,
  smallint,
  text,
  timestamp,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { devices } from './devices';

export const watches = pgTable(
  'watches',
  {
    id: uuid('id').primaryKey(),
    deviceId: integer('device_id')
      .notNull()
      .references(() => devices.id, { onDelete: 'cascade' }),
    trainNo: text('train_no').notNull(),
    date: date('date').notNull(),
    depStationId: text('dep_station_id').notNull(),
    arrStationId: text('arr_station_id').notNull(),
    cancelNotice: boolean('cancel_notice').notNull(),
    reminderOffsetMin: smallint('reminder_offset_min'),
    state: text('state').$type<WatchState>().notNull(),

    /** Copied from the timetable, so that the watch still reads well if a later one drops its train. */
    names: jsonb('names').$type<Localized>().notNull(),
    depTime: timestamp('dep_time', { withTimezone: true }).notNull(),
    arrTime: timestamp('arr_time', { withTimezone: true }).notNull(),
    /** The arrival with its delay. Null until the watch has expired. */
    expiredAt: timestamp('expired_at', { withTimezone: true }),
  },
  (table) => [
    unique('watches_boarding').on(table.deviceId, table.date, table.trainNo, table.depStationId),
    index('watches_ride')
      .on(table.date, table.trainNo, table.depStationId, table.arrStationId)
      .where(sql`expired_at is null`),
    index('watches_expiry').on(table.expiredAt, table.arrTime),
  ],
);

/** One row: when the operator last posted any seats. */
export const seatPosts = pgTable('seat_posts', {
  only: boolean('only_row').primaryKey().default(true),
  postedAt: timestamp('posted_at', { withTimezone: true }).notNull(),
});
