import { FACILITIES, type Catalog, type Language, type Localized } from '@noriba/contract';
import { dateOfDay } from './days';
import { packZone } from './timeZone';
import type { Line, Mode, Network, Station } from './types';

function named(names: Localized, language: Language): { name: string; names: Localized } {
  return { name: names[language], names };
}

function describeLine(line: Line, order: number, language: Language): Catalog['lines'][number] {
  const places = new Map(line.stations.map((station, place) => [station, place]));
  return {
    id: line.id,
    ...named(line.names, language),
    code: line.code,
    order,
    hasPosition: line.hasPosition,
    color: line.color,
    stationIds: line.stations.map(({ id }) => id),
    ...(line.stationCodes && { stationCodes: line.stationCodes }),
    gaps: line.gaps.map(({ from, to }) => [places.get(from)!, places.get(to)!]),
    towards: line.towards,
    ...(line.role !== 'own' && { operator: line.operator }),
  };
}

function describeStation(station: Station, language: Language): Catalog['stations'][number] {
  return {
    id: station.id,
    ...named(station.names, language),
    ...(station.kana && { kana: station.kana }),
    lineIds: station.lines.map(({ id }) => id),
    hasDepartureBoard: station.hasBoard,
    lat: station.lat,
    lon: station.lon,
  };
}

function describeExpress(network: Network): Catalog['express'] {
  const searchable = network.runs.filter(({ express }) => express && !express.special);
  const served = new Set<number>();
  for (const { stations, access } of new Set(searchable.map((run) => run.pattern))) {
    stations.forEach((station, call) => access[call] && served.add(station));
  }
  const aboard = new Set([...network.formationById.values()].flatMap(({ facilities }) => facilities));
  return {
    windowDays: network.express.windowDays,
    hasPremium: searchable.some(({ express }) => express?.premium),
    stationIds: network.stations.filter(({ index }) => served.has(index)).map(({ id }) => id),
    facilities: searchable.length > 0 ? FACILITIES.filter((facility) => aboard.has(facility)) : [],
  };
}

/** All that the app needs to know of the network, but for its timetables. */
export function buildCatalog(network: Network, language: Language): Catalog {
  const { timeZone, firstDay, lastDay } = network.calendar;
  const linesOf = (role: Line['role']): Catalog['lines'] =>
    network.lines
      .filter((line) => line.role === role)
      .map((line, order) => describeLine(line, order, language));
  const stationsOf = (mode: Mode): Catalog['stations'] =>
    network.stations
      .filter((station) => station.mode === mode)
      .map((station) => describeStation(station, language));

  return {
    version: network.version,
    operator: { ...named(network.operator, language), timeZone, zoneRules: packZone(timeZone) },
    lines: linesOf('own'),
    partnerLines: linesOf('partner'),
    busLines: linesOf('bus'),
    stations: stationsOf('rail'),
    busStops: stationsOf('bus'),
    serviceTypes: network.serviceTypes.map((type) => ({ ...type, ...named(type.names, language) })),
    links: network.links.map((link) => ({ ...link, ...named(link.names, language) })),
    express: describeExpress(network),
    timetable: { firstDate: dateOfDay(firstDay), lastDate: dateOfDay(lastDay) },
  };
}
