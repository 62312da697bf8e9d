import type { QuietHours } from '@noriba/contract';
import type { AxiosAdapter } from 'axios';
import fc from 'fast-check';
import { deleteMyData } from '@/services/actions/device';
import { chooseLanguage } from '@/services/actions/preferences';
import { saveSubscriptions } from '@/services/actions/subscriptions';
import { deleteWatch, editWatch, saveWatch, type NoticeChoices } from '@/services/actions/watches';
import { catchUp } from '@/services/sync/exchange';
import { alignReminders } from '@/services/sync/reminders';
import { selectOutbox } from '@/store/outboxSlice';
import { selectLineAlerts } from '@/store/subscriptionsSlice';
import { selectWatches, selectWatchFor } from '@/store/watchesSlice';
import '../support/seedProperties';
import { expressTrains, NOW } from './fakeServer/fixtures';
import { takeNewPhone } from './support/cleanUp';
import { launchWith } from './support/launch';
import { disk } from './support/os/disk';
import { system } from './support/os/notifications';
import { setAppState } from './support/os/phone';
import { overHttp, startRealServer, type RealServer } from './support/realServer';
import { networkError, respond } from './support/transport';
import { idle } from './support/waiting';

let server: RealServer;
let trains: typeof expressTrains;
beforeAll(async () => {
  server = await startRealServer();
  const params = { dep: 'kogane', arr: 'yunomori-onsen', at: expressTrains[0].depTime };
  trains = (await server.createServices().http.get('/express', { params })).data;
});
afterAll(() => server.close());

type Fate = 'answered' | 'unreachable' | 'busy' | 'replyLost' | 'neverHeard';

/** One run of the app, whose every call hangs until the test decides its fate. */
async function launchOnFlakyNetwork() {
  const waiting: ((fate: Fate) => Promise<void>)[] = [];
  const services = { ...server.createServices(), clock: { now: () => NOW } };
  services.http.defaults.adapter = ((config) =>
    new Promise((resolve, reject) => {
      waiting.push(async (fate) => {
        if (fate === 'unreachable') return reject(networkError(config));
        if (fate === 'busy') return resolve(Promise.resolve().then(() => respond(config, 503)));
        const reply = overHttp(config);
        await reply.catch(() => {});
        if (fate === 'answered') resolve(reply);
        if (fate === 'replyLost') reject(networkError(config));
      });
    })) satisfies AxiosAdapter;

  return {
    ...(await launchWith(services)),
    isWaiting: () => waiting.length > 0,
    async decide(fate: Fate) {
      await waiting.shift()?.(fate);
      await idle();
    },
  };
}

/** What the rider has asked for. */
class Wishes {
  lineIds: string[] = [];
  quietHours: QuietHours | null = null;
  watches = new Map<string, NoticeChoices>();
  needsDevice = false;
}

interface World {
  app: Awaited<ReturnType<typeof launchOnFlakyNetwork>>;
  wishes: Wishes;
  language: string;
}

function step<T>(
  name: string,
  weight: number,
  input: fc.Arbitrary<T>,
  run: (world: World, input: T) => unknown,
) {
  const arbitrary = input.map((value) => ({
    run: (world: World) => run(world, value),
    toString: () => `${name}(${JSON.stringify(value)})`,
  }));
  return { weight, arbitrary };
}

const nothing = fc.constant(null);
const anyTrain = fc.nat(2);
const choiceFields = { cancelNotice: fc.boolean(), reminderOffsetMin: fc.constantFrom(null, 10, 20, 30) };
const anyFate = fc.constantFrom<Fate>('answered', 'answered', 'answered', 'replyLost', 'unreachable', 'busy');
const anyAlerts = fc.record({
  lineIds: fc.subarray(['main', 'minato', 'sakura']),
  quietHours: fc.constantFrom(null, { start: '23:00', end: '06:30' }),
});

