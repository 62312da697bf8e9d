import { execFileSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import type { Notice } from '@noriba/contract';
import { beforeAll, onTestFinished } from 'vitest';
import { createTestDatabase } from '../../support/database';
import { startTestGateway } from '../../support/gateway';
import { startServerProcess } from '../../support/serverProcess';

const ROOT = fileURLToPath(new URL('../../..', import.meta.url));

beforeAll(
  () =>
    void execFileSync(process.execPath, ['--import', 'tsx', 'server/build.ts'], { cwd: ROOT, stdio: 'pipe' }),
);

/** A database, a gateway and production servers, which all end with the test. */
export async function startRig() {
  const database = await createTestDatabase();
  onTestFinished(database.drop);
  const gateway = await startTestGateway();
  onTestFinished(gateway.close);

  async function startServer(settings: Record<string, string> = {}) {
    const server = await startServerProcess({
      DATABASE_URL: database.url,
      NETWORK_DIR: `${ROOT}/network`,
      PUSH_GATEWAY_URL: gateway.url,
      ...settings,
    });
    onTestFinished(async () => void (await server.end('SIGKILL')));
    return server;
  }

  /** What the gateway accepted for each channel, in order and with any repeats. */
  function deliveries(): Map<string, Notice[]> {
    const byChannel = new Map<string, Notice[]>();
    for (const { notice, channelIds } of gateway.accepted) {
      for (const channelId of channelIds)
        byChannel.set(channelId, [...(byChannel.get(channelId) ?? []), notice]);
    }
    return byChannel;
  }

  return { databaseUrl: database.url, gateway, startServer, deliveries };
}

/** The distinct stories among many channels' notices, such as `disruption allClear`. */
export function storiesOf(deliveries: Iterable<readonly Notice[]>): string[] {
  return [...new Set(Array.from(deliveries, (notices) => notices.map(({ kind }) => kind).join(' ')))].sort();
}
