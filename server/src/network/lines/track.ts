import { pairsOf } from '../collections';
import { metersBetween } from '../geometry';
import type { Station } from '../types';
import { join, lengthOf, shortestPath, type Graph } from './paths';

/** How much longer a hop may get by running through a station, for that station to lie on its way. */
const ON_THE_WAY = 1.1;
/** The same for a station where the known track ends, and which the hop all but runs through. */
const DEAD_AHEAD = 1.01;

/**
 * Joins hold the stations at which trains call just before or after the hop. Another way between its
 * ends that leads through one of those would be a turn back: that tells a loop from a skipped stop.
 */
type Track = Graph<Set<Station>>;

function connect(track: Track, a: Station, b: Station, beside: Iterable<Station>): void {
  let known = track.get(a)?.get(b);
  if (!known) {
    known = new Set();
    join(track, a, b, known);
    join(track, b, a, known);
  }
  for (const station of beside) if (station) known.add(station);
}

function disconnect(track: Track, a: Station, b: Station): void {
  track.get(a)?.delete(b);
  track.get(b)?.delete(a);
}

/** The hops that could be more than one gap, which takes a fork at one end. Longest first. */
function doubtfulHops(track: Track): [Station, Station][] {
  const hops: [Station, Station][] = [];
  const hasOtherWay = (from: Station, to: Station, beside: Set<Station>): boolean => {
    for (const next of track.get(from)!.keys()) if (next !== to && !beside.has(next)) return true;
    return false;
  };
  for (const [a, neighbours] of track) {
    for (const [b, beside] of neighbours) {
      if (a.index < b.index && (hasOtherWay(a, b, beside) || hasOtherWay(b, a, beside))) hops.push([a, b]);
    }
  }
  return hops.sort((one, other) => metersBetween(...other) - metersBetween(...one));
}

/** The stations of known track that lie in a row between `from` and `to`. */
function stationsOnTheWay(track: Track, from: Station, to: Station, beside: Set<Station>): Station[] {
  const passed: Station[] = [];
  for (let here: Station | undefined = from; here;) {
    const start: Station = here;
    const direct = metersBetween(start, to);
    here = [...track.get(start)!.keys()].find((next) => {
      const [first, second] = [metersBetween(start, next), metersBetween(next, to)];
      const isBetween = Math.max(first, second) < direct && first + second <= direct * ON_THE_WAY;
      return isBetween && next !== to && !beside.has(next);
    });
    if (here) passed.push(here);
  }
  return passed;
}

/**
 * Goes by the map where no trip shows what a hop skips: when trains take turns at skipping, or all those
 * for a branch pass its junction. A single station on the way may as well be on the other leg of a fork.
 */
function shortenByMap(track: Track, a: Station, b: Station): boolean {
  const beside = track.get(a)?.get(b);
  if (!beside) return false;
  disconnect(track, a, b);
  const closesRing = shortestPath(track, a, b) !== null;
  for (const [from, to] of pairsOf([a, b, a])) {
    const passed = stationsOnTheWay(track, from, to, beside);
    if (passed.length === 0) continue;
    const isDeadAhead =
      track.get(passed[0])!.size === 1 && lengthOf([from, passed[0], to]) <= metersBetween(a, b) * DEAD_AHEAD;
    if (passed.length === 1 && !closesRing && !isDeadAhead) continue;
    const nearest = passed[passed.length - 1];
    for (const onward of track.get(to)!.values()) if (onward.has(from)) onward.add(nearest);
    connect(track, nearest, to, beside);
    return true;
  }
  connect(track, a, b, beside);
  return false;
}

function dropIfSkipping(track: Track, a: Station, b: Station): void {
  const beside = track.get(a)!.get(b)!;
  disconnect(track, a, b);
  if (!shortestPath(track, a, b, beside)) connect(track, a, b, beside);
}

/** Which stations are neighbours, given where trains call. A hop past other stations adds no track. */
export function deriveTrack(callLists: readonly (readonly Station[])[]): Graph<unknown> {
  const track: Track = new Map();
  for (const calls of callLists) {
    for (let call = 0; call + 1 < calls.length; call++) {
      connect(track, calls[call], calls[call + 1], [calls[call - 1], calls[call + 2]]);
    }
  }
  // Each round that changes something makes the track shorter, so this ends.
  for (let doubtful = doubtfulHops(track); doubtful.length > 0; doubtful = doubtfulHops(track)) {
    for (const [a, b] of doubtful) dropIfSkipping(track, a, b);
    if (!doubtfulHops(track).some(([a, b]) => shortenByMap(track, a, b))) break;
  }
  return track;
}
