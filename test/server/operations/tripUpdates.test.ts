import type { Departure, TrainDetail } from '@noriba/contract';
import { expect, test } from 'vitest';
import { networkOf } from '../../support/gtfs';
import { startRailway, tokyo, tripUpdate } from '../../support/liveRailway';
import { posix } from '../../support/realtime';

const expected = ({ calls }: TrainDetail) =>
  calls.map(({ expectedTime }) => expectedTime?.slice(11, 16) ?? null);
const cancelled = ({ calls }: TrainDetail) =>
  calls.filter((call) => call.cancelled).map(({ stationId }) => stationId);
const late = (minutes: number) => ({ departure: { delay: minutes * 60 } });
const leaving = (time: string) => ({ departure: { time: posix(tokyo(time)) } });

test('B3: a delay carries forward until the next update, and says nothing of earlier calls', async () => {
  const railway = await startRailway();
  await railway.publish(
    'tripUpdates',
    tripUpdate('tM0820D', [
      { stopSequence: 2, ...late(4) },
      { stopSequence: 5, ...late(1) },
    ]),
  );
  expect(expected(await railway.train('M0820D'))).toEqual([
    null,
    '08:29',
    '08:34',
    '08:39',
    '08:41',
    '08:46',
  ]);

  await railway.publish('tripUpdates');
  expect((await railway.train('M0820D')).delayMin).toBeNull();
});

test('B3: a time wins over a delay, unless it is absurd', async () => {
  const railway = await startRailway();
  await railway.publish(
    'tripUpdates',
    tripUpdate('t1001', [{ stopId: 'central_1', departure: { delay: 0, time: posix(tokyo('09:12')) } }]),
    tripUpdate('t1003', [
      { stopId: 'central_1', departure: { delay: 120, time: Date.parse(tokyo('13:30')) } },
    ]),
  );
  expect((await railway.train('1001')).delayMin).toBe(7);
  expect((await railway.train('1003')).delayMin).toBe(2);
});

test("B3: a trip's own delay holds until a call has one, and an early train is never late by less than 0", async () => {
  const railway = await startRailway();
  await railway.publish(
    'tripUpdates',
    tripUpdate('t1001', [{ stopId: 'hill_1', ...late(1) }], { delay: 180 }),
    tripUpdate('t1003', [{ stopId: 'central_1', ...late(-2) }]),
  );
  expect(expected(await railway.train('1001'))).toEqual(['09:08', '09:14', '09:18', '09:24']);
  expect((await railway.train('1003')).delayMin).toBe(0);
});

test('B5: NO_DATA makes the rest unknown, while a delay carries over a SKIPPED call', async () => {
  const railway = await startRailway();
  await railway.publish(
    'tripUpdates',
    tripUpdate('tM0820D', [
      { stopId: 'central_1', ...late(2) },
      { stopId: 'park_1', scheduleRelationship: 'SKIPPED' },
      { stopId: 'hill_1', scheduleRelationship: 'NO_DATA' },
    ]),
  );
  const train = await railway.train('M0820D');
  expect(expected(train)).toEqual(['08:22', null, '08:32', '08:37', null, null]);
  expect(cancelled(train)).toEqual(['park']);
});

test('B4: a platform changes by an assigned stop or by another stop id', async () => {
  const railway = await startRailway();
  await railway.publish(
    'tripUpdates',
    tripUpdate('t1001', [
      {
        stopSequence: 1,
        scheduleRelationship: 'NO_DATA',
        stopTimeProperties: { assignedStopId: 'central_3' },
      },
      { stopId: 'junction_2', ...late(0) },
      { stopId: 'hill', ...late(0) },
    ]),
  );
  const { calls } = await railway.train('1001');
  expect(calls.map(({ platform }) => platform)).toEqual(['3', '2', '1', '1']);
  expect(calls.map(({ platformChanged }) => platformChanged)).toEqual([true, true, false, false]);
});

test('B8: the stop id wins over the sequence, which serves when the id is unknown', async () => {
  const railway = await startRailway();
  await railway.publish(
    'tripUpdates',
    tripUpdate('t1001', [{ stopId: 'hill_1', stopSequence: 1, ...late(5) }]),
    tripUpdate('t1003', [
      { stopId: 'harbor_1', stopSequence: 1, ...late(9) },
      { stopId: 'nowhere', stopSequence: 3, ...late(5) },
    ]),
  );
  expect(expected(await railway.train('1001'))).toEqual([null, null, '09:22', '09:28']);
  expect(expected(await railway.train('1003'))).toEqual([null, null, '13:22', '13:28']);
});

