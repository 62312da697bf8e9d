import { entryOf, pairsOf, sumOf } from '../collections';
import { metersBetween } from '../geometry';
import type { Crossing, Gap, Line, Station } from '../types';

/** Each station's neighbours, with what joins them. */
export type Graph<Join> = Map<Station, Map<Station, Join>>;

export function join<Join>(graph: Graph<Join>, from: Station, to: Station, by: Join): void {
  entryOf(graph, from, () => new Map()).set(to, by);
}

/** The extra metre makes the path with fewer stations win where coordinates don't tell. */
function stepLength(from: Station, to: Station): number {
  return metersBetween(from, to) + 1;
}

export function lengthOf(path: readonly Station[]): number {
  return sumOf(pairsOf(path), ([from, to]) => stepLength(from, to));
}

/** With both its ends. Track has so few branches that the frontier needs no heap. */
export function shortestPath(
  graph: Graph<unknown>,
  from: Station,
  to: Station,
  avoided: Iterable<Station> = [],
): Station[] | null {
  interface Reached {
    station: Station;
    meters: number;
    before: Reached | null;
  }
  const settled = new Set(avoided);
  settled.delete(from);
  settled.delete(to);
  const frontier: Reached[] = [{ station: from, meters: 0, before: null }];

  for (let nearest = frontier.pop(); nearest; nearest = frontier.pop()) {
    const { station, meters } = nearest;
    if (station === to) {
      const path: Station[] = [];
      for (let step: Reached | null = nearest; step; step = step.before) path.push(step.station);
      return path.reverse();
    }
    if (settled.has(station)) continue;
    settled.add(station);
    for (const next of graph.get(station)?.keys() ?? []) {
      if (settled.has(next)) continue;
      const reached = { station: next, meters: meters + stepLength(station, next), before: nearest };
      frontier.splice(frontier.findLastIndex((other) => other.meters > reached.meters) + 1, 0, reached);
    }
  }
  return null;
}

/** How a train gets from one call to the next. On a loop it keeps going, and doesn't turn back. */
export function pathOfHop(graph: Graph<unknown>, calls: readonly Station[], call: number): Station[] | null {
  const [from, to] = [calls[call], calls[call + 1]];
  if (graph.get(from)?.has(to)) return [from, to];
  const beside = [calls[call - 1], calls[call + 2]].filter(Boolean);
  return shortestPath(graph, from, to, beside) ?? shortestPath(graph, from, to);
}

const trackByLine = new WeakMap<Line, Graph<Crossing>>();

export function trackOf(line: Line): Graph<Crossing> {
  return entryOf(trackByLine, line, () => {
    const track: Graph<Crossing> = new Map();
    for (const gap of line.gaps) {
      join(track, gap.from, gap.to, { gap, way: 'down' });
      join(track, gap.to, gap.from, { gap, way: 'up' });
    }
    return track;
  });
}

export function crossingsAlong(line: Line, path: readonly Station[]): Crossing[] {
  const track = trackOf(line);
  return pairsOf(path).map(([from, to]) => track.get(from)!.get(to)!);
}

/** The gaps from one station to another, the shorter way round a loop. None if either is off the line. */
export function gapsBetween(line: Line, from: Station, to: Station): Gap[] {
  return crossingsAlong(line, shortestPath(trackOf(line), from, to) ?? []).map(({ gap }) => gap);
}
