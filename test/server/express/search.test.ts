import type { ExpressTrain } from '@noriba/contract';
import { expect, test } from 'vitest';
import { networkOf } from '../../support/gtfs';
import { startRailway, TODAY, tokyo, tripUpdate } from '../../support/liveRailway';

const numbers = (trains: ExpressTrain[]) => trains.map(({ trainNo }) => trainNo);
const morningOf = (date: string) => ({ at: tokyo('06:00', date) });

test('E3: direct limited expresses are listed to the end of the service day, and never a special', async () => {
  const railway = await startRailway();
  const trains = await railway.search();
  expect(numbers(trains)).toEqual(['1001', '3001', '1003', '1005']);
  expect(trains[0]).toMatchObject({
    name: 'Swift 1',
    date: TODAY,
    depTime: tokyo('09:05'),
    arrTime: tokyo('09:23'),
    facilities: ['outlet', 'vending', 'wifi'],
    isSpecial: false,
    premium: false,
    cancelled: false,
    delayMin: null,
    reservationUrl: 'https://tickets.example/buy?train=1001&date=2027-01-07&from=central&to=cape&lang=en',
  });
  expect((await railway.search({}, 'ja'))[0]).toMatchObject({
    name: expect.stringContaining('はやて'),
    reservationUrl: expect.stringContaining('lang=ja'),
  });
  expect(numbers(await railway.search({ dep: 'cape', arr: 'junction' }))).toEqual(['1002']);
  expect(await railway.search({ dep: 'park' })).toEqual([]);
});

test('E3: a train is listed until it has really left', async () => {
  const railway = await startRailway({ at: tokyo('09:08') });
  expect(numbers(await railway.search())).not.toContain('1001');
  await railway.publish('tripUpdates', tripUpdate('t1001', [], { delay: 600 }));
  expect((await railway.search({ at: tokyo('09:08') }))[0]).toMatchObject({
    trainNo: '1001',
    depTime: tokyo('09:05'),
    delayMin: 10,
  });
});

test('E3: "arrive by" lists the latest arrival first', async () => {
  const railway = await startRailway();
  expect(numbers(await railway.search({ by: 'arrival', at: tokyo('13:23') }))).toEqual([
    '1003',
    '3001',
    '1001',
  ]);
  expect(numbers(await railway.search({ by: 'arrival', at: tokyo('13:22') }))).toEqual(['3001', '1001']);
  expect(numbers(await railway.search({ by: 'arrival', at: tokyo('10:00', '2027-01-08') }))).toEqual([
    '1001',
    '1005',
  ]);
  expect(numbers(await railway.search({ by: 'arrival', at: tokyo('00:30', '2027-01-08') }))).toEqual([
    '1005',
    '1003',
    '3001',
    '1001',
  ]);
});

test("T3: a search in the small hours finds the previous service day's train, in any zone's spelling", async () => {
  const railway = await startRailway({ at: tokyo('00:00', '2027-01-08') });
  const [first, second] = await railway.search({ dep: 'junction', at: '2027-01-07T07:00:00-08:00' });
  expect(first).toMatchObject({ trainNo: '1005', date: '2027-01-07', depTime: tokyo('00:01', '2027-01-08') });
  expect(second).toMatchObject({ trainNo: '1001', date: '2027-01-08' });
});

test('E3, P4: only stops that take riders on and off count, and odd names stay text in the link', async () => {
  const odd = `<script>&"'`;
  const network = await networkOf(
    {
      trips: [
        { id: 'x', number: '1&2', route: 'r', calls: `${odd} 9:00, b 9:10 noAlight, c 9:20 noBoard, d 9:30` },
      ],
    },
    {
      express: {
        reservationUrl: 'https://tickets.example/?train={trainNo}&from={dep}',
        services: [{ name: 'Odd', routes: ['r'] }],
      },
    },
  );
  const railway = await startRailway({ network });
  expect(await railway.search({ dep: odd, arr: 'b' })).toEqual([]);
  expect(await railway.search({ dep: 'c', arr: 'd' })).toEqual([]);
  const [{ reservationUrl }] = await railway.search({ dep: odd, arr: 'c' });
  expect(reservationUrl).toBe('https://tickets.example/?train=1%262&from=%3Cscript%3E%26%22%27');
});

test('E2: between the windows only premium trains are found', async () => {
  const railway = await startRailway();
  expect(await railway.search(morningOf('2027-01-21'))).toHaveLength(4);
  expect(await railway.search(morningOf('2027-01-22'))).toMatchObject([{ trainNo: '3001', premium: true }]);
  expect(await railway.askExpress(morningOf('2027-02-08'), 'ja')).toMatchObject({
    status: 422,
    body: { code: 'beyondWindow', message: expect.stringContaining('2027年1月8日') },
  });
});

