import { expect, test } from 'vitest';
import { retryAfterMs } from './client';

test.each([
  ['3', 3000],
  ['Thu, 07 Jan 2027 00:00:30 GMT', 30_000],
  ['Wed, 06 Jan 2027 00:00:00 GMT', 0],
  ['99999999', 3_600_000],
  ['soon', 0],
  ['', 0],
])('Retry-After "%s" is a wait of %i ms', (header, wait) => {
  expect(retryAfterMs(header, Date.UTC(2027, 0, 7))).toBe(wait);
});
