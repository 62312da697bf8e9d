import { entryOf, groupBy } from '../collections';
import type { Folder } from '../folder';
import { buildLines } from '../lines/buildLines';
import { planLines } from '../lines/plans';
import type { Network, Run } from '../types';
import { buildCalendar, ServiceTable } from './calendar';
import { collectRoutes } from './courses';
import { checkUnique, resolverOf } from './references';
import { buildRuns } from './runs';
import { buildStations, placeResolver } from './stations';
import { buildTraitTable } from './traits';
import { foldTransfers } from './transfers';

function byId<T extends { id: string }>(items: Iterable<T>): Map<string, T> {
  return new Map(Array.from(items, (item) => [item.id, item]));
}

function byTripId(runs: readonly Run[]): Map<string, Run[]> {
  const found = new Map<string, Run[]>();
  for (const run of runs) for (const { tripId } of run.parts) entryOf(found, tripId, () => []).push(run);
  return found;
}

/** The network has no version yet. `notes` tells what the operator may not expect. */
export function assembleNetwork({ settings, companies }: Folder): { network: Network; notes: string[] } {
  const own = companies[0];
  checkUnique(
    settings.links.map(({ id }) => id),
    (index) => `links[${index}].id`,
  );

  const routeById = collectRoutes(companies);
  const routes = [...routeById.values()];
  const resolve = {
    route: resolverOf('route', routeById, ({ source }) => [source.shortName, source.longName]),
    place: placeResolver(companies),
  };
  const plans = planLines(settings.lines ?? [], resolve);
  const boards = settings.boards?.map((id, index) => resolve.place(id, `boards[${index}]`).stop);

  const stations = buildStations(companies, routes, plans, boards ? new Set(boards) : null);
  const { lines, gaps, notes } = buildLines(plans, routes, stations);
  const traits = buildTraitTable(settings, routes, resolve.route);
  const services = new ServiceTable();
  const { patterns, runs } = buildRuns(routes, traits, services);

  const ownLines = lines.filter((line) => line.role === 'own');
  const network: Network = {
    version: '',
    operator: settings.name ?? own.names ?? ownLines.at(0)?.operator ?? own.feed.agencies[0].names,
    calendar: buildCalendar(own.feed, services, runs),
    stations: stations.list,
    stationById: byId(stations.list),
    lines,
    ownLines,
    lineById: byId(lines),
    gaps,
    patterns,
    runs,
    runsByKey: groupBy(runs, (run) => run.key),
    runsByTripId: byTripId(runs),
    stopById: byId(stations.stops.values()),
    routeById: byId(routes.map(({ route }) => route)),
    agencyIds: own.feed.agencies.flatMap(({ id }) => id ?? []),
    transfers: companies.flatMap(({ feed }) => foldTransfers(feed.transfers, stations.stops)),
    serviceTypes: traits.serviceTypes(),
    formationById: traits.formationById,
    links: settings.links.map(({ name, ...link }) => ({ ...link, names: name })),
    express: {
      windowDays: settings.express.windowDays,
      reservationUrl: settings.express.reservationUrl ?? null,
    },
  };
  return { network, notes };
}
