import { z } from 'zod';
import { LANGUAGES, SEARCH_BY } from '../vocabulary';

/** Text that PostgreSQL can store: no NUL and no half of a surrogate pair. */
export function textSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .min(1)
    .max(maxLength)
    .refine((text) => !/[\0\p{Surrogate}]/u.test(text), 'must be plain text');
}

export const idSchema = textSchema(255);
export const instantSchema = z.iso.datetime({ offset: true });
export const dateSchema = z.iso.date();
export const languageSchema = z.enum(LANGUAGES);
export const localizedSchema = z.object({ en: z.string(), ja: z.string() });
export const searchBySchema = z.enum(SEARCH_BY).default('departure');

/** `name` follows Accept-Language; `names` lets the app change language while offline. */
export const named = { name: z.string(), names: localizedSchema };

export const refusalSchema = z.object({ code: z.string(), message: z.string() });
export type RefusalBody = z.infer<typeof refusalSchema>;
