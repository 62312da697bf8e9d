import { FACILITIES, LINK_KINDS, type Localized } from '@noriba/contract';
import { textSchema } from '@noriba/contract/schemas';
import { z } from 'zod';

export const FEED_ROLES = ['own', 'partner', 'bus'] as const;
const PLACEHOLDERS = ['{trainNo}', '{date}', '{dep}', '{arr}', '{lang}'];

const id = textSchema(200).trim().min(1);
const routeIds = z.array(id).describe("route_ids; those of another company's feed with that feed's prefix");

function localized(text: z.ZodString): z.ZodType<Localized, string | Localized> {
  return z
    .union([text, z.strictObject({ en: text, ja: text })], {
      error: 'expected a text, or { "en": "…", "ja": "…" }',
    })
    .transform((given) => (typeof given === 'string' ? { en: given, ja: given } : given));
}

const name = localized(id);
const color = z.string().regex(/^#[0-9A-Fa-f]{6}$/, 'expected a colour such as "#1565C0"');
const address = z
  .string()
  .regex(/^https?:\/\/\S+$/, { error: 'expected an address that starts with https://', abort: true })
  .refine((text) => URL.canParse(text), 'expected a valid address');

const feed = z.strictObject({
  file: id.describe('A GTFS zip in this folder'),
  role: z.enum(FEED_ROLES).describe("own: the operator's; partner: another railway's; bus: a bus company's"),
  prefix: textSchema(40)
    .optional()
    .describe('Put before each id of a partner or bus feed. By default "metro:" for metro.zip'),
  name: name.optional().describe("The company. By default the feed's agency_name"),
});

const line = z
  .strictObject({
    id,
    name: name.optional().describe("By default its first route's"),
    code: z.string().min(1).max(3).optional().describe('For the badge'),
    color: color.optional(),
    stations: z
      .array(id)
      .min(2)
      .optional()
      .describe('Station ids in track order. A loop ends with its first station again'),
    stationCodes: z.array(z.string().max(8)).optional().describe('One for each of stations'),
    routes: routeIds.min(1).optional(),
    positions: z.boolean().default(true).describe('Whether the app shows its trains on a diagram'),
    towards: z
      .strictObject({ down: name, up: name })
      .optional()
      .describe('What each way is signed for; down follows stations. By default its two ends'),
  })
  .refine((given) => given.stations ?? given.routes, 'expected "stations", "routes" or both');

const serviceType = z.strictObject({
  id: id.describe('local, rapid, express, limitedExpress, bus, or one of your own'),
  name: name.optional(),
  short: localized(z.string().max(4)).optional().describe('The mark in a timetable grid'),
  color: color.optional(),
  routes: routeIds.default([]),
  formation: id.optional(),
});

const formation = z.strictObject({
  id,
  cars: z.int().min(1).max(99),
  facilities: z.array(z.enum(FACILITIES)).default([]),
  routes: routeIds.default([]),
});

const expressService = z.strictObject({
  name,
  routes: routeIds.min(1),
  premium: z.boolean().default(false).describe('Searchable from one month before travel'),
  special: z.boolean().default(false).describe('An extra train, which the seat search leaves out'),
  formation: id.optional(),
  numberBase: z.int().min(0).default(0).describe('With 1000, train 1011 is shown as the name and 11'),
});

const express = z.strictObject({
  windowDays: z.int().min(0).max(366).default(14).describe('How many days ahead seats can be searched'),
  reservationUrl: address
    .refine(
      (text) => (text.match(/\{[^}]*\}/g) ?? []).every((found) => PLACEHOLDERS.includes(found)),
      `expected no placeholders but ${PLACEHOLDERS.join(', ')}`,
    )
    .optional()
    .describe(`With ${PLACEHOLDERS.join(', ')} to fill in`),
  services: z.array(expressService).default([]),
});

const link = z.strictObject({
  id,
  kind: z.enum(LINK_KINDS).default('other'),
  name,
  description: name.optional(),
  url: address,
});

export const operatorSchema = z
  .strictObject({
    $schema: z.string().optional(),
    name: name.optional().describe("By default the own feed's agency_name"),
    feeds: z.array(feed).min(1).optional().describe('By default every zip in the folder'),
    lines: z.array(line).optional().describe('In the order that riders see. By default each rail route'),
    boards: z.array(id).optional().describe('The stations that have a departure board. By default all'),
    serviceTypes: z.array(serviceType).default([]),
    formations: z.array(formation).default([]),
    express: express.prefault({}),
    links: z.array(link).default([]),
  })
  .meta({ title: 'operator.json' });

/** operator.json as it is written. */
export type OperatorFile = z.input<typeof operatorSchema>;
/** The same with its defaults filled in, and every name in both languages. */
export type OperatorSettings = z.output<typeof operatorSchema>;
