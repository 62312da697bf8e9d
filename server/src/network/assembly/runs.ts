import { entryOf, groupBy } from '../collections';
import type { DaySet, Feed } from '../gtfs/types';
import { CAN_ALIGHT, CAN_BOARD, type Hop, type Pattern, type Run, type Stop, type TripPart } from '../types';
import type { ServiceTable } from './calendar';
import { chainTrips, departureOf, type Chain } from './chains';
import type { CompanyRoute, Course } from './courses';
import { RunKeys } from './runKeys';
import { linkThroughRuns, type RunSource } from './throughRunning';
import { expressServiceOf, type Traits, type TraitTable } from './traits';

const NO_RUNS: readonly Run[] = [];

/** What the chains over one series of courses have in common. */
interface Template extends Traits {
  stops: Stop[];
  platforms: (string | null)[];
  pattern: Pattern;
}

interface Draft {
  feed: Feed;
  chain: Chain;
  template: Template;
  key: string;
  days: DaySet;
  departure: number;
}

/** A tree with a branch for each course, so that a series of courses needs no key. */
interface TemplateNode {
  template?: Template;
  next: Map<Course, TemplateNode>;
}

/** One value for each call. Where two courses meet, it is that of the one that leaves. */
function alongCalls<T>(courses: readonly Course[], valuesOf: (course: Course) => T[]): T[] {
  return courses.map(valuesOf).reduce((soFar, values) => soFar.slice(0, -1).concat(values));
}

function accessOf(courses: readonly Course[]): number[] {
  const access = [0];
  for (const { calls } of courses) {
    access[access.length - 1] = (access[access.length - 1] & CAN_ALIGHT) | (calls.access[0] & CAN_BOARD);
    for (let call = 1; call < calls.access.length; call++) access.push(calls.access[call]);
  }
  access[access.length - 1] &= CAN_ALIGHT;
  return access;
}

class Templates {
  readonly patterns = new Map<string, Pattern>();
  private readonly root: TemplateNode = { next: new Map() };
  private readonly hopIds = new Map<Hop, number>();

  constructor(private readonly traits: TraitTable) {}

  of({ legs }: Chain): Template {
    let node = this.root;
    for (const { course } of legs) node = entryOf(node.next, course, () => ({ next: new Map() }));
    return (node.template ??= this.make(legs.map(({ course }) => course)));
  }

  private make(courses: readonly Course[]): Template {
    const stops = alongCalls(courses, (course) => course.stops);
    const platforms = alongCalls(courses, (course) => course.calls.platforms);
    const traits = courses.map(this.traits.traitsOf);
    const { type, formation, express } = traits.find((one) => one.express) ?? traits[0];
    return { type, formation, express, stops, platforms, pattern: this.patternOf(courses, stops) };
  }

  private patternOf(courses: readonly Course[], stops: readonly Stop[]): Pattern {
    const hops = courses.map((course) => course.hops).reduce((soFar, next) => soFar.concat(next));
    const stations = stops.map(({ station }) => station.index);
    const access = accessOf(courses);
    const hopIds = hops.map((hop) => entryOf(this.hopIds, hop, () => this.hopIds.size));
    return entryOf(this.patterns, `${stations} ${access.join('')} ${hopIds}`, () => {
      const pattern: Pattern = {
        index: this.patterns.size,
        mode: courses[0].owner.mode,
        stations: new Int32Array(stations),
        access: new Uint8Array(access),
        hops,
        runs: NO_RUNS,
        arrivals: new Int32Array(),
        departures: new Int32Array(),
      };
      stops.forEach(({ station }, call) => station.visits.push({ pattern, call }));
      return pattern;
    });
  }
}

/** Writes a chain's times into its pattern's, and gives its parts. */
function placeTimes({ feed, chain, template: { pattern } }: Draft, offset: number): TripPart[] {
  let nextCall = 0;
  return chain.legs.map(({ trip, course }) => {
    const firstCall = nextCall;
    const { sequences } = trip.calls;
    for (let call = 0; call < sequences.length; call++) {
      const at = offset + firstCall + call;
      if (call > 0 || firstCall === 0) pattern.arrivals[at] = feed.arrivals[trip.offset + call] + chain.shift;
      pattern.departures[at] = feed.departures[trip.offset + call] + chain.shift;
    }
    nextCall += sequences.length - 1;
    const { company, route } = course.owner;
    return { tripId: company.prefix + trip.id, route, directionId: trip.directionId, firstCall, sequences };
  });
}

function makeRun(draft: Draft, index: number, offset: number, services: ServiceTable): Run {
  const { feed, chain, template, key, days } = draft;
  return {
    index,
    key,
    number: chain.number,
    pattern: template.pattern,
    offset,
    service: services.indexOf(feed, days),
    type: template.type,
    parts: placeTimes(draft, offset),
    stops: template.stops,
    platforms: template.platforms,
    formation: template.formation,
    express: template.express && expressServiceOf(template.express, chain.number),
    continuesAs: NO_RUNS,
  };
}

export function buildRuns(
  routes: readonly CompanyRoute[],
  traits: TraitTable,
  services: ServiceTable,
): { patterns: Pattern[]; runs: Run[] } {
  const keys = new RunKeys();
  const templates = new Templates(traits);
  const drafts: Draft[][] = [];
  for (const [company, ofCompany] of groupBy(routes, (route) => route.company)) {
    const { feed } = company;
    for (const chain of chainTrips(feed, ofCompany)) {
      const template = templates.of(chain);
      const departure = departureOf(feed, chain.legs[0].trip) + chain.shift;
      const ofPattern = (drafts[template.pattern.index] ??= []);
      for (const { key, days } of keys.claim(company, chain)) {
        ofPattern.push({ feed, chain, template, key, days, departure });
      }
    }
  }

  const patterns = [...templates.patterns.values()];
  const runs: Run[] = [];
  const sources: RunSource[] = [];
  for (const pattern of patterns) {
    const ofPattern = drafts[pattern.index].sort((a, b) => a.departure - b.departure);
    const callCount = pattern.stations.length;
    pattern.arrivals = new Int32Array(ofPattern.length * callCount);
    pattern.departures = new Int32Array(ofPattern.length * callCount);
    pattern.runs = ofPattern.map((draft, place) => {
      const run = makeRun(draft, runs.length, place * callCount, services);
      runs.push(run);
      const { chain, days, departure } = draft;
      if (!chain.legs[0].trip.headways) sources.push({ run, legs: chain.legs, days, departure });
      return run;
    });
  }
  linkThroughRuns(sources);
  return { patterns, runs };
}
