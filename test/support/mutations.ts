import { array, constant, constantFrom, jsonValue, oneof, string, tuple, type Arbitrary } from 'fast-check';

type Path = string[];

/** Values that are wrong, or right but at an edge, for the kinds of field that the API has. */
export const ODD_VALUES: Arbitrary<unknown> = oneof(
  {
    weight: 3,
    arbitrary: constantFrom(
      '',
      ' ',
      '.',
      '\0',
      '\ud800',
      '%',
      '__proto__',
      'constructor',
      `<script>&"'`,
      '駅'.repeat(255),
      'x'.repeat(3000),
    ),
  },
  {
    weight: 2,
    arbitrary: constantFrom<unknown>(
      undefined,
      null,
      true,
      false,
      0,
      -10,
      1.5,
      15,
      1910,
      1920,
      2 ** 31,
      2 ** 53 - 2,
      1e308,
      [],
      {},
    ),
  },
  {
    weight: 2,
    arbitrary: constantFrom(
      '0000-01-01',
      '1969-12-31',
      '2027-01-06',
      '2027-02-30',
      '2027-12-31',
      '9999-12-31',
      '24:00',
    ),
  },
  {
    weight: 3,
    arbitrary: constantFrom(
      '0000-01-01T00:00:00+23:59',
      '1880-01-01T00:00:00Z',
      '1970-01-01T00:00:00Z',
      '2027-12-31T23:59:59.999999+09:00',
      '9999-12-31T23:59:59-23:59',
    ),
  },
  { weight: 1, arbitrary: oneof(string({ unit: 'binary' }), jsonValue({ maxDepth: 2 })) },
);

function pathsIn(value: unknown): Path[] {
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([key, inner]) => [
    [key],
    ...pathsIn(inner).map((path) => [key, ...path]),
  ]);
}

function replaced(value: any, [key, ...rest]: Path, replacement: unknown): unknown {
  if (key === undefined) return replacement;
  return Object.assign(Array.isArray(value) ? [...value] : { ...value }, {
    [key]: replaced(value?.[key], rest, replacement),
  });
}

/** A sound value with a few of its parts replaced, so that most of it still gets past the first check. */
export function mutationsOf<T>(sound: T, replacements: Arbitrary<unknown>, most = 2): Arbitrary<T> {
  const paths = pathsIn(sound);
  if (paths.length === 0) return constant(sound);
  return array(tuple(constantFrom(...paths), replacements), { minLength: 1, maxLength: most }).map(
    (changes) =>
      changes.reduce((value, [path, replacement]) => replaced(value, path, replacement) as T, sound),
  );
}
