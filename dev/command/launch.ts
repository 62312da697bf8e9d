import { codeOf } from '@noriba/server/db';
import { loadNetwork } from '@noriba/server/network';
import { createLog } from '../../server/src/log';
import { loadReplay } from '../feeds/replay';
import { findPostgres } from '../postgres';
import { SetupError } from '../setupError';
import { LOOPBACK, startDevStack, type DevStack } from '../stack';
import { findLanAddress, freePort } from './addresses';
import { claimDevDatabase, devDatabaseName } from './devDatabase';
import { DEV_OPERATOR_TOKEN, readDevSettings } from './environment';
import { DEV_APP_DIR, EXPO_CLI, EXPO_SETTINGS } from './expo';
import type { Flags } from './flags';
import { defaultStartTime } from './startTime';
import { startTethered, type Tethered } from './tethered';

const METRO_PORT = 8081;

export interface Launched {
  stack: DevStack;
  metro: Tethered | null;
  /** What to tell the developer, by label. */
  facts: Record<string, string | false | undefined>;
}

function startMetro({ apiUrl, standInUrl }: DevStack, port: number, lanAddress?: string): Tethered {
  return startTethered(
    [EXPO_CLI, 'start', '--web', '--port', String(port), lanAddress ? '--lan' : '--localhost'],
    {
      cwd: DEV_APP_DIR,
      env: {
        ...process.env,
        ...EXPO_SETTINGS,
        EXPO_PUBLIC_API_URL: apiUrl,
        EXPO_PUBLIC_STAND_IN_URL: standInUrl,
        REACT_NATIVE_PACKAGER_HOSTNAME: lanAddress,
      },
    },
  );
}

export async function launch(flags: Flags): Promise<Launched> {
  const postgres = findPostgres();
  const { http, port, portIsFixed, logLevel } = readDevSettings(process.env);
  const lanAddress = flags.lan ? findLanAddress() : undefined;
  const replay = flags.replayDir === undefined ? undefined : await loadReplay(flags.replayDir);
  const network = await loadNetwork(flags.networkDir);
  const databaseName = postgres.namedDatabase ?? devDatabaseName(flags);
  const databaseUrl = await postgres.ensureDatabase(databaseName);
  await claimDevDatabase(databaseUrl, network.version);

  const appPort = flags.app ? await freePort(port === METRO_PORT ? 0 : METRO_PORT) : METRO_PORT;
  const appOrigins = [lanAddress ?? [], 'localhost', LOOPBACK]
    .flat()
    .map((host) => `http://${host}:${appPort}`);
  const at = flags.at ?? replay?.at ?? defaultStartTime(network, Date.now());
  const stack = await startDevStack({
    network,
    databaseUrl,
    http: { ...http, corsOrigins: [...appOrigins, ...(http.corsOrigins ?? [])] },
    at,
    running: !replay,
    calm: flags.calm,
    replay,
    port: portIsFixed ? port : await freePort(port),
    lanAddress,
    log: createLog(logLevel),
  }).catch((error: unknown) => {
    if (!['EADDRINUSE', 'EACCES'].includes(codeOf(error))) throw error;
    throw new SetupError(`Port ${port} is in use or not allowed. Set PORT to another, or leave it unset.`);
  });

  return {
    stack,
    metro: flags.app ? startMetro(stack, appPort, lanAddress) : null,
    facts: {
      App: flags.app && `http://localhost:${appPort}`,
      'On a phone': flags.app && lanAddress && `exp://${lanAddress}:${appPort}`,
      'Control room': `${stack.standInUrl}/control`,
      Server: stack.apiUrl,
      'Operator token':
        http.operatorToken === DEV_OPERATOR_TOKEN ? DEV_OPERATOR_TOKEN : 'from OPERATOR_TOKEN',
      Network: network.operator.en,
      Clock: `${network.calendar.format(at)}, ${replay ? 'held' : 'running'}`,
      Database: databaseName,
    },
  };
}
