import { SECOND_MS } from '@noriba/contract';
import { addEventListener, configure, refresh } from '@react-native-community/netinfo';
import { onlineChanged, selectOnline } from '@/store/sessionSlice';
import { stopAll } from '../listeners';
import { observe } from '../observe';
import type { AppStore } from '../store';
import type { Unsubscribe } from '../types';

/**
 * Keeps `online` true to the phone's network. While all is well the app's own calls prove that the server is
 * there, so NetInfo probes it only while it seems not to be.
 *
 * @param onNetwork Hears when the phone gains, loses or changes its network.
 */
export function followConnectivity(
  store: AppStore,
  apiUrl: string,
  onNetwork: (connected: boolean) => void,
): Unsubscribe {
  let following = true;
  let network: string | null | undefined;

  configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: async (response) => response.status === 204,
    reachabilityShouldRun: () => following && !selectOnline(store.getState()),
    reachabilityShortTimeout: (4 + 4 * Math.random()) * SECOND_MS,
    useNativeReachability: false,
  });

  return stopAll(
    addEventListener(({ type, isConnected, isInternetReachable }) => {
      const earlier = network;
      network = isConnected === false ? null : type;
      const connected = network !== null;
      const changed = network !== earlier && (earlier !== undefined || !connected);
      if (changed) onNetwork(connected);
      // A new network is tried at once, without waiting for a probe.
      if (changed || isInternetReachable) store.dispatch(onlineChanged(connected));
    }),
    // NetInfo asks `reachabilityShouldRun` again only on a refresh.
    observe(store, selectOnline, () => void refresh()),
    () => {
      following = false;
      void refresh();
    },
  );
}