test('B8: a train is found by its number, and what matches nothing is reported', async () => {
  const railway = await startRailway();
  const atCentral = [{ stopId: 'central_1', ...late(6) }];
  await railway.publish(
    'tripUpdates',
    tripUpdate('ghost', atCentral),
    tripUpdate('other-id', atCentral, { vehicle: { label: '1001' } }),
    { ...tripUpdate('another-id', atCentral), id: '1003' },
    tripUpdate('3001', atCentral),
    tripUpdate('car-number', [{ stopId: 'spring_1', ...late(6) }], {
      vehicle: { label: '2001' },
      delay: 600,
    }),
  );
  for (const number of ['1001', '1003', '3001']) expect((await railway.train(number)).delayMin).toBe(6);
  expect((await railway.train('2001')).delayMin).toBeNull();
  const health = JSON.stringify((await railway.operator('GET', '/operator/health')).body);
  expect(health).toContain('["ghost","car-number"]');
});

test('B8: of two updates on one trip the newer wins, whatever their order', async () => {
  const railway = await startRailway();
  const stamped = (time: string, delay: number) =>
    tripUpdate('t1001', [], { timestamp: posix(tokyo(time)), delay });
  await railway.publish('tripUpdates', stamped('08:09', 300), stamped('08:05', 60), {
    ...stamped('08:10', 900),
    isDeleted: true,
  });
  expect((await railway.train('1001')).delayMin).toBe(5);
});

test('B8: a trip without an id is found by route, direction and start', async () => {
  const railway = await startRailway();
  const trip = { routeId: 'main-local', directionId: 1, startTime: '08:20:00', startDate: '20270107' };
  await railway.publish('tripUpdates', tripUpdate(trip, [], { delay: 240 }));
  expect((await railway.train('M0820U')).delayMin).toBe(4);
  expect((await railway.train('M0820D')).delayMin).toBeNull();
});

test("T3: an undated update after midnight is about yesterday's train, and a dated one about its date", async () => {
  const railway = await startRailway({ at: tokyo('00:05', '2027-01-08') });
  await railway.publish(
    'tripUpdates',
    tripUpdate('t1005', [], { delay: 300 }),
    tripUpdate({ tripId: 't1001', startDate: '20270109' }, [], { delay: 60 }),
  );
  expect((await railway.train('1005', '2027-01-07')).delayMin).toBe(5);
  expect((await railway.train('1005', '2027-01-08')).delayMin).toBeNull();
  expect((await railway.train('1001', '2027-01-08')).delayMin).toBeNull();
  expect((await railway.train('1001', '2027-01-09')).delayMin).toBe(1);
});

test("T3: a morning cancellation that lingers in the evening's feed leaves tomorrow's train alone", async () => {
  const railway = await startRailway({ at: tokyo('23:00') });
  await railway.publish('tripUpdates', tripUpdate({ tripId: 't1001', scheduleRelationship: 'CANCELED' }));
  expect((await railway.train('1001')).cancelled).toBe(true);
  expect((await railway.train('1001', '2027-01-08')).cancelled).toBe(false);
});

test('B8: a frequency-based trip is told from its fellows by its start', async () => {
  const network = await networkOf({
    trips: [{ id: 'tram', route: 'r', calls: 'a 0:00, b 0:10' }],
    tables: { 'frequencies.txt': 'trip_id,start_time,end_time,headway_secs\ntram,08:00:00,10:00:00,900\n' },
  });
  const railway = await startRailway({ network });
  await railway.publish(
    'tripUpdates',
    tripUpdate({ tripId: 'tram', startTime: '08:31:00' }, [{ stopId: 'a', ...leaving('08:33') }]),
  );
  const board: Departure[] = (await railway.get('/boards?stationId=a')).body;
  expect(board.map(({ delayMin }) => delayMin)).toEqual([null, 3, null]);
});

