import { MINUTE_MS } from './durations';

export const POSITION_GREY_AFTER_MS = 2 * MINUTE_MS;
export const POSITION_GONE_AFTER_MS = 10 * MINUTE_MS;

export function positionAge(observedAt: number, now: number): 'fresh' | 'old' | 'gone' {
  if (now - observedAt > POSITION_GONE_AFTER_MS) return 'gone';
  return now - observedAt > POSITION_GREY_AFTER_MS ? 'old' : 'fresh';
}
