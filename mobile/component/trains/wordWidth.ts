import { typeScale } from '@/theme/tokens';

/** Japanese may break after any letter, but up to three should stay together. */
const WORDS = /[\u3000-\uffef]{1,3}|[^\s/\u3000-\uffef-]+[/-]?/g;
const WIDE_LETTER = /[\u3000-\uffef]/;
const NARROW_LETTER = /[ijlftrIī.'-]/;
const BROAD_LETTER = /[mwMW]/;

function emsOf(letter: string): number {
  if (WIDE_LETTER.test(letter)) return 1;
  if (NARROW_LETTER.test(letter)) return 0.36;
  return BROAD_LETTER.test(letter) ? 0.94 : 0.64;
}

/** Roughly the room that a bold name needs so that no word of it is broken. Flexbox on a phone can't tell. */
export function longestWordWidth(name: string, fontSize: number): number {
  const words = name.match(WORDS) ?? [];
  return (
    fontSize * Math.max(0, ...words.map((word) => [...word].reduce((ems, letter) => ems + emsOf(letter), 0)))
  );
}

/** The largest text at which a name fits. Only as a last resort does it fall behind the rider's text size. */
export function sizeToFit(
  name: string,
  room: number,
  textScale: number,
): { size: 'secondary' | 'caption'; capped: boolean } {
  const size = (['secondary', 'caption'] as const).find(
    (each) => longestWordWidth(name, typeScale[each][0] * textScale) <= room,
  );
  return { size: size ?? 'caption', capped: !size };
}
