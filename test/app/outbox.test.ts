import { MINUTE_MS } from '@noriba/contract';
import { setLineAlert } from '@/services/actions/subscriptions';
import { deleteWatch, editWatch, saveWatch } from '@/services/actions/watches';
import { catchUp } from '@/services/sync/exchange';
import { selectOutbox } from '@/store/outboxSlice';
import { selectRefusal } from '@/store/sessionSlice';
import { selectWatches } from '@/store/watchesSlice';
import type { FakeServer } from './fakeServer/FakeServer';
import { expressTrains } from './fakeServer/fixtures';
import type { Reply } from './fakeServer/routes';
import { launch } from './support/launch';
import { setAirplaneMode, setAppState } from './support/os/phone';
import { idle } from './support/waiting';

const [train, laterTrain] = expressTrains;
const CHOICES = { cancelNotice: true, reminderOffsetMin: 30 };
const refusal = (status: number): Reply => [status, { code: 'refused', message: 'Not now.' }];

function answerWith(server: FakeServer, method: string, reply: Reply) {
  server.intercept = (call, usualReply) => (call.method === method ? reply : usualReply());
}

test('writes made offline survive a relaunch, and go out in order with nothing needless', async () => {
  setAirplaneMode(true);
  const first = await launch();
  await first.perform(saveWatch(train, CHOICES));
  await first.perform(setLineAlert('main', true));
  await first.perform(editWatch(first.select(selectWatches)[0].id, { reminderOffsetMin: 20 }));
  await first.perform(setLineAlert('minato', true));

  const app = await first.relaunch();
  expect(app.select(selectOutbox)).toHaveLength(2);
  setAirplaneMode(false);
  await idle();

  expect(app.server.writes).toEqual(['POST /devices', 'PUT /subscriptions', 'POST /watches']);
  expect(app.server.device.lines.map(({ lineId }) => lineId)).toEqual(['main', 'minato']);
  expect([...app.server.device.watches.values()]).toMatchObject([{ reminderOffsetMin: 20 }]);
  expect(app.select(selectOutbox)).toEqual([]);
});

test.each<[string, Reply]>([
  ['a 401 that registering does not cure', refusal(401)],
  ['a 408', refusal(408)],
  ['a 429', refusal(429)],
  ['a 503', refusal(503)],
  ["a proxy's 403 page", [403, '<html>Blocked</html>']],
  ["a Wi-Fi portal's 200 page", [200, '<html>Sign in</html>']],
])('a write that meets %s is kept, and retried ever less often', async (_, reply) => {
  jest.useFakeTimers();
  const app = await launch();
  await app.perform(setLineAlert('main', true));
  answerWith(app.server, 'PUT', reply);
  await app.perform(setLineAlert('minato', true));

  async function triesInAMinute() {
    await jest.advanceTimersByTimeAsync(MINUTE_MS);
    return app.server.calls.splice(0).filter(({ method }) => method === 'PUT').length;
  }
  const [atFirst, later] = [await triesInAMinute(), await triesInAMinute()];
  expect(later).toBeGreaterThan(0);
  expect(later).toBeLessThan(atFirst);
  expect(app.select(selectRefusal)).toBeNull();

  app.server.intercept = (_call, usualReply) => usualReply();
  await jest.advanceTimersByTimeAsync(MINUTE_MS);
  expect(app.server.device.lines).toHaveLength(2);
});

test('a refused watch is dropped with its message, and the writes behind it go on', async () => {
  setAirplaneMode(true);
  const app = await launch();
  await app.perform(saveWatch({ ...train, trainNo: 'withdrawn' }, CHOICES));
  await app.perform(saveWatch(laterTrain, CHOICES));
  setAirplaneMode(false);
  await idle();

  expect(app.select(selectRefusal)).toEqual({ message: 'That train is not in the timetable.' });
  expect(app.select(selectWatches)).toMatchObject([{ trainNo: laterTrain.trainNo, unsynced: false }]);
  expect(await app.reminders.getScheduled()).toHaveLength(1);
});

test('a refused edit goes back to what the server holds', async () => {
  const app = await launch();
  await app.perform(saveWatch(train, CHOICES));
  answerWith(app.server, 'PATCH', refusal(422));
  await app.perform(editWatch(app.select(selectWatches)[0].id, { reminderOffsetMin: 10 }));

  expect(app.select(selectRefusal)).toEqual({ message: 'Not now.' });
  expect(app.select(selectWatches)).toMatchObject([{ ...CHOICES, unsynced: false }]);
});

test('a watch that the server has lost is sent again, with the edit that found it missing', async () => {
  const app = await launch();
  await app.perform(saveWatch(train, CHOICES));
  app.server.device.watches.clear();
  await app.perform(editWatch(app.select(selectWatches)[0].id, { reminderOffsetMin: 10 }));

  expect([...app.server.device.watches.values()]).toMatchObject([{ reminderOffsetMin: 10 }]);
  expect(app.select(selectRefusal)).toBeNull();
});

test('a reply on its way undoes nothing that the rider has done since', async () => {
  const app = await launch();
  await app.perform(saveWatch(train, CHOICES));
  await app.perform(saveWatch(laterTrain, CHOICES));
  const [edited, deleted] = app.select(selectWatches);

  const release = app.server.holdReplies();
  void app.store.dispatch(catchUp());
  await idle();
  await app.perform(editWatch(edited.id, { reminderOffsetMin: 10 }));
  await app.perform(deleteWatch(deleted.id));
  setAirplaneMode(true);
  release();
  await idle();

  expect(app.select(selectWatches)).toMatchObject([{ id: edited.id, reminderOffsetMin: 10 }]);
});

test('a watch still goes out when the rider leaves for the browser at once', async () => {
  const app = await launch();
  const saving = app.perform(saveWatch(train, CHOICES));
  setAppState('background');
  await saving;
  expect(app.server.device.watches.size).toBe(1);
});
