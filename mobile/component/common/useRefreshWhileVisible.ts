import { SECOND_MS } from '@noriba/contract';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { AppState } from 'react-native';

export const REFRESH_EVERY_MS = 30 * SECOND_MS;

/** Asks again every 30 seconds, but only while the screen shows: riders pay for their data. */
export function useRefreshWhileVisible(query: { startedTimeStamp?: number; refetch(): unknown }): void {
  const { startedTimeStamp, refetch } = query;
  useFocusEffect(
    useCallback(() => {
      if (startedTimeStamp === undefined) return undefined;
      const wait = Math.min(REFRESH_EVERY_MS, startedTimeStamp + REFRESH_EVERY_MS - Date.now());
      // In the background the chain stops here; coming back to the app asks again, which restarts it.
      const timer = setTimeout(() => AppState.currentState !== 'background' && refetch(), Math.max(0, wait));
      return () => clearTimeout(timer);
    }, [startedTimeStamp, refetch]),
  );
}
