import { WAYS } from '@noriba/contract';
import type { StoredSection } from '../../db/schema/incidents';
import { entryOf, type Line, type Network, type Route, type Station, type Stop } from '../../network';
import { trainsOf, type TrainGroup } from './lineTrains';
import type { Scope } from './selectors';

export interface Effect {
  sections: StoredSection[];
  /** What is cancelled. A suspension cancels nothing: its trains wait for it to end. */
  cuts: Scope[];
  /** What no section tells of, so that an advisory must. */
  rest: Scope[];
}

export function delayEffect(network: Network, scopes: readonly Scope[]): Effect {
  const told = new Set<Scope>();
  const sections = [...scopesByLine(network, scopes)].map(([line, onLine]): StoredSection => {
    for (const scope of onLine) told.add(scope);
    const named = new Set(onLine.map(({ station }) => station));
    const stations = named.has(null) ? [] : line.stations.filter((station) => named.has(station));
    return { lineId: line.id, state: 'delayed', ...(stations.length > 1 && endsOf(stations)) };
  });
  return { sections, cuts: [], rest: scopes.filter((scope) => !told.has(scope)) };
}

export function noServiceEffect(network: Network, scopes: readonly Scope[]): Effect {
  const stretches = [...scopesByLine(network, scopes)].flatMap(([line, onLine]) =>
    stretchesOf(line, trainsOf(network, line), onLine),
  );
  const closed = stretches.filter(({ bothWays }) => bothWays);
  return {
    sections: stretches.map(sectionOf),
    cuts: scopes.flatMap((scope) => outside(network, scope, closed) ?? []),
    rest: scopes.flatMap((scope) => outside(network, scope, stretches) ?? []),
  };
}

/** The operator's lines whose own trains are named, in order. A single trip speaks for no line. */
function scopesByLine(network: Network, scopes: readonly Scope[]): Map<Line, Scope[]> {
  const byLine = new Map<Line, Scope[]>();
  for (const scope of scopes.filter(({ trip }) => !trip)) {
    for (const line of scope.lines) {
      if (line.role !== 'own' || !trainsOf(network, line).some((group) => names(scope, group))) continue;
      entryOf(byLine, line, () => []).push(scope);
    }
  }
  return new Map([...byLine].sort(([a], [b]) => a.index - b.index));
}

function names({ routes, directionId }: Scope, group: TrainGroup): boolean {
  return (routes?.has(group.route) ?? true) && (directionId ?? group.directionId) === group.directionId;
}

/** Track without trains, in one direction or both. */
interface Stretch {
  line: Line;
  /** In running order; null is the whole line. */
  stations: Station[] | null;
  bothWays: boolean;
}

function stretchesOf(line: Line, trains: readonly TrainGroup[], scopes: readonly Scope[]): Stretch[] {
  const lost = new Map(line.stations.map((station) => [station, waysLostAt(station, trains, scopes)]));
  function stretchesLosing(ways: number): Stretch[] {
    const loses = (station: Station): boolean => (lost.get(station) ?? 0) >= ways;
    const chains = line.stations.every(loses) ? [null] : chainsOf(line, loses);
    return chains.map((stations) => ({ line, stations, bothWays: ways === 2 }));
  }
  const oneWay = stretchesLosing(1).filter(({ stations }) =>
    (stations ?? line.stations).some((station) => lost.get(station) === 1),
  );
  return [...stretchesLosing(2), ...oneWay];
}

function waysLostAt(station: Station, trains: readonly TrainGroup[], scopes: readonly Scope[]): 0 | 1 | 2 {
  const here = scopes.filter((scope) => (scope.station ?? station) === station);
  function isLost(group: TrainGroup): boolean {
    const platforms = here.filter((scope) => names(scope, group)).map(({ platform }) => platform);
    const isLeftOpen = (stop: Stop): boolean => stop.station === station && !platforms.includes(stop);
    return platforms.includes(null) || (platforms.length > 0 && ![...group.stops].some(isLeftOpen));
  }
  const allLost = (groups: readonly TrainGroup[]): boolean => groups.length > 0 && groups.every(isLost);
  if (allLost(trains)) return 2;
  const directions = [
    ...WAYS.map((way) => trains.filter((group) => group.way === way)),
    ...[0, 1].map((directionId) => trains.filter((group) => group.directionId === directionId)),
  ];
  return directions.some(allLost) ? 1 : 0;
}

/** Each unbroken row of two or more such stations. A branch makes a row of its own. */
function chainsOf(line: Line, includes: (station: Station) => boolean): Station[][] {
  let chains: Station[][] = [];
  for (const { from, to } of line.gaps) {
    if (!includes(from) || !includes(to)) continue;
    const before = chains.find((chain) => chain.at(-1) === from);
    const after = chains.find((chain) => chain[0] === to);
    if (chains.some((chain) => chain.includes(from) && chain.includes(to))) continue;
    chains = chains.filter((chain) => chain !== before && chain !== after);
    chains.push([...(before ?? [from]), ...(after ?? [to])]);
  }
  return chains;
}

function sectionOf({ line, stations, bothWays }: Stretch): StoredSection {
  if (!stations && bothWays) return { lineId: line.id, state: 'suspended' };
  const closedStationIds = stations && bothWays ? stations.map(({ id }) => id) : [];
  return { lineId: line.id, state: 'partial', ...(stations && endsOf(stations)), closedStationIds };
}

function endsOf(stations: readonly Station[]): Pick<StoredSection, 'fromStationId' | 'toStationId'> {
  return { fromStationId: stations[0].id, toStationId: stations[stations.length - 1].id };
}

/** The part of a scope that the stretches don't account for, such as the other lines at a junction. */
function outside(network: Network, scope: Scope, stretches: readonly Stretch[]): Scope | null {
  const { station, trip } = scope;
  const covering = stretches.filter(({ stations }) => !stations || (station && stations.includes(station)));
  const covered = new Set(covering.map(({ line }) => line));
  if (trip || !scope.lines.some((line) => covered.has(line))) return scope;

  function isCovered(route: Route): boolean {
    const lines = route.lines.filter((line) => scope.lines.includes(line));
    if (station) return lines.length === 0 || lines.some((line) => covered.has(line));
    const own = lines.filter((line) => trainsOf(network, line).some((group) => group.route === route));
    return (own.length > 0 ? own : lines).every((line) => covered.has(line));
  }
  const routes = [...(scope.routes ?? network.routeById.values())].filter((route) => !isCovered(route));
  const lines = scope.lines.filter((line) => !covered.has(line));
  return routes.length > 0 ? { ...scope, routes: new Set(routes), lines } : null;
}
