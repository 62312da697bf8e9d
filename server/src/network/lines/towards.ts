import { inEachLanguage, type Localized, type Way } from '@noriba/contract';
import type { Course } from '../assembly/courses';
import { groupBy, maxBy, sumOf } from '../collections';
import { isClockwise, metersBetween } from '../geometry';
import type { Line, Station } from '../types';
import { isRoundTrip } from './busWays';
import type { Diagram } from './diagram';

const MAX_ENDS_NAMED = 2;
const MIN_SHARE_OF_TRIPS = 0.15;
const BETWEEN_ENDS: Localized = { en: ' / ', ja: '・' };

function namesOfEnds(ends: readonly Station[]): Localized {
  return inEachLanguage((language) =>
    [...new Set(ends.map((end) => end.names[language]))]
      .slice(0, MAX_ENDS_NAMED)
      .join(BETWEEN_ENDS[language]),
  );
}

function roundTo({ names }: Station, clockwise: boolean): Localized {
  return {
    en: `${names.en} (${clockwise ? 'clockwise' : 'anticlockwise'})`,
    ja: `${names.ja}（${clockwise ? '右回り' : '左回り'}）`,
  };
}

function farthestFrom(origin: Station, stations: readonly Station[]): Station {
  return maxBy(stations, (station) => metersBetween(origin, station));
}

function busiest(ends: readonly Station[], traffic: Diagram['traffic']): Station[] {
  const tripsTo = (end: Station): number => traffic.get(end) ?? 0;
  const sorted = ends.toSorted((a, b) => tripsTo(b) - tripsTo(a));
  return sorted.filter((end) => tripsTo(end) >= tripsTo(sorted[0]) * MIN_SHARE_OF_TRIPS);
}

/** The ends of the track, but for those that few trains go to. A loop has none, and is signed by its sense. */
export function railTowards({ stations, gaps, traffic }: Diagram): Line['towards'] {
  const left = new Set(gaps.map(([from]) => from));
  const reached = new Set(gaps.map(([, to]) => to));
  const down = busiest(
    stations.filter((station) => !left.has(station)),
    traffic,
  );
  const up = busiest(
    stations.filter((station) => !reached.has(station)),
    traffic,
  );
  if (down.length + up.length === 0) {
    const clockwise = isClockwise(stations);
    return { down: roundTo(stations[0], clockwise), up: roundTo(stations[0], !clockwise) };
  }
  return {
    down: namesOfEnds(down.length > 0 ? down : [farthestFrom(up[0], stations)]),
    up: namesOfEnds(up.length > 0 ? up : [farthestFrom(down[0], stations)]),
  };
}

/** Where most buses of each way end. A round trip also names its far point. */
export function busTowards(courses: readonly Course[], ways: readonly Way[]): Line['towards'] {
  const signOf = (way: Way): Localized => {
    const running = courses.filter((_, index) => ways[index] === way);
    if (running.length === 0) return maxBy(courses, ({ trips }) => trips.length).stations[0].names;
    const byEnd = [...groupBy(running, ({ stations }) => stations[stations.length - 1].names.ja).values()];
    const usual = maxBy(byEnd, (alike) => sumOf(alike, ({ trips }) => trips.length));
    const { stations } = maxBy(usual, ({ trips }) => trips.length);
    const end = stations[stations.length - 1];
    return namesOfEnds(isRoundTrip(stations) ? [farthestFrom(end, stations), end] : [end]);
  };
  const towards = { down: signOf('down'), up: signOf('up') };
  if (towards.down.ja !== towards.up.ja) return towards;

  const { stations } = courses[0];
  const isDownClockwise = isClockwise(stations) === (ways[0] === 'down');
  return { down: roundTo(stations[0], isDownClockwise), up: roundTo(stations[0], !isDownClockwise) };
}
