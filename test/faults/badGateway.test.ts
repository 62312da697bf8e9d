import { setTimeout as sleep } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { eventually } from '../support/eventually';
import { untilDispatched } from '../support/health';
import { lineIdsOf, resolve, suspend } from '../support/incidents';
import { seedDevices, seededNumberOf } from '../support/seedDevices';
import { startRig, storiesOf } from './support/rig';

const SUBSCRIBERS = 15_000;

async function startCrowdedRig() {
  const rig = await startRig();
  const server = await rig.startServer();
  const [line, otherLine] = await lineIdsOf(server);
  await seedDevices(rig.databaseUrl, [
    { count: SUBSCRIBERS, lineIds: [line] },
    { count: 1000, lineIds: [otherLine] },
  ]);
  return { ...rig, server, line };
}

test('Fault 4: a gateway that is slow, fails, throttles and reports dead channels gets each notice once', async () => {
  const { gateway, server, line, deliveries } = await startCrowdedRig();
  const isDead = (channelId: string) => seededNumberOf(channelId) % 100 === 0;
  gateway.replyWith(async ({ channelIds }) => {
    const turn = gateway.posts.length;
    if (turn <= 20 && turn % 4 === 0) return { status: 500 };
    if (turn === 7) return { status: 429, headers: { 'retry-after': '1' } };
    if (turn % 3 === 0) await sleep(400);
    return { body: { gone: channelIds.filter(isDead) } };
  });

  await suspend(server, 'storm', [line]);
  await untilDispatched(server);
  await resolve(server, 'storm');
  await untilDispatched(server);

  const delivered = [...deliveries()];
  const storiesWhere = (dead: boolean) =>
    storiesOf(delivered.filter(([channelId]) => isDead(channelId) === dead).map(([, notices]) => notices));
  expect(delivered.length).toBe(SUBSCRIBERS);
  expect(delivered.some(([channelId]) => seededNumberOf(channelId) > SUBSCRIBERS)).toBe(false);
  expect(storiesWhere(false)).toEqual(['disruption allClear']);
  expect(storiesWhere(true)).toEqual(['disruption']);
  expect(Math.max(...gateway.posts.map(({ channelIds }) => channelIds.length))).toBe(1000);
});

test('Fault 4: neither a late retry nor a slow post puts a suspension on top of its all-clear', async () => {
  const { gateway, server, line, deliveries } = await startCrowdedRig();
  let recover = () => {};
  const recovered = new Promise<void>((done) => (recover = done));
  gateway.replyWith(({ channelIds }) =>
    seededNumberOf(channelIds[0]) < 10_000 ? { status: 500 } : recovered,
  );

  await suspend(server, 'storm', [line]);
  await eventually(() => new Set(gateway.posts.flatMap(({ channelIds }) => channelIds)).size).toBe(
    SUBSCRIBERS,
  );
  await resolve(server, 'storm');
  gateway.replyWith(() => {});
  await eventually(() => gateway.accepted.some(({ notice }) => notice.kind === 'allClear')).toBe(true);
  recover();
  await untilDispatched(server);

  expect(deliveries().size).toBe(SUBSCRIBERS);
  const stories = storiesOf(deliveries().values());
  expect(stories.filter((story) => story !== 'allClear')).toEqual(['disruption allClear']);
});
