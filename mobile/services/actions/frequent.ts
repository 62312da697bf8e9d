import { randomUUID } from 'expo-crypto';
import {
  frequentAdded,
  frequentRemoved,
  isSameSearch,
  MAX_FREQUENT,
  selectFrequent,
  type FrequentSearch,
} from '@/store/frequentSlice';
import { serverNow } from '../serverClock';
import type { AppThunk } from '../store';
import type { Toggled } from './favorites';

export function toggleFrequent(search: FrequentSearch): AppThunk<Toggled> {
  return (dispatch, getState) => {
    const entries = selectFrequent(getState());
    const saved = entries.find((entry) => isSameSearch(entry, search));
    if (saved) {
      dispatch(frequentRemoved(saved.id));
      return 'removed';
    }
    if (entries.length >= MAX_FREQUENT) return 'full';
    const createdAt = new Date(dispatch(serverNow())).toISOString();
    dispatch(frequentAdded({ ...search, id: randomUUID(), createdAt }));
    return 'added';
  };
}
