import type { Journey, JourneyLeg } from '@noriba/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useNames } from '@/i18n/useNames';
import { colors } from '@/theme/tokens';
import { textColorOn } from '@/utils/contrast';
import { dotted } from '@/utils/joinParts';
import { Text } from '../common/Text';
import { isRide, minutesOf } from './journeyFacts';
import { ModeIcon } from './ModeIcon';

/** A journey at a glance: each leg in its line's colour, as long as its share of the time. */
export function JourneyStrip({ journey }: { journey: Journey }): ReactElement {
  const hasRoom = journey.legs.length <= 3;
  return (
    <View aria-hidden className="flex-row flex-wrap gap-[3px]">
      {journey.legs.map((leg, index) => (
        <Segment key={index} leg={leg} withType={hasRoom} />
      ))}
    </View>
  );
}

function Segment({ leg, withType }: { leg: JourneyLeg; withType: boolean }): ReactElement {
  const names = useNames();
  const line = isRide(leg) ? names.line(leg.lineId) : undefined;
  const ground = line?.color ?? colors.field;
  const color = textColorOn(ground);
  return (
    <View
      className="min-h-6 flex-row items-center justify-center gap-1 rounded-md px-1.5"
      style={{ flexGrow: Math.max(1, minutesOf(leg)), backgroundColor: ground }}
    >
      {leg.mode !== 'rail' && <ModeIcon mode={leg.mode} size={14} color={color} />}
      {line && (
        <Text size="caption" weight="bold" capped style={{ color }}>
          {dotted(line.code, withType && leg.mode === 'rail' && names.typeName(leg.type))}
        </Text>
      )}
    </View>
  );
}
