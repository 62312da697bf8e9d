import { MINUTE_MS, SECOND_MS } from '@noriba/contract';
import { BackgroundTaskResult } from 'expo-background-task';
import { deleteMyData } from '@/services/actions/device';
import { setLineAlert } from '@/services/actions/subscriptions';
import { saveWatch } from '@/services/actions/watches';
import { defineBackgroundCatchUp } from '@/services/phone/backgroundCatchUp';
import { refreshCatalog } from '@/services/sync/catalog';
import { catchUp } from '@/services/sync/exchange';
import { selectPermission } from '@/store/deviceSlice';
import { selectNotices } from '@/store/noticesSlice';
import { openHandled, selectPendingOpen } from '@/store/sessionSlice';
import { selectWatches } from '@/store/watchesSlice';
import { expressTrains, TODAY } from './fakeServer/fixtures';
import { atTestEnd } from './support/cleanUp';
import { launchWith } from './support/launch';
import { system, tapNotification } from './support/os/notifications';
import { phone, runBackgroundTasks, setAirplaneMode, setAppState } from './support/os/phone';
import { startRealServer, type RealServer } from './support/realServer';
import { eventually } from './support/waiting';

// The production services against the real server and PostgreSQL. Only the system's modules are replaced.

let server: RealServer;
beforeAll(async () => {
  server = await startRealServer();
});
afterAll(() => server.close());

const resolveIncident = (id: string) => server.operator('POST', `/operator/incidents/${id}/resolve`);
const setCancelled = (cancelled: boolean) =>
  server.operator('PATCH', '/operator/runs', [{ trainNo: '1011', date: TODAY, cancelled }]);

beforeEach(async () => {
  for (const { id } of await server.operator('GET', '/operator/incidents')) await resolveIncident(id);
  await setCancelled(false);
});

let incidentCount = 0;
async function suspend(lineId: string, id = `incident-${++incidentCount}`, resumeEstimate?: string) {
  const sections = [{ lineId, state: 'suspended' }];
  await server.operator('PUT', `/operator/incidents/${id}`, {
    sections,
    cause: 'Signal fault',
    resumeEstimate,
  });
  return id;
}

/** What happens whenever the system starts the app's process, with or without a screen. */
function loadEntry() {
  const services = server.createServices();
  defineBackgroundCatchUp(services);
  return services;
}

async function openApp() {
  setAppState('active');
  const services = loadEntry();
  let isLive = false;
  services.live.onMessage((message) => (isLive ||= message.type === 'ready' && message.known));
  const app = await launchWith(services);
  // Any reply teaches the app the server's time, which is not this machine's.
  await app.perform(refreshCatalog());

  async function close() {
    app.quit();
    await app.perform(catchUp());
    setAppState('background');
  }
  atTestEnd(close);

  return {
    ...app,
    services,
    close,
    async untilLive() {
      await eventually(() => expect(isLive).toBe(true));
      await app.perform(catchUp());
    },
  };
}

async function openSubscribed() {
  const app = await openApp();
  await app.perform(setLineAlert('main', true));
  await app.untilLive();
  return app;
}

test('N1: a suspension arrives live with its line, time and "Show", and a tap opens it', async () => {
  const app = await openSubscribed();
  const pushed = jest.fn();
  app.services.push.onNotification(pushed);
  await suspend('minato');
  const incidentId = await suspend('main');
  await eventually(() => expect(system.shown).toHaveLength(1));

  const [{ identifier, content, trigger }] = system.shown;
  expect(pushed).toHaveBeenCalledTimes(1);
  expect(content.title).toContain('Kogane Main Line');
  expect(content.body).toContain('8:10');
  expect(system.categories.get(content.categoryIdentifier!)).toMatchObject([{ buttonTitle: 'Show' }]);
  expect(system.channels.get(trigger.channelId)).toMatchObject({ name: 'Line alerts' });

  tapNotification(identifier);
  expect(app.select(selectPendingOpen)).toEqual({ incidentId, lineIds: ['main'] });
  await app.perform(catchUp());
  expect([system.shown.length, system.tray.size]).toEqual([1, 0]);
});

test("N1, N3: a revision replaces the tray entry, in the phone's language", async () => {
  phone.languageCodes = ['ja'];
  await openSubscribed();
  await suspend('main', await suspend('main'), `${TODAY}T09:00:00+09:00`);

  await eventually(() => expect([...system.tray.values()][0].content.body).toMatch(/9:00/));
  expect(system.tray.size).toBe(1);
  expect(system.shown[0].content.title).toMatch(/\p{Script=Han}/u);
  expect([...system.categories.values()]).toMatchObject([[{ buttonTitle: '表示' }]]);
});

test('N4: what was missed while the socket was down arrives after it reconnects by itself', async () => {
  await openSubscribed();
  await server.dropSockets();
  await suspend('main');
  await eventually(() => expect(system.shown).toHaveLength(1));

  await suspend('main');
  await eventually(() => expect(system.shown).toHaveLength(2));
});

