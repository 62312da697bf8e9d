import { SECOND_MS } from '@noriba/contract';
import { coalesce } from './coalesce';
import type { Chore, Core } from './feature';

export interface ChoreRunner {
  /** Runs every chore now, in order, and waits for the last. */
  runAll(): Promise<void>;
  /** Waits for the chores that are under way. */
  stop(): Promise<void>;
}

export function createChoreRunner(
  { db, log }: Pick<Core, 'db' | 'log'>,
  chores: readonly Chore[],
): ChoreRunner {
  let isStopped = false;

  function schedule(chore: Chore): () => Promise<void> {
    let timer: NodeJS.Timeout | undefined;
    const run = coalesce(async () => {
      clearTimeout(timer);
      if (isStopped) return;
      const isOurs = chore.everywhere || db.leads();
      // A follower looks often, so that it takes over promptly when the leader dies.
      timer = setTimeout(run, isOurs ? chore.everyMs : Math.min(chore.everyMs, SECOND_MS));
      try {
        if (isOurs) await chore.run();
      } catch (err) {
        log.error({ err, chore: chore.name }, 'A chore failed');
      }
    });
    void run();
    return run;
  }

  const runs = chores.map(schedule);

  async function runAll(): Promise<void> {
    for (const run of runs) await run();
  }

  return {
    runAll,
    async stop(): Promise<void> {
      isStopped = true;
      await runAll();
    },
  };
}
