import { toggleFavorite } from '@/services/actions/favorites';
import { toggleFrequent } from '@/services/actions/frequent';
import { favoriteMoved, selectFavorites } from '@/store/favoritesSlice';
import { selectFrequent } from '@/store/frequentSlice';
import {
  journeySearched,
  selectRecentJourneys,
  selectRecentStationIds,
  stationUsed,
} from '@/store/recentsSlice';
import { launch } from './support/launch';

test('the seventh favourite is blocked until one is removed, and the order can be changed', async () => {
  const { store, select } = await launch();
  const star = (stationId: string) => store.dispatch(toggleFavorite({ stationId, direction: 'main:up' }));

  expect([...'abcdef'].map(star)).toEqual(Array(6).fill('added'));
  expect([...'gbg'].map(star)).toEqual(['full', 'removed', 'added']);

  const [first] = select(selectFavorites);
  store.dispatch(favoriteMoved({ id: first.id, by: -1 }));
  store.dispatch(favoriteMoved({ id: first.id, by: 1 }));
  const places = select(selectFavorites).map(({ order, stationId }) => `${order}${stationId}`);
  expect(places).toEqual(['0c', '1a', '2d', '3e', '4f', '5g']);
});

test('E7: starring a saved search again removes it, even when the list is full', async () => {
  const { store, select } = await launch();
  const star = (hour: number) =>
    store.dispatch(toggleFrequent({ depStationId: 'kogane', arrStationId: 'misaki', time: `${hour}:00` }));

  expect(Array.from({ length: 10 }, (_, index) => star(10 + index))).toEqual(Array(10).fill('added'));
  expect([20, 10, 20].map(star)).toEqual(['full', 'removed', 'added']);
  expect(select(selectFrequent)).toHaveLength(10);
});

test('recent stations and journeys are few, newest first, and never repeated', async () => {
  const { store, select } = await launch();
  for (const id of 'abcdefghijklmnm') {
    store.dispatch(stationUsed(id));
    store.dispatch(journeySearched({ from: 'home', to: id }));
  }
  expect(select(selectRecentStationIds).join('')).toBe('mnlkjihgfedc');
  expect(select(selectRecentJourneys).map(({ to }) => to)).toEqual([...'mnlkj']);
});
