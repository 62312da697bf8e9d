import { expect, test, vi } from 'vitest';
import { batched, coalesce } from './coalesce';

test('calls during a run share one later run, also when that first run fails', async () => {
  const runs: { resolve(): void; reject(error: Error): void }[] = [];
  const run = coalesce(() => new Promise<void>((resolve, reject) => runs.push({ resolve, reject })));

  const first = run();
  await vi.waitUntil(() => runs.length === 1);
  const later = [run(), run(), run()];
  runs[0].reject(new Error('failed'));
  await expect(first).rejects.toThrow('failed');
  await vi.waitUntil(() => runs.length === 2);
  runs[1].resolve();
  await Promise.all(later);

  expect(runs).toHaveLength(2);
});

test('look-ups made together cost one load, and each gets its own value', async () => {
  const load = vi.fn(async (keys: string[]) => new Map(keys.filter(Boolean).map((key) => [key, key.length])));
  const lengthOf = batched(load);

  expect(await Promise.all(['a', 'bcd', '', 'a'].map(lengthOf))).toEqual([1, 3, undefined, 1]);
  expect(await lengthOf('ef')).toBe(2);
  expect(load.mock.calls).toEqual([[['a', 'bcd', '']], [['ef']]]);
});
