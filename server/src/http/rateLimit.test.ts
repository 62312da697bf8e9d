import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createRateLimiter, getAddressKey } from './rateLimit';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

test('a request over the limit gets a 429 with the seconds left in the window', () => {
  const countRequest = createRateLimiter(1);
  countRequest('a');
  vi.advanceTimersByTime(45_000);
  expect(() => countRequest('a')).toThrow(
    expect.objectContaining({ status: 429, headers: { 'retry-after': 15 } }),
  );
});

test('the count resets after one minute', () => {
  const countRequest = createRateLimiter(1);
  countRequest('a');
  vi.advanceTimersByTime(60_000);
  expect(() => countRequest('a')).not.toThrow();
});

test.each([
  ['2001:db8:0:1::1', '2001:DB8:0:1:ffff::2'],
  ['::ffff:192.0.2.1', '192.0.2.1'],
])('%s and %s share a key', (first, second) => {
  expect(getAddressKey(first)).toBe(getAddressKey(second));
});

test.each([
  ['2001:db8:0:1::1', '2001:db8:0:2::1'],
  ['::ffff:192.0.2.1', '::ffff:192.0.2.2'],
])('%s and %s have different keys', (first, second) => {
  expect(getAddressKey(first)).not.toBe(getAddressKey(second));
});
