import type { Localized } from '@noriba/contract';

export const CAUSES = {
  signalFault: { en: 'Signal fault', ja: '信号故障' },
  crowding: { en: 'Crowding', ja: '混雑' },
  trainFault: { en: 'Train fault', ja: '車両故障' },
  levelCrossing: { en: 'Safety check at a level crossing', ja: '踏切の安全確認' },
  illPassenger: { en: 'Assisting an ill passenger', ja: '急病のお客さまの救護' },
  powerCut: { en: 'Power cut', ja: '停電' },
  heavyRain: { en: 'Heavy rain', ja: '大雨' },
  strongWind: { en: 'Strong wind', ja: '強風' },
  earthquake: { en: 'Track inspection after an earthquake', ja: '地震に伴う線路点検' },
} satisfies Record<string, Localized>;
