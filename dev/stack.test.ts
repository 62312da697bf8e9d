import { once } from 'node:events';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@noriba/contract';
import { describe, expect, onTestFinished, test } from 'vitest';
import { WebSocket } from 'ws';
import { startTestStack, TEST_TIME, type TestStack, type TestStackOptions } from '../test/support/devStack';
import { eventually } from '../test/support/eventually';
import { networkOf, smallNetwork } from '../test/support/gtfs';

const TODAY = '2027-01-07';
const BLOCKAGE = {
  sections: [{ lineId: 'main', state: 'partial' as const, fromStationId: 'river', toStationId: 'hill' }],
  cause: 'A <b>fallen</b> tree',
};

async function start(options?: TestStackOptions) {
  const stack = await startTestStack({ network: await smallNetwork(), ...options });
  onTestFinished(async () => {
    await stack.close();
    expect(stack.loggedErrors).toEqual([]);
  });
  return stack;
}

const positions = async (stack: TestStack, lineId = 'main') =>
  (await stack.get(`/positions?lineId=${lineId}`)).body;
const position = async (stack: TestStack, trainNo: string) =>
  (await positions(stack)).find((train) => train.trainNo === trainNo);
const expresses = async (stack: TestStack, date: string) =>
  (await stack.get(`/express?dep=central&arr=cape&at=${date}T09:00:00%2B09:00`)).body;

describe('the scenario', () => {
  test('on the bundled network, status, positions, boards and detours tell one story', async () => {
    const stack = await start({ network: undefined, scenario: true });
    const statuses = (await stack.get('/status', { 'accept-language': 'ja' })).body;
    expect(statuses.filter(({ state, stale }) => state !== 'normal' || stale)).toMatchObject([
      {
        lineId: 'main',
        state: 'partial',
        fromStationId: 'sakuradai',
        toStationId: 'takamine',
        cause: '信号故障',
        occurredAt: `${TODAY}T07:52:00+09:00`,
        resumeEstimate: `${TODAY}T09:00:00+09:00`,
        altLines: ['metro:tozai', 'nagisa:nagisa'],
      },
      { lineId: 'minato', state: 'delayed', cause: '混雑' },
    ]);
    expect((await stack.get('/incidents/signal-fault')).body.revisions).toHaveLength(2);
    expect((await stack.get('/advisories')).body).toHaveLength(2);

    const inside = ['fujigaoka', 'kusunoki', 'nishi-takamine'];
    const caught = (await positions(stack)).filter((train) =>
      inside.includes(train.atStationId ?? train.betweenTo),
    );
    expect(caught).not.toEqual([]);
    for (const train of caught) expect(train.delayMin).toBeGreaterThan(45);
    const crowded = await positions(stack, 'minato');
    expect(crowded.filter(({ delayMin }) => delayMin >= 4).length).toBeGreaterThan(crowded.length * 0.8);

    const board = (await stack.get('/boards?stationId=sakuradai')).body;
    expect(board.filter(({ suspended }) => suspended).map(({ direction }) => direction)).toEqual(
      Array(3).fill('main:down'),
    );
    expect((await stack.get('/detour?from=sakuradai&to=takamine')).body).not.toEqual([]);
    const { feeds } = (await stack.operator('GET', '/operator/health')).body;
    expect(Object.values(feeds)).toMatchObject(Array(3).fill({ ok: true, unmatched: 0 }));
  });

  test('on another network, it closes the middle of the longest line and delays the next', async () => {
    const stack = await start({ scenario: true });
    expect((await stack.get('/status')).body).toMatchObject([
      { lineId: 'main', state: 'partial', fromStationId: 'junction', toStationId: 'hill' },
      { lineId: 'bay', state: 'delayed' },
      { lineId: 'valley', state: 'normal' },
    ]);
  });

  test('a network of buses alone runs without one', async () => {
    const network = await networkOf({
      trips: [{ id: 't', route: 'bus', calls: 'a 8:00, b 8:30' }],
      routes: { bus: { route_type: 3 } },
    });
    const stack = await start({ network, scenario: true });
    expect((await stack.operator('GET', '/operator/incidents')).body).toEqual([]);
  });
});

