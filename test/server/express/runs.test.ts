import { addDays } from '@noriba/contract';
import { expect, test } from 'vitest';
import { smallNetwork } from '../../support/gtfs';
import { startRailway, TODAY, tokyo } from '../../support/liveRailway';

test('one bad entry refuses the whole post, and is named', async () => {
  const railway = await startRailway();
  const good = { trainNo: '1001', date: TODAY, cancelled: true };
  for (const [bad, status, words] of [
    [{ trainNo: '4040' }, 404, 'no train with that number'],
    [{ trainNo: 'R3' }, 404, 'does not run on that date'],
    [{ formationId: 'maglev' }, 404, 'no formation "maglev"'],
    [{ fromStationId: 'atlantis' }, 404, 'no station "atlantis"'],
    [{ toStationId: 'park' }, 422, 'does not call at "park"'],
    [{ fromStationId: 'hill', toStationId: 'junction' }, 422, 'fromStationId before toStationId'],
    [{ fromStationId: 'cape' }, 422, 'fromStationId before toStationId'],
    [{ cancelled: undefined, canceled: true }, 422, 'at least one of'],
  ] as const) {
    const answer = await railway.operator('PATCH', '/operator/runs', [good, { ...good, ...bad }]);
    expect(answer.status, words).toBe(status);
    expect(answer.body.message).toMatch(/^Entry 2 \(train \w+ on 2027-01-07\)/);
    expect(answer.body.message).toContain(words);
  }
  expect((await railway.operator('PATCH', '/operator/runs', [{ ...good, seatState: 'some' }])).status).toBe(
    400,
  );
  expect((await railway.call('PATCH', '/operator/runs', [good])).status).toBe(401);
  expect((await railway.search())[0].cancelled).toBe(false);
});

test('a month of every train is taken in one post', async () => {
  const railway = await startRailway();
  const numbers = (await smallNetwork()).runs.flatMap(({ number }) =>
    number && number[0] !== 'R' ? number : [],
  );
  const dates = Array.from({ length: 32 }, (_, days) => addDays(TODAY, days));
  const entries = dates.flatMap((date) =>
    numbers.map((trainNo) => ({ trainNo, date, seatState: 'few', formationId: 'classic', cancelled: false })),
  );
  expect(entries.length).toBeGreaterThan(5000);

  expect((await railway.operator('PATCH', '/operator/runs', entries)).status).toBe(204);
  expect(await railway.search({ at: tokyo('06:00', '2027-02-07') })).toMatchObject([
    { seatState: 'few', facilities: ['vending'] },
  ]);
});

test('the operator reads back what was posted, and who is watching, until it is purged', async () => {
  const railway = await startRailway();
  await railway.patchRuns(
    { formationId: 'classic' },
    { toStationId: 'hill', seatState: 'few' },
    { fromStationId: 'hill', cancelled: true },
    { date: '2027-01-09', seatState: 'full' },
  );
  await railway.watcher({ trainNo: '1003' });
  const report = async (more = '') =>
    (await railway.operator('GET', `/operator/runs?from=${TODAY}&to=2027-01-08${more}`)).body;
  expect(await report()).toMatchObject([
    {
      trainNo: '1001',
      formationId: 'classic',
      seats: ['few', 'few', null],
      cancelled: [false, false, true],
      watchers: 0,
    },
    { trainNo: '1003', formationId: null, watchers: 1 },
  ]);
  expect(await report('&watched=true')).toMatchObject([{ trainNo: '1003' }]);

  await railway.moveTo(tokyo('08:00', '2027-01-15'));
  expect(await report()).toEqual([]);
});
