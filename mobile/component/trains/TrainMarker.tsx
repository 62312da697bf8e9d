import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useFormats } from '@/i18n/useFormats';
import { useNames } from '@/i18n/useNames';
import { colors, tileShadow } from '@/theme/tokens';
import { readableOn } from '@/utils/contrast';
import { spoken } from '@/utils/joinParts';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { Tag } from '../common/TypeTag';
import type { Marker } from './markers';
import { placeWords, spokenDelay } from './trainWords';
import type { Lanes } from './useLanes';
import { sizeToFit } from './wordWidth';

const ARROWS = { down: 'M6 1v10M1.5 6.5 6 11l4.5-4.5', up: 'M6 11V1M1.5 5.5 6 1l4.5 4.5' };
const PADDING_AND_BORDER = 14;

interface TrainMarkerProps {
  marker: Marker;
  lanes: Lanes;
  onOpen(trainId: string): void;
}

export function TrainMarker({ marker, lanes, onOpen }: TrainMarkerProps): ReactElement {
  const { t } = useTranslation();
  const names = useNames();
  const formats = useFormats();
  const { type, cars, delayMin, lastSeenAt } = marker;
  const lastSeen = lastSeenAt && t('trains.lastSeen', { time: formats.time(lastSeenAt) });
  const color = (!lastSeen && names.serviceType(type)?.color) || colors.faint;
  const destination = names.stationName(marker.destinationId);

  return (
    <Touchable
      testID="train-marker"
      aria-label={spoken(
        names.typeName(type),
        t('trains.boundFor', { place: destination }),
        placeWords(marker, t, names),
        cars === null ? t('trains.carsUnknownSpoken') : t('trains.cars', { count: cars }),
        spokenDelay(delayMin, t),
        lastSeen,
      )}
      onPress={() => onOpen(marker.trainId)}
      className={`rounded-xl border px-1.5 py-1 ${lastSeen ? 'border-dashed bg-field' : 'border-solid bg-white'}`}
      style={{ borderColor: color, boxShadow: lastSeen ? undefined : tileShadow }}
    >
      <View className="flex-row items-center justify-between gap-0.5">
        <Tag label={names.typeName(type)} ground={color} className="shrink" />
        <Svg width={12} height={12}>
          <Path
            d={ARROWS[marker.way]}
            fill="none"
            stroke={readableOn(colors.white, color)}
            strokeWidth={1.5}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      </View>
      <Text
        {...sizeToFit(destination, lanes.width - PADDING_AND_BORDER, lanes.textScale)}
        weight="bold"
        tone={lastSeen ? 'muted' : 'ink'}
      >
        {destination}
      </Text>
      <View className="flex-row flex-wrap items-center justify-between gap-x-1">
        <Text size={lanes.isNarrow || delayMin === null ? 'caption' : 'secondary'} tone="muted">
          {cars === null ? t('trains.carsUnknown') : t('trains.cars', { count: cars })}
        </Text>
        {delayMin === null && (
          <Text size="caption" tone="muted">
            {t('trains.delayUnknown')}
          </Text>
        )}
        {delayMin ? (
          <Text
            size={lanes.isNarrow ? 'caption' : 'secondary'}
            weight="bold"
            tone={lastSeen ? 'muted' : 'bad'}
          >
            {t('common.delay', { minutes: delayMin })}
          </Text>
        ) : null}
      </View>
      {lastSeen ? (
        <Text size="caption" tone="muted">
          {lastSeen}
        </Text>
      ) : null}
    </Touchable>
  );
}
