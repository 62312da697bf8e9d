import { MAX_WATCHES, reminderHasPassed, type ExpressTrain, type WatchPatch } from '@noriba/contract';
import { randomUUID } from 'expo-crypto';
import moment from 'moment';
import {
  selectWatch,
  selectWatches,
  selectWatchFor,
  watchDeleted,
  watchEdited,
  watchSaved,
} from '@/store/watchesSlice';
import { serverNow } from '../serverClock';
import type { AppThunk } from '../store';
import { takeInstallId } from '../sync/identity';
import { ageWatches } from '../sync/watches';
import { reviewPermission } from './permission';

export type NoticeChoices = Required<WatchPatch>;

/** Saves at once, and never waits for the network: only for the permission prompt, if there is one. */
export function saveWatch(
  train: ExpressTrain,
  { cancelNotice, reminderOffsetMin }: NoticeChoices,
): AppThunk<Promise<'saved' | 'reminderPassed' | 'full'>> {
  return async (dispatch, getState) => {
    const { trainNo, date, depStationId, arrStationId, name, names, depTime, arrTime } = train;
    if (reminderHasPassed(Date.parse(depTime), reminderOffsetMin, dispatch(serverNow())))
      return 'reminderPassed';

    dispatch(ageWatches());
    const earlier = selectWatchFor(getState(), train);
    const coming = selectWatches(getState()).filter(({ state }) => state !== 'expired');
    if (!earlier && coming.length >= MAX_WATCHES) return 'full';

    dispatch(takeInstallId());
    dispatch(
      watchSaved({
        ...{ trainNo, date, depStationId, arrStationId, name, names, depTime, arrTime },
        id: earlier?.id ?? randomUUID(),
        cancelNotice,
        reminderOffsetMin,
        expectedArrTime: moment(arrTime)
          .add(train.delayMin ?? 0, 'minutes')
          .toISOString(),
        state: earlier?.state ?? (train.cancelled ? 'cancelled' : 'active'),
        accepted: earlier?.accepted ?? false,
      }),
    );
    await dispatch(reviewPermission());
    return 'saved';
  };
}

/** Only what differs counts, so a reminder that has already fired does not block the other choice. */
export function editWatch(id: string, choices: WatchPatch): AppThunk<'saved' | 'reminderPassed'> {
  return (dispatch, getState) => {
    const watch = selectWatch(getState(), id);
    if (!watch) return 'saved';
    const { cancelNotice = watch.cancelNotice, reminderOffsetMin = watch.reminderOffsetMin } = choices;
    const patch: WatchPatch = {
      ...(cancelNotice !== watch.cancelNotice && { cancelNotice }),
      ...(reminderOffsetMin !== watch.reminderOffsetMin && { reminderOffsetMin }),
    };

    const now = dispatch(serverNow());
    if (reminderHasPassed(Date.parse(watch.depTime), patch.reminderOffsetMin ?? null, now))
      return 'reminderPassed';
    if (Object.keys(patch).length > 0) dispatch(watchEdited({ id, patch }));
    return 'saved';
  };
}

export const deleteWatch = watchDeleted;
