import {
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { rememberEnhancer, rememberReducer } from 'redux-remember';
import { translatorFor } from '@/i18n';
import { selectLanguage } from '@/store/preferencesSlice';
import { rootReducer } from '@/store/rootReducer';
import { phoneLanguageRead, writeRefused } from '@/store/sessionSlice';
import { api } from './endpoints';
import { createStorage, STORAGE_PREFIX, type Storage } from './storage';
import { readRecord, STORED_RECORDS, writeRecord } from './storedRecords';
import { createTurns, type InTurn } from './turns';
import type { Services } from './types';

interface ThunkParts extends Services {
  storage: Storage;
  inTurn: InTurn;
}

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, ThunkParts, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, ThunkParts, UnknownAction>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };

function buildStore(services: Services): AppStore {
  const blank = rootReducer(undefined, phoneLanguageRead(services.device.getLanguage()));
  const reducer = rememberReducer(rootReducer);
  const storage = createStorage(() => {
    const t = translatorFor(selectLanguage(store.getState()));
    store.dispatch(writeRefused(t('system.notSaved')));
  });
  const extraArgument: ThunkParts = { ...services, storage, inTurn: createTurns() };

  const store: AppStore = configureStore({
    reducer,
    preloadedState: blank,
    middleware: (defaults) =>
      // Both checks walk the whole state on every action, and it can hold thousands of stations.
      defaults({ thunk: { extraArgument }, immutableCheck: false, serializableCheck: false }).concat(
        api.middleware,
      ),
    // Batching waits for a frame by default, and none comes while the app is off the screen.
    enhancers: (defaults) =>
      defaults({ autoBatch: { type: 'tick' } }).concat(
        rememberEnhancer(storage, STORED_RECORDS, {
          prefix: STORAGE_PREFIX,
          // A phone may kill the app at any moment, so a change is written at once.
          persistThrottle: 0,
          serialize: writeRecord,
          unserialize: (text, name) => readRecord(text, name, blank),
        }),
      ),
  });
  return store;
}

const stores = new WeakMap<Services, AppStore>();

/** There is one store for a set of services, so the screens and the background task never write over each other. */
export function createStore(services: Services): AppStore {
  const store = stores.get(services) ?? buildStore(services);
  stores.set(services, store);
  return store;
}
