import type { DayKind, Facility, Localized } from '@noriba/contract';

export interface LinePlan {
  id: string;
  code: string;
  name: Localized;
  color: string;
  /**
   * In order, separated by semicolons. Each is the id of a station described earlier, or
   * `Reading 漢字 rank @east,north`:
   * - The reading is typed as its kana are (`Minato-Chuuou`), and gives the kana, the English name and the id.
   * - The rank is `+` where rapids stop, `*` expresses too, and `**` limited expresses too. A ranked station
   *   has a departure board and passing loops.
   * - The position is in km from Kogane, or from one of the railway's stations (`@sakuradai:0,0.35`).
   *   Stations without one are spread between their neighbours.
   */
  stations: string;
  positions?: false;
}

export type TrainType = 'local' | 'rapid' | 'express' | 'limitedExpress';

/** Trains or buses that run both ways over one path. */
export interface ServicePlan {
  type: TrainType | 'bus';
  /** A line's id for all of it, else `station line station line station`. */
  path: string;
  /** Departures an hour: off-peak, then in a weekday's rush hours. */
  perHour: [number, number];
  /** The minute past the hour of the first departure: outward, then back. */
  minutes: [number, number];
  /** The hours with departures, outward and back. All day if absent. */
  hours?: [number[], number[]];
  days?: DayKind;
  /** Where it runs onto another line, the train takes a new number and only its block says that it goes on. */
  renumbered?: true;
  brand?: Brand;
}

/** A named limited express. */
export interface Brand {
  id: string;
  name: Localized;
  numberBase: number;
  /** Used in turn. */
  formations: string[];
  premium?: true;
  special?: true;
}

export interface FormationPlan {
  id: string;
  cars: number;
  facilities: Facility[];
}

/** One company, which publishes one GTFS feed. */
export interface CompanyPlan {
  id: string;
  name: Localized;
  role: 'own' | 'partner' | 'bus';
  routeType: number;
  lines: LinePlan[];
  services: ServicePlan[];
}
