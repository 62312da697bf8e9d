import { expect, test } from 'vitest';
import { smallNetwork } from '../../test/support/gtfs';
import { defaultStartTime } from './startTime';

test.each([
  ['while trains run, the real time', '2027-01-07T14:03:20+09:00', '2027-01-07T14:03:20+09:00'],
  ['at night, 08:10', '2027-01-07T02:30:00+09:00', '2027-01-07T08:10:00+09:00'],
  ['as the last trains come in, 08:10', '2027-01-07T00:10:00+09:00', '2027-01-07T08:10:00+09:00'],
  [
    'after the timetable, the same weekday within it',
    '2029-03-06T14:00:00+09:00',
    '2027-06-29T08:10:00+09:00',
  ],
])('the clock starts at: %s', async (_case, now, start) => {
  const network = await smallNetwork();
  expect(network.calendar.format(defaultStartTime(network, Date.parse(now)))).toBe(start);
});
