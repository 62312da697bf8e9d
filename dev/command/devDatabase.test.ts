import { Client } from 'pg';
import { expect, onTestFinished, test } from 'vitest';
import { createTestDatabase } from '../../test/support/database';
import { claimDevDatabase, devDatabaseName } from './devDatabase';
import { BUNDLED_NETWORK_DIR } from './flags';

async function emptyDatabase() {
  const { url, drop } = await createTestDatabase();
  const client = new Client(url);
  await client.connect();
  onTestFinished(() => client.end().then(drop));
  return { url, rows: async (sql: string) => (await client.query(sql)).rows };
}

test('each other network or replay has a database of its own, with a name that PostgreSQL keeps whole', () => {
  const names = [
    { networkDir: BUNDLED_NETWORK_DIR },
    { networkDir: BUNDLED_NETWORK_DIR, replayDir: '/a/rt' },
    { networkDir: '/a/Coast Line' },
    { networkDir: '/b/Coast Line' },
    { networkDir: '/a/Coast Line', replayDir: '/a/rt' },
    { networkDir: `/a/${'鉄道 x'.repeat(40)}` },
  ].map(devDatabaseName);
  expect(names[0]).toBe('noriba_dev');
  expect(new Set(names).size).toBe(names.length);
  for (const name of names) expect(name).toMatch(/^noriba_dev\w{0,53}$/);
});

test("a database with someone else's data is refused, and left as it was", async () => {
  const { url, rows } = await emptyDatabase();
  await rows('create schema shop; create table shop.orders as select 1 as id');
  await expect(claimDevDatabase(url, 'v1')).rejects.toThrow(/holds data.*DATABASE_URL/);
  expect(await rows('table shop.orders')).toEqual([{ id: 1 }]);
  expect(await rows(`select from pg_namespace where nspname = 'noriba_dev'`)).toEqual([]);
});

test('an empty database is marked, and for another network it is emptied again', async () => {
  const { url, rows } = await emptyDatabase();
  await (await claimDevDatabase(url, 'v1')).release();
  await rows('create table devices as select 1 as id');
  await (await claimDevDatabase(url, 'v2')).release();
  expect(await rows(`select from pg_tables where schemaname = 'public'`)).toEqual([]);
});

test('a second run may not clear the database of one that is still going', async () => {
  const { url } = await emptyDatabase();
  const first = await claimDevDatabase(url, 'v1');
  await expect(claimDevDatabase(url, 'v1')).rejects.toThrow('Another npm run dev is using');
  await first.release();
});
