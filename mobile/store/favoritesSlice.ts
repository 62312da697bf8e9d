import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { RootState } from '@/services/store';
import { dataDeleted } from './deviceSlice';

export const MAX_FAVORITES = 6;

export interface FavoriteBoard {
  id: string;
  stationId: string;
  direction: string;
  order: number;
}

const initialState: FavoriteBoard[] = [];

function renumbered(favorites: Omit<FavoriteBoard, 'order'>[]): FavoriteBoard[] {
  return favorites.map((favorite, order) => ({ ...favorite, order }));
}

export const favoritesSlice = createSlice({
  name: 'favorites',
  initialState,
  reducers: {
    favoriteAdded: (state, { payload }: PayloadAction<Omit<FavoriteBoard, 'order'>>) =>
      renumbered([...state, payload]),
    favoriteRemoved: (state, { payload }: PayloadAction<string>) =>
      renumbered(state.filter(({ id }) => id !== payload)),
    favoriteMoved(state, { payload }: PayloadAction<{ id: string; by: -1 | 1 }>) {
      const from = state.findIndex(({ id }) => id === payload.id);
      const to = from + payload.by;
      if (!state[from] || !state[to]) return state;
      const moved = [...state];
      [moved[from], moved[to]] = [moved[to], moved[from]];
      return renumbered(moved);
    },
  },
  extraReducers: (builder) => {
    builder.addCase(dataDeleted, () => initialState);
  },
});

export const { favoriteAdded, favoriteRemoved, favoriteMoved } = favoritesSlice.actions;

export const selectFavorites = (state: RootState): FavoriteBoard[] => state.rider.favorites;
