import type { RideLeg } from '@noriba/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormats } from '@/i18n/useFormats';
import { useNames } from '@/i18n/useNames';
import { dotted, spoken } from '@/utils/joinParts';
import { Icon } from '../common/Icon';
import { Spoken } from '../common/Spoken';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { minutesOf } from './journeyFacts';

/** How long a ride is. It opens to list the calls on the way. */
export function RideStops({ leg }: { leg: RideLeg }): ReactElement {
  const { t } = useTranslation();
  const names = useNames();
  const formats = useFormats();
  const [open, setOpen] = useState(false);
  const length = (
    <Text size="secondary" weight="medium" className="shrink">
      {dotted(
        formats.duration(minutesOf(leg)),
        t(leg.mode === 'bus' ? 'planner.busStops' : 'planner.stops', { count: leg.stops.length + 1 }),
      )}
    </Text>
  );
  if (leg.stops.length === 0) return length;

  return (
    <View className="gap-2">
      <Touchable
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        className="-my-2.5 min-h-touch flex-row items-center gap-1"
      >
        {length}
        <Icon name={open ? 'chevron-up' : 'chevron-down'} size={16} />
      </Touchable>
      {open &&
        leg.stops.map(({ stationId, time }, index) => (
          <Spoken
            key={index}
            label={spoken(names.stationName(stationId), formats.time(time))}
            className="flex-row gap-2"
          >
            <Text size="secondary" tone="muted" tabular className="min-w-10">
              {formats.time(time)}
            </Text>
            <Text size="secondary" className="flex-1">
              {names.stationName(stationId)}
            </Text>
          </Spoken>
        ))}
    </View>
  );
}
