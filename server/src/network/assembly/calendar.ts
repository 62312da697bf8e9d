import { entryOf } from '../collections';
import { rememberByDay } from '../days';
import type { DaySet, Feed } from '../gtfs/types';
import { wallClockOf } from '../timeZone';
import type { Calendar, Day, Run } from '../types';
import { dayKindFinder } from './dayKinds';

/** Numbers each distinct set of service dates. */
export class ServiceTable {
  readonly services: { feed: Feed; days: DaySet }[] = [];
  private readonly byFeed = new Map<Feed, Map<string, number>>();
  private latest = 0;

  indexOf(feed: Feed, days: DaySet): number {
    const latest = this.services.at(this.latest);
    if (latest?.feed === feed && latest.days === days) return this.latest;
    // A Map hashes only a bigint's lowest bits, which are the same for all services that begin late.
    const indexes = entryOf(this.byFeed, feed, () => new Map());
    return (this.latest = entryOf(indexes, days.toString(32), () => this.services.push({ feed, days }) - 1));
  }
}

function bytesOf(days: DaySet): Uint8Array {
  const hex = days.toString(16);
  return Buffer.from(hex.length % 2 ? `0${hex}` : hex, 'hex').reverse();
}

export function buildCalendar(own: Feed, { services }: ServiceTable, runs: readonly Run[]): Calendar {
  const origins = services.map(({ feed }) => feed.originDay);
  const bits = services.map(({ days }) => bytesOf(days));
  const ownDays = services.reduce((all, { feed, days }) => (feed === own ? all | days : all), 0n).toString(2);
  const lastDay = own.originDay + ownDays.length - 1;
  const ownRuns = runs.filter((run) => services[run.service].feed === own);
  const runsOn = dateLookup(origins, bits);

  return {
    ...wallClockOf(own.timeZone),
    firstDay: lastDay - ownDays.lastIndexOf('1'),
    lastDay,
    serviceCount: services.length,
    runsOn,
    kindOf: rememberByDay(dayKindFinder(ownRuns, runsOn)),
  };
}

/** Apart from `buildCalendar`, so that what it returns keeps no feed in memory. */
function dateLookup(origins: readonly Day[], bits: readonly Uint8Array[]): Calendar['runsOn'] {
  return (service, day) => {
    const bit = day - origins[service];
    const bytes = bits[service];
    return bit >= 0 && bit < bytes.length * 8 && ((bytes[bit >> 3] >> (bit & 7)) & 1) === 1;
  };
}
