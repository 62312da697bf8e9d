import { expect } from 'vitest';

/** Asks again until the assertion holds, with patience for a loaded machine. */
export function eventually<T>(read: () => T | Promise<T>, timeout = 40_000) {
  return expect.poll(read, { timeout, interval: 25 });
}
