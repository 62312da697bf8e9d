import { createHash } from 'node:crypto';
import { assembleNetwork } from './assembly/assemble';
import { buildCatalog } from './catalog';
import { readFolder } from './folder';
import type { SetAside } from './problems';
import type { Line, Network } from './types';

const VERSION_LENGTH = 16;

export interface LoadOptions {
  onProgress?(message: string): void;
}

/** A network, with what its operator should know of how it was read. */
export interface Inspection {
  network: Network;
  feeds: { file: string; role: Line['role']; prefix: string }[];
  setAside: SetAside[];
  notes: string[];
}

/** From the content and not the files, so that saving or zipping a feed anew changes nothing. */
function versionOf(network: Network): string {
  const hash = createHash('sha256').update(JSON.stringify(buildCatalog(network, 'en')));
  for (const { stations, departures } of network.patterns) hash.update(stations).update(departures);
  return hash.digest('hex').slice(0, VERSION_LENGTH);
}

export async function inspectNetwork(
  dir: string,
  { onProgress = () => {} }: LoadOptions = {},
): Promise<Inspection> {
  const folder = await readFolder(dir, onProgress);
  onProgress('Working out lines and trains');
  const { network, notes } = assembleNetwork(folder);
  return {
    network: { ...network, version: versionOf(network) },
    feeds: folder.companies.map(({ feed, role, prefix }) => ({ file: feed.file, role, prefix })),
    setAside: folder.companies.flatMap(({ feed }) => feed.setAside),
    notes,
  };
}

/** Reads a folder of GTFS zips and its optional operator.json. Throws `NetworkError` if it can't be used. */
export async function loadNetwork(dir: string, options?: LoadOptions): Promise<Network> {
  return (await inspectNetwork(dir, options)).network;
}
