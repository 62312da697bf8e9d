import type { Journey, JourneyQuery } from '@noriba/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useWording } from '@/i18n/useWording';
import { useJourneysQuery } from '@/services/api';
import { dotted } from '@/utils/joinParts';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { Header } from '../common/Header';
import { LastUpdated } from '../common/LastUpdated';
import { LeadCard } from '../common/LeadCard';
import { Loaded } from '../common/Loaded';
import { RoundButton } from '../common/RoundButton';
import { Screen } from '../common/Screen';
import { Skeleton } from '../common/Skeleton';
import { Text } from '../common/Text';
import type { StackProps } from '../types';
import { JourneyCard } from './JourneyCard';
import { adjacentSearches, journeyKey, meritsOf } from './journeyFacts';
import type { RideActions } from './RideDetails';

export function JourneyResultsScreen({ navigation, route }: StackProps<'JourneyResults'>): ReactElement {
  const { t, names, formats, now } = useWording();
  const search = route.params;
  const query = useJourneysQuery(search);

  const actions: RideActions = {
    onOpenLine: (lineId) => navigation.navigate('StatusDetail', { lineId }),
    onFindSeats: ({ from, to, depTime }) =>
      navigation.navigate('ExpressResults', {
        dep: from,
        arr: to,
        at: depTime,
        by: 'departure',
        facilities: [],
      }),
  };
  const whenNoneFound = search.bus
    ? {
        hint: t('planner.noneHint'),
        action: { label: t('planner.changeSearch'), onPress: navigation.goBack },
      }
    : {
        hint: t('planner.noneByRailHint'),
        action: { label: t('planner.includeBuses'), onPress: () => navigation.setParams({ bus: true }) },
      };

  return (
    <Screen
      // Earlier or later journeys open at the top.
      key={search.at}
      onRefresh={query.refetch}
      header={
        <Header
          title={t('planner.resultsTitle')}
          onBack={navigation.goBack}
          action={<RoundButton icon="refresh-cw" label={t('common.refresh')} onPress={query.refetch} />}
        />
      }
    >
      <LeadCard
        title={names.trip(search.from, search.to)}
        text={dotted(
          t(`planner.when.${search.by}`, { day: formats.day(search.at, now), time: formats.time(search.at) }),
          !search.bus && t('planner.noBuses'),
        )}
      />
      <Loaded query={query} skeleton={<Skeleton count={4} height={132} />}>
        {(journeys, fetchedAt) =>
          journeys.length === 0 ? (
            <EmptyState title={t('planner.none')} {...whenNoneFound} />
          ) : (
            <>
              {journeys.map((journey, index) => (
                <JourneyCard
                  key={journeyKey(journey)}
                  journey={journey}
                  merits={meritsOf(journey, journeys, search.by)}
                  at={search.at}
                  now={now}
                  initiallyOpen={index === 0}
                  {...actions}
                />
              ))}
              <MoreJourneys shown={journeys} onSearch={(changes) => navigation.setParams(changes)} />
              <LastUpdated at={fetchedAt} />
            </>
          )
        }
      </Loaded>
    </Screen>
  );
}

interface MoreJourneysProps {
  shown: Journey[];
  onSearch(changes: Partial<JourneyQuery>): void;
}

function MoreJourneys({ shown, onSearch }: MoreJourneysProps): ReactElement {
  const { t } = useTranslation();
  const { earlier, later } = adjacentSearches(shown);
  const look = { compact: true, kind: 'secondary', className: 'grow' } as const;
  return (
    <>
      <View className="flex-row flex-wrap gap-gap">
        <Button
          {...look}
          icon="chevron-left"
          label={t('planner.earlier')}
          onPress={() => onSearch(earlier)}
        />
        <Button
          {...look}
          iconAfter="chevron-right"
          label={t('planner.later')}
          onPress={() => onSearch(later)}
        />
      </View>
      <Text size="secondary" tone="muted" className="text-center">
        {t('planner.liveNote')}
      </Text>
    </>
  );
}
