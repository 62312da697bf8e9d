import { groupByCalls, type CompanyRoute } from '../assembly/courses';
import type { Stations } from '../assembly/stations';
import { FEED_ROLES } from '../operatorSchema';
import { operatorMistake, quoted } from '../problems';
import type { Gap, Line } from '../types';
import { HopMapper } from './hops';
import { finishLabels } from './labels';
import { LineMaker } from './lineMaker';
import { planOfRoute, type LinePlan } from './plans';

export interface Lines {
  lines: Line[];
  gaps: Gap[];
  /** What the operator may not expect, given operator.json. */
  notes: string[];
}

function layOnTrack({ courses, route }: CompanyRoute, mapper: HopMapper): void {
  const runOver = new Set(route.lines);
  for (const alike of groupByCalls(courses)) {
    const hops = mapper.hopsOf(alike[0].stations, route.lines);
    for (const course of alike) course.hops = hops;
    for (const { crossings } of hops) for (const { gap } of crossings) runOver.add(gap.line);
  }
  route.lines = [...runOver];
}

/** Why the lines of operator.json can't carry a route, or `null` if they can. */
function findMisfit({ courses, route }: CompanyRoute, mapper: HopMapper): string | null {
  for (const { stations } of courses) {
    const ends = mapper.findBreak(stations)?.map(({ id }) => quoted(id));
    if (ends) return `route ${quoted(route.id)} runs from ${ends.join(' to ')}, which no line joins`;
  }
  return null;
}

function checkIdIsFree(plans: readonly LinePlan[], { route }: CompanyRoute): void {
  const clash = plans.find(({ setting }) => setting.id === route.id);
  if (!clash) return;
  const cause = `route ${quoted(route.id)} is a line by itself; list it in "routes", or choose another id`;
  throw operatorMistake(`${clash.path}.id`, cause);
}

/** Makes the lines, and gives every course its hops. A route that fits no given line is one by itself. */
export function buildLines(
  plans: readonly LinePlan[],
  routes: readonly CompanyRoute[],
  stations: Stations,
): Lines {
  const maker = new LineMaker(stations);
  const givenTrack = new HopMapper(plans.map((plan) => maker.make(plan)));
  const notes: string[] = [];
  const makeAlone = (route: CompanyRoute): Line => {
    checkIdIsFree(plans, route);
    return maker.make(planOfRoute(route));
  };

  for (const route of routes.filter(({ courses }) => courses.length > 0)) {
    const listedIn = plans.find((plan) => plan.routes.includes(route));
    if (route.mode === 'bus') {
      if (!listedIn) makeAlone(route);
      continue;
    }
    const misfit = findMisfit(route, givenTrack);
    if (misfit && listedIn) {
      throw operatorMistake(
        `${listedIn.path}.stations`,
        `${misfit}; add the missing station, or a line for the branch`,
      );
    }
    if (misfit && plans.some((plan) => plan.company === route.company)) {
      notes.push(`The ${misfit}, so it is a line by itself`);
    }
    layOnTrack(route, misfit ? new HopMapper([makeAlone(route)]) : givenTrack);
  }

  const lines = FEED_ROLES.flatMap((role) => maker.lines.filter((line) => line.role === role));
  lines.forEach((line, index) => {
    line.index = index;
    for (const station of line.stations) station.lines.push(line);
  });
  finishLabels(lines, new Set(plans.flatMap(({ setting }) => (setting.name ? setting.id : []))));
  return { lines, gaps: maker.gaps, notes };
}
