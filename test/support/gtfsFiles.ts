import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { inspectNetwork, type Inspection, type Network, type OperatorFile } from '@noriba/server/network';
import { strToU8, zipSync } from 'fflate';

type Row = Record<string, string | number | undefined>;

/** A zip's files by name, such as `stops.txt`. */
export type Tables = Record<string, string>;

export interface TripSpec {
  id: string;
  route: string;
  /** Such as `a 8:00, b 8:04-8:05, c 8:07 pass, d, e 8:15`. A call may end with `pass`, `noBoard` or `noAlight`. */
  calls: string;
  /** `daily` (the default), `weekday`, `holiday`, or one of your own calendar. */
  service?: string;
  number?: string;
  direction?: number;
  block?: string;
}

export interface FeedSpec {
  trips: TripSpec[];
  /** Further columns by stop id. Stops that only the trips name lie 2 km apart, eastwards. */
  stops?: Record<string, Row>;
  /** Further columns by route id. Routes are rail by default. */
  routes?: Record<string, Row>;
  agency?: Row;
  /** Whole tables, added or put in place of those made here. */
  tables?: Tables;
}

export interface NetworkFiles {
  /** By zip name. */
  feeds: Record<string, Record<string, string | Uint8Array> | Uint8Array>;
  operator?: OperatorFile | string | Uint8Array;
}

/** Mondays with the holiday timetable. */
const PUBLIC_HOLIDAYS = ['20270111', '20270322'];

export function csvOf(rows: Row[]): string {
  const columns = [...new Set(rows.flatMap(Object.keys))];
  const cell = (value: Row[string] = '') =>
    /[",\n]/.test(`${value}`) ? `"${`${value}`.replaceAll('"', '""')}"` : value;
  return [columns, ...rows.map((row) => columns.map((column) => cell(row[column])))]
    .map((cells) => `${cells}\n`)
    .join('');
}

function stopTimesOf({ id, calls }: TripSpec): Row[] {
  return calls.split(',').map((call, index) => {
    const [stop, times = '', mark] = call.trim().split(' ');
    const [arrival, departure = arrival] = times
      .split('-')
      .map((time) => time && `${time.padStart(5, '0')}:00`);
    return {
      trip_id: id,
      arrival_time: arrival,
      departure_time: departure,
      stop_id: stop,
      stop_sequence: index + 1,
      pickup_type: Number(mark === 'pass' || mark === 'noBoard'),
      drop_off_type: Number(mark === 'pass' || mark === 'noAlight'),
    };
  });
}

/** A whole feed from its trips. Its agency is `rail`, in Asia/Tokyo, and its calendar covers 2027. */
export function feedOf({ trips, stops = {}, routes = {}, agency, tables }: FeedSpec): Tables {
  const stopTimes = trips.flatMap(stopTimesOf);
  const stopIds = new Set([...Object.keys(stops), ...stopTimes.map((row) => `${row.stop_id}`)]);
  const routeIds = new Set([...Object.keys(routes), ...trips.map((trip) => trip.route)]);
  const nameOf = (id: string) => id[0].toUpperCase() + id.slice(1);
  return {
    'agency.txt': csvOf([
      {
        agency_id: 'rail',
        agency_name: 'Small Railway',
        agency_url: 'https://rail.example',
        agency_timezone: 'Asia/Tokyo',
        ...agency,
      },
    ]),
    'stops.txt': csvOf(
      [...stopIds].map((id, index) => ({
        stop_id: id,
        stop_name: nameOf(id),
        stop_lat: 35,
        stop_lon: (139 + index * 0.022).toFixed(3),
        ...stops[id],
      })),
    ),
    'routes.txt': csvOf(
      [...routeIds].map((id) => ({
        route_id: id,
        route_long_name: nameOf(id),
        route_type: 2,
        ...routes[id],
      })),
    ),
    'trips.txt': csvOf(
      trips.map(({ id, route, service = 'daily', number, direction, block }) => ({
        route_id: route,
        service_id: service,
        trip_id: id,
        trip_short_name: number,
        direction_id: direction,
        block_id: block,
      })),
    ),
    'stop_times.txt': csvOf(stopTimes),
    'calendar.txt': [
      'service_id,monday,tuesday,wednesday,thursday,friday,saturday,sunday,start_date,end_date\n',
      'daily,1,1,1,1,1,1,1,20270101,20271231\n',
      'weekday,1,1,1,1,1,0,0,20270101,20271231\n',
      'holiday,0,0,0,0,0,1,1,20270101,20271231\n',
    ].join(''),
    'calendar_dates.txt': csvOf(
      PUBLIC_HOLIDAYS.flatMap((date) => [
        { service_id: 'weekday', date, exception_type: 2 },
        { service_id: 'holiday', date, exception_type: 1 },
      ]),
    ),
    ...tables,
  };
}

export function zipOf(tables: Record<string, string | Uint8Array>): Uint8Array {
  const bytes = Object.entries(tables).map(([name, table]) => [
    name,
    typeof table === 'string' ? strToU8(table) : table,
  ]);
  return zipSync(Object.fromEntries(bytes), { level: 1 });
}

/** Writes a new network folder, which the caller removes. */
export function writeNetwork({ feeds, operator }: NetworkFiles): string {
  const dir = mkdtempSync(path.join(tmpdir(), 'noriba-network-'));
  for (const [file, feed] of Object.entries(feeds)) {
    writeFileSync(path.join(dir, file), feed instanceof Uint8Array ? feed : zipOf(feed));
  }
  if (operator !== undefined) {
    const isWritten = typeof operator === 'string' || operator instanceof Uint8Array;
    writeFileSync(path.join(dir, 'operator.json'), isWritten ? operator : JSON.stringify(operator, null, 2));
  }
  return dir;
}

export async function inspectFiles(files: NetworkFiles): Promise<Inspection> {
  const dir = writeNetwork(files);
  try {
    return await inspectNetwork(dir);
  } finally {
    rmSync(dir, { recursive: true });
  }
}

export async function loadFiles(files: NetworkFiles): Promise<Network> {
  return (await inspectFiles(files)).network;
}

/** The network of one feed. */
export function networkOf(feed: FeedSpec, operator?: OperatorFile): Promise<Network> {
  return loadFiles({ feeds: { 'gtfs.zip': feedOf(feed) }, operator });
}
