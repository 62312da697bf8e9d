import { toggleFavorite } from '@/services/actions/favorites';
import { setLineAlert } from '@/services/actions/subscriptions';
import { deleteWatch, editWatch, saveWatch } from '@/services/actions/watches';
import { catchUp } from '@/services/sync/exchange';
import { selectCatalog } from '@/store/catalogSlice';
import { selectFavorites } from '@/store/favoritesSlice';
import { selectFrequent } from '@/store/frequentSlice';
import { selectKeptAnswer } from '@/store/keptAnswers';
import { selectNotices } from '@/store/noticesSlice';
import { selectLanguage, selectPositionLineId } from '@/store/preferencesSlice';
import { selectRecentJourneys, selectRecentStationIds } from '@/store/recentsSlice';
import { selectRefusal } from '@/store/sessionSlice';
import { selectQuietHours, selectSubscribedLineIds } from '@/store/subscriptionsSlice';
import { selectWatches } from '@/store/watchesSlice';
import { catalog, expressTrains } from './fakeServer/fixtures';
import format1 from './fixtures/storedData.format1.json';
import { takeNewPhone } from './support/cleanUp';
import { launch } from './support/launch';
import { disk } from './support/os/disk';
import { setAirplaneMode } from './support/os/phone';
import { idle } from './support/waiting';

const RIDER = 'noriba/1/rider';
const CACHES = ['catalog', 'status', 'advisories', 'incident', 'board', 'timetable'].map(
  (name) => `noriba/1/${name}`,
);
const starBoard = () => toggleFavorite({ stationId: 'takamine', direction: 'main:up' });

/** Riders' phones hold this. Never edit the file: a release that changes the format adds another beside it. */
function installFormat1() {
  const records = Object.entries(format1);
  disk.records = Object.fromEntries(
    records.map(([key, value]) => [key, typeof value === 'string' ? value : JSON.stringify(value)]),
  );
}

test('stored data of format 1 opens with every list, its cache, and its unsent writes', async () => {
  installFormat1();
  setAirplaneMode(true);
  const app = await launch();
  const state = app.store.getState();

  expect(selectLanguage(state)).toBe('ja');
  expect(selectPositionLineId(state)).toBe('minato');
  expect(selectSubscribedLineIds(state)).toEqual(['main', 'minato']);
  expect(selectQuietHours(state)).toEqual({ start: '23:00', end: '06:00' });
  expect(selectFavorites(state)).toMatchObject([{ stationId: 'hinode', direction: 'minato:up' }]);
  expect(selectFrequent(state)).toMatchObject([{ depStationId: 'kogane', time: '09:05' }]);
  expect(selectRecentStationIds(state)).toEqual(['sakuradai']);
  expect(selectRecentJourneys(state)).toEqual([{ from: 'kogane', to: 'misaki' }]);
  expect(selectNotices(state)).toMatchObject([{ incidentId: 'incident-main', read: false }]);
  expect(selectWatches(state)).toMatchObject([
    { trainNo: '1011', reminderOffsetMin: 20, unsynced: true },
    { trainNo: '1015', unsynced: true },
  ]);
  expect(selectKeptAnswer(state, 'status', undefined)?.value).toContainEqual(
    expect.objectContaining({ state: 'suspended' }),
  );
  expect(selectKeptAnswer(state, 'board', 'hinode')).toBeDefined();
  expect(selectKeptAnswer(state, 'timetable', { stopId: 'hinode', direction: 'minato:up' })).toBeDefined();

  setAirplaneMode(false);
  await idle();
  expect(app.server.device).toMatchObject({
    installId: format1[RIDER].device.installId,
    lines: { length: 2 },
  });
  expect([...app.server.device.watches.keys()]).toEqual(selectWatches(state).map(({ id }) => id));
});

test.each([
  '[{"key":"","val',
  'null',
  '42',
  '[null,{"key":"","fetchedAt":1,"value":7}]',
  '{"downloaded":{}}',
  '',
])("a cache that reads `%s` is dropped, and takes none of the rider's lists", async (damaged) => {
  installFormat1();
  for (const key of CACHES) disk.records[key] = damaged;
  setAirplaneMode(true);
  const state = (await launch()).store.getState();

  expect(state.rider).toEqual(format1[RIDER]);
  expect([state.status, state.board, state.timetable]).toEqual([[], [], []]);
  expect(selectCatalog(state)).toBe(catalog);
});

test("a cache that can be neither read nor written does not touch the rider's lists", async () => {
  installFormat1();
  disk.fails = (_, key) => CACHES.includes(key);
  const first = await launch();
  await first.perform(starBoard());
  expect(first.select(selectRefusal)).toBeNull();
  expect((await first.relaunch()).select(selectFavorites)).toHaveLength(2);
});

test('one damaged list takes no other', async () => {
  installFormat1();
  disk.records[RIDER] = JSON.stringify({ ...format1[RIDER], frequent: 'damaged' });
  setAirplaneMode(true);
  expect((await launch()).store.getState().rider).toEqual({ ...format1[RIDER], frequent: [] });
});

test("the rider's record is not written over after a launch that could not read it", async () => {
  installFormat1();
  disk.fails = (operation, key) => operation === 'read' && key === RIDER;
  const first = await launch();
  await first.perform(starBoard());
  expect(first.select(selectRefusal)?.message).toContain('could not be saved');

  disk.fails = () => false;
  expect((await first.relaunch()).select(selectFavorites)).toMatchObject([{ stationId: 'hinode' }]);
});

test('a save that fails is shown, and made up for once there is room', async () => {
  const first = await launch();
  disk.fails = (operation) => operation === 'write';
  await first.perform(starBoard());
  expect(first.select(selectRefusal)?.message).toContain('could not be saved');

  disk.fails = () => false;
  await first.perform(catchUp());
  expect((await first.relaunch()).select(selectFavorites)).toHaveLength(1);
});

test('a change that is undone within the same moment is stored as undone', async () => {
  const first = await launch();
  first.store.dispatch(starBoard());
  first.store.dispatch(starBoard());
  expect((await first.relaunch()).select(selectFavorites)).toEqual([]);
});

test('after a kill between any two writes to the disk, all that the phone shows reaches the server', async () => {
  setAirplaneMode(true);
  const first = await launch();
  const choices = { cancelNotice: true, reminderOffsetMin: 30 };
  await first.perform(setLineAlert('main', true));
  for (const train of expressTrains) await first.perform(saveWatch(train, choices));
  const [edited, deleted] = first.select(selectWatches);
  await first.perform(editWatch(edited.id, { reminderOffsetMin: 10 }));
  await first.perform(deleteWatch(deleted.id));

  const { history } = disk;
  expect(history.length).toBeGreaterThan(6);
  for (const records of history) {
    await takeNewPhone();
    disk.records = records;
    const { subscriptions, watches = [] } = JSON.parse(records[RIDER] ?? '{}');
    const [device] = (await launch()).server.devices.values();

    expect(device?.lines.map(({ lineId }) => lineId) ?? []).toEqual(subscriptions?.lineIds ?? []);
    expect([...(device?.watches.values() ?? [])]).toMatchObject(
      watches.map(({ id, reminderOffsetMin }: any) => ({ id, reminderOffsetMin })),
    );
  }
});
