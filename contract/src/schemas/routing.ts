import { z } from 'zod';
import { idSchema, instantSchema, searchBySchema } from './common';

export const detourQuerySchema = z.object({ from: idSchema, to: idSchema });
export type DetourQuery = z.infer<typeof detourQuerySchema>;

export const detourLegSchema = z.object({
  mode: z.enum(['rail', 'walk']),
  lineId: z.string().optional(),
  lineName: z.string(),
  from: z.string(),
  to: z.string(),
  minutes: z.int(),
  meters: z.int().optional(),
  substitute: z.boolean(),
});
export type DetourLeg = z.infer<typeof detourLegSchema>;

export const detourRouteSchema = z.object({
  legs: z.array(detourLegSchema),
  totalMin: z.int(),
  transfers: z.int(),
  diagramUrl: z.string().nullable().describe("A path on the server's own address"),
});
export type DetourRoute = z.infer<typeof detourRouteSchema>;

export const journeyQuerySchema = detourQuerySchema.extend({
  at: instantSchema,
  by: searchBySchema,
  bus: z.stringbool().default(true),
});
export type JourneyQuery = z.infer<typeof journeyQuerySchema>;

export const journeyLegSchema = z.object({
  mode: z.enum(['rail', 'bus', 'walk']),
  lineId: z.string().optional(),
  from: z.string(),
  to: z.string(),
  depTime: instantSchema,
  arrTime: instantSchema,
});
export type JourneyLeg = z.infer<typeof journeyLegSchema>;

export const journeySchema = z.object({
  depTime: instantSchema,
  arrTime: instantSchema,
  transfers: z.int(),
  legs: z.array(journeyLegSchema),
});
export type Journey = z.infer<typeof journeySchema>;
