import { crc32 } from 'node:zlib';
import { inEachLanguage, type Localized } from '@noriba/contract';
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

export function asBadge(shortName: Localized | null): string | null {
  const code = shortName?.ja.normalize('NFKC').replaceAll(' ', '') ?? '';
  return /^[\p{Lu}\p{Ll}\d+/-]+$/u.test(code) && code.length <= BADGE_LENGTH ? code : null;
}

/** Initials of the name that no other line has, where there are any. */
export function initialsOf(names: Localized, taken: ReadonlySet<string>): string {
  const words =
    names.en
      .toUpperCase()
      .replace(/\b(LINE|ROUTE|THE)\b/g, '')
      .match(/[\p{L}\d]+/gu) ?? [];
  const number = words.find((word) => /\d/.test(word) && word.length <= BADGE_LENGTH);
  const [first = '•', ...later] = words[0] ?? '';
  const initials =
    words
      .slice(0, 2)
      .map(([initial]) => initial)
      .join('') || first;
  const choices = [number ?? initials, ...later.map((letter) => first + letter)];
  return choices.find((choice) => !taken.has(choice)) ?? choices[0];
}

/** Tells apart a company's lines that share a name: by their codes, or else by their ends. */
export function renameNamesakes(lines: readonly Line[], hasOwnCode: (line: Line) => boolean): void {
  for (const namesakes of groupBy(
    lines,
    (line) => `${line.role} ${line.operator.ja} ${line.names.ja}`,
  ).values()) {
    if (namesakes.length === 1) continue;
    const endsOf = ({ towards }: Line): string => `${towards.up.ja} ${towards.down.ja}`;
    const codeCount = namesakes.every(hasOwnCode) ? new Set(namesakes.map((line) => line.code)).size : 1;
    const endsCount = new Set(namesakes.map(endsOf)).size;
    for (const line of namesakes) {
      const { names, code, towards } = line;
      if (codeCount > 1) line.names = inEachLanguage((language) => `${names[language]} (${code})`);
      else if (endsCount > 1) {
        line.names = {
          en: `${names.en} (${towards.up.en} – ${towards.down.en})`,
          ja: `${names.ja}（${towards.up.ja}～${towards.down.ja}）`,
        };
      }
    }
  }
}
