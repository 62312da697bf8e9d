import type { Brand, FormationPlan, ServicePlan } from './types';

export const EXPRESS_FORMATIONS: FormationPlan[] = [
  { id: 'series-12000', cars: 4, facilities: ['vending'] },
  { id: 'series-22000', cars: 6, facilities: ['outlet', 'vending', 'accessible'] },
  { id: 'series-26000', cars: 8, facilities: ['outlet', 'vending', 'wifi', 'accessible'] },
  { id: 'series-30000', cars: 6, facilities: ['outlet', 'wifi', 'luggage', 'accessible'] },
  { id: 'series-50000', cars: 6, facilities: ['outlet', 'vending', 'wifi', 'cafe', 'accessible'] },
  { id: 'series-60000', cars: 6, facilities: ['outlet', 'wifi', 'cafe', 'luggage', 'accessible'] },
];

const MINAMO: Brand = {
  id: 'minamo',
  name: { en: 'Minamo', ja: 'みなも' },
  numberBase: 1000,
  formations: ['series-12000', 'series-26000', 'series-22000'],
};
const SORAKAZE: Brand = {
  id: 'sorakaze',
  name: { en: 'Sorakaze', ja: 'そらかぜ' },
  numberBase: 2000,
  formations: ['series-30000'],
};
const MIYABI: Brand = {
  id: 'miyabi',
  name: { en: 'Miyabi', ja: 'みやび' },
  numberBase: 3000,
  formations: ['series-22000', 'series-12000'],
};
const KAEDE: Brand = {
  id: 'kaede',
  name: { en: 'Kaede', ja: 'かえで' },
  numberBase: 4000,
  formations: ['series-12000', 'series-22000'],
};
const ISARIBI: Brand = {
  id: 'isaribi',
  name: { en: 'Isaribi', ja: 'いさりび' },
  numberBase: 5000,
  formations: ['series-22000'],
};
const KINSEI: Brand = {
  id: 'kinsei',
  name: { en: 'Kinsei', ja: 'きんせい' },
  numberBase: 7000,
  formations: ['series-50000'],
  premium: true,
};
const AONAMI: Brand = {
  id: 'aonami',
  name: { en: 'Aonami', ja: 'あおなみ' },
  numberBase: 8000,
  formations: ['series-60000'],
  premium: true,
};
const IRODORI: Brand = {
  id: 'irodori',
  name: { en: 'Irodori', ja: 'いろどり' },
  numberBase: 9000,
  formations: ['series-12000'],
  special: true,
};
const YUNAGI: Brand = {
  id: 'yunagi',
  name: { en: 'Yūnagi', ja: 'ゆうなぎ' },
  numberBase: 9500,
  formations: ['series-22000'],
  special: true,
};

const TO_YUNOMORI = 'kogane main nakagawara yunomori yunomori-onsen';

function hours(first: number, last: number, step = 1): number[] {
  return Array.from({ length: Math.floor((last - first) / step) + 1 }, (_, index) => first + index * step);
}

const RUNS: Omit<ServicePlan, 'type' | 'perHour'>[] = [
  {
    brand: KINSEI,
    path: TO_YUNOMORI,
    minutes: [40, 45],
    hours: [
      [9, 13, 16],
      [11, 15, 18],
    ],
  },
  {
    brand: AONAMI,
    path: 'main',
    minutes: [40, 25],
    hours: [
      [8, 10, 14],
      [12, 14, 16],
    ],
  },
  { brand: MINAMO, path: TO_YUNOMORI, minutes: [5, 0], hours: [hours(6, 22), hours(6, 21)] },
  { brand: MINAMO, path: 'main', minutes: [30, 35], hours: [hours(7, 23), hours(5, 21)] },
  { brand: MINAMO, path: 'kogane main nakagawara', minutes: [10, 0], hours: [[24], [6]] },
  {
    brand: SORAKAZE,
    path: 'kogane minato tsukiura airport kogane-kuko',
    minutes: [45, 10],
    hours: [hours(5, 21), hours(7, 23)],
  },
  { brand: MIYABI, path: 'miyako', minutes: [0, 5], hours: [hours(7, 23), hours(6, 22)] },
  {
    brand: KAEDE,
    path: 'kogane aoba aoba momiji momijidani',
    minutes: [20, 40],
    hours: [hours(7, 21, 2), hours(6, 20, 2)],
  },
  { brand: ISARIBI, path: 'minato', minutes: [15, 40], hours: [hours(8, 22, 2), hours(7, 21, 2)] },
  {
    brand: IRODORI,
    path: TO_YUNOMORI,
    minutes: [20, 20],
    hours: [
      [8, 10],
      [14, 16],
    ],
    days: 'holiday',
  },
  {
    brand: YUNAGI,
    path: 'main',
    minutes: [10, 5],
    hours: [
      [11, 18],
      [15, 20],
    ],
    days: 'weekday',
  },
];

export const EXPRESS_SERVICES = RUNS.map((run): ServicePlan => ({
  ...run,
  type: 'limitedExpress',
  perHour: [1, 1],
}));
