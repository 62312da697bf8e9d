import type { Crossing, Day, Instant, Run, Station, TripPart } from '../../network';

/** A run on one service date. */
export interface DatedRun {
  run: Run;
  day: Day;
}

export interface TripMatch extends DatedRun {
  /** The trip that the feed named. Null when it named the train by number, which means the whole run. */
  part: TripPart | null;
}

/** What else an entity says about its train. */
export interface TripHints {
  /** Texts that may be the train number, likeliest first. */
  numbers?: readonly (string | null | undefined)[];
  /** Stops that the train is said to serve. */
  stopIds?: readonly string[];
  /** A moment at which the train is said to be under way. */
  runningAt?: Instant | null;
}

/** The feed's word on one call. Delays are in seconds. */
export interface CallUpdate {
  call: number;
  kind: 'timed' | 'skipped' | 'noData';
  arrivalDelay: number | null;
  departureDelay: number | null;
  platform: string | null;
}

/** One trip update, in the timetable's terms. */
export interface TripReport extends DatedRun {
  /** The calls that it speaks for. */
  firstCall: number;
  lastCall: number;
  cancelled: boolean;
  /** In call order. */
  updates: readonly CallUpdate[];
}

/** One vehicle position, in the timetable's terms. */
export interface VehicleReport extends DatedRun {
  observedAt: Instant;
  /** The station that `status` refers to. The train may pass it without a call. */
  station: Station | null;
  call: number | null;
  status: 'stopped' | 'incoming' | 'inTransit' | null;
  point: { lat: number; lon: number } | null;
  cars: number | null;
}

export interface Place {
  /** The gap that the train is in. At a station: the gap ahead, or at its last the one behind. */
  crossing: Crossing;
  atStation: Station | null;
  /** The first call that it has not yet left. */
  currentCall: number;
}

export interface MatchedFeed<Report> {
  reports: readonly Report[];
  matched: number;
  unmatchedIds: readonly string[];
}
