import moment from 'moment';
import { addDays } from '@noriba/contract';

/** The `YYYY-MM` that lies `count` months from another. */
export function shiftMonth(month: string, count: number): string {
  return moment.utc(month).add(count, 'months').format('YYYY-MM');
}

/** A month's dates in whole weeks from Sunday, with the neighbouring months' at its ends. */
export function monthGrid(month: string): string[][] {
  const first = moment.utc(month);
  const weeks = Math.ceil((first.day() + first.daysInMonth()) / 7);
  return Array.from({ length: weeks }, (_, week) =>
    Array.from({ length: 7 }, (__, weekday) => addDays(`${month}-01`, week * 7 + weekday - first.day())),
  );
}
