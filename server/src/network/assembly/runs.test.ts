import { describe, expect, test } from 'vitest';
import { networkOf, smallNetwork, type TripSpec } from '../../../../test/support/gtfs';
import { dayOfDate, type Network } from '..';

const THURSDAY = dayOfDate('2027-01-07');
const SUNDAY = dayOfDate('2027-01-10');

const trip = (id: string, calls: string, more: Partial<TripSpec> = {}): TripSpec => ({
  id,
  route: 'r',
  calls,
  ...more,
});
const runsOn = ({ runs, calendar }: Network, day: number) =>
  runs
    .filter((run) => calendar.runsOn(run.service, day))
    .map((run) => `${run.key} ${run.stops.map(({ id }) => id).join('')}`)
    .sort();
const throughRuns = ({ runs }: Network) =>
  runs.flatMap((run) => run.continuesAs.map((next) => `${run.key}>${next.key}`));

describe('train numbers', () => {
  test('B9: trips that share a number are one run, and share the call where they meet', async () => {
    const { runs, runsByTripId } = await networkOf({
      trips: [
        trip('second', 'b 8:12 noAlight, c 8:20', { number: '7', route: 's' }),
        trip('first', 'a 8:00, b 8:10 noBoard', { number: '7' }),
      ],
    });
    const [{ pattern, parts }] = runs;
    expect(runs).toHaveLength(1);
    expect(parts.map(({ tripId, firstCall }) => [tripId, firstCall])).toEqual([
      ['first', 0],
      ['second', 1],
    ]);
    expect([pattern.arrivals[1] / 60, pattern.departures[1] / 60, pattern.access[1]]).toEqual([490, 492, 3]);
    expect(runsByTripId.get('second')?.[0]).toBe(runs[0]);
  });

  test('B9: a train that runs further on some dates is another run on those', async () => {
    const network = await networkOf({
      trips: [
        trip('first', 'a 8:00, b 8:10', { number: '7' }),
        trip('second', 'b 8:12, c 8:20', { number: '7', service: 'holiday' }),
      ],
    });
    expect([runsOn(network, THURSDAY), runsOn(network, SUNDAY)]).toEqual([['7 ab'], ['7 abc']]);
  });

  test('B9: without a number the trip id is the key, and is not shown', async () => {
    const { runs } = await networkOf({ trips: [trip('t', 'a 8:00, b 8:10')] });
    expect(runs[0]).toMatchObject({ key: 't', number: null });
  });

  test('two trains of one number have different keys, but only on the dates when both run', async () => {
    const network = await networkOf({
      trips: [
        trip('long', 'a 8:00, b 8:10, c 8:20', { number: '7', service: 'weekday' }),
        trip('short', 'b 18:00, c 18:10', { number: '7' }),
      ],
    });
    expect([runsOn(network, THURSDAY), runsOn(network, SUNDAY)]).toEqual([['7 abc', '7@b bc'], ['7 bc']]);
  });

  test('a name that many trips share is no train number', async () => {
    const network = await networkOf({
      trips: [
        trip('one', 'a 8:00, b 8:10', { number: 'Local' }),
        trip('two', 'b 8:12, c 8:20', { number: 'Local' }),
      ],
    });
    expect(runsOn(network, THURSDAY)).toEqual(['one ab', 'two bc']);
  });
});

describe('through running', () => {
  test('R2: a block continues onwards, and not where it turns back or waits long', async () => {
    const block = { block: '1' };
    const network = await networkOf({
      trips: [
        trip('in', 'a 8:00, b 8:10', block),
        trip('on', 'b 8:12, c 8:20', { ...block, route: 's' }),
        trip('back', 'c 8:25, b 8:33', { ...block, route: 's' }),
        trip('later', 'b 10:00, a 10:10', block),
      ],
    });
    expect(throughRuns(network)).toEqual(['in>on']);
  });

  test('a block may continue as different runs on different dates', async () => {
    const network = await networkOf({
      trips: [
        trip('in', 'a 8:00, b 8:10', { block: '1' }),
        trip('weekday', 'b 8:12, c 8:20', { block: '1', service: 'weekday' }),
        trip('holiday', 'b 8:14, c 8:22', { block: '1', service: 'holiday' }),
      ],
    });
    expect(throughRuns(network)).toEqual(['in>weekday', 'in>holiday']);
  });

  test('in-seat transfers overrule blocks', async () => {
    const network = await networkOf({
      trips: [
        trip('in', 'a 8:00, b 8:10', { block: '1' }),
        trip('on', 'b 8:12, c 8:20', { block: '1' }),
        trip('back', 'c 8:50, b 9:00'),
      ],
      tables: { 'transfers.txt': 'from_trip_id,to_trip_id,transfer_type\nin,on,5\non,back,4' },
    });
    expect(throughRuns(network)).toEqual(['on>back']);
  });
});

describe('kinds of train', () => {
  test('operator.json gives types, formations and the names of limited expresses', async () => {
    const { runsByKey } = await smallNetwork();
    const traitsOf = (key: string) =>
      runsByKey.get(key)!.map(({ type, formation, express }) => [type, formation?.cars, express])[0];
    expect(traitsOf('M0800D')).toEqual(['local', 4, null]);
    expect(traitsOf('R1')).toEqual(['rapid', undefined, null]);
    expect(traitsOf('3001')).toEqual([
      'limitedExpress',
      8,
      { names: { en: 'Aurora 1', ja: 'あかつき 1' }, premium: true, special: false },
    ]);
  });

  test.each([
    [{ route_long_name: '快速' }, 'Rapid'],
    [{ route_long_name: 'Limited Express Gull' }, 'Ltd. Exp.'],
    [{ route_long_name: 'Semi-Express' }, 'Semi-Express'],
    [{ route_type: 101 }, 'High-speed'],
    [{ route_long_name: 'Airport Express Line' }, 'Train'],
  ])('without it, a train of %o that skips a station is shown as %s', async (route, name) => {
    const { runs, serviceTypes } = await networkOf({
      routes: { r: {}, fast: route },
      trips: [trip('slow', 'a 8:00, b 8:10, c 8:20'), trip('fast', 'a 9:00, c 9:15', { route: 'fast' })],
    });
    expect(runs.map(({ type }) => serviceTypes.find(({ id }) => id === type)?.names.en)).toEqual([
      'Local',
      name,
    ]);
  });
});
