import type { RideLeg } from '@noriba/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useNames } from '@/i18n/useNames';
import { spoken } from '@/utils/joinParts';
import { Button } from '../common/Button';
import { Icon } from '../common/Icon';
import { LineBadge } from '../common/LineBadge';
import { Spoken } from '../common/Spoken';
import { StatePill } from '../common/StatePill';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { TypeTag } from '../common/TypeTag';
import { throughNotes } from './journeyFacts';
import { RideStops } from './RideStops';

export interface RideActions {
  onOpenLine(lineId: string): void;
  onFindSeats(express: NonNullable<RideLeg['express']>): void;
}

export function RideDetails({ leg, onOpenLine, onFindSeats }: RideActions & { leg: RideLeg }): ReactElement {
  const { t } = useTranslation();
  const names = useNames();
  const { express, disruption } = leg;
  return (
    <View className="gap-2.5">
      <Vehicle leg={leg} />
      <RideStops leg={leg} />
      {disruption && (
        <Touchable
          aria-label={spoken(names.lineName(disruption.lineId), t(`common.state.${disruption.state}`))}
          onPress={() => onOpenLine(disruption.lineId)}
          className="min-h-touch flex-row items-center gap-1 rounded-xl border border-border p-2"
        >
          <View className="flex-1 flex-row flex-wrap items-center gap-x-2 gap-y-1">
            <StatePill state={disruption.state} />
            <Text size="secondary" className="max-w-full">
              {names.lineName(disruption.lineId)}
            </Text>
          </View>
          <Icon name="chevron-right" size={16} />
        </Touchable>
      )}
      {express && !express.special && (
        <Button
          compact
          label={t('planner.seats')}
          spokenLabel={spoken(t('planner.seats'), express.names[names.language])}
          iconAfter="chevron-right"
          onPress={() => onFindSeats(express)}
          className="max-w-full self-start"
        />
      )}
    </View>
  );
}

/** Which train or bus to take, and from which platform. */
function Vehicle({ leg }: { leg: RideLeg }): ReactElement {
  const { t } = useTranslation();
  const names = useNames();
  const title = leg.express?.names[names.language] ?? names.lineName(leg.lineId);
  const boundFor = t('planner.boundFor', { place: names.stationName(leg.destinationId) });
  const delay = leg.delayMin ? t('common.delaySpoken', { count: leg.delayMin }) : null;
  const notes = [
    leg.depPlatform &&
      t(leg.mode === 'bus' ? 'planner.boardAtStand' : 'planner.boardAt', { platform: leg.depPlatform }),
    ...throughNotes(leg.through, { t, names }),
    leg.mode === 'rail' && leg.arrPlatform && t('planner.alightAt', { platform: leg.arrPlatform }),
  ].filter(Boolean);

  return (
    <Spoken label={spoken(title, names.typeName(leg.type), boundFor, delay, ...notes)} className="gap-1.5">
      <View className="flex-row items-center gap-2">
        <LineBadge lineId={leg.lineId} size="small" />
        <Text weight="bold" className="flex-1">
          {title}
        </Text>
      </View>
      <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
        <TypeTag type={leg.type} />
        <Text size="secondary" className="max-w-full">
          {boundFor}
        </Text>
        {delay && (
          <Text size="secondary" weight="bold" tone="bad" className="max-w-full">
            {delay}
          </Text>
        )}
      </View>
      {notes.length > 0 && (
        <Text size="secondary" tone="muted">
          {notes.join('\n')}
        </Text>
      )}
    </Spoken>
  );
}
