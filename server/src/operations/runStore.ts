import { isDeepStrictEqual } from 'node:util';
import { HOUR_MS } from '@noriba/contract';
import { and, eq, gte, lt, sql } from 'drizzle-orm';
import type { Transaction } from '../db';
import { runFacts, type RunFactKind } from '../db/schema/runs';
import type { Chore, Core } from '../feature';
import { dateOfDay, dayOfDate } from '../network';
import type { DatedRun } from '../realtime';
import { findRun, slotOf } from './trainIds';

const KEEP_DAYS = 7;

/** One kind of fact about timetabled runs, held in PostgreSQL and mirrored in memory. */
export interface RunStore<Fact> {
  get(run: DatedRun): Fact | undefined;
  entries(): (DatedRun & { fact: Fact })[];
  /** From the database, in the order of `runs`. */
  read(tx: Transaction, runs: readonly DatedRun[]): Promise<(Fact | undefined)[]>;
  /** Each run may appear once. Gives those whose fact changed; `undefined` changes nothing. */
  update<Item extends DatedRun>(
    tx: Transaction,
    runs: readonly Item[],
    revise: (item: Item, stored: Fact | undefined) => Fact | undefined,
  ): Promise<Item[]>;
  purge: Chore;
}

export function createRunStore<Fact extends object>(
  { network, db, clock }: Core,
  kind: RunFactKind,
  onChange: () => void,
): RunStore<Fact> {
  const topic = `runs:${kind}`;
  const ofKind = eq(runFacts.kind, kind);
  let held = new Map<number, DatedRun & { fact: Fact }>();
  let heldRevision = 0;

  async function catchUp(from: number): Promise<void> {
    const rows = await db.orm
      .select()
      .from(runFacts)
      .where(and(ofKind, gte(runFacts.revision, from)));
    // Not even the last row seen is there, as after a restore from a backup.
    if (rows.length === 0 && from > 0) return catchUp(0);
    if (from === 0) [held, heldRevision] = [new Map(), 0];
    for (const { trainNo, date, fact, revision } of rows) {
      const found = findRun(network, trainNo, dayOfDate(date));
      if (found) held.set(slotOf(network, found), { ...found, fact: fact as Fact });
      heldRevision = Math.max(heldRevision, revision);
    }
    onChange();
  }
  db.follow(topic, () => catchUp(heldRevision));

  async function read(tx: Transaction, runs: readonly DatedRun[]): Promise<(Fact | undefined)[]> {
    const { rows } = await tx.orm.execute<{ place: number; fact: Fact }>(sql`
      select place::int, fact
      from unnest(
        ${sql.param(runs.map(({ day }) => dateOfDay(day)))}::date[],
        ${sql.param(runs.map(({ run }) => run.key))}::text[]
      ) with ordinality as wanted (date, train_no, place)
      join ${runFacts} using (date, train_no)
      where ${ofKind}`);
    const facts = new Array<Fact | undefined>(runs.length).fill(undefined);
    for (const { place, fact } of rows) facts[place - 1] = fact;
    return facts;
  }

  return {
    get: (run) => (run.run.index < 0 ? undefined : held.get(slotOf(network, run))?.fact),
    entries: () => [...held.values()],
    read,
    async update(tx, runs, revise) {
      if (runs.length === 0) return [];
      // One writer at a time, so that no change is lost and revisions commit in order.
      await tx.orm.execute(sql`select pg_advisory_xact_lock(hashtext(${`noriba ${topic}`}))`);
      const stored = await read(tx, runs);
      const changed = runs
        .map((item, index) => ({ item, fact: revise(item, stored[index]) }))
        .filter(({ fact }, index) => fact && !isDeepStrictEqual(fact, stored[index]));
      if (changed.length === 0) return [];

      const rows = changed.map(({ item, fact }) => ({
        date: dateOfDay(item.day),
        train_no: item.run.key,
        fact,
      }));
      await tx.orm.execute(sql`
        insert into ${runFacts} (kind, date, train_no, fact)
        select ${kind}, date, train_no, fact
        from jsonb_to_recordset(${JSON.stringify(rows)}) as given (date date, train_no text, fact jsonb)
        on conflict (kind, date, train_no) do update set fact = excluded.fact, revision = excluded.revision`);
      tx.announce(topic);
      return changed.map(({ item }) => item);
    },
    purge: {
      name: `purge ${topic}`,
      everyMs: HOUR_MS,
      everywhere: true,
      async run() {
        const firstKept = network.calendar.dayAt(clock.now()) - KEEP_DAYS;
        for (const [slot, { day }] of held) if (day < firstKept) held.delete(slot);
        if (db.leads())
          await db.orm.delete(runFacts).where(and(ofKind, lt(runFacts.date, dateOfDay(firstKept))));
      },
    },
  };
}
