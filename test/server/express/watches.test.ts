import { randomUUID } from 'node:crypto';
import { addDays } from '@noriba/contract';
import { expect, test } from 'vitest';
import { startRailway, TODAY, tokyo, tripUpdate, watchesOf, watchOn } from '../../support/liveRailway';

const REMINDER_PASSED = {
  status: 422,
  body: { code: 'reminderPassed', message: 'Reminder time has passed.' },
};

test('E8: the server looks the times up, and a watch can be edited and deleted', async () => {
  const railway = await startRailway();
  const rider = await railway.watcher({ trainNo: '1005', depStationId: 'junction', reminderOffsetMin: 30 });
  const path = `/watches/${rider.watch.id}`;
  expect(rider.watch).toMatchObject({
    name: 'Swift 5',
    date: TODAY,
    depTime: tokyo('00:01', '2027-01-08'),
    arrTime: tokyo('00:13', '2027-01-08'),
    state: 'active',
  });
  expect((await rider.call('PATCH', path, { cancelNotice: false })).body).toMatchObject({
    cancelNotice: false,
    reminderOffsetMin: 30,
  });
  await rider.call('PATCH', path, { reminderOffsetMin: null });
  expect(await watchesOf(rider)).toEqual([{ ...rider.watch, cancelNotice: false, reminderOffsetMin: null }]);

  expect((await rider.call('DELETE', path)).status).toBe(204);
  expect((await rider.call('DELETE', path)).status).toBe(204);
  expect((await rider.call('PATCH', path, {})).status).toBe(404);
  expect(await watchesOf(rider)).toEqual([]);
});

test('E8: a double tap makes one watch, and saving again updates it', async () => {
  const railway = await startRailway();
  const device = await railway.registerDevice();
  const tap = watchOn();
  const answers = await Promise.all(
    [tap, tap, watchOn(), watchOn()].map((input) => device.call('POST', '/watches', input)),
  );
  const { id } = answers[0].body;
  expect(answers.map(({ body }) => body.id)).toEqual([id, id, id, id]);

  await device.call('POST', '/watches', watchOn({ arrStationId: 'hill', reminderOffsetMin: 20 }));
  expect(await watchesOf(device)).toMatchObject([
    { id, arrStationId: 'hill', arrTime: tokyo('09:17'), reminderOffsetMin: 20 },
  ]);
  await device.call('POST', '/watches', watchOn({ depStationId: 'hill' }));
  expect(await watchesOf(device)).toHaveLength(2);
});

test('a reminder runs from 10 to 1910 minutes, in steps of 10', async () => {
  const railway = await startRailway();
  const rider = await railway.watcher({ date: '2027-01-10' });
  for (const [reminderOffsetMin, status] of [
    [10, 200],
    [1910, 200],
    [0, 422],
    [-10, 422],
    [15, 422],
    [1920, 422],
    [1e12, 422],
    [10.5, 400],
  ]) {
    const posted = await rider.call('POST', '/watches', watchOn({ date: '2027-01-11', reminderOffsetMin }));
    const patched = await rider.call('PATCH', `/watches/${rider.watch.id}`, { reminderOffsetMin });
    expect([posted.status, patched.status], `${reminderOffsetMin}`).toEqual([status, status]);
  }
});

test('a reminder whose time has passed is refused, but a resend of an accepted one succeeds', async () => {
  const railway = await startRailway();
  const device = await railway.registerDevice();
  expect(await device.call('POST', '/watches', watchOn({ reminderOffsetMin: 60 }))).toMatchObject(
    REMINDER_PASSED,
  );
  expect(await watchesOf(device)).toEqual([]);

  const accepted = watchOn({ reminderOffsetMin: 50 });
  const path = `/watches/${accepted.id}`;
  await device.call('POST', '/watches', accepted);
  await railway.moveTo(tokyo('08:30'));
  expect((await device.call('POST', '/watches', accepted)).status).toBe(200);
  expect((await device.call('PATCH', path, { reminderOffsetMin: 50, cancelNotice: false })).status).toBe(200);
  expect(await device.call('PATCH', path, { reminderOffsetMin: 40 })).toMatchObject(REMINDER_PASSED);
  expect(await watchesOf(device)).toMatchObject([{ reminderOffsetMin: 50, cancelNotice: false }]);
});

