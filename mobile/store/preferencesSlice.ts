import type { Language } from '@noriba/contract';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { RootState } from '@/services/store';

interface PreferencesState {
  /** Null follows the phone. */
  language: Language | null;
  positionLineId: string | null;
  zoneNoteSeen: boolean;
  exactAlarmHintShown: boolean;
}

const initialState: PreferencesState = {
  language: null,
  positionLineId: null,
  zoneNoteSeen: false,
  exactAlarmHintShown: false,
};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    languageChosen(state, { payload }: PayloadAction<Language>) {
      state.language = payload;
    },
    positionLineChosen(state, { payload }: PayloadAction<string>) {
      state.positionLineId = payload;
    },
    zoneNoteSeen(state) {
      state.zoneNoteSeen = true;
    },
    exactAlarmHintShown(state) {
      state.exactAlarmHintShown = true;
    },
  },
});

export const { languageChosen, positionLineChosen, zoneNoteSeen, exactAlarmHintShown } =
  preferencesSlice.actions;

export const selectLanguage = (state: RootState): Language =>
  state.rider.preferences.language ?? state.session.phoneLanguage;
export const selectPositionLineId = (state: RootState): string | null =>
  state.rider.preferences.positionLineId;
export const selectZoneNoteSeen = (state: RootState): boolean => state.rider.preferences.zoneNoteSeen;
export const selectExactAlarmHintShown = (state: RootState): boolean =>
  state.rider.preferences.exactAlarmHintShown;
