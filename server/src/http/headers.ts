import { IncomingMessage, ServerResponse, type OutgoingHttpHeaders } from 'node:http';
import { Socket } from 'node:net';
import { SECOND_MS } from '@noriba/contract';
import type { FastifyReply } from 'fastify';
import helmet from 'helmet';
import type { Clock } from '../feature';

/** Helmet's headers are the same for every response, so it is asked once. */
function securityHeaders(): OutgoingHttpHeaders {
  const response = new ServerResponse(new IncomingMessage(new Socket()));
  helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: { defaultSrc: ["'none'"], frameAncestors: ["'none'"] },
    },
    // The app shows the detour diagram from another origin.
    crossOriginResourcePolicy: { policy: 'cross-origin' },
    // These govern pages, and the server has none.
    crossOriginOpenerPolicy: false,
    originAgentCluster: false,
    referrerPolicy: false,
    xDnsPrefetchControl: false,
    xDownloadOptions: false,
    xFrameOptions: false,
    xPermittedCrossDomainPolicies: false,
    xXssProtection: false,
  })(response.req, response, () => {});
  return response.getHeaders();
}

/** Sets what every response carries. The app takes its own "now" from the Date header. */
export function commonHeaderSetter(clock: Clock): (reply: FastifyReply) => void {
  const headers = {
    ...securityHeaders(),
    'cache-control': 'no-cache',
    vary: 'accept-language, accept-encoding',
    date: '',
  };
  let datedSecond = NaN;

  return (reply) => {
    const second = Math.floor(clock.now() / SECOND_MS);
    if (second !== datedSecond) {
      datedSecond = second;
      headers.date = new Date(second * SECOND_MS).toUTCString();
    }
    reply.headers(headers);
  };
}
