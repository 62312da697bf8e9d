import type { ExpressTrain } from '@noriba/contract';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Header } from '@/component/common/Header';
import { ListScreen } from '@/component/common/ListScreen';
import { failureOf, isFinal, Loaded } from '@/component/common/Loaded';
import { PermissionBanner } from '@/component/common/PermissionBanner';
import { RoundButton } from '@/component/common/RoundButton';
import { Skeleton } from '@/component/common/Skeleton';
import { useRefreshWhileVisible } from '@/component/common/useRefreshWhileVisible';
import type { StackProps } from '@/component/types';
import { ExactAlarmSheet } from '@/component/watches/ExactAlarmSheet';
import { useWording } from '@/i18n/useWording';
import { useExpressQuery } from '@/services/api';
import { MoreTrains } from './MoreTrains';
import { NoticeSetupSheet } from './NoticeSetupSheet';
import { NoTrains } from './NoTrains';
import { SearchSummary } from './SearchSummary';
import { TrainCard } from './TrainCard';

export function ExpressResultsScreen({ navigation, route }: StackProps<'ExpressResults'>): ReactElement {
  const { t, formats } = useWording();
  const search = route.params;
  const query = useExpressQuery(search);
  useRefreshWhileVisible(query);
  const [buying, setBuying] = useState<ExpressTrain | null>(null);
  // A refused permission is pointed out under this train, where the rider is looking.
  const [lastWatchedId, setLastWatchedId] = useState<string | null>(null);

  const trains = isFinal(failureOf(query)) ? undefined : query.currentData?.value;
  const searching = { search, onSearch: navigation.setParams };
  const refresh = <RoundButton icon="refresh-cw" label={t('common.refresh')} onPress={query.refetch} />;

  return (
    <>
      <ListScreen
        // Another time starts at the top of a new list.
        key={search.at}
        header={<Header title={t('express.results.title')} onBack={navigation.goBack} action={refresh} />}
        onRefresh={query.refetch}
        layout="cards"
        items={trains ?? []}
        keyOf={(train) => train.trainId}
        draw={(train) => (
          <View className="gap-gap">
            <TrainCard train={train} searchDate={formats.dateKey(search.at)} onBuy={setBuying} />
            {train.trainId === lastWatchedId && <PermissionBanner />}
          </View>
        )}
        after={trains && <MoreTrains way="down" {...searching} />}
      >
        <SearchSummary search={search} seatsAsOf={trains?.find((train) => train.seatsAsOf)?.seatsAsOf} />
        <Loaded query={query} skeleton={<Skeleton count={4} height={148} />}>
          {(found) => (
            <>
              <MoreTrains way="up" {...searching} />
              {found.length === 0 && (
                <NoTrains
                  {...searching}
                  onChangeSearch={() => navigation.popTo('Tabs', { screen: 'Express' })}
                />
              )}
            </>
          )}
        </Loaded>
      </ListScreen>
      {buying ? (
        <NoticeSetupSheet
          train={buying}
          onSaved={() => setLastWatchedId(buying.trainId)}
          onClose={() => setBuying(null)}
        />
      ) : (
        <ExactAlarmSheet />
      )}
    </>
  );
}
