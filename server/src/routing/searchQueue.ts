import { setImmediate } from 'node:timers/promises';
import { Refusal } from '../http';

const MAX_WAITING = 500;
/** The app gives up soon after, so a later answer would be work for nobody. */
const MAX_WAIT_MS = 8000;
const SLICE_MS = 4;

const BUSY = new Refusal(
  429,
  'searchBusy',
  {
    en: 'Many riders are searching right now. Please try again in a moment.',
    ja: 'ただいま検索が混み合っています。しばらくしてからもう一度お試しください。',
  },
  { 'retry-after': 2 },
);

/** Awaited between steps of a search. It lets other requests in once searches have had their slice. */
export type Pause = () => Promise<void> | void;

export interface SearchQueue {
  pause: Pause;
  /** Runs searches one at a time, so that a burst of them costs other requests no more than one does. */
  run<Result>(search: () => Promise<Result>): Promise<Result>;
}

export function createSearchQueue(maxWaiting: number = MAX_WAITING): SearchQueue {
  let tail: Promise<unknown> = Promise.resolve();
  let waiting = 0;
  let sliceEnd = 0;

  function startSlice(): void {
    sliceEnd = performance.now() + SLICE_MS;
  }

  const pause: Pause = () => (performance.now() < sliceEnd ? undefined : setImmediate().then(startSlice));

  async function run<Result>(search: () => Promise<Result>): Promise<Result> {
    if (waiting >= maxWaiting) throw BUSY;
    // Requests that arrive together are all read before the first of them is searched.
    if (waiting++ === 0) tail = setImmediate().then(startSlice);
    const deadline = performance.now() + MAX_WAIT_MS;
    const result = tail
      .then(pause)
      .then(() => (performance.now() > deadline ? Promise.reject(BUSY) : search()));
    tail = result.catch(() => undefined);
    try {
      return await result;
    } finally {
      waiting--;
    }
  }

  return { pause, run };
}
