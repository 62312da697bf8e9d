// Every later release must pass these tests against the unmodified fixture.
import { readFile } from 'node:fs/promises';
import { Client } from 'pg';
import { expect, onTestFinished, test } from 'vitest';
import { bodyOf } from '../support/client';
import { createTestDatabase } from '../support/database';
import { suspend } from '../support/incidents';
import { startRailway, tokyo } from '../support/liveRailway';

const FIXTURE_URL = new URL('fixtures/database.format1.sql', import.meta.url);
/** Language ja. Subscribed to `bay`, then to `main` and `valley`. Watches trains 1001 and 1003. */
const COMMUTER_INSTALL_ID = '11111111-1111-4111-8111-111111111111';
/** Subscribed to `main`, with quiet hours from 23:00 to 08:30. */
const QUIET_HOURS_INSTALL_ID = '22222222-2222-4222-8222-222222222222';

async function startServerOnFixture() {
  const database = await createTestDatabase();
  onTestFinished(() => database.drop());
  const client = new Client(database.url);
  await client.connect();
  await client.query(await readFile(FIXTURE_URL, 'utf8'));
  await client.end();

  const server = await startRailway({ databaseUrl: database.url });
  const getAsDevice = async (installId: string, path: string) =>
    bodyOf(await server.get(path, { authorization: `Bearer ${installId}` }));
  return { ...server, getAsDevice };
}

test('format 1: watches keep their state, reminder and cancellation toggle', async () => {
  const server = await startServerOnFixture();
  expect(await server.getAsDevice(COMMUTER_INSTALL_ID, '/watches')).toMatchObject([
    { trainNo: '1001', state: 'cancelled', reminderOffsetMin: 30, cancelNotice: true },
    { trainNo: '1003', state: 'active', reminderOffsetMin: null, cancelNotice: false },
  ]);
});

test('format 1: the inbox keeps the notices of current and past subscriptions', async () => {
  const server = await startServerOnFixture();
  const { notices } = await server.getAsDevice(COMMUTER_INSTALL_ID, '/notices');
  expect(notices).toMatchObject([
    { incidentId: 'crowding', kind: 'disruption' },
    { incidentId: 'crowding', kind: 'allClear' },
    { incidentId: 'signal', kind: 'disruption' },
    { incidentId: 'signal', kind: 'update' },
    { kind: 'cancelled' },
  ]);
});

test('format 1: a stored subscription receives new notices in the stored language', async () => {
  const server = await startServerOnFixture();
  await suspend(server, 'rockfall', ['valley']);
  const { notices } = await server.getAsDevice(COMMUTER_INSTALL_ID, '/notices');
  expect(notices.at(-1)).toMatchObject({ incidentId: 'rockfall', title: expect.stringContaining('渓谷線') });
});

test('format 1: a notice suppressed by quiet hours is delivered when they end', async () => {
  const server = await startServerOnFixture();
  await server.moveTo(tokyo('08:30'));
  const { notices } = await server.getAsDevice(QUIET_HOURS_INSTALL_ID, '/notices');
  expect(notices).toMatchObject([{ incidentId: 'signal', createdAt: tokyo('08:30') }]);
});

test('format 1: an open incident keeps its section and resumption estimate', async () => {
  const server = await startServerOnFixture();
  const [mainLineStatus] = bodyOf(await server.get('/status'));
  expect(mainLineStatus).toMatchObject({
    state: 'partial',
    fromStationId: 'park',
    toStationId: 'river',
    cause: 'Signal failure',
    altTransport: true,
    resumeEstimate: tokyo('09:00'),
  });
});

test('format 1: a resolved incident keeps its revisions', async () => {
  const server = await startServerOnFixture();
  expect(bodyOf(await server.get('/incidents/crowding')).revisions).toHaveLength(2);
});

test('format 1: runs keep their seats, formations and cancellations from every source', async () => {
  const server = await startServerOnFixture();
  expect(await server.search()).toMatchObject([
    { trainNo: '1001', cancelled: true },
    { trainNo: '3001', cancelled: true },
    { trainNo: '1003', cancelled: false, seatState: 'few', facilities: ['vending'] },
    { trainNo: '1005', cancelled: true },
  ]);
});
