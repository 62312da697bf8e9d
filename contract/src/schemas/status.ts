import { z } from 'zod';
import { LINE_STATES } from '../vocabulary';
import { idSchema, instantSchema, textSchema } from './common';

export const sectionSchema = z.object({
  lineId: idSchema,
  state: z.enum(LINE_STATES).exclude(['normal']),
  fromStationId: idSchema.optional(),
  toStationId: idSchema.optional(),
});
export type Section = z.infer<typeof sectionSchema>;

const arrangements = {
  altTransport: z.boolean(),
  altLines: z.array(z.string()).describe('Line ids'),
  resumeEstimate: instantSchema.nullable(),
};

export const serviceStatusSchema = z.object({
  lineId: z.string(),
  state: z.enum(LINE_STATES),
  fromStationId: z.string().nullable(),
  toStationId: z.string().nullable(),
  cause: z.string(),
  occurredAt: instantSchema.nullable(),
  ...arrangements,
  updatedAt: instantSchema,
  incidentId: z.string().optional().describe('The worst open incident, which the other fields describe'),
  incidentIds: z.array(z.string()).describe('Every open incident on the line, worst first'),
  closedGaps: z
    .array(z.int())
    .optional()
    .describe("Indexes into the line's gaps that any open incident has suspended"),
  stale: z.boolean(),
});
export type ServiceStatus = z.infer<typeof serviceStatusSchema>;

const incidentFacts = { sections: z.array(sectionSchema), cause: z.string(), ...arrangements };

export const incidentRevisionSchema = z.object({
  at: instantSchema,
  kind: z.enum(['opened', 'revised', 'ended', 'withdrawn']).describe('`withdrawn` ends a mistaken incident'),
  ...incidentFacts,
});
export type IncidentRevision = z.infer<typeof incidentRevisionSchema>;

export const incidentSchema = z.object({
  id: z.string(),
  ...incidentFacts,
  occurredAt: instantSchema,
  updatedAt: instantSchema,
  endedAt: instantSchema.nullable(),
  revisions: z.array(incidentRevisionSchema).describe('Oldest first'),
});
export type Incident = z.infer<typeof incidentSchema>;

export const operatorIncidentSchema = incidentSchema.extend({
  source: z.enum(['feed', 'operator']).describe('`feed` while an alert with its id is in force'),
  subscribers: z.int().describe('The devices subscribed to a line that it has touched'),
});
export type OperatorIncident = z.infer<typeof operatorIncidentSchema>;

export const advisorySchema = z.object({
  id: z.string(),
  lineIds: z.array(z.string()),
  stationIds: z.array(z.string()),
  title: z.string(),
  body: z.string(),
  startsAt: instantSchema.nullable(),
  endsAt: instantSchema.nullable(),
});
export type Advisory = z.infer<typeof advisorySchema>;

const causeText = textSchema(500);
/** Some systems write year 1 or 9999 for a time that they don't have. */
const realInstant = instantSchema.refine(
  (instant) => /^2\d{3}-/.test(instant),
  'must lie in the years 2000 to 2999',
);

export const incidentInputSchema = z.object({
  sections: z.array(sectionSchema).min(1).max(1000),
  cause: z.union([causeText, z.object({ en: causeText, ja: causeText })]),
  occurredAt: realInstant.optional(),
  altLines: z.array(idSchema).max(100).optional(),
  resumeEstimate: realInstant.nullish(),
});
export type IncidentInput = z.infer<typeof incidentInputSchema>;

export const resolutionSchema = z
  .object({ mistaken: z.boolean().optional().describe('The all-clear then reads as a correction') })
  .nullish();
