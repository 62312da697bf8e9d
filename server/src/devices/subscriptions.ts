import type { Subscriptions } from '@noriba/contract';
import { batched } from '../coalesce';
import type { Database } from '../db';
import type { Network } from '../network';
import { quietSpanOf } from './quietHours';
import type { Device } from './types';

const UNKNOWN_LINES_KEPT = 10;

/** A few unknown ids are kept too, since the next timetable, or the next server's, may have those lines. */
function enabledLineIds(network: Network, lines: Subscriptions['lines']): string[] {
  const lastWord = new Map(lines.map(({ lineId, enabled }) => [lineId, enabled]));
  const enabled = [...lastWord.keys()].filter((lineId) => lastWord.get(lineId)).sort();
  const known = enabled.filter((lineId) => network.lineById.has(lineId));
  const unknown = enabled.filter((lineId) => !network.lineById.has(lineId));
  return [...known, ...unknown.slice(0, UNKNOWN_LINES_KEPT)];
}

// A repeat changes no row. A change keeps the old subscription if any line notice was logged under it.
const REPLACE = `
  with head as (
    select coalesce(max(id), 0) as id from notice_log where device_id is null
  ), replaced as (
    select id, after_notice, line_ids, quiet_start, quiet_end from devices
    where id = $1 and (line_ids, quiet_start, quiet_end) is distinct from ($2::text[], $3::smallint, $4::smallint)
    for no key update
  ), kept as (
    insert into past_subscriptions (device_id, after_notice, through_notice, line_ids, quiet_start, quiet_end)
    select replaced.id, after_notice, head.id, line_ids, quiet_start, quiet_end from replaced, head
    where head.id > after_notice and line_ids <> '{}'
  )
  update devices
  set line_ids = $2, quiet_start = $3, quiet_end = $4, after_notice = greatest(head.id, replaced.after_notice)
  from replaced, head where devices.id = replaced.id`;

export async function saveSubscriptions(
  db: Database,
  network: Network,
  device: Device,
  { lines, quietHours }: Subscriptions,
): Promise<void> {
  const { quietStart, quietEnd } = quietSpanOf(quietHours);
  const values = [device.id, enabledLineIds(network, lines), quietStart, quietEnd];
  await db.pool.query({ name: 'save subscriptions', text: REPLACE, values });
}

/** Counts the devices that follow any of some lines. */
export function subscriberCounter(db: Database): (lineIds: readonly string[]) => Promise<number> {
  const count = batched(async (keys: string[]) => {
    const counts = keys.map((_, index) => `count(*) filter (where line_ids && $${index + 1})`);
    const { rows } = await db.pool.query<{ counts: number[] }>(
      `select array[${counts.join()}]::int[] as counts from devices`,
      keys.map((key) => JSON.parse(key)),
    );
    return new Map(keys.map((key, index) => [key, rows[0].counts[index]]));
  });
  return async (lineIds) => (await count(JSON.stringify(lineIds))) ?? 0;
}
