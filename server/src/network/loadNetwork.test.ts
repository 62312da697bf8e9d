import { catalogSchema } from '@noriba/contract/schemas';
import moment from 'moment-timezone';
import { describe, expect, test } from 'vitest';
import { feedOf, loadFiles, networkOf, smallNetwork, smallNetworkFiles } from '../../../test/support/gtfs';
import { buildCatalog, loadNetwork, requireLine, requireStation, requireTimetable } from '.';

const { feeds } = smallNetworkFiles();
const ids = (items: readonly { id: string }[]) => items.map(({ id }) => id);

describe('a folder without operator.json', () => {
  test('rail routes become lines with positions and boards, and bus routes bus lines', async () => {
    const network = await networkOf({
      routes: {
        tram: { route_type: 0 },
        suburban: { route_type: 109 },
        bus: { route_type: 700 },
        unused: {},
      },
      trips: [
        { id: '1', route: 'tram', calls: 'a 8:00, b 8:05' },
        { id: '2', route: 'suburban', calls: 'b 8:00, c 8:05' },
        { id: '3', route: 'bus', calls: 'c 8:00, d 8:05' },
      ],
    });
    const catalog = catalogSchema.parse(buildCatalog(network, 'en'));
    expect(catalog.operator.name).toBe('Small Railway');
    expect(catalog.lines).toMatchObject([
      { id: 'tram', hasPosition: true },
      { id: 'suburban', hasPosition: true },
    ]);
    expect(ids(catalog.stations.filter((station) => station.hasDepartureBoard))).toEqual(['a', 'b', 'c']);
    expect([ids(catalog.busLines), ids(catalog.busStops)]).toEqual([['bus'], ['d']]);
  });

  test("the only railway among several feeds is the operator's, and the others' ids take a prefix", async () => {
    const network = await loadFiles({
      feeds: { 'bus.zip': feeds['bus.zip'], 'metro.zip': feeds['metro.zip'] },
    });
    expect(network.lines.map(({ id, role }) => [id, role])).toEqual([
      ['cross', 'own'],
      ['bus:uptown', 'bus'],
    ]);
  });

  test('between two railways, the message says what to write', async () => {
    await expect(loadFiles({ feeds })).rejects.toThrow(/say in operator.json .*"file":"rail.zip","role":"/);
  });

  test('a folder that is missing or has no zip is refused', async () => {
    await expect(loadNetwork('no-such-folder')).rejects.toThrow('no-such-folder: expected a folder');
    await expect(loadFiles({ feeds: {} })).rejects.toThrow('holds no GTFS zip');
  });

  test('a feed in another time zone is refused', async () => {
    const trips = [{ id: 't', route: 'r', calls: 'a 8:00, b 8:05' }];
    const bus = feedOf({
      trips,
      routes: { r: { route_type: 3 } },
      agency: { agency_timezone: 'Asia/Taipei' },
    });
    await expect(loadFiles({ feeds: { 'rail.zip': feedOf({ trips }), 'bus.zip': bus } })).rejects.toThrow(
      'bus.zip: its agency_timezone is Asia/Taipei',
    );
  });
});

describe('a mistake in operator.json names its path and what would be right', () => {
  const line = { id: 'main', routes: ['main-local'] };
  test.each([
    [
      'lines[0]: "colour" is unknown; expected one of id, name, code, color,',
      { lines: [{ ...line, colour: 'red' }] },
    ],
    [
      'lines[0].color: expected a colour such as "#1565C0" (it is "red")',
      { lines: [{ ...line, color: 'red' }] },
    ],
    ['lines[0].id: expected string, but it is missing', { lines: [{ routes: ['swift'] }] }],
    ['lines[0]: expected "stations", "routes" or both', { lines: [{ id: 'main' }] }],
    ['lines[1].id: "main" is there twice', { lines: [line, line] }],
    [
      'lines[0].routes[0]: no route has the id "cross"; did you mean "metro:cross"?',
      { lines: [{ ...line, routes: ['cross'] }] },
    ],
    [
      'lines[0].stations: route "main-local" runs from "central" to "park"',
      { lines: [{ ...line, stations: ['central', 'cape'] }] },
    ],
    [
      'lines[0].stationCodes: expected one for each of "stations"',
      { lines: [{ ...line, stationCodes: ['M01'] }] },
    ],
    [
      'lines[0]: expected stations and routes of one feed',
      { lines: [{ id: 'x', stations: ['park', 'metro:west'] }] },
    ],
    ['lines[0].id: route "bay-local" is a line by itself', { lines: [{ ...line, id: 'bay-local' }] }],
    ['boards[0]: no station has the id "中央"; did you mean "central"?', { boards: ['中央'] }],
    ['name: expected a text, or { "en": "…", "ja": "…" }', { name: { en: 'Rail' } }],
    ['feeds[0].role: expected one of "own"|"partner"|"bus"', { feeds: [{ file: 'rail.zip', role: 'mine' }] }],
    [
      'feeds[0].file: there is no "gtfs.zip"; the folder has bus.zip,',
      { feeds: [{ file: 'gtfs.zip', role: 'own' }] },
    ],
    [
      'feeds: expected exactly one feed with the role "own"',
      { feeds: [{ file: 'rail.zip', role: 'partner' }] },
    ],
    ['serviceTypes[0].name: expected a name', { serviceTypes: [{ id: 'semi' }] }],
    [
      'serviceTypes[0].formation: no formation has the id "x"',
      { serviceTypes: [{ id: 'local', formation: 'x' }] },
    ],
    [
      'express.reservationUrl: expected no placeholders but {trainNo}',
      { express: { reservationUrl: 'https://t.example/{train}' } },
    ],
    [
      'links[0].url: expected an address that starts with https://',
      { links: [{ id: 'x', name: 'X', url: 'javascript:go()' }] },
    ],
  ])('%s', async (message, mistake) => {
    const files = smallNetworkFiles();
    await expect(
      loadFiles({ ...files, operator: JSON.stringify({ ...files.operator, ...mistake }) }),
    ).rejects.toThrow(`operator.json, ${message}`);
  });

  test('or its line, if it is no JSON', async () => {
    const operator = '{\n  "name": "Rail"\n  "boards": []\n}';
    await expect(loadFiles({ feeds, operator })).rejects.toThrow(
      'operator.json, line 3: it is not valid JSON',
    );
  });
});

describe('the catalog', () => {
  test('follows the language, with one version', async () => {
    const network = await smallNetwork();
    const [english, japanese] = [buildCatalog(network, 'en'), buildCatalog(network, 'ja')];
    expect([english.lines[0].name, japanese.lines[0].name]).toEqual(['Main Line', '本線']);
    expect(japanese.version).toBe(english.version);
    expect(english.partnerLines).toMatchObject([
      { id: 'metro:cross', operator: { en: 'Metro' }, hasPosition: false },
    ]);
    expect(english.express).toMatchObject({
      hasPremium: true,
      stationIds: ['central', 'junction', 'hill', 'cape', 'harbor'],
    });
  });

  test('L2: its version changes with the network, and only then', async () => {
    const files = smallNetworkFiles();
    const { version } = await smallNetwork();
    expect((await loadFiles(files)).version).toBe(version);
    expect((await loadFiles({ ...files, operator: { ...files.operator, boards: [] } })).version).not.toBe(
      version,
    );
  });

  test.each([
    ['Asia/Tokyo', -540, -540],
    ['America/New_York', 300, 240],
  ])('carries the rules of %s', async (name, winter, summer) => {
    const network = await networkOf({
      agency: { agency_timezone: name },
      trips: [{ id: 't', route: 'r', calls: 'a 8:00, b 8:05' }],
    });
    const zone = new moment.tz.Zone(buildCatalog(network, 'en').operator.zoneRules);
    expect([zone.name, zone.utcOffset(Date.UTC(2027, 0)), zone.utcOffset(Date.UTC(2027, 6))]).toEqual([
      name,
      winter,
      summer,
    ]);
  });
});

test('an unknown station or line is a 404', async () => {
  const network = await smallNetwork();
  expect([requireStation(network, 'park').id, requireLine(network, 'bay').id]).toEqual(['park', 'bay']);
  expect(() => requireStation(network, 'bay')).toThrow(expect.objectContaining({ status: 404 }));
  expect(() => requireLine(network, 'park')).toThrow(expect.objectContaining({ status: 404 }));
});

test("the timetable ends when its last day's last train arrives", async () => {
  const network = await smallNetwork();
  expect(() => requireTimetable(network, Date.parse('2028-01-01T00:15:00+09:00'))).not.toThrow();
  expect(() => requireTimetable(network, Date.parse('2028-01-01T00:16:00+09:00'))).toThrow(
    expect.objectContaining({
      status: 422,
      code: 'timetableEnded',
      message: expect.stringContaining('31 December 2027'),
    }),
  );
});
