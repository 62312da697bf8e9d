import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import { fileURLToPath } from 'node:url';
import { codeOf } from '@noriba/server/db';
import { Client, DatabaseError, escapeIdentifier } from 'pg';

const ENV_FILE = fileURLToPath(new URL('../.env', import.meta.url));
const HOW_TO_SET = 'set DATABASE_URL=postgres://USER:PASSWORD@HOST:5432 in .env (see .env.example)';

const NO_SUCH_DATABASE = '3D000';
const NOT_PERMITTED = '42501';
const ALREADY_THERE = ['42P04', '23505'];

/** Its message says what is wrong and what to set, so it needs no stack. */
export class PostgresError extends Error {}

export interface PostgresServer {
  /** The database that DATABASE_URL names, if it names one. */
  namedDatabase: string | null;
  urlOf(database: string): string;
  /** Creates the database unless it exists, and gives its URL. */
  ensureDatabase(database: string): Promise<string>;
  dropDatabase(database: string): Promise<void>;
}

/** Adds `.env` to the environment. What is already set there wins. */
export function loadDotEnv(): void {
  if (existsSync(ENV_FILE)) process.loadEnvFile(ENV_FILE);
}

function configuredAddress(): string {
  loadDotEnv();
  return process.env.DATABASE_URL?.trim() || 'postgres://localhost:5432';
}

function parseAddress(address: string): URL {
  if (!/^postgres(ql)?:\/\//.test(address) || !URL.canParse(address)) {
    throw new PostgresError(`DATABASE_URL is not a PostgreSQL address: ${HOW_TO_SET}.`);
  }
  const url = new URL(address);
  // The driver's own default is $USER, which may be unset.
  if (!url.username && !url.searchParams.has('user')) {
    const user = process.env.PGUSER || userInfo().username;
    if (url.host) url.username = user;
    else url.searchParams.set('user', user);
  }
  return url;
}

function explainNoConnection(error: unknown, { host, port, user }: Client): PostgresError {
  const reason = (error instanceof Error && error.message) || codeOf(error);
  if (!(error instanceof DatabaseError) && !/password|SASL|SSL|certificate/.test(reason)) {
    return new PostgresError(
      `No PostgreSQL server answers at ${host}:${port} (${reason}). Start one, or ${HOW_TO_SET}.`,
    );
  }
  return new PostgresError(
    `PostgreSQL at ${host}:${port} refused the login of "${user}" (${reason}). ` +
      `For a role that may log in and create databases, ${HOW_TO_SET}.`,
  );
}

/** The server in DATABASE_URL, or else the one on localhost:5432. */
export function findPostgres(address: string = configuredAddress()): PostgresServer {
  const url = parseAddress(address);
  const namedDatabase = decodeURIComponent(url.pathname.slice(1)) || null;

  function urlOf(database: string): string {
    return Object.assign(new URL(url), { pathname: `/${encodeURIComponent(database)}` }).href;
  }

  async function connect(database: string): Promise<Client> {
    const client = new Client({ connectionString: urlOf(database), connectionTimeoutMillis: 10_000 });
    try {
      await client.connect();
      return client;
    } catch (error) {
      await client.end();
      if (codeOf(error) === NO_SUCH_DATABASE && database !== 'postgres') return connect('postgres');
      throw explainNoConnection(error, client);
    }
  }

  async function administer(work: (client: Client) => Promise<unknown>): Promise<void> {
    const client = await connect(namedDatabase ?? 'postgres');
    await work(client).finally(() => client.end());
  }

  async function create(client: Client, database: string): Promise<void> {
    const { rowCount } = await client.query('select from pg_database where datname = $1', [database]);
    try {
      if (rowCount === 0) {
        await client.query(
          `create database ${escapeIdentifier(database)} template template0 encoding 'UTF8'`,
        );
      }
    } catch (error) {
      if (codeOf(error) === NOT_PERMITTED) {
        throw new PostgresError(
          `The PostgreSQL role "${client.user}" may not create databases. As a superuser, run ` +
            `ALTER ROLE "${client.user}" CREATEDB; or, for another role, ${HOW_TO_SET}.`,
        );
      }
      if (!ALREADY_THERE.includes(codeOf(error))) throw error;
    }
  }

  return {
    namedDatabase,
    urlOf,
    async ensureDatabase(database): Promise<string> {
      await administer((client) => create(client, database));
      return urlOf(database);
    },
    dropDatabase: (database) =>
      administer((client) => client.query(`drop database if exists ${escapeIdentifier(database)} (force)`)),
  };
}
