import type { Clock } from '@noriba/server';

/** A clock that can be set, advanced and held still. An instant is milliseconds or ISO 8601. */
export interface SettableClock extends Clock {
  set(instant: number | string): void;
  advance(ms: number): void;
  isRunning(): boolean;
  setRunning(running: boolean): void;
  /** Calls back whenever the clock is moved, held or let go. Returns the way to stop that. */
  onChange(listener: () => void): () => void;
}

function millisecondsOf(instant: number | string): number {
  const ms = new Date(instant).getTime();
  if (Number.isNaN(ms)) throw new Error(`"${instant}" is not an instant such as 2027-01-07T08:10:00+09:00.`);
  return ms;
}

/** By default it starts at the real time, and runs. */
export function createSettableClock(start: { at?: number | string; running?: boolean } = {}): SettableClock {
  const listeners = new Set<() => void>();
  let running = start.running ?? true;
  let setAt = Date.now();
  let setTo = millisecondsOf(start.at ?? setAt);

  function now(): number {
    return running ? setTo + Date.now() - setAt : setTo;
  }

  function change(instant: number, runs: boolean): void {
    [setTo, setAt, running] = [instant, Date.now(), runs];
    for (const listener of listeners) listener();
  }

  return {
    now,
    set: (instant) => change(millisecondsOf(instant), running),
    advance: (ms) => change(now() + ms, running),
    isRunning: () => running,
    setRunning: (runs) => change(now(), runs),
    onChange(listener): () => void {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
