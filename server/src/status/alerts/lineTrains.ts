import type { Way } from '@noriba/contract';
import { entryOf, type Line, type Network, type Route, type Stop } from '../../network';

/** The trips of one route and direction_id that run one way along a line. */
export interface TrainGroup {
  route: Route;
  directionId: number;
  way: Way;
  /** The platforms at which they call. */
  stops: Set<Stop>;
}

interface LineUse {
  trips: number;
  groups: TrainGroup[];
}

interface RouteUse {
  trips: number;
  express: boolean;
  lines: Map<Line, LineUse>;
}

const byNetwork = new WeakMap<Network, Map<Line, TrainGroup[]>>();

/**
 * Alerts name routes, and a line is track, so this says whose trains are a line's own. A route that reaches
 * it with under half of its trips is a visitor, and so is a limited express.
 * Visitors count only on a line that has nothing else.
 */
export function trainsOf(network: Network, line: Line): readonly TrainGroup[] {
  return entryOf(byNetwork, network, () => groupByLine(network)).get(line) ?? [];
}

/** The routes that an alert must name in order to mean the whole line. */
export function routesOf(network: Network, line: Line): Route[] {
  return [...new Set(trainsOf(network, line).map(({ route }) => route))];
}

function groupByLine(network: Network): Map<Line, TrainGroup[]> {
  const own = new Map<Line, TrainGroup[]>();
  const visiting = new Map<Line, TrainGroup[]>();
  for (const use of routeUses(network)) {
    for (const [line, { trips, groups }] of use.lines) {
      const visits = trips * 2 < use.trips || use.express;
      entryOf(visits ? visiting : own, line, () => []).push(...groups);
    }
  }
  return new Map([...visiting, ...own]);
}

function routeUses(network: Network): Iterable<RouteUse> {
  const uses = new Map<Route, RouteUse>();
  for (const { parts, pattern, express, stops } of network.runs) {
    if (pattern.mode !== 'rail') continue;
    parts.forEach(({ route, directionId, firstCall }, index) => {
      const use = entryOf(uses, route, () => ({ trips: 0, express: express !== null, lines: new Map() }));
      const reached = new Set<LineUse>();
      const end = parts[index + 1]?.firstCall ?? pattern.hops.length;
      for (let call = firstCall; call < end; call++) {
        const { line, way } = pattern.hops[call];
        const onLine = entryOf(use.lines, line, () => ({ trips: 0, groups: [] }));
        const group = groupOf(onLine, route, way, directionId ?? (way === 'down' ? 0 : 1));
        group.stops.add(stops[call]).add(stops[call + 1]);
        reached.add(onLine);
      }
      for (const tally of [use, ...reached]) tally.trips++;
    });
  }
  return uses.values();
}

function groupOf({ groups }: LineUse, route: Route, way: Way, directionId: number): TrainGroup {
  let group = groups.find((each) => each.way === way && each.directionId === directionId);
  if (!group) groups.push((group = { route, way, directionId, stops: new Set() }));
  return group;
}
