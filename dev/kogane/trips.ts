import { DAY_KINDS, type DayKind, type Way } from '@noriba/contract';
import type { Brand, CompanyPlan, ServicePlan } from './description/types';
import type { Geography, Place, Track } from './geography';
import { splitBefore } from './paths';
import { platformChooser, type PlatformChooser } from './platforms';
import { arrivalOf, planDay, type Train } from './timetable';

/** One type of train on one line, or one formation of a named limited express. */
export interface Route {
  id: string;
  type: ServicePlan['type'];
  track: Track;
  brand?: Brand;
  formation?: string;
}

interface Call {
  place: Place;
  platform: number | null;
  arrival: number;
  departure: number;
}

export interface Trip {
  id: string;
  number: string;
  route: Route;
  day: DayKind;
  way: Way;
  block: string | null;
  destination: Place;
  calls: Call[];
}

export interface Company extends Geography {
  plan: CompanyPlan;
  routes: Route[];
  trips: Trip[];
}

const NUMBER_BASES: Partial<Record<ServicePlan['type'], number>> = { local: 100, rapid: 2000, express: 3000 };

/** Counts each series of trains through a day: 1, 3, 5 outward and 2, 4, 6 back. */
function createCounter(): (series: string, back: boolean) => number {
  const last = new Map<string, number>();
  return (series, back) => {
    const key = `${series} ${back}`;
    const serial = (last.get(key) ?? (back ? 0 : -1)) + 2;
    last.set(key, serial);
    return serial;
  };
}

function callsOf({ service, hops }: Train, choosePlatform: PlatformChooser): Call[] {
  const lastStep = hops[hops.length - 1].steps.at(-1)!;
  const stops = [
    ...hops.map(({ steps: [step], departure }, index) => ({
      place: step.from,
      step,
      arrival: index ? arrivalOf([hops[index - 1]]) : departure,
      departure,
    })),
    { place: lastStep.to, step: lastStep, arrival: arrivalOf(hops), departure: arrivalOf(hops) },
  ];
  return stops.map(({ step, ...call }) => {
    const inLoop = service.type === 'local' || call.departure - call.arrival > 2;
    return { ...call, platform: service.type === 'bus' ? null : choosePlatform(call.place, step, inLoop) };
  });
}

function tripsOfDay(trains: Train[], day: DayKind, choosePlatform: PlatformChooser): Trip[] {
  const count = createCounter();
  return trains.flatMap((train): Trip[] => {
    const { type, brand, renumbered } = train.service;
    const calls = callsOf(train, choosePlatform);
    const shared = { day, destination: calls[calls.length - 1].place };

    if (brand) {
      const { track, way } = train.hops[0].steps[0];
      const serial = count(brand.id, train.back);
      const formation = brand.formations[Math.floor(serial / 2) % brand.formations.length];
      const number = String(brand.numberBase + serial);
      const route = { id: `${brand.id}-${formation}`, type, track, brand, formation };
      return [{ ...shared, id: `${day}-${number}`, number, route, way, block: null, calls }];
    }

    // Any other train is one trip for each line that it runs over.
    const trips: Trip[] = [];
    for (const hops of splitBefore(
      train.hops,
      (hop, previous) => hop.steps[0].track !== previous.steps[0].track,
    )) {
      const { track, way } = hops[0].steps[0];
      const route = {
        id: type === 'bus' || type === 'local' ? track.id : `${track.id}-${type}`,
        type,
        track,
      };
      const first = trips.at(0);
      const number =
        first && !renumbered
          ? first.number
          : `${(NUMBER_BASES[type] ?? 0) + count(route.id, train.back)}${track.code}`;
      const id = `${day}-${track.id}-${number}`;
      const start = train.hops.indexOf(hops[0]);
      trips.push({
        ...shared,
        id,
        number,
        route,
        way,
        block: renumbered ? (first?.id ?? id) : null,
        calls: partOf(calls, start, start + hops.length),
      });
    }
    return trips;
  });
}

/** The first trip ends as the train arrives at the junction, and the next begins as it leaves. */
function partOf(calls: Call[], first: number, last: number): Call[] {
  return [
    { ...calls[first], arrival: calls[first].departure },
    ...calls.slice(first + 1, last),
    { ...calls[last], departure: calls[last].arrival },
  ];
}

export function scheduleCompany(plan: CompanyPlan, geography: Geography): Company {
  const days = DAY_KINDS.map((day) => ({ day, trains: planDay(plan.services, geography, day) }));
  const tracks = [...geography.tracks.values()];
  const choosePlatform = platformChooser(
    tracks,
    days.flatMap(({ trains }) => trains),
  );
  const trips = days.flatMap(({ day, trains }) => tripsOfDay(trains, day, choosePlatform));
  const routes = [...new Map(trips.map(({ route }) => [route.id, route])).values()];
  return {
    ...geography,
    plan,
    trips,
    routes: routes.sort((a, b) => tracks.indexOf(a.track) - tracks.indexOf(b.track)),
  };
}
