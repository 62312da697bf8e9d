/**
 * A set of periods of the day, one bit for each 45 minutes. Most lanes have no trip in the span that a
 * round has to look at, and one AND of two such sets tells so.
 */
export type Periods = number;

export const ALL_DAY: Periods = -1;

const PERIOD_SECONDS = 86_400 / 32;

/** A shift counts modulo 32, which folds all days onto one. */
export function periodAt(time: number): Periods {
  return 1 << Math.floor(time / PERIOD_SECONDS);
}

/** From `start` up to, but not including, `end`. */
export function periodsBetween(start: number, end: number): Periods {
  const first = Math.floor(start / PERIOD_SECONDS);
  const count = Math.floor((end - 1) / PERIOD_SECONDS) - first + 1;
  if (count >= 32) return ALL_DAY;
  const bits = ~(ALL_DAY << count);
  return (bits << first) | (bits >>> (32 - first));
}
