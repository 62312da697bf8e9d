import { trainDetailSchema, trainPositionSchema } from '@noriba/contract/schemas';
import { expect, test } from 'vitest';
import { jst, startRailway, type Railway } from '../../../test/support/railway';
import { posix } from '../../../test/support/realtime';

const positionsOn = async (railway: Railway, lineId: string) =>
  trainPositionSchema.array().parse(await railway.read(`/positions?lineId=${lineId}`));
const detailOf = async (railway: Railway, trainNo: string, language?: string) =>
  trainDetailSchema.parse(await railway.read(`/trains/2027-01-07_${trainNo}`, language));

const vehicle = (trainNo: string, fields: object) => ({
  id: `v${trainNo}`,
  vehicle: { trip: { tripId: `t${trainNo}` }, ...fields },
});
const late = (trainNo: string, stopId: string, delay: number) => ({
  id: `u${trainNo}`,
  tripUpdate: { trip: { tripId: `t${trainNo}` }, stopTimeUpdate: [{ stopId, arrival: { delay } }] },
});

test('B5, B7: a train is at a station or between neighbours, with what the feeds give and no more', async () => {
  const railway = await startRailway({ at: jst('08:07') });
  expect(await positionsOn(railway, 'main')).toEqual([]);
  await railway.publish('tripUpdates', [late('M0800D', 'junction_1', 150)]);
  await railway.publish('vehiclePositions', [
    vehicle('M0800D', { stopId: 'park_1', currentStatus: 'STOPPED_AT' }),
    vehicle('M0800U', {
      currentStopSequence: 3,
      multiCarriageDetails: [1, 2].map((carriageSequence) => ({ carriageSequence })),
    }),
    vehicle('R1', { stopId: 'cape_1', currentStatus: 'INCOMING_AT' }),
  ]);
  expect(await positionsOn(railway, 'main')).toMatchObject([
    {
      trainNo: 'M0800D',
      direction: 'main:down',
      atStationId: 'park',
      betweenFrom: null,
      nextStationId: 'junction',
      cars: 4,
      delayMin: 2,
    },
    {
      trainNo: 'M0800U',
      direction: 'main:up',
      betweenFrom: 'hill',
      betweenTo: 'river',
      destinationId: 'central',
      cars: 2,
    },
    {
      trainNo: 'R1',
      type: 'rapid',
      betweenFrom: 'hill',
      betweenTo: 'cape',
      nextStationId: 'cape',
      cars: null,
      delayMin: null,
    },
  ]);
});

test('B6: each train ages by its own observation, with no new feed', async () => {
  const railway = await startRailway();
  await railway.publish('vehiclePositions', [
    vehicle('M0800D', { stopId: 'park_1', timestamp: posix(jst('08:04')) }),
    vehicle('M0800U', { stopId: 'river_2', timestamp: posix(jst('08:09')) }),
  ]);
  expect(await positionsOn(railway, 'main')).toMatchObject([
    { observedAt: jst('08:04') },
    { observedAt: jst('08:09') },
  ]);
  await railway.moveTo(jst('08:14:01'));
  expect(await positionsOn(railway, 'main')).toMatchObject([{ trainNo: 'M0800U' }]);
});

test('a through train is on the line where it is now, and a line without positions shows none', async () => {
  const railway = await startRailway({ at: jst('09:42') });
  await railway.publish('vehiclePositions', [
    vehicle('2001', { stopId: 'harbor_1', currentStatus: 'INCOMING_AT' }),
    vehicle('V1000D', { stopId: 'hill_1', currentStatus: 'STOPPED_AT' }),
  ]);
  expect(await positionsOn(railway, 'bay')).toMatchObject([{ trainNo: '2001', betweenFrom: 'market' }]);
  expect(await positionsOn(railway, 'main')).toEqual([]);
  expect(await positionsOn(railway, 'valley')).toEqual([]);
  expect(await detailOf(railway, 'V1000D')).toMatchObject({ atStationId: null, observedAt: null });
  expect((await railway.get('/positions?lineId=nowhere')).status).toBe(404);
});

test("a limited express's detail has its calls, and a reservation link for the rest of its way", async () => {
  const railway = await startRailway({ at: jst('09:15') });
  await railway.publish('tripUpdates', [late('1001', 'hill_1', 180)]);
  await railway.publish('vehiclePositions', [
    vehicle('1001', { stopId: 'hill_1', currentStatus: 'INCOMING_AT' }),
  ]);
  expect(await detailOf(railway, '1001', 'ja')).toMatchObject({
    name: expect.stringMatching(/^はやて ?1/),
    cars: 6,
    delayMin: 3,
    nextStationId: 'hill',
    reservationUrl: 'https://tickets.example/buy?train=1001&date=2027-01-07&from=hill&to=cape&lang=ja',
    calls: [
      { stationId: 'central', passed: true, expectedTime: null },
      { stationId: 'junction', passed: true },
      { stationId: 'hill', passed: false, time: jst('09:17'), expectedTime: jst('09:20'), platform: '1' },
      { stationId: 'cape', passed: false, time: jst('09:23'), expectedTime: jst('09:26') },
    ],
  });
});

test('a train that nobody has seen follows the clock, and its place stays unknown', async () => {
  const railway = await startRailway();
  const nextStops = [];
  for (const time of ['08:10', '08:26', '08:50']) {
    await railway.moveTo(jst(time));
    const detail = await detailOf(railway, 'M0820D');
    expect(detail).toMatchObject({
      atStationId: null,
      betweenTo: null,
      reservationUrl: null,
      destinationId: 'cape',
    });
    nextStops.push(detail.nextStationId);
  }
  expect(nextStops).toEqual(['central', 'junction', null]);
  expect((await railway.get('/trains/2027-01-09_R1')).status).toBe(404);
});

test('B4: a detail shows which calls are cancelled, and a cancelled train cannot be reserved', async () => {
  const railway = await startRailway();
  await railway.operator('PATCH', '/operator/runs', [
    { trainNo: '1001', date: '2027-01-07', fromStationId: 'junction', cancelled: true },
    { trainNo: '1003', date: '2027-01-07', cancelled: true },
  ]);
  const shortened = await detailOf(railway, '1001');
  expect(shortened).toMatchObject({
    cancelled: false,
    destinationId: 'junction',
    reservationUrl: expect.stringContaining('to=junction'),
  });
  expect(shortened.calls.map(({ cancelled }) => cancelled)).toEqual([false, false, true, true]);
  expect(await detailOf(railway, '1003')).toMatchObject({
    cancelled: true,
    nextStationId: null,
    reservationUrl: null,
  });
});
