import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';
import { selectDevice } from '@/store/deviceSlice';
import { selectOutbox } from '@/store/outboxSlice';
import { observe, whenRestored } from '../observe';
import { createStore, type AppThunk, type RootState } from '../store';
import { catchUp } from '../sync/exchange';
import { labelTray } from '../sync/notices';
import { alignReminders } from '../sync/reminders';
import type { Services } from '../types';

const TASK = 'catch-up';
/** The least that the systems allow. They choose the actual moments. */
const EVERY_MINUTES = 15;

function catchUpUnseen(): AppThunk<Promise<boolean>> {
  return async (dispatch, _, { storage }) => {
    await dispatch(labelTray());
    const succeeded = await dispatch(catchUp());
    await dispatch(alignReminders());
    // The system may end the process as soon as the task returns.
    await storage.flush();
    return succeeded;
  };
}

function selectHasServerBusiness(state: RootState): boolean {
  return selectDevice(state).installId !== null || selectOutbox(state).length > 0;
}

async function setRegistered(wanted: boolean): Promise<void> {
  if (wanted) await BackgroundTask.registerTaskAsync(TASK, { minimumInterval: EVERY_MINUTES });
  else await BackgroundTask.unregisterTaskAsync(TASK);
}

/** The entry calls this while it loads, since the system runs the task without any screen. */
export function defineBackgroundCatchUp(services: Services): void {
  const store = createStore(services);

  TaskManager.defineTask(TASK, async () => {
    await whenRestored(store);
    const { Success, Failed } = BackgroundTask.BackgroundTaskResult;
    return (await store.dispatch(catchUpUnseen())) ? Success : Failed;
  });

  // A rider with no alerts and no watches is never woken for nothing.
  void whenRestored(store).then(() => {
    observe(store, selectHasServerBusiness, (wanted) => void setRegistered(wanted));
    if (selectHasServerBusiness(store.getState())) void setRegistered(true);
  });
}
