import type { Language } from '@noriba/contract';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { REMEMBER_REHYDRATED } from 'redux-remember';
import type { RootState } from '@/services/store';
import type { OpenTarget } from '@/services/types';

interface Refusal {
  message: string;
}

interface SessionState {
  restored: boolean;
  online: boolean;
  phoneLanguage: Language;
  pendingOpen: OpenTarget | null;
  refusal: Refusal | null;
}

const initialState: SessionState = {
  restored: false,
  online: true,
  phoneLanguage: 'en',
  pendingOpen: null,
  refusal: null,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    onlineChanged(state, { payload }: PayloadAction<boolean>) {
      state.online = payload;
    },
    phoneLanguageRead(state, { payload }: PayloadAction<Language>) {
      state.phoneLanguage = payload;
    },
    notificationOpened(state, { payload }: PayloadAction<OpenTarget>) {
      state.pendingOpen = payload;
    },
    openHandled(state) {
      state.pendingOpen = null;
    },
    writeRefused(state, { payload }: PayloadAction<string>) {
      state.refusal = { message: payload };
    },
    refusalShown(state) {
      state.refusal = null;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(REMEMBER_REHYDRATED, (state) => {
      state.restored = true;
    });
  },
});

export const {
  onlineChanged,
  phoneLanguageRead,
  notificationOpened,
  openHandled,
  writeRefused,
  refusalShown,
} = sessionSlice.actions;

export const selectRestored = (state: RootState): boolean => state.session.restored;
/** False while the phone has no connection or the server does not answer. */
export const selectOnline = (state: RootState): boolean => state.session.online;
export const selectPendingOpen = (state: RootState): OpenTarget | null => state.session.pendingOpen;
export const selectRefusal = (state: RootState): Refusal | null => state.session.refusal;
/** The server's clock minus the phone's. It is stored with the device, so that it holds on a launch offline. */
export const selectClockOffset = (state: RootState): number => state.rider.device.clockOffset;
