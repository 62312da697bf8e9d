import packed from 'moment-timezone/data/packed/latest.json';
import { formatsFor } from '@/i18n/formats';
import { neighbouringSearches, repeatedSearch } from './searches';

const zoneRules = packed.zones.find((rules) => rules.startsWith('Asia/Tokyo|'));
const formats = formatsFor('en', { timeZone: 'Asia/Tokyo', zoneRules });
const january = (dayAndTime: string) => `2027-01-${dayAndTime.replace(' ', 'T')}:00+09:00`;
const now = Date.parse(january('07 08:14')) + 20_000;

const neighbours = (by, at: string) =>
  neighbouringSearches(
    { dep: 'a', arr: 'b', by, at: january(at), facilities: ['wifi'] },
    { now, lastDate: '2027-01-21' },
    formats,
  );

test.each([
  ['departure', '07 08:14', null, '08 00:00'],
  ['departure', '07 09:00', '07 08:14', '08 00:00'],
  ['departure', '08 00:00', '07 21:00', '09 00:00'],
  ['departure', '21 12:00', '21 09:00', null],
  ['arrival', '07 05:00', null, '07 11:14'],
  ['arrival', '08 23:00', '07 23:59', '09 02:00'],
  ['arrival', '21 22:00', '20 23:59', '21 23:59'],
  ['arrival', '21 23:59', '20 23:59', null],
])('by %s at %s, earlier is %s and later is %s', (by, at, ...expected) => {
  const { earlier, later } = neighbours(by, at);
  expect([earlier && earlier.at, later && later.at]).toEqual(expected.map((time) => time && january(time)));
});

test('E4: facility filters stay within a date, and are cleared with a move to another', () => {
  expect(neighbours('departure', '07 15:00')).toMatchObject({
    earlier: { facilities: ['wifi'] },
    later: { facilities: [] },
  });
});

test.each([
  ['08:14', '07', '07 08:14'],
  ['08:13', '07', '08 08:13'],
  ['00:10', '07', '08 00:10'],
  ['06:00', '12', '12 06:00'],
])('a frequent search for %s, with day %s chosen, looks at %s', (time, day, at) => {
  const saved = { depStationId: 'a', arrStationId: 'b', time };
  expect(repeatedSearch(saved, `2027-01-${day}`, now, formats).at).toBe(january(at));
});
