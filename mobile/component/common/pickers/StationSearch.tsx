import type { Station } from '@noriba/contract';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import {
  memo,
  useCallback,
  useEffect,
  useRef,
  useDeferredValue,
  useMemo,
  useState,
  type ReactElement,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { useNames, type Names } from '@/i18n/useNames';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectRecentStationIds, stationUsed } from '@/store/recentsSlice';
import { spacing } from '@/theme/tokens';
import { searchKey } from '@/utils/searchKey';
import { stationFinder } from '@/utils/stationFinder';
import { EmptyState } from '../EmptyState';
import { useBottomClearance } from '../Screen';
import { SearchField } from '../SearchField';
import { SectionTitle } from '../SectionTitle';
import { StationRow } from './StationRow';

/** Which places a search offers. */
export type StationScope = 'rail' | 'railAndBus' | 'express' | 'boards';

function stationsIn(scope: StationScope, { catalog, station }: Names): Station[] {
  if (scope === 'express') return catalog.express.stationIds.flatMap((id) => station(id) ?? []);
  if (scope === 'boards') return catalog.stations.filter((each) => each.hasDepartureBoard);
  return scope === 'rail' ? catalog.stations : [...catalog.stations, ...catalog.busStops];
}

/** Stations before bus stops, and each by its reading. */
function inReadingOrder(stations: Station[], names: Names): Station[] {
  return stations
    .map((station) => {
      const reading = names.language === 'ja' ? (station.kana ?? station.names.ja) : station.names.en;
      return { station, key: `${Number(names.isBusStop(station.id))}${searchKey(reading)}` };
    })
    .sort((a, b) => Number(a.key > b.key) - Number(a.key < b.key))
    .map(({ station }) => station);
}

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
  const names = useNames();
  const dispatch = useAppDispatch();
  const clearance = useBottomClearance();
  const recentIds = useAppSelector(selectRecentStationIds);
  const stations = useMemo(() => inReadingOrder(stationsIn(scope, names), names), [scope, names]);
  const find = useMemo(() => stationFinder(stations), [stations]);

  const rows = useMemo((): (Station | string)[] => {
    if (query) return find(query);
    const recent = recentIds.flatMap((id) => stations.find((station) => station.id === id) ?? []);
    if (recent.length === 0) return stations;
    const others = stations.filter((station) => !recent.includes(station));
    return [t('common.picker.recent'), ...recent, t('common.picker.all'), ...others];
  }, [query, find, recentIds, stations, t]);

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
