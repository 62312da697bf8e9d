import { z } from 'zod';
import { idSchema, languageSchema, textSchema } from './common';

export const deviceRegistrationSchema = z.object({
  installId: z.uuid(),
  pushChannelId: textSchema(512).regex(/^[^\n]*$/, 'must not contain a newline'),
  language: languageSchema.optional(),
});
export type DeviceRegistration = z.infer<typeof deviceRegistrationSchema>;

const halfHourSchema = z.string().regex(/^([01]\d|2[0-3]):[03]0$/, 'must be a half hour such as 06:30');

export const quietHoursSchema = z.object({ start: halfHourSchema, end: halfHourSchema });
export type QuietHours = z.infer<typeof quietHoursSchema>;

export const subscriptionsSchema = z.object({
  lines: z.array(z.object({ lineId: idSchema, enabled: z.boolean() })).describe('A line left out is off'),
  quietHours: quietHoursSchema.nullable().default(null),
});
export type Subscriptions = z.infer<typeof subscriptionsSchema>;
