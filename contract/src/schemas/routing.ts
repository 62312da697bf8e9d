import { z } from 'zod';
import { LINE_STATES } from '../vocabulary';
import { idSchema, instantSchema, languageSchema, named, searchBySchema } from './common';

export const detourQuerySchema = z.object({ from: idSchema, to: idSchema });
export type DetourQuery = z.infer<typeof detourQuerySchema>;

const throughSchema = z
  .array(z.object({ stationId: z.string(), lineId: z.string() }))
  .describe('Where the vehicle runs on to another line, with the rider staying aboard');

export const detourLegSchema = z.object({
  mode: z.enum(['rail', 'walk']),
  lineId: z.string().optional(),
  lineName: z.string(),
  from: z.string(),
  to: z.string(),
  minutes: z.int(),
  waitMin: z.int().optional().describe('The change before this leg. Legs and changes add up to `totalMin`'),
  meters: z.int().optional(),
  through: throughSchema.optional(),
  substitute: z.boolean(),
});
export type DetourLeg = z.infer<typeof detourLegSchema>;

export const detourRouteSchema = z.object({
  legs: z.array(detourLegSchema),
  totalMin: z.int(),
  transfers: z.int(),
  diagramUrl: z.string().nullable().describe("A path on the server's own address"),
  diagramText: z.string().nullable().describe('What the diagram shows, in words'),
});
export type DetourRoute = z.infer<typeof detourRouteSchema>;

export const diagramQuerySchema = z.object({
  line: idSchema,
  from: idSchema.describe('A station of `line`'),
  substitute: idSchema,
  to: idSchema.describe('A station of `substitute`'),
  closed: z.enum(['none', 'one', 'both']).describe('On how many sides of `from` the line is suspended'),
  lang: languageSchema,
});
export type DiagramQuery = z.infer<typeof diagramQuerySchema>;

export const journeyQuerySchema = detourQuerySchema.extend({
  at: instantSchema,
  by: searchBySchema,
  bus: z.stringbool().default(true),
});
export type JourneyQuery = z.infer<typeof journeyQuerySchema>;

const stretch = {
  from: z.string(),
  to: z.string(),
  depTime: instantSchema.describe('Any delay included'),
  arrTime: instantSchema.describe('Any delay included'),
};

const walkLegSchema = z.object({ mode: z.literal('walk'), ...stretch, meters: z.int() });
export type WalkLeg = z.infer<typeof walkLegSchema>;

const rideLegSchema = z.object({
  mode: z.enum(['rail', 'bus']),
  lineId: z.string().describe('The line by which it leaves'),
  ...stretch,
  trainId: z.string(),
  type: z.string().describe('A service type of the catalog'),
  destinationId: z.string(),
  depPlatform: z.string().nullable(),
  arrPlatform: z.string().nullable(),
  delayMin: z.int().nullable(),
  stops: z.array(z.object({ stationId: z.string(), time: instantSchema })).describe('The calls on the way'),
  through: throughSchema,
  tightChange: z.boolean().describe('The change onto it leaves a minute or less to spare'),
  disruption: z
    .object({ lineId: z.string(), state: z.enum(LINE_STATES).exclude(['normal']) })
    .nullable()
    .describe('The worst disrupted line that it runs over'),
  express: z
    .object({ ...named, ...stretch, special: z.boolean().describe('The seat search leaves it out') })
    .nullable()
    .describe('The part of the leg that is a limited express'),
});
export type RideLeg = z.infer<typeof rideLegSchema>;

export const journeyLegSchema = z.discriminatedUnion('mode', [walkLegSchema, rideLegSchema]);
export type JourneyLeg = z.infer<typeof journeyLegSchema>;

export const journeySchema = z.object({
  depTime: instantSchema,
  arrTime: instantSchema,
  transfers: z.int(),
  legs: z.array(journeyLegSchema),
});
export type Journey = z.infer<typeof journeySchema>;
