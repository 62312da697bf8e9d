import { AppState, type AppStateStatus } from 'react-native';
import type { Unsubscribe } from './types';

/** Runs `start` whenever the app comes to the screen, and what it returned whenever the app leaves it. */
export function whileInForeground(start: () => Unsubscribe): Unsubscribe {
  let stop: Unsubscribe | undefined;

  function follow(state: AppStateStatus): void {
    // iOS is `inactive` under a system prompt or the notification centre, with the app still in view.
    if (state !== 'background') {
      stop ??= start();
      return;
    }
    stop?.();
    stop = undefined;
  }

  follow(AppState.currentState);
  const subscription = AppState.addEventListener('change', follow);
  return () => {
    subscription.remove();
    follow('background');
  };
}
