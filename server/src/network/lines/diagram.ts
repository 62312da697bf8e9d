import { pairsOf, sumOf } from '../collections';
import { displacement, isClockwise } from '../geometry';
import type { Station } from '../types';
import { join, pathOfHop, type Graph } from './paths';
import { deriveTrack } from './track';

/** The share of trips that must agree for direction_id to be believed. */
const AGREEMENT = 0.75;

/** The stations at which some trips call, in order. */
export interface Itinerary {
  stations: readonly Station[];
  directionId: number | null;
  tripCount: number;
}

export interface Diagram {
  stations: Station[];
  /** Each the way that a `down` train runs. */
  gaps: [Station, Station][];
  /** How many trips reach each station. Empty where operator.json gives the stations. */
  traffic: ReadonlyMap<Station, number>;
}

/** A diagram as it is drawn, one train's path after another. */
class Drawing {
  stations: Station[] = [];
  gaps: [Station, Station][] = [];
  /** 1 for a step down, -1 for a step up. */
  private readonly steps: Graph<number> = new Map();

  has(station: Station): boolean {
    return this.steps.has(station);
  }

  /** 1 for a path that mostly runs down what is drawn, -1 for up, 0 if that doesn't tell. */
  wayOf(path: readonly Station[]): number {
    return Math.sign(sumOf(pairsOf(path), ([from, to]) => this.steps.get(from)?.get(to) ?? 0));
  }

  /** Whether no track leads on from the station, downwards (1) or upwards (-1). */
  endsAt(station: Station, way: number): boolean {
    return this.has(station) && ![...this.steps.get(station)!.values()].includes(way);
  }

  /** Takes a path that runs down. New stations lengthen an end, or else follow as a branch. */
  draw(path: readonly Station[]): void {
    for (let start = 0; start < path.length;) {
      let end = start;
      while (end < path.length && !this.has(path[end])) end++;
      if (end > start) {
        const place = this.placeBetween(path[start - 1], path[end]);
        this.stations = this.stations
          .slice(0, place)
          .concat([...new Set(path.slice(start, end))], this.stations.slice(place));
      }
      for (const [from, to] of pairsOf(path.slice(Math.max(0, start - 1), end + 1))) this.addGap(from, to);
      start = end + 1;
    }
  }

  private placeBetween(before: Station | undefined, after: Station | undefined): number {
    if (before && this.endsAt(before, 1)) return this.stations.indexOf(before) + 1;
    if (after && this.endsAt(after, -1)) return this.stations.indexOf(after);
    return this.stations.length;
  }

  private addGap(from: Station, to: Station): void {
    if (this.steps.get(from)?.has(to)) return;
    join(this.steps, from, to, 1);
    join(this.steps, to, from, -1);
    this.gaps.push([from, to]);
  }
}

function wayOfDirection({ directionId }: Itinerary): number {
  return directionId === null ? 0 : 1 - 2 * directionId;
}

/**
 * Whether the trunk runs down (1) or up (-1). Favourites name a way, so this must not hang on which trips
 * are the most or the longest: it goes by direction_id, else by the only way that trains run, else by the map.
 */
function wayOfTrunk(trunk: readonly Station[], paths: readonly Itinerary[]): number {
  const sketch = new Drawing();
  sketch.draw(trunk);
  const along = paths.map((path) => ({
    path,
    way: path.stations === trunk ? 1 : sketch.wayOf(path.stations),
  }));
  const votes = along.map(({ path, way }) => way * wayOfDirection(path) * path.tripCount);
  const majority = Math.sign(sumOf(votes, (vote) => vote));
  const agreeing = sumOf(votes, (vote) => Math.max(0, vote * majority));
  if (majority !== 0 && agreeing >= AGREEMENT * sumOf(votes, Math.abs)) return majority;
  if (along.every(({ way }) => way >= 0)) return 1;

  if (new Set(trunk).size < trunk.length) return isClockwise(trunk) ? 1 : -1;
  const { east, north } = displacement(trunk[0], trunk[trunk.length - 1]);
  return east >= north ? 1 : -1;
}

/** For a path that shares no gap with the drawing, such as a branch's shuttle or a diversion. */
function wayOfShuttle(drawing: Drawing, path: Itinerary): number {
  const [first, last] = [path.stations[0], path.stations[path.stations.length - 1]];
  if (drawing.has(first) && drawing.has(last)) {
    return (
      wayOfDirection(path) || (drawing.stations.indexOf(last) < drawing.stations.indexOf(first) ? -1 : 1)
    );
  }
  if (drawing.endsAt(first, 1) || drawing.endsAt(last, -1)) return 1;
  if (drawing.endsAt(first, -1) || drawing.endsAt(last, 1)) return -1;
  return wayOfDirection(path) || (drawing.has(last) ? -1 : 1);
}

/** With the stations that it passes without stopping. */
function alongTrack(track: Graph<unknown>, itinerary: Itinerary): Itinerary {
  const calls = itinerary.stations;
  const stations = [calls[0]];
  for (let call = 0; call + 1 < calls.length; call++)
    stations.push(...pathOfHop(track, calls, call)!.slice(1));
  return { ...itinerary, stations };
}

/** A line's stations and gaps, from all that runs on it: the trunk first, then each branch in one piece. */
export function deriveDiagram(itineraries: readonly Itinerary[]): Diagram {
  const track = deriveTrack(itineraries.map(({ stations }) => stations));
  const paths = itineraries.map((itinerary) => alongTrack(track, itinerary));
  const traffic = new Map<Station, number>();
  for (const { stations, tripCount } of paths) {
    for (const station of stations) traffic.set(station, (traffic.get(station) ?? 0) + tripCount);
  }
  // By traffic and not by length, or a rare diversion would be the trunk.
  const weights = new Map(
    paths.map((path) => [path, sumOf([...new Set(path.stations)], (station) => traffic.get(station)!)]),
  );
  paths.sort(
    (a, b) =>
      weights.get(b)! - weights.get(a)! || b.stations.length - a.stations.length || b.tripCount - a.tripCount,
  );

  const drawing = new Drawing();
  const drawWay = ({ stations }: Itinerary, way: number): void =>
    drawing.draw(way > 0 ? stations : stations.toReversed());
  const [trunk, ...rest] = paths;
  drawWay(trunk, wayOfTrunk(trunk.stations, paths));

  const gapCount = sumOf([...track.values()], (neighbours) => neighbours.size) / 2;
  while (rest.length > 0 && drawing.gaps.length < gapCount) {
    const touching = rest.findIndex(({ stations }) => stations.some((station) => drawing.has(station)));
    const [path] = rest.splice(Math.max(0, touching), 1);
    drawWay(path, drawing.wayOf(path.stations) || wayOfShuttle(drawing, path));
  }
  return { stations: drawing.stations, gaps: drawing.gaps, traffic };
}

export function diagramOfStations(stations: readonly Station[]): Diagram {
  return { stations: [...new Set(stations)], gaps: pairsOf(stations), traffic: new Map() };
}
