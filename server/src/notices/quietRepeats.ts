import { and, eq, inArray, lt } from 'drizzle-orm';
import { lockWrites, type Transaction } from '../db';
import { devices } from '../db/schema/devices';
import { heldNotices, noticeLog } from '../db/schema/notices';
import { HALF_HOURS_A_DAY, isQuietAt, wallHalfHours } from '../devices';
import type { Core } from '../feature';
import type { Entry, NewEntry } from './entry';

const HALF_HOURS = Array.from({ length: HALF_HOURS_A_DAY }, (_, halfHour) => halfHour);

/** Keeps an incident's newest notice for the riders who sleep through it. An all-clear wakes nobody. */
export async function holdForQuietHours(
  tx: Transaction,
  incidentId: string,
  entry: Entry,
  writtenAt: number,
): Promise<void> {
  await tx.orm.delete(heldNotices).where(eq(heldNotices.incidentId, incidentId));
  if (entry.kind === 'allClear') return;
  await tx.orm.insert(heldNotices).values({ incidentId, noticeId: entry.id, repeatedThrough: writtenAt });
}

/** The times of day in `(done, now]` at which quiet hours that covered `missed` may end, and whether more follow. */
export function dueQuietEnds(missed: number, done: number, now: number): { ends: number[]; isLast: boolean } {
  const coming = HALF_HOURS.map((step) => (done + 1 + step) % HALF_HOURS_A_DAY);
  const left = coming.slice(0, coming.indexOf(missed));
  return { ends: left.slice(0, now - done), isLast: now - done >= left.length };
}

/** Spares the log, and the gateway a pass over every device, for the half hours at which nobody wakes. */
async function someoneWakes(tx: Transaction, quietEnd: number, missed: number): Promise<boolean> {
  const starts = HALF_HOURS.filter((quietStart) => isQuietAt({ quietStart, quietEnd }, missed));
  const sleepers = await tx.orm
    .select({ id: devices.id })
    .from(devices)
    .where(and(eq(devices.quietEnd, quietEnd), inArray(devices.quietStart, starts)))
    .limit(1);
  return sleepers.length > 0;
}

/** Logs each open incident's last notice again for the quiet hours that have ended since the last call. */
export async function repeatAfterQuietHours(
  { db, clock, network }: Core,
  append: (tx: Transaction, additions: NewEntry[]) => Promise<unknown>,
): Promise<void> {
  const createdAt = new Date(clock.now());
  const now = wallHalfHours(network.calendar, createdAt.getTime());
  const isDue = lt(heldNotices.repeatedThrough, now);
  if ((await db.orm.$count(heldNotices, isDue)) === 0) return;

  await db.transaction(async (tx) => {
    // Taken before the reading, so that no all-clear can come between a notice and its repeat.
    await lockWrites(tx);
    const due = await tx.orm
      .select({ entry: noticeLog, done: heldNotices.repeatedThrough })
      .from(heldNotices)
      .innerJoin(noticeLog, eq(noticeLog.id, heldNotices.noticeId))
      .where(isDue)
      .orderBy(noticeLog.id);

    const repeats: NewEntry[] = [];
    for (const { entry, done } of due) {
      const { id, halfHour, ...content } = entry;
      const missedHalfHour = halfHour ?? 0;
      const repeat = { ...content, createdAt, halfHour: now % HALF_HOURS_A_DAY, missedHalfHour };
      const { ends, isLast } = dueQuietEnds(missedHalfHour, done, now);
      for (const forQuietEnd of ends) {
        if (await someoneWakes(tx, forQuietEnd, missedHalfHour)) repeats.push({ ...repeat, forQuietEnd });
      }
      if (isLast) await tx.orm.delete(heldNotices).where(eq(heldNotices.noticeId, id));
    }
    await tx.orm.update(heldNotices).set({ repeatedThrough: now }).where(isDue);
    await append(tx, repeats);
  });
}
