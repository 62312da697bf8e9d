import { LRUCache } from 'lru-cache';
import type { Day, Formation, Network, Run } from '../network';
import type { DatedRun } from '../realtime';
import { applyUpdates, timetabledCalls } from './calls';
import { markCancelled, type Cancellation } from './cancellations/cancellation';
import type { Cancellations } from './cancellations/createCancellations';
import type { TripUpdates } from './reportedTrains';
import { findRunById, slotOf, trainIdOf } from './trainIds';
import type { Train } from './types';

/** About 30 MB. */
const MOST_CACHED_CALLS = 150_000;
const MOST_CACHED_DAYS = 64;

interface OverlaySources {
  tripUpdates: TripUpdates;
  cancellations: Pick<Cancellations, 'of' | 'runsAffected'>;
  formationOf(run: DatedRun): Formation | null;
}

/** Live data laid over the timetable. It remembers its answers, so any change calls for a new one. */
export interface Overlay {
  train(run: Run, day: Day): Train;
  trainById(id: string): Train | null;
  alteredTrains(day: Day): readonly Train[];
  trainWith(run: DatedRun, cancellations: readonly Cancellation[]): Train;
}

function isAltered({ run, calls }: Train): boolean {
  return (
    run.index < 0 ||
    calls.some(
      (call) =>
        call.arrivalCancelled ||
        call.departureCancelled ||
        call.expectedArrival !== call.arrival ||
        call.expectedDeparture !== call.departure,
    )
  );
}

export function createOverlay(
  network: Network,
  { tripUpdates, cancellations, formationOf }: OverlaySources,
): Overlay {
  const trains = new LRUCache<number | Run, Train>({
    maxSize: MOST_CACHED_CALLS,
    sizeCalculation: ({ calls }) => calls.length,
  });
  const altered = new LRUCache<Day, readonly Train[]>({ max: MOST_CACHED_DAYS, memoMethod: findAltered });

  function trainWith(dated: DatedRun, cancelledBy: readonly Cancellation[]): Train {
    const { run, day } = dated;
    const id = trainIdOf(dated);
    const calls = timetabledCalls(network.calendar, dated);
    const updates = tripUpdates.byId.get(id)?.reports.flatMap((report) => report.updates);
    if (updates) applyUpdates(calls, updates);
    if (cancelledBy.length > 0) markCancelled(run, calls, cancelledBy);
    return { id, run, day, calls, formation: formationOf(dated) };
  }

  function train(run: Run, day: Day): Train {
    const dated = { run, day };
    // An added train has no slot, but its run belongs to one date.
    const key = run.index < 0 ? run : slotOf(network, dated);
    let found = trains.get(key);
    if (!found) trains.set(key, (found = trainWith(dated, cancellations.of(dated))));
    return found;
  }

  function findAltered(day: Day): Train[] {
    const runs = new Set(cancellations.runsAffected(day));
    for (const reported of tripUpdates.byId.values()) if (reported.day === day) runs.add(reported.run);
    return Array.from(runs, (run) => train(run, day)).filter(isAltered);
  }

  return {
    train,
    trainWith,
    alteredTrains: (day) => altered.memo(day),
    trainById(id) {
      const found = tripUpdates.byId.get(id) ?? findRunById(network, id);
      return found && train(found.run, found.day);
    },
  };
}
