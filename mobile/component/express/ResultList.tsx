import type { ExpressQuery, ExpressTrain } from '@noriba/contract';
import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/component/common/Button';
import { failureOf, isFinal, Loaded, type Query } from '@/component/common/Loaded';
import { PermissionBanner } from '@/component/common/PermissionBanner';
import { useBottomClearance } from '@/component/common/Screen';
import { Skeleton } from '@/component/common/Skeleton';
import { useNow } from '@/context/useNow';
import { useFormats } from '@/i18n/useFormats';
import { spacing } from '@/theme/tokens';
import { dotted } from '@/utils/joinParts';
import { NoTrains } from './NoTrains';
import { neighbouringSearches } from './searches';
import { SearchSummary } from './SearchSummary';
import { TrainCard } from './TrainCard';
import { useSearchWindow } from './useSearchWindow';

/** "Arrive by" lists the latest train first, so its later trains lie above. */
const SIDES = {
  departure: { up: 'earlier', down: 'later' },
  arrival: { up: 'later', down: 'earlier' },
} as const;

interface ResultListProps {
  search: ExpressQuery;
  query: Query<ExpressTrain[]>;
  /** A refused permission is pointed out under this train, where the rider is looking. */
  lastWatchedId: string | null;
  onBuy(train: ExpressTrain): void;
  onSearch(search: ExpressQuery): void;
  onChangeSearch(): void;
}

export function ResultList({
  search,
  query,
  lastWatchedId,
  onBuy,
  onSearch,
  onChangeSearch,
}: ResultListProps): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const now = useNow();
  const clearance = useBottomClearance();
  const [refreshing, setRefreshing] = useState(false);
  const { lastDate } = useSearchWindow(formats.dateKey(now));
  const neighbours = neighbouringSearches(search, { now, lastDate }, formats);
  const date = formats.dateKey(search.at);
  const trains = isFinal(failureOf(query)) ? [] : (query.currentData?.value ?? []);

  async function refresh(): Promise<void> {
    setRefreshing(true);
    await query.refetch();
    setRefreshing(false);
  }

  function moreTrains(way: 'up' | 'down'): ReactElement | null {
    const side = SIDES[search.by][way];
    const next = neighbours[side];
    if (!next || !query.currentData) return null;
    const otherDay = formats.dateKey(next.at) !== date && formats.day(next.at, now);
    return (
      <Button
        compact
        kind={way === 'up' ? 'plain' : 'secondary'}
        icon={`chevron-${way}`}
        label={dotted(t(`express.results.${side}`), otherDay)}
        onPress={() => onSearch(next)}
        className={way === 'up' ? '-my-2.5' : 'my-0'}
      />
    );
  }

  return (
    <FlashList
      data={trains}
      keyExtractor={(train) => train.trainId}
      refreshing={refreshing}
      onRefresh={refresh}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: spacing.gutter, paddingBottom: clearance }}
      ListHeaderComponent={
        <View className="gap-gap pb-gap pt-1">
          <SearchSummary search={search} trains={trains} now={now} />
          <Loaded query={query} skeleton={<Skeleton count={4} height={148} />}>
            {(found) => (
              <>
                {moreTrains('up')}
                {found.length === 0 && (
                  <NoTrains search={search} onSearch={onSearch} onChangeSearch={onChangeSearch} />
                )}
              </>
            )}
          </Loaded>
        </View>
      }
      renderItem={({ item }) => (
        <View className="gap-gap pb-gap">
          <TrainCard train={item} searchDate={date} onBuy={onBuy} />
          {item.trainId === lastWatchedId && <PermissionBanner />}
        </View>
      )}
      ListFooterComponent={moreTrains('down')}
    />
  );
}
