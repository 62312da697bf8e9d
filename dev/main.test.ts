import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { rmSync } from 'node:fs';
import { createServer } from 'node:http';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { clientOf, OPERATOR_TOKEN } from '../test/support/client';
import { createTestDatabase } from '../test/support/database';
import { eventually } from '../test/support/eventually';
import { smallNetworkFiles, writeNetwork } from '../test/support/gtfs';
import { listenOnLoopback } from '../test/support/loopback';

const NODE = [process.execPath, '--import', 'tsx', 'dev/main.ts'];
const NPM = ['npm', 'run', 'dev', '--no-update-notifier', '--'];
const networkDir = writeNetwork(smallNetworkFiles());
let database: Awaited<ReturnType<typeof createTestDatabase>>;

beforeAll(async () => void (database = await createTestDatabase()));
afterAll(async () => {
  await database.drop();
  rmSync(networkDir, { recursive: true });
});

function runDev([command, ...args]: string[], flags: string[], settings = {}) {
  const env = { ...process.env, DATABASE_URL: database.url, OPERATOR_TOKEN, PORT: '0', ...settings };
  const child = spawn(command, [...args, '--no-app', '--network', networkDir, ...flags], { env });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text));
  // The pipes close only once every process that inherited them has ended.
  const ended = once(child, 'close').then(([code]) => ({ code, output }));
  const stop = (signal?: NodeJS.Signals) => {
    child.kill(signal);
    return ended;
  };
  onTestFinished(async () => void (await stop()));
  async function ready() {
    await eventually(() => output.includes('Database') || child.exitCode !== null).toBe(true);
    expect(output).toMatch(/Control room +http:\/\/127\.0\.0\.1:\d+\/control/);
    return clientOf(/Server +(\S+)/.exec(output)![1]);
  }
  return { ready, stop, ended };
}

async function bystander() {
  const requests: string[] = [];
  const server = createServer((request, response) => response.end(void requests.push(request.url!)));
  onTestFinished(() => void server.close());
  return { requests, url: await listenOnLoopback(server) };
}

test('a restart keeps what riders saved, and sets the scenario up afresh', { timeout: 120_000 }, async () => {
  const real = await bystander();
  const first = runDev(NODE, ['--at', '2027-01-09T08:00+09:00'], {
    PUSH_GATEWAY_URL: real.url,
    GTFS_RT_ALERTS_URL: real.url,
  });
  const before = await first.ready();
  const rider = await before.registerDevice();
  const train = { trainNo: '1001', date: '2027-01-10' };
  await rider.subscribe(['valley']);
  await rider.call('POST', '/watches', {
    id: randomUUID(),
    ...train,
    depStationId: 'central',
    arrStationId: 'cape',
    cancelNotice: true,
    reminderOffsetMin: null,
  });
  await before.operator('PATCH', '/operator/runs', [{ ...train, cancelled: true }]);
  await before.operator('POST', '/operator/incidents/signal-fault/resolve');
  await before.operator('PUT', '/operator/incidents/left', {
    sections: [{ lineId: 'valley', state: 'suspended' }],
    cause: 'Snow',
  });
  expect(await rider.notices()).toHaveLength(2);
  await eventually(async () => (await before.operator('GET', '/operator/health')).body.dispatch.backlog).toBe(
    0,
  );
  expect(await first.stop('SIGINT')).toEqual({
    code: 0,
    output: expect.not.stringContaining(OPERATOR_TOKEN),
  });
  expect(real.requests).toEqual([]);

  const after = await runDev(NODE, ['--at', '2027-01-07T08:14+09:00']).ready();
  expect((await after.get('/status')).body).toMatchObject([
    { state: 'partial', occurredAt: '2027-01-07T07:52:00+09:00', stale: false },
    { state: 'delayed' },
    { state: 'normal' },
  ]);
  expect((await after.get('/positions?lineId=main')).body).not.toEqual([]);
  const [found] = (await after.get('/express?dep=central&arr=cape&at=2027-01-10T00:00:00Z')).body;
  expect(found).toMatchObject({ ...train, cancelled: false, seatState: expect.any(String) });
  const watches = await after.get('/watches', { authorization: `Bearer ${rider.installId}` });
  expect(watches.body).toMatchObject([{ ...train, state: 'active' }]);
});

test('--calm has no incidents, and a signal to npm alone ends the server too', async () => {
  const dev = runDev(NPM, ['--calm']);
  const server = await dev.ready();
  expect((await server.operator('GET', '/operator/incidents')).body).toEqual([]);
  await dev.stop('SIGTERM');
  await expect(server.get('/health')).rejects.toThrow();
});

test('a PORT that is taken is named, without a stack', async () => {
  const { port } = new URL((await bystander()).url);
  const { code, output } = await runDev(NODE, [], { PORT: port }).ended;
  expect(code).toBe(1);
  expect(output).toContain(`Port ${port} is in use`);
  expect(output).not.toMatch(/^\s+at /m);
});
