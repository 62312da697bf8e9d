import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';

/** The contract is TypeScript source, so it is bundled. Other packages are loaded from node_modules. */
const BUNDLED = ['@noriba/contract', '@noriba/contract/schemas'];

await build({
  absWorkingDir: import.meta.dirname,
  entryPoints: ['src/main.ts'],
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
  packages: 'external',
  alias: Object.fromEntries(BUNDLED.map((name) => [name, fileURLToPath(import.meta.resolve(name))])),
  logLevel: 'info',
});
