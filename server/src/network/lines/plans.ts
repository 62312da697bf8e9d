import type { CompanyRoute } from '../assembly/courses';
import { checkUnique, type Resolve } from '../assembly/references';
import type { Company } from '../folder';
import type { FeedStop } from '../gtfs/types';
import type { OperatorSettings } from '../operatorSchema';
import { operatorMistake, quoted } from '../problems';
import type { Mode } from '../types';

type LineSetting = NonNullable<OperatorSettings['lines']>[number];

/** What a line is made from. */
export interface LinePlan {
  setting: LineSetting;
  /** Its place in operator.json, or `null` for a route that is a line by itself. */
  path: string | null;
  company: Company;
  mode: Mode;
  routes: CompanyRoute[];
  /** The track, where operator.json gives it. A loop ends with its first stop. */
  stops: FeedStop[] | null;
}

interface Resolvers {
  route: Resolve<CompanyRoute>;
  place: Resolve<{ company: Company; stop: FeedStop }>;
}

function checkStations(stops: readonly FeedStop[], codes: readonly string[] | undefined, path: string): void {
  const isLoop = stops.length > 3 && stops[0] === stops.at(-1);
  const ids = stops.slice(0, isLoop ? -1 : undefined).map((stop) => stop.id);
  checkUnique(ids, (index) => `${path}.stations[${index}]`);
  if (codes && codes.length !== ids.length && codes.length !== stops.length) {
    throw operatorMistake(
      `${path}.stationCodes`,
      `expected one for each of "stations", which has ${ids.length}`,
    );
  }
}

function planLine(setting: LineSetting, path: string, resolve: Resolvers): LinePlan {
  checkUnique(setting.routes ?? [], (index) => `${path}.routes[${index}]`);
  const routes = (setting.routes ?? []).map((id, index) => resolve.route(id, `${path}.routes[${index}]`));
  const places = (setting.stations ?? []).map((id, index) => resolve.place(id, `${path}.stations[${index}]`));

  const [company, other] = new Set([...routes, ...places].map((part) => part.company));
  if (other) {
    const files = `${company.feed.file} and ${other.feed.file}`;
    throw operatorMistake(path, `expected stations and routes of one feed, but they are of ${files}`);
  }
  const mode = routes[0]?.mode ?? (company.role === 'bus' ? 'bus' : 'rail');
  const odd = routes.find((route) => route.mode !== mode);
  if (odd) {
    throw operatorMistake(
      `${path}.routes`,
      `expected ${mode} routes only, but ${quoted(odd.route.id)} is ${odd.mode}`,
    );
  }
  if ((!setting.stations || mode === 'bus') && routes.every((route) => route.courses.length === 0)) {
    throw operatorMistake(`${path}.routes`, 'expected at least one route that has trips');
  }

  const stops = places.map((place) => place.stop);
  checkStations(stops, setting.stationCodes, path);
  return { setting, path, company, mode, routes, stops: setting.stations ? stops : null };
}

export function planLines(settings: readonly LineSetting[], resolve: Resolvers): LinePlan[] {
  checkUnique(
    settings.map(({ id }) => id),
    (index) => `lines[${index}].id`,
  );
  return settings.map((setting, index) => planLine(setting, `lines[${index}]`, resolve));
}

export function planOfRoute(route: CompanyRoute): LinePlan {
  const { company, mode } = route;
  return {
    setting: { id: route.route.id, positions: true },
    path: null,
    company,
    mode,
    routes: [route],
    stops: null,
  };
}
