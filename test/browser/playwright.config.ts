import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { defineConfig } from '@playwright/test';
import { loadDotEnv } from '../../dev/postgres';

loadDotEnv();

const installedChromium =
  process.env.CHROMIUM_PATH ||
  (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap((folder) => [join(folder, 'chromium'), join(folder, 'chromium-browser')])
    .find(existsSync);

// Playwright empties this folder at each start, so runs side by side each need their own.
process.env.NORIBA_RUN ??= String(process.pid);

export default defineConfig({
  testMatch: '*.spec.ts',
  globalSetup: './support/serveApp.ts',
  outputDir: `../../test-results/${process.env.NORIBA_RUN}`,
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    channel: installedChromium ? undefined : 'chrome',
    launchOptions: {
      executablePath: installedChromium,
      args: [
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-sync',
        '--no-first-run',
        '--no-proxy-server',
        '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
      ],
    },
  },
});
