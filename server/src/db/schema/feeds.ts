import { customType, doublePrecision, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';

const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

/** The last good feed of each source. A source is named by the kinds that it serves, never by its URL. */
export const feeds = pgTable('feeds', {
  source: text('source').primaryKey(),
  /** New with each write, so that a server can tell whether it needs the body. */
  stamp: uuid('stamp').notNull(),
  body: bytea('body').notNull(),
  /** In milliseconds. A number, because a header may claim a time that no timestamp can hold. */
  headerTime: doublePrecision('header_time'),
  receivedAt: timestamp('received_at', { withTimezone: true }).notNull(),
});

/** Why a source's polls fail. The next good poll removes the row. */
export const feedFaults = pgTable('feed_faults', {
  source: text('source').primaryKey(),
  problem: text('problem').notNull(),
  since: timestamp('since', { withTimezone: true }).notNull(),
});
