import { expect, test } from 'vitest';
import { languageOf } from './language';

test.each([
  [undefined, 'en'],
  ['ja', 'ja'],
  ['JA-jp', 'ja'],
  ['en-US,en;q=0.9,ja;q=0.8', 'en'],
  ['fr, en; q=0.3, ja;q=0.7', 'ja'],
  ['ja;q=0', 'en'],
  ['jav, *', 'en'],
  ['ja;q=high', 'en'],
])('Accept-Language %s is answered in %s', (header, language) => {
  expect(languageOf({ headers: { 'accept-language': header } })).toBe(language);
});
