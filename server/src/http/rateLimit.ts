// Synchronous on purpose: @fastify/rate-limit awaits several promises per request, which slows cached reads.
import { MINUTE_MS, SECOND_MS } from '@noriba/contract';
import ipaddr from 'ipaddr.js';
import { LRUCache } from 'lru-cache';
import { tooOften } from './refusal';

const MAX_KEY_COUNT = 100_000;
/** The number of 16-bit groups in a /64 prefix. */
const IPV6_PREFIX_GROUP_COUNT = 4;

/** Counts one request for `key`, and throws a 429 `Refusal` if that exceeds the limit. */
export type RateLimiter = (key: string) => void;

/** Creates a fixed-window limiter. Each key's one-minute window starts at its first request. */
export function createRateLimiter(maxPerMinute: number): RateLimiter {
  const windows = new LRUCache<string, { requestCount: number; endTime: number }>({ max: MAX_KEY_COUNT });
  return (key) => {
    const now = performance.now();
    let window = windows.get(key);
    if (!window || window.endTime <= now) {
      window = { requestCount: 0, endTime: now + MINUTE_MS };
      windows.set(key, window);
    }
    window.requestCount += 1;
    if (window.requestCount > maxPerMinute) {
      throw tooOften(maxPerMinute, Math.ceil((window.endTime - now) / SECOND_MS));
    }
  };
}

/** Returns the rate limit key of an IP address. An IPv6 client controls a whole /64, so that is its key. */
export function getAddressKey(address: string): string {
  if (!address.includes(':') || !ipaddr.IPv6.isValid(address)) return address;
  const ipv6Address = ipaddr.IPv6.parse(address);
  if (ipv6Address.isIPv4MappedAddress()) return ipv6Address.toIPv4Address().toString();
  return ipv6Address.parts.slice(0, IPV6_PREFIX_GROUP_COUNT).join(':');
}
