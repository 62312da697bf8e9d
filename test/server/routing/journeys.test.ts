import { expect, onTestFinished, test } from 'vitest';
import { networkOf } from '../../support/gtfs';
import { posix, startFeedHost } from '../../support/realtime';
import { on7th, startRailway } from './support';

const clock = (instant) => instant.slice(11, 16);
const told = ({ legs }) =>
  legs.map(
    (leg) => `${leg.lineId ?? leg.mode} ${leg.from} ${clock(leg.depTime)} ${leg.to} ${clock(leg.arrTime)}`,
  );

test('lists the next few departures, the earliest arrival first', async () => {
  const railway = await startRailway();
  const journeys = await railway.journeys('central', 'cape', '08:10');
  expect(journeys.map(({ depTime }) => clock(depTime))).toEqual([
    '08:20',
    '08:40',
    '09:05',
    '09:20',
    '09:40',
  ]);
  expect(journeys[2].legs).toMatchObject([
    {
      type: 'limitedExpress',
      destinationId: 'cape',
      depPlatform: '1',
      delayMin: null,
      stops: [{ stationId: 'junction', time: on7th('09:11') }, { stationId: 'hill' }],
      express: { name: 'Swift 1', from: 'central', to: 'cape', special: false },
    },
  ]);
});

test('by arrival, lists the latest departure first', async () => {
  const railway = await startRailway();
  const journeys = await railway.journeys('central', 'river', '10:15', { by: 'arrival' });
  expect(journeys.slice(0, 2).map(told)).toEqual([
    ['main central 10:00 river 10:15'],
    ['main central 09:40 river 09:55'],
  ]);
});

test('R2: joins rail and bus by a walk, unless buses are turned off', async () => {
  const railway = await startRailway();
  const [first] = await railway.journeys('central', 'bus:temple', '08:10');
  expect(told(first)).toEqual([
    'main central 08:20 hill 08:40',
    'walk hill 08:40 bus:square 08:42',
    'bus:uptown bus:square 09:00 bus:temple 09:14',
  ]);
  expect(first).toMatchObject({ transfers: 1, legs: [{ mode: 'rail' }, { meters: 100 }, { mode: 'bus' }] });
  expect(await railway.journeys('central', 'bus:temple', '08:10', { bus: false })).toEqual([]);
});

test('R2: places within a walk of each other get the walk', async () => {
  const railway = await startRailway();
  const journeys = await railway.journeys('river', 'metro:east', '08:10');
  expect(journeys.map(told)).toEqual([['walk river 08:10 metro:east 08:15']]);
});

test('R2: staying aboard a through train is no transfer', async () => {
  const railway = await startRailway();
  const [first] = await railway.journeys('central', 'harbor', '12:05');
  expect(told(first)).toEqual(['main central 12:10 harbor 12:31']);
  expect(first).toMatchObject({
    transfers: 0,
    legs: [{ destinationId: 'harbor', through: [{ stationId: 'junction', lineId: 'bay' }] }],
  });
});

test('R1: no train crosses a suspended section, even without stopping, until it resumes', async () => {
  const railway = await startRailway();
  await railway.journeys('central', 'cape', '10:25');
  await railway.suspend('river', 'hill', { resumeEstimate: on7th('12:00') });

  const [across] = await railway.journeys('central', 'cape', '10:25');
  expect(told(across)).toEqual(['main central 12:00 cape 12:25']);
  const [before] = await railway.journeys('central', 'river', '10:25');
  expect(before.legs).toMatchObject([
    { depTime: on7th('10:40'), disruption: { lineId: 'main', state: 'partial' } },
  ]);
  expect(told((await railway.journeys('hill', 'cape', '10:25'))[0])).toEqual(['main hill 10:40 cape 10:45']);

  await railway.post('POST', '/operator/incidents/fault/resolve', {});
  expect((await railway.journeys('central', 'cape', '10:25'))[0].depTime).toBe(on7th('10:30'));
});

test('R1: once its resumption time has passed, a section is closed for the rest of the service day', async () => {
  const railway = await startRailway();
  await railway.suspend('river', 'hill', { resumeEstimate: on7th('09:00') });
  expect((await railway.journeys('river', 'hill', '10:00'))[0].depTime).toBe(on7th('10:15'));
  railway.clock.set(Date.parse(on7th('09:01')));
  expect((await railway.journeys('river', 'hill', '10:00'))[0].depTime).toBe('2027-01-08T05:15:00+09:00');
});

