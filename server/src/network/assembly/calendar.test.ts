import fc from 'fast-check';
import moment from 'moment-timezone';
import { expect, test } from 'vitest';
import { csvOf, networkOf, smallNetwork } from '../../../../test/support/gtfs';
import { dateOfDay, dayOfDate, instantOf } from '..';

const trips = [{ id: 't', route: 'r', calls: 'a 8:00, b 8:10' }];
const calendarIn = async (zone: string) =>
  (await networkOf({ agency: { agency_timezone: zone }, trips })).calendar;

test.each([
  ['2027-03-14', 8, '2027-03-14T08:00:00-07:00'],
  ['2027-03-14', 1, '2027-03-14T00:00:00-08:00'],
  ['2027-03-13', 27, '2027-03-14T04:00:00-07:00'],
  ['2027-11-07', 8, '2027-11-07T08:00:00-08:00'],
  ['2027-11-07', 0, '2027-11-07T01:00:00-07:00'],
  ['2027-11-06', 26, '2027-11-07T01:00:00-08:00'],
])('T3: around a change of the clocks, %s at hour %i is %s', async (date, hour, expected) => {
  const calendar = await calendarIn('America/Los_Angeles');
  expect(calendar.format(instantOf(calendar, dayOfDate(date), hour * 3600))).toBe(expected);
});

test.each(['Asia/Tokyo', 'America/St_Johns', 'Europe/London', 'Pacific/Chatham'])(
  'T1: instants are told in %s',
  async (zone) => {
    const calendar = await calendarIn(zone);
    fc.assert(
      fc.property(fc.integer({ min: Date.UTC(2015, 0), max: Date.UTC(2045, 0) }), (instant) => {
        const expected = moment.tz(instant, zone).format('YYYY-MM-DDTHH:mm:ssZ');
        expect([calendar.format(instant), dateOfDay(calendar.dayAt(instant))]).toEqual([
          expected,
          expected.slice(0, 10),
        ]);
      }),
    );
  },
);

test('T4: a Monday with the holiday services is a holiday', async () => {
  const { calendar } = await smallNetwork();
  const kinds = ['08', '09', '10', '11', '12'].map((day) => calendar.kindOf(dayOfDate(`2027-01-${day}`)));
  expect(kinds).toEqual(['weekday', 'holiday', 'holiday', 'holiday', 'weekday']);
});

test('T4: where every date has its own services, their departures tell the kind', async () => {
  // From Monday 4 January, with a holiday on a Wednesday and a working Saturday.
  const kinds = [...'wwwwwhhwwhwwhhwwwwwwhwwwwwhh'];
  const first = dayOfDate('2027-01-04');
  const { calendar } = await networkOf({
    trips: kinds.flatMap((kind, day) =>
      (kind === 'w' ? [7, 8, 9] : [9, 11]).map((hour) => ({
        id: `${day}-${hour}`,
        route: 'r',
        service: `s${day}`,
        calls: `a ${hour}:00, b ${hour}:10`,
      })),
    ),
    tables: {
      'calendar_dates.txt': csvOf(
        kinds.map((_, day) => ({ service_id: `s${day}`, date: dateOfDay(first + day), exception_type: 1 })),
      ),
    },
  });
  expect(kinds.map((_, day) => calendar.kindOf(first + day)[0])).toEqual(kinds);
});

test('an open-ended calendar runs through this century, and on no day outside it', async () => {
  const header = 'service_id,monday,tuesday,wednesday,thursday,friday,saturday,sunday,start_date,end_date';
  const { calendar } = await networkOf({
    trips,
    tables: { 'calendar.txt': `${header}\ndaily,1,1,1,1,1,1,1,19700101,99991231` },
  });
  const { firstDay, lastDay } = calendar;
  expect([firstDay, lastDay].map(dateOfDay)).toEqual(['2000-01-01', '2099-12-31']);
  expect([firstDay - 1, firstDay, lastDay, lastDay + 1].map((day) => calendar.runsOn(0, day))).toEqual([
    false,
    true,
    true,
    false,
  ]);
});
