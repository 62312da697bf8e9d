import type { Way } from '@noriba/contract';
import type { Course } from '../assembly/courses';
import { maxBy, pairsOf, sumOf } from '../collections';
import { displacement, isClockwise, metersBetween } from '../geometry';
import type { Station } from '../types';

const SAME_PLACE_METERS = 300;
const SAMPLES = 8;

export function isRoundTrip(stations: readonly Station[]): boolean {
  return stations.length > 3 && metersBetween(stations[0], stations[stations.length - 1]) < SAME_PLACE_METERS;
}

/** The two ways of a bus route stop on different sides of the street, so they are compared on the map. */
function runsWith(stations: readonly Station[], main: readonly Station[]): boolean {
  const step = Math.ceil(stations.length / SAMPLES);
  const places = stations
    .filter((_, call) => call % step === 0 || call === stations.length - 1)
    .map((station) => main.indexOf(maxBy(main, (other) => -metersBetween(station, other))));
  return sumOf(pairsOf(places), ([from, to]) => Math.sign(to - from)) >= 0;
}

function runsDownTheMap(stations: readonly Station[]): boolean {
  if (isRoundTrip(stations)) return isClockwise(stations);
  const { east, north } = displacement(stations[0], stations[stations.length - 1]);
  return east >= north;
}

/** Each course's way: by direction_id, else by how it lies against the longest. */
export function busWaysOf(courses: readonly Course[]): Way[] {
  const directed = courses.filter(({ directionId }) => directionId !== null);
  const main = maxBy(directed.length > 0 ? directed : courses, ({ stations }) => stations.length);
  const withMain = courses.map((course) =>
    course.directionId === null
      ? course === main || runsWith(course.stations, main.stations)
      : course.directionId === main.directionId,
  );
  const isMainDown =
    main.directionId === null
      ? withMain.every(Boolean) || runsDownTheMap(main.stations)
      : main.directionId === 0;
  return withMain.map((isWithMain) => (isWithMain === isMainDown ? 'down' : 'up'));
}

/** The stops of the way down, then those that only the way up has. */
export function busStopsInOrder(courses: readonly Course[], ways: readonly Way[]): Station[] {
  const rank = (index: number): number => (ways[index] === 'down' ? 0 : 1);
  const order = [...courses.keys()].sort(
    (a, b) => rank(a) - rank(b) || courses[b].stations.length - courses[a].stations.length,
  );
  return [...new Set(order.flatMap((index) => courses[index].stations))];
}
