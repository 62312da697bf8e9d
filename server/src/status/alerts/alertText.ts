import { inEachLanguage, type Language, type Localized } from '@noriba/contract';
import bindings, { type transit_realtime } from 'gtfs-realtime-bindings';
import { compile } from 'html-to-text';

type Translation = transit_realtime.TranslatedString.ITranslation;

const { Cause } = bindings.transit_realtime.Alert;

const MAX_HEADLINE = 500;
const MAX_BODY = 5000;
const MAX_MARKUP = 4 * MAX_BODY;
/** Closing tags and line breaks, which plain text never has, unlike a lone `<`. */
const MARKUP = /<\/(?:p|div|span|a|b|i|u|em|strong|li|h[1-6])>|<br ?\/?>/i;

const CAUSE_NAMES: Partial<Record<transit_realtime.Alert.Cause, Localized>> = {
  [Cause.TECHNICAL_PROBLEM]: { en: 'Technical problem', ja: '設備故障' },
  [Cause.STRIKE]: { en: 'Strike', ja: 'ストライキ' },
  [Cause.DEMONSTRATION]: { en: 'Demonstration', ja: 'デモ' },
  [Cause.ACCIDENT]: { en: 'Accident', ja: '事故' },
  [Cause.HOLIDAY]: { en: 'Public holiday', ja: '祝日' },
  [Cause.WEATHER]: { en: 'Bad weather', ja: '悪天候' },
  [Cause.MAINTENANCE]: { en: 'Maintenance', ja: '保守作業' },
  [Cause.CONSTRUCTION]: { en: 'Engineering work', ja: '工事' },
  [Cause.POLICE_ACTIVITY]: { en: 'Police activity', ja: '警察による対応' },
  [Cause.MEDICAL_EMERGENCY]: { en: 'Medical emergency', ja: '急病人の救護' },
  [Cause.SPECIAL_EVENT]: { en: 'Special event', ja: 'イベント開催' },
};

const htmlToText = compile({
  wordwrap: false,
  limits: { maxDepth: 50 },
  selectors: [
    { selector: 'a', options: { ignoreHref: true } },
    { selector: 'ul', options: { itemPrefix: '• ' } },
    ...['img', 'script', 'style'].map((selector) => ({ selector, format: 'skip' })),
    ...['h1', 'h2', 'h3', 'h4', 'h5', 'h6'].map((selector) => ({ selector, format: 'paragraph' })),
  ],
});

export interface AlertText {
  title: Localized;
  body: Localized;
  cause: Localized;
}

export function alertText(alert: transit_realtime.IAlert): AlertText {
  const header = localize(alert.headerText);
  const description = localize(alert.descriptionText);
  const detail = localize(alert.causeDetail);
  const none = { en: '', ja: '' };
  const causeName = CAUSE_NAMES[alert.cause ?? Cause.UNKNOWN_CAUSE] ?? none;
  const title = shorten(header ?? description ?? detail ?? causeName, MAX_HEADLINE);
  const body = shorten(description ?? none, MAX_BODY);
  return {
    title,
    body: inEachLanguage((language) => (body[language] === title[language] ? '' : body[language])),
    cause: detail ? shorten(detail, MAX_HEADLINE) : title,
  };
}

function localize(text: transit_realtime.ITranslatedString | null | undefined): Localized | null {
  const written = (text?.translation ?? []).filter((translation) => translation.text.trim());
  if (written.length === 0) return null;
  const localized = inEachLanguage((language) =>
    plainText(written.reduce((best, next) => (rank(next, language) < rank(best, language) ? next : best))),
  );
  return localized.en || localized.ja ? localized : null;
}

/** The rider's language, then text with no language, then English; within each, plain text before HTML. */
function rank(translation: Translation, wanted: Language): number {
  const preferred = [wanted, '', 'en'];
  const place = preferred.indexOf((translation.language ?? '').toLowerCase().split(/[-_]/, 1)[0]);
  return 2 * (place < 0 ? preferred.length : place) + Number(isHtml(translation));
}

function isHtml({ text, language }: Translation): boolean {
  return /html$/i.test(language ?? '') || MARKUP.test(text);
}

function plainText(translation: Translation): string {
  const text = translation.text.slice(0, MAX_MARKUP);
  return (isHtml(translation) ? htmlToText(text) : text).trim();
}

/** Also drops what PostgreSQL can't store: NUL, and half of a surrogate pair, as a cut may leave. */
function shorten(texts: Localized, maxLength: number): Localized {
  return inEachLanguage((language) => {
    const text = texts[language];
    return (text.length > maxLength ? `${text.slice(0, maxLength - 1)}…` : text).replace(
      /[\0\p{Surrogate}]/gu,
      '',
    );
  });
}
