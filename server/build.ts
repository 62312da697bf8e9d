import { build } from 'esbuild';
import manifest from './package.json' with { type: 'json' };

await build({
  absWorkingDir: import.meta.dirname,
  entryPoints: ['src/main.ts'],
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
  // The contract is TypeScript source, so it is bundled. Other packages are loaded from node_modules.
  external: Object.keys(manifest.dependencies).filter((name) => !name.startsWith('@noriba/')),
  logLevel: 'info',
});
