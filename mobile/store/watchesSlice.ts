import { WATCH_PURGE_AFTER_MS, type ExpressWatch, type WatchPatch, type WatchState } from '@noriba/contract';
import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { RootState } from '@/services/store';
import { dataDeleted } from './deviceSlice';
import type { QueuedWrite } from './outboxSlice';

export interface StoredWatch extends ExpressWatch {
  /** Whether the server is known to hold some version of it. */
  accepted: boolean;
}

export interface Watch extends StoredWatch {
  /** A change to it is still waiting in the outbox. */
  unsynced: boolean;
}

type Boarding = Pick<ExpressWatch, 'trainNo' | 'date' | 'depStationId'>;

/** A device has one watch for each train, date and boarding station. */
function isSameBoarding(a: Boarding, b: Boarding): boolean {
  return a.trainNo === b.trainNo && a.date === b.date && a.depStationId === b.depStationId;
}

const initialState: StoredWatch[] = [];

function update(watches: StoredWatch[], id: string, changes: Partial<StoredWatch>): void {
  const watch = watches.find((candidate) => candidate.id === id);
  if (watch) Object.assign(watch, changes);
}

export const watchesSlice = createSlice({
  name: 'watches',
  initialState,
  reducers: {
    // The rider's changes, which the outbox also hears.
    watchSaved: (state, { payload }: PayloadAction<StoredWatch>) => [
      ...state.filter(({ id }) => id !== payload.id),
      payload,
    ],
    watchEdited(state, { payload }: PayloadAction<{ id: string; patch: WatchPatch }>) {
      update(state, payload.id, payload.patch);
    },
    watchDeleted: (state, { payload }: PayloadAction<string>) => state.filter(({ id }) => id !== payload),

    // What the server or the passing of time says, which is not sent back.
    watchAmended(state, { payload }: PayloadAction<{ id: string; changes: Partial<StoredWatch> }>) {
      update(state, payload.id, payload.changes);
    },
    watchesFetched: (state, { payload }: PayloadAction<ExpressWatch[]>) => [
      ...state.filter((watch) => !payload.some((fetched) => isSameBoarding(fetched, watch))),
      ...payload.map((watch) => ({ ...watch, accepted: true })),
    ],
    watchesAged(state, { payload: now }: PayloadAction<number>) {
      for (let index = state.length - 1; index >= 0; index--) {
        const sinceArrival = now - Date.parse(state[index].expectedArrTime);
        if (sinceArrival > WATCH_PURGE_AFTER_MS) state.splice(index, 1);
        else if (sinceArrival > 0) state[index].state = 'expired';
      }
    },
  },
  extraReducers: (builder) => {
    builder.addCase(dataDeleted, () => initialState);
  },
});

export const { watchSaved, watchEdited, watchDeleted, watchAmended, watchesFetched, watchesAged } =
  watchesSlice.actions;

function inTravelOrder(a: StoredWatch, b: StoredWatch): number {
  const rank = (state: WatchState): number => (state === 'expired' ? 1 : 0);
  const sooner = Date.parse(a.depTime) - Date.parse(b.depTime);
  return rank(a.state) - rank(b.state) || (a.state === 'expired' ? -sooner : sooner);
}

/** Coming trains first, soonest on top; then the expired ones, latest on top. */
export const selectWatches = createSelector(
  [
    (state: RootState): StoredWatch[] => state.rider.watches,
    (state: RootState): QueuedWrite[] => state.rider.outbox.writes,
  ],
  (watches, writes): Watch[] =>
    watches
      .map((watch) => ({ ...watch, unsynced: writes.some(({ subject }) => subject === watch.id) }))
      .sort(inTravelOrder),
);

export const selectWatch = (state: RootState, id: string): Watch | undefined =>
  selectWatches(state).find((watch) => watch.id === id);

export const selectWatchFor = (state: RootState, train: Boarding): Watch | undefined =>
  selectWatches(state).find((watch) => isSameBoarding(watch, train));

export const selectNextWatch = (state: RootState): Watch | undefined =>
  selectWatches(state).find((watch) => watch.state !== 'expired');
