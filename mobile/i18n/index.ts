import { inEachLanguage, type Language } from '@noriba/contract';
import { createInstance, type i18n, type TFunction } from 'i18next';
import { en } from './translations/en';
import { ja } from './translations/ja';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** One ready instance for each language, so that the store alone says which is in use. */
export const translators: Record<Language, i18n> = inEachLanguage((language) => {
  const instance = createInstance();
  void instance.init({
    lng: language,
    resources: { en: { translation: en }, ja: { translation: ja } },
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return instance;
});

/** For text outside the React tree, such as a reminder's. */
export function translatorFor(language: Language): TFunction {
  return translators[language].getFixedT(language);
}
