import type { Line } from '@noriba/contract';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useNames } from '@/i18n/useNames';
import { REUSE_RECENT_RESPONSE, usePositionsQuery, useStatusQuery } from '@/services/api';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { positionLineChosen, selectPositionLineId } from '@/store/preferencesSlice';
import { Picture } from '../common/art/Picture';
import { EmptyState } from '../common/EmptyState';
import { Header } from '../common/Header';
import { Loaded } from '../common/Loaded';
import { RoundButton } from '../common/RoundButton';
import { Screen } from '../common/Screen';
import { Skeleton } from '../common/Skeleton';
import { useRefreshWhileVisible } from '../common/useRefreshWhileVisible';
import type { TabProps } from '../types';
import { LineDiagram } from './LineDiagram';
import { LinePicker } from './LinePicker';

export function TrainPositionScreen({ navigation }: TabProps<'Trains'>): ReactElement {
  const { t } = useTranslation();
  const lines = useNames().catalog.lines.filter(({ hasPosition }) => hasPosition);
  if (lines.length > 0) return <LinePositions lines={lines} navigation={navigation} />;

  return (
    <Screen header={<Header title={t('trains.title')} />}>
      <EmptyState
        title={t('trains.noLines')}
        hint={t('trains.noLinesHint')}
        picture={<Picture name="train" size={96} />}
        action={{ label: t('trains.findStation'), onPress: () => navigation.navigate('StationSearch') }}
      />
    </Screen>
  );
}

function LinePositions({
  lines,
  navigation,
}: { lines: Line[] } & Pick<TabProps<'Trains'>, 'navigation'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const chosenId = useAppSelector(selectPositionLineId);
  const line = lines.find(({ id }) => id === chosenId) ?? lines[0];
  const statuses = useStatusQuery(undefined, REUSE_RECENT_RESPONSE).currentData?.value ?? [];
  const query = usePositionsQuery(line.id);
  useRefreshWhileVisible(query);

  const openTrain = useCallback(
    (trainId: string) => navigation.navigate('TrainDetail', { trainId }),
    [navigation],
  );
  const openStation = useCallback(
    (stationId: string) => navigation.navigate('StationInfo', { stationId }),
    [navigation],
  );
  const refresh = <RoundButton icon="refresh-cw" label={t('common.refresh')} onPress={query.refetch} />;

  return (
    <Screen header={<Header title={t('trains.title')} action={refresh} />} scroll={false}>
      <View className="flex-1 gap-gap px-gutter pt-1">
        <LinePicker
          lines={lines}
          lineId={line.id}
          statuses={statuses}
          onPick={(lineId) => dispatch(positionLineChosen(lineId))}
        />
        <Loaded query={query} skeleton={<Skeleton count={4} height={68} />}>
          {(positions, fetchedAt) => (
            <LineDiagram
              key={line.id}
              line={line}
              positions={positions}
              fetchedAt={fetchedAt}
              closedGaps={statuses.find(({ lineId }) => lineId === line.id)?.closedGaps}
              onOpenTrain={openTrain}
              onOpenStation={openStation}
              onOpenStatus={() => navigation.navigate('StatusDetail', { lineId: line.id })}
              onRefresh={query.refetch}
            />
          )}
        </Loaded>
      </View>
    </Screen>
  );
}
