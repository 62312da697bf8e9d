import bindings, { type transit_realtime } from 'gtfs-realtime-bindings';
import type { Instant, Network } from '../../network';
import type { FeedSnapshot } from '../types';
import { callRange, departureSeconds } from './calls';
import { callUpdatesOf } from './callUpdates';
import { addedRun, duplicatedRun } from './extraRuns';
import { instantOfField, secondsOfField } from './fields';
import { matchEntities } from './matchEntities';
import { matchTrip } from './matchTrip';
import type { CallUpdate, DatedRun, MatchedFeed, TripMatch, TripReport } from './types';

type TripUpdate = transit_realtime.ITripUpdate;

const { ADDED, CANCELED, DELETED, DUPLICATED, NEW } =
  bindings.transit_realtime.TripDescriptor.ScheduleRelationship;

export function matchUpdatedTrip(
  network: Network,
  update: TripUpdate,
  numbers: readonly string[],
  now: Instant,
): TripMatch | null {
  const listed = update.stopTimeUpdate ?? [];
  const time = instantOfField(listed[0]?.departure?.time) ?? instantOfField(listed[0]?.arrival?.time);
  const { calendar } = network;
  const runningAt = time !== null && time < calendar.startOf(calendar.lastDay + 3) ? time : null;
  const stopIds = listed.map(({ stopId }) => stopId ?? '');
  return matchTrip(network, update.trip, { numbers, stopIds, runningAt }, now);
}

function reportOn(match: TripMatch, updates: readonly CallUpdate[], cancelled = false): TripReport {
  const [firstCall, lastCall] = callRange(match);
  return { run: match.run, day: match.day, firstCall, lastCall, cancelled, updates };
}

function readTripUpdate(
  network: Network,
  update: TripUpdate,
  numbers: readonly string[],
  now: Instant,
): TripReport | null {
  const running = (train: DatedRun | TripMatch | null): TripReport | null => {
    const match = train && { part: null, ...train };
    return match && reportOn(match, callUpdatesOf(network, match, update));
  };
  const relationship = update.trip.scheduleRelationship;
  if (relationship === DUPLICATED) return running(duplicatedRun(network, update, now));

  if (relationship === ADDED || relationship === NEW) {
    // The timetable may have caught up with a trip that the feed still calls added.
    const known = matchUpdatedTrip(network, update, [], now);
    const start = secondsOfField(update.trip.startTime);
    if (known?.part && (start === null || start === departureSeconds(known.run, known.part.firstCall))) {
      return running(known);
    }
    // Before DUPLICATED existed, a copy was an added trip with a timetabled id and a start of its own.
    const copy = duplicatedRun(network, update, now);
    if (copy) return running(copy);

    const added = addedRun(network, update);
    const hasTimetable = update.stopTimeUpdate?.some(({ arrival, departure }) =>
      instantOfField((departure ?? arrival)?.scheduledTime),
    );
    // A train without a timetable is neither late nor on time.
    return hasTimetable ? running(added) : added && reportOn({ ...added, part: null }, []);
  }

  const match = matchUpdatedTrip(network, update, numbers, now);
  const cancelled = relationship === CANCELED || relationship === DELETED;
  return match && cancelled ? reportOn(match, [], true) : running(match);
}

export function matchTripUpdates(network: Network, snapshot: FeedSnapshot): MatchedFeed<TripReport> {
  return matchEntities(
    snapshot,
    'tripUpdate',
    (entity, numbers) => readTripUpdate(network, entity.tripUpdate!, numbers, snapshot.producedAt),
    ({ run, day, firstCall }) => `${day} ${firstCall} ${run.key}`,
  );
}
