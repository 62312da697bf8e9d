import { SECOND_MS } from '@noriba/contract';
import { sql } from 'drizzle-orm';
import type { Database, Transaction } from '../../db';
import { alertCuts, type AlertCut } from '../../db/schema/runs';
import type { Chore, Core } from '../../feature';
import type { Day, Run } from '../../network';
import type { DatedRun, Feeds } from '../../realtime';
import { serviceCutsOf } from '../../status';
import { readTripUpdates } from '../reportedTrains';
import { createRunStore, type RunStore } from '../runStore';
import { timedMemo } from '../timedMemo';
import type { CancellationHook, RunChanges } from '../types';
import { cancelsAnything, reviseCancellation, type Cancellation } from './cancellation';
import { cancellationFromCuts, cutsInForce, storableCut, type CutInForce } from './fromAlerts';
import { cancellationFromReports } from './fromTripUpdates';

const CUTS_TOPIC = 'alertCuts';

/** Keeps the word of the operator, the trip updates and the alerts apart, so that none undoes another's. */
export interface Cancellations {
  /** Another array whenever an alert that cancels trains begins, changes or ends. */
  currentCuts(): readonly CutInForce[];
  of(run: DatedRun): Cancellation[];
  byOperator: Pick<RunStore<Cancellation>, 'get' | 'entries'>;
  runsAffected(day: Day): Run[];
  read(tx: Transaction, runs: readonly DatedRun[]): Promise<Cancellation[][]>;
  setByOperator(tx: Transaction, runs: readonly RunChanges<boolean>[]): Promise<void>;
  hooks: CancellationHook[];
  chores: Chore[];
}

export function createCancellations(core: Core, feeds: Feeds, onChange: () => void): Cancellations {
  const { network, db, clock } = core;
  const { calendar } = network;
  const operatorStore = createRunStore<Cancellation>(core, 'operatorCancellation', onChange);
  const feedStore = createRunStore<Cancellation>(core, 'feedCancellation', onChange);
  const hooks: CancellationHook[] = [];
  const cutsAt = timedMemo((cuts: readonly AlertCut[], now) => cutsInForce(network, cuts, now));
  let heldCuts: readonly AlertCut[] = [];
  let announcedCuts: readonly CutInForce[] | null = null;

  const currentCuts = (): readonly CutInForce[] => cutsAt(heldCuts, clock.now());

  async function runHooks(tx: Transaction, runs: readonly DatedRun[] | null): Promise<void> {
    if (runs?.length !== 0) for (const hook of hooks) await hook(tx, runs);
  }

  async function readCuts({ orm }: Database | Transaction): Promise<AlertCut[]> {
    // Once the alerts feed is switched off, nothing would ever end its last cuts.
    if (!feeds.isConfigured('alerts')) return [];
    const [row] = await orm.select().from(alertCuts);
    return row?.cuts ?? [];
  }

  db.follow(CUTS_TOPIC, async () => {
    heldCuts = await readCuts(db);
  });

  feeds.whenStoring('alerts', async (tx, snapshot) => {
    const cuts = serviceCutsOf(network, snapshot).map(storableCut);
    const { rowCount } = await tx.orm
      .insert(alertCuts)
      .values({ cuts })
      .onConflictDoUpdate({
        target: alertCuts.only,
        set: { cuts },
        setWhere: sql`${alertCuts.cuts} <> excluded.cuts`,
      });
    if (!rowCount) return;
    tx.announce(CUTS_TOPIC);
    await runHooks(tx, null);
  });

  feeds.whenStoring('tripUpdates', async (tx, snapshot) => {
    const changed = await feedStore.update(
      tx,
      readTripUpdates(network, snapshot).timetabled,
      (train, stored) => cancellationFromReports(calendar, train, stored, snapshot.producedAt),
    );
    await runHooks(tx, changed);
  });

  const followAlertPeriods: Chore = {
    name: 'follow the periods of cancelling alerts',
    everyMs: SECOND_MS,
    async run() {
      const cuts = currentCuts();
      if (cuts === announcedCuts) return;
      await db.transaction((tx) => runHooks(tx, null));
      announcedCuts = cuts;
    },
  };

  return {
    currentCuts,
    hooks,
    chores: [followAlertPeriods, operatorStore.purge, feedStore.purge],
    byOperator: operatorStore,
    of: (run) =>
      [operatorStore.get(run), feedStore.get(run), cancellationFromCuts(calendar, currentCuts(), run)].filter(
        cancelsAnything,
      ),
    runsAffected(day) {
      const cuts = currentCuts();
      const isCut = (run: Run): boolean =>
        calendar.runsOn(run.service, day) &&
        cancelsAnything(cancellationFromCuts(calendar, cuts, { run, day }));
      return [...operatorStore.entries(), ...feedStore.entries()]
        .filter((entry) => entry.day === day && cancelsAnything(entry.fact))
        .map(({ run }) => run)
        .concat(cuts.length > 0 ? network.runs.filter(isCut) : []);
    },
    async read(tx, runs) {
      const byOperator = await operatorStore.read(tx, runs);
      const byFeed = await feedStore.read(tx, runs);
      const cuts = cutsInForce(network, await readCuts(tx), clock.now()).value;
      return runs.map((run, index) =>
        [byOperator[index], byFeed[index], cancellationFromCuts(calendar, cuts, run)].filter(cancelsAnything),
      );
    },
    async setByOperator(tx, runs) {
      const changed = await operatorStore.update(tx, runs, ({ run, changes }, stored) =>
        reviseCancellation(run, stored, changes),
      );
      await runHooks(tx, changed);
    },
  };
}
