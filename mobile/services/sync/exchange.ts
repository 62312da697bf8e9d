import { selectDevice, selectRegisteredInstallId } from '@/store/deviceSlice';
import { failureOf } from '../apiFailure';
import type { AppThunk } from '../store';
import { identifyPhone, startAfresh } from './identity';
import { readInbox } from './notices';
import { drainOutbox } from './outbox';
import { ageWatches, fetchWatches } from './watches';

type Read = (installId: string) => AppThunk<Promise<void>>;

/** Resolves to whether all of it got through. It never rejects: what is left stays queued. */
export type Exchange = AppThunk<Promise<boolean>>;

/** Sends what is queued, then makes the reads. One runs at a time, so no reply can undo a later one. */
function exchange(reads: Read[]): Exchange {
  return (dispatch, getState, { inTurn, storage }) => {
    async function attempt(mayStartAfresh: boolean): Promise<boolean> {
      try {
        await dispatch(identifyPhone());
        await storage.flush();
        await dispatch(drainOutbox());
        for (const read of reads) {
          const installId = selectRegisteredInstallId(getState());
          if (installId) await dispatch(read(installId));
        }
        return true;
      } catch (error) {
        const failure = failureOf(error);
        const { installId } = selectDevice(getState());
        if (failure.kind !== 'refused' || failure.status !== 401 || !installId || !mayStartAfresh)
          return false;
        dispatch(startAfresh(installId));
        return attempt(false);
      }
    }

    dispatch(ageWatches());
    return inTurn('server', () => attempt(true));
  };
}

export const sendWrites = (): Exchange => exchange([]);
export const refreshWatches = (): Exchange => exchange([fetchWatches]);
/** Watches come first, so that a tapped notice opens a watch that already agrees with it. */
export const catchUp = (): Exchange => exchange([fetchWatches, readInbox]);
