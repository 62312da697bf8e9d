import { execFile } from 'node:child_process';
import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { fastifyStatic } from '@fastify/static';
import { fastify } from 'fastify';
import { DEV_APP_DIR, EXPO_CLI, EXPO_SETTINGS } from '../../../dev/command/expo';
import { createTestDatabase } from '../../support/database';

/** Builds one web export of the app's dev entry and serves it, unless NORIBA_APP_URL names a running Metro. */
export default async function serveApp() {
  // Without PostgreSQL, say so once and before the long build.
  await (await createTestDatabase()).drop();
  if (process.env.NORIBA_APP_URL) return;

  await mkdir(join(DEV_APP_DIR, '.cache'), { recursive: true });
  const root = await mkdtemp(join(DEV_APP_DIR, '.cache', 'web-'));
  await promisify(execFile)(
    process.execPath,
    [EXPO_CLI, 'export', '--platform', 'web', '--output-dir', root],
    {
      cwd: DEV_APP_DIR,
      env: { ...process.env, ...EXPO_SETTINGS },
    },
  );

  const host = fastify({ forceCloseConnections: true });
  await host.register(fastifyStatic, { root });
  process.env.NORIBA_APP_URL = await host.listen({ host: '127.0.0.1', port: 0 });

  return async () => {
    await host.close();
    await rm(root, { recursive: true });
  };
}
