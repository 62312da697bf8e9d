// Run after `npm run export`. Exits with 1 if a phone bundle contains a development-only module.
import { fileURLToPath } from 'node:url';
import { inspectExport } from './support/phoneBundles';

const exportDirectory = process.argv[2] ?? fileURLToPath(new URL('../mobile/dist', import.meta.url));
const formatKilobytes = (byteCount: number) => `${Math.round(byteCount / 1024).toLocaleString('en')} KB`;

try {
  for (const bundle of inspectExport(exportDirectory)) {
    const size = `${formatKilobytes(bundle.byteCount)}, ${formatKilobytes(bundle.gzippedByteCount)} gzipped`;
    console.log(`${bundle.platform}: ${size}, ${bundle.moduleCount} modules`);
    for (const source of bundle.forbiddenSources) console.error(`  forbidden module: ${source}`);
    if (bundle.forbiddenSources.length > 0) process.exitCode = 1;
  }
  if (!process.exitCode) console.log('Neither bundle contains a module from dev/, test/, bench/ or zod.');
} catch (error) {
  console.error((error as Error).message);
  process.exitCode = 1;
}
