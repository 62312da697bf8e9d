import { hash } from 'node:crypto';

/** A number in [0, 1) that looks random, and is the same for the same keys in every run. */
export function chance(...keys: (string | number)[]): number {
  return hash('sha1', keys.join('|'), 'buffer').readUInt32BE() / 2 ** 32;
}

/** A whole number from `low` to `high`, both included. */
export function between(low: number, high: number, ...keys: (string | number)[]): number {
  return low + Math.floor(chance(...keys) * (high - low + 1));
}
