import { entryOf } from '../collections';
import { dayOfDate, weekdayOf } from '../days';
import type { Day } from '../types';
import { openTable, type FeedSource } from './table';
import type { DaySet } from './types';
import { parseDate, parseFlag, parseInteger, ValueError } from './values';

const WEEKDAYS = ['monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday', 'sunday'];
/** Open-ended calendars are written as 19700101 or 99991231; they are cut to this century. */
const EARLIEST_DAY = dayOfDate('2000-01-01');
const LATEST_DAY = dayOfDate('2099-12-31');
const ADDED = 1;
const REMOVED = 2;

export interface Services {
  originDay: Day;
  /** A service's dates, for a trip that names it. */
  use(id: string): DaySet | undefined;
  /** Reports the ids that only calendar_dates.txt has, which may be misspellings of others. */
  setAsideUnused(): void;
}

interface ServiceRows {
  weekly: { first: Day; last: Day; weekdays: boolean[] }[];
  added: Day[];
  removed: Day[];
  /** Its first line in calendar_dates.txt, until something else names it. */
  strayLine: number | null;
  days?: DaySet;
}

function toDaySet({ weekly, added, removed }: ServiceRows, originDay: Day): DaySet {
  let lastDay = originDay;
  for (const { last } of weekly) lastDay = Math.max(lastDay, last);
  for (const day of added) lastDay = Math.max(lastDay, day);
  const bytes = Buffer.alloc(((lastDay - originDay) >> 3) + 1);
  const mark = (day: Day, runs: boolean): void => {
    const bit = day - originDay;
    if (runs) bytes[bit >> 3] |= 1 << (bit & 7);
    else if (day >= originDay && day <= lastDay) bytes[bit >> 3] &= ~(1 << (bit & 7));
  };
  for (const { first, last, weekdays } of weekly) {
    for (let day = first; day <= last; day++) if (weekdays[weekdayOf(day)]) mark(day, true);
  }
  for (const day of added) mark(day, true);
  for (const day of removed) mark(day, false);
  return BigInt(`0x${bytes.reverse().toString('hex')}`);
}

export async function readServices(source: FeedSource): Promise<Services> {
  const services = new Map<string, ServiceRows>();
  const rowsOf = (id: string, strayLine: number | null): ServiceRows =>
    entryOf(services, id, () => ({ weekly: [], added: [], removed: [], strayLine, days: undefined }));
  let originDay = LATEST_DAY;

  const calendar = openTable(source, {
    name: 'calendar.txt',
    required: ['service_id', 'start_date', 'end_date'],
    optional: WEEKDAYS,
    expected: WEEKDAYS,
  });
  await calendar.read(([id, start, end, ...flags]) => {
    const first = Math.max(parseDate('start_date', start), EARLIEST_DAY);
    const last = Math.min(parseDate('end_date', end), LATEST_DAY);
    const weekdays = flags.map((flag, index) => parseFlag(WEEKDAYS[index], flag));
    const { weekly } = rowsOf(id, null);
    if (!weekdays.includes(true)) return;
    weekly.push({ first, last, weekdays });
    originDay = Math.min(originDay, first);
  });

  let current: { id: string; rows: ServiceRows } | undefined;
  const dayByText = new Map<string, Day>();
  const dates = openTable(source, {
    name: 'calendar_dates.txt',
    required: ['service_id', 'date', 'exception_type'],
    optional: [],
  });
  await dates.read(([id, date, type], line) => {
    const day = entryOf(dayByText, date, () => parseDate('date', date));
    const exception = parseInteger('exception_type', type);
    if (exception !== ADDED && exception !== REMOVED) {
      throw new ValueError(`exception_type is ${exception}; write 1 to add the date, or 2 to remove it`);
    }
    if (day < EARLIEST_DAY || day > LATEST_DAY)
      return dates.setAside(line, 'the date is not in this century', date);
    if (current?.id !== id) current = { id, rows: rowsOf(id, line) };
    (exception === ADDED ? current.rows.added : current.rows.removed).push(day);
    originDay = Math.min(originDay, day);
  });

  return {
    originDay,
    use(id): DaySet | undefined {
      const rows = services.get(id);
      if (!rows) return undefined;
      rows.strayLine = null;
      return (rows.days ??= toDaySet(rows, originDay));
    },
    setAsideUnused(): void {
      for (const [id, { strayLine }] of services) {
        if (strayLine) dates.setAside(strayLine, 'no trip has its service_id', id);
      }
    },
  };
}
