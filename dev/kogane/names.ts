import type { Localized } from '@noriba/contract';
import { toHiragana } from 'wanakana';

export interface PlaceName {
  id: string;
  name: Localized;
  kana: string;
}

/** An apostrophe keeps two vowels apart: `Iso'ura` is Isoura, where `Isoura` would be Isōra. */
function hepburn(reading: string): string {
  return reading
    .replace(/o[ou]/g, 'ō')
    .replace(/O[ou]/g, 'Ō')
    .replaceAll('uu', 'ū')
    .replaceAll('du', 'zu')
    .replace(/(?<!n)'/g, '');
}

export function placeName(reading: string, kanji: string): PlaceName {
  const en = hepburn(reading);
  return {
    id: en
      .normalize('NFD')
      .toLowerCase()
      .replaceAll(' ', '-')
      .replace(/[^a-z-]/g, ''),
    name: { en, ja: kanji },
    kana: reading
      .split(/[-' ]/)
      .map((word) => toHiragana(word))
      .join(''),
  };
}
