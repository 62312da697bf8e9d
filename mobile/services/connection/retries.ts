import { createBackoff } from './backoff';
import type { AppDispatch } from '../store';
import { catchUp, type Exchange } from '../sync/exchange';

export interface Retries {
  /** Catches up at once, even if a retry was waiting. */
  catchUpNow(): Promise<void>;
  /** Leaves it out if a retry is waiting: that will cover it, and a struggling server is called no sooner. */
  attempt(exchange: Exchange): Promise<void>;
  retryLater(): void;
  stop(): void;
}

/** Follows every failed exchange with catch-ups, until one gets through. */
export function createRetries(dispatch: AppDispatch): Retries {
  const backoff = createBackoff();
  let waiting = false;
  let stopped = false;

  function retryLater(): void {
    waiting = true;
    if (!stopped) backoff.retry(() => void catchUpNow());
  }

  async function attempt(exchange: Exchange): Promise<void> {
    if (!waiting && !(await dispatch(exchange))) retryLater();
  }

  async function catchUpNow(): Promise<void> {
    waiting = false;
    await attempt(catchUp());
    if (!waiting) backoff.reset();
  }

  function stop(): void {
    stopped = true;
    backoff.reset();
  }

  return { catchUpNow, attempt, retryLater, stop };
}
