import { isIP } from 'node:net';
import { z } from 'zod';
import type { ServerParts } from './createServer';

export interface Settings extends Pick<ServerParts, 'databaseUrl' | 'http' | 'feeds' | 'gateway'> {
  networkDir: string;
  listen: { host: string; port: number };
  logLevel: string;
}

/** Its message lists every setting that is wrong. It quotes no value, since some are secrets. */
export class SettingsError extends Error {}

function listOf(text: string): string[] {
  return text.split(/[\s,]+/).filter(Boolean);
}

/** A setting that `read` turns into a value, or else throws on or gives undefined for. */
function setting<T>(expected: string, read: (text: string) => T | undefined): z.ZodType<T, string> {
  return z.string(`is required: ${expected}`).transform((text, context) => {
    try {
      const value = read(text);
      if (value !== undefined) return value;
    } catch {
      // Reported below, in the same words.
    }
    context.addIssue(`must be ${expected}`);
    return z.NEVER;
  });
}

function wholeNumber(least: number, most: number): z.ZodType<number, string> {
  return setting(`a whole number from ${least} to ${most}`, (text) =>
    z.int().min(least).max(most).parse(Number(text)),
  );
}

function matching(expected: string, pattern: RegExp): z.ZodType<string, string> {
  return setting(expected, (text) => (pattern.test(text) ? text : undefined));
}

const webAddress = setting('an http or https address', (text) => z.url({ protocol: /^https?$/ }).parse(text));

function readHeaders(text: string): Record<string, string> {
  const given: unknown = text.startsWith('{')
    ? JSON.parse(text)
    : Object.fromEntries(text.split(/\s*\n\s*/).map((line) => line.split(/\s*[:=](.*)/)));
  return Object.fromEntries(new Headers(z.record(z.string(), z.string()).parse(given)));
}

function isProxyRange(range: string): boolean {
  const [, address = '', bits = '1'] = /^([^/]+)(?:\/([1-9]\d*))?$/.exec(range) ?? [];
  const version = isIP(address);
  if (version === 0) return ['loopback', 'linklocal', 'uniquelocal'].includes(range);
  return Number(bits) <= (version === 4 ? 32 : 128);
}

function readProxies(text: string): boolean | string | undefined {
  if (/^(true|false)$/i.test(text)) return text.toLowerCase() === 'true';
  return listOf(text).every(isProxyRange) ? listOf(text).join() : undefined;
}

function readOrigin(text: string): string {
  return text === '*' ? text : new URL(webAddress.parse(text)).origin;
}

const environmentSchema = z.object({
  DATABASE_URL: matching(
    'an address such as postgres://USER:PASSWORD@HOST:5432/noriba',
    /^postgres(ql)?:\/\//,
  ),
  OPERATOR_TOKEN: matching('at least 32 ASCII characters, as from `openssl rand -hex 32`', /^[ -~]{32,}$/),
  NETWORK_DIR: setting('the folder that holds the GTFS zips, such as network', String),
  HOST: z.string().default('0.0.0.0'),
  PORT: wholeNumber(0, 65_535).default(3000),
  GTFS_RT_ALERTS_URL: webAddress.optional(),
  GTFS_RT_TRIP_UPDATES_URL: webAddress.optional(),
  GTFS_RT_VEHICLE_POSITIONS_URL: webAddress.optional(),
  GTFS_RT_HEADERS: setting('"Name: value", or a JSON object of several', readHeaders).optional(),
  PUSH_GATEWAY_URL: webAddress.optional(),
  PUSH_GATEWAY_TOKEN: matching('ASCII text on one line', /^[ -~]+$/).optional(),
  RATE_LIMIT_PER_MINUTE: wholeNumber(1, Number.MAX_SAFE_INTEGER).optional(),
  TRUST_PROXY: setting(
    "the proxies' addresses or ranges, such as 10.0.0.0/8, or true",
    readProxies,
  ).optional(),
  CORS_ORIGINS: setting('origins with commas between, such as https://app.example.com', (text) =>
    listOf(text).map(readOrigin),
  ).optional(),
  LOG_LEVEL: matching('debug, info, warn, error or silent', /^(debug|info|warn|error|silent)$/).default(
    'info',
  ),
});

/** A variable that is empty counts as not set. */
export function readSettings(environment: NodeJS.ProcessEnv): Settings {
  const given = Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]);
  const { data: env, error } = environmentSchema.safeParse(Object.fromEntries(given));
  if (error) {
    throw new SettingsError(error.issues.map(({ path, message }) => `${path.join()} ${message}.`).join('\n'));
  }
  return {
    databaseUrl: env.DATABASE_URL,
    networkDir: env.NETWORK_DIR,
    listen: { host: env.HOST, port: env.PORT },
    logLevel: env.LOG_LEVEL,
    http: {
      operatorToken: env.OPERATOR_TOKEN,
      rateLimitPerMinute: env.RATE_LIMIT_PER_MINUTE,
      trustProxy: env.TRUST_PROXY,
      corsOrigins: env.CORS_ORIGINS,
    },
    feeds: {
      urls: {
        alerts: env.GTFS_RT_ALERTS_URL,
        tripUpdates: env.GTFS_RT_TRIP_UPDATES_URL,
        vehiclePositions: env.GTFS_RT_VEHICLE_POSITIONS_URL,
      },
      headers: env.GTFS_RT_HEADERS,
    },
    gateway: env.PUSH_GATEWAY_URL ? { url: env.PUSH_GATEWAY_URL, token: env.PUSH_GATEWAY_TOKEN } : undefined,
  };
}
