import type { Station } from '@noriba/contract';
import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useNames, type Names } from '@/i18n/useNames';
import { useAppSelector } from '@/store/hooks';
import { selectRecentStationIds } from '@/store/recentsSlice';
import { searchKey } from '@/utils/searchKey';
import { findStations, indexStations } from '@/utils/stationFinder';

/** The subset of stations and bus stops that a search covers. */
export type StationScope = 'rail' | 'railAndBus' | 'express' | 'boards';

/** A station, or a section title. */
type StationListRow = Station | string;

const INDEX_BATCH_SIZE = 100;

function getStationsInScope(scope: StationScope, { catalog, station }: Names): Station[] {
  if (scope === 'express') return catalog.express.stationIds.flatMap((id) => station(id) ?? []);
  if (scope === 'boards') return catalog.stations.filter(({ hasDepartureBoard }) => hasDepartureBoard);
  return scope === 'rail' ? catalog.stations : [...catalog.stations, ...catalog.busStops];
}

/** Sorts rail stations before bus stops, then by reading in the current language. */
function sortByReading(stations: Station[], names: Names): Station[] {
  return stations
    .map((station) => {
      const reading = names.language === 'ja' ? (station.kana ?? station.names.ja) : station.names.en;
      return { station, sortKey: `${Number(names.isBusStop(station.id))}${searchKey(reading)}` };
    })
    .sort((a, b) => Number(a.sortKey > b.sortKey) - Number(a.sortKey < b.sortKey))
    .map(({ station }) => station);
}

/** Builds the search index one batch per timer tick, so that the JS thread stays responsive. */
function useIncrementalIndexing(stations: readonly Station[]): void {
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    function scheduleBatch(startIndex: number): void {
      timer = setTimeout(() => {
        const endIndex = startIndex + INDEX_BATCH_SIZE;
        indexStations(stations.slice(startIndex, endIndex));
        if (endIndex < stations.length) scheduleBatch(endIndex);
      });
    }
    scheduleBatch(0);
    return () => clearTimeout(timer);
  }, [stations]);
}

/** Returns the matches for `query`, or the "recent" and "all" sections when `query` is empty. */
export function useStationRows(scope: StationScope, query: string): StationListRow[] {
  const { t } = useTranslation();
  const names = useNames();
  const recentIds = useAppSelector(selectRecentStationIds);
  const stations = useMemo(() => sortByReading(getStationsInScope(scope, names), names), [scope, names]);
  useIncrementalIndexing(stations);

  return useMemo((): StationListRow[] => {
    if (query) return findStations(stations, query);
    const recentStations = recentIds.flatMap((id) => stations.find((station) => station.id === id) ?? []);
    if (recentStations.length === 0) return stations;
    const otherStations = stations.filter((station) => !recentStations.includes(station));
    return [t('common.picker.recent'), ...recentStations, t('common.picker.all'), ...otherStations];
  }, [query, recentIds, stations, t]);
}
