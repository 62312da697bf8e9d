import type { TrainPosition } from '@noriba/contract';
import type { TFunction } from 'i18next';
import type { Names } from '@/i18n/useNames';

export function placeWords(
  { atStationId, betweenFrom, betweenTo }: Pick<TrainPosition, 'atStationId' | 'betweenFrom' | 'betweenTo'>,
  t: TFunction,
  { stationName }: Names,
): string {
  if (atStationId !== null) return t('trains.at', { station: stationName(atStationId) });
  if (betweenFrom === null || betweenTo === null) return t('trains.placeUnknown');
  return t('trains.between', { from: stationName(betweenFrom), to: stationName(betweenTo) });
}

export function spokenDelay(delayMin: number | null, t: TFunction): string {
  if (delayMin === null) return t('trains.delayUnknownSpoken');
  return delayMin === 0 ? t('trains.onTime') : t('common.delaySpoken', { count: delayMin });
}
