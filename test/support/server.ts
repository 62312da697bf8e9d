import { createServer, type ServerParts } from '@noriba/server';
import { pino } from 'pino';
import { createSettableClock } from '../../dev/clock';
import { clientOf, OPERATOR_TOKEN } from './client';
import { createTestDatabase } from './database';

export { OPERATOR_TOKEN, type TestDevice } from './client';

interface Options extends Pick<ServerParts, 'network'> {
  /** Where the clock stands until the test moves it. By default, 08:10 on a Thursday in Japan. */
  at?: number | string;
  feeds?: ServerParts['feeds'];
  gateway?: ServerParts['gateway'];
  http?: Partial<ServerParts['http']>;
  log?: ServerParts['log'];
  /** A database that the test drops itself. By default the server has its own. */
  databaseUrl?: string;
}

/** The real server on a free loopback port. */
export async function startTestServer(options: Options) {
  const database = options.databaseUrl
    ? { url: options.databaseUrl, drop: async () => {} }
    : await createTestDatabase();
  const clock = createSettableClock({ at: options.at ?? '2027-01-07T08:10:00+09:00', running: false });
  const server = await createServer({
    network: options.network,
    clock,
    log: options.log ?? pino({ level: 'error' }),
    databaseUrl: database.url,
    http: { operatorToken: OPERATOR_TOKEN, ...options.http },
    feeds: options.feeds ?? { urls: {} },
    gateway: options.gateway,
  }).catch(async (error) => {
    await database.drop();
    throw error;
  });
  const url = await server.api.listen({ host: '127.0.0.1', port: 0 });

  let closing: Promise<void> | undefined;
  return {
    ...clientOf(url),
    server,
    clock,
    databaseUrl: database.url,
    close: () => (closing ??= server.close().finally(database.drop)),
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
