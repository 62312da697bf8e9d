import type { Departure } from '@noriba/contract';
import { departureSchema } from '@noriba/contract/schemas';
import { assert, asyncProperty, constantFrom, integer, uniqueArray, tuple } from 'fast-check';
import { expect, test } from 'vitest';
import { networkOf, smallNetwork } from '../../../test/support/gtfs';
import { jst, startRailway, type Railway } from '../../../test/support/railway';
import { alertEntity, posix } from '../../../test/support/realtime';

async function boardOf(railway: Railway, stationId: string, direction?: string): Promise<Departure[]> {
  const board = departureSchema.array().parse(await railway.read(`/boards?stationId=${stationId}`));
  return board.filter((row) => row.direction === (direction ?? row.direction));
}

const timesOf = (board: Departure[]) => board.map(({ time }) => time);

function update(trainNo: string, stopTimeUpdate: object[], scheduleRelationship?: string) {
  const trip = { tripId: `t${trainNo}`, startDate: '20270107', scheduleRelationship };
  return { id: `u${trainNo}`, tripUpdate: { trip, stopTimeUpdate } };
}

test('B1, B5: a board holds the next three trains for each direction, with no delay made up', async () => {
  const railway = await startRailway({ at: jst('08:11') });
  const board = await boardOf(railway, 'junction');
  expect(board.map(({ direction, time }) => `${direction} ${time.slice(11, 16)}`)).toEqual([
    ...['08:30', '08:50', '09:10'].map((time) => `main:down ${time}`),
    ...['08:15', '08:35', '08:55'].map((time) => `main:up ${time}`),
    ...['08:15', '08:45', '09:15'].map((time) => `bay:down ${time}`),
  ]);
  expect(board[0]).toMatchObject({
    trainNo: 'M0820D',
    type: 'local',
    destination: 'Cape',
    platform: '1',
    delayMin: null,
  });
  expect((await railway.read('/boards?stationId=junction', 'ja'))[0].destination).toBe('岬');
  expect(await boardOf(railway, 'park')).toEqual([]);
  expect((await railway.get('/boards?stationId=nowhere')).status).toBe(404);
});

test("B1, T3: after midnight a board has yesterday's last trains, then the first of the morning", async () => {
  const railway = await startRailway({ at: jst('00:05', 8) });
  const board = await boardOf(railway, 'hill', 'main:down');
  expect(timesOf(board)).toEqual([jst('00:07', 8), jst('00:10', 8), jst('05:20', 8)]);
  expect(board.map(({ trainId }) => trainId.slice(0, 10))).toEqual([
    '2027-01-07',
    '2027-01-07',
    '2027-01-08',
  ]);
});

test('B1: a board looks past days without service', async () => {
  const network = await networkOf({
    trips: [{ id: 't', route: 'r', service: 'weekday', calls: 'a 7:00, b 7:10' }],
  });
  const railway = await startRailway({ network });
  expect(timesOf(await boardOf(railway, 'a'))).toEqual([8, 12, 13].map((date) => jst('07:00', date)));
});

test('T3: both daylight-saving days come out right', async () => {
  const trips = ['7:00', '24:30', '27:30'].map((time) => ({
    id: time,
    route: 'r',
    calls: `a ${time}, b 28:00`,
  }));
  const railway = await startRailway({
    network: await networkOf({ trips, agency: { agency_timezone: 'America/New_York' } }),
  });
  await railway.moveTo('2027-03-13T23:00:00-05:00');
  expect(timesOf(await boardOf(railway, 'a'))).toEqual(
    ['00:30:00-05:00', '04:30:00-04:00', '07:00:00-04:00'].map((time) => `2027-03-14T${time}`),
  );
  await railway.moveTo('2027-11-07T00:10:00-04:00');
  expect(timesOf(await boardOf(railway, 'a'))).toEqual(
    ['00:30:00-04:00', '02:30:00-05:00', '07:00:00-05:00'].map((time) => `2027-11-07T${time}`),
  );
});

test('B2: a train is no departure where it ends, passes or takes nobody, also on a loop', async () => {
  const calls = 'a 9:00, b 9:05 pass, c 9:10 noBoard, d 9:15, a 9:20';
  const railway = await startRailway({
    network: await networkOf({ trips: [{ id: 't', route: 'r', calls }] }),
  });
  expect(timesOf(await boardOf(railway, 'a'))).toEqual([7, 8, 9].map((date) => jst('09:00', date)));
  expect(await boardOf(railway, 'c')).toEqual([]);
  const { calls: stops } = await railway.read('/trains/2027-01-07_t');
  expect(stops.map(({ stationId }: { stationId: string }) => stationId)).toEqual(['a', 'c', 'd', 'a']);
});

test('B3: a late train stays until its expected time, which wins over the stated delay', async () => {
  const railway = await startRailway({ at: jst('08:14') });
  const next = async () => (await boardOf(railway, 'junction', 'main:down'))[0];
  expect((await next()).trainNo).toBe('M0820D');

  await railway.publish('tripUpdates', [
    update('M0800D', [{ stopId: 'park_1', departure: { time: posix(jst('08:12')), delay: 0 } }]),
  ]);
  await railway.moveTo(jst('08:17'));
  expect(await next()).toMatchObject({ trainNo: 'M0800D', time: jst('08:10'), delayMin: 7 });
  await railway.moveTo(jst('08:17:01'));
  expect((await next()).trainNo).toBe('M0820D');
  await railway.moveTo(jst('08:16'));
  expect((await next()).trainNo).toBe('M0800D');
});

