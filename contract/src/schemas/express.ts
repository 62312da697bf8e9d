import { z } from 'zod';
import { FACILITIES, SEAT_STATES, WATCH_STATES } from '../vocabulary';
import { dateSchema, idSchema, instantSchema, named, searchBySchema } from './common';

export const expressQuerySchema = z.object({
  dep: idSchema,
  arr: idSchema,
  at: instantSchema,
  by: searchBySchema,
  facilities: z
    .string()
    .default('')
    .transform((list) => list.split(',').filter(Boolean))
    .pipe(z.array(z.enum(FACILITIES))),
});
export type ExpressQuery = z.infer<typeof expressQuerySchema>;

const stretch = { trainNo: idSchema, date: dateSchema, depStationId: idSchema, arrStationId: idSchema };

export const expressTrainSchema = z.object({
  ...stretch,
  trainId: z.string(),
  ...named,
  type: z.string(),
  depTime: instantSchema,
  arrTime: instantSchema,
  delayMin: z.int().nullable(),
  seatState: z.enum(SEAT_STATES).nullable(),
  seatsAsOf: instantSchema.nullable(),
  facilities: z.array(z.enum(FACILITIES)),
  isSpecial: z.boolean(),
  premium: z.boolean(),
  cancelled: z.boolean(),
  crossesSuspension: z.boolean(),
  reservationUrl: z.string().nullable(),
});
export type ExpressTrain = z.infer<typeof expressTrainSchema>;

// The offset's bounds are a rule (422), not a matter of form (400).
const noticeChoices = { cancelNotice: z.boolean(), reminderOffsetMin: z.int().nullable() };

export const watchInputSchema = z.object({ id: z.uuid(), ...stretch, ...noticeChoices });
export type WatchInput = z.infer<typeof watchInputSchema>;

export const watchPatchSchema = z.object(noticeChoices).partial();
export type WatchPatch = z.infer<typeof watchPatchSchema>;

export const expressWatchSchema = watchInputSchema.extend({
  ...named,
  depTime: instantSchema,
  arrTime: instantSchema,
  expectedArrTime: instantSchema.describe('Delay included; the watch expires after it'),
  state: z.enum(WATCH_STATES),
  unlisted: z
    .boolean()
    .optional()
    .describe('A new timetable no longer has this ride; the times are its last'),
});
export type ExpressWatch = z.infer<typeof expressWatchSchema>;

export const runPatchSchema = z.object({
  trainNo: idSchema,
  date: dateSchema,
  fromStationId: idSchema.optional(),
  toStationId: idSchema.optional(),
  cancelled: z.boolean().optional(),
  formationId: idSchema.optional().describe('For the whole run, whatever the stretch'),
  seatState: z.enum(SEAT_STATES).optional(),
});
export type RunPatch = z.infer<typeof runPatchSchema>;

export const runReportQuerySchema = z.object({
  from: dateSchema,
  to: dateSchema,
  watched: z.stringbool().default(false).describe('Only the runs that riders are watching'),
});
export type RunReportQuery = z.infer<typeof runReportQuerySchema>;

/** What the operator has posted for a run. The lists have an item for each call but the last. */
export const runReportSchema = z.object({
  trainNo: z.string(),
  date: dateSchema,
  formationId: z.string().nullable(),
  seats: z.array(z.enum(SEAT_STATES).nullable()),
  cancelled: z.array(z.boolean()),
  watchers: z.int(),
});
export type RunReport = z.infer<typeof runReportSchema>;
