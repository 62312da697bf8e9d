import moment from 'moment-timezone';
import { expect, test } from 'vitest';
import { wallHalfHours } from '../devices';
import { dueQuietEnds } from './quietRepeats';

const NEW_YORK = { format: (instant: number) => moment.tz(instant, 'America/New_York').format() };

function endsBetween(done: string, now: string): number[] {
  const [from, to] = [done, now].map((time) => wallHalfHours(NEW_YORK, Date.parse(time)));
  return dueQuietEnds(0, from, to).ends.map((halfHour) => halfHour / 2);
}

test('N5: quiet hours that end in the hour that the clocks skip end right after it', () => {
  expect(endsBetween('2027-03-14T01:59:00-05:00', '2027-03-14T03:00:00-04:00')).toEqual([2, 2.5, 3]);
});

test('N5: quiet hours that end in the hour that the clocks repeat end only once', () => {
  expect(endsBetween('2027-11-07T01:30:00-04:00', '2027-11-07T01:30:00-05:00')).toEqual([]);
  expect(endsBetween('2027-11-07T01:30:00-04:00', '2027-11-07T02:00:00-05:00')).toEqual([2]);
});

test('N5: however late the job runs, no time of day comes twice', () => {
  expect(endsBetween('2027-01-07T22:00:00-05:00', '2027-01-10T08:00:00-05:00')).toEqual([22.5, 23, 23.5]);
});
