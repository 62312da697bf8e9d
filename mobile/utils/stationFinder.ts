import type { Station } from '@noriba/contract';
import { toRomaji } from 'wanakana';
import { searchKey } from './searchKey';

const spellingsByStation = new WeakMap<Station, string>();

/** Each way to write the name between line breaks, then each later word's tail after a tab. */
function spellingsOf(station: Station): string {
  let spellings = spellingsByStation.get(station);
  if (spellings === undefined) {
    const { names, kana } = station;
    const whole = [...new Set([names.en, names.ja, ...(kana ? [kana, toRomaji(kana)] : [])])].map(searchKey);
    const words = names.en.split(/[\s\-/]+/);
    const tails = words.slice(1).map((_, index) => searchKey(words.slice(index + 1).join('')));
    spellings = `\n${whole.join('\n')}\n\t${tails.join('\t')}`;
    spellingsByStation.set(station, spellings);
  }
  return spellings;
}

/** Precomputes the search keys of `stations`, so that the first `findStations` call is fast. */
export function indexStations(stations: readonly Station[]): void {
  stations.forEach(spellingsOf);
}

/** Ranks matches by exact name, name prefix, word prefix, then substring. */
export function findStations(stations: readonly Station[], query: string): Station[] {
  const key = searchKey(query);
  const needles = [`\n${key}\n`, `\n${key}`, `\t${key}`, key];
  const ranks = needles.map((): Station[] => []);
  for (const station of stations) {
    const spellings = spellingsOf(station);
    if (spellings.includes(key))
      ranks[needles.findIndex((needle) => spellings.includes(needle))].push(station);
  }
  return ranks.flat();
}
