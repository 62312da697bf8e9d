import { SECOND_MS } from '@noriba/contract';
import { dateOfDay, type Formation, type Instant, type Network, type TripPart } from '@noriba/server/network';
import type { transit_realtime } from 'gtfs-realtime-bindings';
import { realtime, toSeconds, type Entity } from '../feeds/protobuf';
import { isServed, type PlannedCall } from './plan';
import { pointAlong } from './track';
import type { Whereabouts } from './whereabouts';
import { arrivalOf, departureOf, workingKey, type Working } from './workings';

const { NO_DATA } = realtime.TripUpdate.StopTimeUpdate.ScheduleRelationship;
const { IN_TRANSIT_TO, STOPPED_AT } = realtime.VehiclePosition.VehicleStopStatus;

function describeTrip({ run, day }: Working, part: TripPart): transit_realtime.ITripDescriptor {
  const start = run.pattern.departures[run.offset + part.firstCall];
  return {
    tripId: part.tripId,
    routeId: part.route.id,
    directionId: part.directionId,
    startDate: dateOfDay(day).replaceAll('-', ''),
    startTime: [start / 3600, (start / 60) % 60, start % 60]
      .map((figure) => String(Math.floor(figure)).padStart(2, '0'))
      .join(':'),
  };
}

function event(actual: Instant, timetable: Instant): transit_realtime.TripUpdate.IStopTimeEvent {
  return { time: toSeconds(actual), delay: Math.floor((actual - timetable) / SECOND_MS) };
}

/** One update for each GTFS trip of the run. A delay carries forward, so only its changes are listed. */
export function tripUpdateEntities(
  network: Network,
  working: Working,
  plan: readonly PlannedCall[],
): Entity[] {
  return working.run.parts.map((part) => {
    const stopTimeUpdate: transit_realtime.TripUpdate.IStopTimeUpdate[] = [];
    for (let index = 0; index < part.sequences.length; index++) {
      const call = part.firstCall + index;
      const stop = { stopId: working.run.stops[call].id, stopSequence: part.sequences[index] };
      const previous = stopTimeUpdate.at(-1);
      if (!isServed(plan, call)) {
        if (previous?.scheduleRelationship !== NO_DATA) {
          stopTimeUpdate.push({ ...stop, scheduleRelationship: NO_DATA });
        }
        continue;
      }
      const arrival = event(plan[call].arrival, arrivalOf(network, working, call));
      const departure = event(plan[call].departure, departureOf(network, working, call));
      if (previous?.departure?.delay !== departure.delay)
        stopTimeUpdate.push({ ...stop, arrival, departure });
    }
    return {
      id: `${workingKey(working)}/${part.firstCall}`,
      tripUpdate: { trip: describeTrip(working, part), stopTimeUpdate },
    };
  });
}

export function vehicleEntity(
  working: Working,
  { call, share }: Whereabouts,
  formation: Formation | null,
  now: Instant,
): Entity {
  const { run } = working;
  const standing = share === null;
  const hop = standing ? call : call - 1;
  const part = run.parts.findLast(({ firstCall }) => firstCall <= hop) ?? run.parts[0];
  const point = standing ? run.stops[call].station : pointAlong(run.pattern, hop, share);
  return {
    id: workingKey(working),
    vehicle: {
      trip: describeTrip(working, part),
      vehicle: { id: workingKey(working), label: run.number },
      position: point && { latitude: point.lat, longitude: point.lon },
      stopId: run.stops[call].id,
      currentStopSequence: part.sequences[call - part.firstCall],
      currentStatus: standing ? STOPPED_AT : IN_TRANSIT_TO,
      timestamp: toSeconds(now),
      multiCarriageDetails: Array.from({ length: formation?.cars ?? 0 }, (_, index) => ({
        carriageSequence: index + 1,
      })),
    },
  };
}
