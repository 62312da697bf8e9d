import type { OperatorFile } from '@noriba/server/network';
import { EXPRESS_FORMATIONS } from './description/expresses';
import { LINKS, RESERVATION_URL } from './description/links';
import { LOCAL_CARS } from './description/services';
import { SERVICE_TYPES } from './description/serviceTypes';
import type { CompanyPlan } from './description/types';
import type { Company, Route } from './trips';

const WINDOW_DAYS = 14;

export const feedFileName = (plan: CompanyPlan): string => `${plan.id}.zip`;

function commuterCars({ track, type }: Route): number {
  return (LOCAL_CARS[track.id] ?? 2) + (type === 'local' ? 0 : 2);
}

/** The text of operator.json: what GTFS can't say about the railway. */
export function operatorFile(railway: Company, others: CompanyPlan[]): string {
  const routeIds = (matches: (route: Route) => boolean): string[] =>
    railway.routes.filter(matches).map(({ id }) => id);
  const brands = new Set(railway.routes.flatMap((route) => route.brand ?? []));
  const carCounts = new Set(railway.routes.filter((route) => !route.brand).map(commuterCars));

  const settings: OperatorFile = {
    $schema: './operator.schema.json',
    name: railway.plan.name,
    feeds: [
      { file: feedFileName(railway.plan), role: 'own' },
      ...others.map((plan) => ({ file: feedFileName(plan), role: plan.role, name: plan.name })),
    ],
    lines: [...railway.tracks.values()].map(({ places, positions = true, ...line }) => ({
      ...line,
      positions,
      stations: places.map(({ id }) => id),
      stationCodes: places.map((_, index) => line.code + String(index + 1).padStart(2, '0')),
      routes: routeIds((route) => !route.brand && route.track.id === line.id),
    })),
    boards: [...railway.places.values()].filter(({ rank }) => rank > 0).map(({ id }) => id),
    serviceTypes: Object.entries(SERVICE_TYPES).map(([id, type]) => ({
      id,
      ...type,
      routes: routeIds((route) => route.type === id),
    })),
    formations: [
      ...[...carCounts].map((cars) => ({
        id: `commuter-${cars}`,
        cars,
        facilities: [],
        routes: routeIds((route) => !route.brand && commuterCars(route) === cars),
      })),
      ...EXPRESS_FORMATIONS.map((formation) => ({
        ...formation,
        routes: routeIds((route) => route.formation === formation.id),
      })),
    ],
    express: {
      windowDays: WINDOW_DAYS,
      reservationUrl: RESERVATION_URL,
      services: [...brands].map((brand) => ({
        name: brand.name,
        numberBase: brand.numberBase,
        premium: brand.premium,
        special: brand.special,
        routes: routeIds((route) => route.brand === brand),
      })),
    },
    links: LINKS,
  };
  return `${JSON.stringify(settings, null, 2)}\n`;
}
