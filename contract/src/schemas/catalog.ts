import { z } from 'zod';
import { FACILITIES, LINK_KINDS } from '../vocabulary';
import { dateSchema, localizedSchema, named } from './common';

export const lineSchema = z.object({
  id: z.string(),
  ...named,
  code: z.string().describe('One to three characters for the badge'),
  order: z.int(),
  hasPosition: z.boolean(),
  color: z.string().describe('#RRGGBB'),
  stationIds: z.array(z.string()).describe('In diagram order, each once'),
  stationCodes: z.array(z.string()).optional().describe('Station numbers such as B05, beside stationIds'),
  gaps: z
    .array(z.tuple([z.int(), z.int()]))
    .describe(
      'The track: pairs of indexes into stationIds, each the way a `down` train runs. Empty for a bus',
    ),
  towards: z
    .object({ down: localizedSchema, up: localizedSchema })
    .describe('The place each way is signed for'),
  operator: localizedSchema.optional().describe('The company, for a partner or bus line'),
});
export type Line = z.infer<typeof lineSchema>;

export const stationSchema = z.object({
  id: z.string(),
  ...named,
  kana: z.string().optional(),
  lineIds: z.array(z.string()),
  hasDepartureBoard: z.boolean(),
  lat: z.number(),
  lon: z.number(),
});
export type Station = z.infer<typeof stationSchema>;

export const serviceTypeSchema = z.object({
  id: z.string().describe('local, rapid, express, limitedExpress, bus, or one that the operator defines'),
  ...named,
  short: localizedSchema.describe('The mark in a timetable grid; empty for the plain service'),
  color: z.string(),
});
export type ServiceType = z.infer<typeof serviceTypeSchema>;

export const linkSchema = z.object({
  id: z.string(),
  kind: z.enum(LINK_KINDS),
  ...named,
  description: localizedSchema.optional(),
  url: z.string(),
});
export type Link = z.infer<typeof linkSchema>;

export const catalogSchema = z.object({
  version: z.string().describe('The same in every language'),
  operator: z.object({
    ...named,
    timeZone: z.string(),
    zoneRules: z.string().describe("That zone in moment-timezone's packed form, so the app ships no others"),
  }),
  lines: z.array(lineSchema),
  partnerLines: z.array(lineSchema),
  busLines: z.array(lineSchema),
  stations: z.array(stationSchema).describe("The operator's and its partners' rail stations"),
  busStops: z.array(stationSchema),
  serviceTypes: z.array(serviceTypeSchema),
  links: z.array(linkSchema),
  express: z.object({
    windowDays: z.int(),
    hasPremium: z.boolean(),
    stationIds: z.array(z.string()).describe('Where limited expresses stop; empty if there are none'),
    facilities: z.array(z.enum(FACILITIES)),
  }),
  timetable: z.object({ firstDate: dateSchema, lastDate: dateSchema }),
});
export type Catalog = z.infer<typeof catalogSchema>;
