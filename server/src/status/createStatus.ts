import { HOUR_MS, SECOND_MS } from '@noriba/contract';
import { lockWrites } from '../db';
import type { Devices } from '../devices';
import type { Core } from '../feature';
import type { Notices } from '../notices';
import type { Feeds } from '../realtime';
import { createAdvisoryBoard } from './advisoryBoard';
import { readAlerts } from './alerts/readAlerts';
import { followAlerts } from './followAlerts';
import { createIncidentStore } from './incidentStore';
import { operatorRoutes } from './operatorRoutes';
import { publicRoutes } from './publicRoutes';
import { createStatusBoard } from './statusBoard';
import type { Status } from './types';

interface Parts {
  feeds: Feeds;
  devices: Devices;
  notices: Notices;
}

export function createStatus(core: Core, { feeds, devices, notices }: Parts): Status {
  const { network, clock, db } = core;
  const board = createStatusBoard(core, feeds, notices);
  const store = createIncidentStore(core, notices, board.show);
  const advisories = createAdvisoryBoard(core, feeds);

  feeds.whenStoring('alerts', async (tx, snapshot) => {
    // The clock is read under the lock, so that no writer reopens what a later time has ended.
    await lockWrites(tx);
    await store.commit(tx, followAlerts(network, snapshot, clock.now()));
  });
  feeds.whenChanged('alerts', (snapshot) => {
    const { alerts, unmatchedIds } = readAlerts(network, snapshot);
    feeds.reportMatches('alerts', alerts.length, unmatchedIds);
  });

  /** Periods begin and end between polls, and also while the feed is down. */
  async function followPeriods(): Promise<void> {
    const snapshot = feeds.latest('alerts');
    if (!snapshot || !store.wouldChange(followAlerts(network, snapshot, clock.now()))) return;
    await db.transaction(async (tx) => {
      await lockWrites(tx);
      if (!(await feeds.isCurrent(tx, 'alerts', snapshot))) return;
      await store.commit(tx, followAlerts(network, snapshot, clock.now()));
    });
  }

  return {
    suspensions: board.suspensions,
    stateOf: board.stateOf,
    routes(api): void {
      publicRoutes(api, network, { statuses: board.current, advisories, incident: store.find });
      operatorRoutes(api, core, store, devices);
    },
    chores: [
      { name: 'follow alert periods', everyMs: SECOND_MS, run: followPeriods },
      {
        name: 'tell of stale statuses',
        everyMs: SECOND_MS,
        everywhere: true,
        run: () => void board.current(),
      },
      { name: 'purge incidents', everyMs: HOUR_MS, run: store.purge },
    ],
  };
}
