import type { Way } from '@noriba/contract';
import type { CompanyRoute, Course } from '../assembly/courses';
import type { Stations } from '../assembly/stations';
import { groupBy, sumOf } from '../collections';
import { FEED_ROLES } from '../operatorSchema';
import { operatorMistake, quoted } from '../problems';
import type { Gap, Hop, Line, Station } from '../types';
import { busStopsInOrder, busWaysOf } from './busWays';
import { deriveDiagram, diagramOfStations, type Diagram, type Itinerary } from './diagram';
import { HopMapper } from './hops';
import { asBadge, colorFor, initialsOf, numberingOf, renameNamesakes } from './labels';
import { planOfRoute, type LinePlan } from './plans';
import { busTowards, railTowards } from './towards';

export interface Lines {
  lines: Line[];
  gaps: Gap[];
  /** What the operator may not expect, given operator.json. */
  notes: string[];
}

function coursesOf(plan: LinePlan): Course[] {
  return plan.routes.flatMap((route) => route.courses);
}

/** Courses that differ only in platforms and the like run over the same track. */
function groupByCalls(courses: readonly Course[]): Course[][] {
  const keyOf = ({ directionId, stations }: Course): string =>
    `${directionId} ${stations.map(({ index }) => index)}`;
  return [...groupBy(courses, keyOf).values()];
}

function itinerariesOf(plan: LinePlan): Itinerary[] {
  return groupByCalls(coursesOf(plan)).map((alike) => ({
    stations: alike[0].stations,
    directionId: alike[0].directionId,
    tripCount: sumOf(alike, ({ trips }) => trips.length),
  }));
}

function layOnTrack(route: CompanyRoute, mapper: HopMapper, ownLines: readonly Line[]): void {
  for (const alike of groupByCalls(route.courses)) {
    const hops = mapper.hopsOf(alike[0].stations, ownLines);
    for (const course of alike) course.hops = hops;
  }
}

class LineMaker {
  readonly made = new Map<LinePlan, Line>();
  readonly gaps: Gap[] = [];
  private readonly stopCodes = new Map<Station, string>();

  constructor(private readonly stations: Stations) {
    for (const [source, { station }] of stations.stops) {
      if (!source.parent) this.stopCodes.set(station, source.code);
    }
  }

  makeRail(plan: LinePlan): Line {
    const diagram = plan.stops ? diagramOfStations(this.listedIn(plan)) : deriveDiagram(itinerariesOf(plan));
    return this.make(plan, diagram, railTowards(diagram));
  }

  makeBus(plan: LinePlan): Line {
    const courses = coursesOf(plan);
    const ways = busWaysOf(courses);
    const stations = [...new Set([...this.listedIn(plan), ...busStopsInOrder(courses, ways)])];
    const line = this.make(plan, { stations, gaps: [] }, busTowards(courses, ways));
    const hops: Record<Way, Hop> = {
      down: { line, way: 'down', crossings: [] },
      up: { line, way: 'up', crossings: [] },
    };
    courses.forEach((course, index) => (course.hops = course.stations.slice(1).map(() => hops[ways[index]])));
    return line;
  }

  private listedIn(plan: LinePlan): Station[] {
    return (plan.stops ?? []).map((stop) => this.stations.stops.get(stop)!.station);
  }

  private make(plan: LinePlan, { stations, gaps }: Diagram, towards: Line['towards']): Line {
    const { setting, company, mode, routes } = plan;
    const first = routes.at(0);
    const role = mode === 'bus' ? 'bus' : company.role;
    const codes = stations.map(
      (station, at) => (setting.stationCodes ? setting.stationCodes[at] : this.stopCodes.get(station)) ?? '',
    );
    const numbering = mode === 'rail' ? numberingOf(codes) : null;
    const line: Line = {
      index: -1,
      id: setting.id,
      names: setting.name ?? first?.route.names ?? { en: setting.id, ja: setting.id },
      code:
        setting.code ?? (routes.length === 1 ? asBadge(routes[0].source.shortName) : null) ?? numbering ?? '',
      color: setting.color?.toUpperCase() ?? first?.source.color ?? colorFor(setting.id),
      role,
      operator: company.names ?? (first?.source.agency ?? company.feed.agencies[0]).names,
      hasPosition: role === 'own' && setting.positions,
      stations,
      stationCodes: setting.stationCodes || numbering ? codes : null,
      gaps: [],
      towards: setting.towards ?? towards,
    };
    for (const [from, to] of gaps) {
      const gap = { index: this.gaps.length, line, from, to };
      this.gaps.push(gap);
      line.gaps.push(gap);
    }
    this.made.set(plan, line);
    return line;
  }
}

