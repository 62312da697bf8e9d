import type { transit_realtime } from 'gtfs-realtime-bindings';
import type { Day, Instant, Line, Network, Route, Run, Station, Stop } from '../../network';
import { given, matchTrip, stationOfStop } from '../../realtime';

type Selector = transit_realtime.IEntitySelector;

interface NamedTrip {
  runs: readonly Run[];
  day?: Day;
  tripId?: string;
}

/** What one selector of an alert means in the timetable. Its fields apply together; null is "any". */
export interface Scope {
  routes: ReadonlySet<Route> | null;
  directionId: number | null;
  station: Station | null;
  platform: Stop | null;
  trip: NamedTrip | null;
  /** Every line that it touches. */
  lines: readonly Line[];
}

/** Null if the selector is empty, or matches nothing. A trip without a date is the one nearest to `at`. */
export function readSelector(network: Network, selector: Selector, at: Instant): Scope | null {
  const descriptor = selector.trip;
  const namesTrip = Boolean(descriptor?.tripId || descriptor?.startTime);
  const trip = descriptor && namesTrip ? namedTrip(network, descriptor, at) : null;
  const station = selector.stopId ? stationOfStop(network, selector.stopId) : null;
  if ((namesTrip && !trip) || (selector.stopId && !station)) return null;

  const routeFields = namesTrip ? null : descriptor;
  const routeId = selector.routeId || routeFields?.routeId || null;
  const routeType = given(selector, 'routeType');
  const namesMoreThanAgency = routeId !== null || routeType !== null || station !== null || trip !== null;
  if (!namesMoreThanAgency && !isOwnAgency(network, selector.agencyId)) return null;

  const agencyId = network.agencyIds.length > 1 ? selector.agencyId || null : null;
  const routes = routesWith(network, routeId, routeType, agencyId);
  const tripRoutes = trip?.runs.flatMap(({ parts }) => parts.map(({ route }) => route));
  const candidates = tripRoutes?.filter((route) => routes?.has(route) ?? true) ?? (routes && [...routes]);
  const routeLines = candidates && new Set(candidates.flatMap((route) => route.lines));
  const lines = station?.lines.filter((line) => routeLines?.has(line) ?? true) ?? [
    ...(routeLines ?? network.ownLines),
  ];
  const directionId = given(selector, 'directionId') ?? given(routeFields, 'directionId');
  const stop = network.stopById.get(selector.stopId?.trim() ?? '');
  const platform = stop && stop.id !== stop.station.id ? stop : null;
  return lines.length > 0 ? { routes, directionId, station, platform, trip, lines } : null;
}

function namedTrip(
  network: Network,
  descriptor: transit_realtime.ITripDescriptor,
  at: Instant,
): NamedTrip | null {
  const match = matchTrip(network, descriptor, {}, at);
  if (match) return { runs: [match.run], day: match.day, tripId: match.part?.tripId };
  // A frequency-based trip named by its id alone means all of its departures.
  const { tripId, startTime, startDate } = descriptor;
  const runs = tripId && !startTime && !startDate && network.runsByTripId.get(tripId);
  return runs ? { runs, tripId } : null;
}

/** A timetable whose one agency has no id can't be told from any other. */
function isOwnAgency({ agencyIds }: Network, agencyId: Selector['agencyId']): boolean {
  return !!agencyId && (agencyIds.includes(agencyId) || !agencyIds.some(Boolean));
}

function routesWith(
  network: Network,
  routeId: string | null,
  routeType: number | null,
  agencyId: string | null,
): Set<Route> | null {
  if (routeId === null && routeType === null && agencyId === null) return null;
  const routes = routeId === null ? [...network.routeById.values()] : [network.routeById.get(routeId)];
  return new Set(
    routes
      .filter((route) => route !== undefined)
      .filter((route) => routeType === null || route.routeType === routeType)
      .filter((route) => agencyId === null || route.agencyId === agencyId)
      // A type alone must not reach the routes of a partner's feed.
      .filter(
        (route) => routeId !== null || agencyId !== null || route.lines.some(({ role }) => role === 'own'),
      ),
  );
}
