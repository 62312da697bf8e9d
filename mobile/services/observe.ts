import { shallowEqual } from 'react-redux';
import { selectRestored } from '@/store/sessionSlice';
import type { AppStore, RootState } from './store';
import type { Unsubscribe } from './types';

/** Calls `handler` whenever the selected value, compared shallowly, has changed. */
export function observe<T>(
  store: AppStore,
  select: (state: RootState) => T,
  handler: (value: T) => void,
): Unsubscribe {
  let seen = select(store.getState());
  return store.subscribe(() => {
    const value = select(store.getState());
    if (shallowEqual(value, seen)) return;
    seen = value;
    handler(value);
  });
}

export function whenRestored(store: AppStore): Promise<void> {
  return new Promise((resolve) => {
    if (selectRestored(store.getState())) return resolve();
    const stop = observe(store, selectRestored, () => {
      stop();
      resolve();
    });
  });
}
