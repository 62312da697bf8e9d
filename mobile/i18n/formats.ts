import { addDays, type Language } from '@noriba/contract';
import 'moment/locale/ja';
import { memoize } from '@/utils/memoize';
import { toZonedMoment, type Zone } from '@/utils/toZonedMoment';
import { translatorFor } from '.';

/** An ISO instant, epoch milliseconds, or a `YYYY-MM-DD` date. */
type When = string | number;

/** Dates and times as riders read them, always in the operator's zone. */
export interface Formats {
  /** 8:14 */
  time(when: When): string;
  /** 8:14:20 */
  timeWithSeconds(when: When): string;
  /** Thu 7 Jan */
  date(when: When): string;
  /** 7 Jan */
  shortDate(when: When): string;
  /** January 2027 */
  month(when: When): string;
  /** Thu */
  weekday(when: When): string;
  /** Thu 7 Jan, 7:52 */
  dateTime(when: When): string;
  /** Today, Tomorrow, Yesterday, or the date. */
  day(when: When, now: number): string;
  /** The time, with the date too unless it is today's. */
  stamp(when: When, now: number): string;
  /** 34 min, or 1 h 42 */
  duration(minutes: number): string;
  /** `YYYY-MM-DD`, for comparing and storing. */
  dateKey(when: When): string;
  /** `HH:mm`, for comparing and storing. */
  timeKey(when: When): string;
  /** A stored `HH:mm` as riders read it. */
  timeOfDay(timeKey: string): string;
  /** The ISO instant of a wall date and time. */
  instantAt(dateKey: string, timeKey: string): string;
}

export function formatsFor(language: Language, zone: Zone): Formats {
  const t = translatorFor(language);
  const toLocalMoment = memoize((when: When) => toZonedMoment(when, zone).locale(language));
  const createFormatter = (pattern: string): ((when: When) => string) =>
    memoize((when) => toLocalMoment(when).format(pattern));

  const time = createFormatter('H:mm');
  const date = createFormatter(t('common.pattern.date'));
  const dateTime = createFormatter(t('common.pattern.dateTime'));
  const dateKey = createFormatter('YYYY-MM-DD');

  return {
    time,
    date,
    dateTime,
    dateKey,
    timeWithSeconds: createFormatter('H:mm:ss'),
    shortDate: createFormatter(t('common.pattern.shortDate')),
    month: createFormatter(t('common.pattern.month')),
    weekday: createFormatter('ddd'),
    timeKey: createFormatter('HH:mm'),
    timeOfDay: (timeKey) => timeKey.replace(/^0/, ''),
    instantAt: (day, timeKey) => toZonedMoment(`${day}T${timeKey}`, zone).format(),
    stamp: (when, now) => (dateKey(when) === dateKey(now) ? time(when) : dateTime(when)),
    day(when, now) {
      const [day, today] = [dateKey(when), dateKey(now)];
      if (day === today) return t('common.today');
      if (day === addDays(today, 1)) return t('common.tomorrow');
      return day === addDays(today, -1) ? t('common.yesterday') : date(when);
    },
    duration(minutes) {
      const [hours, rest] = [Math.floor(minutes / 60), minutes % 60];
      if (hours === 0) return t('common.minutes', { minutes });
      if (rest === 0) return t('common.hours', { hours });
      return t('common.hoursAndMinutes', { hours, minutes: String(rest).padStart(2, '0') });
    },
  };
}
