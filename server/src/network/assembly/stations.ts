import { entryOf, groupBy, pairsOf } from '../collections';
import type { Company } from '../folder';
import { metersBetween } from '../geometry';
import type { FeedStop } from '../gtfs/types';
import type { LinePlan } from '../lines/plans';
import type { Mode, Station, Stop } from '../types';
import type { CompanyRoute } from './courses';
import { resolverOf, type Resolve } from './references';

const TWIN_METERS = 300;

/** A row of stops.txt that has no parent. */
export interface Place {
  company: Company;
  stop: FeedStop;
}

export interface Stations {
  list: Station[];
  stops: Map<FeedStop, Stop>;
}

function topOf(stop: FeedStop): FeedStop {
  return stop.parent ?? stop;
}

/** A platform's id stands for its station. */
export function placeResolver(companies: readonly Company[]): Resolve<Place> {
  const listPlaces = (): [string, Place][] =>
    companies.flatMap((company) =>
      company.feed.stops.map((stop): [string, Place] => [company.prefix + stop.id, { company, stop }]),
    );
  let resolve: Resolve<Place> | undefined;
  return (id, path) => {
    resolve ??= resolverOf('station', new Map(listPlaces()), ({ stop }) => (stop.parent ? [] : [stop.names]));
    const { company, stop } = resolve(id, path);
    return { company, stop: topOf(stop) };
  };
}

/**
 * Tram feeds often have a stop for each side of the track, and no parent. Such twins become one station
 * where they are on one line, whose diagram would otherwise list every name twice.
 */
function findTwins(
  routeGroups: readonly CompanyRoute[][],
  listed: ReadonlySet<FeedStop>,
): Map<FeedStop, FeedStop> {
  const twins = new Map<FeedStop, FeedStop>();
  const membersOf = new Map<FeedStop, FeedStop[]>();
  const kept = new Set(listed);
  let following: Map<FeedStop, Set<FeedStop>> | undefined;
  const areConsecutive = (a: FeedStop, b: FeedStop): boolean => {
    following ??= stopsFollowing(routeGroups.flat());
    return Boolean(following.get(a)?.has(b) || following.get(b)?.has(a));
  };

  for (const routes of routeGroups) {
    const loose = new Set<FeedStop>();
    for (const { calls } of routes.flatMap((route) => route.courses)) {
      for (const stop of calls.stops) if (!stop.parent) loose.add(stop);
    }
    for (const namesakes of groupBy(loose, (stop) => stop.names.ja).values()) {
      if (namesakes.length === 1) continue;
      const rank = (stop: FeedStop): number => Number(kept.has(stop) || twins.has(stop));
      const [first, ...others] = namesakes.sort((a, b) => rank(b) - rank(a) || (a.id < b.id ? -1 : 1));
      const station = twins.get(first) ?? first;
      for (const stop of others) {
        if (rank(stop) || metersBetween(station, stop) > TWIN_METERS) continue;
        const members = entryOf(membersOf, station, () => [station]);
        if (members.some((member) => areConsecutive(member, stop))) continue;
        members.push(stop);
        twins.set(stop, station);
        kept.add(station);
      }
    }
  }
  return twins;
}

function stopsFollowing(routes: readonly CompanyRoute[]): Map<FeedStop, Set<FeedStop>> {
  const following = new Map<FeedStop, Set<FeedStop>>();
  for (const { calls } of routes.flatMap((route) => route.courses)) {
    for (const [from, to] of pairsOf(calls.stops.map(topOf)))
      entryOf(following, from, () => new Set()).add(to);
  }
  return following;
}

/**
 * Makes a station of each place that a trip or a line names, and tells each course its stops.
 * `boards` is `null` where every station of the operator's has one.
 */
export function buildStations(
  companies: readonly Company[],
  routes: readonly CompanyRoute[],
  plans: readonly LinePlan[],
  boards: ReadonlySet<FeedStop> | null,
): Stations {
  const listed = new Set(plans.flatMap((plan) => (plan.mode === 'rail' ? (plan.stops ?? []) : [])));
  const planned = new Set(plans.map((plan) => plan.company));
  const railRoutes = routes.filter((route) => route.mode === 'rail');
  const sharingTrack = groupBy(railRoutes, (route) => (planned.has(route.company) ? route.company : route));
  const twins = findTwins([...sharingTrack.values()], listed);
  const homeOf = (stop: FeedStop): FeedStop => twins.get(topOf(stop)) ?? topOf(stop);

  const modes = new Map<FeedStop, Mode>();
  const note = (stops: readonly FeedStop[], mode: Mode): void => {
    for (const stop of stops) if (modes.get(homeOf(stop)) !== 'rail') modes.set(homeOf(stop), mode);
  };
  const courses = routes.flatMap((route) => route.courses);
  for (const { calls, owner } of courses) note(calls.stops, owner.mode);
  for (const { stops, mode } of plans) note(stops ?? [], mode);

  const byHome = new Map<FeedStop, Station>();
  const stops = new Map<FeedStop, Stop>();
  for (const { feed, prefix, role } of companies) {
    for (const stop of feed.stops) {
      const mode = modes.get(stop);
      if (!mode) continue;
      const { names, kana, lat, lon } = stop;
      const hasBoard = mode === 'rail' && (boards ? boards.has(stop) : role === 'own');
      const id = prefix + stop.id;
      byHome.set(stop, {
        index: byHome.size,
        id,
        names,
        kana,
        lat,
        lon,
        mode,
        hasBoard,
        lines: [],
        visits: [],
      });
    }
    for (const stop of feed.stops) {
      const station = byHome.get(homeOf(stop));
      if (!station) continue;
      stops.set(stop, { id: prefix + stop.id, station, platform: stop.platform });
      if (boards?.has(stop)) station.hasBoard = station.mode === 'rail';
    }
  }

  for (const course of courses) {
    course.stops = course.calls.stops.map((stop) => stops.get(stop)!);
    course.stations = course.stops.map((stop) => stop.station);
  }
  return { list: [...byHome.values()], stops };
}
