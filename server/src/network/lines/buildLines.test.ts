import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { feedOf, inspectFiles, networkOf, smallNetwork, type TripSpec } from '../../../../test/support/gtfs';
import { gapsBetween, type Line, type Network } from '..';

/** Each letter is a station. */
function trip(letters: string, more: Partial<TripSpec> = {}): TripSpec {
  return {
    id: letters,
    route: 'r',
    calls: [...letters].map((stop, call) => `${stop} 8:${10 + call}`).join(),
    ...more,
  };
}

/** Stations where the letters stand, with north at the top. */
function map(...rows: string[]) {
  const places = rows.flatMap((row, south) =>
    [...row].map((id, east) => [id, { stop_lat: 35 - south * 0.01, stop_lon: 139 + east * 0.012 }] as const),
  );
  return Object.fromEntries(places.filter(([id]) => id !== ' '));
}

const orderOf = (line: Line) => line.stations.map(({ id }) => id).join('');
const spell = (gaps: Line['gaps']) => gaps.map(({ from, to }) => from.id + to.id).join(' ');
const hopsOf = (network: Network, key: string) =>
  network.runsByKey
    .get(key)![0]
    .pattern.hops.map(
      ({ line, way, crossings }) => `${line.id} ${way} ${spell(crossings.map(({ gap }) => gap))}`,
    );
const lineOf = async (stops: ReturnType<typeof map>, trips: TripSpec[]) =>
  (await networkOf({ stops, trips })).lines[0];

describe('a line from its trips', () => {
  test('skip-stop trips add no gaps, and cross those that they pass', async () => {
    const network = await networkOf({ stops: map('abcde'), trips: [trip('ae'), trip('abcde'), trip('eca')] });
    expect(spell(network.lines[0].gaps)).toBe('ab bc cd de');
    expect(hopsOf(network, 'eca')).toEqual(['r up de cd', 'r up bc ab']);
  });

  test('trains that take turns at skipping give one straight line, whatever they skip', async () => {
    const middle = fc.subarray([...'bcdefgh']).map((stops) => `a${stops.join('')}i`);
    await fc.assert(
      fc.asyncProperty(fc.uniqueArray(middle, { minLength: 1, maxLength: 5 }), async (patterns) => {
        const line = await lineOf(
          map('abcdefghi'),
          patterns.map((letters) => trip(letters)),
        );
        expect(orderOf(line)).toBe([...new Set(patterns.join(''))].sort().join(''));
        expect(line.gaps).toHaveLength(line.stations.length - 1);
      }),
      { numRuns: 60 },
    );
  });

  test('a branch follows the trunk in one piece, and both ends are signed', async () => {
    const line = await lineOf(map('abcde', '  x', '  y'), [
      trip('yxcba'),
      trip('abcde'),
      trip('abcde', { id: 'more' }),
    ]);
    expect([orderOf(line), spell(line.gaps)]).toEqual(['abcdexy', 'ab bc cd de cx xy']);
    expect([line.towards.down.en, line.towards.up.en]).toEqual(['E / Y', 'A']);
  });

  test('a branch whose trains all pass the junction still leaves from it', async () => {
    const line = await lineOf(map('a b c d e', '     x', '     y'), [trip('abcde'), trip('axy')]);
    expect(spell(line.gaps)).toBe('ab bc cd de cx xy');
  });

  test('trips that cover it in pieces are joined end to end', async () => {
    expect(orderOf(await lineOf(map('abcdefg'), [trip('cde'), trip('gfe'), trip('abc'), trip('edc')]))).toBe(
      'abcdefg',
    );
  });

  test('a loop closes, and a train that skips stops keeps going round', async () => {
    const network = await networkOf({
      stops: map('abc', 'fed'),
      trips: [trip('abcdefa'), trip('afedcba'), trip('abc'), trip('aefa')],
    });
    const [line] = network.lines;
    expect(spell(line.gaps)).toBe('ab bc cd de ef fa');
    expect([line.towards.down.en, line.towards.up.en]).toEqual(['A (clockwise)', 'A (anticlockwise)']);
    expect(hopsOf(network, 'aefa')).toEqual(['r down ab bc cd de', 'r down ef', 'r down fa']);
    expect(spell(gapsBetween(line, line.stations[1], line.stations[5]))).toBe('ab fa');
  });

  test('down is direction 0', async () => {
    expect(
      orderOf(await lineOf(map('abc'), [trip('abc', { direction: 1 }), trip('cb', { direction: 0 })])),
    ).toBe('cba');
  });

  test('without direction_id, a revision that changes the longest trip does not turn it round', async () => {
    expect(orderOf(await lineOf(map('abcd'), [trip('abcd'), trip('cba')]))).toBe('abcd');
    expect(orderOf(await lineOf(map('abcd'), [trip('dcba'), trip('abc')]))).toBe('abcd');
  });

  test("a tram's two stops of one name are one station", async () => {
    const stops = { ...map('abc'), x: { stop_name: 'B', stop_lat: 35.0002, stop_lon: 139.012 } };
    const network = await networkOf({ stops, trips: [trip('abc'), trip('cxa')] });
    expect(orderOf(network.lines[0])).toBe('abc');
    expect(network.stopById.get('x')?.station.id).toBe('b');
  });

  test('a bus route without direction_id has two ways, though they share no stop', async () => {
    const network = await networkOf({
      stops: map('abc', 'zyx'),
      routes: { r: { route_type: 3 } },
      trips: [trip('abc'), trip('xyz')],
    });
    expect([hopsOf(network, 'abc')[0], hopsOf(network, 'xyz')[0]]).toEqual(['r down ', 'r up ']);
    expect(network.lines[0]).toMatchObject({
      role: 'bus',
      gaps: [],
      towards: { down: { en: 'C' }, up: { en: 'Z' } },
    });
  });

  test('names and badges tell lines apart', async () => {
    const routes = {
      red: { route_short_name: 'Red', route_long_name: 'A - B' },
      hudson: {},
      harlem: {},
      one: { route_short_name: 'L1', route_long_name: 'Local' },
      two: { route_short_name: 'L2', route_long_name: 'Local' },
    };
    const { lines } = await networkOf({
      routes,
      trips: Object.keys(routes).map((route) => trip('ab', { id: route, route })),
    });
    expect(lines.map(({ code, names }) => `${code} ${names.en}`)).toEqual([
      'R Red',
      'H Hudson',
      'HA Harlem',
      'L1 Local (L1)',
      'L2 Local (L2)',
    ]);
  });

  test('station numbers come from stop_code', async () => {
    const { lines } = await networkOf({
      stops: { a: { stop_code: 'K01' }, b: { stop_code: 'K02' } },
      trips: [trip('ab')],
    });
    expect(lines[0]).toMatchObject({ code: 'K', stationCodes: ['K01', 'K02'] });
  });
});

