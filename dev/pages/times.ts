import type { Language } from '@noriba/contract';
import type { Calendar, Instant } from '@noriba/server/network';

const LOCALES: Record<Language, string> = { en: 'en-GB', ja: 'ja-JP' };

/** Such as 8:05, in the operator's zone. */
export function timeOfDay(calendar: Calendar, instant: Instant): string {
  return calendar.format(instant).slice(11, 16).replace(/^0/, '');
}

/** Such as Thu 7 Jan, in the operator's zone. */
export function shortDate({ timeZone }: Calendar, instant: Instant, language: Language = 'en'): string {
  const style = { weekday: 'short', day: 'numeric', month: 'short', timeZone } as const;
  return new Date(instant).toLocaleDateString(LOCALES[language], style).replace(',', '');
}
