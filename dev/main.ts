import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND_MS } from '@noriba/contract';
import { DatabaseSetupError } from '@noriba/server/db';
import { NetworkError } from '@noriba/server/network';
import { SettingsError } from '../server/src/settings';
import { readFlags, USAGE } from './command/flags';
import { launch, type Launched } from './command/launch';
import { PostgresError } from './postgres';
import { SetupError } from './setupError';

const EXPLAINED_ERRORS = [SetupError, SettingsError, PostgresError, DatabaseSetupError, NetworkError];
const CLOSE_WITHIN_MS = 3 * SECOND_MS;

function report({ facts }: Launched): void {
  const rows = Object.entries(facts).flatMap(([label, fact]) => (fact ? `  ${label.padEnd(16)}${fact}` : []));
  console.log(['', 'Noriba is running. Ctrl-C stops it.', '', ...rows, ''].join('\n'));
}

/** npm passes a signal on to its shell alone, and some shells then die without passing it further. */
function stopWithNpm(): void {
  if (process.env.npm_lifecycle_event !== 'dev') return;
  const shell = process.ppid;
  setInterval(() => {
    if (process.ppid !== shell) process.kill(process.pid, 'SIGTERM');
  }, SECOND_MS / 10);
}

/** Resolves with the exit code on a signal, or when Metro ends by itself. */
function untilStopped({ metro }: Launched): Promise<number> {
  return new Promise((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => resolve(0));
    void metro?.ended.then(() => resolve(1));
  });
}

async function run(): Promise<number> {
  const flags = readFlags(process.argv.slice(2), process.env.INIT_CWD ?? process.cwd());
  if (flags.help) {
    console.log(USAGE);
    return 0;
  }
  stopWithNpm();
  const launched = await launch(flags);
  const stopped = untilStopped(launched);
  report(launched);
  const exitCode = await stopped;
  if (exitCode !== 0) console.error('Metro stopped, so the rest stops too. --no-app runs without it.');
  await Promise.all([launched.metro?.stop(), Promise.race([launched.stack.close(), sleep(CLOSE_WITHIN_MS)])]);
  return exitCode;
}

try {
  process.exit(await run());
} catch (error) {
  console.error(EXPLAINED_ERRORS.some((kind) => error instanceof kind) ? (error as Error).message : error);
  process.exit(1);
}
