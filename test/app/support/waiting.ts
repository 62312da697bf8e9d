import { performance } from 'node:perf_hooks';
import { setImmediate, setTimeout } from 'node:timers/promises';

/** Lets all work finish that waits for neither a timer nor a real network. */
export const idle = () => setImmediate();

/** Repeats `check` until it stops throwing. */
export async function eventually(check: () => unknown) {
  const deadline = performance.now() + 30_000;
  for (;;) {
    try {
      return void (await check());
    } catch (error) {
      if (performance.now() > deadline) throw error;
      await setTimeout(10);
    }
  }
}
