import type { AddressInfo } from 'node:net';
import { MINUTE_MS, SECOND_MS } from '@noriba/contract';
import { createServer, type Server } from '@noriba/server';
import type { HttpSettings } from '@noriba/server/http';
import type { Instant, Network } from '@noriba/server/network';
import { pino, type Logger } from 'pino';
import { createSettableClock } from './clock';
import type { Controls } from './controls';
import type { Replay } from './feeds/replay';
import { createSwitchboard } from './feeds/switchboard';
import { createGateway } from './gateway';
import { createOperatorClient } from './operatorClient';
import { createRailway } from './railway/railway';
import { scenarioFor } from './railway/scenario';
import { createSeatSystem } from './railway/seats';
import { withLocalLinks } from './sites/localLinks';
import { createStandInHost } from './standInHost';

export const LOOPBACK = '127.0.0.1';

export interface DevStackOptions {
  network: Network;
  databaseUrl: string;
  http: HttpSettings;
  at: Instant;
  /** Whether the clock runs on from `at`. */
  running?: boolean;
  /** No scripted incidents and no everyday delays. */
  calm?: boolean;
  /** Served in place of the simulated railway's feeds. */
  replay?: Replay;
  /** The server's port. By default a free one, as the stand-ins' always is. */
  port?: number;
  /** This computer's address on the local network. Without it only loopback is served. */
  lanAddress?: string;
  pollEveryMs?: number;
  log?: Logger;
}

export interface DevStack extends Controls {
  apiUrl: string;
  standInUrl: string;
  close(): Promise<void>;
}

/** Runs the real server among its stand-ins. It listens only once the scenario, feeds and seats are in. */
export async function startDevStack(options: DevStackOptions): Promise<DevStack> {
  const { network, at, replay, lanAddress, log = pino({ level: 'warn' }) } = options;
  const steps = options.calm || replay ? [] : scenarioFor(network, at);
  const clock = createSettableClock({ at: steps[0]?.at ?? at, running: false });

  // The server is made with the stand-ins' address, and the stand-ins call the server.
  let provideServer!: (server: Server) => void;
  const futureServer = new Promise<Server>((resolve) => (provideServer = resolve));
  const operator = createOperatorClient(futureServer, options.http.operatorToken);
  const railway = createRailway({ network, clock, operator, everydayDelays: !options.calm });
  const feeds = createSwitchboard((replay ?? railway).sources);
  const gateway = createGateway(clock);

  let upkeep = Promise.resolve();
  function inTurn(work: () => Promise<void>): void {
    upkeep = upkeep.then(work).catch((err) => log.error({ err }, 'The simulated railway fell behind'));
  }
  const runChores = async (): Promise<void> => (await futureServer).runChores();
  const refreshSeats = createSeatSystem(network, clock, operator);
  const settle = (): Promise<void> => upkeep.then(runChores);

  const controls = { network, clock, operator, railway: replay ? null : railway, feeds, gateway, settle };
  const standIns = await createStandInHost(controls, log);
  const host = lanAddress ? '0.0.0.0' : LOOPBACK;
  const urlOf = (listening: Pick<Server['api'], 'server'>, address = lanAddress ?? LOOPBACK): string =>
    `http://${address}:${(listening.server.address() as AddressInfo).port}`;
  let server: Server | undefined;
  const seatTimer = setInterval(() => server && inTurn(refreshSeats), MINUTE_MS);

  async function close(): Promise<void> {
    clearInterval(seatTimer);
    await upkeep;
    await server?.close();
    await standIns.close();
  }

  try {
    await standIns.listen({ host, port: 0 });
    server = await createServer({
      network: withLocalLinks(network, urlOf(standIns)),
      clock,
      log,
      databaseUrl: options.databaseUrl,
      http: options.http,
      feeds: {
        urls: feeds.urls(urlOf(standIns, LOOPBACK)),
        pollEveryMs: options.pollEveryMs ?? 5 * SECOND_MS,
      },
      gateway: { url: `${urlOf(standIns, LOOPBACK)}/gateway` },
    });
    provideServer(server);
    for (const step of steps) {
      clock.set(step.at);
      await step.play(operator, railway);
      await runChores();
    }
    clock.set(at);
    await refreshSeats();
    await runChores();
    await server.api.listen({ host, port: options.port ?? 0 });
  } catch (error) {
    await close();
    throw error;
  }

  clock.setRunning(options.running ?? false);
  // Apps hear of a move last, so that what they then fetch already fits the new time.
  clock.onChange(() => inTurn(() => refreshSeats().then(runChores).then(gateway.announceClock)));
  return { ...controls, apiUrl: urlOf(server.api), standInUrl: urlOf(standIns), close };
}
