import type { Catalog } from '@noriba/contract';
import moment, { type Moment } from 'moment';
import type {} from 'moment-timezone';
// The build without data: the catalog brings the one zone that the app needs.
import 'moment-timezone/moment-timezone';

export type Zone = Pick<Catalog['operator'], 'timeZone' | 'zoneRules'>;

let loadedRules = '';

/** An instant in the operator's zone. Text without an offset is read as wall time there. */
export function toZonedMoment(instant: string | number, zone: Zone): Moment {
  if (zone.zoneRules !== loadedRules) {
    moment.tz.add(zone.zoneRules);
    loadedRules = zone.zoneRules;
  }
  // Date.parse is much faster than moment's parser for an ISO 8601 timestamp with an offset.
  const hasUtcOffset = typeof instant === 'string' && /T.*[Z+-]/.test(instant);
  return moment.tz(hasUtcOffset ? Date.parse(instant) : instant, zone.timeZone);
}
