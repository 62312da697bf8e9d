import type { IncidentInput } from '@noriba/contract';
import pg from 'pg';
import { test as base, expect, type Phone, type TestStack } from '../support';
import { riderOf, type Rider } from './rider';

export { expect };

export const test = base.extend<{ rider: Rider }>({
  rider: ({ page, stack, language }, use) => use(riderOf(page, stack, language)),
});

export const SIGNAL_FAULT: IncidentInput = {
  sections: [{ lineId: 'main', state: 'partial', fromStationId: 'sakuradai', toStationId: 'takamine' }],
  cause: { en: 'Signal fault', ja: '信号故障' },
  occurredAt: '2027-01-07T07:52:00+09:00',
};

/** The number that an SQL query counts in the server's database. */
export async function countOf({ databaseUrl }: TestStack, rows: string): Promise<number> {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  const result = await client.query(`select count(*)::int from ${rows}`).finally(() => client.end());
  return result.rows[0].count;
}

export function subscriptionCount(stack: TestStack): Promise<number> {
  return countOf(stack, 'devices, unnest(line_ids)');
}

/** A new rider's first alert, from Top: four taps. It resolves once the server has it. */
export async function subscribeFromTop(rider: Rider, phone: Phone, stack: TestStack, lineId: string) {
  await rider.tap(rider.words.top.firstRun.title);
  await rider.control('switch', rider.line(lineId)).click();
  await rider.tap(rider.words.common.save);
  await phone.allowNotifications();
  await expect.poll(() => subscriptionCount(stack)).toBe(1);
}

export async function openStation(rider: Rider, stationId: string) {
  await rider.tab('More');
  await rider.tap(rider.words.more.stations);
  await rider.findStation(stationId);
}

export async function returnToTop(rider: Rider) {
  const back = rider.control('button', rider.words.common.back);
  const top = rider.control('tab', rider.words.common.tab.Top);
  while (
    await back
      .or(top)
      .waitFor()
      .then(() => back.isVisible())
  )
    await back.click();
  await top.click();
}
