import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTrainQuery } from '@/services/api';
import { Button } from '../common/Button';
import { Header } from '../common/Header';
import { LastUpdated } from '../common/LastUpdated';
import { Loaded } from '../common/Loaded';
import { RoundButton } from '../common/RoundButton';
import { Screen } from '../common/Screen';
import { Skeleton } from '../common/Skeleton';
import { Text } from '../common/Text';
import { useOpenLink } from '../common/useOpenLink';
import { useRefreshWhileVisible } from '../common/useRefreshWhileVisible';
import type { StackProps } from '../types';
import { TrainStops } from './TrainStops';
import { TrainSummary } from './TrainSummary';

export function TrainDetailScreen({ navigation, route }: StackProps<'TrainDetail'>): ReactElement {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const query = useTrainQuery(route.params.trainId);
  useRefreshWhileVisible(query);
  const reservationUrl = query.currentData?.value.reservationUrl;

  return (
    <Screen
      header={
        <Header
          title={t('trains.detailTitle')}
          onBack={navigation.goBack}
          action={<RoundButton icon="refresh-cw" label={t('common.refresh')} onPress={query.refetch} />}
        />
      }
      onRefresh={query.refetch}
      footer={
        reservationUrl && (
          <>
            <Text size="caption" tone="muted" capped className="text-center">
              {t('trains.reserveHint')}
            </Text>
            <Button
              label={t('trains.reserve')}
              iconAfter="external-link"
              onPress={() => openLink(reservationUrl)}
            />
          </>
        )
      }
    >
      <Loaded query={query} skeleton={<Skeleton count={4} height={104} />}>
        {(train, fetchedAt) => (
          <>
            <TrainSummary train={train} />
            <TrainStops
              train={train}
              onOpenStation={(stationId) => navigation.navigate('StationInfo', { stationId })}
            />
            <LastUpdated at={fetchedAt} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
