import { expect, onTestFinished, test } from 'vitest';
import { smallNetwork } from '../../../test/support/gtfs';
import { openLive } from '../../../test/support/live';
import { jst, startRailway } from '../../../test/support/railway';
import { alertEntity, type AlertFields } from '../../../test/support/realtime';
import { startTestServer } from '../../../test/support/server';

const wind = (fields: Partial<AlertFields> = {}, id = 'wind') =>
  alertEntity(id, {
    effect: 'NO_SERVICE',
    on: [{ routeId: 'bay-local' }],
    header: { en: 'Strong wind', ja: '強風' },
    ...fields,
  });

test('S3: an incident ends when a fresh feed omits its alert, and opens afresh if the alert comes back', async () => {
  const railway = await startRailway();
  const rider = await railway.subscriber(['bay']);
  await railway.publish('alerts', [wind()]);
  await railway.moveTo(jst('08:12'));
  await railway.publish('alerts', [wind({ header: 'Gales' })]);
  expect(await railway.statusOf('bay')).toMatchObject({
    state: 'suspended',
    cause: 'Gales',
    occurredAt: jst('08:10'),
  });

  await railway.publish('alerts', []);
  expect((await railway.statusOf('bay')).state).toBe('normal');
  await railway.publish('alerts', [wind()]);
  expect(await railway.read('/incidents/wind')).toMatchObject({ occurredAt: jst('08:12'), endedAt: null });
  expect(await rider.kinds()).toEqual(['disruption', 'allClear', 'disruption']);
});

test('S2, S3: a coming period is an advisory, and periods begin and end with time alone', async () => {
  const railway = await startRailway();
  const rider = await railway.subscriber(['bay']);
  const periods = [{ start: jst('11:00') }, { start: jst('09:00'), end: jst('10:00') }];
  await railway.publish('alerts', [wind({ periods })]);
  railway.host.serve('alerts', Buffer.alloc(0));
  expect(await railway.read('/advisories', 'ja')).toMatchObject([
    { lineIds: ['bay'], title: '強風', startsAt: jst('09:00'), endsAt: jst('10:00') },
  ]);
  expect(await rider.kinds()).toEqual([]);

  await railway.moveTo(jst('09:01'));
  expect(await railway.statusOf('bay')).toMatchObject({ state: 'suspended', occurredAt: jst('09:00') });
  expect(await railway.read('/advisories')).toEqual([]);

  await railway.moveTo(jst('10:00'));
  expect(await railway.read('/advisories')).toMatchObject([{ startsAt: jst('11:00'), endsAt: null }]);
  expect(await rider.kinds()).toEqual(['disruption', 'allClear']);
});

test('S4: statuses go stale after 10 minutes without a fresh feed, and keep known disruptions', async () => {
  const railway = await startRailway();
  await railway.publish('alerts', [wind()]);
  const live = await openLive(railway.url, {});
  onTestFinished(live.close);
  await railway.moveTo(jst('08:19:59'));
  expect((await railway.statusOf('main')).stale).toBe(false);

  await railway.moveTo(jst('08:20'));
  expect(await railway.statusOf('bay')).toMatchObject({
    stale: true,
    state: 'suspended',
    updatedAt: jst('08:10'),
  });
  await railway.publish('alerts', [wind()]);
  await expect
    .poll(() => live.statuses().map(({ stale }) => stale), { timeout: 20_000 })
    .toEqual([true, true, true, false, false, false]);
});

test('S4: a source that never answers makes statuses stale, and having no source does not', async () => {
  const withoutSource = await startTestServer({ network: await smallNetwork() });
  onTestFinished(withoutSource.close);
  for (const [server, stale] of [
    [await startRailway(), true],
    [withoutSource, false],
  ] as const) {
    server.clock.set(Date.parse(jst('08:21')));
    expect((await server.get('/status')).body[0].stale).toBe(stale);
  }
});

test("S5: what the operator adds to a feed's incident outlasts polls, and ends with the incident", async () => {
  const railway = await startRailway();
  await railway.publish('alerts', [wind()]);
  const [{ id, sections, cause, source }] = (await railway.operator('GET', '/operator/incidents')).body;
  const arrangements = { altLines: ['metro:cross'], resumeEstimate: jst('09:00') };
  await railway.putIncident(id, { sections, cause, ...arrangements });
  await railway.moveTo(jst('08:11'));
  await railway.publish('alerts', [wind({ on: [{ stopId: 'market' }, { stopId: 'harbor' }] })]);

  expect(source).toBe('feed');
  expect(await railway.read('/incidents/wind', 'ja')).toMatchObject({
    ...arrangements,
    cause: '強風',
    sections: [{ state: 'partial' }],
  });
  await railway.publish('alerts', []);
  await railway.publish('alerts', [wind()]);
  expect(await railway.statusOf('bay')).toMatchObject({ altLines: [], resumeEstimate: null });
});

test("the operator's word on a feed's incident stands until the feed's own word changes", async () => {
  const railway = await startRailway();
  await railway.putIncident('own', { sections: [{ lineId: 'main', state: 'delayed' }], cause: 'Crowding' });
  await railway.publish('alerts', [wind()]);
  await railway.putIncident('wind', {
    sections: [{ lineId: 'bay', state: 'delayed' }],
    cause: 'Easing wind',
  });
  await railway.publish('alerts', [wind({ description: 'Take care' })]);
  expect(await railway.statusOf('bay')).toMatchObject({ state: 'delayed', cause: 'Easing wind' });

  await railway.resolve('wind');
  await railway.publish('alerts', [wind({ header: 'Gales' })]);
  expect((await railway.statusOf('bay')).state).toBe('normal');
  await railway.publish('alerts', [wind({ effect: 'SIGNIFICANT_DELAYS' })]);
  expect((await railway.statusOf('bay')).state).toBe('delayed');
  expect((await railway.statusOf('main')).incidentIds).toEqual(['own']);
});

test('N3: alerts that share an entity id are separate incidents, each with a steady id', async () => {
  const railway = await startRailway();
  const [bay, valley] = [await railway.subscriber(['bay']), await railway.subscriber(['valley'])];
  const snow = wind({ on: [{ routeId: 'valley-local' }], header: 'Snow' });
  for (const alerts of [[wind()], [snow, wind()], [wind(), wind(), snow], [snow]])
    await railway.publish('alerts', alerts);

  expect(await bay.kinds()).toEqual(['disruption', 'allClear']);
  expect(await valley.kinds()).toEqual(['disruption']);
  expect(await railway.statusOf('valley')).toMatchObject({ state: 'suspended', cause: 'Snow' });
});

test('N2: when one alert takes the place of another, the all-clear does not say "normal"', async () => {
  const railway = await startRailway();
  const rider = await railway.subscriber(['bay']);
  await railway.publish('alerts', [wind()]);
  await railway.publish('alerts', [wind({ effect: 'SIGNIFICANT_DELAYS' }, 'aftermath')]);
  expect((await rider.notices()).map(({ title }) => title)).toEqual([
    'Bay Line: Suspended',
    'Bay Line: One disruption is over',
    'Bay Line: Delayed',
  ]);
});

test('an alert whose id or text cannot be stored as it is still opens a readable incident', async () => {
  const railway = await startRailway();
  await railway.publish(
    'alerts',
    ['', '..', 'a\0b', 'x'.repeat(5000)].map((id) => wind({ header: 'Wi\0nd' }, id)),
  );
  const { incidentIds } = await railway.statusOf('bay');
  expect(incidentIds).toHaveLength(4);
  for (const id of incidentIds) expect((await railway.read(`/incidents/${id}`)).cause).toBe('Wind');
});
