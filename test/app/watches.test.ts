import { DAY_MS, HOUR_MS, MAX_WATCHES } from '@noriba/contract';
import { chooseLanguage } from '@/services/actions/preferences';
import { deleteWatch, editWatch, saveWatch } from '@/services/actions/watches';
import { catchUp } from '@/services/sync/exchange';
import { selectRefusal } from '@/store/sessionSlice';
import { selectNextWatch, selectWatches } from '@/store/watchesSlice';
import { at, expressTrains } from './fakeServer/fixtures';
import { launch } from './support/launch';
import { setAirplaneMode, setAppState } from './support/os/phone';
import { idle } from './support/waiting';

/** It leaves at 9:05 and arrives at 10:29. */
const [train, laterTrain] = expressTrains;
const BOTH = { cancelNotice: true, reminderOffsetMin: 30 };
const instant = (time: string) => Date.parse(at(time));

async function launchWatching(choices = BOTH, options = {}) {
  const app = await launch(options);
  await app.perform(saveWatch(train, choices));
  return { ...app, id: app.select(selectWatches)[0].id };
}

describe('saving', () => {
  test('E8: a double tap makes one watch, and saving again updates it', async () => {
    const app = await launch();
    await Promise.all([app.perform(saveWatch(train, BOTH)), app.perform(saveWatch(train, BOTH))]);
    await app.perform(saveWatch(train, { cancelNotice: false, reminderOffsetMin: 10 }));

    const saved = { trainNo: '1011', cancelNotice: false, reminderOffsetMin: 10 };
    expect(app.select(selectWatches)).toMatchObject([{ ...saved, unsynced: false }]);
    expect([...app.server.device.watches.values()]).toMatchObject([saved]);
  });

  test("E8: a new watch takes its run's current state", async () => {
    const app = await launch();
    app.server.injectCancellation(train.trainNo);
    await app.perform(saveWatch(train, BOTH));
    expect(app.select(selectWatches)).toMatchObject([{ state: 'cancelled' }]);
    expect(await app.reminders.getScheduled()).toEqual([]);
  });

  test('a reminder whose time has passed blocks saving and editing, but not the other choice', async () => {
    const app = await launchWatching();
    app.server.now = instant('08:45');

    expect(await app.perform(saveWatch(laterTrain, { ...BOTH, reminderOffsetMin: 50 }))).toBe(
      'reminderPassed',
    );
    expect(await app.perform(editWatch(app.id, { reminderOffsetMin: 20 }))).toBe('reminderPassed');
    expect(await app.perform(editWatch(app.id, { ...BOTH, cancelNotice: false }))).toBe('saved');
    expect([...app.server.device.watches.values()]).toMatchObject([{ ...BOTH, cancelNotice: false }]);
  });

  test('a watch past the limit is refused on the phone, and one in hand can still be saved again', async () => {
    setAirplaneMode(true);
    const app = await launchWatching();
    for (let count = 1; count < MAX_WATCHES; count++) {
      await app.perform(saveWatch({ ...train, trainNo: `${count}` }, BOTH));
    }
    expect(await app.perform(saveWatch(laterTrain, BOTH))).toBe('full');
    expect(await app.perform(saveWatch(train, BOTH))).toBe('saved');
  });

  test.each([
    ['a new watch', true],
    ['an edit', false],
  ])('E12: %s whose reminder passed while offline is resent without it', async (_, startsOffline) => {
    setAirplaneMode(startsOffline);
    const app = await launchWatching();
    setAirplaneMode(true);
    await app.perform(editWatch(app.id, { cancelNotice: false, reminderOffsetMin: 40 }));
    expect(app.select(selectWatches)).toMatchObject([{ unsynced: true }]);

    app.server.now = instant('08:30');
    setAirplaneMode(false);
    await idle();

    const resent = { cancelNotice: false, reminderOffsetMin: null };
    expect(app.select(selectRefusal)).toEqual({ message: 'Reminder time has passed.' });
    expect(app.server.device.watches.get(app.id)).toMatchObject(resent);
    expect(app.select(selectWatches)).toMatchObject([{ ...resent, unsynced: false }]);
  });
});

