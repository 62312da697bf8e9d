import { expect, onTestFinished, test } from 'vitest';
import { bodyOf, type TestClient } from '../support/client';
import { eventually } from '../support/eventually';
import { healthOf } from '../support/health';
import { lineIdsOf, suspend } from '../support/incidents';
import { openLive } from '../support/live';
import { seedDevices, seededInstallId } from '../support/seedDevices';
import { startRig, storiesOf } from './support/rig';

/** A server whose heap outgrew this would die, and fail the test. */
const SMALL_HEAP = { NODE_OPTIONS: '--max-old-space-size=160' };

const socketsOf = async (server: TestClient): Promise<number> => (await healthOf(server)).liveSockets;

async function connectAll(server: TestClient, count: number) {
  const hellos = Array.from({ length: count }, (_, index) => ({ installId: seededInstallId(index + 1) }));
  const phones = await Promise.all(hellos.map((hello) => openLive(server.url, hello)));
  onTestFinished(() => phones.forEach((phone) => phone.close()));
  return phones;
}

test('Fault 6: sockets that drop and come back all together miss nothing and leave nothing behind', async () => {
  const { databaseUrl, startServer } = await startRig();
  const server = await startServer(SMALL_HEAP);
  const [line, otherLine] = await lineIdsOf(server);
  await seedDevices(databaseUrl, [
    { count: 400, lineIds: [line] },
    { count: 100, lineIds: [otherLine] },
  ]);

  for (let round = 0; round < 4; round++) {
    const phones = await connectAll(server, 500);
    await suspend(server, `heard-${round}`, [line]);
    const heard = () => phones.map((phone) => phone.notices());
    await eventually(() => storiesOf(heard().slice(0, 400))).toEqual(['disruption']);
    await eventually(() => phones.every((phone) => phone.statuses().length > 0)).toBe(true);
    expect(heard().slice(400).flat()).toEqual([]);

    for (const phone of phones) phone.close();
    await suspend(server, `missed-${round}`, [line]);
    await eventually(() => socketsOf(server)).toBe(0);
    const after = phones[0].notices()[0].id;
    const inbox = await server.get(`/notices?after=${after}`, {
      authorization: `Bearer ${seededInstallId(1)}`,
    });
    expect(inbox.body.notices).toMatchObject([{ incidentId: `missed-${round}` }]);
  }
});

test('Fault 6: sockets that never read are cut before they cost memory, and the others hear everything', async () => {
  const { databaseUrl, startServer } = await startRig();
  const server = await startServer(SMALL_HEAP);
  const lineIds = await lineIdsOf(server);
  await seedDevices(databaseUrl, [{ count: 21, lineIds }]);
  const [reader, ...deaf] = await connectAll(server, 21);
  for (const { socket } of deaf) socket.pause();

  // A long cause on every line soon fills the megabytes that the kernel holds for a loopback socket.
  const sections = lineIds.map((lineId) => ({ lineId, state: 'delayed' }));
  let posts = 0;
  while ((await socketsOf(server)) > 1 && posts < 1000) {
    const cause = `${posts++}`.padEnd(500, '雪');
    bodyOf(await server.operator('PUT', '/operator/incidents/snow', { sections, cause }));
  }

  expect(await socketsOf(server)).toBe(1);
  await eventually(() => reader.statuses().length).toBe(posts * lineIds.length);
  expect(await server.residentMb()).toBeLessThan(500);
});
