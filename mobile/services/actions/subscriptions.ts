import type { QuietHours } from '@noriba/contract';
import { selectLineAlerts, subscriptionsSaved } from '@/store/subscriptionsSlice';
import type { AppThunk } from '../store';
import { takeInstallId } from '../sync/identity';
import { reviewPermission } from './permission';

interface Choices {
  lineIds: readonly string[];
  quietHours: QuietHours | null;
}

/** Saves at once. It resolves when the permission prompt, if there is one, has been answered. */
export function saveSubscriptions({ lineIds, quietHours }: Choices): AppThunk<Promise<void>> {
  return (dispatch) => {
    if (lineIds.length > 0) dispatch(takeInstallId());
    dispatch(subscriptionsSaved({ lineIds: [...lineIds], quietHours }));
    return dispatch(reviewPermission());
  };
}

export function setLineAlert(lineId: string, enabled: boolean): AppThunk<Promise<void>> {
  return (dispatch, getState) => {
    const { lineIds, quietHours } = selectLineAlerts(getState());
    const others = lineIds.filter((id) => id !== lineId);
    return dispatch(saveSubscriptions({ lineIds: enabled ? [...others, lineId] : others, quietHours }));
  };
}
