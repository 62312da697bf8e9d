import { isDeepStrictEqual } from 'node:util';
import { MINUTE_MS } from '@noriba/contract';
import { lockWrites } from '../../db';
import type { Core } from '../../feature';
import { dayOfDate, type Network } from '../../network';
import { findRun } from '../../operations';
import { connectionsBetween } from '../search/findRides';
import { retimeWatchesOn, watchedRides, type WatchedRide } from './queries';
import { findRide, timetableFacts, type Ride } from './watchedRide';

const SAME_TRAIN_WITHIN_MS = 15 * MINUTE_MS;

/** A train without a number goes by its trip id. When that changes, its time is all that identifies it. */
function findRenamedRide(network: Network, watched: WatchedRide): Ride | undefined {
  const day = dayOfDate(watched.date);
  const [from, to] = [
    network.stationById.get(watched.depStationId),
    network.stationById.get(watched.arrStationId),
  ];
  if (!from || !to || findRun(network, watched.trainNo, day)) return undefined;
  const shift = (ride: Ride): number =>
    Math.abs(timetableFacts(network, ride).depTime.getTime() - watched.depTime.getTime());
  return connectionsBetween(from, to)
    .filter(({ run }) => run.number === null && network.calendar.runsOn(run.service, day))
    .map((connection) => ({ ...connection, day }))
    .filter((ride) => shift(ride) <= SAME_TRAIN_WITHIN_MS)
    .sort((a, b) => shift(a) - shift(b))[0];
}

/** Gives every watch the times of the timetable now loaded. One whose train is gone keeps its last. */
export function retimeWatches({ network, db }: Core): Promise<void> {
  return db.transaction(async (tx) => {
    await lockWrites(tx);
    for (const watched of await watchedRides(tx)) {
      const ride = findRide(network, watched) ?? findRenamedRide(network, watched);
      const facts = ride && timetableFacts(network, ride);
      if (facts && !isDeepStrictEqual({ ...watched, ...facts }, watched))
        await retimeWatchesOn(tx, watched, facts);
    }
  });
}