test('E1: the premium window is a calendar month, at month ends and in a leap year', async () => {
  const network = await networkOf(
    {
      trips: [{ id: 'x', number: '1', route: 'r', calls: 'central 9:00, cape 10:00' }],
      tables: {
        'calendar.txt':
          'service_id,monday,tuesday,wednesday,thursday,friday,saturday,sunday,start_date,end_date\ndaily,1,1,1,1,1,1,1,20270101,20281231\n',
      },
    },
    { express: { services: [{ name: 'Aurora', routes: ['r'], premium: true }] } },
  );
  const railway = await startRailway({ network });
  for (const [today, lastOpen, firstClosed, opens] of [
    ['2027-01-07', '2027-02-07', '2027-02-08', '8 January 2027'],
    ['2027-01-31', '2027-02-28', '2027-03-01', '1 February 2027'],
    ['2027-02-28', '2027-03-28', '2027-03-29', '1 March 2027'],
    ['2027-03-01', '2027-04-01', '2027-04-02', '2 March 2027'],
    ['2027-12-31', '2028-01-31', '2028-02-01', '1 January 2028'],
    ['2028-01-29', '2028-02-29', '2028-03-01', '1 February 2028'],
    ['2028-02-28', '2028-03-28', '2028-03-29', '29 February 2028'],
    ['2028-02-29', '2028-03-29', '2028-03-30', '1 March 2028'],
  ]) {
    for (const time of ['00:00', '23:59']) {
      railway.clock.set(Date.parse(tokyo(time, today)));
      expect(await railway.search(morningOf(lastOpen)), today).toMatchObject([{ date: lastOpen }]);
      expect((await railway.askExpress(morningOf(firstClosed))).body.message, today).toMatch(
        new RegExp(`from .*\\b${opens}`),
      );
    }
  }
});

test("E4: facilities combine with AND, apply to today only, and follow the day's formation", async () => {
  const railway = await startRailway();
  expect(numbers(await railway.search({ facilities: 'outlet,cafe' }))).toEqual(['3001']);
  expect(await railway.search({ facilities: 'outlet,cafe', ...morningOf('2027-01-08') })).toHaveLength(4);

  await railway.patchRuns({ formationId: 'classic' });
  expect(numbers(await railway.search({ facilities: 'outlet' }))).toEqual(['3001', '1003', '1005']);
  expect((await railway.search())[0].facilities).toEqual(['vending']);
  expect((await railway.search(morningOf('2027-01-08')))[0].facilities).toContain('outlet');
});

test("E5: the seat state is the worst along the rider's stretch, and null if any of it is unknown", async () => {
  const railway = await startRailway();
  const seats = async (dep: string, arr: string) => (await railway.search({ dep, arr }))[0].seatState;
  await railway.patchRuns({ fromStationId: 'junction', toStationId: 'hill', seatState: 'few' });
  expect([await seats('junction', 'hill'), await seats('central', 'hill')]).toEqual(['few', null]);

  await railway.patchRuns({ seatState: 'available' }, { fromStationId: 'hill', seatState: 'full' });
  await railway.patchRuns({ toStationId: 'junction', seatState: 'few' });
  expect([
    await seats('junction', 'hill'),
    await seats('central', 'hill'),
    await seats('central', 'cape'),
  ]).toEqual(['available', 'few', 'full']);
});

test('E5: seats are unknown after 15 minutes without any post', async () => {
  const railway = await startRailway();
  await railway.patchRuns({ seatState: 'few' });
  await railway.moveTo(tokyo('08:24'));
  expect((await railway.search())[0]).toMatchObject({ seatState: 'few', seatsAsOf: tokyo('08:10') });

  await railway.patchRuns({ formationId: 'classic' });
  await railway.moveTo(tokyo('08:25'));
  expect((await railway.search())[0]).toMatchObject({ seatState: null, seatsAsOf: null });

  await railway.patchRuns({ trainNo: '1003', seatState: 'full' });
  expect((await railway.search())[0]).toMatchObject({ seatState: 'few', seatsAsOf: tokyo('08:25') });
});

test('E6: a cancelled train stays, marked, with no link', async () => {
  const railway = await startRailway();
  await railway.patchRuns({ cancelled: true });
  expect((await railway.search())[0]).toMatchObject({
    trainNo: '1001',
    cancelled: true,
    reservationUrl: null,
  });
});

test('E6, R1: a suspension warns until its resumption time, or else for the service day, and changes no watch', async () => {
  const railway = await startRailway();
  const rider = await railway.watcher();
  const warned = async (query = {}) =>
    numbers((await railway.search(query)).filter((train) => train.crossesSuspension));
  const sections = [{ lineId: 'main', state: 'partial', fromStationId: 'river', toStationId: 'hill' }];
  await railway.operator('PUT', '/operator/incidents/slip', {
    sections,
    cause: 'Landslip',
    resumeEstimate: tokyo('10:00'),
  });
  expect(await warned()).toEqual(['1001']);
  expect(await warned({ arr: 'junction' })).toEqual([]);
  expect([await rider.state(), await rider.heard()]).toEqual(['active', []]);

  railway.clock.set(Date.parse(tokyo('10:01')));
  expect(await warned()).toEqual(['3001', '1003', '1005']);
  expect(await warned(morningOf('2027-01-08'))).toEqual([]);
});

test('a search that cannot be answered says why', async () => {
  const railway = await startRailway({ at: tokyo('08:00', '2027-12-30') });
  const refusal = async (query: Record<string, string>) => {
    const { status, body } = await railway.askExpress({ ...morningOf('2027-12-31'), ...query });
    return `${status} ${body.code}`;
  };
  expect(await refusal({ dep: 'atlantis' })).toBe('404 unknownStation');
  expect(await refusal({ dep: 'cape' })).toBe('422 sameStation');
  expect(await refusal({ at: 'tomorrow' })).toBe('400 malformed');
  expect(await refusal({ facilities: 'sauna' })).toBe('400 malformed');
  expect(await refusal(morningOf('2028-01-01'))).toBe('422 timetableEnded');
  expect(await refusal({ at: '9999-12-31T23:59:59-12:00' })).toBe('422 beyondWindow');
  expect(await railway.search({ at: '0000-01-01T00:00:00Z' })).toEqual([]);
});
