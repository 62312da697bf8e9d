import { dataDeleted, selectDevice } from '@/store/deviceSlice';
import { exactAlarmHintShown } from '@/store/preferencesSlice';
import type { AppThunk } from '../store';
import { reviewPermission } from './permission';

/** Empties the rider's lists at once. The server's rows go through the outbox, so it works offline too. */
export function deleteMyData(): AppThunk<Promise<void>> {
  return (dispatch, getState, { tray, inTurn }) => {
    dispatch(dataDeleted({ installId: selectDevice(getState()).installId }));
    return inTurn('tray', () => tray.clear());
  };
}

export function openSystemSettings(): AppThunk<Promise<void>> {
  return async (dispatch, _, { device }) => {
    await device.openSettings();
    await dispatch(reviewPermission());
  };
}

export function openExactAlarmSettings(): AppThunk<Promise<void>> {
  return async (dispatch, _, { device }) => {
    dispatch(exactAlarmHintShown());
    await device.openExactAlarmSettings?.();
  };
}
