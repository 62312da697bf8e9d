import type { Notice } from '@noriba/contract';
import { expect, test } from 'vitest';
import { bodyOf, type TestDevice } from '../support/client';
import { eventually } from '../support/eventually';
import { untilDispatched } from '../support/health';
import { lineIdsOf, resolve, suspend } from '../support/incidents';
import { openLive } from '../support/live';
import { startRig } from './support/rig';

const REVISIONS = 50;
const OTHER_INCIDENTS = 40;

async function pollInbox(device: TestDevice, isOver: () => boolean): Promise<Notice[]> {
  const notices: Notice[] = [];
  for (let cursor = 0, isLast = false; !isLast;) {
    isLast = isOver();
    const inbox = bodyOf(await device.call('GET', `/notices?after=${cursor}`));
    notices.push(...inbox.notices);
    cursor = inbox.cursor;
  }
  return notices;
}

/** A tray in which whatever arrives replaces its entry, with none of the phone's own care for order. */
function trayOf(notices: readonly Notice[]): Map<string, Notice> {
  return new Map(notices.map((notice) => [notice.collapseKey, notice]));
}

test('Fault 5: under a burst of revisions and incidents no cursor skips, and the tray ends newest', async () => {
  const { gateway, startServer, deliveries } = await startRig();
  const servers = await Promise.all([startServer(), startServer()]);
  const [line, otherLine] = await lineIdsOf(servers[0]);
  const bystander = await servers[0].registerDevice();
  await bystander.subscribe([otherLine]);
  let isOver = false;
  const riders = await Promise.all(
    servers.map(async (server) => {
      const device = await server.registerDevice();
      await device.subscribe([line]);
      return { device, live: await openLive(server.url, device), polled: pollInbox(device, () => isOver) };
    }),
  );

  async function reviseAgainAndAgain(): Promise<void> {
    for (let revision = 0; revision <= REVISIONS; revision++) {
      await suspend(servers[revision % 2], 'revised', [line], revision);
    }
  }
  async function openAndEnd(index: number): Promise<void> {
    await suspend(servers[index % 2], `other-${index}`, [line]);
    await resolve(servers[(index + 1) % 2], `other-${index}`);
  }
  const others = Array.from({ length: OTHER_INCIDENTS }, (_, index) => openAndEnd(index));
  await Promise.all([reviseAgainAndAgain(), ...others]).finally(() => (isOver = true));
  await untilDispatched(servers[0]);

  const logged = await riders[0].device.notices();
  expect(logged).toHaveLength(1 + REVISIONS + 2 * OTHER_INCIDENTS);
  expect(trayOf(logged).get('incident:revised')?.body).toContain(`:${REVISIONS}`);
  for (const { device, live, polled } of riders) {
    expect(await polled).toEqual(logged);
    await eventually(() => live.notices()).toEqual(logged);
    const pushed = gateway.noticesFor(device.pushChannelId);
    expect(trayOf(pushed)).toEqual(trayOf(logged));
    expect(new Set(pushed.map(({ id }) => id)).size).toBe(pushed.length);
  }
  expect(await bystander.notices()).toEqual([]);
  expect(deliveries().has(bystander.pushChannelId)).toBe(false);
});
