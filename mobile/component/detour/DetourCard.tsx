import type { DetourRoute } from '@noriba/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { spoken } from '@/utils/joinParts';
import { Pill } from '../common/Pill';
import { Text } from '../common/Text';
import { FoldingCard } from '../planner/FoldingCard';
import { transfersText } from '../planner/journeyFacts';
import { DetourLegs } from './DetourLegs';
import { RouteDiagram } from './RouteDiagram';

export function DetourCard({
  route,
  initiallyOpen,
}: {
  route: DetourRoute;
  initiallyOpen: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const total = t('common.minutes', { minutes: route.totalMin });
  const transfers = transfersText(t, route);
  const hasSubstitute = route.legs.some((leg) => leg.substitute);
  return (
    <FoldingCard
      testID="detour-route"
      initiallyOpen={initiallyOpen}
      spokenLabel={spoken(total, transfers, hasSubstitute && t('detour.substitute'))}
      heading={
        <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
          <View className="max-w-full flex-row flex-wrap items-baseline gap-x-2">
            <Text size="figure" weight="bold">
              {total}
            </Text>
            <Text tone="muted">{transfers}</Text>
          </View>
          {hasSubstitute && <Pill tone="good" icon="check" label={t('detour.substitute')} />}
        </View>
      }
    >
      <View className="gap-gap">
        <DetourLegs legs={route.legs} />
        {route.diagramUrl && <RouteDiagram path={route.diagramUrl} text={route.diagramText ?? ''} />}
      </View>
    </FoldingCard>
  );
}
