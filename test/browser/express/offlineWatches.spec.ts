import type { Page } from '@playwright/test';
import { expect, MINAMO_11, test, tokyoTime } from './traveller';

test.use({ viewport: { width: 390, height: 1400 } });

/** The browser opens at once, though it can't load the site. */
async function leaveForBrowser(page: Page, action: () => Promise<void>) {
  const [opened] = await Promise.all([page.context().waitForEvent('page'), action()]);
  await opened.close();
}

test('watches created, edited and deleted offline end right on the server', async ({
  page,
  phone,
  traveller,
}) => {
  await traveller.search();
  await traveller.watch('Minamo 15');
  await expect.poll(traveller.watchesOnServer).toHaveLength(1);

  await phone.setAirplaneMode(true);
  for (const train of ['Minamo 11', 'Kinsei 1']) {
    await traveller.setUpNotices(train, { cancellation: true, reminder: '0:30' });
    await leaveForBrowser(page, () => traveller.confirm.click());
  }
  await traveller.back();
  await traveller.button('My express watches').click();
  await expect(traveller.watches).toHaveText([/Waiting to sync/, /Waiting to sync/, /Active/]);

  await traveller.button('Edit Minamo 11').click();
  await traveller.pickReminder('0:10');
  await traveller.button('Save').click();
  for (const train of ['Kinsei 1', 'Minamo 15']) {
    await traveller.button(`Edit ${train}`).click();
    await traveller.button('Delete this watch').click();
  }

  await traveller.openWatches();
  await expect(page.getByText('Offline · changes will sync later')).toBeVisible();
  await expect(traveller.watches).toHaveText([/Minamo 11.*Waiting to sync.*10 min before · today at 8:55/]);
  await phone.expectAccessible();

  await phone.setAirplaneMode(false);
  await expect(traveller.watches).toHaveText([/Minamo 11.*Active/]);
  await expect
    .poll(traveller.watchesOnServer)
    .toMatchObject([{ ...MINAMO_11, cancelNotice: true, reminderOffsetMin: 10 }]);
});

test('E12: a queued watch whose reminder time passed offline is kept without it, and the rider is told', async ({
  page,
  phone,
  stack,
  traveller,
}) => {
  phone.expectFailedRequest(/\/watches$/);
  await traveller.search();
  await traveller.setUpNotices('Minamo 11', { cancellation: true, reminder: '0:40' });
  await phone.setAirplaneMode(true);
  await traveller.confirm.click();
  await leaveForBrowser(page, phone.allowNotifications);

  await stack.clock.set(tokyoTime('08:30'));
  await phone.setAirplaneMode(false);
  await expect(page.getByText('Reminder time has passed.')).toBeVisible();
  await expect
    .poll(traveller.watchesOnServer)
    .toMatchObject([{ ...MINAMO_11, cancelNotice: true, reminderOffsetMin: null }]);
});

test('E8: a double tap, a resend after a lost reply and a second save all make one watch', async ({
  page,
  phone,
  traveller,
}) => {
  await traveller.search();
  await traveller.watch('Kinsei 1');
  await expect.poll(traveller.watchesOnServer).toHaveLength(1);

  let posts = 0;
  phone.expectFailedRequest(/\/watches$/);
  await page.route('**/watches', async (route) => {
    if (route.request().method() !== 'POST' || ++posts > 1) return route.continue();
    await route.fetch();
    await route.abort();
  });
  await traveller.setUpNotices('Minamo 11', { cancellation: true });
  const site = await phone.browserPageFrom(() =>
    traveller.confirm.evaluate((button: HTMLElement) => {
      button.click();
      button.click();
    }),
  );
  await site.close();
  await expect.poll(() => posts).toBe(2);
  expect(page.context().pages()).toHaveLength(1);

  await traveller.watch('Minamo 11', { reminder: '0:20' });
  await expect
    .poll(traveller.watchesOnServer)
    .toMatchObject([{ ...MINAMO_11, cancelNotice: true, reminderOffsetMin: 20 }, { trainNo: '7001' }]);
  await traveller.openWatches();
  await expect(traveller.watches).toHaveText([/Minamo 11.*Active/, /Kinsei 1/]);
});
