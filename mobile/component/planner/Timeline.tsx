import type { Journey, WalkLeg } from '@noriba/contract';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormats } from '@/i18n/useFormats';
import { dotted } from '@/utils/joinParts';
import { Text } from '../common/Text';
import { isRide, minutesOf } from './journeyFacts';
import { LegBar } from './LegBar';
import { ModeIcon } from './ModeIcon';
import { PlaceRow } from './PlaceRow';
import { RideDetails, type RideActions } from './RideDetails';

export function Timeline({
  journey: { legs },
  ...actions
}: RideActions & { journey: Journey }): ReactElement {
  return (
    <View>
      <PlaceRow stationId={legs[0].from} after={legs[0]} />
      {legs.map((leg, index) => (
        <Fragment key={index}>
          <View className="flex-row gap-3.5 py-1 pl-3.5">
            <LegBar lineIds={isRide(leg) ? [leg, ...leg.through].map(({ lineId }) => lineId) : []} />
            <View className="flex-1 py-2.5">
              {isRide(leg) ? <RideDetails leg={leg} {...actions} /> : <Walk leg={leg} />}
            </View>
          </View>
          <PlaceRow stationId={leg.to} before={leg} after={legs[index + 1]} />
        </Fragment>
      ))}
    </View>
  );
}

function Walk({ leg }: { leg: WalkLeg }): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  return (
    <View className="flex-row items-center gap-2">
      <ModeIcon mode="walk" size={18} />
      <Text size="secondary" weight="medium" className="flex-1">
        {dotted(t('planner.walk', { meters: leg.meters }), formats.duration(minutesOf(leg)))}
      </Text>
    </View>
  );
}
