import type { Timetable, TimetableQuery } from '@noriba/contract';
import { timetableSchema } from '@noriba/contract/schemas';
import { expect, test } from 'vitest';
import { networkOf, smallNetwork } from '../../../test/support/gtfs';
import { jst, startRailway } from '../../../test/support/railway';
import { dayOfDate } from '../network';
import { timetableOf } from './timetables';

const small = await smallNetwork();
const fromCentral = { stopId: 'central', direction: 'main:down' };

const on = (date: string, query: TimetableQuery, network = small) =>
  timetableOf(network, query, dayOfDate(date));
const timesOf = ({ hours }: Timetable, type: string) =>
  hours.flatMap(({ hour, departures }) =>
    departures.filter((each) => each.type === type).map(({ minute }) => [hour, minute]),
  );

test('B2: without a direction, a stop gives the directions in which anything leaves', () => {
  expect(on('2027-01-07', { stopId: 'junction' })).toMatchObject({
    directions: ['main:down', 'main:up', 'bay:down'],
    direction: null,
    hours: [],
  });
  expect(on('2027-01-07', { stopId: 'cape' }).directions).toEqual(['main:up']);
  expect(() => on('2027-01-07', { stopId: 'cape', direction: 'main:down' })).toThrow('Nothing leaves Cape');
});

test("T4: weekday or holiday comes from the operator's calendar", () => {
  const holidayMonday = on('2027-01-11', fromCentral);
  expect(holidayMonday).toMatchObject({ day: 'holiday', date: '2027-01-11' });
  expect(holidayMonday.holidays.slice(0, 3)).toEqual(['2027-01-10', '2027-01-11', '2027-01-16']);
  expect(timesOf(holidayMonday, 'rapid')).toEqual([[9, 50]]);

  const nextWeekday = on('2027-01-09', { ...fromCentral, day: 'weekday' });
  expect(nextWeekday.date).toBe('2027-01-12');
  expect(timesOf(nextWeekday, 'rapid')).toEqual([[7, 50]]);
});

test('a kind of day that the calendar has no more of has no date', () => {
  expect(on('2027-12-30', { ...fromCentral, day: 'holiday' })).toMatchObject({ date: null, hours: [] });
});

test('an operator with one timetable for every day shows it for holidays too', async () => {
  const network = await networkOf({ trips: [{ id: 't', route: 'r', calls: 'a 7:05, b 7:10' }] });
  expect(
    timesOf(on('2027-01-07', { stopId: 'a', direction: 'r:down', day: 'holiday' }, network), 'local'),
  ).toEqual([[7, 5]]);
});

test('a bus stop has a timetable', () => {
  const { hours } = on('2027-01-07', { stopId: 'bus:school', direction: 'bus:uptown:down' });
  expect(hours[0]).toEqual({
    hour: 6,
    departures: [7, 37].map((minute) => ({ minute, type: 'bus', destinationId: 'bus:temple' })),
  });
});

test('T3: trains after midnight end their own day, which stays on show until they have run', async () => {
  const railway = await startRailway({ at: jst('00:05', 9) });
  const read = async () =>
    timetableSchema.parse(await railway.read('/timetables?stopId=hill&direction=main:down'));
  const friday = await read();
  expect(friday).toMatchObject({ day: 'weekday', date: '2027-01-08' });
  expect(friday.hours.at(-1)).toMatchObject({
    hour: 24,
    departures: [{ minute: 7, type: 'limitedExpress' }, { minute: 10 }],
  });
  await railway.moveTo(jst('04:00', 9));
  expect(await read()).toMatchObject({ day: 'holiday', date: '2027-01-09' });
});
