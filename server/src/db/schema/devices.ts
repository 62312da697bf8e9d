import type { Language } from '@noriba/contract';
import { sql } from 'drizzle-orm';
import { index, integer, pgTable, pgView, primaryKey, smallint, text, timestamp } from 'drizzle-orm/pg-core';

const subscription = {
  /** It holds for the notices logged after this one. */
  afterNotice: integer('after_notice').notNull().default(0),
  lineIds: text('line_ids').array().notNull().default([]),
  /** Half hours since the operator's midnight; both null without quiet hours. */
  quietStart: smallint('quiet_start'),
  quietEnd: smallint('quiet_end'),
};

/** The current subscription is in the device's own row, so that a fan-out is one scan with no join. */
export const devices = pgTable(
  'devices',
  {
    id: integer('id').primaryKey().generatedAlwaysAsIdentity(),
    installHash: text('install_hash').notNull().unique(),
    /** Null once the gateway has reported it dead, or another install has taken it. */
    pushChannelId: text('push_channel_id').unique(),
    language: text('language').$type<Language>().notNull(),
    lastSeenAt: timestamp('last_seen_at', { withTimezone: true }).notNull(),
    ...subscription,
  },
  (table) => [
    index('devices_last_seen').on(table.lastSeenAt),
    index('devices_quiet_hours')
      .on(table.quietEnd, table.quietStart)
      .where(sql`quiet_end is not null`),
  ],
);

/** Earlier subscriptions, kept as long as the notices that were logged under them. */
export const pastSubscriptions = pgTable(
  'past_subscriptions',
  {
    deviceId: integer('device_id')
      .notNull()
      .references(() => devices.id, { onDelete: 'cascade' }),
    throughNotice: integer('through_notice').notNull(),
    ...subscription,
  },
  (table) => [
    primaryKey({ columns: [table.deviceId, table.throughNotice] }),
    index('past_subscriptions_through').on(table.throughNotice),
  ],
);

/** Every subscription, current or past, with the stretch of the notice log for which it holds. */
export const subscriptionPeriods = pgView('subscription_periods', {}).as(sql`
  select id as device_id, push_channel_id, language, line_ids, quiet_start, quiet_end,
    after_notice, 2147483647 as through_notice
  from devices
  union all
  select device_id, push_channel_id, language, past.line_ids, past.quiet_start, past.quiet_end,
    past.after_notice, through_notice
  from past_subscriptions past join devices on id = device_id
`);
