import { SECOND_MS, WATCH_PURGE_AFTER_MS } from '@noriba/contract';
import { lockWrites, type Transaction } from '../../db';
import type { Chore, Core } from '../../feature';
import type { Notices, WatchChange } from '../../notices';
import { isCancelledBetween, type CancellationHook, type Operations } from '../../operations';
import { watchNoticeText } from './noticeText';
import { deleteWatchesExpiredBy, updateWatchesOn, watchedRides, type WatchedRide } from './queries';
import { expectedArrival, findRide } from './watchedRide';

interface Collaborators {
  operations: Operations;
  notices: Notices;
}

/** Brings the watches into line with their trains, and tells their riders. */
export function followCancellations(
  { network, clock }: Core,
  { operations, notices }: Collaborators,
): CancellationHook {
  return async (tx, runs) => {
    await lockWrites(tx);
    const found = (await watchedRides(tx, { runs })).flatMap((watched) => {
      const ride = findRide(network, watched);
      return ride ? [{ ...ride, watched }] : [];
    });
    if (found.length === 0) return;
    const trains = await operations.trainsAsStored(tx, found);
    const now = clock.now();

    const changes: WatchChange[] = [];
    for (const [index, { watched, fromCall, toCall, service }] of found.entries()) {
      const train = trains[index];
      const [boarding, alighting] = [train.calls[fromCall], train.calls[toCall]];
      const isCancelled = isCancelledBetween(train, fromCall, toCall);
      if (isCancelled === (watched.state === 'cancelled') || now > alighting.expectedArrival) continue;
      // An alert that ends after the rider's departure has run its course; it doesn't bring the train back.
      if (!isCancelled && runs === null && now >= boarding.expectedDeparture) continue;

      const state = isCancelled ? 'cancelled' : 'reinstated';
      const text = watchNoticeText(network.calendar, state, service.names, boarding, alighting);
      for (const { id, deviceId, cancelNotice } of await updateWatchesOn(tx, watched, { state })) {
        changes.push({ deviceId, watchId: id, state, notice: cancelNotice ? { kind: state, text } : null });
      }
    }
    if (changes.length > 0) await notices.publishWatchChanges(tx, changes);
  };
}

export function expiryChore({ network, db, clock }: Core, { operations, notices }: Collaborators): Chore {
  async function expire(
    tx: Transaction,
    arrived: readonly { watched: WatchedRide; arrival: number }[],
  ): Promise<void> {
    await lockWrites(tx);
    const changes: WatchChange[] = [];
    for (const { watched, arrival } of arrived) {
      const watchers = await updateWatchesOn(tx, watched, { state: 'expired', expiredAt: new Date(arrival) });
      for (const { id, deviceId } of watchers)
        changes.push({ deviceId, watchId: id, state: 'expired', notice: null });
    }
    if (changes.length > 0) await notices.publishWatchChanges(tx, changes);
  }

  return {
    name: 'expire and purge watches',
    everyMs: 15 * SECOND_MS,
    async run() {
      const now = clock.now();
      const arrived = (await watchedRides(db, { dueBy: now }))
        .map((watched) => ({ watched, arrival: expectedArrival(network, operations, watched) }))
        .filter(({ arrival }) => now > arrival);
      if (arrived.length > 0) await db.transaction((tx) => expire(tx, arrived));
      await deleteWatchesExpiredBy(db, now - WATCH_PURGE_AFTER_MS);
    },
  };
}
