import { incidentSchema, serviceStatusSchema } from '@noriba/contract/schemas';
import { Client } from 'pg';
import { expect, onTestFinished, test } from 'vitest';
import { networkOf } from '../../../test/support/gtfs';
import { openLive } from '../../../test/support/live';
import { jst, startRailway } from '../../../test/support/railway';

const PATIENCE = { timeout: 20_000 };
const parkToRiver = { lineId: 'main', state: 'partial', fromStationId: 'park', toStationId: 'river' };
const signalFault = { sections: [parkToRiver], cause: { en: 'Signal fault', ja: '信号故障' } };
const delayOn = (...lineIds: string[]) => ({
  sections: lineIds.map((lineId) => ({ lineId, state: 'delayed' })),
  cause: 'Crowding',
});

async function connectTo(databaseUrl: string) {
  const client = new Client(databaseUrl);
  await client.connect();
  onTestFinished(() => client.end());
  return client;
}

test("S1: a line's state is its worst open incident, and all of them are listed", async () => {
  const railway = await startRailway();
  await railway.putIncident('signal', { ...signalFault, occurredAt: '2027-01-06T22:52:00Z' });
  await railway.putIncident('crowd', delayOn('main', 'bay'));

  expect(serviceStatusSchema.array().parse(await railway.read('/status', 'ja'))).toMatchObject([
    {
      ...parkToRiver,
      cause: '信号故障',
      occurredAt: jst('07:52'),
      incidentId: 'signal',
      incidentIds: ['signal', 'crowd'],
      closedGaps: [1, 2],
    },
    { lineId: 'bay', state: 'delayed', fromStationId: null, incidentId: 'crowd' },
    { lineId: 'valley', state: 'normal', cause: '', occurredAt: null, incidentIds: [] },
  ]);
  await railway.resolve('signal');
  expect(await railway.statusOf('main')).toMatchObject({ state: 'delayed', incidentIds: ['crowd'] });
});

test('S1: an incident keeps its history, and stays readable for 30 days after its end', async () => {
  const railway = await startRailway();
  const id = '信号 1/2?';
  const path = `/incidents/${encodeURIComponent(id)}`;
  await railway.putIncident(id, signalFault);
  await railway.moveTo(jst('08:30'));
  await railway.putIncident(id, delayOn('main'));
  await railway.moveTo(jst('09:00'));
  await railway.resolve(id);

  await railway.moveTo('2027-02-06T08:59:00+09:00');
  expect(incidentSchema.parse(await railway.read(path))).toMatchObject({
    occurredAt: jst('08:10'),
    endedAt: jst('09:00'),
    revisions: [
      { at: jst('08:10'), kind: 'opened', sections: [parkToRiver] },
      { at: jst('08:30'), kind: 'revised', cause: 'Crowding' },
      { at: jst('09:00'), kind: 'ended' },
    ],
  });
  await railway.moveTo('2027-02-06T09:00:00+09:00');
  expect(await railway.get(path)).toMatchObject({ status: 404, body: { code: 'unknownIncident' } });
  expect((await (await connectTo(railway.databaseUrl)).query('select from incidents')).rowCount).toBe(0);
});

test('S5: arrangements appear once the operator gives them, and service never resumes by itself', async () => {
  const railway = await startRailway();
  await railway.putIncident('signal', signalFault);
  expect(await railway.statusOf('main')).toMatchObject({
    altTransport: false,
    altLines: [],
    resumeEstimate: null,
  });

  const arrangements = { altLines: ['metro:cross'], resumeEstimate: jst('09:00') };
  await railway.putIncident('signal', { ...signalFault, ...arrangements });
  await railway.moveTo(jst('10:00'));
  expect(await railway.statusOf('main')).toMatchObject({
    state: 'partial',
    altTransport: true,
    ...arrangements,
  });
});

test('N2: a notice goes out for news, and not for a repeat or new wording', async () => {
  const railway = await startRailway();
  const rider = await railway.subscriber(['main']);
  const changes: [object, string[]][] = [
    [{}, ['disruption']],
    [{}, []],
    [{ cause: 'A faulty signal' }, []],
    [{ sections: [{ ...parkToRiver, fromStationId: 'river', toStationId: 'park' }] }, []],
    [{ sections: [{ ...parkToRiver, toStationId: 'hill' }] }, ['update']],
    [{ sections: [{ lineId: 'main', state: 'suspended' }] }, ['update']],
    [{ resumeEstimate: jst('09:00') }, ['update']],
    [{ resumeEstimate: '2027-01-07T00:00:00Z' }, []],
    [{ altLines: ['metro:cross', 'bay'] }, ['update']],
    [{ altLines: ['bay', 'metro:cross'] }, []],
  ];
  const incident = { ...signalFault };
  const sent: string[] = [];
  for (const [change, kinds] of changes) {
    await railway.putIncident('signal', Object.assign(incident, change));
    sent.push(...kinds);
    expect(await rider.kinds(), JSON.stringify(change)).toEqual(sent);
  }
  await railway.resolve('signal');
  await railway.resolve('signal');
  expect(await rider.kinds()).toEqual([...sent, 'allClear']);
});

