import { entryOf, maxBy, pairsOf } from '../collections';
import type { Crossing, Hop, Line, Station } from '../types';
import { crossingsAlong, join, lengthOf, pathOfHop, shortestPath, trackOf, type Graph } from './paths';

/** A train is taken to stay on its line unless another saves this many metres. */
const CHANGE_OF_LINE = 1000;
/** A line that takes this much longer than the shortest track merely happens to touch both stations. */
const LONG_WAY_ROUND = 1.5;

/** One way to run a stretch of a hop, on a single line. */
interface Choice {
  line: Line;
  path: Station[];
}

interface Chosen extends Choice {
  call: number;
  cost: number;
  before: Chosen | null;
}

/** Lays trains' hops onto the gaps of some lines. */
export class HopMapper {
  private readonly track: Graph<true> = new Map();
  private readonly linesAt = new Map<Station, Line[]>();
  private readonly hops = new Map<Crossing | string, Hop>();

  constructor(lines: readonly Line[]) {
    for (const line of lines) {
      for (const station of line.stations) entryOf(this.linesAt, station, () => []).push(line);
      for (const { from, to } of line.gaps) {
        join(this.track, from, to, true);
        join(this.track, to, from, true);
      }
    }
  }

  /** The first two successive calls that no track joins. */
  findBreak(calls: readonly Station[]): [Station, Station] | undefined {
    return pairsOf(calls).find(
      ([from, to]) => !this.track.get(from)?.has(to) && !shortestPath(this.track, from, to),
    );
  }

  /** The calls must have no break. Hops that cross the same gaps are the same object. */
  hopsOf(calls: readonly Station[], ownLines: readonly Line[]): Hop[] {
    // Most trains call at every station of one line, which leaves nothing to choose.
    const track = ownLines.length === 1 ? trackOf(ownLines[0]) : null;
    const steps = calls.slice(1).map((to, call) => track?.get(calls[call])?.get(to));
    if (steps.every((step) => step !== undefined)) return steps.map((step) => this.hopOver([step]));
    return this.chooseCrossings(calls, ownLines).map((crossings) => this.hopOver(crossings));
  }

  /** For each hop, so that the whole journey is shortest and changes line least. */
  private chooseCrossings(calls: readonly Station[], ownLines: readonly Line[]): Crossing[][] {
    let best: Chosen[] = [];
    for (let call = 0; call + 1 < calls.length; call++) {
      for (const choices of this.stretchesOf(calls, call, ownLines)) {
        const soFar = best;
        best = choices.map((choice) => {
          const costAfter = ({ cost, line }: Chosen): number =>
            cost + (line === choice.line ? 0 : CHANGE_OF_LINE);
          const before = soFar.length > 0 ? maxBy(soFar, (chosen) => -costAfter(chosen)) : null;
          const cost = (before ? costAfter(before) : 0) + (choices.length > 1 ? lengthOf(choice.path) : 0);
          return { line: choice.line, path: choice.path, call, cost, before };
        });
      }
    }

    const crossings = calls.slice(1).map((): Crossing[] => []);
    for (let step: Chosen | null = maxBy(best, ({ cost }) => -cost); step; step = step.before) {
      crossings[step.call] = crossingsAlong(step.line, step.path).concat(crossings[step.call]);
    }
    return crossings;
  }

  /** A hop is one stretch where a line has both its ends, and else one for each gap of the shortest track. */
  private stretchesOf(calls: readonly Station[], call: number, ownLines: readonly Line[]): Choice[][] {
    const [from, to] = [calls[call], calls[call + 1]];
    const choicesOn = (lines: readonly Line[]): Choice[] =>
      lines.flatMap((line) => {
        const track = trackOf(line);
        const path = track.has(from) && track.has(to) ? pathOfHop(track, calls, call) : null;
        return path ? [{ line, path }] : [];
      });

    const own = choicesOn(ownLines);
    if (own.length > 0) return [own];
    const shortest = shortestPath(this.track, from, to)!;
    const longest = lengthOf(shortest) * LONG_WAY_ROUND;
    const direct = choicesOn(this.linesAt.get(from)!).filter(({ path }) => lengthOf(path) <= longest);
    if (direct.length > 0) return [direct];

    return pairsOf(shortest).map((path) => {
      const lines = this.linesAt.get(path[0])!.filter((line) => trackOf(line).get(path[0])?.has(path[1]));
      const preferred = lines.filter((line) => ownLines.includes(line));
      return (preferred.length > 0 ? preferred : lines).map((line) => ({ line, path }));
    });
  }

  private hopOver(crossings: Crossing[]): Hop {
    const [first] = crossings;
    const key = crossings.length === 1 ? first : crossings.map(({ gap }) => gap.index).join();
    return entryOf(this.hops, key, () => ({ line: first.gap.line, way: first.way, crossings }));
  }
}