describe('lines from operator.json', () => {
  test('routes that are service types become one line', async () => {
    const trips = [trip('abcd', { route: 'local' }), trip('ace', { route: 'bullet' })];
    const network = await networkOf(
      { stops: map('abcde'), trips },
      { lines: [{ id: 'main', name: 'Main', routes: ['local', 'bullet'] }] },
    );
    expect(network.lines.map(orderOf)).toEqual(['abcde']);
    expect(hopsOf(network, 'ace')).toEqual(['main down ab bc', 'main down cd de']);
    expect(
      network.runs.map(({ type }) => network.serviceTypes.find(({ id }) => id === type)?.names.en),
    ).toEqual(['Local', 'Bullet']);
  });

  test('a train crosses several lines between two calls', async () => {
    const network = await smallNetwork();
    const [hop] = network.runsByKey.get('2001')![0].pattern.hops;
    expect(hop.crossings.map(({ gap }) => gap.line.id)).toEqual(['main', 'main', 'bay', 'bay']);
    expect(network.routeById.get('gull')?.lines.map(({ id }) => id)).toEqual(['main', 'bay']);
  });

  test("on shared track a train is on its route's line, or else on the one that it stays on", async () => {
    const network = await networkOf(
      { stops: map('abcd', '  x'), trips: [trip('abc', { route: 'own' }), trip('abcx', { route: 'free' })] },
      {
        lines: [
          { id: 'main', stations: [...'abcd'] },
          { id: 'side', stations: [...'abcx'], routes: ['own'] },
        ],
      },
    );
    expect(hopsOf(network, 'abc')).toEqual(['side down ab', 'side down bc']);
    expect(hopsOf(network, 'abcx')).toEqual(['side down ab', 'side down bc', 'side down cx']);
  });

  test('a loop is written with its first station again', async () => {
    const { lines } = await networkOf(
      { stops: map('ab', 'dc'), trips: [trip('cdab')] },
      { lines: [{ id: 'ring', stations: [...'abcda'] }] },
    );
    expect([orderOf(lines[0]), spell(lines[0].gaps)]).toEqual(['abcd', 'ab bc cd da']);
  });

  test('a route that fits no line is one by itself, and the operator is told', async () => {
    const { network, notes } = await inspectFiles({
      feeds: { 'gtfs.zip': feedOf({ trips: [trip('ab'), trip('bx', { route: 'spur' })] }) },
      operator: { lines: [{ id: 'main', routes: ['r'] }] },
    });
    expect(network.ownLines.map(({ id }) => id)).toEqual(['main', 'spur']);
    expect(notes).toEqual([expect.stringContaining('route "spur" runs from "b" to "x"')]);
  });
});
