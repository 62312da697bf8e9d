import holidayJp from '@holiday-jp/holiday_jp';
import { DAY_KINDS, DAY_MS } from '@noriba/contract';
import type { Row } from './archive';

const [FIRST_DATE, LAST_DATE] = ['2026-01-01', '2036-12-31'];
const DAYS_OF_WEEK = ['monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday', 'sunday'];
/** Not public holidays, but Japanese railways run their holiday timetable over the New Year. */
const NEW_YEAR = ['12-30', '12-31', '01-02', '01-03'];

const gtfsDate = (date: string): string => date.replaceAll('-', '');

export const VALIDITY = { start: gtfsDate(FIRST_DATE), end: gtfsDate(LAST_DATE) };

function holidaysInTheWeek(): string[] {
  const dates: string[] = [];
  for (let time = Date.parse(FIRST_DATE); time <= Date.parse(LAST_DATE); time += DAY_MS) {
    const date = new Date(time).toISOString().slice(0, 10);
    const weekend = [0, 6].includes(new Date(time).getUTCDay());
    if (!weekend && (date in holidayJp.holidays || NEW_YEAR.includes(date.slice(5)))) dates.push(date);
  }
  return dates;
}

export function calendarTables(): Record<string, Row[]> {
  return {
    calendar: DAY_KINDS.map((kind) => ({
      service_id: kind,
      ...Object.fromEntries(
        DAYS_OF_WEEK.map((name, index) => [name, Number(kind === (index < 5 ? 'weekday' : 'holiday'))]),
      ),
      start_date: VALIDITY.start,
      end_date: VALIDITY.end,
    })),
    calendar_dates: holidaysInTheWeek().flatMap((date) => [
      { service_id: 'weekday', date: gtfsDate(date), exception_type: 2 },
      { service_id: 'holiday', date: gtfsDate(date), exception_type: 1 },
    ]),
  };
}
