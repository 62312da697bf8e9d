import {
  parseDirection,
  type Catalog,
  type Language,
  type Line,
  type ServiceType,
  type Station,
} from '@noriba/contract';
import { createSelector } from '@reduxjs/toolkit';
import { selectCatalog } from '@/store/catalogSlice';
import { useAppSelector } from '@/store/hooks';
import { selectLanguage } from '@/store/preferencesSlice';
import { translatorFor } from '.';

/** The catalog by id, in the rider's language. An id that it lacks gets plain words, never the id itself. */
export interface Names {
  catalog: Catalog;
  language: Language;
  line(id: string): Line | undefined;
  station(id: string): Station | undefined;
  serviceType(id: string): ServiceType | undefined;
  isBusStop(id: string): boolean;
  lineName(id: string): string;
  stationName(id: string): string;
  typeName(id: string): string;
  /** The place that a direction is signed for. */
  towards(direction: string): string;
  /** Kogane → Misaki */
  trip(fromId: string, toId: string): string;
}

function byId<T extends { id: string }>(...lists: T[][]): Map<string, T> {
  return new Map(lists.flat().map((item) => [item.id, item]));
}

export function namesFor(language: Language, catalog: Catalog): Names {
  const t = translatorFor(language);
  const lines = byId(catalog.lines, catalog.partnerLines, catalog.busLines);
  const stations = byId(catalog.stations);
  const busStops = byId(catalog.busStops);
  const types = byId(catalog.serviceTypes);
  const station = (id: string): Station | undefined => stations.get(id) ?? busStops.get(id);
  const stationName = (id: string): string => station(id)?.names[language] ?? t('common.unlistedStation');

  return {
    catalog,
    language,
    station,
    stationName,
    line: (id) => lines.get(id),
    serviceType: (id) => types.get(id),
    isBusStop: (id) => busStops.has(id),
    lineName: (id) => lines.get(id)?.names[language] ?? t('common.unlistedLine'),
    typeName: (id) => types.get(id)?.names[language] ?? t('common.train'),
    trip: (fromId, toId) => `${stationName(fromId)} → ${stationName(toId)}`,
    towards(direction) {
      const parsed = parseDirection(direction);
      return (
        (parsed && lines.get(parsed.lineId)?.towards[parsed.way][language]) ?? t('common.unlistedStation')
      );
    },
  };
}

const selectNames = createSelector([selectLanguage, selectCatalog], namesFor);

export function useNames(): Names {
  return useAppSelector(selectNames);
}
