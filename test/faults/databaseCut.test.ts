import { expect, test } from 'vitest';
import { OPERATOR_TOKEN } from '../support/client';
import { eventually } from '../support/eventually';
import { healthOf, untilDispatched } from '../support/health';
import { lineIdsOf, resolve, suspend } from '../support/incidents';
import { openLive } from '../support/live';
import { startDatabaseProxy } from './support/databaseProxy';
import { startRig, storiesOf } from './support/rig';

test('Fault 3: without the database reads go on and writes get a 503, and afterwards nothing is missing', async () => {
  const { databaseUrl, startServer, deliveries } = await startRig();
  const proxy = await startDatabaseProxy(databaseUrl);
  const server = await startServer({ DATABASE_URL: proxy.url });
  const unaffected = await startServer();
  const [line, otherLine] = await lineIdsOf(server);
  const [device, latecomer] = [await server.registerDevice(), await server.registerDevice()];
  await device.subscribe([line]);
  const live = await openLive(server.url, device);
  const stateOfLine = async () => (await server.get('/status')).body[0].state;
  const station = (await server.get('/network')).body.lines[0].stationIds[0];

  proxy.cut();
  for (const path of [
    '/status',
    '/network',
    '/advisories',
    `/boards?stationId=${station}`,
    '/operator/metrics',
  ]) {
    expect((await server.get(path, { authorization: `Bearer ${OPERATOR_TOKEN}` })).status, path).toBe(200);
  }
  expect((await server.get('/health')).status).toBe(204);
  expect((await healthOf(server)).database.reachable).toBe(false);

  const resend = () =>
    latecomer.call('PUT', '/subscriptions', { lines: [{ lineId: otherLine, enabled: true }] });
  const refused = await resend();
  expect(refused).toMatchObject({ status: 503, body: { code: 'unavailable' } });
  expect(refused.headers.has('retry-after')).toBe(true);
  await expect(server.registerDevice()).rejects.toThrow('503');
  await expect(suspend(server, 'refused', [line])).rejects.toThrow('503');

  const openedInOutage = openLive(server.url, latecomer);
  await suspend(unaffected, 'missed', [line]);
  await untilDispatched(unaffected);
  expect(await stateOfLine()).toBe('normal');

  proxy.mend();
  await eventually(async () => (await resend()).status).toBe(204);
  await eventually(stateOfLine).toBe('suspended');
  await eventually(() => live.notices()).toMatchObject([{ incidentId: 'missed' }]);

  const lateLive = await openedInOutage;
  await resolve(unaffected, 'missed');
  await suspend(server, 'later', [otherLine]);
  await untilDispatched(server);
  await eventually(() => storiesOf([live.notices()])).toEqual(['disruption allClear']);
  await eventually(() => lateLive.notices()).toMatchObject([{ incidentId: 'later' }]);
  expect(await device.notices()).toEqual(live.notices());
  expect(Object.fromEntries(deliveries())).toEqual({
    [device.pushChannelId]: live.notices(),
    [latecomer.pushChannelId]: lateLive.notices(),
  });
});

test('Fault 3: a line cut again and again under writes loses none that was acknowledged', async () => {
  const { databaseUrl, gateway, startServer } = await startRig();
  const proxy = await startDatabaseProxy(databaseUrl);
  const server = await startServer({ DATABASE_URL: proxy.url });
  const [line] = await lineIdsOf(server);
  const device = await server.registerDevice();
  await device.subscribe([line]);
  const live = await openLive(server.url, device);
  const ids = Array.from({ length: 40 }, (_, index) => `incident-${index}`).sort();
  const queue = [...ids];
  const failures: string[] = [];
  let acknowledged = 0;

  async function postUntilAcknowledged(): Promise<void> {
    for (let id = queue.shift(); id; id = queue.shift()) {
      try {
        await suspend(server, id, [line]);
        if (++acknowledged % 8 === 0) proxy.cut();
        proxy.mend();
      } catch (error) {
        failures.push(String(error));
        queue.push(id);
      }
    }
  }
  await Promise.all([1, 2, 3, 4].map(postUntilAcknowledged));
  await untilDispatched(server);

  expect(failures).not.toEqual([]);
  expect(failures.filter((failure) => !failure.includes('503'))).toEqual([]);
  const inbox = await device.notices();
  expect(inbox.map(({ incidentId }) => incidentId).sort()).toEqual(ids);
  await eventually(() => live.notices()).toEqual(inbox);
  const pushedIds = gateway.noticesFor(device.pushChannelId).map(({ id }) => id);
  expect(new Set(pushedIds)).toEqual(new Set(inbox.map(({ id }) => id)));
  await eventually(async () => (await server.get('/status')).body[0].incidentIds.sort()).toEqual(ids);
});
