import { permissionRead, selectPermission } from '@/store/deviceSlice';
import { selectSubscribedLineIds } from '@/store/subscriptionsSlice';
import { selectNextWatch } from '@/store/watchesSlice';
import type { AppThunk } from '../store';
import { identifyPhone } from '../sync/identity';

/** Reads the system's permission, and asks for it if the rider wants notices and has never been asked. */
export function reviewPermission(): AppThunk<Promise<void>> {
  return (dispatch, getState, { push, tray, inTurn }) =>
    inTurn('permission', async () => {
      await dispatch(identifyPhone());
      dispatch(permissionRead(await tray.getPermission()));

      const state = getState();
      const wantsNotices = selectSubscribedLineIds(state).length > 0 || selectNextWatch(state) !== undefined;
      if (!wantsNotices || selectPermission(state) !== 'unasked') return;
      dispatch(permissionRead((await push.requestPermission()) ? 'granted' : 'denied'));
    });
}
