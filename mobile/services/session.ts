import { setupListeners } from '@reduxjs/toolkit/query/react';
import { selectCatalog } from '@/store/catalogSlice';
import { clockOffsetLearned, selectPermission } from '@/store/deviceSlice';
import { selectChangeCount } from '@/store/outboxSlice';
import { selectLanguage } from '@/store/preferencesSlice';
import { notificationOpened, selectClockOffset } from '@/store/sessionSlice';
import { selectWatches } from '@/store/watchesSlice';
import { refreshAll } from './actions/refresh';
import { ALL_TAGS, api } from './endpoints';
import { whileInForeground } from './foreground';
import { startForegroundSync } from './connection/foregroundSync';
import { createListeners, stopAll } from './listeners';
import { observe, whenRestored } from './observe';
import type { AppStore, RootState } from './store';
import { refreshWatches, sendWrites } from './sync/exchange';
import { labelTray, receiveNotices } from './sync/notices';
import { alignReminders } from './sync/reminders';
import type { Services, Unsubscribe } from './types';

const REMINDER_INPUTS = [selectWatches, selectClockOffset, selectLanguage, selectCatalog, selectPermission];

function selectReminderInputs(state: RootState): unknown[] {
  return REMINDER_INPUTS.map((select) => select(state));
}

function runSession(store: AppStore, services: Services): Unsubscribe {
  const { dispatch } = store;
  const { push, clock } = services;
  const failures = createListeners();

  // A write is tried once even off the screen, since saving a watch is followed by leaving for the browser.
  async function send(): Promise<void> {
    if (!(await dispatch(sendWrites()))) failures.emit();
  }

  void dispatch(labelTray());
  return stopAll(
    push.onNotification((notice) => {
      void dispatch(receiveNotices({ notices: [notice] }));
      // A delivery service reaches the app with its socket closed, and the reminder must follow all the same.
      if (notice.watchId) void dispatch(refreshWatches());
    }),
    push.onOpen((target) => dispatch(notificationOpened(target))),
    observe(store, selectChangeCount, () => void send()),
    observe(store, selectReminderInputs, () => void dispatch(alignReminders())),
    observe(store, selectLanguage, () => {
      dispatch(api.util.invalidateTags([...ALL_TAGS]));
      void dispatch(labelTray());
      void send();
    }),
    clock.onSet?.(() => {
      dispatch(clockOffsetLearned(0));
      void dispatch(refreshAll());
    }),
    setupListeners(dispatch, (_, { onFocus, onFocusLost }) => {
      // iOS also starts the app, unseen, for its background task.
      dispatch(onFocusLost());
      return whileInForeground(() => {
        dispatch(onFocus());
        return () => dispatch(onFocusLost());
      });
    }),
    whileInForeground(() => startForegroundSync(store, services, failures)),
  );
}

/** Connects the store to the server and the phone, once it is restored. Returns the function that ends that. */
export function startSession(store: AppStore, services: Services): Unsubscribe {
  let ended = false;
  let stop: Unsubscribe | undefined;
  void whenRestored(store).then(() => {
    if (!ended) stop = runSession(store, services);
  });
  return () => {
    ended = true;
    stop?.();
  };
}
