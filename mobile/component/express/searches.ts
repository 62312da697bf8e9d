import { addDays, HOUR_MS, type ExpressQuery, type ExpressTrain } from '@noriba/contract';
import type { Formats } from '@/i18n/formats';
import type { FrequentSearch } from '@/store/frequentSlice';

const STEP_MS = 3 * HOUR_MS;

/** The same search at another moment. Facility filters don't outlast a change of date. */
function movedTo(instant: number, query: ExpressQuery, formats: Formats): ExpressQuery {
  const date = formats.dateKey(instant);
  const facilities = date === formats.dateKey(query.at) ? query.facilities : [];
  return { ...query, at: formats.instantAt(date, formats.timeKey(instant)), facilities };
}

/**
 * The searches for earlier and for later trains, where there can be any. Results run to one end of the day,
 * so that side leads to the neighbouring date, and the other moves the time by a few hours.
 */
export function neighbouringSearches(
  query: ExpressQuery,
  { now, lastDate }: { now: number; lastDate: string },
  formats: Formats,
): Record<'earlier' | 'later', ExpressQuery | null> {
  const instant = (date: string, time: string): number => Date.parse(formats.instantAt(date, time));
  const at = Date.parse(query.at);
  const date = formats.dateKey(at);
  const end = instant(lastDate, '23:59');

  if (query.by === 'departure') {
    return {
      earlier: at > now ? movedTo(Math.max(now, at - STEP_MS), query, formats) : null,
      later: date < lastDate ? movedTo(instant(addDays(date, 1), '00:00'), query, formats) : null,
    };
  }
  return {
    earlier:
      date > formats.dateKey(now) ? movedTo(instant(addDays(date, -1), '23:59'), query, formats) : null,
    later: at < end ? movedTo(Math.min(end, Math.max(at, now) + STEP_MS), query, formats) : null,
  };
}

export function frequentSearchOf(train: ExpressTrain, formats: Formats): FrequentSearch {
  const { depStationId, arrStationId, trainNo, names } = train;
  return { depStationId, arrStationId, trainNo, names, time: formats.timeKey(train.depTime) };
}

/** A saved search on the chosen date, or on the next if its time has already gone by. */
export function repeatedSearch(
  saved: FrequentSearch,
  date: string,
  now: number,
  formats: Formats,
): ExpressQuery {
  const gone = date === formats.dateKey(now) && saved.time < formats.timeKey(now);
  return {
    dep: saved.depStationId,
    arr: saved.arrStationId,
    at: formats.instantAt(gone ? addDays(date, 1) : date, saved.time),
    by: 'departure',
    facilities: [],
  };
}
