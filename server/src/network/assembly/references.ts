import type { Localized } from '@noriba/contract';
import { operatorMistake, quoted } from '../problems';

const EXAMPLES = 5;

/** Finds what an id in operator.json stands for. `path` is where it is written. */
export type Resolve<T> = (id: string, path: string) => T;

/** For an id that is not there, the message offers the ids that were probably meant. */
export function resolverOf<T>(
  kind: string,
  byId: ReadonlyMap<string, T>,
  namesOf: (item: T) => (Localized | null)[] = () => [],
): Resolve<T> {
  return (id, path) => {
    const found = byId.get(id);
    if (found) return found;

    const wanted = id.trim().toLowerCase();
    const likely = [...byId]
      .filter(([other, item]) => {
        const names = namesOf(item).flatMap((name) => (name ? [name.en, name.ja] : []));
        return other.toLowerCase().endsWith(wanted) || names.some((name) => name.toLowerCase() === wanted);
      })
      .map(([other]) => other);
    const offered = (likely.length > 0 ? likely : [...byId.keys()]).slice(0, EXAMPLES).map(quoted);
    const advice =
      likely.length > 0
        ? `did you mean ${offered.join(' or ')}?`
        : `expected one such as ${offered.join(', ')}`;
    throw operatorMistake(
      path,
      `no ${kind} has the id ${quoted(id)}; ${offered.length > 0 ? advice : 'there are none'}`,
    );
  };
}

export function checkUnique(ids: readonly string[], pathOf: (index: number) => string): void {
  const seen = new Set<string>();
  ids.forEach((id, index) => {
    if (seen.has(id)) throw operatorMistake(pathOf(index), `${quoted(id)} is there twice; expected it once`);
    seen.add(id);
  });
}
