import { execFile } from 'node:child_process';
import { createHash } from 'node:crypto';
import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { dayOfDate, loadNetwork, metersBetween, type Network, type Run } from '@noriba/server/network';
import { isHiragana } from 'wanakana';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { writeNetwork } from './writeNetwork';

const ROOT = join(import.meta.dirname, '../..');
const [THURSDAY, SUNDAY] = ['2027-01-07', '2027-01-10'];
const HOUR = 3600;

let folder: string;
let network: Network;

beforeAll(async () => {
  folder = await mkdtemp(join(tmpdir(), 'kogane-'));
  await writeNetwork(join(folder, 'here'));
  network = await loadNetwork(join(folder, 'here'));
});
afterAll(() => rm(folder, { recursive: true }));

const runsOn = (date: string) =>
  network.runs.filter(
    (run) => run.pattern.hops[0].line.role === 'own' && network.calendar.runsOn(run.service, dayOfDate(date)),
  );
const departure = (run: Run, call = 0) => run.pattern.departures[run.offset + call];
const arrival = (run: Run, call: number) => run.pattern.arrivals[run.offset + call];
const station = (id: string) => network.stationById.get(id)!;

async function digests(dir: string) {
  const names = await readdir(join(folder, 'here'));
  return Promise.all(
    names.map(async (name) => [
      name,
      createHash('sha256')
        .update(await readFile(join(dir, name)))
        .digest('hex'),
    ]),
  );
}

test('the generator writes the same bytes in another time zone, and they are the bundled ones', async () => {
  const elsewhere = join(folder, 'elsewhere');
  await promisify(execFile)(process.execPath, ['--import', 'tsx', 'dev/kogane/main.ts', elsewhere], {
    cwd: ROOT,
    env: { ...process.env, TZ: 'Pacific/Marquesas' },
  });
  const expected = await digests(join(folder, 'here'));
  expect(await digests(elsewhere)).toEqual(expected);
  expect(await digests(join(ROOT, 'network'))).toEqual(expected);
});

test('there are 23 lines, 19 with positions, and 250 stations, a third with boards', () => {
  const stations = [...new Set(network.ownLines.flatMap((line) => line.stations))];
  expect(network.ownLines).toHaveLength(23);
  expect(network.ownLines.filter((line) => line.hasPosition)).toHaveLength(19);
  expect(stations.length).toBeGreaterThanOrEqual(250);
  expect(stations.filter((each) => each.hasBoard).length / stations.length).toBeCloseTo(1 / 3, 1);
  expect(new Set(stations.map((each) => each.names.ja)).size).toBe(stations.length);
});

