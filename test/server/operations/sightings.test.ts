import type { TrainPosition } from '@noriba/contract';
import { expect, test } from 'vitest';
import { networkOf } from '../../support/gtfs';
import { startRailway, tokyo, tripUpdate } from '../../support/liveRailway';
import { posix } from '../../support/realtime';

const vehicle = (tripId: string, fields: object) => ({
  id: 'vehicle',
  vehicle: { trip: { tripId }, ...fields },
});
/** In kilometres from Central. The main line's stations lie 4 km apart, eastwards. */
const point = (east: number, north = 0) => ({
  position: { latitude: 35 + north / 111.195, longitude: 139 + east / 91.086 },
});
const places = (positions: TrainPosition[]) =>
  positions.map((each) => each.atStationId ?? `${each.betweenFrom}>${each.betweenTo}`);

test('B7: each way of giving a position finds the right station or gap', async () => {
  // The rapid leaves Junction at 7:59, passes River and Hill, and reaches Cape at 8:08.
  const railway = await startRailway({ at: tokyo('08:03') });
  const cases: [string, object, string[]][] = [
    ['a stop and a status', { stopId: 'junction_1', currentStatus: 'STOPPED_AT' }, ['junction']],
    ['a sequence', { currentStopSequence: 2, currentStatus: 'STOPPED_AT' }, ['junction']],
    [
      'a stop against a sequence',
      { stopId: 'cape_1', currentStopSequence: 2, currentStatus: 'STOPPED_AT' },
      ['cape'],
    ],
    ['about to arrive', { stopId: 'cape_1', currentStatus: 'INCOMING_AT' }, ['hill>cape']],
    ['the next stop and the time', { stopId: 'cape_1' }, ['river>hill']],
    [
      'the next stop and coordinates',
      { stopId: 'cape_1', currentStatus: 'IN_TRANSIT_TO', ...point(9) },
      ['junction>river'],
    ],
    [
      'coordinates far short of that stop',
      { stopId: 'cape_1', currentStatus: 'IN_TRANSIT_TO', ...point(1) },
      ['central>park'],
    ],
    ['a station that it passes', { stopId: 'hill_1', currentStatus: 'IN_TRANSIT_TO' }, ['river>hill']],
    ['held at such a station', { stopId: 'river_1', currentStatus: 'STOPPED_AT' }, ['river']],
    ['coordinates on a curve', point(14, 0.8), ['river>hill']],
    ['coordinates at a stop', point(8.1), ['junction']],
    ['coordinates at a station that it passes', point(12.1), ['river>hill']],
    ['coordinates off its track', point(14, 30), []],
    ['no fix', { position: { latitude: 0, longitude: 0 } }, []],
    ['nothing', {}, []],
  ];
  for (const [name, fields, expected] of cases) {
    await railway.publish('vehiclePositions', vehicle('tR1', fields));
    expect(places(await railway.positions()), name).toEqual(expected);
  }
});

test('B7: a through train is on the line that it has reached', async () => {
  const railway = await startRailway({ at: tokyo('09:35') });
  await railway.publish('vehiclePositions', vehicle('t2001', point(6)));
  expect(places(await railway.positions('main'))).toEqual(['park>junction']);

  await railway.publish('vehiclePositions', vehicle('t2001', point(11, -6)));
  expect(await railway.positions('main')).toEqual([]);
  expect(await railway.positions('bay')).toMatchObject([
    { betweenFrom: 'market', betweenTo: 'harbor', nextStationId: 'harbor' },
  ]);
});

test('B7: on track that a train covers twice, the time tells which way it is going', async () => {
  const network = await networkOf({
    trips: [{ id: 'x', route: 'r', calls: 'a 8:00, b 8:10, c 8:20, b 8:30, a 8:40' }],
  });
  const railway = await startRailway({ network, at: tokyo('08:05') });
  const betweenAAndB = vehicle('x', { position: { latitude: 35, longitude: 139.011 } });
  await railway.publish('vehiclePositions', betweenAAndB);
  expect(places(await railway.positions('r'))).toEqual(['a>b']);

  await railway.moveTo(tokyo('08:36'));
  await railway.publish('vehiclePositions', betweenAAndB);
  expect(places(await railway.positions('r'))).toEqual(['b>a']);
});

test("B5: cars come from the carriages, else from the day's formation, else are unknown", async () => {
  const railway = await startRailway();
  const multiCarriageDetails = [1, 2, 3].map((carriageSequence) => ({ carriageSequence }));
  await railway.patchRuns({ formationId: 'lounge' });
  await railway.publish(
    'vehiclePositions',
    vehicle('tM0800D', { ...point(2), multiCarriageDetails }),
    ...['tM0820D', 't1001', 'tR1'].map((tripId) => vehicle(tripId, point(2))),
  );
  const cars = Object.fromEntries((await railway.positions()).map((each) => [each.trainNo, each.cars]));
  expect(cars).toEqual({ M0800D: 3, M0820D: 4, 1001: 8, R1: null });
});

test('B6: a train is gone 10 minutes after it was seen, whichever way the clock moves', async () => {
  const railway = await startRailway();
  await railway.publish(
    'vehiclePositions',
    vehicle('tM0800D', { ...point(2), timestamp: posix(tokyo('08:04')) }),
    vehicle('tM0800U', { ...point(14), timestamp: posix(tokyo('23:00')) }),
  );
  for (const [time, count] of [
    ['08:14', 2],
    ['08:14:01', 1],
    ['08:20:01', 0],
    ['08:11', 2],
  ] as const) {
    railway.clock.set(Date.parse(tokyo(time)));
    expect(await railway.positions(), time).toHaveLength(count);
  }
});

test('B6: a freshly stamped train is gone 10 minutes after its last expected call', async () => {
  const railway = await startRailway();
  await railway.publish('vehiclePositions', vehicle('tM0720D', point(18)));
  expect(await railway.positions()).toEqual([]);

  await railway.publish('tripUpdates', tripUpdate('tM0720D', [], { delay: 25 * 60 }));
  expect(await railway.positions()).toMatchObject([{ trainNo: 'M0720D', delayMin: 25 }]);
});

test('B8: a combined entity is found by its label, and dated by its trip update', async () => {
  const railway = await startRailway();
  const combined = (label: string, startDate: string) => ({
    ...tripUpdate({ tripId: `unknown-${label}`, startDate }),
    vehicle: { vehicle: { label }, ...point(2) },
  });
  await railway.publish('vehiclePositions', combined('M0800D', '20270107'), combined('M0800U', '20270106'));
  expect(await railway.positions()).toMatchObject([{ trainNo: 'M0800D' }]);
});
