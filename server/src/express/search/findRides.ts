import { HOUR_MS, type Facility, type SearchBy } from '@noriba/contract';
import type { Calendar, ExpressService, Instant, Run, Station } from '../../network';
import type { Call, Operations, Train } from '../../operations';
import { rideCalls, type RideCalls } from '../rides';
import type { Windows } from '../windows';

/** "Arrive by" a time before this hour is about the evening before. */
const SMALL_HOURS_MS = 4 * HOUR_MS;

/** A limited express that takes riders between two stations, on whichever dates it runs. */
export interface Connection extends RideCalls {
  run: Run;
  service: ExpressService;
}

export interface FoundRide extends Connection {
  train: Train;
  boarding: Call;
  alighting: Call;
}

export interface Wish {
  at: Instant;
  by: SearchBy;
  facilities: readonly Facility[];
}

export function connectionsBetween(from: Station, to: Station): Connection[] {
  return [...new Set(from.visits.map(({ pattern }) => pattern))].flatMap((pattern) => {
    const calls = rideCalls(pattern, from, to);
    if (!calls) return [];
    return pattern.runs.flatMap((run) =>
      run.express?.special === false ? [{ ...calls, run, service: run.express }] : [],
    );
  });
}

/** In the order in which they are listed: the earliest departure first, or the latest arrival. */
export function findRides(
  { calendar, operations, windows }: { calendar: Calendar; operations: Operations; windows: Windows },
  connections: readonly Connection[],
  { at, by, facilities }: Wish,
  now: Instant,
): FoundRide[] {
  const date = calendar.dayAt(at);
  const midnight = calendar.startOf(date);
  const earliestArrival = at < midnight + SMALL_HOURS_MS ? -Infinity : midnight;
  // The rolling stock of later dates is not settled, so it can't rule a train out.
  const wanted = date <= calendar.dayAt(now) ? facilities : [];

  const rides: FoundRide[] = [];
  for (const day of [date - 1, date]) {
    for (const { run, service, fromCall, toCall } of connections) {
      if (!calendar.runsOn(run.service, day)) continue;
      const train = operations.train(run, day);
      const [boarding, alighting] = [train.calls[fromCall], train.calls[toCall]];
      const isInTime =
        by === 'departure'
          ? Math.max(boarding.departure, boarding.expectedDeparture) >= at
          : alighting.expectedArrival <= at && alighting.expectedArrival >= earliestArrival;
      if (!isInTime || boarding.expectedDeparture < now || !windows.isOpen(day, service.premium)) continue;
      if (wanted.every((facility) => train.formation?.facilities.includes(facility))) {
        rides.push({ run, service, fromCall, toCall, train, boarding, alighting });
      }
    }
  }
  return rides.sort((a, b) => {
    const leavesLater = a.boarding.departure - b.boarding.departure;
    const arrivesLater = a.alighting.arrival - b.alighting.arrival;
    return by === 'departure' ? leavesLater || arrivesLater : -arrivesLater || -leavesLater;
  });
}
