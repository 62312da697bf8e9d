import type { Pattern, Run } from '../network';
import type { StretchChange } from './types';

/**
 * A value that holds over part of a run, as it is stored. It names every call of the stretch, so that it
 * keeps its meaning when a new timetable adds a stop or drops one.
 */
export interface Stretch<Value> {
  /** Null for the whole run. */
  calls: string[] | null;
  value: Value;
}

const namesByPattern = new WeakMap<Pattern, string[]>();

/** The station's id, after a count that tells a loop's visits apart. */
export function callNames(run: Run): readonly string[] {
  let names = namesByPattern.get(run.pattern);
  if (!names) {
    const visits = new Map<string, number>();
    names = run.stops.map(({ station: { id } }) => {
      visits.set(id, (visits.get(id) ?? 0) + 1);
      return `${visits.get(id)}:${id}`;
    });
    namesByPattern.set(run.pattern, names);
  }
  return names;
}

/** The value of each hop, null where there is none, after any `changes`. */
export function hopValues<Value>(
  run: Run,
  stretches: readonly Stretch<Value>[] = [],
  changes: readonly StretchChange<Value | null>[] = [],
): (Value | null)[] {
  const values = new Array<Value | null>(run.pattern.hops.length).fill(null);
  for (const { calls, value } of stretches) {
    const found = calls?.map((name) => callNames(run).indexOf(name)).filter((call) => call >= 0);
    if (!found) values.fill(value);
    else if (found.length > 1) values.fill(value, found[0], found.at(-1));
  }
  for (const { fromCall, toCall, value } of changes) values.fill(value, fromCall, toCall);
  return values;
}

export function stretchesOf<Value>(run: Run, values: readonly (Value | null)[]): Stretch<Value>[] {
  const stretches: Stretch<Value>[] = [];
  let start = 0;
  values.forEach((value, hop) => {
    if (value === values[hop + 1]) return;
    const isWhole = start === 0 && hop === values.length - 1;
    if (value !== null)
      stretches.push({ calls: isWhole ? null : callNames(run).slice(start, hop + 2), value });
    start = hop + 1;
  });
  return stretches;
}
