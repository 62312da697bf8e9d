import {
  MAX_WATCHES,
  REMINDER_OFFSETS,
  reminderHasPassed,
  type WatchInput,
  type WatchPatch,
} from '@noriba/contract';
import { shareWritesLock, type Transaction } from '../../db';
import { UNKNOWN_DEVICE } from '../../devices';
import type { Core } from '../../feature';
import { dayOfDate, requireStation } from '../../network';
import { findRun, isCancelledBetween, type Operations } from '../../operations';
import type { Windows } from '../windows';
import {
  deleteWatch,
  findWatchesForWrite,
  lockDevice,
  storeWatch,
  type RideKey,
  type WatchRow,
} from './queries';
import * as refusals from './refusals';
import { expectedArrival, findRide, timetableFacts, type Ride } from './watchedRide';

/** Each can be repeated safely. */
export interface WatchWrites {
  save(deviceId: number, input: WatchInput): Promise<WatchRow>;
  edit(deviceId: number, id: string, patch: WatchPatch): Promise<WatchRow>;
  remove(deviceId: number, id: string): Promise<void>;
}

function sameBoarding(a: RideKey, b: RideKey): boolean {
  return a.trainNo === b.trainNo && a.date === b.date && a.depStationId === b.depStationId;
}

export function createWatchWrites(
  { network, db, clock }: Core,
  { operations, windows }: { operations: Operations; windows: Windows },
): WatchWrites {
  /** `work` gets the device's watches, and the one with that id if there is one. */
  function withOwnWatches<T>(
    deviceId: number,
    id: string,
    work: (tx: Transaction, own: WatchRow[], named: WatchRow | undefined) => Promise<T>,
  ): Promise<T> {
    return db.transaction(async (tx) => {
      // A cancellation takes this lock before it looks for watches: either it finds this one, or this one sees it.
      await shareWritesLock(tx);
      if (!(await lockDevice(tx, deviceId))) throw UNKNOWN_DEVICE;
      const own = await findWatchesForWrite(tx, deviceId, id);
      if (own.some((row) => row.deviceId !== deviceId)) throw refusals.UNKNOWN_WATCH;
      const named = own.find((row) => row.id === id.toLowerCase());
      return work(tx, own, named);
    });
  }

  /** A reminder that was accepted before stays acceptable, so that a resend after a lost reply succeeds. */
  function checkReminder({ depTime, reminderOffsetMin }: WatchRow, accepted: WatchRow | undefined): void {
    if (reminderOffsetMin === null || reminderOffsetMin === accepted?.reminderOffsetMin) return;
    if (!REMINDER_OFFSETS.includes(reminderOffsetMin)) throw refusals.REMINDER_OUT_OF_RANGE;
    if (reminderHasPassed(depTime.getTime(), reminderOffsetMin, clock.now())) throw refusals.REMINDER_PASSED;
  }

  async function store(tx: Transaction, row: WatchRow): Promise<WatchRow> {
    if (!(await storeWatch(tx, row))) throw refusals.UNKNOWN_WATCH;
    return row;
  }

  function changeChoices(tx: Transaction, stored: WatchRow, choices: WatchPatch): Promise<WatchRow> {
    const { cancelNotice = stored.cancelNotice, reminderOffsetMin = stored.reminderOffsetMin } = choices;
    const row = { ...stored, cancelNotice, reminderOffsetMin };
    checkReminder(row, stored);
    return store(tx, row);
  }

  function requireRide(key: RideKey): Ride {
    requireStation(network, key.depStationId);
    requireStation(network, key.arrStationId);
    const service = findRun(network, key.trainNo, dayOfDate(key.date))?.run.express;
    if (!service || service.special) throw refusals.UNKNOWN_TRAIN;
    const ride = findRide(network, key);
    if (!ride) throw refusals.NOT_ON_RUN;
    windows.requireOpen(ride.day, service.premium);
    return ride;
  }

  function isUnexpired(row: WatchRow): boolean {
    return row.expiredAt === null && clock.now() <= expectedArrival(network, operations, row);
  }

  return {
    save: (deviceId, input) =>
      withOwnWatches(deviceId, input.id, async (tx, own, named) => {
        // A new timetable may have given the watch's train another key since the phone queued this.
        const { trainNo } = named && !network.runsByKey.has(input.trainNo) ? named : input;
        const boarding = own.find((row) => sameBoarding(row, { ...input, trainNo }));
        if (boarding?.arrStationId === input.arrStationId) return changeChoices(tx, boarding, input);

        const ride = requireRide(input);
        const [train] = await operations.trainsAsStored(tx, [ride]);
        const running = boarding?.state === 'reinstated' ? 'reinstated' : 'active';
        const row: WatchRow = {
          ...input,
          ...timetableFacts(network, ride),
          id: (boarding ?? named ?? input).id,
          deviceId,
          state: isCancelledBetween(train, ride.fromCall, ride.toCall) ? 'cancelled' : running,
          expiredAt: null,
        };
        checkReminder(row, boarding);
        if (!isUnexpired(row)) throw refusals.TRAIN_ARRIVED;
        const others = own.filter((other) => other.id !== row.id && isUnexpired(other));
        if (others.length >= MAX_WATCHES) throw refusals.TOO_MANY_WATCHES;
        return store(tx, row);
      }),

    edit: (deviceId, id, patch) =>
      withOwnWatches(deviceId, id, (tx, _own, named) => {
        if (!named) throw refusals.UNKNOWN_WATCH;
        return changeChoices(tx, named, patch);
      }),

    remove: (deviceId, id) =>
      withOwnWatches(deviceId, id, async (tx, _own, named) => {
        if (named) await deleteWatch(tx, named.id);
      }),
  };
}
