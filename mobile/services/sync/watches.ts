import { reminderHasPassed, type ExpressWatch } from '@noriba/contract';
import { selectDevice } from '@/store/deviceSlice';
import { selectOutbox } from '@/store/outboxSlice';
import {
  selectWatches,
  selectWatchFor,
  watchesAged,
  watchesFetched,
  watchSaved,
  type StoredWatch,
  type Watch,
} from '@/store/watchesSlice';
import { request } from '../request';
import { serverNow } from '../serverClock';
import type { AppThunk } from '../store';

/** Expires and purges watches without the server. Returns whether any changed. */
export function ageWatches(): AppThunk<boolean> {
  return (dispatch, getState) => {
    const before = selectWatches(getState());
    if (before.length > 0) dispatch(watchesAged(dispatch(serverNow())));
    return selectWatches(getState()) !== before;
  };
}

/** A reminder that has already fired is left out, or the server would refuse the watch. */
export function forResending({ unsynced: _, ...watch }: Watch, now: number): StoredWatch {
  const fired = reminderHasPassed(Date.parse(watch.depTime), watch.reminderOffsetMin, now);
  return { ...watch, accepted: false, reminderOffsetMin: fired ? null : watch.reminderOffsetMin };
}

/** Takes the server's word for every watch but those that the rider has changed meanwhile. */
export function fetchWatches(installId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { data: fetched } = await dispatch(request<ExpressWatch[]>({ url: '/watches', installId }));
    const state = getState();
    if (selectDevice(state).installId !== installId) return;

    const queued = new Set(selectOutbox(state).map(({ subject }) => subject));
    const settled = fetched.filter(
      (watch) => !queued.has(watch.id) && !selectWatchFor(state, watch)?.unsynced,
    );
    if (settled.length > 0) dispatch(watchesFetched(settled));
    dispatch(ageWatches());

    // A server restored from a backup may have lost some.
    for (const watch of selectWatches(getState())) {
      if (watch.unsynced || watch.state === 'expired' || fetched.some(({ id }) => id === watch.id)) continue;
      dispatch(watchSaved(forResending(watch, dispatch(serverNow()))));
    }
  };
}
