import { addDays, type DayKind, type Timetable } from '@noriba/contract';

/** The operator's wall clock. */
export interface WallTime {
  date: string;
  minutes: number;
}

/** Until this hour a rider is still living in yesterday's timetable. */
const DAY_TURNS_AT_HOUR = 3;

function kindOf(date: string, holidays: readonly string[]): DayKind {
  return holidays.includes(date) ? 'holiday' : 'weekday';
}

export function currentDayKind(holidays: readonly string[], { date, minutes }: WallTime): DayKind {
  return kindOf(minutes < DAY_TURNS_AT_HOUR * 60 ? addDays(date, -1) : date, holidays);
}

export interface GridPlace {
  row: number;
  column: number;
  /** False on the other days' timetable, where it only says where to open. */
  isNext: boolean;
}

export function nextDeparture(
  { hours, day, holidays }: Timetable,
  { date, minutes }: WallTime,
): GridPlace | null {
  const firstFrom = (minute: number, isNext: boolean): GridPlace | null => {
    for (const [row, { hour, departures }] of hours.entries()) {
      const column = departures.findIndex((departure) => hour * 60 + departure.minute >= minute);
      if (column >= 0) return { row, column, isNext };
    }
    return null;
  };
  const afterMidnight =
    kindOf(addDays(date, -1), holidays) === day ? firstFrom(minutes + 24 * 60, true) : null;
  return afterMidnight ?? firstFrom(minutes, kindOf(date, holidays) === day);
}
