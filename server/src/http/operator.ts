import { hash, timingSafeEqual } from 'node:crypto';
import type { FastifyRequest, onRequestHookHandler } from 'fastify';
import { unauthorized } from './refusal';
import type { Api } from './types';

const OPERATOR_BODY_LIMIT = 5 * 2 ** 20;

const NOT_OPERATOR = unauthorized('unauthorized', {
  en: "This call needs the operator's token.",
  ja: 'この操作には事業者のトークンが必要です。',
});

type RequestTest = (request: FastifyRequest) => boolean;

export function bearerOf(request: FastifyRequest): string | undefined {
  return request.headers.authorization?.match(/^Bearer +(\S.*)$/i)?.[1];
}

/** Compares digests, so that the time taken tells nothing of the token, not even its length. */
export function operatorTest(token: string): RequestTest {
  const expected = hash('sha256', token, 'buffer');
  return (request) => {
    const given = bearerOf(request);
    return given !== undefined && timingSafeEqual(hash('sha256', given, 'buffer'), expected);
  };
}

/** Guards by path, so that no feature can forget to. The token is checked before any body is read. */
export function guardOperatorRoutes(api: Api, isOperator: RequestTest): void {
  const authenticate: onRequestHookHandler = (request, _reply, done) => {
    done(isOperator(request) ? undefined : NOT_OPERATOR);
  };
  api.addHook('onRoute', (route) => {
    if (!route.url.startsWith('/operator/')) return;
    route.bodyLimit = OPERATOR_BODY_LIMIT;
    route.onRequest = [route.onRequest ?? [], authenticate].flat();
    route.schema = { ...route.schema, security: [{ operator: [] }] };
  });
}
