import type { Localized } from '@noriba/contract';
import moment from 'moment-timezone';

const JAPANESE_WEEKDAYS = '日月火水木金土';

/** A `YYYY-MM-DD` date as a rider reads it. */
export function spokenDate(date: string): Localized {
  const day = moment.utc(date, 'YYYY-MM-DD');
  return { en: day.format('ddd D MMMM'), ja: `${day.format('M月D日')}（${JAPANESE_WEEKDAYS[day.day()]}）` };
}
