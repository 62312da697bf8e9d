import type { QuietHours } from '@noriba/contract';
import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { RootState } from '@/services/store';
import { selectCatalog } from './catalogSlice';
import { dataDeleted } from './deviceSlice';

export interface LineAlerts {
  lineIds: string[];
  quietHours: QuietHours | null;
}

const initialState: LineAlerts = { lineIds: [], quietHours: null };

export const subscriptionsSlice = createSlice({
  name: 'subscriptions',
  initialState,
  reducers: {
    subscriptionsSaved: (_, { payload }: PayloadAction<LineAlerts>) => payload,
  },
  extraReducers: (builder) => {
    builder.addCase(dataDeleted, () => initialState);
  },
});

export const { subscriptionsSaved } = subscriptionsSlice.actions;

export const selectLineAlerts = (state: RootState): LineAlerts => state.rider.subscriptions;

/** In the catalog's order, without the lines that have left it. */
export const selectSubscribedLineIds = createSelector(
  [selectCatalog, (state: RootState): string[] => state.rider.subscriptions.lineIds],
  (catalog, lineIds) => catalog.lines.map((line) => line.id).filter((id) => lineIds.includes(id)),
);

export const selectQuietHours = (state: RootState): QuietHours | null => state.rider.subscriptions.quietHours;
