import { describeSetAside, NetworkError, SetAsideList, type SetAside } from '../problems';
import { openArchive, type Archive } from './archive';
import { assignCalls } from './calls';
import { readAgencies, readRoutes } from './routes';
import { readServices } from './services';
import { readStops } from './stops';
import { checkStopTimeCount, readStopTimeRows } from './stopTimeRows';
import type { FeedSource } from './table';
import { readTransfers } from './transfers';
import { readTranslations } from './translations';
import { readFrequencies, readTrips } from './trips';
import type { Feed } from './types';

/** Of each group, a feed needs at least one. */
const REQUIRED_TABLES = [
  ['agency.txt'],
  ['stops.txt'],
  ['routes.txt'],
  ['trips.txt'],
  ['stop_times.txt'],
  ['calendar.txt', 'calendar_dates.txt'],
];

function checkTables(archive: Archive, file: string): void {
  const missing = REQUIRED_TABLES.find((group) => group.every((table) => archive.sizeOf(table) === 0));
  if (missing) throw new NetworkError(file, `${missing.join(' or ')} is missing or empty; GTFS requires it`);
}

function noTrips(file: string, setAside: readonly SetAside[]): NetworkError {
  const causes = setAside.map((entry) => `\n  ${describeSetAside(entry)}`).join('');
  return new NetworkError(file, `it has no trip that can be used${causes}`);
}

export async function readFeed(
  dir: string,
  file: string,
  onProgress: (message: string) => void,
): Promise<Feed> {
  const archive = await openArchive(dir, file);
  checkTables(archive, file);
  await checkStopTimeCount(archive);
  const source: FeedSource = { archive, setAside: new SetAsideList(), onProgress };

  const translate = await readTranslations(source);
  const { agencies, timeZone } = await readAgencies(source, translate);
  const stops = await readStops(source, translate);
  const routes = await readRoutes(source, agencies, translate);
  const services = await readServices(source);
  const trips = await readTrips(source, routes, services);
  const times = assignCalls(await readStopTimeRows(source, trips, stops), trips, stops.list);
  await readFrequencies(source, trips);
  const transfers = await readTransfers(source, stops, trips);

  const usable = trips.list.filter((trip) => trip.calls.stops.length > 0);
  const setAside = source.setAside.all();
  if (usable.length === 0) throw noTrips(file, setAside);
  return {
    file,
    timeZone,
    agencies,
    originDay: services.originDay,
    stops: stops.list,
    routes: [...routes.values()].filter((route) => route !== null).sort((a, b) => a.sortOrder - b.sortOrder),
    trips: usable,
    transfers,
    setAside,
    ...times,
  };
}
