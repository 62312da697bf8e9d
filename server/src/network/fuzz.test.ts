import { catalogSchema } from '@noriba/contract/schemas';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { feedOf, loadFiles, networkOf, zipOf, type NetworkFiles } from '../../../test/support/gtfs';
import { buildCatalog, NetworkError, type Network } from '.';

const feed = feedOf({
  stops: { a: { location_type: 1 }, a1: { parent_station: 'a', platform_code: 1 } },
  routes: { main: { route_color: '1565C0', route_short_name: 'M' }, bus: { route_type: 3 } },
  trips: [
    { id: '1', route: 'main', number: '7', direction: 0, block: 'x', calls: 'a1 8:00, b, c 8:10' },
    {
      id: '2',
      route: 'side',
      number: '7',
      block: 'x',
      service: 'weekday',
      calls: 'c 8:12, d 8:15 pass, e 8:20',
    },
    { id: '3', route: 'bus', calls: 'e 23:50, f 24:10' },
  ],
  tables: {
    'frequencies.txt': 'trip_id,start_time,end_time,headway_secs\n3,8:00,9:00,1200\n',
    'transfers.txt':
      'from_stop_id,to_stop_id,transfer_type,min_transfer_time,from_trip_id,to_trip_id\nc,c,2,60,,\n,,4,,1,2\n',
    'translations.txt': 'trans_id,lang,translation\nB,ja-Hrkt,びー\n',
  },
});

const operator = {
  name: { en: 'Rail', ja: '鉄道' },
  feeds: [{ file: 'gtfs.zip', role: 'own' }],
  lines: [
    {
      id: 'm',
      code: 'M',
      color: '#1565C0',
      stations: ['a', 'b', 'c'],
      stationCodes: ['1', '2', '3'],
      routes: ['main'],
    },
    { id: 's', routes: ['side'], positions: false },
  ],
  boards: ['a'],
  serviceTypes: [{ id: 'semi', name: 'Semi', routes: ['side'], formation: 'f' }],
  formations: [{ id: 'f', cars: 4, facilities: ['wifi'], routes: ['main'] }],
  express: { windowDays: 7, services: [{ name: 'Swift', routes: ['main'], numberBase: 5 }] },
  links: [{ id: 'fares', name: 'Fares', url: 'https://rail.example' }],
};

const oddText = fc.oneof(
  fc.constantFrom(
    '',
    ' ',
    '"',
    ',',
    '\n',
    '\r',
    '\0',
    '0',
    '1',
    '2',
    '3',
    '-1',
    '1e9',
    '99999999999',
    '__proto__',
    '駅',
  ),
  fc.constantFrom(
    'a',
    'a1',
    'b',
    'c',
    'e',
    'f',
    'main',
    'side',
    'bus',
    'local',
    '0:00',
    '999:59:59',
    '00000000',
    '99991231',
  ),
  fc.string({ unit: 'grapheme', maxLength: 4 }),
);

/** What the rest of the server relies on. */
function expectSound(network: Network) {
  catalogSchema.parse(buildCatalog(network, 'ja'));
  const { calendar } = network;
  for (const line of network.lines) expect(new Set(line.stations).size).toBe(line.stations.length);
  for (const { stations, hops, mode } of network.patterns) {
    expect(hops).toHaveLength(stations.length - 1);
    if (mode === 'bus') continue;
    hops.forEach(({ crossings }, call) => {
      const ends = crossings.map(({ gap, way }) =>
        way === 'down' ? [gap.from.index, gap.to.index] : [gap.to.index, gap.from.index],
      );
      expect(ends).not.toEqual([]);
      expect([...ends.map(([from]) => from), stations[call + 1]]).toEqual([
        stations[call],
        ...ends.map(([, to]) => to),
      ]);
    });
  }
  for (const { pattern, offset, stops, type } of network.runs) {
    const times = stops.flatMap((_, call) => [
      pattern.arrivals[offset + call],
      pattern.departures[offset + call],
    ]);
    expect(times).toEqual(times.toSorted((a, b) => a - b));
    expect(network.serviceTypes.map(({ id }) => id)).toContain(type);
  }
  for (let day = calendar.firstDay; day < calendar.firstDay + 3; day++) {
    const keys = network.runs.filter((run) => calendar.runsOn(run.service, day)).map((run) => run.key);
    expect(new Set(keys).size).toBe(keys.length);
    expect(['weekday', 'holiday']).toContain(calendar.kindOf(day));
  }
}

async function expectSoundOrRefused(files: NetworkFiles) {
  await loadFiles(files).then(expectSound, (error) => {
    if (!(error instanceof NetworkError)) throw error;
  });
}

test('a feed with odd values loads soundly, or is refused with a message', async () => {
  const edits = fc.array(fc.tuple(fc.constantFrom(...Object.keys(feed)), fc.nat(), oddText), {
    minLength: 1,
    maxLength: 4,
  });
  await fc.assert(
    fc.asyncProperty(fc.noBias(edits), async (chosen) => {
      const tables = { ...feed };
      for (const [name, place, text] of chosen) {
        const pieces = tables[name].split(/([,\n])/);
        pieces[(place * 2) % (pieces.length + 1)] = text;
        tables[name] = pieces.join('');
      }
      await expectSoundOrRefused({ feeds: { 'gtfs.zip': tables } });
    }),
    { numRuns: 200 },
  );
});

test('so does a damaged zip', async () => {
  const zip = zipOf(feed);
  await fc.assert(
    fc.asyncProperty(fc.nat(zip.length - 1), fc.nat(255), async (place, byte) => {
      await expectSoundOrRefused({ feeds: { 'gtfs.zip': zip.with(place, byte) } });
    }),
    { numRuns: 150 },
  );
});

test('so does an operator.json with odd values', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.nat(65),
      fc.oneof(oddText, fc.jsonValue({ maxDepth: 1 }), fc.constant(undefined)),
      async (place, odd) => {
        let visited = 0;
        const text = JSON.stringify(operator, (_, value) => (visited++ === place ? odd : value)) ?? '';
        await expectSoundOrRefused({ feeds: { 'gtfs.zip': feed }, operator: text });
      },
    ),
    { numRuns: 200 },
  );
});

test('any tangle of trips makes sound lines and runs', async () => {
  const letters = [...'abcdefg'];
  const trip = fc.record({
    route: fc.constantFrom('r', 's'),
    stops: fc.array(fc.constantFrom(...letters), { minLength: 2, maxLength: 8 }).filter(([a, b]) => a !== b),
    hour: fc.integer({ min: 8, max: 10 }),
    number: fc.constantFrom('', '1', '2'),
    block: fc.constantFrom('', 'x'),
    direction: fc.constantFrom(undefined, 0, 1),
    service: fc.constantFrom('daily', 'weekday', 'holiday'),
  });
  const place = fc.record({ stop_lat: fc.nat(3), stop_lon: fc.nat(6) });
  await fc.assert(
    fc.asyncProperty(
      fc.array(trip, { minLength: 1, maxLength: 6 }),
      fc.record(Object.fromEntries(letters.map((id) => [id, place]))),
      fc.constantFrom(2, 3),
      async (drawn, stops, routeType) => {
        const trips = drawn.map((one, index) => ({
          ...one,
          id: `${index}`,
          calls: one.stops.map((stop, call) => `${stop} ${one.hour}:${10 + call * 7}`).join(),
        }));
        expectSound(await networkOf({ trips, stops, routes: { s: { route_type: routeType } } }));
      },
    ),
    { numRuns: 150 },
  );
});
