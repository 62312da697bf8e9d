import type { Language, TrainCall, TrainDetail } from '@noriba/contract';
import { dateOfDay, type Calendar, type Instant, type Network } from '../network';
import { reservationUrl, type Call, type Operations, type Train } from '../operations';
import { destinationFrom, nextStopAfter, stopsFor } from './destination';
import { delayFrom, positionOf } from './positions';

type Whereabouts = Omit<TrainDetail, 'name' | 'date' | 'cancelled' | 'reservationUrl' | 'calls'>;

export function trainDetailOf(
  network: Network,
  operations: Operations,
  train: Train,
  now: Instant,
  language: Language,
): TrainDetail {
  const { run, calls } = train;
  const sighting = operations.sightings().get(train.id);
  const callsBehind =
    sighting?.currentCall ?? calls.findLastIndex((call) => call.expectedDeparture < now) + 1;
  const { direction, ...whereabouts } = sighting?.crossing.gap.line.hasPosition
    ? positionOf(network, sighting)
    : { ...byTheClock(train, callsBehind), direction: null };
  const cancelled = calls.every((call) => !call.canBoard || call.departureCancelled);
  return {
    ...whereabouts,
    name: run.express?.names[language] ?? null,
    date: dateOfDay(train.day),
    cancelled,
    reservationUrl: cancelled
      ? null
      : reservationUrl(network, train, ...restOfRide(train, callsBehind), language),
    calls: calls.flatMap((call, index) =>
      stopsFor(call) ? presentCall(network.calendar, call, index < callsBehind) : [],
    ),
  };
}

/** What can be said of a train that nobody has seen. Where it is stays unknown. */
function byTheClock(train: Train, callsBehind: number): Whereabouts {
  const { run, calls } = train;
  const start = Math.max(0, calls.findIndex(takesRiders));
  const lastLeft = Math.max(start, callsBehind - 1);
  const lastHop = Math.min(lastLeft, calls.length - 2);
  const isWaiting = callsBehind <= start && takesRiders(calls[start]);
  return {
    trainId: train.id,
    trainNo: run.number,
    type: run.type,
    lineId: run.pattern.hops[lastHop].line.id,
    destinationId: destinationFrom(train, lastHop).id,
    cars: train.formation?.cars ?? null,
    delayMin: delayFrom(train, Math.min(callsBehind, calls.length - 1)),
    atStationId: null,
    betweenFrom: null,
    betweenTo: null,
    nextStationId: (isWaiting ? calls[start].station : nextStopAfter(train, lastLeft))?.id ?? null,
    observedAt: null,
  };
}

function takesRiders(call: Call): boolean {
  return call.canBoard && !call.departureCancelled;
}

/** From the next place to board, or else the last one, to the destination. */
function restOfRide(train: Train, callsBehind: number): [fromCall: number, toCall: number] {
  const { calls } = train;
  const ahead = calls.findIndex((call, index) => index >= callsBehind && takesRiders(call));
  const fromCall = ahead < 0 ? calls.findLastIndex(takesRiders) : ahead;
  const destination = destinationFrom(train, fromCall);
  return [fromCall, calls.findLastIndex(({ station }) => station === destination)];
}

function presentCall(calendar: Calendar, call: Call, passed: boolean): TrainCall {
  const [time, expected] = call.canBoard
    ? [call.departure, call.expectedDeparture]
    : [call.arrival, call.expectedArrival];
  const cancelled = !takesRiders(call) && (!call.canAlight || call.arrivalCancelled);
  return {
    stationId: call.station.id,
    time: calendar.format(time),
    expectedTime: cancelled || call.delayMin === null ? null : calendar.format(expected),
    platform: call.platform,
    platformChanged: call.platformChanged,
    cancelled,
    passed,
  };
}
