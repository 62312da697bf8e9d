import path from 'node:path';
import { inspectNetwork, NetworkError, type Inspection } from '../network';

/** Loads the folder that the command line names. One that can't be used ends the command with its cause. */
export async function runOnFolder(
  script: string,
  run: (inspection: Inspection) => Promise<void> | void,
): Promise<void> {
  const [dir, ...others] = process.argv.slice(2);
  if (!dir || dir.startsWith('--') || others.length > 0) {
    console.error(
      `Usage: npm run ${script} -- DIR\nDIR is a folder of GTFS zips, with an optional operator.json.`,
    );
    process.exitCode = 1;
    return;
  }
  try {
    // npm runs a script in the project's root, and tells where it was called.
    const folder = path.resolve(process.env.INIT_CWD ?? '', dir);
    await run(await inspectNetwork(folder, { onProgress: (message) => console.error(message) }));
  } catch (error) {
    if (!(error instanceof NetworkError)) throw error;
    console.error(`\nThis network can't be used.\n${error.message}`);
    process.exitCode = 1;
  }
}
