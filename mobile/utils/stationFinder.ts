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

/** Prepares a search. It lists exact names, then names that start so, then words that do, then the rest. */
export function stationFinder(stations: readonly Station[]): (query: string) => Station[] {
  const spellings = stations.map(spellingsOf);
  return (query) => {
    const key = searchKey(query);
    const needles = [`\n${key}\n`, `\n${key}`, `\t${key}`, key];
    const ranks = needles.map((): Station[] => []);
    spellings.forEach((spelling, index) => {
      if (!spelling.includes(key)) return;
      ranks[needles.findIndex((needle) => spelling.includes(needle))].push(stations[index]);
    });
    return ranks.flat();
  };
}
