import type { Localized } from '@noriba/contract';
import { isKana, toRomaji } from 'wanakana';
import { entryOf } from '../collections';
import { openTable, type FeedSource } from './table';

type Script = 'en' | 'ja' | 'kana';
type Spellings = Partial<Record<Script, string>>;

export interface Name {
  names: Localized;
  kana: string | null;
}

/** Gives a field's text in each language. `field` is a column such as `stop_name`. */
export type Translate = (field: string, recordId: string, text: string) => Name;

const TRANSLATED_FIELDS = ['agency_name', 'stop_name', 'route_short_name', 'route_long_name'];
const JAPANESE = /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}]/u;

function scriptOf(language: string): Script | null {
  const [primary, variant] = language.toLowerCase().split(/[-_]/);
  if (primary === 'en' || (primary === 'ja' && variant === 'latn')) return 'en';
  if (primary !== 'ja') return null;
  return ['hrkt', 'hira', 'kana'].includes(variant) ? 'kana' : 'ja';
}

function onOneLine(name: string): string {
  return name.replace(/[\p{Cc} \u00A0]{2,}|[\p{Cc}\u00A0]/gu, ' ');
}

function romanize(kana: string): string {
  const romaji = toRomaji(kana.normalize('NFKC').replaceAll('・', ' '));
  return romaji.replace(/(?<=^|[\s(])[a-z]/g, (initial) => initial.toUpperCase());
}

/** Reads both forms: rows by table, field and record or value, and the older ones by `trans_id`. */
export async function readTranslations(source: FeedSource): Promise<Translate> {
  const byRecord = new Map<string, Spellings>();
  const byValue = new Map<string, Spellings>();
  const byText = new Map<string, Spellings>();

  const table = openTable(source, {
    name: 'translations.txt',
    required: ['translation'],
    optional: ['language', 'field_name', 'record_id', 'field_value', 'lang', 'trans_id'],
  });
  await table.read(([translation, language, field, recordId, value, oldLanguage, text], line) => {
    if (!language && !oldLanguage) return table.setAside(line, 'the row has no language', translation);
    const script = scriptOf(language || oldLanguage);
    if (!script || !(text || TRANSLATED_FIELDS.includes(field.toLowerCase()))) return;
    const key = text || `${field.toLowerCase()} ${recordId || value}`;
    const spellings = entryOf(text ? byText : recordId ? byRecord : byValue, key, (): Spellings => ({}));
    // Plain `en` or `ja` wins over a regional or romanized variant.
    if ((language || oldLanguage).length === 2) spellings[script] = translation;
    else spellings[script] ??= translation;
  });

  const isEmpty = byRecord.size + byValue.size + byText.size === 0;
  return (field, recordId, text) => {
    const found: Spellings = isEmpty
      ? {}
      : { ...byText.get(text), ...byValue.get(`${field} ${text}`), ...byRecord.get(`${field} ${recordId}`) };
    const isJapanese = JAPANESE.test(text);
    const kana = found.kana ?? (isJapanese && isKana(text) ? text : null);
    const en = found.en ?? (isJapanese && kana ? romanize(kana) : text);
    return { names: { en: onOneLine(en), ja: onOneLine(found.ja ?? text) }, kana };
  };
}
