import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { expect, onTestFinished, test, vi } from 'vitest';
import { eventually } from '../../support/eventually';
import { healthOf } from '../../support/health';
import { suspend } from '../../support/incidents';
import { openLive } from '../../support/live';
import { LINE, OTHER_LINE, startServer } from './setUp';

test('anyone hears of status changes, and only a known device of its notices', async () => {
  const server = await startServer();
  const device = await server.registerDevice({ language: 'ja' });
  await device.subscribe([LINE]);
  const silent = await openLive(server.url);
  const stranger = await openLive(server.url, { installId: randomUUID(), language: 'ja' });
  const known = await openLive(server.url, { installId: device.installId });
  await suspend(server, 'signal', [LINE]);

  const status = (cause: string) => ({
    type: 'status',
    statuses: [{ lineId: LINE, state: 'suspended', cause }],
  });
  await eventually(() => silent.messages).toMatchObject([status('Signal failure')]);
  await eventually(() => stranger.messages).toMatchObject([
    { type: 'ready', known: false },
    status('信号故障'),
  ]);
  await eventually(known.notices).toEqual(await device.notices());
  await eventually(known.statuses).toMatchObject([{ cause: '信号故障' }]);
  expect(known.messages[0]).toEqual({ type: 'ready', known: true });
});

test('an open socket follows a subscription that is changed through another server', async () => {
  const server = await startServer();
  const other = await startServer({ databaseUrl: server.databaseUrl });
  const device = await server.registerDevice();
  await device.subscribe([LINE]);
  const live = await openLive(other.url, device);
  await device.subscribe([OTHER_LINE]);
  await suspend(server, 'dropped', [LINE]);
  await suspend(server, 'added', [OTHER_LINE]);

  await eventually(live.notices).toMatchObject([{ incidentId: 'added' }]);
});

test('a socket that sends anything but a few hellos is closed', async () => {
  const server = await startServer();
  async function closingCodeAfter(messages: string[]): Promise<number> {
    const { socket } = await openLive(server.url);
    for (const message of messages) socket.send(message);
    return (await once(socket, 'close'))[0];
  }

  expect(await closingCodeAfter(['hello'])).toBe(1008);
  expect(await closingCodeAfter(['{"installId":7}'])).toBe(1008);
  expect(await closingCodeAfter(Array(50).fill('{}'))).toBe(1008);
  expect(await closingCodeAfter([' '.repeat(2000)])).toBe(1009);
  expect(await server.get('/live')).toMatchObject({ status: 400, body: { code: 'malformed' } });
});

test('a socket that stops answering heartbeats is cut, and one that answers is kept', async () => {
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  onTestFinished(() => void vi.useRealTimers());
  const server = await startServer();
  const [answering, vanished] = [await openLive(server.url, {}), await openLive(server.url, {})];
  vanished.socket.pause();

  vi.advanceTimersByTime(30_000);
  await once(answering.socket, 'ping');
  // The answer to this shows that the server has read the pong before it.
  answering.socket.ping();
  await once(answering.socket, 'pong');
  vi.advanceTimersByTime(30_000);

  await eventually(async () => (await healthOf(server)).liveSockets).toBe(1);
  await suspend(server, 'signal', [LINE]);
  await eventually(answering.statuses).toHaveLength(1);
  vanished.close();
});
