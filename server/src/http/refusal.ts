import type { Localized } from '@noriba/contract';

/** Thrown by a route to answer `{ code, message }`, with a message fit to show a rider. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    readonly messages: Localized,
    readonly headers: Record<string, string | number> = {},
  ) {
    super(messages.en);
  }
}

export function tooOften(perMinute: number, waitSeconds: number): Refusal {
  return new Refusal(
    429,
    'tooOften',
    {
      en: `Too many requests: the limit is ${perMinute} a minute. Try again shortly.`,
      ja: `リクエストが多すぎます（上限は毎分${perMinute}回）。しばらくしてからお試しください。`,
    },
    { 'retry-after': waitSeconds },
  );
}

export function unauthorized(code: string, messages: Localized): Refusal {
  return new Refusal(401, code, messages, { 'www-authenticate': 'Bearer' });
}
