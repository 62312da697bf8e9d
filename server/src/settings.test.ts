import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { expect, test } from 'vitest';
import { readSettings } from './settings';

const REQUIRED = {
  DATABASE_URL: 'postgres://localhost/noriba',
  OPERATOR_TOKEN: 'x'.repeat(32),
  NETWORK_DIR: 'network',
};
const read = (given: Record<string, string>) => readSettings({ ...REQUIRED, ...given });

test('every missing setting is named at once', () => {
  expect(() => readSettings({ OPERATOR_TOKEN: ' ' })).toThrow(
    /^DATABASE_URL is required.*\nOPERATOR_TOKEN is required: at least 32.*\nNETWORK_DIR is required.*$/,
  );
});

test('the empty values of .env.example give the safe defaults', () => {
  const example = parseEnv(readFileSync(new URL('../../.env.example', import.meta.url), 'utf8'));
  expect(readSettings({ ...example, ...REQUIRED })).toEqual({
    databaseUrl: REQUIRED.DATABASE_URL,
    networkDir: 'network',
    listen: { host: '0.0.0.0', port: 3000 },
    logLevel: 'info',
    http: { operatorToken: REQUIRED.OPERATOR_TOKEN },
    feeds: { urls: {} },
  });
});

test.each([
  ['DATABASE_URL', 'mysql://localhost'],
  ['OPERATOR_TOKEN', 'x'.repeat(31)],
  ['PORT', 'eighty'],
  ['PORT', '70000'],
  ['GTFS_RT_ALERTS_URL', 'feeds.example/alerts.pb'],
  ['GTFS_RT_HEADERS', 'only-a-key'],
  ['GTFS_RT_HEADERS', '{"x-api-key": '],
  ['PUSH_GATEWAY_URL', 'ftp://gateway.example'],
  ['RATE_LIMIT_PER_MINUTE', '-5'],
  ['TRUST_PROXY', '10.0.0.0/40'],
  ['CORS_ORIGINS', 'rider.example'],
])('%s=%s is refused by name, without its value', (name, value) => {
  expect(() => read({ [name]: value })).toThrow(new RegExp(`^${name} must be `));
  expect(() => read({ [name]: value })).not.toThrow(value);
});

test.each(['x-api-key: a:b=', 'X-Api-Key=a:b=', '{"x-api-key": "a:b="}'])(
  'GTFS_RT_HEADERS may read %s',
  (text) => {
    expect(read({ GTFS_RT_HEADERS: text }).feeds.headers).toEqual({ 'x-api-key': 'a:b=' });
  },
);

test('lists may have spaces, an origin a trailing slash, and a gateway a bare host', () => {
  const settings = read({
    CORS_ORIGINS: 'https://a.example/, http://localhost:8081',
    TRUST_PROXY: 'loopback, 10.0.0.0/8',
    PUSH_GATEWAY_URL: 'http://127.0.0.1:9000/push',
  });
  expect(settings).toMatchObject({
    http: { corsOrigins: ['https://a.example', 'http://localhost:8081'], trustProxy: 'loopback,10.0.0.0/8' },
    gateway: { url: 'http://127.0.0.1:9000/push' },
  });
});
