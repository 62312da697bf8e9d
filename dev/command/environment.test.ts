import { expect, test } from 'vitest';
import { DEV_OPERATOR_TOKEN, readDevSettings } from './environment';

test('nothing needs setting, and an empty value counts as not set', () => {
  const defaults = { http: { operatorToken: DEV_OPERATOR_TOKEN }, port: 3000, portIsFixed: false };
  expect(readDevSettings({})).toMatchObject(defaults);
  expect(readDevSettings({ PORT: '', OPERATOR_TOKEN: '' })).toMatchObject(defaults);
});

test('the port, the token and the rate limit are honoured, and feed and gateway settings are not even read', () => {
  const token = 'x'.repeat(32);
  const ignored = { PUSH_GATEWAY_URL: 'no address', GTFS_RT_ALERTS_URL: 'no address' };
  expect(
    readDevSettings({ PORT: '4100', OPERATOR_TOKEN: token, RATE_LIMIT_PER_MINUTE: '7', ...ignored }),
  ).toMatchObject({
    http: { operatorToken: token, rateLimitPerMinute: 7 },
    port: 4100,
    portIsFixed: true,
  });
});

test('a wrong setting is named', () => {
  expect(() => readDevSettings({ PORT: 'http' })).toThrow('PORT must be');
  expect(() => readDevSettings({ OPERATOR_TOKEN: 'short' })).toThrow('OPERATOR_TOKEN must be');
});
