import type { TrainPosition } from '@noriba/contract';
import { strandsOf } from './lineLayout';
import { markersByRow, rowKey } from './markers';

const NOW = Date.parse('2027-01-07T08:14:00+09:00');

/** From gaps such as `ab bc`. */
function lineOf(stations: string, track: string) {
  const gaps = track
    .split(' ')
    .map(([from, to]): [number, number] => [stations.indexOf(from), stations.indexOf(to)]);
  return { stationIds: [...stations], gaps };
}

function rowsOf(line: ReturnType<typeof lineOf>, ...trains: Partial<TrainPosition>[]) {
  const seen = { direction: 'x:down', atStationId: null, observedAt: new Date(NOW).toISOString() };
  return markersByRow(
    line,
    strandsOf(line),
    trains.map((train) => ({ ...seen, ...train }) as TrainPosition),
    NOW,
  );
}

test.each([
  ['a plain line', 'abc', 'ab bc', ['abc']],
  ['a loop', 'abc', 'ab bc ca', ['abca']],
  ['a branch that leaves', 'abcde', 'ab bc bd de', ['abc', 'bde']],
  ['a branch that joins', 'abcde', 'ab bc de eb', ['abc', 'deb']],
  ['a way round', 'abcde', 'ab bc cd be ed', ['abcd', 'bed']],
  ['a line that ends in a loop', 'abcd', 'ab bc cd db', ['abcdb']],
  ['a station without track', 'abc', 'ab', ['ab', 'c']],
])('B7: %s is drawn with every gap once', (_, stations, track, expected) => {
  const strands = strandsOf(lineOf(stations, track));
  expect(strands.map((strand) => strand.stations.map((index) => stations[index]).join(''))).toEqual(expected);
});

test('B7: a train at a junction stands on the branch that it will take', () => {
  const line = lineOf('abcde', 'ab bc bd de');
  const rows = rowsOf(
    line,
    { atStationId: 'b', nextStationId: 'e' },
    { atStationId: 'b', nextStationId: 'a', direction: 'x:up' },
  );
  expect([...rows.keys()]).toEqual([rowKey(1, 'station', 0), rowKey(0, 'station', 1)]);
});

test('B7: trains of both directions share the gap that closes a loop', () => {
  const rows = rowsOf(
    lineOf('abc', 'ab bc ca'),
    { betweenFrom: 'c', betweenTo: 'a' },
    { betweenFrom: 'a', betweenTo: 'c', direction: 'x:up' },
  );
  expect(rows.get(rowKey(0, 'gap', 2))?.map(({ way }) => way)).toEqual(['down', 'up']);
});

test('B6: a train is grey after 2 minutes, and gone after 10', () => {
  const trains = [120, 121, 600, 601].map((seconds) => ({
    atStationId: 'a',
    observedAt: new Date(NOW - seconds * 1000).toISOString(),
  }));
  const markers = rowsOf(lineOf('ab', 'ab'), ...trains).get(rowKey(0, 'station', 0));
  expect(markers?.map(({ lastSeenAt }) => lastSeenAt !== null)).toEqual([false, true, true]);
});