test('R1: a cancelled train is not used until it is reinstated', async () => {
  const railway = await startRailway();
  const firstFrom = async (from) => told((await railway.journeys(from, 'cape', '09:01'))[0]);
  const stretch = { trainNo: '1001', date: '2027-01-07', fromStationId: 'central', toStationId: 'junction' };

  await railway.post('PATCH', '/operator/runs', [{ ...stretch, cancelled: true }]);
  expect(await firstFrom('central')).toEqual(['main central 09:20 cape 09:45']);
  expect(await firstFrom('junction')).toEqual(['main junction 09:11 cape 09:23']);
  await railway.post('PATCH', '/operator/runs', [{ ...stretch, cancelled: false }]);
  expect(await firstFrom('central')).toEqual(['main central 09:05 cape 09:23']);
});

async function startWithTripUpdates() {
  const host = await startFeedHost();
  onTestFinished(() => host.close());
  const railway = await startRailway({ feeds: host.settings('tripUpdates') });
  async function publish(trip, stopTimeUpdate) {
    railway.clock.advance(1000);
    host.publish(
      'tripUpdates',
      [{ id: 'update', tripUpdate: { trip, stopTimeUpdate } }],
      railway.clock.now(),
    );
    await railway.server.runChores();
  }
  return { railway, publish };
}

test('a delay makes a change tight, and then breaks it', async () => {
  const { railway, publish } = await startWithTripUpdates();
  async function firstWithDelay(minutes) {
    await publish({ tripId: 'tM0800D' }, [{ stopSequence: 1, departure: { delay: minutes * 60 } }]);
    return (await railway.journeys('central', 'harbor', '08:00'))[0];
  }
  expect((await firstWithDelay(0)).legs).toMatchObject([{ delayMin: 0 }, { tightChange: false }]);
  expect((await firstWithDelay(3)).legs).toMatchObject([
    { delayMin: 3, depTime: on7th('08:03'), tightChange: false },
    { depTime: on7th('08:15'), tightChange: true },
  ]);
  expect((await firstWithDelay(4)).arrTime).toBe(on7th('08:55'));
});

test('an added train is used', async () => {
  const { railway, publish } = await startWithTripUpdates();
  await publish(
    { tripId: 'extra', routeId: 'main-local', startDate: '20270107', scheduleRelationship: 'ADDED' },
    [
      { stopId: 'central_3', departure: { time: posix(on7th('08:12')) } },
      { stopId: 'park_1', arrival: { time: posix(on7th('08:16')) } },
    ],
  );
  const [first] = await railway.journeys('central', 'park', '08:10');
  expect(first.legs).toMatchObject([{ depTime: on7th('08:12'), arrTime: on7th('08:16'), depPlatform: '3' }]);
});

test('T3: after midnight, the trains of the day before come first', async () => {
  const railway = await startRailway();
  const journeys = await railway.journeys('hill', 'cape', '00:05');
  expect(journeys.slice(0, 3).map(({ depTime }) => depTime)).toEqual(['00:07', '00:10', '05:20'].map(on7th));
});

test.each([
  ['forward', '2027-03-13T23:00:00-05:00', ['2027-03-14T03:30:00-04:00', '2027-03-14T06:00:00-04:00']],
  ['back', '2027-11-06T23:00:00-04:00', ['2027-11-07T01:30:00-05:00', '2027-11-07T06:00:00-05:00']],
])('T3: times are right on the night when the clocks go %s', async (_, at, departures) => {
  const network = await networkOf({
    agency: { agency_timezone: 'America/New_York' },
    trips: [
      { id: 'first', route: 'line', calls: 'a 06:00, b 06:30' },
      { id: 'night', route: 'line', calls: 'a 26:30, b 27:00' },
    ],
  });
  const railway = await startRailway({ network });
  const journeys = await railway.journeys('a', 'b', '', { at });
  expect(journeys.slice(0, 2).map(({ depTime }) => depTime)).toEqual(departures);
});

test('refuses a search that cannot be answered, and says why', async () => {
  const railway = await startRailway();
  async function refusal(path, query) {
    const search = new URLSearchParams({ from: 'central', to: 'cape', at: on7th('09:00'), ...query });
    const { status, body } = await railway.get(`${path}?${search}`);
    return `${status} ${body.code}`;
  }
  for (const path of ['/journeys', '/detour']) {
    expect(await refusal(path, { to: 'central' })).toBe('422 sameStation');
    expect(await refusal(path, { from: 'nowhere' })).toMatch(/^404 /);
  }
  expect(await refusal('/journeys', { at: '09:00' })).toMatch(/^400 /);
  expect(await refusal('/journeys', { at: '2028-02-01T09:00:00+09:00' })).toBe('422 timetableEnded');
  expect(await railway.journeys('central', 'cape', '', { at: '1900-01-01T09:00:00Z' })).toEqual([]);
  railway.clock.set(Date.parse('2028-02-01T09:00:00+09:00'));
  expect(await refusal('/detour', {})).toBe('422 timetableEnded');
});
