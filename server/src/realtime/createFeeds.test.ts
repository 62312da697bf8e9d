import type { RequestListener } from 'node:http';
import { DAY_MS, MINUTE_MS } from '@noriba/contract';
import { pino } from 'pino';
import { expect, onTestFinished, test } from 'vitest';
import { smallNetwork } from '../../../test/support/gtfs';
import { alertEntity, encodeFeed, startFeedHost, type FeedHost } from '../../../test/support/realtime';
import { startTestServer, type TestServer } from '../../../test/support/server';

const NOW = Date.parse('2027-01-07T08:10:00+09:00');
const network = await smallNetwork();
const everyLine = [{ agencyId: network.agencyIds[0] }];
const delays = alertEntity('delays', { effect: 'SIGNIFICANT_DELAYS', on: everyLine, header: 'Fog' });

async function start(optionsFor: (host: FeedHost) => object = () => ({})) {
  const host = await startFeedHost();
  const api = await startTestServer({
    network,
    at: NOW,
    feeds: host.settings('alerts'),
    ...optionsFor(host),
  });
  onTestFinished(() => api.close().then(host.close));
  await api.server.runChores();
  async function poll(answer: Uint8Array | RequestListener) {
    host.serve('alerts', answer);
    await api.server.runChores();
  }
  return { host, api, poll };
}

const healthOf = async (api: TestServer) => (await api.operator('GET', '/operator/health')).body.feeds;
const stateOf = async (api: TestServer) => (await api.get('/status')).body[0].state;

test('S3: a feed that fails, cannot be decoded or is older ends nothing, and shows in the health report', async () => {
  const { api, poll } = await start();
  const good = encodeFeed([delays], NOW - MINUTE_MS);
  const faults: [Uint8Array | RequestListener, RegExp][] = [
    [(_, response) => response.writeHead(500).end(), /HTTP 500/],
    [(request) => request.socket.destroy(), /could not be downloaded/],
    [Buffer.alloc(0), /empty/],
    [good.subarray(0, -3), /cut short/],
    [Buffer.from('\n<html><body>Sign in to continue</body></html>'), /not GTFS-Realtime/],
    [Buffer.from('{"header":{},"entity":[]}'), /not GTFS-Realtime/],
    [encodeFeed([], NOW, { incrementality: 'DIFFERENTIAL' }), /differential/],
    [encodeFeed([], NOW - 2 * MINUTE_MS), /older/],
  ];
  await poll(good);
  for (const [answer, problem] of faults) {
    await poll(answer);
    expect(await stateOf(api)).toBe('delayed');
    expect((await healthOf(api)).alerts).toMatchObject({
      ok: false,
      problem: expect.stringMatching(problem),
      ageSeconds: 60,
    });
  }

  await poll(encodeFeed([], NOW));
  expect(await stateOf(api)).toBe('normal');
  expect((await healthOf(api)).alerts).toMatchObject({
    ok: true,
    problem: null,
    failingSince: null,
    ageSeconds: 0,
  });
});

test('S3: a stored feed time in the future does not block later feeds', async () => {
  const { api, poll } = await start();
  // Tomorrow; milliseconds for seconds; the largest value there is.
  for (const timestamp of [(NOW + DAY_MS) / 1000, NOW, '18446744073709551615']) {
    await poll(encodeFeed([delays], NOW, { timestamp }));
    expect(await stateOf(api)).toBe('delayed');
    expect((await healthOf(api)).alerts.ageSeconds).toBe(0);
    await poll(encodeFeed([], NOW - MINUTE_MS));
    expect(await stateOf(api)).toBe('normal');
  }
});

test('S3: one bad entity neither blocks the others nor ends its own incident', async () => {
  const { api, poll } = await start();
  const entityField = (...bytes: number[]) => Buffer.from([0x12, bytes.length, ...bytes]);
  await poll(Buffer.concat([entityField(), encodeFeed([delays], NOW)]));
  expect(await stateOf(api)).toBe('delayed');

  const brokenAlert = entityField(0x0a, 6, ...Buffer.from('delays'), 0x2a, 99);
  await poll(Buffer.concat([encodeFeed([], NOW), brokenAlert]));
  expect(await stateOf(api)).toBe('delayed');
  expect((await healthOf(api)).alerts).toMatchObject({ ok: true, unreadable: 1 });
});

test('B8: what matches nothing is counted and reported', async () => {
  const { api, poll } = await start();
  await poll(encodeFeed([delays, alertEntity('elsewhere', { on: [{ routeId: 'unknown' }] })], NOW));
  expect((await healthOf(api)).alerts).toMatchObject({
    matched: 1,
    matchRate: 0.5,
    unmatchedIds: ['elsewhere'],
  });
  expect((await api.operator('GET', '/operator/metrics')).body).toContain(
    'noriba_feed_match_ratio{feed="alerts"} 0.5',
  );
});

test('a URL that several kinds share is fetched once, and neither it nor the headers are logged', async () => {
  const logged: string[] = [];
  const { api, host, poll } = await start(({ urls, settings }) => {
    const url = `${urls.alerts}?key=secret`;
    return {
      feeds: { ...settings(), urls: { alerts: url, tripUpdates: url }, headers: { 'x-api-key': 'secret' } },
      log: pino({ level: 'trace' }, { write: (line) => logged.push(line) }),
    };
  });
  host.requests.length = 0;
  await poll(encodeFeed([delays], NOW));
  expect(host.requests).toMatchObject([{ headers: { 'x-api-key': 'secret' } }]);
  expect(await healthOf(api)).toMatchObject({ alerts: { ok: true }, tripUpdates: { ok: true } });
  expect(logged.join()).toContain('HTTP 503');
  expect(logged.join()).not.toContain('secret');
});

test('a second server follows the stored feed and its faults without polling', async () => {
  const { api, host, poll } = await start();
  await poll(encodeFeed([delays], NOW));
  const feeds = { ...host.settings('alerts'), headers: { 'x-server': 'second' } };
  const second = await startTestServer({ network, at: NOW, feeds, databaseUrl: api.databaseUrl });
  onTestFinished(second.close);
  expect(await stateOf(second)).toBe('delayed');

  await poll(encodeFeed([alertEntity('works', { on: everyLine, header: 'Works' })], NOW));
  await expect
    .poll(async () => (await second.get('/advisories')).body, { timeout: 20_000 })
    .toMatchObject([{ title: 'Works' }]);
  await poll(Buffer.alloc(0));
  await expect
    .poll(async () => (await healthOf(second)).alerts.problem, { timeout: 20_000 })
    .toBe('The feed is empty.');
  await second.server.runChores();
  expect(host.requests.filter(({ headers }) => headers['x-server'])).toEqual([]);
});
