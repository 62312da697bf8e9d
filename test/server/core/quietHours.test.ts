import type { QuietHours } from '@noriba/contract';
import { expect, test } from 'vitest';
import { eventually } from '../../support/eventually';
import { untilDispatched } from '../../support/health';
import { resolve, suspend } from '../../support/incidents';
import { openLive } from '../../support/live';
import { LINE, startServer } from './setUp';

const NIGHT = { start: '23:00', end: '06:00' };

async function startEvening() {
  const server = await startServer({ at: '2027-01-07T22:00:00+09:00' });

  /** Gives the way to list what the rider has been told, once all three readers agree on it. */
  async function riderWith(quietHours: QuietHours | null) {
    const device = await server.registerDevice();
    await device.subscribe([LINE], quietHours);
    const live = await openLive(server.url, device);
    return async () => {
      const inbox = await device.notices();
      await untilDispatched(server);
      expect(new Set(server.gateway.noticesFor(device.pushChannelId))).toEqual(new Set(inbox));
      await eventually(live.notices).toEqual(inbox);
      return inbox.map(
        ({ incidentId, kind, createdAt }) => `${createdAt.slice(11, 16)} ${incidentId} ${kind}`,
      );
    };
  }

  async function moveTo(dayAndTime: string) {
    await untilDispatched(server);
    server.clock.set(`2027-01-${dayAndTime}:00+09:00`);
    await server.runChores();
  }

  return { server, riderWith, moveTo };
}

test('N5: a notice written in quiet hours comes once they end, and only to those who missed it', async () => {
  const { server, riderWith, moveTo } = await startEvening();
  const awake = await riderWith(null);
  const early = await riderWith(NIGHT);
  const late = await riderWith({ start: '22:30', end: '07:30' });
  const lateToBed = await riderWith({ start: '01:00', end: '06:00' });
  await moveTo('07T23:40');
  await suspend(server, 'snow', [LINE]);

  await moveTo('08T05:59');
  expect(await early()).toEqual([]);
  for (const time of ['08T06:00', '08T06:10', '08T07:35', '09T06:00', '09T07:30']) await moveTo(time);

  expect(await awake()).toEqual(['23:40 snow disruption']);
  expect(await lateToBed()).toEqual(['23:40 snow disruption']);
  expect(await early()).toEqual(['06:00 snow disruption']);
  expect(await late()).toEqual(['07:35 snow disruption']);
  expect(await server.query('select from notice_log')).toHaveLength(3);
});

test('N5: the morning brings the newest of each open incident, and nothing of ended or known ones', async () => {
  const { server, riderWith, moveTo } = await startEvening();
  const sleeper = await riderWith(NIGHT);
  await suspend(server, 'known', [LINE]);
  await moveTo('08T02:00');
  await suspend(server, 'ended', [LINE]);
  await suspend(server, 'revised', [LINE]);
  await suspend(server, 'new', [LINE]);
  await suspend(server, 'revised', [LINE], 1);
  await resolve(server, 'ended');
  await moveTo('08T06:00');

  expect(await sleeper()).toEqual(['22:00 known disruption', '06:00 new disruption', '06:00 revised update']);
});

test('N5: quiet hours go in half hours', async () => {
  const device = await (await startServer()).registerDevice();
  await expect(device.subscribe([LINE], { start: '23:15', end: '06:00' })).rejects.toThrow(
    /400.*quietHours.start/,
  );
});
