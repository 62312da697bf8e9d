import { SECOND_MS } from '@noriba/contract';
import type { Logger } from 'pino';
import { createServer, type Server } from './createServer';
import { DatabaseSetupError } from './db';
import { createLog } from './log';
import { loadNetwork, NetworkError } from './network';
import { readSettings, SettingsError } from './settings';

const SHUTDOWN_WITHIN_MS = 25 * SECOND_MS;
/** After a restart every open app comes back at once. */
const WAITING_CONNECTIONS = 4096;

function closeOnSignals(server: Server, log: Logger): void {
  let isClosing = false;

  async function close(signal: NodeJS.Signals): Promise<void> {
    // npm passes a terminal's Ctrl-C on, so the signal comes twice.
    if (isClosing) return;
    isClosing = true;
    log.info({ signal }, 'Shutting down');
    setTimeout(() => {
      log.error('Shutdown took too long');
      process.exit(1);
    }, SHUTDOWN_WITHIN_MS);
    await server.close();
    process.exit(0);
  }

  process.on('SIGTERM', close).on('SIGINT', close);
}

async function start(): Promise<void> {
  const { networkDir, listen, logLevel, ...parts } = readSettings(process.env);
  const log = createLog(logLevel);
  const network = await loadNetwork(networkDir);
  log.info({ version: network.version, lines: network.ownLines.length }, 'Loaded the network');

  const server = await createServer({ ...parts, network, log, clock: Date });
  closeOnSignals(server, log);
  const url = await server.api.listen({ ...listen, backlog: WAITING_CONNECTIONS }).catch((error: Error) => {
    throw new SettingsError(`HOST and PORT name no place to listen (${error.message}).`);
  });
  log.info(`Noriba is listening at ${url}`);
}

try {
  await start();
} catch (error) {
  const isExplained = [SettingsError, NetworkError, DatabaseSetupError].some((kind) => error instanceof kind);
  console.error('Noriba could not start.');
  console.error(isExplained && error instanceof Error ? error.message : error);
  process.exit(1);
}
