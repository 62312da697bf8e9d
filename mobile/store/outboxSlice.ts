import type { WatchPatch } from '@noriba/contract';
import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import type { RootState } from '@/services/store';
import { dataDeleted, installIdTaken, startedAfresh } from './deviceSlice';
import { subscriptionsSaved } from './subscriptionsSlice';
import { watchDeleted, watchEdited, watchSaved } from './watchesSlice';

/**
 * `subject` is what the write is about: a watch's id, or the install id to delete. A save holds no body,
 * since it sends its subject as it stands by then.
 */
type Write =
  | { kind: 'saveSubscriptions' | 'saveWatch' | 'deleteWatch' | 'deleteDevice'; subject: string }
  | { kind: 'editWatch'; subject: string; patch: WatchPatch };

export type QueuedWrite = Write & { serial: number };

interface OutboxState {
  /** Oldest first, and at most one for a subject. */
  writes: QueuedWrite[];
  nextSerial: number;
  /** Counts the changes that call for sending now. A fresh start is none, or a lasting 401 would never rest. */
  changeCount: number;
}

const initialState: OutboxState = { writes: [], nextSerial: 1, changeCount: 0 };

const SAVE_SUBSCRIPTIONS: Write = { kind: 'saveSubscriptions', subject: 'subscriptions' };

function merged(earlier: Write, later: Write): Write {
  if (later.kind !== 'editWatch') return later;
  return earlier.kind === 'editWatch' ? { ...later, patch: { ...earlier.patch, ...later.patch } } : earlier;
}

/** A merged write takes a new serial, so that the reply to one in flight does not settle it. */
function enqueue(state: OutboxState, write: Write): void {
  const serial = state.nextSerial++;
  const place = state.writes.findIndex(({ subject }) => subject === write.subject);
  if (place < 0) state.writes.push({ ...write, serial });
  else state.writes[place] = { ...merged(state.writes[place], write), serial };
}

/** It listens to the rider's own actions, so a change and its write are stored together or not at all. */
export const outboxSlice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    writeSettled(state, { payload }: PayloadAction<number>) {
      state.writes = state.writes.filter(({ serial }) => serial !== payload);
    },
  },
  extraReducers: (builder) => {
    builder
      // Quiet hours may have been chosen before there was a device to hold them.
      .addCase(installIdTaken, (state) => enqueue(state, SAVE_SUBSCRIPTIONS))
      .addCase(subscriptionsSaved, (state) => enqueue(state, SAVE_SUBSCRIPTIONS))
      .addCase(watchSaved, (state, { payload }) => enqueue(state, { kind: 'saveWatch', subject: payload.id }))
      .addCase(watchEdited, (state, { payload: { id, patch } }) =>
        enqueue(state, { kind: 'editWatch', subject: id, patch }),
      )
      .addCase(watchDeleted, (state, { payload }) =>
        enqueue(state, { kind: 'deleteWatch', subject: payload }),
      )
      .addCase(startedAfresh, (state, { payload }) => {
        state.writes = state.writes.filter(({ kind }) => kind === 'deleteDevice');
        enqueue(state, SAVE_SUBSCRIPTIONS);
        for (const subject of payload.watchIds) enqueue(state, { kind: 'saveWatch', subject });
      })
      .addCase(dataDeleted, (state, { payload }) => {
        state.writes = state.writes.filter(({ kind }) => kind === 'deleteDevice');
        if (payload.installId) enqueue(state, { kind: 'deleteDevice', subject: payload.installId });
      })
      .addMatcher(
        isAnyOf(subscriptionsSaved, watchSaved, watchEdited, watchDeleted, dataDeleted),
        (state) => {
          state.changeCount++;
        },
      );
  },
});

export const { writeSettled } = outboxSlice.actions;

export const selectOutbox = (state: RootState): QueuedWrite[] => state.rider.outbox.writes;
export const selectChangeCount = (state: RootState): number => state.rider.outbox.changeCount;
