import { DAY_MS } from '@noriba/contract';
import moment from 'moment-timezone';
import { quoted } from '../problems';
import type { Day } from '../types';

/** A value that can't be read. The table's reader adds the file and line. */
export class ValueError extends Error {}

const ZERO = 48;
const COLON = 58;
const TIME = /^(\d{1,3}):([0-5]?\d)(?::([0-5]?\d)(?:\.0+)?)?(?:\s*([ap])\.?m\.?)?$/i;
const DATE = /^(\d{4})(?:(\d\d)(\d\d)|[-/.年](\d\d?)[-/.月](\d\d?)日?(?:[ T]0?0:00(?::00)?)?)$/;
const YEAR_LAST_FORMATS = ['D M YYYY', 'M D YYYY', 'D MMM YYYY', 'MMM D YYYY', 'D MMMM YYYY', 'MMMM D YYYY'];

function unreadable(column: string, text: string, expected: string): ValueError {
  return new ValueError(`${column} is ${quoted(text)}; write ${expected}`);
}

/** The number that a stretch of digits spells, or NaN. */
function digitsOf(text: string, from: number, to: number): number {
  let value = from < to ? 0 : NaN;
  for (let at = from; at < to; at++) {
    const digit = text.charCodeAt(at) - ZERO;
    if (!(digit >= 0 && digit <= 9)) return NaN;
    value = value * 10 + digit;
  }
  return value;
}

/**
 * In plain digits, from full-width ones, `3.0` or `3E+00`, which is how spreadsheets and data frames save a
 * whole number. `1.000` is left alone, since it may be a thousand.
 */
export function plainDigits(text: string): string {
  const narrow = text.normalize('NFKC');
  return /^\d+(\.00?|(\.\d+)?E\+\d\d)$/i.test(narrow) ? String(Number(narrow)) : narrow;
}

export function parseInteger(column: string, text: string, max = 2 ** 31 - 1): number {
  let value = digitsOf(text, 0, text.length);
  if (Number.isNaN(value) && /^\d+$/.test(plainDigits(text))) value = Number(plainDigits(text));
  if (value <= max) return value;
  throw unreadable(column, text, value > max ? `a number up to ${max}` : 'a whole number in plain digits');
}

/** Seconds from the service day's start. */
export function parseTime(column: string, text: string): number {
  const end = text.length;
  if (end >= 7 && end <= 8 && text.charCodeAt(end - 3) === COLON && text.charCodeAt(end - 6) === COLON) {
    const hours = digitsOf(text, 0, end - 6);
    const minutes = digitsOf(text, end - 5, end - 3);
    const seconds = digitsOf(text, end - 2, end);
    if (hours >= 0 && minutes < 60 && seconds < 60) return hours * 3600 + minutes * 60 + seconds;
  }

  const [, hour, minutes, seconds = 0, half] = TIME.exec(plainDigits(text)) ?? [];
  if (!hour || (half && Number(hour) > 12)) {
    throw unreadable(column, text, 'a time such as 05:39:00, or 24:10:00 after midnight');
  }
  const hours = half ? (Number(hour) % 12) + (half.toLowerCase() === 'p' ? 12 : 0) : Number(hour);
  return hours * 3600 + Number(minutes) * 60 + Number(seconds);
}

/** Returns every distinct day that a date with the year last can mean: two for 01/02/2027. */
function parseYearLastDate(text: string): Day[] {
  const normalizedText = text.replace(/[-/., ]+/g, ' ').replace(/\b0(?=\d)/g, '');
  const dates = YEAR_LAST_FORMATS.map((format) => moment.utc(normalizedText, format, 'en', true));
  return [...new Set(dates.filter((date) => date.isValid()).map((date) => date.valueOf() / DAY_MS))];
}

/** Throws a `ValueError` if `text` is not a date, or is ambiguous. */
export function parseDate(column: string, text: string): Day {
  const [year, month, day] = (DATE.exec(plainDigits(text)) ?? []).slice(1).filter(Boolean).map(Number);
  const date = new Date(Date.UTC(year, month - 1, day));
  if (date.getUTCMonth() === month - 1 && date.getUTCDate() === day) return date.getTime() / DAY_MS;
  const candidateDays = parseYearLastDate(text);
  if (candidateDays.length === 1) return candidateDays[0];
  throw unreadable(column, text, 'a date as year, month and day, such as 20270107 or 2027-01-07');
}

export function parseFlag(column: string, text: string): boolean {
  const flag = text === '0' || text === '1' ? text : plainDigits(text).toLowerCase();
  if (['1', 'true', 'yes'].includes(flag)) return true;
  if (['0', 'false', 'no', ''].includes(flag)) return false;
  throw unreadable(column, text, '1 or 0');
}

/** NaN where the value is empty. */
export function parseDegrees(column: string, text: string, max: number): number {
  if (text === '') return NaN;
  const degrees = Number(plainDigits(text).replace(',', '.').replace('−', '-'));
  if (Math.abs(degrees) <= max) return degrees;
  throw unreadable(column, text, `degrees from -${max} to ${max}, such as 35.6812`);
}

/** `#RRGGBB`, or `null`. A spreadsheet takes 009900 for a number, and drops its leading zeros. */
export function parseColor(text: string): string | null {
  const hex = /^\d+$/.test(text) ? text.padStart(6, '0') : text.replace('#', '');
  return /^[0-9a-f]{6}$/i.test(hex) ? `#${hex.toUpperCase()}` : null;
}