/** Lays a route onto the lines of operator.json if they have its track, and says whether they do. */
function layOnGivenLines(
  route: CompanyRoute,
  plans: readonly LinePlan[],
  maker: LineMaker,
  mapper: HopMapper,
): string | null {
  const own = plans.filter((plan) => plan.routes.includes(route));
  for (const { stations } of route.courses) {
    const ends = mapper.findBreak(stations)?.map(({ id }) => quoted(id));
    if (!ends) continue;
    const cause = `route ${quoted(route.route.id)} runs from ${ends.join(' to ')}, which no line joins`;
    if (own.length === 0) return cause;
    throw operatorMistake(
      `${own[0].path}.stations`,
      `${cause}; add the missing station, or a line for the branch`,
    );
  }
  layOnTrack(
    route,
    mapper,
    own.map((plan) => maker.made.get(plan)!),
  );
  return null;
}

function finishLabels(made: ReadonlyMap<LinePlan, Line>): void {
  const lines = [...made.values()];
  const unnamed = [...made].filter(([plan]) => !plan.setting.name).map(([, line]) => line);
  for (const ofRole of groupBy(lines, (line) => line.role === 'bus').values()) {
    const taken = new Set(ofRole.map((line) => line.code));
    const uncoded = new Set(ofRole.filter((line) => !line.code));
    for (const line of uncoded) taken.add((line.code = initialsOf(line.names, taken)));
    renameNamesakes(
      unnamed.filter((line) => ofRole.includes(line)),
      (line) => !uncoded.has(line),
    );
  }
}

/** Makes the lines, and gives every course its hops. A route that fits no given line is one by itself. */
export function buildLines(
  plans: readonly LinePlan[],
  routes: readonly CompanyRoute[],
  stations: Stations,
): Lines {
  const maker = new LineMaker(stations);
  const given = plans.map((plan) => (plan.mode === 'rail' ? maker.makeRail(plan) : maker.makeBus(plan)));
  const mapper = new HopMapper(given);
  const notes: string[] = [];

  for (const route of routes.filter(({ courses }) => courses.length > 0)) {
    if (route.mode === 'bus') {
      if (!plans.some((plan) => plan.routes.includes(route))) maker.makeBus(planOfRoute(route));
      continue;
    }
    const misfit = layOnGivenLines(route, plans, maker, mapper);
    if (!misfit) continue;
    const line = maker.makeRail(planOfRoute(route));
    layOnTrack(route, new HopMapper([line]), [line]);
    if (plans.some((plan) => plan.company === route.company))
      notes.push(`The ${misfit}, so it is a line by itself`);
  }

  const lines = FEED_ROLES.flatMap((role) => [...maker.made.values()].filter((line) => line.role === role));
  const clash = plans.find(({ setting }) => lines.filter(({ id }) => id === setting.id).length > 1);
  if (clash) {
    const cause = `the route ${quoted(clash.setting.id)} is a line by itself, with this id; expected another id`;
    throw operatorMistake(`${clash.path}.id`, cause);
  }
  finishLabels(maker.made);

  lines.forEach((line, index) => {
    line.index = index;
    for (const station of line.stations) station.lines.push(line);
  });
  for (const [plan, line] of maker.made) for (const { route } of plan.routes) route.lines.push(line);
  for (const { route, courses } of routes) {
    const runOver = new Set(route.lines);
    for (const hops of new Set(courses.map((course) => course.hops))) {
      for (const { crossings } of hops) for (const { gap } of crossings) runOver.add(gap.line);
    }
    route.lines = [...runOver];
  }
  return { lines, gaps: maker.gaps, notes };
}
