import type { ExpressWatch, Language } from '@noriba/contract';
import { dayOfDate, instantOf, type ExpressService, type Instant, type Network } from '../../network';
import { findRun, type Operations } from '../../operations';
import type { DatedRun } from '../../realtime';
import { rideCalls, type RideCalls } from '../rides';
import type { RideKey, WatchedRide, WatchRow } from './queries';

export interface Ride extends DatedRun, RideCalls {
  service: ExpressService;
}

/** Null if the timetable doesn't have the train, or the train doesn't serve both stations. */
export function findRide(network: Network, key: RideKey): Ride | null {
  const dated = findRun(network, key.trainNo, dayOfDate(key.date));
  const [from, to] = [network.stationById.get(key.depStationId), network.stationById.get(key.arrStationId)];
  const calls = dated && from && to && from !== to ? rideCalls(dated.run.pattern, from, to) : null;
  return calls && dated?.run.express ? { ...dated, ...calls, service: dated.run.express } : null;
}

export function timetableFacts(
  { calendar }: Network,
  { run, day, fromCall, toCall, service }: Ride,
): Pick<WatchRow, 'trainNo' | 'names' | 'depTime' | 'arrTime'> {
  return {
    trainNo: run.key,
    names: service.names,
    depTime: new Date(instantOf(calendar, day, run.pattern.departures[run.offset + fromCall])),
    arrTime: new Date(instantOf(calendar, day, run.pattern.arrivals[run.offset + toCall])),
  };
}

export function expectedArrival(network: Network, operations: Operations, watched: WatchedRide): Instant {
  const ride = findRide(network, watched);
  return ride
    ? operations.train(ride.run, ride.day).calls[ride.toCall].expectedArrival
    : watched.arrTime.getTime();
}

/** A watch reads as expired from the moment of arrival, also before a chore has stored that. */
export function presentWatch(
  network: Network,
  operations: Operations,
  row: WatchRow,
  language: Language,
  now: Instant,
): ExpressWatch {
  const { id, trainNo, date, depStationId, arrStationId, cancelNotice, reminderOffsetMin, names } = row;
  const { calendar } = network;
  const arrival = row.expiredAt?.getTime() ?? expectedArrival(network, operations, row);
  const state = now > arrival ? 'expired' : row.state;
  return {
    ...{ id, trainNo, date, depStationId, arrStationId, cancelNotice, reminderOffsetMin, names, state },
    name: names[language],
    depTime: calendar.format(row.depTime.getTime()),
    arrTime: calendar.format(row.arrTime.getTime()),
    expectedArrTime: calendar.format(arrival),
    ...(state !== 'expired' && !findRide(network, row) && { unlisted: true }),
  };
}
