import { MINUTE_MS, SEAT_STATES, type SeatState } from '@noriba/contract';
import type { Transaction } from '../db';
import { seatPosts } from '../db/schema/express';
import type { Chore, Core } from '../feature';
import type { Instant } from '../network';
import { createRunStore, hopValues, stretchesOf, type RunChanges, type Stretch } from '../operations';
import type { DatedRun } from '../realtime';
import type { RideCalls } from './rides';

/** After this long a silence, the reservation system is taken to be down and its last figures out of date. */
const SEATS_FRESH_FOR_MS = 15 * MINUTE_MS;
const TOPIC = 'seatPosts';

export interface Seats {
  /** Changes with every post. */
  revision(): number;
  /** When the operator last posted any seats. Null if that is too long ago. */
  asOf(): Instant | null;
  /** The worst state along the ride. Null if any part of it is unknown. */
  stateOf(run: DatedRun, ride: RideCalls): SeatState | null;
  postedRuns(): DatedRun[];
  postedFor(run: DatedRun): (SeatState | null)[];
  post(tx: Transaction, runs: readonly RunChanges<SeatState>[]): Promise<void>;
  purge: Chore;
}

export function createSeats(core: Core): Seats {
  const { db, clock } = core;
  let revision = 0;
  let postedAt = -Infinity;
  const store = createRunStore<Stretch<SeatState>[]>(core, 'seats', () => revision++);

  db.follow(TOPIC, async () => {
    const [row] = await db.orm.select().from(seatPosts);
    postedAt = row?.postedAt.getTime() ?? -Infinity;
    revision++;
  });

  const asOf = (): Instant | null => (clock.now() - postedAt < SEATS_FRESH_FOR_MS ? postedAt : null);
  const postedFor = (dated: DatedRun): (SeatState | null)[] => hopValues(dated.run, store.get(dated));

  return {
    revision: () => revision,
    asOf,
    postedRuns: store.entries,
    postedFor,
    purge: store.purge,
    stateOf(run, { fromCall, toCall }) {
      const states = postedFor(run).slice(fromCall, toCall);
      if (asOf() === null || states.includes(null)) return null;
      return SEAT_STATES.findLast((state) => states.includes(state)) ?? null;
    },
    async post(tx, runs) {
      if (runs.length === 0) return;
      await store.update(tx, runs, ({ run, changes }, stored) =>
        stretchesOf(run, hopValues(run, stored, changes)),
      );
      const post = { postedAt: new Date(clock.now()) };
      await tx.orm.insert(seatPosts).values(post).onConflictDoUpdate({ target: seatPosts.only, set: post });
      tx.announce(TOPIC);
    },
  };
}
