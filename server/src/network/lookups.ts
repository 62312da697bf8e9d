import { Refusal } from '../http';
import { entryOf } from './collections';
import { dateOfDay, instantOf } from './days';
import type { Instant, Line, Network, Station } from './types';

const timetableEnds = new WeakMap<Network, Instant>();

export function requireStation(network: Network, id: string): Station {
  const station = network.stationById.get(id);
  if (station) return station;
  throw new Refusal(404, 'unknownStation', {
    en: 'That station was not found.',
    ja: 'その駅は見つかりません。',
  });
}

export function requireLine(network: Network, id: string): Line {
  const line = network.lineById.get(id);
  if (line) return line;
  throw new Refusal(404, 'unknownLine', { en: 'That line was not found.', ja: 'その路線は見つかりません。' });
}

function lastArrivalOf({ calendar, runs }: Network): Instant {
  let seconds = 0;
  for (const { service, pattern, offset } of runs) {
    if (!calendar.runsOn(service, calendar.lastDay)) continue;
    seconds = Math.max(seconds, pattern.arrivals[offset + pattern.stations.length - 1]);
  }
  return instantOf(calendar, calendar.lastDay, seconds);
}

/** Refuses an instant after the timetable's last train, where "no trains" would be untrue. */
export function requireTimetable(network: Network, instant: Instant): void {
  if (instant <= entryOf(timetableEnds, network, () => lastArrivalOf(network))) return;
  const date = new Date(dateOfDay(network.calendar.lastDay));
  const spelled = (locale: string): string =>
    date.toLocaleDateString(locale, { dateStyle: 'long', timeZone: 'UTC' });
  throw new Refusal(422, 'timetableEnded', {
    en: `The timetable ends on ${spelled('en-GB')}. The next one has not been published yet.`,
    ja: `時刻表は${spelled('ja')}までです。それ以降の時刻表はまだ公開されていません。`,
  });
}
