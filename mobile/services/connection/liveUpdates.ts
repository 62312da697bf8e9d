import type { LiveMessage, ServiceStatus } from '@noriba/contract';
import { statusesChanged } from '@/store/keptAnswers';
import { watchAmended } from '@/store/watchesSlice';
import { api } from '../endpoints';
import { serverNow } from '../serverClock';
import type { AppThunk } from '../store';
import { catchUp, refreshWatches, type Exchange } from '../sync/exchange';

function applyStatuses(statuses: ServiceStatus[]): AppThunk {
  return (dispatch, getState) => {
    dispatch(statusesChanged({ value: statuses, fetchedAt: dispatch(serverNow()) }));
    const lines = statuses.map(({ lineId }) => ({ type: 'Line' as const, id: lineId }));
    dispatch(api.util.invalidateTags(['Disruptable', ...lines]));
    // A reply that is still on its way may be older than this message.
    if (!api.endpoints.status.select()(getState()).isSuccess) dispatch(api.util.invalidateTags(['Status']));
  };
}

/** Applies one message of the live socket, and gives the exchange that it calls for, if any. */
export function applyLiveMessage(message: LiveMessage): AppThunk<Exchange | null> {
  return (dispatch) => {
    switch (message.type) {
      case 'ready':
        // The socket tells nothing of what happened before it was up.
        dispatch(api.util.invalidateTags(['Status', 'Disruptable']));
        return catchUp();
      case 'status':
        dispatch(applyStatuses(message.statuses));
        return null;
      case 'watch':
        dispatch(watchAmended({ id: message.watchId, changes: { state: message.state } }));
        return refreshWatches();
      default:
        // Notices reach the app through its push channel.
        return null;
    }
  };
}
