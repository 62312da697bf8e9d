import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createLog } from '../../../server/src/log';
import { untilDispatched } from '../../support/health';
import { suspend } from '../../support/incidents';
import { openLive } from '../../support/live';
import { LINE, OTHER_LINE, startServer } from './setUp';

test('registering again, also many times at once, keeps one device with its lines and language', async () => {
  const server = await startServer();
  const registration = { installId: randomUUID(), pushChannelId: 'first', language: 'ja' } as const;
  const [device] = await Promise.all(Array.from({ length: 8 }, () => server.registerDevice(registration)));
  expect(await server.query('select push_channel_id from devices')).toEqual([{ push_channel_id: 'first' }]);

  await device.subscribe([LINE]);
  await server.registerDevice({ installId: device.installId.toUpperCase(), pushChannelId: 'second' });
  expect(await server.query('select push_channel_id, language, line_ids from devices')).toEqual([
    { push_channel_id: 'second', language: 'ja', line_ids: [LINE] },
  ]);
});

test("a channel that moves to a new install gets none of the old install's notices", async () => {
  const server = await startServer();
  await (await server.registerDevice({ pushChannelId: 'phone' })).subscribe([LINE, OTHER_LINE]);
  await (await server.registerDevice({ pushChannelId: 'phone' })).subscribe([LINE]);
  await suspend(server, 'wanted', [LINE]);
  await suspend(server, 'unwanted', [OTHER_LINE]);
  await untilDispatched(server);

  expect(server.gateway.accepted).toMatchObject([
    { notice: { incidentId: 'wanted' }, channelIds: ['phone'] },
  ]);
});

test('a line that the timetable no longer has costs the device none of its others', async () => {
  const server = await startServer();
  const device = await server.registerDevice();
  const closed = Array.from({ length: 30 }, (_, index) => ({ lineId: `"closed{${index},`, enabled: true }));
  const lines = [...closed, { lineId: LINE, enabled: true }, { lineId: OTHER_LINE, enabled: false }];
  expect((await device.call('PUT', '/subscriptions', { lines, quietHours: null })).status).toBe(204);
  await suspend(server, 'on', [LINE]);
  await suspend(server, 'off', [OTHER_LINE]);

  expect(await device.notices()).toMatchObject([{ incidentId: 'on' }]);
});

test('subscriptions saved at once, while notices are logged, are all accepted', async () => {
  const server = await startServer();
  const device = await server.registerDevice();
  await device.subscribe([LINE]);
  const writes = Array.from({ length: 20 }, (_, index) => [
    suspend(server, `incident-${index}`, [LINE]),
    device.subscribe([LINE, `future-${index}`]),
    device.subscribe([LINE, OTHER_LINE]),
  ]);
  await Promise.all(writes.flat());

  expect(await device.notices()).toHaveLength(20);
});

test('P1: a call without a known installId is a 401', async () => {
  const server = await startServer();
  const { installId } = await server.registerDevice();
  for (const authorization of ['', 'Bearer', `Bearer ${randomUUID()}`, 'Bearer x', `Basic ${installId}`]) {
    const answer = await server.get(`/notices?installId=${installId}`, { authorization });
    expect(answer).toMatchObject({ status: 401, body: { code: 'unknownDevice' } });
  }
});

test('P1, P3: no installId or address is stored, and the log holds no identifier even after a failure', async () => {
  const lines: string[] = [];
  const server = await startServer({ log: createLog('debug', { write: (line) => lines.push(line) }) });
  lines.length = 0;
  const device = await server.registerDevice();
  await device.subscribe([LINE]);
  await openLive(server.url, device);
  await server.get('/nowhere?stationId=home');
  const stored = JSON.stringify(await server.query('select * from devices'));
  expect(stored).not.toMatch(new RegExp(`${device.installId}|127\\.0`));

  await server.query('alter table devices add check (false) not valid');
  await expect(server.registerDevice({ pushChannelId: 'private-channel' })).rejects.toThrow('500');
  await expect(device.subscribe([OTHER_LINE])).rejects.toThrow('500');
  expect(lines.map((line) => JSON.parse(line).route)).toEqual(['POST /devices', 'PUT /subscriptions']);
  for (const secret of [device.installId, device.pushChannelId, 'private-channel', '127.0', 'stationId']) {
    expect(lines.join()).not.toContain(secret);
  }
});

test('P3: deleting a device removes its rows, and nothing more reaches it', async () => {
  const server = await startServer();
  const device = await server.registerDevice();
  await device.subscribe([LINE]);
  await suspend(server, 'before', [LINE]);
  await untilDispatched(server);
  await device.subscribe([LINE, OTHER_LINE]);

  expect((await device.call('DELETE', '/devices/me')).status).toBe(204);
  await suspend(server, 'after', [LINE]);
  await untilDispatched(server);

  expect(await server.query('select from devices union all select from past_subscriptions')).toEqual([]);
  expect((await device.call('GET', '/notices')).status).toBe(401);
  expect((await device.call('DELETE', '/devices/me')).status).toBe(401);
  expect(server.gateway.noticesFor(device.pushChannelId)).toMatchObject([{ incidentId: 'before' }]);
});

test('P3: a device that is idle for 13 months is purged, and any call keeps one', async () => {
  const server = await startServer({ at: '2027-01-07T08:00:00Z' });
  const [idle, active] = [await server.registerDevice(), await server.registerDevice()];
  server.clock.set('2028-02-07T07:00:00Z');
  await server.runChores();
  expect(await server.query('select from devices')).toHaveLength(2);

  await active.notices();
  server.clock.set('2028-02-07T09:00:00Z');
  await server.runChores();
  await expect(idle.notices()).rejects.toThrow('401');
  expect(await active.notices()).toEqual([]);
});

test('a device that writes too often is refused, while its reads and other devices go on', async () => {
  const server = await startServer();
  const [noisy, other] = [await server.registerDevice(), await server.registerDevice()];
  for (let write = 1; write < 300; write++) await noisy.subscribe([LINE]);

  const refused = await noisy.call('PUT', '/subscriptions', { lines: [] });
  expect(refused).toMatchObject({
    status: 429,
    body: { code: 'tooOften', message: expect.stringContaining('300') },
  });
  expect(Number(refused.headers.get('retry-after'))).toBeGreaterThan(0);
  expect(await noisy.notices()).toEqual([]);
  await other.subscribe([LINE]);
});
