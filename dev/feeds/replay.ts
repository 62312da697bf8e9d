import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Instant } from '@noriba/server/network';
import { decodeFeed, type FeedKind } from '@noriba/server/realtime';
import { SetupError } from '../setupError';
import type { Entity } from './protobuf';
import { FEED_KINDS, type FeedSources } from './switchboard';

export interface Replay {
  /** The newest header time. */
  at: Instant;
  sources: FeedSources;
}

interface Capture {
  bytes: Uint8Array;
  headerTime: Instant;
  held: FeedKind[];
  named: FeedKind[];
}

const SIGNS: Record<FeedKind, { field: keyof Entity; name: RegExp }> = {
  alerts: { field: 'alert', name: /alert/i },
  tripUpdates: { field: 'tripUpdate', name: /trip/i },
  vehiclePositions: { field: 'vehicle', name: /vehicle|position/i },
};

async function readCapture(dir: string, name: string): Promise<Capture> {
  const path = join(dir, name);
  try {
    const bytes = await readFile(path);
    const { headerTime, snapshot } = decodeFeed(bytes, Date.now());
    const held = FEED_KINDS.filter((kind) => snapshot.entities.some((entity) => entity[SIGNS[kind].field]));
    const named = held.length > 0 ? [] : FEED_KINDS.filter((kind) => SIGNS[kind].name.test(name));
    if (held.length + named.length === 0) {
      throw new Error('It has no entities, so its name must say "alert", "trip" or "vehicle".');
    }
    return { bytes, headerTime: headerTime ?? 0, held, named };
  } catch (error) {
    throw new SetupError(`${path} cannot be replayed. ${(error as Error).message}`);
  }
}

/** Reads a folder of captured feeds. Where several files hold one kind, the newest is served. */
export async function loadReplay(dir: string): Promise<Replay> {
  const files = await readdir(dir).catch(() => {
    throw new SetupError(`--replay needs a folder of *.pb files, and ${dir} is not a folder.`);
  });
  const names = files.filter((name) => /^[^.].*\.pb$/i.test(name));
  if (names.length === 0) throw new SetupError(`${dir} holds no *.pb file to replay.`);

  const captures = await Promise.all(names.map((name) => readCapture(dir, name)));
  captures.sort((a, b) => b.headerTime - a.headerTime);
  const at = captures[0].headerTime;
  if (!at) throw new SetupError(`No feed in ${dir} has a header time at which to hold the clock.`);

  const sources: FeedSources = {};
  for (const kind of FEED_KINDS) {
    const capture =
      captures.find(({ held }) => held.includes(kind)) ?? captures.find(({ named }) => named.includes(kind));
    if (capture) sources[kind] = () => capture.bytes;
  }
  return { at, sources };
}
