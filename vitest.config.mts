import { defineConfig } from 'vitest/config';

const shared = { setupFiles: ['test/support/seedProperties.ts'], testTimeout: 60_000, hookTimeout: 60_000 };

export default defineConfig({
  test: {
    projects: [
      {
        test: {
          ...shared,
          name: 'server',
          include: ['{contract,server,dev}/**/*.test.ts', 'test/server/**/*.test.ts'],
          exclude: ['**/node_modules/**', 'dev/mobile/**'],
        },
      },
      {
        test: {
          ...shared,
          name: 'faults',
          include: ['test/faults/**/*.test.ts'],
          testTimeout: 120_000,
          fileParallelism: false,
        },
      },
    ],
  },
});
