import { deleteMyData } from '@/services/actions/device';
import { toggleFavorite } from '@/services/actions/favorites';
import { chooseLanguage } from '@/services/actions/preferences';
import { saveSubscriptions, setLineAlert } from '@/services/actions/subscriptions';
import { saveWatch } from '@/services/actions/watches';
import { api } from '@/services/endpoints';
import { catchUp } from '@/services/sync/exchange';
import { selectDevice, selectPermission } from '@/store/deviceSlice';
import { selectFavorites } from '@/store/favoritesSlice';
import { selectOutbox } from '@/store/outboxSlice';
import { selectLanguage } from '@/store/preferencesSlice';
import { selectRefusal } from '@/store/sessionSlice';
import { selectWatches } from '@/store/watchesSlice';
import { at, expressTrains } from './fakeServer/fixtures';
import { launch } from './support/launch';
import { disk } from './support/os/disk';
import { phone, setAirplaneMode, setAppState } from './support/os/phone';
import { idle } from './support/waiting';

const QUIET = { start: '23:00', end: '06:00' };
const SUBSCRIBED = { lines: [{ lineId: 'main', enabled: true }], quietHours: QUIET };
const watchFirstTrain = () => saveWatch(expressTrains[0], { cancelNotice: true, reminderOffsetMin: 30 });

async function launchWithLists() {
  const app = await launch();
  await app.perform(saveSubscriptions({ lineIds: ['main'], quietHours: QUIET }));
  await app.perform(watchFirstTrain());
  await app.perform(toggleFavorite({ stationId: 'shiomi', direction: 'minato:up' }));
  return app;
}

describe('registration', () => {
  test('P3: the server hears of no device until the rider subscribes or watches', async () => {
    const app = await launch();
    await app.perform(toggleFavorite({ stationId: 'shiomi', direction: 'minato:up' }));
    await app.perform(saveSubscriptions({ lineIds: [], quietHours: QUIET }));
    await app.perform(chooseLanguage('ja'));

    expect(app.server.writes).toEqual([]);
    expect(app.select(selectOutbox)).toEqual([]);
    expect(app.prompts()).toBe(0);
  });

  test("P1, P2: the install id stands in no address, and the phone's identifier is never sent", async () => {
    const { server } = await launchWithLists();
    const addresses = JSON.stringify(server.calls.map(({ path, query }) => [path, query]));
    expect(addresses).not.toContain(server.device.installId);
    expect(JSON.stringify([server.calls, [...server.sockets.values()]])).not.toContain(phone.identifier);
  });

  test("the language is the phone's until the rider chooses, and the server is told", async () => {
    phone.languageCodes = ['fr', 'ja', 'en'];
    const first = await launchWithLists();
    expect(first.server.device.language).toBe('ja');

    await first.perform(chooseLanguage('en'));
    expect(first.server.device.language).toBe('en');
    first.server.calls = [];
    const app = await first.relaunch();
    expect(app.select(selectLanguage)).toBe('en');
    expect(app.server.writes).toEqual([]);
  });

  test.each([
    ['a catch-up', catchUp()],
    ['a change of language', chooseLanguage('ja')],
  ])('a server that has forgotten the device gets everything again after %s', async (_, trigger) => {
    const app = await launchWithLists();
    app.server.injectDisruption({ lineId: 'main', state: 'delayed' });
    await app.perform(catchUp());

    app.server.devices.clear();
    app.server.lastNoticeId = 0;
    app.server.now = Date.parse(at('08:40'));
    await app.perform(trigger);
    expect(app.server.device).toMatchObject(SUBSCRIBED);
    expect(app.server.device.watches.size).toBe(1);
    expect(app.select(selectRefusal)).toBeNull();

    app.server.injectDisruption({ lineId: 'main', state: 'suspended' });
    await idle();
    expect(app.inTray()).toEqual(['Kogane Main Line: suspended']);
  });

  test('P2: restored to another phone, the app takes a new identity and keeps the lists', async () => {
    const first = await launchWithLists();
    const oldDevice = first.server.device;

    phone.identifier = 'phone-2';
    delete disk.records['stand-in/permission'];
    const app = await first.relaunch();

    const newDevice = app.server.devices.get(app.select(selectDevice).installId!)!;
    expect(newDevice.installId).not.toBe(oldDevice.installId);
    expect(newDevice.pushChannelId).not.toBe(oldDevice.pushChannelId);
    expect(newDevice).toMatchObject(SUBSCRIBED);
    const [watch] = app.select(selectWatches);
    expect([newDevice.watches.has(watch.id), oldDevice.watches.has(watch.id)]).toEqual([true, false]);
    expect(await app.reminders.getScheduled()).toMatchObject([{ watchId: watch.id }]);
    expect(app.select(selectFavorites)).toHaveLength(1);
    expect(app.server.devices.size).toBe(2);
    expect(app.prompts()).toBe(1);
  });

  test('P2: an identifier that cannot be read is no change', async () => {
    const first = await launchWithLists();
    phone.identifier = null;
    const locked = await first.relaunch();
    phone.identifier = 'phone-1';
    const app = await locked.relaunch();
    expect(app.select(selectDevice).installId).toBe(first.select(selectDevice).installId);
  });
});

