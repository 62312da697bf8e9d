import type { ReactElement } from 'react';
import { useWording } from '@/i18n/useWording';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectZoneNoteSeen, zoneNoteSeen } from '@/store/preferencesSlice';
import { toZonedMoment } from '@/utils/toZonedMoment';
import { Strip } from '../common/Strip';

/** Tells a rider whose phone keeps another zone's time, until they have acknowledged it. */
export function ZoneNote(): ReactElement | null {
  const { t, names, formats, now } = useWording();
  const dispatch = useAppDispatch();
  const seen = useAppSelector(selectZoneNoteSeen);
  const sameZone =
    toZonedMoment(now, names.catalog.operator).utcOffset() === -new Date(now).getTimezoneOffset();
  if (seen || sameZone) return null;
  return (
    <Strip
      icon="globe"
      text={t('top.zoneNote', { time: formats.time(now) })}
      action={{ label: t('common.ok'), onPress: () => dispatch(zoneNoteSeen()) }}
    />
  );
}