const anyStep = fc.oneof(
  step('subscribe', 3, anyAlerts, ({ app, wishes }, alerts) => {
    Object.assign(wishes, alerts);
    wishes.needsDevice ||= alerts.lineIds.length > 0;
    return app.perform(saveSubscriptions(alerts));
  }),
  step('watch', 5, fc.tuple(anyTrain, fc.record(choiceFields)), ({ app, wishes }, [index, choices]) => {
    wishes.watches.set(trains[index].trainNo, { ...choices });
    wishes.needsDevice = true;
    return app.perform(saveWatch(trains[index], choices));
  }),
  step(
    'edit',
    5,
    fc.tuple(anyTrain, fc.record(choiceFields, { requiredKeys: [] })),
    ({ app, wishes }, [index, patch]) => {
      const wished = wishes.watches.get(trains[index].trainNo);
      if (!wished) return;
      Object.assign(wished, patch);
      return app.perform(editWatch(selectWatchFor(app.store.getState(), trains[index])!.id, patch));
    },
  ),
  step('unwatch', 3, anyTrain, ({ app, wishes }, index) => {
    if (!wishes.watches.delete(trains[index].trainNo)) return;
    return app.perform(deleteWatch(selectWatchFor(app.store.getState(), trains[index])!.id));
  }),
  step('language', 1, fc.constantFrom('en', 'ja'), (world, language) => {
    world.language = language;
    return world.app.perform(chooseLanguage(language));
  }),
  step('deleteMyData', 1, nothing, (world) => {
    world.wishes = new Wishes();
    return world.app.perform(deleteMyData());
  }),
  step('network', 12, fc.array(anyFate, { minLength: 1, maxLength: 4 }), async ({ app }, fates) => {
    for (const fate of fates) {
      if (!app.isWaiting()) void app.store.dispatch(catchUp());
      await idle();
      await app.decide(fate);
    }
  }),
  step(
    'kill',
    3,
    fc.record({ callArrives: fc.boolean(), damagesCache: fc.boolean() }),
    async (world, kill) => {
      if (kill.callArrives) await world.app.decide('neverHeard');
      world.app.quit();
      if (kill.damagesCache)
        Object.assign(disk.records, { 'noriba/1/status': '[{"ke', 'noriba/1/catalog': '7' });
      world.app = await launchOnFlakyNetwork();
    },
  ),
  step('serverForgets', 1, nothing, () => server.query('delete from devices')),
);

const choicesByTrain = (watches: any[]) =>
  new Map(
    watches.map(({ trainNo, cancelNotice, reminderOffsetMin }) => [
      trainNo,
      { cancelNotice, reminderOffsetMin },
    ]),
  );

test('random edits, outages, lost replies and kills end with phone, server and reminders agreeing', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(anyStep, { maxLength: 50, size: 'max' }), async (steps) => {
      await takeNewPhone();
      await server.query('delete from devices');
      // Off the screen no timer retries, so the steps alone decide what happens when.
      setAppState('background');
      const world: World = { app: await launchOnFlakyNetwork(), wishes: new Wishes(), language: 'en' };
      for (const { run } of steps) await run(world);

      const { app, wishes, language } = world;
      void app.store.dispatch(catchUp());
      for (await idle(); app.isWaiting();) await app.decide('answered');
      await app.perform(alignReminders());

      const { lineIds, quietHours } = wishes;
      const onPhone = app.select(selectWatches);
      expect(app.select(selectOutbox)).toEqual([]);
      expect(app.select(selectLineAlerts)).toEqual({ lineIds, quietHours });
      expect(choicesByTrain(onPhone)).toEqual(wishes.watches);

      const device = {
        language,
        line_ids: lineIds,
        quiet_start: quietHours && 46,
        quiet_end: quietHours && 13,
      };
      expect(await server.query('select language, line_ids, quiet_start, quiet_end from devices')).toEqual(
        wishes.needsDevice ? [device] : [],
      );
      const onServer = await server.query(
        `select id, train_no as "trainNo", cancel_notice as "cancelNotice",
           reminder_offset_min as "reminderOffsetMin" from watches`,
      );
      expect(choicesByTrain(onServer)).toEqual(wishes.watches);
      expect(onServer.map(({ id }: any) => id).sort()).toEqual(onPhone.map(({ id }) => id).sort());

      const reminders = onPhone.flatMap(({ id, depTime, reminderOffsetMin: minutes }) =>
        minutes ? `reminder:${id} ${Date.parse(depTime) - minutes * 60_000}` : [],
      );
      const scheduled = [...system.scheduled].map(
        ([id, { content }]: any) => `${id} ${content.data.reminder.fireAt}`,
      );
      expect(scheduled.sort()).toEqual(reminders.sort());
    }),
    { numRuns: 60 },
  );
});
