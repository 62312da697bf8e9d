import compress from '@fastify/compress';
import cors from '@fastify/cors';
import etag from '@fastify/etag';
import websocket from '@fastify/websocket';
import { DAY_MS, SECOND_MS } from '@noriba/contract';
import { fastify } from 'fastify';
import { serializerCompiler, validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';
import type { Core } from '../feature';
import { drainOnClose } from './draining';
import { NO_SUCH_PATH, refusalSender, refuseBrokenRequest } from './errors';
import { commonHeaderSetter } from './headers';
import { describeRoutes } from './openApi';
import { guardOperatorRoutes, operatorTest } from './operator';
import { COMPRESS_FROM_BYTES } from './prepared';
import { createRateLimiter, getAddressKey } from './rateLimit';
import type { Api, HttpSettings } from './types';

const RIDER_BODY_LIMIT = 64 * 2 ** 10;
const SOCKET_MESSAGE_LIMIT = 2 ** 10;
/** Generous, since a carrier puts thousands of riders behind one address. */
const REQUESTS_PER_MINUTE = 60_000;

/** Many clients name a content type on every call, also on those without a body. */
function acceptOnlyJson(api: Api): void {
  const parse = api.getDefaultJsonParser('error', 'error');
  api.removeAllContentTypeParsers();
  api.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) => {
    if (body === '') done(null, undefined);
    else void parse(request, body, done);
  });
}

export async function createApi(
  settings: HttpSettings,
  core: Pick<Core, 'clock' | 'log' | 'metrics'>,
): Promise<Api> {
  const setCommonHeaders = commonHeaderSetter(core.clock);
  const isOperator = operatorTest(settings.operatorToken);
  const sendRefusal = refusalSender(core);
  const countRequest = createRateLimiter(settings.rateLimitPerMinute ?? REQUESTS_PER_MINUTE);

  const api = fastify({
    // Fastify's own log lines hold the rider's address and query.
    logger: false,
    trustProxy: settings.trustProxy,
    bodyLimit: RIDER_BODY_LIMIT,
    requestTimeout: 30 * SECOND_MS,
    return503OnClosing: false,
    routerOptions: { maxParamLength: 16 * 2 ** 10 },
    clientErrorHandler: refuseBrokenRequest,
    frameworkErrors(error, request, reply) {
      setCommonHeaders(reply);
      sendRefusal(error, request, reply);
    },
  }).withTypeProvider<ZodTypeProvider>();

  api.setValidatorCompiler(validatorCompiler);
  api.setSerializerCompiler(serializerCompiler);
  acceptOnlyJson(api);
  drainOnClose(api);
  api.setErrorHandler(sendRefusal);
  api.addHook('onRequest', (_request, reply, done) => {
    setCommonHeaders(reply);
    done();
  });

  if (settings.corsOrigins?.length) {
    await api.register(cors, {
      origin: [...settings.corsOrigins],
      methods: ['GET', 'HEAD', 'POST', 'PUT', 'PATCH', 'DELETE'],
      exposedHeaders: 'Date, ETag, Retry-After',
      maxAge: DAY_MS / SECOND_MS,
      strictPreflight: false,
    });
  }
  guardOperatorRoutes(api, isOperator);
  await api.register(etag, { weak: true });
  await api.register(compress, {
    encodings: ['gzip'],
    threshold: COMPRESS_FROM_BYTES,
    globalDecompression: false,
  });
  await api.register(websocket, {
    options: { maxPayload: SOCKET_MESSAGE_LIMIT },
    errorHandler: (_error, socket) => socket.terminate(),
    // A closing handshake would wait for phones that are in a tunnel.
    async preClose() {
      for (const socket of api.websocketServer.clients) socket.terminate();
      api.websocketServer.close();
    },
  });
  // Added after the CORS and WebSocket hooks, which must also run for a request that gets a 429.
  api.addHook('onRequest', (request, _reply, done) => {
    // Riders behind the same proxy must not block health checks or the operator's calls.
    const isExempt = request.url === '/health' || isOperator(request);
    // `request.ip` is undefined if the client has already disconnected.
    if (!isExempt) countRequest(getAddressKey(request.ip ?? ''));
    done();
  });
  await describeRoutes(api);
  api.setNotFoundHandler(() => {
    throw NO_SUCH_PATH;
  });
  return api;
}
