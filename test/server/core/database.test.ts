import { isDatabaseAway, openDatabase } from '@noriba/server/db';
import { pino } from 'pino';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createTestDatabase } from '../../support/database';
import { eventually } from '../../support/eventually';

/** Two servers' connections, opened together on an empty database, each following the topic `news`. */
async function openPair() {
  const database = await createTestDatabase();
  onTestFinished(database.drop);
  return Promise.all(
    [1, 2].map(async () => {
      const db = await openDatabase(database.url, pino({ level: 'silent' }));
      let closing: Promise<void> | undefined;
      const close = () => (closing ??= db.close());
      onTestFinished(close);
      const catchUp = vi.fn(async () => {});
      db.follow('news', catchUp);
      await db.startFollowing();
      return { db, catchUp, close, announce: () => db.transaction(async (tx) => tx.announce('news')) };
    }),
  );
}

test('of two servers that start together exactly one leads, until it stops', async () => {
  const pair = await openPair();
  const [leader, follower] = pair[0].db.leads() ? pair : pair.toReversed();
  expect([leader.db.leads(), follower.db.leads()]).toEqual([true, false]);

  await leader.close();
  await eventually(follower.db.leads).toBe(true);
});

test('an announcement is followed here before the transaction resolves, and elsewhere soon after', async () => {
  const [here, there] = await openPair();
  await here.announce();
  expect(here.catchUp).toHaveBeenCalledTimes(2);
  await eventually(() => there.catchUp).toHaveBeenCalledTimes(2);
});

test('a transaction that throws writes and announces nothing', async () => {
  const [{ db, catchUp }] = await openPair();
  const failing = db.transaction(async (tx) => {
    await tx.client.query('create table scratch ()');
    tx.announce('news');
    throw new Error('refused');
  });

  await expect(failing).rejects.toThrow('refused');
  const missingTable = await db.pool.query('select from scratch').catch((error) => error);
  expect(missingTable.code).toBe('42P01');
  expect(isDatabaseAway(missingTable)).toBe(false);
  expect(catchUp).toHaveBeenCalledOnce();
});

test('a catch-up that fails leaves the write acknowledged, and is tried again', async () => {
  const [{ catchUp, announce }] = await openPair();
  catchUp.mockRejectedValueOnce(new Error('failed'));
  await announce();
  await eventually(() => catchUp).toHaveBeenCalledTimes(3);
});

test('after losing their connections the servers reload in full, and one leads again', async () => {
  const pair = await openPair();
  await pair[0].db.pool.query(`select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and application_name = 'noriba' and pid <> pg_backend_pid()`);

  for (const { catchUp } of pair) await eventually(() => catchUp).toHaveBeenCalledTimes(2);
  await eventually(() => pair.filter(({ db }) => db.leads()).length).toBe(1);
});
