import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { RootState } from '@/services/store';
import { dataDeleted } from './deviceSlice';

const MAX_STATIONS = 12;
const MAX_JOURNEYS = 5;

export interface RecentJourney {
  from: string;
  to: string;
}

/** Both lists are newest first. */
interface RecentsState {
  stationIds: string[];
  journeys: RecentJourney[];
}

const initialState: RecentsState = { stationIds: [], journeys: [] };

export const recentsSlice = createSlice({
  name: 'recents',
  initialState,
  reducers: {
    stationUsed(state, { payload }: PayloadAction<string>) {
      state.stationIds = [payload, ...state.stationIds.filter((id) => id !== payload)].slice(0, MAX_STATIONS);
    },
    journeySearched(state, { payload: { from, to } }: PayloadAction<RecentJourney>) {
      const others = state.journeys.filter((journey) => journey.from !== from || journey.to !== to);
      state.journeys = [{ from, to }, ...others].slice(0, MAX_JOURNEYS);
    },
  },
  extraReducers: (builder) => {
    builder.addCase(dataDeleted, () => initialState);
  },
});

export const { stationUsed, journeySearched } = recentsSlice.actions;

export const selectRecentStationIds = (state: RootState): string[] => state.rider.recents.stationIds;
export const selectRecentJourneys = (state: RootState): RecentJourney[] => state.rider.recents.journeys;