test('only a ride that the search could offer can be watched', async () => {
  const railway = await startRailway();
  const device = await railway.registerDevice();
  for (const [fields, expected] of [
    [{ trainNo: '4040' }, '404 unknownTrain'],
    [{ trainNo: 'M0900D' }, '404 unknownTrain'],
    [{ trainNo: '9001' }, '404 unknownTrain'],
    [{ depStationId: 'atlantis' }, '404 unknownStation'],
    [{ depStationId: 'park' }, '422 notOnRun'],
    [{ depStationId: 'cape', arrStationId: 'central' }, '422 notOnRun'],
    [{ date: '2027-01-06' }, '422 trainArrived'],
    [{ date: '2027-01-22' }, '422 beyondWindow'],
    [{ date: '2027-02-07', trainNo: '3001' }, '200 undefined'],
  ] as const) {
    const { status, body } = await device.call('POST', '/watches', watchOn(fields));
    expect(`${status} ${body.code}`).toBe(expected);
  }
});

test("another device's watch is a 404, and stays as it was", async () => {
  const railway = await startRailway();
  const [owner, stranger] = [await railway.watcher(), await railway.registerDevice()];
  const { id } = owner.watch;
  expect((await stranger.call('PATCH', `/watches/${id}`, { cancelNotice: false })).status).toBe(404);
  expect((await stranger.call('DELETE', `/watches/${id}`)).status).toBe(404);
  expect((await stranger.call('POST', '/watches', watchOn({ id, trainNo: '1003' }))).status).toBe(404);
  expect((await railway.get('/watches', { authorization: `Bearer ${randomUUID()}` })).status).toBe(401);
  expect(await watchesOf(stranger)).toEqual([]);
  expect(await watchesOf(owner)).toEqual([owner.watch]);
});

test('a device has at most 50 unexpired watches, however many it sends at once', async () => {
  const railway = await startRailway();
  const rider = await railway.watcher();
  const inputs = Array.from({ length: 14 }, (_, days) => addDays(TODAY, days + 1)).flatMap((date) =>
    ['1001', '1003', '1005', '3001'].map((trainNo) => watchOn({ trainNo, date })),
  );
  const answers = await Promise.all(inputs.map((input) => rider.call('POST', '/watches', input)));
  const refused = inputs.filter((_, index) => answers[index].body.code === 'tooManyWatches');
  expect(refused).toHaveLength(7);
  expect(await watchesOf(rider)).toHaveLength(50);
  expect((await rider.call('POST', '/watches', watchOn({ arrStationId: 'hill' }))).status).toBe(200);

  railway.clock.set(Date.parse(tokyo('09:30')));
  expect((await rider.call('POST', '/watches', refused[0])).status).toBe(200);
  expect((await rider.call('POST', '/watches', refused[1])).body.message).toContain('50');
});

test('E13: a watch expires after the expected arrival, and is purged 7 days later', async () => {
  const railway = await startRailway();
  const rider = await railway.watcher();
  await railway.publish('tripUpdates', tripUpdate('t1001', [], { delay: 20 * 60 }));
  await railway.moveTo(tokyo('09:43'));
  expect(await watchesOf(rider)).toMatchObject([
    { state: 'active', arrTime: tokyo('09:23'), expectedArrTime: tokyo('09:43') },
  ]);

  await railway.moveTo(tokyo('09:44'));
  await railway.publish('tripUpdates');
  await railway.patchRuns({ cancelled: true });
  await railway.moveTo(tokyo('09:42', '2027-01-14'));
  expect([await rider.state(), await rider.heard()]).toEqual(['expired', []]);

  await railway.moveTo(tokyo('09:43', '2027-01-14'));
  expect(await watchesOf(rider)).toEqual([]);
  expect((await rider.call('PATCH', `/watches/${rider.watch.id}`, {})).status).toBe(404);
});

test('P3: removing a device removes its watches', async () => {
  const railway = await startRailway();
  const rider = await railway.watcher();
  await rider.call('DELETE', '/devices/me');
  expect((await railway.operator('GET', `/operator/runs?from=${TODAY}&to=${TODAY}`)).body).toEqual([]);
});
