import { fork } from 'node:child_process';
import { once } from 'node:events';

export interface Tethered {
  ended: Promise<unknown>;
  stop(): Promise<void>;
}

/** Starts a Node program in a process group of its own, which cannot outlive this process. */
export function startTethered(args: string[], options: { cwd: string; env: NodeJS.ProcessEnv }): Tethered {
  const tether = fork(new URL('tether.ts', import.meta.url), args, {
    ...options,
    execArgv: ['--import', 'tsx'],
    detached: process.platform !== 'win32',
    stdio: ['ignore', 'pipe', 'pipe', 'ipc'],
  });
  // Without a terminal of its own, Expo neither clears the screen nor waits for keys.
  tether.stdout?.pipe(process.stdout);
  tether.stderr?.pipe(process.stderr);
  const ended = once(tether, 'exit');
  return {
    ended,
    async stop(): Promise<void> {
      if (tether.connected) tether.disconnect();
      await ended;
    },
  };
}
