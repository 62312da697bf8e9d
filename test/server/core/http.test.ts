import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { Agent, request } from 'node:http';
import { DAY_MS } from '@noriba/contract';
import { dateOfDay } from '@noriba/server/network';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { eventually } from '../../support/eventually';
import { healthOf } from '../../support/health';
import { suspend } from '../../support/incidents';
import { OPERATOR_TOKEN } from '../../support/server';
import { LINE, network, startServer } from './setUp';

const refusal = (status: number, code: string, words: string) => ({
  status,
  body: { code, message: expect.stringContaining(words) },
});

test("every refusal is a code and a message in the caller's language, and names the field at fault", async () => {
  const server = await startServer();
  const register = (headers = {}) => server.call('POST', '/devices', { installId: 'x' }, headers);
  const brokenJson = { method: 'POST', body: '{"a":', headers: { 'content-type': 'application/json' } };

  expect(await register()).toMatchObject(refusal(400, 'malformed', '"installId"'));
  expect(await register({ 'accept-language': 'ja-JP' })).toMatchObject(
    refusal(400, 'malformed', '「installId」'),
  );
  expect(await register({ 'content-type': 'text/plain' })).toMatchObject(refusal(400, 'malformed', 'JSON'));
  expect(await (await fetch(`${server.url}/devices`, brokenJson)).json()).toEqual(
    refusal(400, 'malformed', 'JSON').body,
  );
  expect(await server.get('/incidents/%E0%A4%A')).toMatchObject(
    refusal(400, 'malformed', 'could not be read'),
  );
  expect(await server.get('/nowhere', { 'accept-language': 'ja' })).toMatchObject(
    refusal(404, 'notFound', '見つかり'),
  );
  expect(await server.get(`/status?${'x'.repeat(17_000)}`)).toMatchObject(refusal(431, 'tooLarge', '16 KB'));
});

test('a body may have 64 KB from a rider and 5 MB from the operator', async () => {
  const { api } = (await startServer()).server;
  async function send(method: 'POST' | 'PATCH', url: string, body: unknown, bytes: number) {
    const headers = { 'content-type': 'application/json', authorization: `Bearer ${OPERATOR_TOKEN}` };
    const answer = await api.inject({ method, url, headers, body: JSON.stringify(body).padEnd(bytes) });
    return answer.statusCode < 300 ? 'accepted' : { status: answer.statusCode, body: answer.json() };
  }
  const device = { installId: randomUUID(), pushChannelId: 'phone' };

  expect(await send('POST', '/devices', device, 2 ** 16)).toBe('accepted');
  expect(await send('POST', '/devices', device, 2 ** 16 + 1)).toEqual(refusal(413, 'tooLarge', '64 KB'));
  expect(await send('PATCH', '/operator/runs', [], 5 * 2 ** 20)).toBe('accepted');
  expect(await send('PATCH', '/operator/runs', [], 5 * 2 ** 20 + 1)).toEqual(
    refusal(413, 'tooLarge', '5 MB'),
  );
});

test("every operator call in the OpenAPI document needs the operator's own token", async () => {
  const server = await startServer();
  const { installId } = await server.registerDevice();
  const { paths } = (await server.get('/openapi.json')).body;
  const operatorPaths = Object.keys(paths).filter((path) => path.startsWith('/operator/'));
  expect(operatorPaths.length).toBeGreaterThanOrEqual(6);
  expect(paths['/devices'].post.requestBody.content['application/json'].schema.required).toContain(
    'installId',
  );

  for (const path of operatorPaths) {
    for (const method of Object.keys(paths[path])) {
      for (const token of ['', installId, OPERATOR_TOKEN.slice(0, -1), `${OPERATOR_TOKEN}x`]) {
        const answer = await server.call(method.toUpperCase(), path, undefined, {
          authorization: `Bearer ${token}`,
        });
        expect(answer, path).toMatchObject(refusal(401, 'unauthorized', 'token'));
      }
    }
  }
});

test('an address past its limit is refused, but for health checks and the operator', async () => {
  const server = await startServer({ http: { rateLimitPerMinute: 2, trustProxy: 'loopback' } });
  const from = (address: string) => ({ 'x-forwarded-for': address });
  for (const path of ['/status', '/advisories'])
    expect((await server.get(path, from('192.0.2.1'))).status).toBe(200);

  const refused = await server.get('/status', from('192.0.2.1'));
  expect(refused).toMatchObject(refusal(429, 'tooOften', '2 a minute'));
  expect(Number(refused.headers.get('retry-after'))).toBeGreaterThan(0);
  expect((await server.get('/status', from('192.0.2.2'))).status).toBe(200);
  expect((await server.get('/health', from('192.0.2.1'))).status).toBe(204);
  expect((await server.operator('GET', '/operator/health', undefined, from('192.0.2.1'))).status).toBe(200);
});

