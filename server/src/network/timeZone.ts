import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@noriba/contract';
import moment from 'moment-timezone/moment-timezone-utils.js';
import { dateOfDay, rememberByDay } from './days';
import type { Calendar, Day } from './types';

const TWO_DIGITS = Array.from({ length: 60 }, (_, value) => String(value).padStart(2, '0'));
const LATEST_RULES = Date.UTC(2099, 0, 1);

function zoneOf(timeZone: string): moment.MomentZone {
  const zone = moment.tz.zone(timeZone);
  if (!zone) throw new RangeError(`Unknown time zone ${timeZone}`);
  return zone;
}

/** `HH:MM:SS`, where the hours may pass 24. */
export function formatSeconds(seconds: number): string {
  const hours = Math.floor(seconds / 3600);
  return `${TWO_DIGITS[hours] ?? hours}:${TWO_DIGITS[Math.floor(seconds / 60) % 60]}:${TWO_DIGITS[seconds % 60]}`;
}

/** Whether the clocks of two zones agree all year, by the rules that now hold. */
export function keepsSameTime(one: string, other: string): boolean {
  const weeks = Array.from({ length: 52 }, (_, week) => LATEST_RULES + week * 7 * DAY_MS);
  return weeks.every((instant) => zoneOf(one).utcOffset(instant) === zoneOf(other).utcOffset(instant));
}

/** The zone's rules in the form that `moment.tz.add` takes. */
export function packZone(timeZone: string): string {
  const { abbrs, untils, offsets } = zoneOf(timeZone);
  return moment.tz.pack(moment.tz.filterYears({ name: timeZone, abbrs, untils, offsets }, 2000, 2100));
}

export function wallClockOf(timeZone: string): Pick<Calendar, 'timeZone' | 'startOf' | 'dayAt' | 'format'> {
  const zone = zoneOf(timeZone);
  return {
    timeZone,
    startOf: rememberByDay((day) => {
      const noon = day * DAY_MS + 12 * HOUR_MS;
      return noon + zone.parse(noon) * MINUTE_MS - 12 * HOUR_MS;
    }),
    dayAt: (instant): Day => Math.floor((instant - zone.utcOffset(instant) * MINUTE_MS) / DAY_MS),
    // Boards format thousands of times a second, which building a moment for each would hold up.
    format(instant): string {
      const minutesWest = Math.round(zone.utcOffset(instant));
      const local = instant - minutesWest * MINUTE_MS;
      const day = Math.floor(local / DAY_MS);
      const time = formatSeconds(Math.floor((local - day * DAY_MS) / SECOND_MS));
      const offset = Math.abs(minutesWest);
      const sign = minutesWest > 0 ? '-' : '+';
      return `${dateOfDay(day)}T${time}${sign}${TWO_DIGITS[Math.floor(offset / 60)]}:${TWO_DIGITS[offset % 60]}`;
    },
  };
}
