import { crc32 } from 'node:zlib';
import { groupBy, maxBy } from '../collections';
import type { Line } from '../types';

const BADGE_LENGTH = 3;
const PALETTE = [
  '#1565C0',
  '#C62839',
  '#12805C',
  '#B45309',
  '#6D3FB5',
  '#0E7490',
  '#B0306F',
  '#5B7A16',
  '#3949AB',
  '#8D5B3F',
];
const STATION_NUMBER = /^([A-Z]{1,3})[- ]?\d{1,3}$/;

/** By its id, so that it stays the same when other lines come and go. */
export function colorFor(id: string): string {
  return PALETTE[crc32(id) % PALETTE.length];
}

/** The letters that most of a line's station numbers begin with, as the K of K01. */
export function numberingOf(codes: readonly string[]): string | null {
  const letters = codes.map((code) => STATION_NUMBER.exec(code)?.[1]);
  if (letters.includes(undefined)) return null;
  const usual = maxBy([...groupBy(letters, (letter) => letter).values()], (alike) => alike.length);
  return usual.length > codes.length / 2 ? (usual[0] ?? null) : null;
}

/** A route's short name, if it is a code such as 12A and not a word such as Red. */
export function asBadge(shortName: string | undefined): string | null {
  const code = shortName?.normalize('NFKC').replaceAll(' ', '') ?? '';
  return /^[\p{Lu}\d+/-]+\p{Ll}?$/u.test(code) && code.length <= BADGE_LENGTH ? code : null;
}

/** A number in the name, or else initials, as far as possible ones that no other line has. */
function codeFromName(name: string, taken: ReadonlySet<string>): string {
  const number = /(?<!\d)\d{1,3}(?!\d)/.exec(name)?.[0];
  const words = name
    .toUpperCase()
    .replace(/\b(LINE|ROUTE|THE)\b/g, '')
    .match(/\p{L}+/gu) ?? ['•'];
  const [first, ...later] = words[0];
  const [second = ''] = words.at(1) ?? '';
  const choices = [number ?? first + second, ...later.map((letter) => first + letter)];
  return choices.find((choice) => !taken.has(choice)) ?? choices[0];
}

/** By the feed's codes for them, or else by their ends. */
function tellApart(namesakes: readonly Line[]): void {
  const differIn = (valueOf: (line: Line) => string): boolean => new Set(namesakes.map(valueOf)).size > 1;
  const byCode = namesakes.every(({ code }) => code) && differIn(({ code }) => code);
  if (!byCode && !differIn(({ towards }) => `${towards.up.ja} ${towards.down.ja}`)) return;
  for (const line of namesakes) {
    const { up, down } = line.towards;
    line.names = {
      en: `${line.names.en} (${byCode ? line.code : `${up.en} – ${down.en}`})`,
      ja: `${line.names.ja}（${byCode ? line.code : `${up.ja}～${down.ja}`}）`,
    };
    line.code ||= asBadge(line.id) ?? '';
  }
}

/** Tells apart lines of the same name, unless the operator gave it, and gives a code to each that has none. */
export function finishLabels(lines: readonly Line[], namedByOperator: ReadonlySet<string>): void {
  const namedByFeed = lines.filter(({ id }) => !namedByOperator.has(id));
  groupBy(namedByFeed, ({ role, operator, names }) => `${role} ${operator.ja} ${names.ja}`).forEach(
    tellApart,
  );

  for (const ofMode of groupBy(lines, ({ role }) => role === 'bus').values()) {
    const taken = new Set(ofMode.map(({ code }) => code));
    for (const line of ofMode) taken.add((line.code ||= codeFromName(line.names.en, taken)));
  }
}
