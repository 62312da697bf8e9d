import { DAY_MS, SECOND_MS } from '@noriba/contract';
import type { Calendar, Day, Instant } from './types';

export const DAY_SECONDS = DAY_MS / SECOND_MS;
const MAX_REMEMBERED_DAYS = 1024;

/** Remembers a function's answers, but not so many that requests for odd dates could fill the memory. */
export function rememberByDay<T>(compute: (day: Day) => T): (day: Day) => T {
  const answers = new Map<Day, T>();
  return (day) => {
    let answer = answers.get(day);
    if (answer === undefined) {
      if (answers.size >= MAX_REMEMBERED_DAYS) answers.clear();
      answer = compute(day);
      answers.set(day, answer);
    }
    return answer;
  };
}

/** As `YYYY-MM-DD`. */
export const dateOfDay: (day: Day) => string = rememberByDay(
  (day) => new Date(day * DAY_MS).toISOString().split('T')[0],
);

export function dayOfDate(date: string): Day {
  return Date.parse(date) / DAY_MS;
}

/** 0 for Monday to 6 for Sunday. */
export function weekdayOf(day: Day): number {
  return (((day + 3) % 7) + 7) % 7;
}

/** The instant of a timetable time, which may lie past 24:00. */
export function instantOf(calendar: Calendar, day: Day, seconds: number): Instant {
  return calendar.startOf(day) + seconds * SECOND_MS;
}
