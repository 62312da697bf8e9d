import { expect, onTestFinished, test } from 'vitest';
import { eventually } from '../../support/eventually';
import { openLive } from '../../support/live';
import { startRailway, tokyo, tripUpdate } from '../../support/liveRailway';
import { alertEntity, type AlertFields } from '../../support/realtime';

const tripIs = (scheduleRelationship: string) => tripUpdate({ tripId: 't1001', scheduleRelationship });
const skipping = (...stopIds: string[]) =>
  tripUpdate(
    't1001',
    stopIds.map((stopId) => ({ stopId, scheduleRelationship: 'SKIPPED' })),
  );
const noService = (selector: AlertFields['on'][number], periods?: AlertFields['periods']) =>
  alertEntity('cut', { effect: 'NO_SERVICE', on: [selector], header: 'Not running', periods });
const SWIFT_1 = { trip: { tripId: 't1001', startDate: '20270107' } };

test('E10: each cancellation and reinstatement is its own notice, and a repeat sends none', async () => {
  const railway = await startRailway();
  const [rider, japanese] = [await railway.watcher(), await railway.watcher({}, 'ja')];
  const bystanders = [
    await railway.watcher({ trainNo: '1003' }),
    await railway.watcher({ date: '2027-01-08' }),
  ];
  for (const [cancelled, state] of [
    [false, 'active'],
    [true, 'cancelled'],
    [true, 'cancelled'],
    [false, 'reinstated'],
    [false, 'reinstated'],
    [true, 'cancelled'],
  ] as const) {
    await railway.patchRuns({ cancelled });
    expect(await rider.state()).toBe(state);
  }

  const watchId = rider.watch.id;
  expect(await rider.notices()).toMatchObject([
    {
      kind: 'cancelled',
      watchId,
      title: 'Swift 1 is cancelled',
      body: expect.stringContaining('The 9:05 from Central to Cape on Thu 7 January will not run.'),
    },
    { kind: 'reinstated', watchId, title: 'Swift 1 is reinstated' },
    { kind: 'cancelled', watchId },
  ]);
  expect((await japanese.notices())[0].body).toContain('1月7日（木）9:05発（中央→岬）は運休');
  for (const bystander of bystanders)
    expect([await bystander.state(), await bystander.heard()]).toEqual(['active', []]);
});

test('E10, E11: with the toggle off the state changes and an open app hears of it, but nothing is sent', async () => {
  const railway = await startRailway();
  const rider = await railway.watcher({ cancelNotice: false });
  const live = await openLive(railway.url, rider);
  onTestFinished(() => void live.close());
  await railway.patchRuns({ cancelled: true });
  await eventually(() => live.messages).toContainEqual({
    type: 'watch',
    watchId: rider.watch.id,
    state: 'cancelled',
  });
  expect([await rider.state(), await rider.heard(), live.notices()]).toEqual(['cancelled', [], []]);
});

test('a change of rolling stock, of seats or of punctuality sends nothing', async () => {
  const railway = await startRailway();
  const rider = await railway.watcher();
  await railway.patchRuns({ formationId: 'classic', seatState: 'full' });
  await railway.publish('tripUpdates', tripUpdate('t1001', [], { delay: 1800 }));
  expect([await rider.state(), await rider.heard()]).toEqual(['active', []]);
});

test("E8: a new watch takes its run's state, and hears of the next change", async () => {
  const railway = await startRailway();
  await railway.patchRuns({ cancelled: true });
  const rider = await railway.watcher();
  expect(rider.watch.state).toBe('cancelled');
  await railway.patchRuns({ cancelled: false });
  expect(await rider.heard()).toEqual(['reinstated']);
  expect((await railway.watcher()).watch.state).toBe('active');
});

