export const LANGUAGES = ['en', 'ja'] as const;
export type Language = (typeof LANGUAGES)[number];
export type Localized = Record<Language, string>;

/** From best to worst. */
export const LINE_STATES = ['normal', 'delayed', 'partial', 'suspended'] as const;
export type LineState = (typeof LINE_STATES)[number];

/** From best to worst. */
export const SEAT_STATES = ['available', 'few', 'full'] as const;
export type SeatState = (typeof SEAT_STATES)[number];

export const FACILITIES = ['outlet', 'vending', 'wifi', 'cafe', 'luggage', 'accessible'] as const;
export type Facility = (typeof FACILITIES)[number];

export const WATCH_STATES = ['active', 'cancelled', 'reinstated', 'expired'] as const;
export type WatchState = (typeof WATCH_STATES)[number];

export const NOTICE_KINDS = ['disruption', 'update', 'allClear', 'cancelled', 'reinstated'] as const;
export type NoticeKind = (typeof NOTICE_KINDS)[number];

export const LINK_KINDS = [
  'delayCertificate',
  'reservation',
  'fares',
  'lostProperty',
  'accessibility',
  'contact',
  'other',
] as const;
export type LinkKind = (typeof LINK_KINDS)[number];

export const DAY_KINDS = ['weekday', 'holiday'] as const;
export type DayKind = (typeof DAY_KINDS)[number];

export const SEARCH_BY = ['departure', 'arrival'] as const;
export type SearchBy = (typeof SEARCH_BY)[number];

/** `down` follows a line's stations in diagram order. */
export const WAYS = ['down', 'up'] as const;
export type Way = (typeof WAYS)[number];

/** Builds one value for each language. */
export function inEachLanguage<T>(make: (language: Language) => T): Record<Language, T> {
  return { en: make('en'), ja: make('ja') };
}
