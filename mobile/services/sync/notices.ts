import type { Inbox, Notice } from '@noriba/contract';
import { selectDevice } from '@/store/deviceSlice';
import { isNews, noticesReceived, selectNoticeLog, type Delivery } from '@/store/noticesSlice';
import { selectLanguage } from '@/store/preferencesSlice';
import { request } from '../request';
import type { AppThunk } from '../store';

function newestOfEach(notices: Notice[]): Notice[] {
  const oldestFirst = (a: Notice, b: Notice): number => a.id - b.id;
  const newest = new Map([...notices].sort(oldestFirst).map((notice) => [notice.collapseKey, notice]));
  return [...newest.values()].sort(oldestFirst);
}

/** Shows each notice once and never over a newer one, whichever way it came. */
export function receiveNotices(delivery: Delivery): AppThunk<Promise<void>> {
  return (dispatch, getState, { tray, inTurn }) => {
    const { installId } = selectDevice(getState());
    const isStillWanted = (): boolean =>
      installId !== null && installId === selectDevice(getState()).installId;

    return inTurn('tray', async () => {
      for (const notice of newestOfEach(delivery.notices)) {
        if (!isStillWanted() || !isNews(selectNoticeLog(getState()), notice)) continue;
        // An incident that ended while the phone was away is no reason to ring it.
        const isOver = notice.kind === 'allClear' && delivery.cursor !== undefined;
        await (isOver ? tray.withdraw(notice.collapseKey) : tray.show(notice));
      }
      // Recorded last: a kill before this shows the notice again in the same entry, and never loses it.
      if (isStillWanted()) dispatch(noticesReceived(delivery));
    });
  };
}

export function readInbox(installId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const notices: Notice[] = [];
    let cursor = selectNoticeLog(getState()).cursor ?? undefined;
    for (let more = true; more;) {
      const { data } = await dispatch(
        request<Inbox>({ url: '/notices', params: { after: cursor }, installId }),
      );
      notices.push(...data.notices);
      ({ cursor, more } = data);
    }
    if (selectDevice(getState()).installId === installId) await dispatch(receiveNotices({ notices, cursor }));
  };
}

export function labelTray(): AppThunk<Promise<void>> {
  return (_, getState, { tray, inTurn }) =>
    inTurn('tray', () => tray.setLanguage(selectLanguage(getState())));
}
