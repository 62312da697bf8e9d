import type { FastifyRequest } from 'fastify';
import { tooOften, type Api } from '../http';

/** Room for an app that resends all its watches several times over. */
const WRITES_PER_MINUTE = 300;

export type WriteLimit = (request: FastifyRequest, installId: string) => Promise<void>;

/** Counts a write against its device, and refuses it past the limit. */
export function createWriteLimit(api: Api): WriteLimit {
  const writers = new WeakMap<FastifyRequest, string>();
  const count = api.createRateLimit({
    max: WRITES_PER_MINUTE,
    allowList: [],
    keyGenerator: (request) => writers.get(request) ?? '',
  });

  return async (request, installId) => {
    writers.set(request, installId.toLowerCase());
    const tally = await count(request);
    if (!tally.isAllowed && tally.isExceeded) throw tooOften(tally.max, tally.ttlInSeconds);
  };
}
