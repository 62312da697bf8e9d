import { expect, test } from 'vitest';
import { eventually } from '../support/eventually';
import { healthOf, untilDispatched } from '../support/health';
import { lineIdsOf, suspend } from '../support/incidents';
import { seedDevices, seededInstallId, seededNumberOf } from '../support/seedDevices';
import { startRig, storiesOf } from './support/rig';

const SUBSCRIBERS = 25_000;
const isInFirstRange = (device: number) => device < 10_000;

test.each([
  ['Fault 1: a server killed in a fan-out is followed by one that finishes it', 'SIGKILL', null],
  ['a server asked to stop in a fan-out exits cleanly and leaves the rest to the next', 'SIGTERM', 0],
] as const)('%s', async (_title, signal, exitCode) => {
  const { databaseUrl, gateway, startServer, deliveries } = await startRig();
  const first = await startServer();
  const [line, otherLine] = await lineIdsOf(first);
  await seedDevices(databaseUrl, [
    { count: SUBSCRIBERS, lineIds: [line] },
    { count: 1000, lineIds: [otherLine] },
  ]);

  // The gateway takes the first range and then falls silent, so the end comes in the middle on any machine.
  gateway.replyWith(({ channelIds }) =>
    isInFirstRange(seededNumberOf(channelIds[0])) ? {} : new Promise(() => {}),
  );
  await suspend(first, 'rush', [line]);
  await eventually(async () => (await healthOf(first)).dispatch.backlog).toBe(2);
  expect(await first.end(signal)).toBe(exitCode);
  expect(deliveries().size).toBeLessThan(SUBSCRIBERS / 2);

  gateway.replyWith(() => {});
  const successor = await startServer();
  await untilDispatched(successor, 15_000);

  const delivered = [...deliveries()].map(([channelId, notices]) => ({
    device: seededNumberOf(channelId),
    notices,
  }));
  expect(delivered.length).toBe(SUBSCRIBERS);
  expect(delivered.some(({ device }) => device > SUBSCRIBERS)).toBe(false);
  // A batch in flight may come twice, under the same id, which the phone shows once. A finished range may not.
  const inbox = await successor.get('/notices', { authorization: `Bearer ${seededInstallId(1)}` });
  const noticeIds = new Set(delivered.flatMap(({ notices }) => notices.map(({ id }) => id)));
  expect(inbox.body.notices).toMatchObject([...noticeIds].map((id) => ({ id, kind: 'disruption' })));
  const finishedEarly = delivered
    .filter(({ device }) => isInFirstRange(device))
    .map(({ notices }) => notices);
  expect(storiesOf(finishedEarly)).toEqual(['disruption']);
});
