import type { ExpressWatch, Subscriptions, WatchInput } from '@noriba/contract';
import { selectDevice } from '@/store/deviceSlice';
import { selectOutbox, writeSettled, type QueuedWrite } from '@/store/outboxSlice';
import { writeRefused } from '@/store/sessionSlice';
import { selectLineAlerts } from '@/store/subscriptionsSlice';
import { selectWatch, watchAmended, watchDeleted, watchEdited } from '@/store/watchesSlice';
import { failureOf, type Refused } from '../apiFailure';
import { request, type ServerCall } from '../request';
import type { AppThunk, RootState } from '../store';
import { register } from './identity';
import { fetchWatches } from './watches';

/** Refusals that say nothing against the write itself. */
const WORTH_RETRYING = [401, 408, 429];

function watchInput(watch: ExpressWatch): WatchInput {
  const { id, trainNo, date, depStationId, arrStationId, cancelNotice, reminderOffsetMin } = watch;
  return { id, trainNo, date, depStationId, arrStationId, cancelNotice, reminderOffsetMin };
}

/** Null where nothing is left to send. */
function callFor(write: QueuedWrite, state: RootState): ServerCall | null {
  if (write.kind === 'deleteDevice')
    return { method: 'DELETE', url: '/devices/me', installId: write.subject };
  const { installId } = selectDevice(state);
  if (!installId) return null;

  if (write.kind === 'saveSubscriptions') {
    const { lineIds, quietHours } = selectLineAlerts(state);
    const data: Subscriptions = { lines: lineIds.map((lineId) => ({ lineId, enabled: true })), quietHours };
    return { method: 'PUT', url: '/subscriptions', data, installId };
  }

  const url = `/watches/${write.subject}`;
  if (write.kind === 'deleteWatch') return { method: 'DELETE', url, installId };
  const watch = selectWatch(state, write.subject);
  if (!watch) return null;
  if (write.kind === 'editWatch') return { method: 'PATCH', url, data: write.patch, installId };
  return { method: 'POST', url: '/watches', data: watchInput(watch), installId };
}

function handleRefusal(write: QueuedWrite, refusal: Refused): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const watch = selectWatch(getState(), write.subject);
    // The server has lost the watch. The fetch below finds that, and sends all of it again.
    const isLost = write.kind === 'editWatch' && refusal.status === 404;
    if (!isLost) dispatch(writeRefused(refusal.message));

    if (watch && watch.reminderOffsetMin !== null && refusal.code === 'reminderPassed') {
      dispatch(watchEdited({ id: watch.id, patch: { reminderOffsetMin: null } }));
    } else if (watch && !watch.accepted) {
      dispatch(watchDeleted(watch.id));
    } else {
      dispatch(writeSettled(write.serial));
      const { installId } = selectDevice(getState());
      if (watch && installId) await dispatch(fetchWatches(installId));
    }
  };
}

function isAlreadyGone({ kind }: QueuedWrite, { status }: Refused): boolean {
  return (kind === 'deleteDevice' && status === 401) || (kind === 'deleteWatch' && status === 404);
}

function send(write: QueuedWrite): AppThunk<Promise<void>> {
  return async (dispatch, getState, { storage }) => {
    const isQueued = (): boolean => selectOutbox(getState()).some(({ serial }) => serial === write.serial);
    const call = callFor(write, getState());
    // The server must never hold what the phone could still forget.
    await storage.flush();

    try {
      const reply = call && (await dispatch(request<ExpressWatch>(call)));
      if (reply && (write.kind === 'saveWatch' || write.kind === 'editWatch')) {
        // If the rider has changed the watch again meanwhile, the reply is out of date.
        const changes = { ...(isQueued() && reply.data), accepted: true };
        dispatch(watchAmended({ id: write.subject, changes }));
      }
    } catch (error) {
      const failure = failureOf(error);
      if (failure.kind !== 'refused') throw error;
      if (!isAlreadyGone(write, failure)) {
        if (WORTH_RETRYING.includes(failure.status)) throw error;
        if (isQueued()) await dispatch(handleRefusal(write, failure));
      }
    }
    dispatch(writeSettled(write.serial));
  };
}

/** Registers the device if need be, and sends the queued writes in order. It throws at the first that must wait. */
export function drainOutbox(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    for (;;) {
      const { installId } = selectDevice(getState());
      // An earlier identity is deleted before the next is made known.
      const isDeleting = selectOutbox(getState())[0]?.kind === 'deleteDevice';
      if (installId && !isDeleting) await dispatch(register(installId));
      if (selectDevice(getState()).installId !== installId) continue;

      const [write] = selectOutbox(getState());
      if (!write) return;
      await dispatch(send(write));
    }
  };
}
