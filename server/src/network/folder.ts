import { readdir } from 'node:fs/promises';
import path from 'node:path';
import type { Localized } from '@noriba/contract';
import { keepsSameTime } from './timeZone';
import { readFeed } from './gtfs/readFeed';
import type { Feed } from './gtfs/types';
import { OPERATOR_FILE, readOperatorFile } from './operatorFile';
import { operatorSchema, type OperatorSettings } from './operatorSchema';
import { messageOf, NetworkError, operatorMistake, quoted } from './problems';
import type { Line } from './types';

type FeedSetting = NonNullable<OperatorSettings['feeds']>[number];

/** A feed, and the part that it plays in the network. */
export interface Company {
  feed: Feed;
  role: Line['role'];
  /** Put before each of the feed's ids. */
  prefix: string;
  /** From operator.json; without it, each route goes by its agency. */
  names: Localized | null;
}

export interface Folder {
  settings: OperatorSettings;
  /** The operator's own comes first. */
  companies: Company[];
}

async function listFolder(dir: string): Promise<string[]> {
  try {
    return (await readdir(dir)).filter((file) => !file.startsWith('.')).sort();
  } catch (error) {
    throw new NetworkError(dir, `expected a folder that holds GTFS zips (${messageOf(error)})`);
  }
}

function checkFeedSettings(feeds: readonly FeedSetting[], zips: readonly string[]): void {
  feeds.forEach(({ file, role, prefix }, index) => {
    if (!zips.includes(file)) {
      throw operatorMistake(
        `feeds[${index}].file`,
        `there is no ${quoted(file)}; the folder has ${zips.join(', ')}`,
      );
    }
    if (feeds.findIndex((other) => other.file === file) < index) {
      throw operatorMistake(`feeds[${index}].file`, `${quoted(file)} is listed twice; list it once`);
    }
    if (role === 'own' && prefix) {
      throw operatorMistake(
        `feeds[${index}].prefix`,
        "the own feed's ids stay as they are; remove the prefix",
      );
    }
  });
  if (feeds.filter(({ role }) => role === 'own').length !== 1) {
    throw operatorMistake('feeds', 'expected exactly one feed with the role "own"');
  }
}

/** The only feed with trains is the operator's. Between several, only the operator can say. */
function guessRoles(dir: string, feeds: readonly Feed[]): FeedSetting[] {
  const railways = feeds.filter((feed) => feed.trips.some((trip) => trip.route.mode === 'rail'));
  const own = railways[0] ?? feeds[0];
  const roles = feeds.map((feed): FeedSetting => {
    const otherRole = railways.includes(feed) ? 'partner' : 'bus';
    return { file: feed.file, role: feed === own ? 'own' : otherRole };
  });
  if (railways.length === 1 || feeds.length === 1) return roles;
  const example = JSON.stringify({ feeds: roles });
  throw new NetworkError(dir, `say in ${OPERATOR_FILE} which feed is the operator's own, as in ${example}`);
}

function checkTogether(companies: readonly Company[]): void {
  const own = companies[0].feed;
  for (const { feed } of companies) {
    if (keepsSameTime(feed.timeZone, own.timeZone)) continue;
    throw new NetworkError(
      feed.file,
      `its agency_timezone is ${feed.timeZone}, but ${own.file} has ${own.timeZone}`,
    );
  }
  for (const kind of ['stops', 'routes', 'trips'] as const) {
    const fileById = new Map<string, string>();
    for (const { feed, prefix } of companies) {
      for (const { id } of feed[kind]) {
        const other = fileById.get(prefix + id);
        if (other) {
          const cause = `${quoted(prefix + id)} is among the ${kind} of both ${other} and ${feed.file}`;
          throw operatorMistake('feeds', `${cause}; give ${feed.file} another prefix`);
        }
        fileById.set(prefix + id, feed.file);
      }
    }
  }
}

export async function readFolder(dir: string, onProgress: (message: string) => void): Promise<Folder> {
  const files = await listFolder(dir);
  const zips = files.filter((file) => /\.zip$/i.test(file));
  if (zips.length === 0) {
    const advice = files.includes('stop_times.txt') ? '; put its .txt files into one' : '';
    throw new NetworkError(dir, `the folder holds no GTFS zip${advice}`);
  }
  const settings = files.includes(OPERATOR_FILE) ? await readOperatorFile(dir) : operatorSchema.parse({});
  if (settings.feeds) checkFeedSettings(settings.feeds, zips);

  const chosen = settings.feeds?.map(({ file }) => file) ?? zips;
  for (const file of zips) {
    if (!chosen.includes(file)) onProgress(`Skipping ${file}, which ${OPERATOR_FILE} does not list`);
  }
  const feeds: Feed[] = [];
  for (const file of chosen) feeds.push(await readFeed(dir, file, onProgress));

  const companies = (settings.feeds ?? guessRoles(dir, feeds))
    .map(({ file, role, prefix, name }, index) => ({
      feed: feeds[index],
      role,
      prefix: role === 'own' ? '' : (prefix ?? `${path.parse(file).name}:`),
      names: name ?? null,
    }))
    .sort((a, b) => Number(b.role === 'own') - Number(a.role === 'own'));
  if (companies.length > 1) checkTogether(companies);
  return { settings, companies };
}
