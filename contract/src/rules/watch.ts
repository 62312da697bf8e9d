import { DAY_MS, MINUTE_MS } from './durations';

export const REMINDER_STEP_MIN = 10;
export const REMINDER_MAX_MIN = 1910;
/** iOS keeps only 64 scheduled notifications for an app. */
export const MAX_WATCHES = 50;
export const WATCH_PURGE_AFTER_MS = 7 * DAY_MS;

export const REMINDER_OFFSETS: readonly number[] = Array.from(
  { length: REMINDER_MAX_MIN / REMINDER_STEP_MIN },
  (_, index) => (index + 1) * REMINDER_STEP_MIN,
);

export function reminderTime(departure: number, offsetMin: number): number {
  return departure - offsetMin * MINUTE_MS;
}

export function reminderHasPassed(departure: number, offsetMin: number | null, now: number): boolean {
  return offsetMin !== null && reminderTime(departure, offsetMin) <= now;
}
