import { STATUS_CODES } from 'node:http';
import type { Socket } from 'node:net';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { Counter } from 'prom-client';
import { isDatabaseAway, withoutQuery } from '../db';
import type { Core } from '../feature';
import { languageOf } from './language';
import { Refusal } from './refusal';

export const NO_SUCH_PATH = new Refusal(404, 'notFound', {
  en: 'There is nothing at this address.',
  ja: 'お探しの情報は見つかりませんでした。',
});

const UNREADABLE = new Refusal(400, 'malformed', {
  en: 'The request could not be read.',
  ja: 'リクエストを読み取れませんでした。',
});

const NOT_JSON = new Refusal(400, 'malformed', {
  en: 'The request body must be valid JSON, sent as application/json.',
  ja: 'リクエストの本文は正しいJSON（application/json）で送信してください。',
});

const UNAVAILABLE = new Refusal(
  503,
  'unavailable',
  {
    en: 'The service is unavailable for a moment. Try again shortly.',
    ja: 'ただいまご利用いただけません。しばらくしてからお試しください。',
  },
  { 'retry-after': 2 },
);

const FAILED = new Refusal(500, 'serverError', {
  en: 'Something went wrong on our side. Try again shortly.',
  ja: 'サーバーでエラーが発生しました。しばらくしてからお試しください。',
});

function tooLarge(bytes: number): Refusal {
  const limit = bytes < 2 ** 20 ? `${bytes / 2 ** 10} KB` : `${bytes / 2 ** 20} MB`;
  return new Refusal(413, 'tooLarge', {
    en: `The request is too large: the limit is ${limit}.`,
    ja: `リクエストが大きすぎます（上限は${limit}）。`,
  });
}

function refusalFor(error: FastifyError, request: FastifyRequest): Refusal {
  if (error.validation) {
    const [{ instancePath, message }] = error.validation;
    const field = instancePath.slice(1).replaceAll('/', '.') || error.validationContext;
    return new Refusal(400, 'malformed', {
      en: `"${field}" is missing or not valid (${message}).`,
      ja: `「${field}」が指定されていないか、正しくありません。`,
    });
  }
  if (error.statusCode === 413) return tooLarge(request.routeOptions.bodyLimit);
  if (error.statusCode && error.statusCode < 500) {
    return error.code?.startsWith('FST_ERR_CTP') ? NOT_JSON : UNREADABLE;
  }
  return isDatabaseAway(error) ? UNAVAILABLE : FAILED;
}

type ErrorHandler = (error: FastifyError | Refusal, request: FastifyRequest, reply: FastifyReply) => void;

export function refusalSender({ log, metrics }: Pick<Core, 'log' | 'metrics'>): ErrorHandler {
  const refusals = new Counter({
    name: 'noriba_http_refusals_total',
    help: 'Requests that were refused or failed',
    labelNames: ['status'],
    registers: [metrics],
  });

  return (error, request, reply) => {
    const refusal = error instanceof Refusal ? error : refusalFor(error, request);
    if (refusal === FAILED) {
      const route = `${request.method} ${request.routeOptions.url}`;
      log.error({ err: withoutQuery(error), route }, 'A request failed');
    }
    const { status, code, messages, headers } = refusal;
    refusals.inc({ status });
    reply
      .code(status)
      .headers(headers)
      .send({ code, message: messages[languageOf(request)] });
  };
}

const BROKEN_REQUESTS: Record<string, [status: number, code: string, message: string]> = {
  HPE_HEADER_OVERFLOW: [431, 'tooLarge', 'The address and headers are too long: the limit is 16 KB.'],
  ERR_HTTP_REQUEST_TIMEOUT: [408, 'tooSlow', 'The request took too long to arrive.'],
};

/** Answers what never became a request, and so has no language and no reply object. */
export function refuseBrokenRequest(error: { code: string }, socket: Socket): void {
  const [status, code, message] = BROKEN_REQUESTS[error.code] ?? [400, UNREADABLE.code, UNREADABLE.message];
  const body = JSON.stringify({ code, message });
  const head = [
    `HTTP/1.1 ${status} ${STATUS_CODES[status]}`,
    'connection: close',
    'content-type: application/json',
    `content-length: ${body.length}`,
  ];
  if (socket.writable) socket.write(`${head.join('\r\n')}\r\n\r\n${body}`);
  socket.destroy();
}
