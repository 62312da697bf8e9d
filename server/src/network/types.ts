import type { DayKind, Facility, Link, Localized, ServiceType, Way } from '@noriba/contract';

/** A service date, as whole days since 1970-01-01. */
export type Day = number;
/** Milliseconds since 1970, as `Date.now()` gives. */
export type Instant = number;
export type Mode = 'rail' | 'bus';

/** A rail station or a bus stop, with its platforms folded in. `index` is its place in `Network.stations`. */
export interface Station {
  index: number;
  id: string;
  names: Localized;
  kana: string | null;
  lat: number;
  lon: number;
  mode: Mode;
  hasBoard: boolean;
  lines: Line[];
  /** Every place where a pattern calls here. A loop appears twice. */
  visits: { pattern: Pattern; call: number }[];
}

/** A row of stops.txt, which is what realtime feeds name. */
export interface Stop {
  id: string;
  station: Station;
  platform: string | null;
}

/** Track, not a GTFS route. A bus route is a line too, without gaps. */
export interface Line {
  index: number;
  id: string;
  names: Localized;
  code: string;
  color: string;
  role: 'own' | 'partner' | 'bus';
  operator: Localized;
  hasPosition: boolean;
  /** In diagram order, each once. */
  stations: Station[];
  stationCodes: string[] | null;
  /** Mostly each station and the next; a branch or a loop adds others. */
  gaps: Gap[];
  towards: Record<Way, Localized>;
}

/** The track between two neighbours on a line. A `down` train runs `from` -> `to`. */
export interface Gap {
  index: number;
  line: Line;
  from: Station;
  to: Station;
}

export interface Crossing {
  gap: Gap;
  way: Way;
}

/** How a vehicle gets from one call to the next. */
export interface Hop {
  /** The line and way by which it leaves, which is the board and timetable that list it. */
  line: Line;
  way: Way;
  /** Each gap in turn, also past stations where it doesn't stop. Empty for a bus. */
  crossings: readonly Crossing[];
}

export interface Route {
  id: string;
  agencyId: string | null;
  routeType: number;
  names: Localized;
  /** The lines over which its trips run. */
  lines: Line[];
}

/** The bits of `Pattern.access`. */
export const CAN_BOARD = 1;
export const CAN_ALIGHT = 2;

/** Runs that make the same calls over the same track. They may overtake one another. */
export interface Pattern {
  index: number;
  mode: Mode;
  /** The station index of each call. */
  stations: Int32Array;
  /** Nobody alights at the first call or boards at the last. 0 is a station passed without stopping. */
  access: Uint8Array;
  /** `hops[i]` leads from call `i` to call `i + 1`. */
  hops: readonly Hop[];
  /** By first departure. */
  runs: readonly Run[];
  /** Seconds from the service day's start, at `run.offset + call`. */
  arrivals: Int32Array;
  departures: Int32Array;
}

/** One GTFS trip within a run. Chained trips share the call where they meet. */
export interface TripPart {
  tripId: string;
  route: Route;
  directionId: number | null;
  firstCall: number;
  /** The stop_sequence of each of this trip's calls, from `firstCall` on. */
  sequences: ArrayLike<number>;
}

export interface Formation {
  id: string;
  cars: number;
  facilities: readonly Facility[];
}

export interface ExpressService {
  /** As riders know this train, such as "Minamo 11". */
  names: Localized;
  premium: boolean;
  special: boolean;
}

/** The chained trips that share a train number, or one departure of a frequency-based trip. */
export interface Run {
  index: number;
  /** The train number, else the trip id. No two runs on one service date share it. */
  key: string;
  number: string | null;
  pattern: Pattern;
  offset: number;
  /** For `Calendar.runsOn`. */
  service: number;
  /** A service type's id. */
  type: string;
  parts: readonly TripPart[];
  /** By call. */
  stops: readonly Stop[];
  platforms: readonly (string | null)[];
  formation: Formation | null;
  express: ExpressService | null;
  /** Runs of the same block that riders stay aboard for; at most one of them runs on a given date. */
  continuesAs: readonly Run[];
}

/** A station-to-station row of transfers.txt. `seconds` is null where changing is not possible. */
export interface Transfer {
  from: Station;
  to: Station;
  seconds: number | null;
}

export interface Calendar {
  timeZone: string;
  /** The range of the operator's own timetable. */
  firstDay: Day;
  lastDay: Day;
  serviceCount: number;
  runsOn(service: number, day: Day): boolean;
  /** From the services that run that day, never from the day of the week. */
  kindOf(day: Day): DayKind;
  /** Noon minus 12 hours, from which that day's timetable counts its seconds. */
  startOf(day: Day): Instant;
  /** The date on the operator's wall calendar. */
  dayAt(instant: Instant): Day;
  /** ISO 8601 with the operator's offset, to the second. */
  format(instant: Instant): string;
}

/** Loaded at start, and never changed. */
export interface Network {
  version: string;
  operator: Localized;
  calendar: Calendar;
  stations: readonly Station[];
  stationById: ReadonlyMap<string, Station>;
  /** Own lines first, in the operator's order; then partner lines; then bus lines. */
  lines: readonly Line[];
  ownLines: readonly Line[];
  lineById: ReadonlyMap<string, Line>;
  gaps: readonly Gap[];
  patterns: readonly Pattern[];
  runs: readonly Run[];
  /** The runs under one key or trip id have no date in common, but for a frequency-based trip's. */
  runsByKey: ReadonlyMap<string, readonly Run[]>;
  runsByTripId: ReadonlyMap<string, readonly Run[]>;
  stopById: ReadonlyMap<string, Stop>;
  routeById: ReadonlyMap<string, Route>;
  /** Those of the operator's own feed. */
  agencyIds: readonly string[];
  transfers: readonly Transfer[];
  serviceTypes: readonly Omit<ServiceType, 'name'>[];
  formationById: ReadonlyMap<string, Formation>;
  links: readonly Omit<Link, 'name'>[];
  express: {
    windowDays: number;
    /** With `{trainNo}`, `{date}`, `{dep}`, `{arr}` and `{lang}` to fill in. */
    reservationUrl: string | null;
  };
}
