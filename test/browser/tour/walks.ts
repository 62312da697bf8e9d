import type { Page } from '@playwright/test';
import type { Phone, TestStack } from '../support';
import type { Rider } from './rider';
import { countOf, expect, returnToTop, SIGNAL_FAULT, subscribeFromTop } from './steps';

export interface Walk {
  page: Page;
  phone: Phone;
  rider: Rider;
  stack: TestStack;
  /** Called on each screen of the walk. */
  pause(screen: string): Promise<void>;
}

async function commuter({ page, phone, rider, stack, pause }: Walk) {
  const { common, more, notifications, station, top, trains } = rider.words;
  await pause('first-run');
  await subscribeFromTop(rider, phone, stack, 'yunomori');
  await rider.tap(top.noBoards.action);
  await pause('station-search');
  await rider.findStation('shiomi');
  await pause('station');
  await rider.tap(station.addToTop);
  await returnToTop(rider);
  await pause('top');
  await rider.tap(top.editBoards);
  await pause('favourites');
  await rider.back();

  await rider.tab('Status');
  await pause('line-status');
  await rider.tap(notifications.settings);
  await rider.control('switch', notifications.quietHours).click();
  await pause('notification-settings');
  await rider.tap(common.save);

  await rider.tab('Trains');
  await rider.tap(trains.line);
  await rider.control('radio', rider.line('minato')).click();
  await pause('train-position');
  await rider.tap(trains.line);
  await rider.control('radio', rider.line('yunomori')).click();
  await page
    .getByTestId('train-marker')
    .filter({ hasText: rider.type('limitedExpress') })
    .first()
    .click();
  await pause('train');
  await rider.back();

  await rider.tab('More');
  await pause('more');
  await rider.tap(more.about);
  await pause('about');

  await phone.setAirplaneMode(true);
  await page.reload();
  await expect(page.getByTestId('departure')).toHaveCount(3);
  await expect(rider.control('button', common.retry)).toBeVisible();
  await pause('top-offline');
}

async function traveller({ page, phone, rider, stack, pause }: Walk) {
  const { common, express, watches } = rider.words;
  await rider.tab('Express');
  await rider.chooseEnds('kogane', 'yunomori-onsen');
  await rider.tap(common.picker.date);
  await pause('calendar');
  await rider.tap(common.close);
  await rider.tap(express.search);
  await rider.tap(express.frequent.save.replace('{{train}}', rider.train('1011')));
  await pause('express-results');

  for (const trainNo of ['1011', '7001']) {
    await rider.tap(express.train.buySpoken.replace('{{train}}', rider.train(trainNo)));
    await rider.control('switch', watches.cancelNotice.label).click();
    await rider.control('switch', watches.reminder.label).click();
    if (trainNo === '1011') await pause('notice-setup');
    const site = await phone.browserPageFrom(async () => {
      await rider.tap(express.setup.confirm);
      if (trainNo === '1011') await phone.allowNotifications();
    });
    await expect(site.getByText(rider.train(trainNo)).first()).toBeVisible();
    await site.close();
  }
  await rider.back();
  await pause('express-search');

  await expect.poll(() => countOf(stack, 'watches')).toBe(2);
  await stack.patchRuns({ trainNo: '1011', date: '2027-01-07', cancelled: true });
  await rider.tap(rider.words.system.show);
  await expect(rider.control('button', watches.findAnother)).toBeVisible();
  await pause('watches');

  await phone.setAirplaneMode(true);
  await rider.tap(watches.findAnother);
  await expect(page.getByText(common.failure.offlineTitle)).toBeVisible();
  await pause('search-offline');
}

async function disruptedRider({ page, phone, rider, stack, pause }: Walk) {
  const { common, detour, more, notifications, status, system } = rider.words;
  await subscribeFromTop(rider, phone, stack, 'main');
  const { body: fault } = await stack.get('/incidents/signal-fault');
  await stack.putIncident('signal-fault', {
    ...fault,
    cause: SIGNAL_FAULT.cause,
    resumeEstimate: '2027-01-07T09:10:00+09:00',
  });
  await rider.tap(system.show);
  await pause('status-detail');
  await rider.tap(status.findDetour);
  await expect(page.getByRole('img', { name: detour.diagram }).first()).toBeVisible();
  await pause('detour');

  await returnToTop(rider);
  await rider.tap(notifications.notices);
  await pause('notices');
  await rider.back();
  await rider.tap(more.railInfo);
  await pause('rail-info');

  await phone.setAirplaneMode(true);
  await page.reload();
  await rider.tap(more.detour);
  await pause('detour-search');
  await rider.chooseEnds('sakuradai', 'takamine');
  await rider.tap(detour.search);
  await expect(page.getByText(common.failure.offlineTitle)).toBeVisible();
}

async function busRider({ page, phone, rider, pause }: Walk) {
  const { common, more, planner } = rider.words;
  await rider.tap(more.planner);
  await rider.chooseEnds('shiomi', 'citybus:shimin-byoin');
  await rider.tap(planner.search);
  await pause('journeys');
  await rider.back();
  await pause('planner');

  await rider.back();
  await rider.tap(more.timetable);
  await rider.findStation('shiomi');
  await pause('timetable');
  await rider.tap(rider.words.timetable.anotherStop);
  await rider.findStation('citybus:kogane-ekimae');
  await pause('bus-timetable');

  await phone.setAirplaneMode(true);
  await expect(rider.control('button', common.retry)).toBeVisible();
  await expect(page.getByTestId('timetable-grid')).toBeVisible();
}

/** Each of the four riders' days, from a fresh install to going offline. Together they pass every screen. */
export const WALKS = {
  'the commuter': commuter,
  'the limited-express traveller': traveller,
  'the disrupted rider': disruptedRider,
  'the bus-connecting rider': busRider,
};
