import { en } from './translations/en';
import { ja } from './translations/ja';

function leaves(tree, path = '') {
  return Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[path + key, value]] : leaves(value, `${path}${key}.`),
  );
}

function placeholdersByKey(tree) {
  return Object.fromEntries(
    leaves(tree).map(([key, text]) => [key, [...new Set(text.match(/{{\w+}}/g))].sort()]),
  );
}

test('English and Japanese have the same keys, with the same placeholders', () => {
  expect(placeholdersByKey(ja)).toEqual(placeholdersByKey(en));
});

test('no text is empty', () => {
  expect([...leaves(en), ...leaves(ja)].filter(([, text]) => text === '')).toEqual([]);
});