test('N3: an incident is one tray entry, and its later notices go to every line that it has touched', async () => {
  const railway = await startRailway();
  const [both, bay, valley] = await Promise.all(
    [['main', 'bay'], ['bay'], ['valley']].map((lineIds) => railway.subscriber(lineIds)),
  );
  await railway.putIncident('crowd', delayOn('main', 'bay'));
  expect(await railway.putIncident('crowd', delayOn('main'))).toMatchObject({
    subscribers: 2,
    source: 'operator',
  });
  await railway.putIncident('signal', signalFault);
  await railway.resolve('crowd');

  const keys = (await both.notices()).map(({ collapseKey }) => collapseKey);
  expect(keys.map((key) => key === keys[0])).toEqual([true, true, false, true]);
  expect(await bay.kinds()).toEqual(['disruption', 'update', 'allClear']);
  expect((await bay.notices())[1].body).toContain('This no longer affects Bay Line.');
  expect(await valley.kinds()).toEqual([]);
  expect((await railway.operator('GET', '/operator/incidents')).body).toMatchObject([
    { id: 'signal', subscribers: 1 },
  ]);
});

test('a wrong incident is refused with its cause, and changes nothing', async () => {
  const railway = await startRailway();
  const section = (change: object) => ({ sections: [{ ...parkToRiver, ...change }] });
  const mistakes: [object, number, RegExp][] = [
    [{ sections: [] }, 400, /sections/],
    [{ resumeEstimate: '09:00' }, 400, /resumeEstimate/],
    [{ occurredAt: '0001-01-01T00:00:00Z' }, 400, /occurredAt/],
    [section({ lineId: 'nowhere' }), 404, /nowhere/],
    [section({ toStationId: 'nowhere' }), 404, /nowhere/],
    [{ altLines: ['nowhere'] }, 404, /nowhere/],
    [section({ lineId: 'metro:cross' }), 422, /own rail lines/],
    [section({ toStationId: 'harbor' }), 422, /Harbor is not a station of Main Line/],
    [section({ toStationId: undefined }), 422, /two different stations/],
    [section({ toStationId: 'park' }), 422, /two different stations/],
  ];
  for (const [mistake, status, message] of mistakes) {
    const answer = await railway.operator('PUT', '/operator/incidents/signal', {
      ...signalFault,
      ...mistake,
    });
    expect(answer).toMatchObject({ status, body: { message: expect.stringMatching(message) } });
  }
  expect((await railway.call('PUT', '/operator/incidents/signal', signalFault)).status).toBe(401);
  expect((await railway.operator('POST', '/operator/incidents/signal/resolve')).status).toBe(404);
  expect((await railway.statusOf('main')).state).toBe('normal');
});

test('revisions that reach two servers at once are all kept, and both tell their open apps', async () => {
  const first = await startRailway();
  const second = await startRailway({ databaseUrl: first.databaseUrl });
  const rider = await first.subscriber(['main']);
  const live = await openLive(second.url, { language: 'ja' });
  onTestFinished(live.close);

  const estimates = Array.from({ length: 12 }, (_, turn) => jst(`09:${10 + turn}`));
  await Promise.all(
    estimates.map((resumeEstimate, turn) =>
      [first, second][turn % 2].putIncident('signal', { ...signalFault, resumeEstimate }),
    ),
  );

  for (const server of [first, second]) {
    await expect
      .poll(async () => (await server.read('/incidents/signal')).revisions.length, PATIENCE)
      .toBe(12);
  }
  const { revisions, resumeEstimate } = incidentSchema.parse(await first.read('/incidents/signal'));
  expect(revisions.map((revision) => revision.resumeEstimate).sort()).toEqual(estimates);
  expect(await second.read('/status')).toEqual(await first.read('/status'));
  expect(await rider.kinds()).toEqual(['disruption', ...new Array(11).fill('update')]);
  expect((await rider.notices())[11].body).toContain(`about ${resumeEstimate!.slice(12, 16)}`);
  await expect
    .poll(() => live.statuses().at(-1), PATIENCE)
    .toMatchObject({ cause: '信号故障', resumeEstimate });
  expect(new Set(live.statuses().map(({ lineId }) => lineId))).toEqual(new Set(['main']));
});

test('public reads are answered while the tables are locked', async () => {
  const railway = await startRailway();
  await railway.putIncident('signal', signalFault);
  await (await connectTo(railway.databaseUrl)).query('begin; lock table incidents, feeds');

  expect((await railway.statusOf('main')).state).toBe('partial');
  expect((await railway.read('/incidents/signal')).cause).toBe('Signal fault');
  expect((await railway.get('/incidents/other')).status).toBe(404);
  expect(await railway.read('/advisories')).toEqual([]);
});

test('an incident survives a timetable revision that drops its lines and stations', async () => {
  const before = await startRailway();
  const rider = await before.subscriber(['main', 'bay']);
  await before.putIncident('signal', { ...signalFault, altLines: ['metro:cross'] });
  await before.putIncident('crowd', delayOn('bay'));

  const network = await networkOf({
    trips: [{ id: 't', route: 'main', calls: 'central 9:00, park 9:05, cape 9:20' }],
  });
  const after = await startRailway({ network, databaseUrl: before.databaseUrl });
  expect(await after.read('/status')).toMatchObject([
    { state: 'partial', fromStationId: null, altLines: [] },
  ]);
  expect(await after.read('/incidents/crowd')).toMatchObject({ sections: [], cause: 'Crowding' });
  expect(await after.read('/boards?stationId=park')).toHaveLength(3);
  await after.resolve('signal');
  await after.resolve('crowd');
  expect((await rider.notices()).slice(2).map(({ title }) => title)).toEqual([
    'Main: Back to normal',
    'Small Railway: One disruption is over',
  ]);
});
