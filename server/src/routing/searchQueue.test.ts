import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createSearchQueue } from './searchQueue';

beforeEach(() => void vi.useFakeTimers({ toFake: ['performance'] }));
afterEach(() => void vi.useRealTimers());

test('searches run one at a time, and one that fails stops no other', async () => {
  const queue = createSearchQueue();
  const steps = [];
  const search = (name) =>
    queue.run(async () => {
      steps.push(`${name} starts`);
      await new Promise(setImmediate);
      steps.push(`${name} ends`);
      if (name === 'first') throw new Error('broken');
    });
  const results = await Promise.allSettled([search('first'), search('second')]);
  expect(results.map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
  expect(steps).toEqual(['first starts', 'first ends', 'second starts', 'second ends']);
});

test('other work gets a turn between searches that have used up their slice', async () => {
  const queue = createSearchQueue();
  const steps = [];
  const search = () =>
    queue.run(async () => {
      steps.push('search');
      setImmediate(() => steps.push('other'));
      vi.advanceTimersByTime(10);
    });
  await Promise.all([search(), search(), search()]);
  expect(steps).toEqual(['search', 'other', 'search', 'other', 'search']);
});

test('a search that has waited too long is refused', async () => {
  const queue = createSearchQueue();
  void queue.run(async () => vi.advanceTimersByTime(9000));
  await expect(queue.run(async () => 1)).rejects.toMatchObject({ code: 'searchBusy' });
});

test('a full queue refuses at once, and takes searches again when it has drained', async () => {
  const queue = createSearchQueue(2);
  const waiting = [queue.run(async () => 1), queue.run(async () => 2)];
  await expect(queue.run(async () => 3)).rejects.toMatchObject({ status: 429, code: 'searchBusy' });
  expect(await Promise.all(waiting)).toEqual([1, 2]);
  expect(await queue.run(async () => 4)).toBe(4);
});