test('every station and bus stop is named in kanji, kana and romaji', () => {
  const misnamed = network.stations.filter(
    ({ names, kana }) =>
      !isHiragana(kana ?? '') || /\w/.test(names.ja) || !/^[A-ZŌ][A-Za-zōŌū' -]+$/.test(names.en),
  );
  expect(misnamed.map(({ id }) => id)).toEqual([]);
  expect(station('minato-chuo').names).toEqual({ en: 'Minato-Chūō', ja: 'みなと中央' });
  expect(station('minato-chuo').kana).toBe('みなとちゅうおう');
  expect([station('ishizuka').kana, station('isoura').names.en]).toEqual(['いしづか', 'Isoura']);
});

test('a weekday has 3,000 trains from 5:00 until past midnight, with rush hours', () => {
  const starts = runsOn(THURSDAY).map((run) => departure(run));
  const inHour = (hour: number) => starts.filter((start) => Math.floor(start / HOUR) === hour).length;
  expect(starts.length).toBeGreaterThanOrEqual(3000);
  expect(Math.min(...starts)).toBe(5 * HOUR);
  expect(inHour(24)).toBeGreaterThan(0);
  expect(inHour(8)).toBeGreaterThan(1.3 * inHour(12));
  expect(runsOn(SUNDAY).length).toBeLessThan(starts.length);
  expect(new Set(runsOn(THURSDAY).map((run) => run.type))).toEqual(
    new Set(['local', 'rapid', 'express', 'limitedExpress']),
  );
});

test("the calendar runs eleven years, with Japan's holidays", () => {
  const { calendar } = network;
  expect([calendar.firstDay, calendar.lastDay]).toEqual([dayOfDate('2026-01-01'), dayOfDate('2036-12-31')]);
  const kinds = [THURSDAY, SUNDAY, '2027-01-11', '2036-11-03', '2036-11-04'].map((date) =>
    calendar.kindOf(dayOfDate(date)),
  );
  expect(kinds).toEqual(['weekday', 'holiday', 'holiday', 'holiday', 'weekday']);
});

test.each([THURSDAY, SUNDAY])('on %s each train has its own number, a formation and platforms', (date) => {
  const runs = runsOn(date);
  expect(new Set(runs.map((run) => run.number)).size).toBe(runs.length);
  expect(
    runs
      .filter((run) => run.key !== run.number || !run.formation || run.platforms.includes(null))
      .map((run) => run.key),
  ).toEqual([]);
});

test('trains run through onto other lines, under one number and by block', () => {
  const runs = runsOn(THURSDAY);
  expect(runs.filter((run) => run.parts.length > 1).length).toBeGreaterThan(100);
  expect(runs.filter((run) => run.continuesAs.length > 0).length).toBeGreaterThan(100);
});

test.each([THURSDAY, SUNDAY])(
  'on %s there are 150 limited expresses, two premium services and some extras',
  (date) => {
    const expresses = runsOn(date).filter((run) => run.express);
    const premium = expresses.filter((run) => run.express!.premium && run.stops[0].station.id === 'kogane');
    expect(expresses.filter((run) => !run.express!.special).length).toBeGreaterThanOrEqual(150);
    expect(expresses.filter((run) => run.express!.special)).toHaveLength(4);
    expect(new Set(premium.map((run) => run.stops.at(-1)!.station.id))).toEqual(
      new Set(['misaki', 'yunomori-onsen']),
    );
    expect(new Set(expresses.map((run) => run.formation!.facilities.join())).size).toBe(6);
    expect(expresses.find((run) => run.key === '1011')!.express!.names.en).toBe('Minamo 11');
  },
);

test('run times follow distance', () => {
  const speeds = runsOn(THURSDAY).flatMap((run) =>
    run.pattern.hops.map(({ crossings }, call) => {
      const meters = crossings.reduce((sum, { gap }) => sum + metersBetween(gap.from, gap.to), 0);
      return (3.6 * meters) / (arrival(run, call + 1) - departure(run, call));
    }),
  );
  expect(speeds.filter((kmPerHour) => !(kmPerHour > 35 && kmPerHour < 95))).toEqual([]);
});

test('no train overtakes another between two stations', () => {
  const passages = new Map<string, [number, number][]>();
  for (const run of runsOn(THURSDAY)) {
    for (const [call, { crossings }] of run.pattern.hops.entries()) {
      const lengths = crossings.map(({ gap }) => metersBetween(gap.from, gap.to));
      const pace = (arrival(run, call + 1) - departure(run, call)) / lengths.reduce((a, b) => a + b);
      let time = departure(run, call);
      for (const [index, { gap, way }] of crossings.entries()) {
        const key = `${gap.from.id} ${gap.to.id} ${way}`;
        if (!passages.has(key)) passages.set(key, []);
        passages.get(key)!.push([time, (time += lengths[index] * pace)]);
      }
    }
  }
  const overtaking = [...passages].filter(([, times]) =>
    times.sort((a, b) => a[0] - b[0]).some(([, leave], index) => index > 0 && leave <= times[index - 1][1]),
  );
  expect(passages.size).toBe(2 * network.ownLines.flatMap((line) => line.gaps).length);
  expect(overtaking.map(([key]) => key)).toEqual([]);
});

test('four partner lines and three bus operators connect with the railway', () => {
  const buses = network.lines.filter((line) => line.role === 'bus');
  expect(network.lines.filter((line) => line.role === 'partner').map((line) => line.id)).toEqual([
    'metro:tozai',
    'nagisa:nagisa',
    'yamabiko:satoyama',
    'bayside:wangan',
  ]);
  expect(Math.round(metersBetween(station('sakuradai'), station('metro:sakura-koen')))).toBe(350);
  expect(new Set(buses.map((line) => line.operator.en)).size).toBe(3);
  expect(network.stations.filter((each) => each.mode === 'bus').length).toBeGreaterThanOrEqual(150);
});
