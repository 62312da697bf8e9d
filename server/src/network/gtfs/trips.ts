import { sumOf } from '../collections';
import { DAY_SECONDS } from '../days';
import { MAX_STOP_TIMES, TOO_MANY_STOP_TIMES } from './limits';
import type { Services } from './services';
import { openTable, type FeedSource } from './table';
import type { CallList, FeedRoute, FeedTrip, RowsById } from './types';
import { parseFlag, parseInteger, parseTime, plainDigits, ValueError } from './values';

const NO_CALLS: CallList = { stops: [], access: [], sequences: [], platforms: [] };

export interface Trips {
  byId: RowsById<FeedTrip>;
  /** By `FeedTrip.index`, with those that are set aside later. */
  list: FeedTrip[];
  setAside(trip: FeedTrip, cause: string): void;
}

export async function readTrips(
  source: FeedSource,
  routes: RowsById<FeedRoute>,
  services: Services,
): Promise<Trips> {
  const byId: RowsById<FeedTrip> = new Map();
  const list: FeedTrip[] = [];
  const table = openTable(source, {
    name: 'trips.txt',
    required: ['trip_id', 'route_id', 'service_id'],
    optional: ['trip_short_name', 'direction_id', 'block_id'],
  });
  const leaveOut = (id: string, line: number, cause: string, value: string): void => {
    byId.set(id, null);
    table.setAside(line, cause, value);
  };

  await table.read(([id, routeId, serviceId, number, direction, blockId], line) => {
    if (byId.has(id)) return table.setAside(line, 'the trip_id is already taken', id);
    const route = routes.get(routeId);
    const days = services.use(serviceId);
    if (route === null) return void byId.set(id, null);
    if (!route) return leaveOut(id, line, 'its route_id is not in routes.txt', routeId);
    if (days === undefined) return leaveOut(id, line, 'its service_id is in no calendar', serviceId);
    if (days === 0n) return leaveOut(id, line, 'its service runs on no date', serviceId);
    const trip: FeedTrip = {
      index: list.length,
      id,
      line,
      route,
      days,
      number: number ? plainDigits(number) : null,
      directionId: direction ? Number(parseFlag('direction_id', direction)) : null,
      blockId: blockId || null,
      calls: NO_CALLS,
      offset: 0,
      headways: null,
      staysAboard: null,
    };
    byId.set(id, trip);
    list.push(trip);
  });
  services.setAsideUnused();
  return { byId, list, setAside: (trip, cause) => leaveOut(trip.id, trip.line, cause, trip.id) };
}

/** Gives each trip its headways. The trips must have their calls already, for the limit's sake. */
export async function readFrequencies(source: FeedSource, trips: Trips): Promise<void> {
  let stopTimes = sumOf(trips.list, (trip) => trip.calls.stops.length);
  const table = openTable(source, {
    name: 'frequencies.txt',
    required: ['trip_id', 'start_time', 'end_time', 'headway_secs'],
    optional: [],
  });
  await table.read(([tripId, startTime, endTime, headway], line) => {
    const start = parseTime('start_time', startTime);
    const end = parseTime('end_time', endTime);
    const seconds = parseInteger('headway_secs', headway);
    const trip = trips.byId.get(tripId);
    if (trip === undefined) table.setAside(line, 'its trip_id is not in trips.txt', tripId);
    if (!trip) return;
    if (seconds === 0) throw new ValueError('headway_secs is 0; write the seconds between departures');

    const span = end < start ? end + DAY_SECONDS - start : end - start;
    const count = Math.max(1, Math.ceil(span / seconds));
    // The trip's own rows are only a template once it has a headway.
    stopTimes += (trip.headways ? count : count - 1) * trip.calls.stops.length;
    if (stopTimes > MAX_STOP_TIMES) throw new ValueError(`with its frequencies, ${TOO_MANY_STOP_TIMES}`);
    (trip.headways ??= []).push({ start, seconds, count });
  });
}