test('N4: with the app closed, the background task shows a notice once and withdraws it at the end', async () => {
  await (await openSubscribed()).close();
  expect([...phone.registeredTasks.values()]).toEqual([{ minimumInterval: 15 }]);
  const incidentId = await suspend('main');

  setAirplaneMode(true);
  loadEntry();
  expect(await runBackgroundTasks()).toEqual([BackgroundTaskResult.Failed]);
  setAirplaneMode(false);
  for (let run = 0; run < 2; run++) {
    loadEntry();
    expect(await runBackgroundTasks()).toEqual([BackgroundTaskResult.Success]);
    expect(system.shown).toHaveLength(1);
  }

  await resolveIncident(incidentId);
  await runBackgroundTasks();
  expect([system.shown.length, system.tray.size]).toEqual([1, 0]);
});

test('the background task and an app opened in the middle of it share one store', async () => {
  await (await openSubscribed()).close();
  await suspend('main');

  const services = loadEntry();
  const task = runBackgroundTasks();
  setAppState('active');
  const app = await launchWith(services);
  await Promise.all([task, app.perform(setLineAlert('minato', true))]);
  app.quit();
  await app.perform(catchUp());

  const { rider } = (await openApp()).store.getState();
  expect(rider.subscriptions.lineIds).toEqual(['main', 'minato']);
  expect([rider.notices.received.length, system.shown.length]).toEqual([1, 1]);
});

test('N6: a tap that launches the app is used once', async () => {
  await (await openSubscribed()).close();
  const incidentId = await suspend('main');
  await runBackgroundTasks();
  const tap = tapNotification(system.shown[0].identifier);

  const app = await openApp();
  expect(app.select(selectPendingOpen)).toEqual({ incidentId, lineIds: ['main'] });
  await app.perform(openHandled());
  system.taps.emit(tap);
  expect(app.select(selectPendingOpen)).toBeNull();
  await app.close();
  expect((await openApp()).select(selectPendingOpen)).toBeNull();
});

test('E10: a cancellation and a reinstatement are two notices, and each opens the watch', async () => {
  const app = await openApp();
  await app.perform(saveWatch(expressTrains[0], { cancelNotice: true, reminderOffsetMin: null }));
  await app.untilLive();

  await setCancelled(true);
  await eventually(() => expect(system.shown).toHaveLength(1));
  await setCancelled(false);
  await eventually(() => expect(system.shown).toHaveLength(2));
  await eventually(() => expect(app.select(selectWatches)).toMatchObject([{ state: 'reinstated' }]));

  tapNotification(system.shown[1].identifier);
  expect(app.select(selectPendingOpen)).toEqual({ watchId: app.select(selectWatches)[0].id });
});

test("E11, T2: with notices off, the background task still keeps the system's schedule in line", async () => {
  const startedAt = Date.now();
  const app = await openApp();
  await app.perform(saveWatch(expressTrains[0], { cancelNotice: false, reminderOffsetMin: 30 }));
  await app.close();

  // The server says 8:10 and the reminder is for 8:35, whatever this machine's clock says.
  const scheduledFrom = [...system.scheduled.values()][0].trigger.date! - 25 * MINUTE_MS;
  expect(scheduledFrom).toBeGreaterThan(startedAt - 4 * SECOND_MS);
  expect(scheduledFrom).toBeLessThan(Date.now() + 4 * SECOND_MS);

  for (const cancelled of [true, false]) {
    await setCancelled(cancelled);
    loadEntry();
    await eventually(async () => {
      await runBackgroundTasks();
      expect(system.scheduled.size).toBe(cancelled ? 0 : 1);
    });
  }
  expect(system.shown).toEqual([]);
});

test("after a denial nothing is shown, and the notice still reaches the app's list", async () => {
  system.riderAllows = false;
  const app = await openSubscribed();
  await suspend('main');
  await eventually(() => expect(app.select(selectNotices)).toHaveLength(1));
  expect([app.select(selectPermission), system.prompts, system.shown]).toEqual(['denied', 1, []]);
});

test('P3: "Delete my data" removes the rows, and the phone is woken no more', async () => {
  await server.query('delete from devices');
  const app = await openSubscribed();
  await app.perform(deleteMyData());
  await eventually(() => expect(phone.registeredTasks.size).toBe(0));
  expect(await server.query('select id from devices')).toEqual([]);
});

test('L2: checking an unchanged catalog downloads nothing', async () => {
  const app = await openApp();
  const statuses: number[] = [];
  app.services.http.interceptors.response.use((reply) => {
    if (reply.config.url === '/network') statuses.push(reply.status);
    return reply;
  });
  await app.perform(refreshCatalog());
  expect(statuses).toEqual([304]);
});
