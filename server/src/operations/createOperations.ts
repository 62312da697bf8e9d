import type { Core } from '../feature';
import type { Formation } from '../network';
import { matchVehicles, type DatedRun, type Feeds, type VehicleReport } from '../realtime';
import type { Status, Suspension } from '../status';
import { createCancellations } from './cancellations/createCancellations';
import type { CutInForce } from './cancellations/fromAlerts';
import { closuresAt, meetsClosure, type Closures } from './closures';
import { createOverlay, type Overlay } from './overlay';
import { NO_TRIP_UPDATES, readTripUpdates } from './reportedTrains';
import { createRunStore } from './runStore';
import { sightingsAt, type SightingSources } from './sightings';
import { hopValues } from './stretches';
import { timedMemo } from './timedMemo';
import type { Operations, Sighting } from './types';

export function createOperations(
  core: Core,
  { feeds, status }: { feeds: Feeds; status: Status },
): Operations {
  const { network, clock } = core;
  let tripUpdates = NO_TRIP_UPDATES;
  let vehicles: readonly VehicleReport[] = [];
  let laid: { overlay: Overlay; cuts: readonly CutInForce[] } | null = null;
  let seen: SightingSources | null = null;
  let revised = { count: 0, answers: [] as readonly object[] };

  const discardOverlay = (): void => void (laid = null);
  const cancellations = createCancellations(core, feeds, discardOverlay);
  const formations = createRunStore<{ id: string }>(core, 'formation', discardOverlay);
  const closuresMemo = timedMemo((suspensions: readonly Suspension[], now) =>
    closuresAt(network, suspensions, now),
  );
  const sightingsMemo = timedMemo(sightingsAt);

  function formationOf(dated: DatedRun): Formation | null {
    return network.formationById.get(formations.get(dated)?.id ?? '') ?? dated.run.formation;
  }

  function overlay(): Overlay {
    const cuts = cancellations.currentCuts();
    if (laid?.cuts !== cuts)
      laid = { cuts, overlay: createOverlay(network, { tripUpdates, cancellations, formationOf }) };
    return laid.overlay;
  }

  function closures(): Closures {
    return closuresMemo(status.suspensions(), clock.now());
  }

  function sightings(): ReadonlyMap<string, Sighting> {
    const current = overlay();
    if (seen?.overlay !== current || seen.vehicles !== vehicles) seen = { overlay: current, vehicles };
    return sightingsMemo(seen, clock.now());
  }

  function readVehicles(): void {
    const snapshot = feeds.latest('vehiclePositions');
    if (!snapshot) return;
    const { reports, matched, unmatchedIds } = matchVehicles(network, snapshot, tripUpdates.extras);
    vehicles = reports;
    feeds.reportMatches('vehiclePositions', matched, unmatchedIds);
  }

  feeds.whenChanged('tripUpdates', (snapshot) => {
    const hadExtras = tripUpdates.extras.length > 0;
    tripUpdates = readTripUpdates(network, snapshot);
    feeds.reportMatches('tripUpdates', tripUpdates.matched, tripUpdates.unmatchedIds);
    discardOverlay();
    if (hadExtras || tripUpdates.extras.length > 0) readVehicles();
  });
  feeds.whenChanged('vehiclePositions', readVehicles);

  return {
    chores: [...cancellations.chores, formations.purge],
    revision() {
      // A new overlay always brings new sightings.
      const answers = [sightings(), closures()];
      if (answers.some((answer, index) => answer !== revised.answers[index])) {
        revised = { count: revised.count + 1, answers };
      }
      return revised.count;
    },
    train: (run, day) => overlay().train(run, day),
    trainById: (id) => overlay().trainById(id),
    alteredTrains: (day) => overlay().alteredTrains(day),
    closures: () => closures().list,
    crossesClosure: (train, fromCall, toCall) => meetsClosure(closures(), train, fromCall, toCall),
    lineState: (line) => status.stateOf(line),
    sightings,
    setCancelled: cancellations.setByOperator,
    postedRuns: () => [...cancellations.byOperator.entries(), ...formations.entries()],
    postedFor: (dated) => ({
      cancelled: hopValues(dated.run, cancellations.byOperator.get(dated)?.stretches).map(Boolean),
      formationId: formations.get(dated)?.id ?? null,
    }),
    async setFormations(tx, runs) {
      await formations.update(tx, runs, ({ changes }) => ({ id: changes[changes.length - 1].value.id }));
    },
    whenCancellationsChange: (hook) => void cancellations.hooks.push(hook),
    async trainsAsStored(tx, runs) {
      const stored = await cancellations.read(tx, runs);
      return runs.map((run, index) => overlay().trainWith(run, stored[index]));
    },
  };
}
