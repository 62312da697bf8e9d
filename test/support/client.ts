import { randomUUID } from 'node:crypto';
import type { DeviceRegistration, Notice, QuietHours } from '@noriba/contract';

export const OPERATOR_TOKEN = 'operator-token-for-tests-0123456789';

type HeaderValues = Record<string, string>;

export interface Answer {
  status: number;
  headers: Headers;
  /** Parsed where it is JSON, else the text. */
  body: any;
}

/** Calls a server over HTTP as the public, the operator or a device. */
export function clientOf(url: string) {
  const callerWith =
    (credentials: HeaderValues) =>
    async (method: string, path: string, body?: unknown, headers?: HeaderValues): Promise<Answer> => {
      const response = await fetch(url + path, {
        method,
        headers: {
          ...(body !== undefined && { 'content-type': 'application/json' }),
          ...credentials,
          ...headers,
        },
        body: JSON.stringify(body),
      });
      const text = await response.text();
      const isJson = text !== '' && response.headers.get('content-type')?.includes('json');
      return { status: response.status, headers: response.headers, body: isJson ? JSON.parse(text) : text };
    };
  const call = callerWith({});

  async function registerDevice(given: Partial<DeviceRegistration> = {}) {
    const registration = { installId: randomUUID(), pushChannelId: `channel-${randomUUID()}`, ...given };
    bodyOf(await call('POST', '/devices', registration));
    const callAsDevice = callerWith({ authorization: `Bearer ${registration.installId}` });
    return {
      ...registration,
      call: callAsDevice,
      async subscribe(lineIds: readonly string[], quietHours: QuietHours | null = null): Promise<void> {
        const lines = lineIds.map((lineId) => ({ lineId, enabled: true }));
        bodyOf(await callAsDevice('PUT', '/subscriptions', { lines, quietHours }));
      },
      /** Its whole inbox. */
      notices: async (): Promise<Notice[]> => bodyOf(await callAsDevice('GET', '/notices')).notices,
    };
  }

  return {
    url,
    call,
    get: (path: string, headers?: HeaderValues) => call('GET', path, undefined, headers),
    operator: callerWith({ authorization: `Bearer ${OPERATOR_TOKEN}` }),
    registerDevice,
  };
}

export type TestClient = ReturnType<typeof clientOf>;
export type TestDevice = Awaited<ReturnType<TestClient['registerDevice']>>;

/** The body of an answer that must be a success. */
export function bodyOf({ status, body }: Answer) {
  if (status >= 300) throw new Error(`The server answered ${status}: ${JSON.stringify(body)}`);
  return body;
}
