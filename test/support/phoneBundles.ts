import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';

const PLATFORMS = ['ios', 'android'];
const APP_ENTRY = '/mobile/index.ts';
const FORBIDDEN_SOURCE = /^\/(dev|test|bench)\/|\/node_modules\/(zod|@noriba\/(dev|dev-mobile|test|bench))\//;

function readExportedFile(path: string): Buffer {
  if (!existsSync(path)) throw new Error(`${path} does not exist. Run "npm run export" first.`);
  return readFileSync(path);
}

/** Returns the size and source modules of each platform's bundle in an Expo export. */
export function inspectExport(exportDirectory: string) {
  const { fileMetadata } = JSON.parse(readExportedFile(join(exportDirectory, 'metadata.json')).toString());
  return PLATFORMS.map((platform) => {
    if (!fileMetadata[platform]) throw new Error(`metadata.json lists no bundle for platform "${platform}".`);
    const bundlePath = join(exportDirectory, fileMetadata[platform].bundle);
    const bundle = readExportedFile(bundlePath);
    const sources: string[] = JSON.parse(readExportedFile(`${bundlePath}.map`).toString()).sources;
    // Guards against a false pass: FORBIDDEN_SOURCE only matches paths relative to the repository root.
    if (!sources.includes(APP_ENTRY)) throw new Error(`${bundlePath}.map does not list ${APP_ENTRY}.`);
    return {
      platform,
      byteCount: bundle.length,
      gzippedByteCount: gzipSync(bundle).length,
      moduleCount: sources.length,
      forbiddenSources: sources.filter((source) => FORBIDDEN_SOURCE.test(source)),
    };
  });
}