describe('reminders', () => {
  test('E11: a reminder gives the timetable time, and fires once across relaunches', async () => {
    let app = await (await launchWatching()).relaunch();
    app.server.now = instant('08:34');
    await app.reminders.fireDue();
    expect(app.shown()).toEqual([]);

    // The system is late with it, and the app is opened first.
    app.server.now = instant('08:36');
    app = await app.relaunch();
    await app.reminders.fireDue();
    expect(app.tray.view.notifications).toMatchObject([
      {
        title: 'Reminder: Minamo 11',
        body: 'Scheduled departure from Kogane: 9:05. Check the service status before you go.',
      },
    ]);

    app = await app.relaunch();
    await app.reminders.fireDue();
    expect(app.shown()).toEqual([]);
  });

  test('E11: a reminder on the day before names the date, and follows the language', async () => {
    const app = await launch();
    app.server.now -= 2 * DAY_MS;
    await app.perform(saveWatch(train, { ...BOTH, reminderOffsetMin: 600 }));
    expect((await app.reminders.getScheduled())[0].body).toContain('Thu 7 Jan, 9:05');

    await app.perform(chooseLanguage('ja'));
    expect(await app.reminders.getScheduled()).toMatchObject([{ title: '乗車前のお知らせ：みなも11号' }]);
  });

  test.each([true, false])(
    'E11: a cancellation withdraws the reminder and a reinstatement sets it again (notice: %s)',
    async (cancelNotice) => {
      const app = await launchWatching({ ...BOTH, cancelNotice });
      app.server.injectCancellation(train.trainNo);
      await idle();
      expect(await app.reminders.getScheduled()).toEqual([]);

      app.server.injectReinstatement(train.trainNo);
      await idle();
      expect(await app.reminders.getScheduled()).toMatchObject([{ fireAt: instant('08:35') }]);
      expect(app.select(selectWatches)).toMatchObject([{ state: 'reinstated' }]);
      expect(app.shown()).toEqual(cancelNotice ? ['Minamo 11: cancelled', 'Minamo 11: reinstated'] : []);
    },
  );

  test('E11: a reinstatement after the reminder time sets nothing', async () => {
    const app = await launchWatching();
    app.server.injectCancellation(train.trainNo);
    await idle();
    app.server.now = instant('08:40');
    app.server.injectReinstatement(train.trainNo);
    await idle();
    expect(await app.reminders.getScheduled()).toEqual([]);
  });

  test('E11: a cancellation pushed while the socket is closed withdraws the reminder too', async () => {
    const app = await launchWatching();
    setAppState('background');
    app.server.injectCancellation(train.trainNo);
    await idle();
    expect(await app.reminders.getScheduled()).toEqual([]);
  });

  test('E11: editing moves the reminder and deleting withdraws it, also offline', async () => {
    const app = await launchWatching();
    setAirplaneMode(true);
    await app.perform(editWatch(app.id, { reminderOffsetMin: 10 }));
    expect(await app.reminders.getScheduled()).toMatchObject([{ fireAt: instant('08:55') }]);
    await app.perform(deleteWatch(app.id));
    expect(await app.reminders.getScheduled()).toEqual([]);
  });

  test("a return from the system's settings sets the reminder again, so that it becomes exact", async () => {
    const app = await launchWatching();
    const schedule = jest.spyOn(app.reminders, 'schedule');
    await app.perform(catchUp());
    expect(schedule).not.toHaveBeenCalled();

    setAppState('background');
    setAppState('active');
    await idle();
    expect(schedule).toHaveBeenCalledTimes(1);
  });

  test.each([3 * HOUR_MS, -3 * HOUR_MS])(
    'T2: a phone clock that is %i ms out moves no reminder, even after a launch offline',
    async (clockErrorMs) => {
      const first = await launchWatching(BOTH, { clockErrorMs });
      setAirplaneMode(true);
      const app = await first.relaunch();

      app.server.now = instant('08:34');
      await app.reminders.fireDue();
      expect(app.shown()).toEqual([]);
      app.server.now = instant('08:35');
      await app.reminders.fireDue();
      expect(app.shown()).toEqual(['Reminder: Minamo 11']);
    },
  );
});

describe('ageing', () => {
  test('E13: offline too, a watch expires after its expected arrival and is purged 7 days later', async () => {
    const app = await launchWatching();
    app.server.device.watches.get(app.id)!.expectedArrTime = at('10:50');
    await app.perform(catchUp());
    setAirplaneMode(true);

    async function statesAt(now: number) {
      app.server.now = now;
      await app.perform(catchUp());
      return app.select(selectWatches).map(({ state }) => state);
    }
    expect(await statesAt(instant('10:49'))).toEqual(['active']);
    expect(await statesAt(instant('10:51'))).toEqual(['expired']);
    expect(await statesAt(instant('10:49') + 7 * DAY_MS)).toEqual(['expired']);
    expect(await statesAt(instant('10:51') + 7 * DAY_MS)).toEqual([]);
  });

  test('E13: a watch that seemed over comes back when the server knows of a delay', async () => {
    const app = await launchWatching();
    await app.perform(saveWatch(laterTrain, BOTH));
    setAirplaneMode(true);
    app.server.now = instant('10:40');
    await app.perform(catchUp());
    expect(app.select(selectNextWatch)?.trainNo).toBe(laterTrain.trainNo);

    app.server.device.watches.get(app.id)!.expectedArrTime = at('10:50');
    setAirplaneMode(false);
    await idle();
    expect(app.select(selectNextWatch)?.trainNo).toBe(train.trainNo);
  });
});
