import type { Way } from '@noriba/contract';
import { groupByCalls, type Course } from '../assembly/courses';
import type { Stations } from '../assembly/stations';
import { sumOf } from '../collections';
import type { Gap, Hop, Line, Station } from '../types';
import { busStopsInOrder, busWaysOf } from './busWays';
import { deriveDiagram, diagramOfStations, type Diagram, type Itinerary } from './diagram';
import { asBadge, colorFor, numberingOf } from './labels';
import type { LinePlan } from './plans';
import { busTowards, railTowards } from './towards';

function coursesOf(plan: LinePlan): Course[] {
  return plan.routes.flatMap((route) => route.courses);
}

function itinerariesOf(plan: LinePlan): Itinerary[] {
  return groupByCalls(coursesOf(plan)).map((alike) => ({
    stations: alike[0].stations,
    directionId: alike[0].directionId,
    tripCount: sumOf(alike, ({ trips }) => trips.length),
  }));
}

/** Turns plans into lines. A line may still lack its code, which depends on the others'. */
export class LineMaker {
  readonly lines: Line[] = [];
  readonly gaps: Gap[] = [];
  private readonly stopCodes = new Map<Station, string>();

  constructor(private readonly stations: Stations) {
    for (const [source, { station }] of stations.stops) {
      if (!source.parent) this.stopCodes.set(station, source.code);
    }
  }

  make(plan: LinePlan): Line {
    const line = plan.mode === 'rail' ? this.makeRail(plan) : this.makeBus(plan);
    for (const { route } of plan.routes) route.lines.push(line);
    this.lines.push(line);
    return line;
  }

  private makeRail(plan: LinePlan): Line {
    const diagram = plan.stops ? diagramOfStations(this.listedIn(plan)) : deriveDiagram(itinerariesOf(plan));
    return this.lineOf(plan, diagram, railTowards(diagram));
  }

  private makeBus(plan: LinePlan): Line {
    const courses = coursesOf(plan);
    const ways = busWaysOf(courses);
    const stations = [...new Set([...this.listedIn(plan), ...busStopsInOrder(courses, ways)])];
    const line = this.lineOf(plan, { stations, gaps: [] }, busTowards(courses, ways));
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

  private lineOf(
    plan: LinePlan,
    { stations, gaps }: Omit<Diagram, 'traffic'>,
    towards: Line['towards'],
  ): Line {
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
        setting.code ??
        (routes.length === 1 ? asBadge(routes[0].source.shortName?.ja) : null) ??
        numbering ??
        '',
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
    return line;
  }
}
