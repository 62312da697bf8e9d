import { bigserial, boolean, date, index, jsonb, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';

export type RunFactKind = 'operatorCancellation' | 'feedCancellation' | 'formation' | 'seats';

/** What is known of a run on one date. It goes by train number, which outlasts a timetable's trip ids. */
export const runFacts = pgTable(
  'run_facts',
  {
    kind: text('kind').$type<RunFactKind>().notNull(),
    date: date('date').notNull(),
    trainNo: text('train_no').notNull(),
    fact: jsonb('fact').$type<object>().notNull(),
    /** New with each write, so that a server reads only what it lacks. */
    revision: bigserial('revision', { mode: 'number' }).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.kind, table.date, table.trainNo] }),
    index('run_facts_revision').on(table.kind, table.revision),
  ],
);

/** What one selector of a NO_SERVICE alert cancels. The fields that it has apply together. */
export interface AlertCut {
  /** Milliseconds since 1970. An open end is null. */
  periods: { start: number | null; end: number | null }[];
  trainNos?: string[];
  tripId?: string;
  day?: number;
  routeId?: string;
  directionId?: number;
  stationId?: string;
  /** One platform of that station. */
  stopId?: string;
}

/** One row, which each fresh alerts feed replaces. */
export const alertCuts = pgTable('alert_cuts', {
  only: boolean('only_row').primaryKey().default(true),
  cuts: jsonb('cuts').$type<AlertCut[]>().notNull(),
});
