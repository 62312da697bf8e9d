import { DAY_MS } from '@noriba/contract';
import { expect, test } from 'vitest';
import { resolve, suspend } from '../../support/incidents';
import type { TestDevice } from '../../support/server';
import { LINE, OTHER_LINE, startServer } from './setUp';

const incidentsOf = async (device: TestDevice) =>
  (await device.notices()).map(({ incidentId }) => incidentId);
const inboxAfter = async (device: TestDevice, cursor: number) =>
  (await device.call('GET', `/notices?after=${cursor}`)).body;

test('N3: an incident on several of my lines is one notice, and only its own later ones share its key', async () => {
  const server = await startServer();
  const device = await server.registerDevice();
  await device.subscribe([LINE, OTHER_LINE]);
  await suspend(server, 'wide', [LINE, OTHER_LINE]);
  await suspend(server, 'separate', [LINE]);
  await resolve(server, 'wide');

  expect(await device.notices()).toMatchObject([
    { id: 1, kind: 'disruption', collapseKey: 'incident:wide', createdAt: '2027-01-07T08:10:00+09:00' },
    { id: 2, kind: 'disruption', collapseKey: 'incident:separate', lineIds: [LINE] },
    { id: 3, kind: 'allClear', collapseKey: 'incident:wide' },
  ]);
});

test('N4: each notice is judged by the subscription that the device had when it was logged', async () => {
  const server = await startServer();
  const device = await server.registerDevice();
  await suspend(server, 'before', [LINE]);
  await device.subscribe([LINE]);
  await suspend(server, 'first', [LINE]);
  await suspend(server, 'not-yet', [OTHER_LINE]);
  await device.subscribe([LINE]);
  await device.subscribe([OTHER_LINE]);
  await suspend(server, 'no-longer', [LINE]);
  await suspend(server, 'second', [OTHER_LINE]);
  await device.subscribe([LINE], { start: '08:00', end: '09:00' });
  await suspend(server, 'quiet', [LINE]);
  await device.subscribe([LINE]);

  expect(await incidentsOf(device)).toEqual(['first', 'second']);
});

test("N4: the cursor moves past others' notices, and comes back from beyond the log's end", async () => {
  const server = await startServer();
  const device = await server.registerDevice();
  await device.subscribe([LINE]);
  await suspend(server, 'mine', [LINE]);
  await suspend(server, 'theirs', [OTHER_LINE]);

  expect(await inboxAfter(device, 0)).toMatchObject({ notices: [{ id: 1 }], cursor: 2 });
  for (const cursor of [1, 2, Number.MAX_SAFE_INTEGER]) {
    expect(await inboxAfter(device, cursor)).toEqual({ notices: [], cursor: 2, more: false });
  }
  expect((await inboxAfter(device, -1)).message).toContain('"after"');
});

test('N4: a long inbox comes in pages that leave nothing out', async () => {
  const server = await startServer();
  const device = await server.registerDevice();
  await device.subscribe([LINE]);
  await suspend(server, 'long', [LINE]);
  const columns = 'collapse_key, created_at, kind, text, line_ids, half_hour';
  await server.query(
    `insert into notice_log (${columns}) select ${columns} from notice_log, generate_series(2, 1200)`,
  );

  const first = await inboxAfter(device, 0);
  const second = await inboxAfter(device, first.cursor);
  expect([first.more, second.more]).toEqual([true, false]);
  const ids = [...first.notices, ...second.notices].map(({ id }) => id);
  expect(ids).toEqual(Array.from({ length: 1200 }, (_, index) => index + 1));
});

test('notices are pruned after 30 days, with the past subscriptions that only they needed', async () => {
  const server = await startServer();
  const device = await server.registerDevice();
  await device.subscribe([LINE]);
  await suspend(server, 'old', [LINE]);
  await device.subscribe([OTHER_LINE]);
  server.clock.advance(2 * DAY_MS);
  await suspend(server, 'recent', [OTHER_LINE]);
  await device.subscribe([]);
  server.clock.advance(29 * DAY_MS);
  await server.runChores();

  expect(await incidentsOf(device)).toEqual(['recent']);
  expect(await server.query('select line_ids from past_subscriptions')).toEqual([{ line_ids: [OTHER_LINE] }]);
});
