import { resolve } from 'node:path';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import type { Instant } from '@noriba/server/network';
import { z } from 'zod';
import { SetupError } from '../setupError';

export const BUNDLED_NETWORK_DIR: string = fileURLToPath(new URL('../../network', import.meta.url));

export const USAGE = `Usage: npm run dev -- [flags]

  --network DIR   Run another network folder
  --replay DIR    Serve the captured *.pb feeds in DIR, with the clock held at their time
  --at INSTANT    Start the clock there, such as 2027-01-07T08:10+09:00
  --calm          No scripted incidents or delays
  --no-app        Start no Metro
  --lan           Listen on the local network, for a real phone`;

export interface Flags {
  networkDir: string;
  replayDir?: string;
  at?: Instant;
  calm: boolean;
  app: boolean;
  lan: boolean;
  help: boolean;
}

const SWITCH = { type: 'boolean', default: false } as const;
const VALUE = { type: 'string' } as const;
const OPTIONS = {
  network: VALUE,
  replay: VALUE,
  at: VALUE,
  calm: SWITCH,
  'no-app': SWITCH,
  lan: SWITCH,
  help: SWITCH,
};

function parseInstant(text: string): Instant {
  const toTheMinute = z.iso.datetime({ offset: true, precision: -1 });
  if (z.iso.datetime({ offset: true }).or(toTheMinute).safeParse(text).success) return Date.parse(text);
  throw new Error(`--at needs a date, a time and an offset, and "${text}" is not that.`);
}

/** A folder is taken from `cwd`, where the command was typed. */
export function readFlags(args: string[], cwd: string): Flags {
  try {
    const { values } = parseArgs({ args, options: OPTIONS });
    return {
      networkDir: resolve(cwd, values.network ?? BUNDLED_NETWORK_DIR),
      replayDir: values.replay === undefined ? undefined : resolve(cwd, values.replay),
      at: values.at === undefined ? undefined : parseInstant(values.at),
      calm: values.calm,
      app: !values['no-app'],
      lan: values.lan,
      help: values.help,
    };
  } catch (error) {
    throw new SetupError(`${(error as Error).message}\n\n${USAGE}`);
  }
}
