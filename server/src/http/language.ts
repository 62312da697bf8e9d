import { LANGUAGES, type Language } from '@noriba/contract';
import type { FastifyRequest } from 'fastify';

/** The language that Accept-Language ranks highest, else English. */
export function languageOf(request: Pick<FastifyRequest, 'headers'>): Language {
  const header = request.headers['accept-language'] ?? 'en';
  if (header === 'en' || header === 'ja') return header;

  let best: Language = 'en';
  let bestWeight = 0;
  for (const range of header.toLowerCase().split(',')) {
    const [tag, quality = '1'] = range.split(/;\s*q=/);
    const primary = tag.trim().split('-')[0];
    const language = LANGUAGES.find((known) => known === primary);
    if (language && Number(quality) > bestWeight) [best, bestWeight] = [language, Number(quality)];
  }
  return best;
}
