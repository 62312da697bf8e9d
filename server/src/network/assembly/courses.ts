import type { Localized } from '@noriba/contract';
import { groupBy } from '../collections';
import type { Company } from '../folder';
import type { CallList, FeedRoute, FeedTrip } from '../gtfs/types';
import { asBadge } from '../lines/labels';
import type { Hop, Mode, Route, Station, Stop } from '../types';

/** A route while the network is put together. */
export interface CompanyRoute {
  company: Company;
  source: FeedRoute;
  route: Route;
  mode: Mode;
  courses: Course[];
}

/** The trips of one route and direction that make the same calls. */
export interface Course {
  owner: CompanyRoute;
  calls: CallList;
  directionId: number | null;
  trips: FeedTrip[];
  /** By call, once the stations are built. */
  stops: Stop[];
  stations: Station[];
  /** Once the lines are built. */
  hops: Hop[];
}

/** What riders call a route. A short name that fits a badge is left to the badge. */
function routeNames({ id, mode, shortName, longName }: FeedRoute): Localized {
  if (!shortName || !longName) return longName ?? shortName ?? { en: id, ja: id };
  if (asBadge(shortName.ja) || longName.ja.includes(shortName.ja)) return longName;
  if (mode === 'rail' && /\p{Ll}|線$/u.test(shortName.ja)) return shortName;
  return { en: `${shortName.en} ${longName.en}`, ja: `${shortName.ja} ${longName.ja}` };
}

function routesOf(company: Company): CompanyRoute[] {
  const tripsByRoute = groupBy(company.feed.trips, (trip) => trip.route);
  return company.feed.routes.map((source) => {
    const route: Route = {
      id: company.prefix + source.id,
      agencyId: source.agency.id === null ? null : company.prefix + source.agency.id,
      routeType: source.routeType,
      names: routeNames(source),
      lines: [],
    };
    const mode = company.role === 'bus' ? 'bus' : source.mode;
    const owner: CompanyRoute = { company, source, route, mode, courses: [] };
    for (const [calls, alike] of groupBy(tripsByRoute.get(source) ?? [], (trip) => trip.calls)) {
      for (const [directionId, trips] of groupBy(alike, (trip) => trip.directionId)) {
        owner.courses.push({ owner, calls, directionId, trips, stops: [], stations: [], hops: [] });
      }
    }
    return owner;
  });
}

/** Every company's routes, by their ids in the network. */
export function collectRoutes(companies: readonly Company[]): Map<string, CompanyRoute> {
  return new Map(companies.flatMap(routesOf).map((one) => [one.route.id, one]));
}

/** Courses that differ only in platforms and the like run over the same track. */
export function groupByCalls(courses: readonly Course[]): Course[][] {
  const keyOf = ({ directionId, stations }: Course): string =>
    `${directionId} ${stations.map(({ index }) => index)}`;
  return [...groupBy(courses, keyOf).values()];
}