test('by default no forwarded address is believed, and no browser origin allowed', async () => {
  const server = await startServer({ http: { rateLimitPerMinute: 1 } });
  const first = await server.get('/status', {
    'x-forwarded-for': '192.0.2.1',
    origin: 'https://app.example',
  });
  expect(first.headers.has('access-control-allow-origin')).toBe(false);
  expect((await server.get('/status', { 'x-forwarded-for': '192.0.2.2' })).status).toBe(429);
});

test("T2: an allowed origin may use every method, and can read the server's clock on any answer", async () => {
  const origin = 'https://app.example';
  const server = await startServer({ at: '2031-05-06T07:08:09Z', http: { corsOrigins: [origin] } });
  const preflight = await server.call('OPTIONS', '/watches/1', undefined, {
    origin,
    'access-control-request-method': 'PATCH',
  });
  expect(preflight.headers.get('access-control-allow-methods')).toMatch(/PUT, PATCH, DELETE/);
  expect(preflight.headers.get('access-control-max-age')).toBe('86400');

  for (const path of ['/status', '/nowhere', '/notices']) {
    expect(Object.fromEntries((await server.get(path, { origin })).headers)).toMatchObject({
      date: 'Tue, 06 May 2031 07:08:09 GMT',
      vary: expect.stringMatching(/accept-language.*origin/i),
      'access-control-allow-origin': origin,
      'access-control-expose-headers': expect.stringContaining('Date, ETag'),
      'cross-origin-resource-policy': 'cross-origin',
      'x-content-type-options': 'nosniff',
    });
  }
  const foreign = await server.get('/status', { origin: 'https://other.example' });
  expect(foreign.headers.has('access-control-allow-origin')).toBe(false);
});

test.each(['/network', '/openapi.json'])('%s is compressed on request, and not sent twice', async (path) => {
  const server = await startServer();
  const zipped = await server.get(path, { 'accept-encoding': 'br, gzip' });
  const plain = await server.get(path, { 'accept-encoding': 'gzip;q=0' });
  expect([zipped, plain].map(({ headers }) => headers.get('content-encoding'))).toEqual(['gzip', null]);
  expect(zipped.body).toEqual(plain.body);
  expect(await server.get(path, { 'if-none-match': zipped.headers.get('etag')! })).toMatchObject({
    status: 304,
    body: '',
  });
});

test('an ETag stops matching when the answer changes', async () => {
  const server = await startServer();
  const known = { 'if-none-match': (await server.get('/status')).headers.get('etag')! };
  await suspend(server, 'signal', [LINE]);
  expect((await server.get('/status', known)).status).toBe(200);
});

test("the operator sees the timetable's end coming, and gets metrics", async () => {
  const { lastDay } = network.calendar;
  const server = await startServer({ at: network.calendar.startOf(lastDay - 32), gateway: undefined });
  expect(await healthOf(server)).toMatchObject({
    database: { reachable: true, leader: true },
    timetable: { lastDate: dateOfDay(lastDay), endsSoon: false },
    dispatch: { configured: false, backlog: 0 },
  });
  server.clock.advance(DAY_MS);
  expect((await healthOf(server)).timetable).toMatchObject({ daysLeft: 31, endsSoon: true, ended: false });

  await server.get('/nowhere');
  const metrics = await server.operator('GET', '/operator/metrics');
  expect(metrics.body).toContain('noriba_http_refusals_total{status="404"} 1');
});

test("no body or query of a device's calls causes a failure", async () => {
  const server = await startServer();
  const device = await server.registerDevice();
  const text = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.constantFrom('\0', '\ud800', '駅'.repeat(512), 'NULL', '23:00'),
  );
  const anything = fc.oneof(text, fc.jsonValue({ maxDepth: 2 }));
  const body = fc.record({
    installId: fc.oneof(fc.uuid(), anything),
    pushChannelId: anything,
    lines: fc.oneof(fc.array(fc.record({ lineId: text, enabled: fc.boolean() }), { maxLength: 2 }), anything),
    quietHours: fc.oneof(fc.constant(null), fc.record({ start: text, end: anything })),
  });

  await fc.assert(
    fc.asyncProperty(fc.oneof({ arbitrary: body, weight: 4 }, anything), anything, async (given, after) => {
      const answers = await Promise.all([
        server.call('POST', '/devices', given),
        device.call('PUT', '/subscriptions', given),
        device.call('GET', `/notices?${new URLSearchParams({ after: JSON.stringify(after) })}`),
      ]);
      for (const { status } of answers) expect([200, 204, 400]).toContain(status);
    }),
  );
});

test('closing lets a write under way finish, and does not wait for its connection to time out', async () => {
  const server = await startServer();
  const headers = { 'content-type': 'application/json', expect: '100-continue' };
  const write = request(`${server.url}/devices`, {
    method: 'POST',
    headers,
    agent: new Agent({ keepAlive: true }),
  });
  await once(write, 'continue');

  const closed = server.close();
  await eventually(() => server.server.api.server.listening).toBe(false);
  write.end(JSON.stringify({ installId: randomUUID(), pushChannelId: 'phone' }));
  const [response] = await once(write, 'response');
  expect(response.resume().statusCode).toBe(204);
  await closed;
});
