import type { DayKind, Timetable, TimetableHour, TimetableQuery } from '@noriba/contract';
import { Refusal } from '../http';
import { dateOfDay, requireStation, type Calendar, type Day, type Network } from '../network';
import { timetabledDestination } from './destination';
import { directionsAt, type Direction } from './directions';

const HOLIDAYS_AHEAD = 60;
const SEARCHED_DAYS = 366;

export function timetableOf(network: Network, query: TimetableQuery, today: Day): Timetable {
  const { calendar } = network;
  const station = requireStation(network, query.stopId);
  const directions = directionsAt(station);
  const direction = directions.find(({ id }) => id === query.direction);
  if (query.direction && !direction) {
    throw new Refusal(404, 'unknownDirection', {
      en: `Nothing leaves ${station.names.en} in that direction.`,
      ja: `${station.names.ja}からその方面への便はありません。`,
    });
  }
  const kind = query.day ?? calendar.kindOf(Math.max(today, calendar.firstDay));
  const day = nextDayOfKind(calendar, kind, today);
  return {
    stopId: station.id,
    directions: directions.map(({ id }) => id),
    direction: direction?.id ?? null,
    day: kind,
    date: day === null ? null : dateOfDay(day),
    holidays: [...daysOfKind(calendar, 'holiday', today - 1, today + HOLIDAYS_AHEAD)].map(dateOfDay),
    hours: direction && day !== null ? hoursOf(network, direction, day) : [],
  };
}

function* daysOfKind(calendar: Calendar, kind: DayKind, from: Day, through: Day): Generator<Day, undefined> {
  for (let day = Math.max(from, calendar.firstDay); day <= Math.min(through, calendar.lastDay); day++) {
    if (calendar.kindOf(day) === kind) yield day;
  }
}

function nextDayOfKind(calendar: Calendar, kind: DayKind, today: Day): Day | null {
  const from = Math.max(today, calendar.firstDay);
  const [next] = daysOfKind(calendar, kind, from, from + SEARCHED_DAYS);
  if (next !== undefined) return next;
  // An operator that has no such days at all runs one timetable every day.
  const [earlier] = daysOfKind(calendar, kind, from - SEARCHED_DAYS, from);
  return earlier === undefined ? from : null;
}

function hoursOf(network: Network, { seconds, runs }: Direction, day: Day): TimetableHour[] {
  const hours: TimetableHour[] = [];
  seconds.forEach((time, place) => {
    const run = network.runs[runs[place]];
    if (!network.calendar.runsOn(run.service, day)) return;
    const hour = Math.floor(time / 3600);
    if (hours.at(-1)?.hour !== hour) hours.push({ hour, departures: [] });
    hours[hours.length - 1].departures.push({
      minute: Math.floor(time / 60) % 60,
      type: run.type,
      destinationId: timetabledDestination(run).id,
    });
  });
  return hours;
}