describe('"Delete my data"', () => {
  test('P3: it empties the phone at once, and the server when it can be reached', async () => {
    const first = await launchWithLists();
    await first.perform(api.endpoints.board.initiate('shiomi', { subscribe: false }));
    const notice = first.server.injectDisruption({ lineId: 'main', state: 'suspended' });
    const { installId } = first.server.device;
    await idle();

    setAirplaneMode(true);
    await first.perform(deleteMyData());
    first.push.deliver(notice);
    await idle();
    expect(first.inTray()).toEqual([]);
    expect(JSON.stringify(disk.records)).not.toMatch(/shiomi|Minamo|Main Line/);

    setAirplaneMode(false);
    const app = await first.relaunch();
    expect(app.server.devices.size).toBe(0);
    expect(JSON.stringify(disk.records)).not.toContain(installId);
  });

  test('P3: subscribing again makes a new identity, even before the old one is gone', async () => {
    const app = await launchWithLists();
    const { installId } = app.server.device;
    setAirplaneMode(true);
    await app.perform(deleteMyData());
    await app.perform(setLineAlert('minato', true));
    setAirplaneMode(false);
    await idle();

    expect(app.server.device.installId).not.toBe(installId);
    expect(app.server.device.lines).toEqual([{ lineId: 'minato', enabled: true }]);
  });

  test('P3: it also removes a device whose registration was still on its way', async () => {
    const app = await launch();
    const release = app.server.holdReplies();
    await app.perform(setLineAlert('main', true));
    expect(app.server.devices.size).toBe(1);
    await app.perform(deleteMyData());
    release();
    await idle();
    expect(app.server.devices.size).toBe(0);
  });
});

describe('permission', () => {
  test('it is asked for once, at the first watch or subscription, and a denial still saves', async () => {
    const app = await launch({ riderAllows: false });
    expect(app.select(selectPermission)).toBe('unasked');
    await app.perform(watchFirstTrain());
    await app.perform(saveSubscriptions({ lineIds: ['main'], quietHours: QUIET }));

    expect(app.prompts()).toBe(1);
    expect(app.select(selectPermission)).toBe('denied');
    expect(app.server.device).toMatchObject(SUBSCRIBED);
  });

  test.each([
    [false, 'granted', 'granted'],
    [true, 'unasked', 'denied'],
  ])(
    "a change in the system's settings shows on return (allowed: %s, then %s)",
    async (riderAllows, read, shown) => {
      const app = await launch({ riderAllows });
      await app.perform(setLineAlert('main', true));
      setAppState('background');
      disk.records['stand-in/permission'] = read;
      setAppState('active');
      await idle();
      expect(app.select(selectPermission)).toBe(shown);
      expect(app.prompts()).toBe(1);
    },
  );
});
