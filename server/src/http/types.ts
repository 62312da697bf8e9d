import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';

export type Api = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

export interface HttpSettings {
  operatorToken: string;
  /** Requests from one address. */
  rateLimitPerMinute?: number;
  /** The proxies whose X-Forwarded-For is believed: all, none, or addresses and ranges with commas. */
  trustProxy?: boolean | string;
  corsOrigins?: readonly (string | RegExp)[];
}
