import { HOUR_MS } from '@noriba/contract';
import { gatewayBatchSchema } from '@noriba/contract/schemas';
import { expect, test } from 'vitest';
import { eventually } from '../../support/eventually';
import { healthOf, untilDispatched } from '../../support/health';
import { resolve, suspend } from '../../support/incidents';
import { seedDevices, seededNumberOf } from '../../support/seedDevices';
import { LINE, OTHER_LINE, startServer } from './setUp';

async function startWithSubscriber() {
  const server = await startServer();
  const device = await server.registerDevice();
  await device.subscribe([LINE]);
  const { gateway } = server;
  const pushed = async () => {
    await untilDispatched(server);
    return gateway.noticesFor(device.pushChannelId).map(({ kind }) => kind);
  };
  return { server, device, gateway, pushed };
}

async function startWithRefusedNotice() {
  const scene = await startWithSubscriber();
  scene.gateway.replyWith(() => ({ status: 500 }));
  await suspend(scene.server, 'signal', [LINE]);
  await eventually(async () => (await healthOf(scene.server)).dispatch).toEqual({
    configured: true,
    backlog: 1,
    failure: 'HTTP 500',
  });
  return scene;
}

test('the gateway gets batches of at most 1,000 channels, each in one language, with its token', async () => {
  const server = await startServer();
  await seedDevices(server.databaseUrl, [{ count: 3000, lineIds: [LINE] }]);
  await suspend(server, 'signal', [LINE]);
  await untilDispatched(server);

  const batches = server.gateway.posts.map((post) => {
    const { notice, channelIds } = gatewayBatchSchema.parse(post);
    const english = channelIds.filter((channelId) => seededNumberOf(channelId) % 5 === 0);
    const language = /\p{Script=Han}/u.test(notice.title) ? 'ja' : 'en';
    return `${language}: ${english.length} of ${channelIds.length}, ${post.authorization}`;
  });
  expect(batches.sort()).toEqual([
    'en: 600 of 600, Bearer sesame',
    'ja: 0 of 1000, Bearer sesame',
    'ja: 0 of 1000, Bearer sesame',
    'ja: 0 of 400, Bearer sesame',
  ]);
});

test('a pushChannelId with a newline is rejected', async () => {
  const server = await startServer();
  await expect(server.registerDevice({ pushChannelId: 'a\nb' })).rejects.toThrow(/400.*pushChannelId/);
});

test('a pushChannelId with JSON metacharacters reaches the gateway unchanged', async () => {
  const server = await startServer();
  const pushChannelId = 'a","b\\n {駅}';
  await (await server.registerDevice({ pushChannelId })).subscribe([LINE]);
  await suspend(server, 'signal', [LINE]);
  await untilDispatched(server);

  expect(server.gateway.accepted).toMatchObject([{ channelIds: [pushChannelId] }]);
});

test('a refused notice is retried, also for a rider who has changed their lines since', async () => {
  const { device, gateway, pushed } = await startWithRefusedNotice();
  await device.subscribe([LINE, OTHER_LINE]);
  gateway.replyWith(() => ({ status: 202, body: 'gone fishing' }));
  expect(await pushed()).toEqual(['disruption']);
});

test('N3: a refused notice is dropped once a later one has replaced it', async () => {
  const { server, gateway, pushed } = await startWithRefusedNotice();
  gateway.replyWith(({ notice }) => ({ status: notice.kind === 'allClear' ? 200 : 500 }));
  await resolve(server, 'signal');
  expect(await pushed()).toEqual(['allClear']);
});

test('a refused notice is dropped once it is out of date, and stays in the inbox', async () => {
  const { server, device, pushed } = await startWithRefusedNotice();
  server.clock.advance(7 * HOUR_MS);
  expect(await pushed()).toEqual([]);
  expect(await device.notices()).toHaveLength(1);
});

test('nothing is posted until Retry-After has passed', async () => {
  const { server, gateway, pushed } = await startWithSubscriber();
  const isThrottled = () => Date.now() < gateway.posts[0].at + 2000;
  gateway.replyWith(() => (isThrottled() ? { status: 429, headers: { 'retry-after': '2' } } : {}));
  await suspend(server, 'signal', [LINE]);

  expect(await pushed()).toEqual(['disruption']);
  expect(gateway.posts).toHaveLength(2);
});

test('a dead channel gets nothing more until its device registers again', async () => {
  const { server, device, gateway, pushed } = await startWithSubscriber();
  gateway.replyWith(() => ({ body: { gone: [device.pushChannelId, 7] } }));
  for (const revision of [0, 1]) {
    await suspend(server, 'signal', [LINE], revision);
    expect(await pushed()).toEqual(['disruption']);
  }

  await server.registerDevice(device);
  await resolve(server, 'signal');
  expect(await pushed()).toEqual(['disruption', 'allClear']);
  expect(await device.notices()).toHaveLength(3);
});
