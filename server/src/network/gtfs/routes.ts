import moment from 'moment-timezone';
import { NetworkError, quoted } from '../problems';
import type { Mode } from '../types';
import { openTable, type FeedSource } from './table';
import type { Translate } from './translations';
import type { Agency, FeedRoute, RowsById } from './types';
import { parseColor, parseInteger, ValueError } from './values';

/** The basic route types, and the hundreds of the extended ones. */
const ROUTE_TYPES: Record<Mode, number[]> = {
  rail: [0, 1, 2, 5, 7, 12, 100, 300, 400, 500, 600, 900, 1400],
  bus: [3, 11, 200, 700, 800],
};

function modeOf(routeType: number): Mode | null {
  const family = routeType < 100 ? routeType : routeType - (routeType % 100);
  if (ROUTE_TYPES.rail.includes(family)) return 'rail';
  return ROUTE_TYPES.bus.includes(family) ? 'bus' : null;
}

export async function readAgencies(
  source: FeedSource,
  translate: Translate,
): Promise<{ agencies: Agency[]; timeZone: string }> {
  const agencies: Agency[] = [];
  let timeZone = '';
  const table = openTable(source, {
    name: 'agency.txt',
    required: ['agency_name', 'agency_timezone'],
    optional: ['agency_id'],
  });
  await table.read(([name, zoneName, id], line) => {
    const zone = moment.tz.zone(zoneName);
    if (!zone)
      throw new ValueError(`agency_timezone is ${quoted(zoneName)}; write a zone such as Asia/Tokyo`);
    if (agencies.some((agency) => agency.id === (id || null))) {
      return table.setAside(line, 'the agency_id is already taken', id);
    }
    timeZone ||= zone.name;
    agencies.push({ id: id || null, names: translate('agency_name', id, name).names });
  });
  if (!timeZone) throw new NetworkError(table.file, 'no row has an agency_name and an agency_timezone');
  return { agencies, timeZone };
}

export async function readRoutes(
  source: FeedSource,
  agencies: readonly Agency[],
  translate: Translate,
): Promise<RowsById<FeedRoute>> {
  const routes: RowsById<FeedRoute> = new Map();
  const agencyById = new Map(agencies.map((agency) => [agency.id, agency]));
  const table = openTable(source, {
    name: 'routes.txt',
    required: ['route_id', 'route_type'],
    optional: ['agency_id', 'route_short_name', 'route_long_name', 'route_color', 'route_sort_order'],
  });
  await table.read(([id, type, agencyId, shortName, longName, color, sortOrder], line) => {
    const routeType = parseInteger('route_type', type, 9999);
    if (routes.has(id)) return table.setAside(line, 'the route_id is already taken', id);
    routes.set(id, null);
    const mode = modeOf(routeType);
    if (!mode) return table.setAside(line, 'the route is neither rail nor bus', id);
    const agency = agencies.length === 1 || !agencyId ? agencies[0] : agencyById.get(agencyId);
    if (!agency) return table.setAside(line, 'its agency_id is not in agency.txt', agencyId);
    if (color && !parseColor(color))
      table.setAside(line, 'its route_color is not RRGGBB, so one is chosen', color);
    routes.set(id, {
      id,
      agency,
      routeType,
      mode,
      shortName: shortName ? translate('route_short_name', id, shortName).names : null,
      longName: longName ? translate('route_long_name', id, longName).names : null,
      color: parseColor(color),
      sortOrder: sortOrder ? parseInteger('route_sort_order', sortOrder) : Number.MAX_SAFE_INTEGER,
    });
  });
  return routes;
}
