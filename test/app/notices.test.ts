import fc from 'fast-check';
import { setLineAlert } from '@/services/actions/subscriptions';
import { catchUp } from '@/services/sync/exchange';
import {
  MAX_NOTICES,
  noticesRead,
  selectNoticeLog,
  selectNotices,
  selectUnreadCount,
} from '@/store/noticesSlice';
import { openHandled, selectPendingOpen } from '@/store/sessionSlice';
import '../support/seedProperties';
import { takeNewPhone } from './support/cleanUp';
import { launch } from './support/launch';
import { setAirplaneMode } from './support/os/phone';
import { idle } from './support/waiting';

const DELAYED = { lineId: 'main', state: 'delayed' } as const;
const SUSPENDED = { lineId: 'main', state: 'suspended' } as const;

async function launchSubscribed() {
  const app = await launch();
  await app.perform(setLineAlert('main', true));
  return app;
}

test('N3: a later notice replaces the earlier, and separate incidents stand side by side', async () => {
  const app = await launchSubscribed();
  app.server.injectDisruption(DELAYED, 'one');
  app.server.injectDisruption(DELAYED, 'two');
  app.server.injectDisruption(SUSPENDED, 'one');
  await idle();

  expect(app.shown()).toHaveLength(3);
  expect(app.inTray()).toEqual(['Kogane Main Line: suspended', 'Kogane Main Line: delayed']);
});

test('N3: in whatever order and however often notices come, none is shown twice or over a newer one', async () => {
  const arrival = fc.oneof({ arbitrary: fc.nat(5), weight: 8 }, { arbitrary: fc.constant(null), weight: 1 });
  await fc.assert(
    fc.asyncProperty(fc.array(arrival, { maxLength: 12 }), async (arrivals) => {
      await takeNewPhone();
      const app = await launchSubscribed();
      const show = jest.spyOn(app.tray, 'show');
      app.server.channels.clear();
      const notices = ['a', 'b', 'a', 'a', 'b', 'c'].map((id) => app.server.injectDisruption(DELAYED, id));

      for (const index of arrivals) {
        if (index === null) void app.store.dispatch(catchUp());
        else app.push.deliver(notices[index]);
      }
      await app.perform(catchUp());

      for (const [incidentId, newest] of Object.entries({ a: 4, b: 5, c: 6 })) {
        const ids = show.mock.calls.flatMap(([notice]) =>
          notice.incidentId === incidentId ? notice.id : [],
        );
        expect(ids).toEqual([...new Set(ids)].sort());
        expect(ids.at(-1)).toBe(newest);
      }
      expect(app.select(selectNotices).map(({ id }) => id)).toEqual([6, 5, 4, 3, 2, 1]);
    }),
    { numRuns: 40 },
  );
});

test('N3: a notice shown before a relaunch is not shown again', async () => {
  const first = await launchSubscribed();
  const notice = first.server.injectDisruption(SUSPENDED);
  await idle();

  const app = await first.relaunch();
  app.push.deliver(notice);
  await idle();
  expect([first.shown().length, app.shown().length]).toEqual([1, 0]);
});

test('N4: only the inbox moves the cursor, so a pushed notice hides no missed one', async () => {
  const app = await launchSubscribed();
  app.server.channels.clear();
  app.server.injectDisruption(DELAYED, 'missed');
  app.push.deliver(app.server.injectDisruption(SUSPENDED, 'pushed'));
  await idle();
  expect(app.select(selectNoticeLog).cursor).toBe(0);

  await app.perform(catchUp());
  expect(app.shown()).toEqual(['Kogane Main Line: suspended', 'Kogane Main Line: delayed']);
  expect(app.select(selectNoticeLog).cursor).toBe(2);
});

test('N4: a catch-up shows the newest of each open incident, and withdraws the ended ones', async () => {
  const app = await launchSubscribed();
  app.server.injectDisruption({ lineId: 'main', state: 'partial' }, 'ends');
  await idle();

  setAirplaneMode(true);
  app.server.injectDisruption(DELAYED, 'lasts');
  app.server.injectDisruption(DELAYED, 'comes and goes');
  app.server.injectAllClear('ends');
  app.server.injectDisruption(SUSPENDED, 'lasts');
  app.server.injectAllClear('comes and goes');
  setAirplaneMode(false);
  await idle();

  expect(app.shown()).toEqual(['Kogane Main Line: partial', 'Kogane Main Line: suspended']);
  expect(app.inTray()).toEqual(['Kogane Main Line: suspended']);
  expect(app.select(selectNotices)).toHaveLength(6);
});

test('N3: a pushed all-clear takes the place of its suspension', async () => {
  const app = await launchSubscribed();
  app.server.injectDisruption(SUSPENDED, 'one');
  app.server.injectAllClear('one');
  await app.perform(catchUp());
  expect(app.inTray()).toEqual(['Kogane Main Line: normal']);
});

test('N6: a tap is held until it is handled, and marks its notices as read', async () => {
  const app = await launchSubscribed();
  app.server.injectDisruption(DELAYED, 'other');
  app.server.injectDisruption(SUSPENDED, 'tapped');
  await idle();

  app.tray.tap(app.tray.view.notifications[0]);
  expect(app.select(selectPendingOpen)).toEqual({ incidentId: 'tapped', lineIds: ['main'] });
  expect(app.select(selectUnreadCount)).toBe(1);
  await app.perform(openHandled());
  expect(app.select(selectPendingOpen)).toBeNull();
});

test('the list keeps the newest notices, and can be marked as read', async () => {
  const app = await launchSubscribed();
  for (let count = 0; count < MAX_NOTICES + 5; count++) app.server.injectDisruption(DELAYED);
  await idle();
  expect(app.select(selectUnreadCount)).toBe(MAX_NOTICES);
  expect(app.select(selectNotices).at(-1)?.id).toBe(6);

  await app.perform(noticesRead());
  await app.perform(catchUp());
  expect(app.select(selectUnreadCount)).toBe(0);
});
