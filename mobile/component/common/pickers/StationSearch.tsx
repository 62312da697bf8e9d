import type { Station } from '@noriba/contract';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { memo, useCallback, useEffect, useRef, useDeferredValue, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { useAppDispatch } from '@/store/hooks';
import { stationUsed } from '@/store/recentsSlice';
import { spacing } from '@/theme/tokens';
import { EmptyState } from '../EmptyState';
import { useBottomClearance } from '../Screen';
import { SearchField } from '../SearchField';
import { SectionTitle } from '../SectionTitle';
import { StationRow } from './StationRow';
import { useStationRows, type StationScope } from './useStationRows';

interface StationSearchProps {
  scope: StationScope;
  onPick(stationId: string): void;
}

/** A search field over a list of stations, with the rider's recent choices first. */
export function StationSearch({ scope, onPick }: StationSearchProps): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  // Typing never waits for the list.
  const settledQuery = useDeferredValue(query.trim());
  return (
    <View className="flex-1">
      <View className="px-gutter pb-2 pt-1">
        <SearchField
          label={t(scope === 'railAndBus' ? 'common.picker.stopField' : 'common.picker.stationField')}
          value={query}
          onChange={setQuery}
        />
      </View>
      <Matches scope={scope} query={settledQuery} onPick={onPick} />
    </View>
  );
}

const Matches = memo(function Matches({
  scope,
  query,
  onPick,
}: StationSearchProps & { query: string }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const clearance = useBottomClearance();
  const rows = useStationRows(scope, query);

  const pick = useCallback(
    (stationId: string): void => {
      onPick(stationId);
      dispatch(stationUsed(stationId));
    },
    [dispatch, onPick],
  );

  const list = useRef<FlashListRef<Station | string>>(null);
  useEffect(() => {
    list.current?.scrollToTop({ animated: false });
  }, [query]);

  return (
    <FlashList
      ref={list}
      data={rows}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: spacing.gutter, paddingBottom: clearance }}
      keyExtractor={(row) => (typeof row === 'string' ? `title ${row}` : row.id)}
      getItemType={(row) => typeof row}
      renderItem={({ item }) =>
        typeof item === 'string' ? (
          <View className="pb-1 pt-3">
            <SectionTitle title={item} />
          </View>
        ) : (
          <StationRow station={item} onPick={pick} />
        )
      }
      ListEmptyComponent={
        <EmptyState title={t('common.picker.noMatch')} hint={t('common.picker.noMatchHint')} />
      }
    />
  );
});
