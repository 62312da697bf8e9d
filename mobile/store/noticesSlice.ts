import type { Notice } from '@noriba/contract';
import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import type { RootState } from '@/services/store';
import { dataDeleted, startedAfresh } from './deviceSlice';
import { notificationOpened } from './sessionSlice';

export const MAX_NOTICES = 100;

export interface ReceivedNotice extends Notice {
  read: boolean;
}

export interface NoticesState {
  /** Newest first. */
  received: ReceivedNotice[];
  /** The inbox has handed over every notice up to this id. */
  cursor: number | null;
  /** The highest id seen for each collapse key, where it lies beyond the cursor. */
  highestIds: Record<string, number>;
}

const initialState: NoticesState = { received: [], cursor: null, highestIds: {} };

export interface Delivery {
  notices: Notice[];
  /** Only the inbox's replies carry one. */
  cursor?: number;
}

/** Whether nothing as new has been seen about the notice's subject. */
export function isNews({ cursor, highestIds }: NoticesState, notice: Notice): boolean {
  return notice.id > (highestIds[notice.collapseKey] ?? cursor ?? 0);
}

export const noticesSlice = createSlice({
  name: 'notices',
  initialState,
  reducers: {
    noticesReceived(state, { payload: { notices, cursor } }: PayloadAction<Delivery>) {
      const listed = new Set(state.received.map(({ id }) => id));
      for (const notice of notices) {
        if (isNews(state, notice)) state.highestIds[notice.collapseKey] = notice.id;
        if (!listed.has(notice.id)) state.received.push({ ...notice, read: false });
      }
      state.received.sort((a, b) => b.id - a.id).splice(MAX_NOTICES);

      if (cursor === undefined) return;
      state.cursor = cursor;
      for (const [key, id] of Object.entries(state.highestIds)) {
        if (id <= cursor) delete state.highestIds[key];
      }
    },
    noticesRead(state) {
      for (const notice of state.received) notice.read = true;
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(notificationOpened, (state, { payload }) => {
        const subject = payload.watchId ?? payload.incidentId;
        for (const notice of state.received) {
          if ((notice.watchId ?? notice.incidentId) === subject) notice.read = true;
        }
      })
      .addMatcher(isAnyOf(startedAfresh, dataDeleted), () => initialState);
  },
});

export const { noticesReceived, noticesRead } = noticesSlice.actions;

export const selectNoticeLog = (state: RootState): NoticesState => state.rider.notices;
export const selectNotices = (state: RootState): ReceivedNotice[] => state.rider.notices.received;
export const selectUnreadCount = (state: RootState): number =>
  selectNotices(state).filter((notice) => !notice.read).length;
