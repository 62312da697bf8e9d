import { MINUTE_MS, type QuietHours } from '@noriba/contract';
import type { Calendar, Instant } from '../network';

export const HALF_HOURS_A_DAY = 48;

/** Quiet hours in half hours since the operator's midnight. Both are null when they are off. */
export interface QuietSpan {
  quietStart: number | null;
  quietEnd: number | null;
}

function halfHourOf(time: string): number {
  return Number(time.slice(0, 2)) * 2 + (time.endsWith(':30') ? 1 : 0);
}

export function quietSpanOf(hours: QuietHours | null): QuietSpan {
  return hours
    ? { quietStart: halfHourOf(hours.start), quietEnd: halfHourOf(hours.end) }
    : { quietStart: null, quietEnd: null };
}

/** Hours that end as they start are no time at all: the other reading would silence every notice. */
export function isQuietAt({ quietStart, quietEnd }: QuietSpan, halfHour: number | null): boolean {
  if (quietStart === null || quietEnd === null || halfHour === null) return false;
  return quietStart <= quietEnd
    ? halfHour >= quietStart && halfHour < quietEnd
    : halfHour >= quietStart || halfHour < quietEnd;
}

/** Half hours since 1970 on the operator's wall clock, which skips or repeats two when the clocks change. */
export function wallHalfHours(calendar: Pick<Calendar, 'format'>, instant: Instant): number {
  const wallTime = Date.parse(`${calendar.format(instant).slice(0, 19)}Z`);
  return Math.floor(wallTime / (30 * MINUTE_MS));
}
