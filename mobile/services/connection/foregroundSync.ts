import { SECOND_MS, type LiveHello, type LiveMessage } from '@noriba/contract';
import { selectRegisteredInstallId } from '@/store/deviceSlice';
import { selectLanguage } from '@/store/preferencesSlice';
import { phoneLanguageRead, selectOnline } from '@/store/sessionSlice';
import { reviewPermission } from '../actions/permission';
import { followConnectivity } from './connectivity';
import { ALL_TAGS, api } from '../endpoints';
import { stopAll, type Listeners } from '../listeners';
import { applyLiveMessage } from './liveUpdates';
import { observe } from '../observe';
import { createRetries } from './retries';
import type { AppStore, RootState } from '../store';
import { refreshCatalog } from '../sync/catalog';
import { refreshWatches } from '../sync/exchange';
import { alignReminders } from '../sync/reminders';
import { ageWatches } from '../sync/watches';
import type { Services, Unsubscribe } from '../types';

const AGE_WATCHES_EVERY_MS = 30 * SECOND_MS;
/** One call that keeps failing beside others that work must not set off refresh after refresh. */
const RECOVER_AT_MOST_EVERY_MS = 3 * SECOND_MS;

function selectHello(state: RootState): LiveHello {
  return { installId: selectRegisteredInstallId(state) ?? undefined, language: selectLanguage(state) };
}

/**
 * Keeps the app level with the server for as long as it is on the screen: the live socket, a catch-up after
 * every gap, and retries.
 *
 * @param failures Tells of an exchange that failed elsewhere.
 */
export function startForegroundSync(
  store: AppStore,
  services: Services,
  failures: Listeners<void>,
): Unsubscribe {
  const { dispatch, getState } = store;
  const { live, device, apiUrl } = services;
  const retries = createRetries(dispatch);
  let recovery: ReturnType<typeof setTimeout> | undefined;
  let recoveredAt = -Infinity;
  // A socket can outlive an outage, and be dead without knowing it.
  let socketInDoubt = true;

  function openLive(): void {
    socketInDoubt = false;
    live.open(selectHello(getState()));
  }

  function connect(): void {
    if (socketInDoubt) openLive();
    void retries.catchUpNow();
    void dispatch(refreshCatalog());
  }

  function recover(): void {
    recoveredAt = performance.now();
    connect();
    dispatch(api.util.invalidateTags([...ALL_TAGS]));
  }

  function followOnline(online: boolean): void {
    clearTimeout(recovery);
    const waitMs = Math.max(0, recoveredAt + RECOVER_AT_MOST_EVERY_MS - performance.now());
    if (!online) socketInDoubt = true;
    else if (waitMs > 0) recovery = setTimeout(recover, waitMs);
    else recover();
  }

  function hear(message: LiveMessage): void {
    socketInDoubt = false;
    const exchange = dispatch(applyLiveMessage(message));
    if (exchange) void retries.attempt(exchange);
  }

  dispatch(phoneLanguageRead(device.getLanguage()));
  void dispatch(reviewPermission());
  void dispatch(alignReminders({ renew: true }));
  connect();
  const ageing = setInterval(() => {
    // The train may be later than the phone knows.
    if (dispatch(ageWatches())) void retries.attempt(refreshWatches());
  }, AGE_WATCHES_EVERY_MS);

  return stopAll(
    failures.add(retries.retryLater),
    live.onMessage(hear),
    observe(store, selectHello, openLive),
    observe(store, selectOnline, followOnline),
    followConnectivity(store, apiUrl, (connected) => (connected ? openLive() : live.close())),
    retries.stop,
    () => {
      clearTimeout(recovery);
      clearInterval(ageing);
      live.close();
    },
  );
}
