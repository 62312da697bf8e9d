import { pino } from 'pino';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createChoreRunner } from './chores';
import type { Database } from './db';
import type { Chore } from './feature';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function start(chores: Omit<Chore, 'name'>[], leads = () => true) {
  const named = chores.map((chore) => ({ name: 'test', ...chore }));
  return createChoreRunner({ db: { leads } as Database, log: pino({ level: 'silent' }) }, named);
}

function slow(events: string[], name: string) {
  return async () => {
    events.push(`${name}(`);
    await new Promise((done) => setTimeout(done, 250));
    events.push(`)${name}`);
  };
}

test('a chore runs at once and on its timer, goes on after failing, and ends with the runner', async () => {
  const run = vi.fn().mockRejectedValue(new Error('failed'));
  const runner = start([{ everyMs: 100, run }]);
  await vi.advanceTimersByTimeAsync(250);
  await runner.stop();

  expect(run).toHaveBeenCalledTimes(3);
  expect(vi.getTimerCount()).toBe(0);
});

test('a slow chore never overlaps itself, and holds up no other', async () => {
  const events: string[] = [];
  const quick = vi.fn();
  start([slow(events, 'a'), quick].map((run) => ({ everyMs: 100, run })));
  await vi.advanceTimersByTimeAsync(550);

  expect(events.join('')).toBe('a()aa()aa(');
  expect(quick).toHaveBeenCalledTimes(6);
});

test('runAll runs each chore afresh, in order', async () => {
  const events: string[] = [];
  const runs = [slow(events, 'a'), () => void events.push('b')];
  const runner = start(runs.map((run) => ({ everyMs: 60_000, run })));
  await vi.advanceTimersByTimeAsync(1);
  await Promise.all([runner.runAll(), vi.advanceTimersByTimeAsync(1000)]);

  expect(events.join(' ')).toBe('a( b )a a( )a b');
});

test("a follower leaves the leader's chores alone, and takes them up when it comes to lead", async () => {
  let leads = false;
  const [leaders, everyones] = [vi.fn(), vi.fn()];
  const hourly = { everyMs: 3_600_000 };
  start(
    [
      { ...hourly, run: leaders },
      { ...hourly, everywhere: true, run: everyones },
    ],
    () => leads,
  );
  await vi.advanceTimersByTimeAsync(5000);
  expect(leaders).not.toHaveBeenCalled();

  leads = true;
  await vi.advanceTimersByTimeAsync(5000);
  expect(leaders).toHaveBeenCalledOnce();
  expect(everyones).toHaveBeenCalledOnce();
});