describe('the simulated railway', () => {
  test('a train moves with the clock, waits before a suspension, and is on time again after it', async () => {
    const stack = await start();
    expect(await position(stack, 'M0800D')).toMatchObject({
      betweenFrom: 'junction',
      betweenTo: 'river',
      delayMin: 0,
      cars: 4,
    });
    await stack.putIncident('tree', { ...BLOCKAGE, resumeEstimate: `${TODAY}T09:00:00+09:00` });
    await stack.clock.advance(8 * MINUTE_MS);
    expect(await position(stack, 'M0800D')).toMatchObject({ atStationId: 'river', delayMin: 45 });
    await stack.resolveIncident('tree');
    expect(await position(stack, 'M0800D')).toMatchObject({ betweenFrom: 'hill', delayMin: 0 });
  });

  test('E6: a suspension cancels no limited express', async () => {
    const stack = await start();
    await stack.putIncident('tree', BLOCKAGE);
    await stack.clock.advance(45 * MINUTE_MS);
    expect((await expresses(stack, TODAY))[0]).toMatchObject({
      trainNo: '1001',
      cancelled: false,
      crossesSuspension: true,
    });
  });

  test('a cancelled train does not run, and a reinstated one runs with the stock and delay that it was given', async () => {
    const stack = await start({ at: `${TODAY}T09:07:00+09:00` });
    const train = { trainNo: '1001', date: TODAY };
    await stack.patchRuns({ ...train, cancelled: true });
    expect(await position(stack, '1001')).toBeUndefined();
    await stack.patchRuns({ ...train, cancelled: false, formationId: 'lounge' });
    await stack.delayTrain(train, 7);
    expect(await position(stack, '1001')).toMatchObject({ cars: 8, delayMin: 7 });
  });

  test('seats cover both windows and follow the clock, and what was set by hand stays', async () => {
    const stack = await start();
    const seatsOn = async (date: string) => (await expresses(stack, date)).map(({ seatState }) => seatState);
    const known = expect.any(String);
    expect(await seatsOn('2027-01-21')).toEqual([known, known, known, known]);
    expect(await seatsOn('2027-02-07')).toEqual([known]);

    const dates = ['2027-01-20', '2027-01-25'];
    const byHand = ['1001', '3001', '1003', '1005'].map((trainNo) => ({
      trainNo,
      seatState: 'full' as const,
    }));
    await stack.patchRuns(
      ...dates.flatMap((date) => byHand.map((fact) => ({ ...fact, date, formationId: 'classic' }))),
    );
    for (const step of [HOUR_MS, 12 * DAY_MS, -DAY_MS]) {
      await stack.clock.advance(step);
      expect(await seatsOn('2027-01-21')).not.toContain(null);
    }
    expect(await seatsOn('2027-01-30')).toEqual([known, known, known, known]);
    for (const date of dates) {
      expect(await expresses(stack, date)).toMatchObject(
        byHand.map((fact) => ({ ...fact, facilities: ['vending'] })),
      );
    }
  });
});

describe('the stand-in host', () => {
  async function listen(stack: TestStack, channelId: string) {
    const socket = new WebSocket(`${stack.standInUrl}/channel?id=${channelId}`);
    const messages = [];
    socket.on('message', (data) => messages.push(JSON.parse(String(data))));
    await once(socket, 'open');
    return { messages, kinds: () => messages.map(({ type, notice }) => notice?.kind ?? type) };
  }

  test('a channel hears the clock and its own notices, and on return the newest that it missed', async () => {
    const stack = await start();
    const [present, away] = [await stack.registerDevice(), await stack.registerDevice()];
    for (const device of [present, away]) await device.subscribe(['main']);
    const [own, other] = [await listen(stack, present.pushChannelId), await listen(stack, 'other')];

    await stack.putIncident('tree', BLOCKAGE);
    await eventually(own.kinds).toEqual(['clock', 'disruption']);
    await stack.resolveIncident('tree');
    await eventually(own.kinds).toEqual(['clock', 'disruption', 'allClear']);
    await eventually((await listen(stack, away.pushChannelId)).kinds).toEqual(['clock', 'allClear']);

    await stack.clock.advance(HOUR_MS);
    await eventually(() => other.messages).toEqual(
      [0, HOUR_MS].map((later) => ({ type: 'clock', now: Date.parse(TEST_TIME) + later, running: false })),
    );
  });

  test('text stays text on every page', async () => {
    const stack = await start();
    await stack.putIncident('"><b>id', BLOCKAGE);
    for (const path of [
      '/control',
      '/control?tab=trains&search="><b>',
      '/sites/info/delay',
      '/sites/reserve?train=<b>',
    ]) {
      const markup = await (await fetch(stack.standInUrl + path)).text();
      expect(markup, path).toContain('&lt;b&gt;');
      expect(markup, path).not.toMatch(/"><b>|<b>fallen|<b> ·/);
    }
  });

  test("the control room takes no order from another site's form", async () => {
    const stack = await start();
    const body = new URLSearchParams({ minutes: '60' });
    expect((await fetch(`${stack.standInUrl}/control/clock-advance`, { method: 'POST', body })).status).toBe(
      403,
    );
    expect(stack.clock.now()).toBe(Date.parse(TEST_TIME));
  });
});
