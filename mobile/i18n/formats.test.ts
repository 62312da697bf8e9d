import packed from 'moment-timezone/data/packed/latest.json';
import { formatsFor } from './formats';

const zoneRules = packed.zones.find((rules) => rules.startsWith('America/Los_Angeles|'));
const zone = { timeZone: 'America/Los_Angeles', zoneRules };
const [en, ja] = [formatsFor('en', zone), formatsFor('ja', zone)];

test("T1: times are shown in the operator's zone, in either language", () => {
  expect(en.dateTime('2027-01-08T00:52:00+09:00')).toBe('Thu 7 Jan, 7:52');
  expect(ja.dateTime('2027-01-07T15:52:00Z')).toBe('1月7日(木) 7:52');
  expect(en.date('2027-01-07')).toBe('Thu 7 Jan');
});

test('T1: a picked time is wall time there, on both daylight-saving days', () => {
  expect(en.instantAt('2027-03-14', '01:30')).toBe('2027-03-14T01:30:00-08:00');
  expect(en.instantAt('2027-03-14', '09:00')).toBe('2027-03-14T09:00:00-07:00');
  expect(en.instantAt('2027-11-07', '09:00')).toBe('2027-11-07T09:00:00-08:00');
});

test("a stamp from another day carries its date, so that it can't pass for today's", () => {
  const now = Date.parse('2027-01-07T08:14:00-08:00');
  expect(en.stamp('2027-01-07T07:00:00-08:00', now)).toBe('7:00');
  expect(en.stamp('2027-01-06T23:00:00-08:00', now)).toBe('Wed 6 Jan, 23:00');
  expect(['06', '07', '08', '09'].map((day) => en.day(`2027-01-${day}`, now))).toEqual([
    'Yesterday',
    'Today',
    'Tomorrow',
    'Sat 9 Jan',
  ]);
});

test('durations', () => {
  expect([34, 120, 62].map(en.duration)).toEqual(['34 min', '2 h', '1 h 02']);
  expect(ja.duration(102)).toBe('1時間42分');
});
