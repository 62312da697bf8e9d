const WIDE_LETTER = /[\u3000-\u9fff\uff00-\uffef]/;
const NARROW_LETTER = /[ijlftrIī.'-]/;
const BROAD_LETTER = /[mwMW]/;

function emsOf(letter: string): number {
  if (WIDE_LETTER.test(letter)) return 1;
  if (NARROW_LETTER.test(letter)) return 0.36;
  return BROAD_LETTER.test(letter) ? 0.94 : 0.64;
}

/** Roughly the room that a bold name needs so that no word of it is broken. Flexbox on a phone can't tell. */
export function longestWordWidth(name: string, fontSize: number): number {
  const words = name.match(/[^\s/-]+[/-]?/g) ?? [];
  return (
    fontSize * Math.max(0, ...words.map((word) => [...word].reduce((ems, letter) => ems + emsOf(letter), 0)))
  );
}
