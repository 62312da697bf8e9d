import type { Network } from '../../network';
import type { FeedSnapshot } from '../../realtime';
import type { ServiceCut } from '../types';
import { readAlerts } from './readAlerts';

/** The trips and calls that a feed's alerts cancel. */
export function serviceCutsOf(network: Network, snapshot: FeedSnapshot): ServiceCut[] {
  return readAlerts(network, snapshot).alerts.flatMap(({ cuts, periods }) =>
    cuts.flatMap(({ routes, directionId, station, platform, trip }) => {
      const cut: ServiceCut = {
        periods,
        ...trip,
        ...(station && { station }),
        ...(platform && { stopId: platform.id }),
        ...(directionId !== null && { directionId }),
      };
      return routes ? [...routes].map((route) => ({ ...cut, route })) : [cut];
    }),
  );
}
