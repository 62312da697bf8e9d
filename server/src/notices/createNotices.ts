import { HOUR_MS, SECOND_MS } from '@noriba/contract';
import type { Transaction } from '../db';
import { HALF_HOURS_A_DAY, wallHalfHours, type Devices } from '../devices';
import type { Core } from '../feature';
import type { Entry, NewEntry } from './entry';
import { createDispatch } from './gateway/createDispatch';
import { inboxRoutes } from './inbox';
import { createLive } from './live/createLive';
import { appendToLog, pruneLog } from './log';
import { holdForQuietHours, repeatAfterQuietHours } from './quietRepeats';
import type { GatewaySettings, Notices } from './types';

export function createNotices(core: Core, parts: { devices: Devices; gateway?: GatewaySettings }): Notices {
  const { db, clock, network } = core;
  const live = createLive(core, parts.devices);
  const dispatch = parts.gateway && createDispatch(core, parts.gateway);

  async function publish(tx: Transaction, additions: readonly NewEntry[]): Promise<Entry[]> {
    const entries = await appendToLog(tx, additions);
    await dispatch?.enqueue(tx, entries);
    return entries;
  }

  return {
    async publishLineNotice(tx, { kind, incidentId, lineIds, text }): Promise<void> {
      const now = clock.now();
      const writtenAt = wallHalfHours(network.calendar, now);
      const [entry] = await publish(tx, [
        {
          kind,
          text,
          incidentId,
          lineIds: [...lineIds],
          collapseKey: `incident:${incidentId}`,
          createdAt: new Date(now),
          halfHour: writtenAt % HALF_HOURS_A_DAY,
        },
      ]);
      await holdForQuietHours(tx, incidentId, entry, writtenAt);
    },
    async publishWatchChanges(tx, changes): Promise<void> {
      const createdAt = new Date(clock.now());
      const additions = changes.map(({ deviceId, watchId, state, notice }) => ({
        kind: notice?.kind,
        text: notice?.text,
        deviceId,
        watchId,
        watchState: state,
        collapseKey: `watch:${watchId}`,
        createdAt,
      }));
      await publish(tx, additions);
    },
    broadcastStatus: live.broadcastStatus,
    routes(api): void {
      inboxRoutes(api, core, parts.devices);
      live.routes(api);
    },
    chores: [
      {
        name: 'repeat after quiet hours',
        everyMs: 10 * SECOND_MS,
        run: () => repeatAfterQuietHours(core, publish),
      },
      { name: 'prune the notice log', everyMs: HOUR_MS, run: () => pruneLog(db, clock.now()) },
      ...(dispatch ? [dispatch.chore] : []),
    ],
    health: async () => ({
      liveSockets: live.count(),
      dispatch: { configured: Boolean(dispatch), backlog: 0, failure: null, ...(await dispatch?.health()) },
    }),
    start: async () => dispatch?.start(),
    async stop(): Promise<void> {
      await live.stop();
      await dispatch?.stop();
    },
  };
}
