import { expect, test } from 'vitest';
import { loadFiles, networkOf, smallNetworkFiles } from '../../support/gtfs';
import { on7th, startRailway } from './support';

const SUBSTITUTE = { altLines: ['metro:cross'] };

const textsOf = (svg) => [...svg.matchAll(/<text[^>]*>([^<]*)<\/text>/g)].map(([, text]) => text);

test('R3, R4: a detour takes the substitute line, and its diagram gives the walk', async () => {
  const railway = await startRailway();
  await railway.suspend('park', 'river', SUBSTITUTE);

  const routes = await railway.detour('river', 'central');
  expect(routes).toMatchObject([
    {
      totalMin: 30,
      transfers: 1,
      legs: [
        { mode: 'walk', from: 'river', to: 'metro:east', minutes: 5, meters: 350 },
        { mode: 'rail', lineId: 'metro:cross', minutes: 14, waitMin: 0, substitute: true },
        { mode: 'walk', to: 'park', minutes: 3 },
        { mode: 'rail', lineName: 'Main Line', minutes: 5, waitMin: 3, substitute: false },
      ],
    },
  ]);
  const diagram = await railway.get(routes[0].diagramUrl);
  expect(diagram.headers.get('content-type')).toContain('image/svg+xml');
  expect(textsOf(diagram.body)).toEqual(expect.arrayContaining(['River', 'East', '350 m · 5 min walk']));

  const [inJapanese] = await railway.detour('river', 'central', 'ja');
  expect(textsOf((await railway.get(inJapanese.diagramUrl)).body)).toEqual(
    expect.arrayContaining(['川原', '350m・徒歩5分']),
  );
});

test('R4: without alternative transport there is no mark and no diagram', async () => {
  const railway = await startRailway();
  await railway.suspend('park', 'river');
  expect(await railway.detour('park', 'river')).toMatchObject([
    { totalMin: 22, diagramUrl: null, legs: [{}, { lineId: 'metro:cross', substitute: false }, {}] },
  ]);
});

test('R4: where no route needs the substitute line, the diagram shows the nearest way to it', async () => {
  const railway = await startRailway();
  await railway.suspend('park', 'river', SUBSTITUTE);
  expect((await railway.detour('cape', 'hill'))[0].diagramText).toMatch(/^River to East .* 350 m/);
  expect((await railway.detour('market', 'harbor'))[0].diagramUrl).toBeNull();
});

test('R1: a detour never waits for the section to reopen, and takes no bus', async () => {
  const railway = await startRailway();
  await railway.suspend('river', 'hill', { resumeEstimate: on7th('08:20') });
  expect(await railway.detour('river', 'hill')).toEqual([]);
  expect(await railway.detour('cape', 'bus:temple')).toEqual([]);
});

test.each([
  ['the next hour', '07:55', 20],
  ['the next hour with service', '02:00', 20],
  ['what is left of the service', '08:50', 90],
])('R3: the typical time is the median over %s, without the first wait', async (_, now, totalMin) => {
  const calls = ['a 08:00, b 08:10', 'a 08:20, b 08:55', 'a 08:40, b 09:00', 'a 09:05, b 10:35'];
  const network = await networkOf({
    trips: calls.map((each, index) => ({ id: `t${index}`, route: 'line', calls: each })),
  });
  const railway = await startRailway({ network, at: on7th(now) });
  expect(await railway.detour('a', 'b')).toMatchObject([{ totalMin }]);
});

test('names stay text in the diagram', async () => {
  const network = await loadFiles(smallNetworkFiles());
  network.stationById.get('river').names = { en: `<script>&"'\u0001`, ja: '川原' };
  const railway = await startRailway({ network });
  await railway.suspend('park', 'river', SUBSTITUTE);

  const { body } = await railway.get((await railway.detour('river', 'park'))[0].diagramUrl);
  expect(textsOf(body)).toContain('&#60;script&#62;&#38;&#34;&#39;');
  expect(body).not.toContain('<script');
});
