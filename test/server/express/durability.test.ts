import { Client } from 'pg';
import { pino } from 'pino';
import { expect, onTestFinished, test } from 'vitest';
import { createTestDatabase } from '../../support/database';
import { eventually } from '../../support/eventually';
import { networkOf, type TripSpec } from '../../support/gtfs';
import { startRailway, TODAY, tokyo, tripUpdate, watchesOf, watchOn } from '../../support/liveRailway';

async function sharedDatabase(): Promise<string> {
  const database = await createTestDatabase();
  onTestFinished(() => database.drop());
  return database.url;
}

async function connect(databaseUrl: string): Promise<Client> {
  const client = new Client(databaseUrl);
  await client.connect();
  onTestFinished(() => client.end());
  return client;
}

function timetableOf(...trips: Omit<TripSpec, 'route'>[]) {
  return networkOf(
    { trips: trips.map((trip) => ({ ...trip, route: 'r' })) },
    { express: { services: [{ name: 'Swift', routes: ['r'] }] } },
  );
}

test('E8: no watch saved on one server misses a cancellation made on another at the same moment', async () => {
  const databaseUrl = await sharedDatabase();
  const [first, second] = [await startRailway({ databaseUrl }), await startRailway({ databaseUrl })];
  const devices = await Promise.all(Array.from({ length: 20 }, () => second.registerDevice()));
  for (const trainNo of ['1001', '1003', '1005', '3001']) {
    const saves = devices.map((device) => device.call('POST', '/watches', watchOn({ trainNo })));
    await Promise.race(saves);
    await Promise.all([...saves, first.patchRuns({ trainNo, cancelled: true, seatState: 'full' })]);
  }
  const watches = (await Promise.all(devices.map(watchesOf))).flat();
  expect(watches.map(({ state }) => state)).toEqual(Array(80).fill('cancelled'));
  await eventually(() => second.search()).toMatchObject(
    Array(4).fill({ cancelled: true, seatState: 'full' }),
  );
});

test('E10: two servers that cancel a train at once send one notice, and lose neither post', async () => {
  const databaseUrl = await sharedDatabase();
  const [first, second] = [await startRailway({ databaseUrl }), await startRailway({ databaseUrl })];
  const rider = await first.watcher();
  await Promise.all([
    first.patchRuns({ toStationId: 'junction', cancelled: true, seatState: 'few' }),
    second.patchRuns({ fromStationId: 'junction', cancelled: true, seatState: 'available' }),
    first.publish('tripUpdates', tripUpdate({ tripId: 't1001', scheduleRelationship: 'CANCELED' })),
  ]);
  expect(await rider.heard()).toEqual(['cancelled']);
  await eventually(async () => (await first.search())[0].seatState).toBe('few');
});

test('a cancellation whose notice cannot be written changes nothing', async () => {
  const railway = await startRailway({ log: pino({ level: 'silent' }) });
  const rider = await railway.watcher();
  const client = await connect(railway.databaseUrl);
  await client.query('alter table notice_log add constraint no_room check (false)');
  const patch = [{ trainNo: '1001', date: TODAY, cancelled: true, seatState: 'full' }];
  expect((await railway.operator('PATCH', '/operator/runs', patch)).status).toBe(500);
  expect(await rider.state()).toBe('active');
  expect((await client.query('select from run_facts')).rowCount).toBe(0);

  await client.query('alter table notice_log drop constraint no_room');
  await railway.operator('PATCH', '/operator/runs', patch);
  expect(await rider.heard()).toEqual(['cancelled']);
});

test('the search answers while the database cannot', async () => {
  const railway = await startRailway();
  await railway.patchRuns({ seatState: 'few', formationId: 'classic', cancelled: true });
  const client = await connect(railway.databaseUrl);
  await client.query('begin; lock table run_facts, seat_posts');
  expect((await railway.search())[0]).toMatchObject({
    seatState: 'few',
    facilities: ['vending'],
    cancelled: true,
  });
  await client.query('rollback');
});

test('a timetable revision keeps every watch, with its new times', async () => {
  const databaseUrl = await sharedDatabase();
  const before = await startRailway({
    databaseUrl,
    network: await timetableOf(
      { id: 'old-1', number: '1', calls: 'central 9:00, mill 9:20, cape 10:00' },
      { id: 'old-2', number: '2', calls: 'central 10:00, cape 11:00' },
      { id: 'old-3', number: '3', calls: 'central 11:00, cape 12:00' },
      { id: 'old-unnumbered', calls: 'central 12:00, cape 13:00' },
    ),
  });
  const device = await before.registerDevice();
  const inputs = [
    watchOn({ trainNo: '1', reminderOffsetMin: 30 }),
    watchOn({ trainNo: '1', depStationId: 'mill' }),
    ...['2', '3', 'old-unnumbered'].map((trainNo) => watchOn({ trainNo })),
  ];
  for (const input of inputs) await device.call('POST', '/watches', input);
  await before.patchRuns({ trainNo: '1', seatState: 'few' });
  await before.publish('tripUpdates', tripUpdate({ tripId: 'old-3', scheduleRelationship: 'CANCELED' }));
  await before.close();

  const after = await startRailway({
    databaseUrl,
    network: await timetableOf(
      { id: 'new-1', number: '1', calls: 'central 9:10, cape 10:05' },
      { id: 'new-3', number: '3', calls: 'central 11:00, quay 11:30, cape 12:02' },
      { id: 'new-unnumbered', calls: 'central 12:04, cape 13:04' },
    ),
  });
  const rider = await after.registerDevice({ installId: device.installId });
  const watches = await watchesOf(rider);
  expect(watches.map(({ id }) => id)).toEqual(inputs.map(({ id }) => id));
  expect(watches).toMatchObject([
    { state: 'active', depTime: tokyo('09:10'), arrTime: tokyo('10:05'), reminderOffsetMin: 30 },
    { state: 'active', depTime: tokyo('09:20'), unlisted: true },
    { state: 'active', depTime: tokyo('10:00'), unlisted: true, name: 'Swift 2' },
    { state: 'cancelled', arrTime: tokyo('12:02') },
    { state: 'active', depTime: tokyo('12:04') },
  ]);
  expect((await after.search())[0].seatState).toBe('few');
  for (const input of inputs) expect((await rider.call('POST', '/watches', input)).status).toBe(200);

  await after.publish(
    'tripUpdates',
    tripUpdate('new-3'),
    tripUpdate({ tripId: 'new-unnumbered', scheduleRelationship: 'CANCELED' }),
  );
  expect((await watchesOf(rider)).slice(3)).toMatchObject([{ state: 'reinstated' }, { state: 'cancelled' }]);
  await after.moveTo(tokyo('13:05'));
  expect((await watchesOf(rider)).map(({ state }) => state)).toEqual(Array(5).fill('expired'));
});
