import { hash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { Client, escapeLiteral } from 'pg';
import { MIGRATIONS_DIR } from '../../server/src/paths';
import { SetupError } from '../setupError';
import { BUNDLED_NETWORK_DIR, type Flags } from './flags';

/** An empty schema of this name marks a database as dev's own. */
const MARK = 'noriba_dev';
/** What riders saved outlasts a restart. All else belongs to the scenario or to an earlier clock. */
const RIDERS_TABLES = ['devices', 'watches'];

export function devDatabaseName({ networkDir, replayDir }: Pick<Flags, 'networkDir' | 'replayDir'>): string {
  if (networkDir === BUNDLED_NETWORK_DIR && !replayDir) return MARK;
  const folders = replayDir ? [networkDir, replayDir] : [networkDir];
  const words = folders.map((folder) =>
    basename(folder)
      .toLowerCase()
      .replace(/[^a-z0-9]+/g, '_'),
  );
  return `${MARK}_${words.join('_').slice(0, 40)}_${hash('sha1', folders.join('\n')).slice(0, 6)}`;
}

async function tablesOf(client: Client): Promise<{ schema: string; name: string }[]> {
  const { rows } = await client.query(
    `select schemaname as schema, quote_ident(tablename) as name from pg_tables
     where schemaname not in ('pg_catalog', 'information_schema')`,
  );
  return rows;
}

/** Gives the note that the last start left on the mark. */
async function markAsOurs(client: Client): Promise<string | null> {
  const { rows } = await client.query(
    `select obj_description(oid, 'pg_namespace') as note from pg_namespace where nspname = $1`,
    [MARK],
  );
  if (rows.length > 0) return rows[0].note;
  if ((await tablesOf(client)).length > 0) {
    throw new SetupError(
      `The database "${client.database}" holds data that npm run dev did not put there, so it is left alone. ` +
        'In DATABASE_URL, name an empty database, or none.',
    );
  }
  await client.query(`create schema ${MARK}`);
  return null;
}

async function takeLock(client: Client): Promise<void> {
  // A run that has only just been stopped needs a moment to let go.
  await client.query(`set lock_timeout = '3s'; select pg_advisory_lock(hashtext('${MARK}'))`).catch(() => {
    throw new SetupError(
      `Another npm run dev is using the database "${client.database}". Stop it, or name another in DATABASE_URL.`,
    );
  });
}

async function startAfresh(client: Client, networkVersion: string): Promise<void> {
  const migrations = await readFile(join(MIGRATIONS_DIR, 'meta/_journal.json'));
  const fingerprint = `${networkVersion} ${hash('sha1', migrations)}`;
  const stillFits = (await markAsOurs(client)) === fingerprint;
  const tables = (await tablesOf(client)).filter(({ schema }) => schema === 'public').map(({ name }) => name);
  const clearing = stillFits
    ? [
        `truncate ${tables.filter((name) => !RIDERS_TABLES.includes(name))}`,
        `update watches set state = 'active', expired_at = null`,
      ]
    : [`drop table ${tables} cascade`, 'drop schema if exists drizzle cascade'];
  await client.query(
    [
      ...(tables.length > 0 ? clearing : []),
      'drop schema if exists pgboss cascade',
      `comment on schema ${MARK} is ${escapeLiteral(fingerprint)}`,
    ].join(';'),
  );
}

/** Takes a database for this run alone, and clears what an earlier run left. It refuses anyone else's. */
export async function claimDevDatabase(
  url: string,
  networkVersion: string,
): Promise<{ release(): Promise<void> }> {
  // The server reports a lost database itself.
  const client = new Client(url).on('error', () => {});
  await client.connect();
  try {
    await takeLock(client);
    await startAfresh(client, networkVersion);
  } catch (error) {
    await client.end();
    throw error;
  }
  return { release: () => client.end() };
}
