import { MINUTE_MS } from '@noriba/contract';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { toggleFavorite } from '@/services/actions/favorites';
import { toggleFrequent } from '@/services/actions/frequent';
import { setLineAlert } from '@/services/actions/subscriptions';
import { saveWatch } from '@/services/actions/watches';
import { journeySearched, stationUsed } from '@/store/recentsSlice';
import { at, expressTrains } from './fakeServer/fixtures';
import { launch } from './support/launch';
import { setAppState } from './support/os/phone';
import { after, renderApp } from './support/renderApp';

const TRIP = { from: 'sakuradai', to: 'takamine' };
const EXPRESS_SEARCH = {
  dep: 'kogane',
  arr: 'yunomori-onsen',
  at: at('09:00'),
  by: 'departure',
  facilities: [],
};

/** Each screen, its parameters, and something that it shows only once it has its data. */
const SCREENS: [string, object | undefined, RegExp][] = [
  ['Top', undefined, /^8:21$/],
  ['Status', undefined, /Signal fault/],
  ['Trains', undefined, /6 cars/],
  ['Express', undefined, /1 of 10/],
  ['More', undefined, /My express watches/],
  ['StatusDetail', { lineId: 'main' }, /About 9:00/],
  ['NotificationSettings', undefined, /1 chosen/],
  ['Notices', undefined, /Kogane Main Line: partial/],
  ['TrainDetail', { trainId: 'train-1009' }, /Minamo 9/],
  ['StationSearch', undefined, /^Fujigaoka$/],
  ['StationInfo', { stationId: 'shiomi' }, /^8:26$/],
  ['Favorites', undefined, /1 of 6/],
  ['Timetable', { stopId: 'takamine', direction: 'main:down' }, /^47$/],
  ['ExpressResults', EXPRESS_SEARCH, /Minamo 13/],
  ['Watches', undefined, /^Edit$/],
  ['Detour', TRIP, /350 m/],
  ['Planner', undefined, /Recent searches/],
  ['JourneyResults', { ...TRIP, at: at('08:10'), by: 'departure', bus: true }, /8:51/],
  ['RailInfo', undefined, /delay certificate/i],
  ['About', undefined, /rider app of Kogane Railway/],
];

/** The app of a rider who has used all of it, on a morning with a suspension. */
async function renderWellUsedApp() {
  const earlier = await launch();
  for (const action of [
    setLineAlert('main', true),
    saveWatch(expressTrains[0], { cancelNotice: true, reminderOffsetMin: 30 }),
    toggleFavorite({ stationId: 'shiomi', direction: 'minato:up' }),
    toggleFrequent({ depStationId: 'kogane', arrStationId: 'yunomori-onsen', time: '09:05' }),
    stationUsed('fujigaoka'),
    journeySearched(TRIP),
  ]) {
    await earlier.perform(action);
  }
  earlier.quit();
  const { server } = earlier;
  server.injectDisruption({
    lineId: 'main',
    state: 'partial',
    fromStationId: TRIP.from,
    toStationId: TRIP.to,
  });
  const app = await renderApp({ server });
  await after(() => fireEvent.press(screen.getByLabelText('Dismiss')));
  return app;
}

test.each(SCREENS)('%s renders with its data', async (name, params, expected) => {
  const { navigation } = await renderWellUsedApp();
  await after(() => navigation.navigate(name, params));
  expect(screen.getAllByText(expected)[0]).toBeOnTheScreen();
});

test('the Notice Setup sheet renders over the results', async () => {
  const { navigation } = await renderWellUsedApp();
  await after(() => navigation.navigate('ExpressResults', EXPRESS_SEARCH));
  await after(() => fireEvent.press(screen.getByLabelText('Buy Minamo 11')));
  expect(screen.getByText('Before you buy')).toBeOnTheScreen();
  expect(screen.getByText(/today at 8:35/)).toBeOnTheScreen();
});

test('the screens poll while they are in view, and make no call in the background', async () => {
  const { navigation, server } = await renderWellUsedApp();
  async function callsInAMinute() {
    server.calls = [];
    await act(() => jest.advanceTimersByTimeAsync(MINUTE_MS));
    return server.calls.map(({ path }) => path);
  }

  await after(() => navigation.navigate('Trains'));
  expect(await callsInAMinute()).toContain('/positions');
  await after(() => setAppState('background'));
  expect(await callsInAMinute()).toEqual([]);
});

test('no screen is missing from the list above', async () => {
  const { navigation } = await renderApp();
  const routes = [navigation, navigation.getParent()].flatMap((navigator) => navigator.getState().routeNames);
  expect(routes.sort()).toEqual(['Tabs', ...SCREENS.map(([name]) => name)].sort());
});