test("B8: a loop's second visit is found by sequence, by order or by time", async () => {
  const calls = 'a 9:00, b 9:10, c 9:20, a 9:30, d 9:40';
  const network = await networkOf({ trips: ['x', 'y', 'z'].map((id) => ({ id, route: 'r', calls })) });
  const railway = await startRailway({ network });
  await railway.publish(
    'tripUpdates',
    tripUpdate('x', [{ stopId: 'a', stopSequence: 4, ...late(2) }]),
    tripUpdate('y', [
      { stopId: 'c', scheduleRelationship: 'NO_DATA' },
      { stopId: 'a', ...late(2) },
    ]),
    tripUpdate('z', [{ stopId: 'a', ...leaving('09:32') }]),
  );
  for (const id of ['x', 'y', 'z'])
    expect(expected(await railway.train(id))).toEqual([null, null, null, '09:32', '09:42']);
});

test('B9: a delay carries into the next trip of a run, and each trip is cancelled by itself', async () => {
  const network = await networkOf({
    trips: [
      { id: 'first', number: '7', route: 'r', calls: 'a 9:00, b 9:10, c 9:20' },
      { id: 'second', number: '7', route: 's', calls: 'c 9:20, d 9:30, e 9:40' },
    ],
  });
  const railway = await startRailway({ network });
  const firstIsLate = tripUpdate('first', [{ stopSequence: 2, ...late(3) }]);
  await railway.publish('tripUpdates', tripUpdate('second', [{ stopSequence: 3, ...late(1) }]), firstIsLate);
  expect(expected(await railway.train('7'))).toEqual([null, '09:13', '09:23', '09:33', '09:41']);

  await railway.publish('tripUpdates', tripUpdate({ tripId: 'second', scheduleRelationship: 'CANCELED' }));
  await railway.publish('tripUpdates', firstIsLate);
  expect(cancelled(await railway.train('7'))).toEqual(['d', 'e']);
});

test('a REPLACEMENT trip makes only the calls that it lists', async () => {
  const railway = await startRailway();
  const calls = [
    { stopId: 'central_1', ...leaving('09:10') },
    { stopId: 'hill_1', ...leaving('09:20') },
  ];
  await railway.publish(
    'tripUpdates',
    tripUpdate({ tripId: 't1001', scheduleRelationship: 'REPLACEMENT' }, calls),
  );
  expect(cancelled(await railway.train('1001'))).toEqual(['junction', 'cape']);
});

test.each(['ADDED', 'NEW'])(
  'B5: a trip marked %s is on the board and the diagram, with no made-up delay',
  async (scheduleRelationship) => {
    const railway = await startRailway();
    const trip = { tripId: 'relief', routeId: 'main-rapid', scheduleRelationship };
    await railway.publish('vehiclePositions', {
      id: 'v',
      vehicle: { trip, stopId: 'central_3', currentStatus: 'STOPPED_AT' },
    });
    await railway.publish(
      'tripUpdates',
      tripUpdate(trip, [
        { stopId: 'central_3', ...leaving('08:12') },
        { stopId: 'river_1', ...leaving('08:22') },
      ]),
    );

    const [first] = (await railway.get('/boards?stationId=central')).body;
    expect(first).toMatchObject({
      time: tokyo('08:12'),
      type: 'rapid',
      destinationId: 'river',
      platform: '3',
      delayMin: null,
      trainNo: null,
    });
    expect(await railway.positions()).toMatchObject([
      { trainId: first.trainId, atStationId: 'central', cars: null },
    ]);
  },
);

test('a DUPLICATED trip runs at its own time, and leaves the original as it was', async () => {
  const railway = await startRailway();
  const tripProperties = { tripId: 'copy', startDate: '20270107', startTime: '08:12:00' };
  await railway.publish(
    'tripUpdates',
    tripUpdate({ tripId: 'tM0820D', scheduleRelationship: 'DUPLICATED' }, [{ stopSequence: 1, ...late(1) }], {
      tripProperties,
    }),
  );
  const board: Departure[] = (await railway.get('/boards?stationId=central')).body;
  expect(board.slice(0, 2)).toMatchObject([
    { time: tokyo('08:12'), delayMin: 1, destinationId: 'cape' },
    { time: tokyo('08:20'), delayMin: null, trainNo: 'M0820D' },
  ]);
});
