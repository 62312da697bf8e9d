import { SECOND_MS } from '@noriba/contract';

const FIRST_WAIT_MS = SECOND_MS;
const LONGEST_WAIT_MS = 30 * SECOND_MS;

export interface Backoff {
  /** Runs `attempt` after a wait that doubles each time. It replaces an attempt that is still waiting. */
  retry(attempt: () => void): void;
  /** Drops a waiting attempt, and starts again from the shortest wait. */
  reset(): void;
}

export function createBackoff(): Backoff {
  let waitMs = FIRST_WAIT_MS;
  let timer: ReturnType<typeof setTimeout> | undefined;
  return {
    retry(attempt) {
      clearTimeout(timer);
      // When a server dies all its phones notice at once. Chance spreads their return.
      timer = setTimeout(attempt, waitMs * (0.5 + Math.random()));
      waitMs = Math.min(waitMs * 2, LONGEST_WAIT_MS);
    },
    reset() {
      clearTimeout(timer);
      waitMs = FIRST_WAIT_MS;
    },
  };
}
