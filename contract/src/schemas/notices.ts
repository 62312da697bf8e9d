import { z } from 'zod';
import { NOTICE_KINDS, WATCH_STATES } from '../vocabulary';
import { instantSchema, languageSchema } from './common';
import { serviceStatusSchema } from './status';

export const noticeSchema = z.object({
  id: z.int(),
  kind: z.enum(NOTICE_KINDS),
  collapseKey: z.string(),
  title: z.string(),
  body: z.string(),
  createdAt: instantSchema,
  lineIds: z.array(z.string()).optional(),
  incidentId: z.string().optional(),
  watchId: z.string().optional(),
});
export type Notice = z.infer<typeof noticeSchema>;

export const inboxQuerySchema = z.object({
  after: z.coerce.number().int().nonnegative().default(0).describe('The `cursor` of the last answer'),
});

export const inboxSchema = z.object({
  notices: z.array(noticeSchema),
  cursor: z.int(),
  more: z.boolean().describe('Ask again from `cursor` for the rest'),
});
export type Inbox = z.infer<typeof inboxSchema>;

/** The first message that a client sends on `/live`. */
export const liveHelloSchema = z.object({
  installId: z.uuid().optional(),
  language: languageSchema.optional(),
});
export type LiveHello = z.infer<typeof liveHelloSchema>;

export const liveMessageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('ready'), known: z.boolean().describe('Whether the installId is registered') }),
  z.object({
    type: z.literal('status'),
    statuses: z.array(serviceStatusSchema).describe('The lines that changed'),
  }),
  z.object({ type: z.literal('notice'), notice: noticeSchema }),
  z.object({ type: z.literal('watch'), watchId: z.string(), state: z.enum(WATCH_STATES) }),
]);
export type LiveMessage = z.infer<typeof liveMessageSchema>;

export const gatewayBatchSchema = z.object({
  notice: noticeSchema,
  channelIds: z.array(z.string()).max(1000),
});
export type GatewayBatch = z.infer<typeof gatewayBatchSchema>;
