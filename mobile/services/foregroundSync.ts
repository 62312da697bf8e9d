import { SECOND_MS, type LiveHello } from '@noriba/contract';
import { selectRegisteredInstallId } from '@/store/deviceSlice';
import { selectLanguage } from '@/store/preferencesSlice';
import { phoneLanguageRead, selectOnline } from '@/store/sessionSlice';
import { reviewPermission } from './actions/permission';
import { createBackoff } from './backoff';
import { followConnectivity } from './connectivity';
import { ALL_TAGS, api } from './endpoints';
import { stopAll, type Listeners } from './listeners';
import { applyLiveMessage } from './liveUpdates';
import { observe } from './observe';
import type { AppStore, RootState } from './store';
import { refreshCatalog } from './sync/catalog';
import { catchUp, refreshWatches, type Exchange } from './sync/exchange';
import { alignReminders } from './sync/reminders';
import { ageWatches } from './sync/watches';
import type { Services, Unsubscribe } from './types';

const AGE_WATCHES_EVERY_MS = 30 * SECOND_MS;
/** One call that keeps failing beside others that work must not set off refresh after refresh. */
const RECOVER_AT_MOST_EVERY_MS = 3 * SECOND_MS;

function selectHello(state: RootState): LiveHello {
  return { installId: selectRegisteredInstallId(state) ?? undefined, language: selectLanguage(state) };
}

/**
 * Keeps the app level with the server for as long as it is on the screen: the live socket, a catch-up after
 * every gap, and retries.
 */
export function startForegroundSync(
  store: AppStore,
  services: Services,
  unsent: Listeners<void>,
): Unsubscribe {
  const { dispatch, getState } = store;
  const { live, device, apiUrl } = services;
  const backoff = createBackoff();
  let running = true;
  let recovery: ReturnType<typeof setTimeout> | undefined;
  let recoveredAt = -Infinity;

  function retryLater(): void {
    if (running) backoff.retry(() => void catchUpFully());
  }

  async function run(exchange: Exchange | null): Promise<void> {
    if (exchange && !(await dispatch(exchange))) retryLater();
  }

  async function catchUpFully(): Promise<void> {
    if (await dispatch(catchUp())) backoff.reset();
    else retryLater();
  }

  function openLive(): void {
    live.open(selectHello(getState()));
  }

  function connect(): void {
    openLive();
    void catchUpFully();
    void dispatch(refreshCatalog());
  }

  function recover(): void {
    recoveredAt = performance.now();
    // A socket can outlive an outage and be dead without knowing it, so this opens a new one.
    connect();
    dispatch(api.util.invalidateTags([...ALL_TAGS]));
  }

  dispatch(phoneLanguageRead(device.getLanguage()));
  void dispatch(reviewPermission());
  void dispatch(alignReminders());
  connect();
  const ageing = setInterval(() => {
    // The train may be later than the phone knows.
    if (dispatch(ageWatches())) void run(refreshWatches());
  }, AGE_WATCHES_EVERY_MS);

  return stopAll(
    unsent.add(retryLater),
    live.onMessage((message) => void run(dispatch(applyLiveMessage(message)))),
    observe(store, selectHello, openLive),
    observe(store, selectOnline, (online) => {
      clearTimeout(recovery);
      const waitMs = Math.max(0, recoveredAt + RECOVER_AT_MOST_EVERY_MS - performance.now());
      if (online) recovery = setTimeout(recover, waitMs);
    }),
    followConnectivity(store, apiUrl, (connected) => (connected ? openLive() : live.close())),
    () => {
      running = false;
      backoff.reset();
      clearTimeout(recovery);
      clearInterval(ageing);
      live.close();
    },
  );
}
