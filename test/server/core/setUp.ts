import { Client } from 'pg';
import { onTestFinished } from 'vitest';
import { startTestGateway } from '../../support/gateway';
import { smallNetwork } from '../../support/gtfs';
import { startTestServer } from '../../support/server';

export const network = await smallNetwork();
export const [LINE, OTHER_LINE] = network.ownLines.map(({ id }) => id);

/** A server with a gateway, both of which end with the test. */
export async function startServer(options: Partial<Parameters<typeof startTestServer>[0]> = {}) {
  const gateway = await startTestGateway();
  onTestFinished(gateway.close);
  const server = await startTestServer({
    network,
    gateway: { url: gateway.url, token: 'sesame' },
    ...options,
  });
  onTestFinished(server.close);

  async function query(text: string) {
    const client = new Client(server.databaseUrl);
    await client.connect();
    return (await client.query(text).finally(() => client.end())).rows;
  }

  return { ...server, gateway, query, runChores: server.server.runChores };
}
