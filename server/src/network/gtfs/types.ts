import type { Localized } from '@noriba/contract';
import type { SetAside } from '../problems';
import type { Day, Mode } from '../types';

/** Service dates: bit `n` stands for the day `Feed.originDay + n`. */
export type DaySet = bigint;

export interface Agency {
  id: string | null;
  names: Localized;
}

export interface FeedStop {
  index: number;
  id: string;
  names: Localized;
  kana: string | null;
  code: string;
  lat: number;
  lon: number;
  platform: string | null;
  /** The topmost stop above it. */
  parent: FeedStop | null;
}

export interface FeedRoute {
  id: string;
  agency: Agency;
  routeType: number;
  mode: Mode;
  shortName: Localized | null;
  longName: Localized | null;
  color: string | null;
  sortOrder: number;
}

/** A trip's calls without their times. Trips that make the same calls share one. */
export interface CallList {
  stops: FeedStop[];
  access: number[];
  sequences: number[];
  platforms: (string | null)[];
}

/** A row of frequencies.txt. */
export interface Headway {
  start: number;
  seconds: number;
  count: number;
}

export interface FeedTrip {
  index: number;
  id: string;
  /** Its line in trips.txt. */
  line: number;
  route: FeedRoute;
  days: DaySet;
  number: string | null;
  directionId: number | null;
  blockId: string | null;
  /** Empty until stop_times.txt is read, and for a trip that is set aside then. */
  calls: CallList;
  /** Where its calls begin in `Feed.arrivals` and `Feed.departures`. */
  offset: number;
  headways: Headway[] | null;
  /** Whether riders may stay aboard for another trip, where transfers.txt says. */
  staysAboard: Map<FeedTrip, boolean> | null;
}

export interface FeedTransfer {
  from: FeedStop;
  to: FeedStop;
  kind: 'timed' | 'minimum' | 'impossible';
  seconds: number;
}

/** Rows by id. `null` is a row that was set aside, so that what refers to it isn't reported again. */
export type RowsById<T> = Map<string, T | null>;

export interface FeedTimes {
  arrivals: Int32Array;
  departures: Int32Array;
}

/** One GTFS zip, tidied, with its ids as they are written there. */
export interface Feed extends FeedTimes {
  file: string;
  timeZone: string;
  agencies: Agency[];
  originDay: Day;
  stops: FeedStop[];
  routes: FeedRoute[];
  trips: FeedTrip[];
  transfers: FeedTransfer[];
  setAside: SetAside[];
}
