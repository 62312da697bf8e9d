import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { bodyOf } from '../../support/client';
import { eventually } from '../../support/eventually';
import { untilDispatched } from '../../support/health';
import { openLive } from '../../support/live';
import { startServer } from './setUp';

const RUN = { trainNo: '1001', date: '2027-01-07' };

test("N5: a watch's changes reach its own device alone, on any server, in quiet hours too", async () => {
  const server = await startServer();
  const other = await startServer({ databaseUrl: server.databaseUrl });

  async function watcher(cancelNotice: boolean) {
    const device = await server.registerDevice({ language: 'ja' });
    await device.subscribe([], { start: '08:00', end: '09:00' });
    const ride = { ...RUN, id: randomUUID(), depStationId: 'central', arrStationId: 'cape' };
    bodyOf(await device.call('POST', '/watches', { ...ride, cancelNotice, reminderOffsetMin: null }));
    return { ...device, watchId: ride.id, live: await openLive(other.url, device) };
  }
  const [told, untold] = [await watcher(true), await watcher(false)];
  for (const cancelled of [true, false]) {
    bodyOf(await server.operator('PATCH', '/operator/runs', [{ ...RUN, cancelled }]));
    await untilDispatched(server);
  }

  for (const { live, watchId } of [told, untold]) {
    await eventually(() => live.messages.filter(({ type }) => type === 'watch')).toEqual(
      ['cancelled', 'reinstated'].map((state) => ({ type: 'watch', watchId, state })),
    );
  }
  const notices = await told.notices();
  expect(notices).toMatchObject(['cancelled', 'reinstated'].map((kind) => ({ kind, watchId: told.watchId })));
  await eventually(told.live.notices).toEqual(notices);
  expect(server.gateway.accepted).toEqual(
    notices.map((notice) => ({ notice, channelIds: [told.pushChannelId] })),
  );
  expect([await untold.notices(), untold.live.notices()]).toEqual([[], []]);
});
