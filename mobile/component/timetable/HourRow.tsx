import type { TimetableHour } from '@noriba/contract';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useNames } from '@/i18n/useNames';
import { colors } from '@/theme/tokens';
import { readableOn } from '@/utils/contrast';
import { spoken } from '@/utils/joinParts';
import { CountBadge } from '../common/CountBadge';
import { Spoken } from '../common/Spoken';
import { Text } from '../common/Text';

interface HourRowProps {
  hour: TimetableHour;
  banded: boolean;
  marks: ReadonlyMap<string, string>;
  /** Which of its departures is the next to leave, if one is. */
  nextColumn: number | null;
}

export const HourRow = memo(function HourRow({
  hour,
  banded,
  marks,
  nextColumn,
}: HourRowProps): ReactElement {
  const { t } = useTranslation();
  const names = useNames();
  const restingGround = banded ? 'bg-band' : 'bg-white';
  const clockHour = hour.hour % 24;

  return (
    <View
      className={`flex-row items-start gap-2 py-1 pl-gutter pr-2 ${nextColumn === null ? restingGround : 'bg-wash'}`}
    >
      <View aria-hidden className="pt-1">
        <CountBadge large value={clockHour} ground={nextColumn === null ? 'ink' : 'brand'} />
      </View>
      <View className="flex-1 flex-row flex-wrap">
        {hour.departures.map(({ minute, type, destinationId }, column) => {
          const service = names.serviceType(type);
          const typeMark = service?.short[names.language];
          const color = service && typeMark ? readableOn(colors.band, service.color) : colors.ink;
          const minutes = String(minute).padStart(2, '0');
          const mark = marks.get(destinationId);
          return (
            <Spoken
              key={column}
              label={spoken(
                `${clockHour}:${minutes}`,
                names.typeName(type),
                t('timetable.destination', { place: names.stationName(destinationId) }),
                column === nextColumn && t('timetable.next'),
              )}
              className={`min-h-touch min-w-[16.6%] items-center rounded-xl border-2 px-0.5 pb-0.5 pt-2 ${column === nextColumn ? 'border-ink bg-white' : 'border-transparent bg-transparent'}`}
            >
              <Text size="lead" weight="bold" tabular style={{ color }}>
                {minutes}
              </Text>
              {typeMark ? (
                <Text size="caption" weight="medium" className="-mt-0.5" style={{ color }}>
                  {typeMark}
                </Text>
              ) : null}
              {mark ? (
                <Text size="caption" tone="muted" className="-mt-0.5">
                  {mark}
                </Text>
              ) : null}
            </Spoken>
          );
        })}
      </View>
    </View>
  );
});
