import type { Localized } from '@noriba/contract';
import type { TrainType } from './types';

export const SERVICE_TYPES: Record<TrainType, { name: Localized; short: Localized; color: string }> = {
  local: { name: { en: 'Local', ja: '普通' }, short: { en: '', ja: '' }, color: '#4A5C85' },
  rapid: { name: { en: 'Rapid', ja: '快速' }, short: { en: 'Rpd', ja: '快' }, color: '#12805C' },
  express: { name: { en: 'Express', ja: '急行' }, short: { en: 'Exp', ja: '急' }, color: '#B45309' },
  limitedExpress: { name: { en: 'Ltd. Exp.', ja: '特急' }, short: { en: 'Ltd', ja: '特' }, color: '#C62839' },
};