test("E9: a part cancellation counts only where it touches the rider's stretch", async () => {
  const railway = await startRailway();
  const rides = ['central junction', 'junction hill', 'hill cape', 'central cape'];
  const riders = await Promise.all(
    rides.map((ride) =>
      railway.watcher({ depStationId: ride.split(' ')[0], arrStationId: ride.split(' ')[1] }),
    ),
  );
  const cancelledRides = async () => {
    const states = await Promise.all(riders.map((rider) => rider.state()));
    return rides.filter((_, index) => states[index] === 'cancelled');
  };

  await railway.patchRuns({ fromStationId: 'junction', toStationId: 'hill', cancelled: true });
  expect(await cancelledRides()).toEqual(['junction hill', 'central cape']);
  await railway.patchRuns({ cancelled: true }, { toStationId: 'hill', cancelled: false });
  expect(await cancelledRides()).toEqual(['hill cape', 'central cape']);
  expect(await riders[0].heard()).toEqual([]);

  await railway.patchRuns({ cancelled: false });
  await railway.publish('tripUpdates', skipping('junction_1'));
  expect(await cancelledRides()).toEqual(['central junction', 'junction hill']);
  await railway.publish('tripUpdates', skipping('cape_1'));
  expect(await cancelledRides()).toEqual(['hill cape', 'central cape']);
});

test.each(['CANCELED', 'DELETED'])(
  'E9: a %s trip stays cancelled when it drops out of the feed',
  async (word) => {
    const railway = await startRailway();
    const rider = await railway.watcher();
    await railway.publish('tripUpdates', tripIs(word));
    await railway.publish('tripUpdates');
    expect([await rider.state(), (await railway.search())[0].cancelled]).toEqual(['cancelled', true]);

    await railway.publish('tripUpdates', tripIs('SCHEDULED'));
    expect(await rider.heard()).toEqual(['cancelled', 'reinstated']);
  },
);

test('E9: a skipped call that the feed drops once the train has passed it stays skipped', async () => {
  const railway = await startRailway();
  const rider = await railway.watcher({ depStationId: 'junction' });
  await railway.publish('tripUpdates', skipping('junction_1'));
  await railway.moveTo(tokyo('09:14'));
  await railway.publish('tripUpdates', tripUpdate('t1001', [{ stopId: 'hill_1', arrival: { delay: 0 } }]));
  expect(await rider.heard()).toEqual(['cancelled']);
});

test('E9: the train is cancelled while any source says so', async () => {
  const railway = await startRailway();
  const rider = await railway.watcher();
  await railway.patchRuns({ cancelled: true });
  await railway.publish('tripUpdates', tripIs('CANCELED'));
  await railway.publish('alerts', noService(SWIFT_1));

  await railway.publish('tripUpdates', tripIs('SCHEDULED'));
  await railway.patchRuns({ cancelled: false });
  expect([await rider.heard(), (await railway.search())[0].cancelled]).toEqual([['cancelled'], true]);
  await railway.publish('alerts');
  expect([await rider.heard(), (await railway.search())[0].cancelled]).toEqual([
    ['cancelled', 'reinstated'],
    false,
  ]);
});

test("E9: an alert's cancellation begins and ends with its period, without a new feed", async () => {
  const railway = await startRailway();
  const rider = await railway.watcher();
  await railway.publish('alerts', noService(SWIFT_1, [{ start: tokyo('08:20'), end: tokyo('08:40') }]));
  expect(await rider.state()).toBe('active');
  await railway.moveTo(tokyo('08:20'));
  expect(await rider.state()).toBe('cancelled');
  await railway.moveTo(tokyo('08:40'));
  expect(await rider.heard()).toEqual(['cancelled', 'reinstated']);
});

test('E9: an alert that ends after the departure announces no reinstatement', async () => {
  const railway = await startRailway();
  const rider = await railway.watcher();
  await railway.publish('alerts', noService(SWIFT_1, [{ end: tokyo('09:10') }]));
  await railway.moveTo(tokyo('09:10'));
  expect(await rider.heard()).toEqual(['cancelled']);
});

test.each([{ routeId: 'swift' }, { stopId: 'cape' }, { trip: { tripId: 't1001' } }])(
  "E9: an alert on %o with no end cancels today's ride, and not next week's",
  async (selector) => {
    const railway = await startRailway();
    const [today, nextWeek] = [await railway.watcher(), await railway.watcher({ date: '2027-01-14' })];
    const elsewhere = await railway.watcher({ trainNo: '2001', arrStationId: 'harbor' });
    await railway.publish('alerts', noService(selector));
    expect([await today.state(), await nextWeek.state(), await elsewhere.state()]).toEqual([
      'cancelled',
      'active',
      'active',
    ]);
  },
);
