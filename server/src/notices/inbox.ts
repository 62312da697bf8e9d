import type { Inbox } from '@noriba/contract';
import { inboxQuerySchema, inboxSchema } from '@noriba/contract/schemas';
import { and, arrayOverlaps, eq, gt, isNull, lte, sql } from 'drizzle-orm';
import { batched } from '../coalesce';
import { noticeLog } from '../db/schema/notices';
import { DEVICE_SECURITY, UNKNOWN_DEVICE, type Device, type Devices } from '../devices';
import type { Core } from '../feature';
import type { Api } from '../http';
import { groupBy } from '../network';
import { isFor, type Recipient } from './audience';
import { noticeOf, type Entry } from './entry';

const PAGE_ROWS = 1000;

interface Period extends Recipient {
  after: number;
  through: number;
  /** The log's newest id, read in the same snapshot. */
  head: number;
}

const PERIODS = `
  select device_id as "deviceId", line_ids as "lineIds", quiet_start as "quietStart", quiet_end as "quietEnd",
    after_notice as after, through_notice as through, (select coalesce(max(id), 0) from notice_log) as head
  from subscription_periods where device_id = any($1) order by after`;

function wasFor(entry: Entry, periods: readonly Period[]): boolean {
  const inForce = periods.find(({ after, through }) => after < entry.id && entry.id <= through);
  return isFor(entry, inForce ?? { ...periods[0], lineIds: [] });
}

function createInboxReader({ db, network }: Core): (device: Device, after: number) => Promise<Inbox> {
  const { id, deviceId, lineIds } = noticeLog;
  const { placeholder } = sql;
  const upToHead = lte(id, placeholder('head'));
  const onLines = and(isNull(deviceId), arrayOverlaps(lineIds, placeholder('lineIds')));
  const lineEntries = and(onLines, gt(id, placeholder('subscribedAfter')), upToHead);
  const ownEntries = and(eq(deviceId, placeholder('deviceId')), gt(id, placeholder('after')), upToHead);
  const candidates = db.orm
    .select()
    .from(noticeLog)
    .where(lineEntries)
    .unionAll(db.orm.select().from(noticeLog).where(ownEntries))
    .orderBy(id)
    .limit(PAGE_ROWS)
    .prepare('inbox entries');
  const loadPeriods = batched(async (deviceIds: number[]) => {
    const { rows } = await db.pool.query<Period>({
      name: 'inbox periods',
      text: PERIODS,
      values: [deviceIds],
    });
    return groupBy(rows, (period) => period.deviceId);
  });

  return async (device, after) => {
    const periods = await loadPeriods(device.id);
    if (!periods) throw UNKNOWN_DEVICE;
    const [{ head }] = periods;
    // A cursor beyond the head, as after a restore from backup, is brought back so that it skips nothing.
    if (after >= head) return { notices: [], cursor: head, more: false };

    const entries = await candidates.execute({
      after,
      head,
      deviceId: device.id,
      subscribedAfter: Math.max(after, periods[0].after),
      lineIds: [...new Set(periods.flatMap((period) => period.lineIds))],
    });
    const notices = entries
      .filter((entry) => wasFor(entry, periods))
      .flatMap((entry) => noticeOf(entry, device.language, network.calendar) ?? []);
    const more = entries.length === PAGE_ROWS;
    return { notices, cursor: more ? entries[PAGE_ROWS - 1].id : head, more };
  };
}

export function inboxRoutes(api: Api, core: Core, devices: Devices): void {
  const readInbox = createInboxReader(core);
  api.get(
    '/notices',
    {
      schema: {
        summary: "The device's notices, oldest first",
        security: DEVICE_SECURITY,
        querystring: inboxQuerySchema,
        response: { 200: inboxSchema },
      },
    },
    async (request) => readInbox(await devices.authenticate(request), request.query.after),
  );
}
