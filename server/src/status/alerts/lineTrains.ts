import type { Way } from '@noriba/contract';
import { entryOf, type Line, type Network, type Route } from '../../network';

/** The trips of one route and direction_id that run one way along a line. */
export interface TrainGroup {
  route: Route;
  directionId: number;
  way: Way;
}

interface RouteUse {
  trips: number;
  express: boolean;
  lines: Map<Line, { trips: number; groups: TrainGroup[] }>;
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
  for (const { parts, pattern, express } of network.runs) {
    parts.forEach(({ route, directionId, firstCall }, index) => {
      const use = entryOf(uses, route, () => ({ trips: 0, express: express !== null, lines: new Map() }));
      use.trips++;
      const counted = new Set<Line>();
      const end = parts[index + 1]?.firstCall ?? pattern.hops.length;
      for (let call = firstCall; call < end; call++) {
        const { line, way } = pattern.hops[call];
        if (counted.has(line)) continue;
        counted.add(line);
        countTrip(use, line, { route, way, directionId: directionId ?? (way === 'down' ? 0 : 1) });
      }
    });
  }
  return uses.values();
}

function countTrip(use: RouteUse, line: Line, group: TrainGroup): void {
  const onLine = entryOf(use.lines, line, () => ({ trips: 0, groups: [] }));
  onLine.trips++;
  const known = onLine.groups.some(
    ({ way, directionId }) => way === group.way && directionId === group.directionId,
  );
  if (!known) onLine.groups.push(group);
}
