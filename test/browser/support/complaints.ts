import type { BrowserContext, ConsoleMessage } from '@playwright/test';

const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '[::1]'];
const FAILED_REQUEST = /^(Failed to load resource|WebSocket connection to \S+ failed): /;
const OFFLINE = /net::ERR_INTERNET_DISCONNECTED/;

export function isOutside(address: string): boolean {
  const { protocol, hostname } = new URL(address);
  return /^(http|ws)s?:$/.test(protocol) && !LOOPBACK_HOSTS.includes(hostname);
}

/** Collects what must fail a test: console errors, uncaught errors and requests to outside hosts. */
export function collectComplaints(context: BrowserContext) {
  const found: string[] = [];
  const expectedFailures: RegExp[] = [];

  function isExpected(message: ConsoleMessage): boolean {
    if (!FAILED_REQUEST.test(message.text())) return false;
    return OFFLINE.test(message.text()) || expectedFailures.some((url) => url.test(message.location().url));
  }

  context.on('console', (message) => {
    if (message.type() !== 'error' || isExpected(message)) return;
    found.push(`Console error: ${message.text()} (${message.location().url})`);
  });
  context.on('weberror', (failure) => found.push(`Page error: ${failure.error().stack || failure.error()}`));
  context.on('request', (request) => {
    if (isOutside(request.url())) found.push(`Request to an outside host: ${request.url()}`);
  });

  return { found, expectFailure: (url: RegExp) => void expectedFailures.push(url) };
}

export type Complaints = ReturnType<typeof collectComplaints>;
