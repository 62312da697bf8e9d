import type { FeedKind } from '@noriba/server/realtime';
import type { FastifyInstance } from 'fastify';

export const FEED_KINDS = ['alerts', 'tripUpdates', 'vehiclePositions'] as const satisfies FeedKind[];

export type FeedSource = () => Promise<Uint8Array> | Uint8Array;
export type FeedSources = Partial<Record<FeedKind, FeedSource>>;

/** Decides what each feed's address answers. */
export interface Switchboard {
  kinds: FeedKind[];
  isDead(kind: FeedKind): boolean;
  /** Serves another source in its place, or with `dead` answers 503. */
  divert(kind: FeedKind, to: FeedSource | 'dead'): void;
  restore(kind: FeedKind): void;
  urls(standInUrl: string): Partial<Record<FeedKind, string>>;
  routes(host: FastifyInstance): void;
}

export function createSwitchboard(sources: FeedSources): Switchboard {
  const kinds = FEED_KINDS.filter((kind) => sources[kind]);
  const diversions = new Map<FeedKind, FeedSource | 'dead'>();
  const pathOf = (kind: FeedKind): string => `/feeds/${kind}.pb`;

  return {
    kinds,
    isDead: (kind) => diversions.get(kind) === 'dead',
    divert: (kind, to) => void diversions.set(kind, to),
    restore: (kind) => void diversions.delete(kind),
    urls: (standInUrl) => Object.fromEntries(kinds.map((kind) => [kind, standInUrl + pathOf(kind)])),
    routes(host): void {
      for (const kind of kinds) {
        host.get(pathOf(kind), async (_request, reply) => {
          const source = diversions.get(kind) ?? sources[kind];
          if (typeof source !== 'function') return reply.code(503).send('This feed was killed.');
          return reply.type('application/x-protobuf').send(await source());
        });
      }
    },
  };
}
