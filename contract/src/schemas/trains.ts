import { z } from 'zod';
import { DAY_KINDS } from '../vocabulary';
import { dateSchema, idSchema, instantSchema } from './common';

/** What the feeds don't give is null, never a guess. */
const train = {
  trainId: z.string(),
  trainNo: z.string().nullable(),
  type: z.string().describe('A service type of the catalog'),
  destinationId: z.string(),
  delayMin: z.int().nullable(),
};

const place = {
  atStationId: z.string().nullable(),
  betweenFrom: z.string().nullable().describe('The station behind the train'),
  betweenTo: z.string().nullable().describe('Its neighbour ahead of the train'),
};

export const trainPositionSchema = z.object({
  ...train,
  ...place,
  lineId: z.string(),
  direction: z.string(),
  cars: z.int().nullable(),
  nextStationId: z.string().nullable(),
  observedAt: instantSchema,
});
export type TrainPosition = z.infer<typeof trainPositionSchema>;

const platform = { platform: z.string().nullable(), platformChanged: z.boolean() };

export const trainCallSchema = z.object({
  stationId: z.string(),
  time: instantSchema.describe('The timetable departure; where nobody boards, the arrival'),
  expectedTime: instantSchema.nullable(),
  ...platform,
  cancelled: z.boolean(),
  passed: z.boolean(),
});
export type TrainCall = z.infer<typeof trainCallSchema>;

export const trainDetailSchema = z.object({
  ...train,
  ...place,
  name: z.string().nullable().describe("A limited express's name and number"),
  date: dateSchema,
  lineId: z.string(),
  cars: z.int().nullable(),
  nextStationId: z.string().nullable(),
  observedAt: instantSchema.nullable(),
  cancelled: z.boolean(),
  reservationUrl: z.string().nullable(),
  calls: z.array(trainCallSchema),
});
export type TrainDetail = z.infer<typeof trainDetailSchema>;

export const departureSchema = z.object({
  ...train,
  stationId: z.string(),
  lineId: z.string(),
  direction: z.string(),
  time: instantSchema.describe('The timetable time'),
  destination: z.string(),
  ...platform,
  cancelled: z.boolean(),
  suspended: z.boolean().describe('It would leave into a suspended section'),
});
export type Departure = z.infer<typeof departureSchema>;

export const timetableQuerySchema = z.object({
  stopId: idSchema,
  direction: idSchema.optional(),
  day: z.enum(DAY_KINDS).optional().describe("Today's kind if left out"),
});
export type TimetableQuery = z.infer<typeof timetableQuerySchema>;

export const timetableHourSchema = z.object({
  hour: z.int().describe('24 and above for trains after midnight'),
  departures: z.array(z.object({ minute: z.int(), type: z.string(), destinationId: z.string() })),
});
export type TimetableHour = z.infer<typeof timetableHourSchema>;

export const timetableSchema = z.object({
  stopId: z.string(),
  directions: z.array(z.string()),
  direction: z.string().nullable(),
  day: z.enum(DAY_KINDS),
  date: dateSchema.nullable().describe('The service date shown: the next one of that kind'),
  holidays: z.array(dateSchema).describe('Holiday service dates from yesterday to 60 days ahead'),
  hours: z.array(timetableHourSchema).describe('Empty without a direction'),
});
export type Timetable = z.infer<typeof timetableSchema>;
