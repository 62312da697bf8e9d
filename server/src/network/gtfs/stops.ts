import { openTable, type FeedSource } from './table';
import type { Translate } from './translations';
import type { FeedStop, RowsById } from './types';
import { parseDegrees, parseInteger } from './values';

const ENTRANCE = 2;
const PATHWAY_NODE = 3;
/** A boarding area lies in a platform, which lies in a station. */
const MAX_DEPTH = 2;

export interface Stops {
  byId: RowsById<FeedStop>;
  /** By `FeedStop.index`. */
  list: FeedStop[];
}

function hasPlace(stop: FeedStop): boolean {
  return !Number.isNaN(stop.lat + stop.lon);
}

function lendPlace(from: FeedStop, to: FeedStop): void {
  if (hasPlace(from) && !hasPlace(to)) Object.assign(to, { lat: from.lat, lon: from.lon });
}

export async function readStops(source: FeedSource, translate: Translate): Promise<Stops> {
  const rows = new Map<string, { stop: FeedStop; parentId: string; line: number }>();
  const table = openTable(source, {
    name: 'stops.txt',
    required: ['stop_id'],
    optional: [
      'stop_name',
      'stop_lat',
      'stop_lon',
      'location_type',
      'parent_station',
      'platform_code',
      'stop_code',
    ],
    expected: ['stop_name', 'stop_lat', 'stop_lon'],
  });
  await table.read(([id, name, lat, lon, locationType, parentId, platform, code], line) => {
    const kind = locationType ? parseInteger('location_type', locationType, 4) : 0;
    if (kind === ENTRANCE || kind === PATHWAY_NODE) return;
    if (rows.has(id)) return table.setAside(line, 'the stop_id is already taken', id);
    if (!name && !parentId) table.setAside(line, 'the stop has no stop_name, so riders see its id', id);
    const { names, kana } = translate('stop_name', id, name || id);
    const place = { lat: parseDegrees('stop_lat', lat, 90), lon: parseDegrees('stop_lon', lon, 180) };
    const stop = { index: -1, id, names, kana, code, ...place, platform: platform || null, parent: null };
    rows.set(id, { stop, parentId: parentId === id ? '' : parentId, line });
  });

  for (const { stop, parentId, line } of rows.values()) {
    if (!parentId) continue;
    let top = rows.get(parentId);
    for (let depth = 1; top && depth < MAX_DEPTH; depth++) top = rows.get(top.parentId) ?? top;
    if (!top || rows.has(top.parentId)) {
      table.setAside(line, 'its parent_station is no station in stops.txt, so it stands alone', parentId);
      continue;
    }
    stop.parent = top.stop;
    lendPlace(stop, top.stop);
  }

  const stops: Stops = { byId: new Map(), list: [] };
  for (const { stop, line } of rows.values()) {
    if (stop.parent) lendPlace(stop.parent, stop);
    stops.byId.set(stop.id, hasPlace(stop) ? stop : null);
    if (hasPlace(stop)) stop.index = stops.list.push(stop) - 1;
    else table.setAside(line, 'the stop has no stop_lat and stop_lon', stop.id);
  }
  return stops;
}
