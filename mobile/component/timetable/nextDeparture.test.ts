import { currentDayKind, nextDeparture } from './nextDeparture';

const holidays = ['2027-01-09', '2027-01-10'];
const hours = [
  [5, 10, 40],
  [23, 50],
  [24, 20],
].map(([hour, ...minutes]) => ({ hour, departures: minutes.map((minute) => ({ minute })) }));
const next = (day, date, hour, minute) =>
  nextDeparture({ day, holidays, hours }, { date, minutes: hour * 60 + minute });

test('the next departure is the first that has not left', () => {
  expect(next('weekday', '2027-01-07', 5, 40)).toEqual({ row: 0, column: 1, isNext: true });
  expect(next('weekday', '2027-01-07', 23, 55)).toEqual({ row: 2, column: 0, isNext: true });
});

test("T3: after midnight it is yesterday's last train, and then today's first", () => {
  expect(next('weekday', '2027-01-08', 0, 10)).toEqual({ row: 2, column: 0, isNext: true });
  expect(next('weekday', '2027-01-08', 0, 30)).toEqual({ row: 0, column: 0, isNext: true });
});

test("T4: Friday night's last trains belong to the weekday timetable", () => {
  expect(currentDayKind(holidays, { date: '2027-01-09', minutes: 10 })).toBe('weekday');
  expect(currentDayKind(holidays, { date: '2027-01-09', minutes: 300 })).toBe('holiday');
  expect(next('weekday', '2027-01-09', 0, 10)).toEqual({ row: 2, column: 0, isNext: true });
  expect(next('weekday', '2027-01-09', 5, 0)).toEqual({ row: 0, column: 0, isNext: false });
});
