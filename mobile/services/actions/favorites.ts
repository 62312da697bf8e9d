import { randomUUID } from 'expo-crypto';
import {
  favoriteAdded,
  favoriteRemoved,
  MAX_FAVORITES,
  selectFavorites,
  type FavoriteBoard,
} from '@/store/favoritesSlice';
import type { AppThunk } from '../store';

export type Toggled = 'added' | 'removed' | 'full';

export function toggleFavorite({
  stationId,
  direction,
}: Pick<FavoriteBoard, 'stationId' | 'direction'>): AppThunk<Toggled> {
  return (dispatch, getState) => {
    const favorites = selectFavorites(getState());
    const saved = favorites.find((board) => board.stationId === stationId && board.direction === direction);
    if (saved) {
      dispatch(favoriteRemoved(saved.id));
      return 'removed';
    }
    if (favorites.length >= MAX_FAVORITES) return 'full';
    dispatch(favoriteAdded({ id: randomUUID(), stationId, direction }));
    return 'added';
  };
}
