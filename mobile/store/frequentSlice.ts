import type { Localized } from '@noriba/contract';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { RootState } from '@/services/store';
import { dataDeleted } from './deviceSlice';

export const MAX_FREQUENT = 10;

export interface FrequentSearch {
  depStationId: string;
  arrStationId: string;
  /** `HH:mm` in the operator's zone. */
  time: string;
  trainNo?: string;
  /** The train's name. */
  names?: Localized;
}

export interface FrequentExpress extends FrequentSearch {
  id: string;
  createdAt: string;
}

/** The train number is left out: the same departure may carry another on holidays. */
export function isSameSearch(a: FrequentSearch, b: FrequentSearch): boolean {
  return a.depStationId === b.depStationId && a.arrStationId === b.arrStationId && a.time === b.time;
}

const initialState: FrequentExpress[] = [];

export const frequentSlice = createSlice({
  name: 'frequent',
  initialState,
  reducers: {
    frequentAdded: (state, { payload }: PayloadAction<FrequentExpress>) => [payload, ...state],
    frequentRemoved: (state, { payload }: PayloadAction<string>) => state.filter(({ id }) => id !== payload),
  },
  extraReducers: (builder) => {
    builder.addCase(dataDeleted, () => initialState);
  },
});

export const { frequentAdded, frequentRemoved } = frequentSlice.actions;

/** Newest first. */
export const selectFrequent = (state: RootState): FrequentExpress[] => state.rider.frequent;
