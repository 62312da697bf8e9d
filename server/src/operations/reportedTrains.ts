import { entryOf, type Network } from '../network';
import { matchTripUpdates, type DatedRun, type FeedSnapshot, type TripReport } from '../realtime';
import { trainIdOf } from './trainIds';

/** A train with the updates on each of its trips, in the order of the run. */
export interface ReportedTrain extends DatedRun {
  reports: TripReport[];
}

export interface TripUpdates {
  byId: ReadonlyMap<string, ReportedTrain>;
  timetabled: readonly ReportedTrain[];
  /** The trains that the feed adds to the timetable. */
  extras: readonly ReportedTrain[];
  matched: number;
  unmatchedIds: readonly string[];
}

export const NO_TRIP_UPDATES: TripUpdates = {
  byId: new Map(),
  timetabled: [],
  extras: [],
  matched: 0,
  unmatchedIds: [],
};

/** The polling server needs each feed twice: to store its cancellations, and to serve it. */
const readings = new WeakMap<FeedSnapshot, TripUpdates>();

export function readTripUpdates(network: Network, snapshot: FeedSnapshot): TripUpdates {
  const known = readings.get(snapshot);
  if (known) return known;

  const { reports, matched, unmatchedIds } = matchTripUpdates(network, snapshot);
  const byId = new Map<string, ReportedTrain>();
  for (const report of reports.toSorted((a, b) => a.firstCall - b.firstCall)) {
    const { run, day } = report;
    entryOf(byId, trainIdOf(report), () => ({ run, day, reports: [] })).reports.push(report);
  }
  const trains = [...byId.values()];
  const reading = {
    byId,
    timetabled: trains.filter(({ run }) => run.index >= 0),
    extras: trains.filter(({ run }) => run.index < 0),
    matched,
    unmatchedIds,
  };
  readings.set(snapshot, reading);
  return reading;
}
