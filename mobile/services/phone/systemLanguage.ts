import { LANGUAGES, type Language } from '@noriba/contract';
import { getLocales } from 'expo-localization';

/** The first of the rider's preferred languages that the app speaks. */
export function systemLanguage(): Language {
  const spoken = getLocales().flatMap(({ languageCode }) => LANGUAGES.filter((one) => one === languageCode));
  return spoken[0] ?? 'en';
}
