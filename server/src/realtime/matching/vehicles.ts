import { SECOND_MS } from '@noriba/contract';
import bindings, { type transit_realtime } from 'gtfs-realtime-bindings';
import type { Network } from '../../network';
import type { FeedSnapshot } from '../types';
import { findCall, stationOfStop } from './calls';
import { given, instantOfField } from './fields';
import { matchEntities } from './matchEntities';
import { matchTrip } from './matchTrip';
import { matchUpdatedTrip } from './tripUpdates';
import type { DatedRun, MatchedFeed, TripMatch, VehicleReport } from './types';

type Entity = transit_realtime.IFeedEntity;

const { INCOMING_AT, STOPPED_AT, IN_TRANSIT_TO } =
  bindings.transit_realtime.VehiclePosition.VehicleStopStatus;
const STATUSES = new Map<number | null, VehicleReport['status']>([
  [INCOMING_AT, 'incoming'],
  [STOPPED_AT, 'stopped'],
  [IN_TRANSIT_TO, 'inTransit'],
]);

/** A receiver without a fix reports 0, 0. */
function pointOf(position: transit_realtime.IPosition | null | undefined): VehicleReport['point'] {
  if (!position) return null;
  const { latitude: lat, longitude: lon } = position;
  return Math.abs(lat) <= 90 && Math.abs(lon) <= 180 && (lat !== 0 || lon !== 0) ? { lat, lon } : null;
}

/** `extras` are the trains that the trip updates have added to the timetable. */
export function matchVehicles(
  network: Network,
  snapshot: FeedSnapshot,
  extras: readonly DatedRun[],
): MatchedFeed<VehicleReport> {
  const now = snapshot.producedAt;
  const extraByTripId = new Map(extras.map((extra) => [extra.run.parts[0].tripId, extra]));

  function identify({ vehicle, tripUpdate }: Entity, numbers: readonly string[]): TripMatch | null {
    const trip = vehicle?.trip ?? tripUpdate?.trip ?? {};
    const tripId = trip.tripId?.trim() ?? '';
    const extra = extraByTripId.get(tripId) ?? extraByTripId.get(`${tripId}@${trip.startTime}`);
    if (extra) return { run: extra.run, day: extra.day, part: null };
    // A trip update in the same entity has the date and times that a bare train number lacks.
    if (tripUpdate && !network.runsByTripId.has(tripId)) {
      return matchUpdatedTrip(network, tripUpdate, [tripId, ...numbers], now);
    }
    return matchTrip(network, trip, { numbers, runningAt: now }, now);
  }

  function read(entity: Entity, numbers: readonly string[]): VehicleReport | null {
    const match = identify(entity, numbers);
    if (!match) return null;
    const vehicle = entity.vehicle!;
    const stamp = instantOfField(vehicle.timestamp) ?? now;
    // A stamp from the future would keep the train fresh for ever.
    const observedAt = stamp > Math.max(now, snapshot.receivedAt) ? now : stamp;
    const station = stationOfStop(network, vehicle.stopId);
    const call = findCall(match, {
      station,
      sequence: given(vehicle, 'currentStopSequence'),
      from: 0,
      seconds: (observedAt - network.calendar.startOf(match.day)) / SECOND_MS,
    });
    return {
      run: match.run,
      day: match.day,
      observedAt,
      station,
      call,
      status: STATUSES.get(given(vehicle, 'currentStatus')) ?? null,
      point: pointOf(vehicle.position),
      cars: vehicle.multiCarriageDetails?.length || null,
    };
  }

  return matchEntities(snapshot, 'vehicle', read, ({ run, day }) => `${day} ${run.key}`);
}