test('B4: cancelled, shortened and moved trains keep their rows and say so', async () => {
  const railway = await startRailway();
  await railway.publish('tripUpdates', [
    update('M0820D', [], 'CANCELED'),
    update(
      'M0840D',
      ['hill_1', 'cape_1'].map((stopId) => ({ stopId, scheduleRelationship: 'SKIPPED' })),
    ),
    update('M0900D', [{ stopId: 'central_3', departure: { delay: 0 } }]),
  ]);
  expect(await boardOf(railway, 'central')).toMatchObject([
    { trainNo: 'M0820D', cancelled: true, destination: 'Cape' },
    { trainNo: 'M0840D', cancelled: false, destination: 'River', platformChanged: false },
    { trainNo: 'M0900D', platform: '3', platformChanged: true, delayMin: 0 },
  ]);
});

test('B4: a train that would leave into a suspended section says so, until the resumption time', async () => {
  const railway = await startRailway({ at: jst('08:11') });
  const held = async () =>
    (await boardOf(railway, 'junction')).filter((row) => row.suspended).map((row) => row.trainNo);
  expect(await held()).toEqual([]);
  const sections = [{ lineId: 'main', state: 'partial', fromStationId: 'junction', toStationId: 'river' }];
  await railway.putIncident('signal', { sections, cause: 'Signal fault', resumeEstimate: jst('09:00') });
  expect(await held()).toEqual(['M0820D', 'M0840D']);
  await railway.resolve('signal');
  expect(await held()).toEqual([]);
});

test('S2, B4: an alert on one platform cancels the trains there, and no others', async () => {
  const railway = await startRailway();
  await railway.publish('alerts', [
    alertEntity('works', { effect: 'NO_SERVICE', on: [{ stopId: 'junction_2' }] }),
  ]);
  const cancelled = (await boardOf(railway, 'junction')).filter((row) => row.cancelled);
  expect(cancelled.map(({ platform }) => platform)).toEqual(['2', '2', '2']);
});

test('an added train takes its place on the board, and can be opened', async () => {
  const railway = await startRailway();
  const calls = Object.entries({ central_3: '08:25', junction_1: '08:33' });
  const added = update(
    'extra',
    calls.map(([stopId, time]) => ({ stopId, departure: { time: posix(jst(time)) } })),
    'ADDED',
  );
  await railway.publish('tripUpdates', [added]);
  const board = await boardOf(railway, 'central');
  expect(timesOf(board)).toEqual([jst('08:20'), jst('08:25'), jst('08:40')]);
  expect(await railway.read(`/trains/${encodeURIComponent(board[1].trainId)}`)).toMatchObject({
    destinationId: 'junction',
    trainNo: null,
  });
});

test('past the end of the timetable, the answer says so and is not an empty list', async () => {
  const railway = await startRailway({ at: '2028-01-01T00:05:00+09:00' });
  expect(await boardOf(railway, 'hill', 'main:down')).toHaveLength(2);
  await railway.moveTo('2028-01-01T08:00:00+09:00');
  for (const path of ['/boards?stationId=hill', '/positions?lineId=main', '/timetables?stopId=hill']) {
    expect(await railway.get(path)).toMatchObject({ status: 422, body: { code: 'timetableEnded' } });
  }
});

test('B1, B3: at any time and with any delays, a board is the first three of all the trains to come', async () => {
  const railway = await startRailway();
  const { runs } = await smallNetwork();
  const trains = runs
    .filter(({ key }) => /^V\d+D$/.test(key))
    .map(({ key }) => ({ key, time: `${key.slice(1, 3)}:00` }));
  const delays = uniqueArray(
    tuple(constantFrom(...trains.map(({ key }) => key)), integer({ min: -300, max: 20_000 })),
    { selector: ([key]) => key },
  );

  const property = asyncProperty(
    delays,
    uniqueArray(integer({ min: 0, max: 156 }), { minLength: 4 }),
    async (late, moments) => {
      await railway.moveTo(jst('05:00'));
      await railway.publish(
        'tripUpdates',
        late.map(([key, delay]) => update(key, [{ stopSequence: 1, departure: { delay } }])),
      );
      const delayOf = (trainId: string) => new Map(late).get(trainId.replace('2027-01-07_', '')) ?? 0;
      const leaves = (trainId: string, time: string) => Date.parse(time) + delayOf(trainId) * 1000;
      const all = [7, 8].flatMap((date) =>
        trains.map(({ key, time }) => leaves(`2027-01-0${date}_${key}`, jst(time, date))),
      );
      for (const now of moments.map((step) => Date.parse(jst('00:00')) + step * 600_000)) {
        railway.clock.set(now);
        const shown = (await boardOf(railway, 'hill', 'valley:down')).map(({ trainId, time }) =>
          leaves(trainId, time),
        );
        expect(shown).toEqual(
          all
            .filter((time) => time >= now)
            .sort((a, b) => a - b)
            .slice(0, 3),
        );
      }
    },
  );
  await assert(property, { numRuns: 15 });
});
