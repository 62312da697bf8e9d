import { expect, MINAMO_11, MINAMO_15, test, TODAY, tokyoTime } from './traveller';

test.use({ viewport: { width: 390, height: 1400 } });

test('Acceptance 8: Reminder bounds', async ({ traveller }) => {
  await traveller.fillSearch();
  await traveller.pickDate('Sat 9 Jan');
  await traveller.submit();
  await traveller.setUpNotices('Minamo 11');
  await expect(traveller.sheet.getByRole('switch', { checked: false })).toHaveCount(2);
  await traveller.sheet.getByRole('switch', { name: 'Remind me before boarding' }).check();

  const offsets: number[] = [];
  for (const hour of await traveller.wheel('Hours before departure').getByRole('radio').all()) {
    await hour.check();
    const hours = parseInt(await hour.innerText());
    const minutes = await traveller.wheel('Minutes before departure').getByRole('radio').allInnerTexts();
    offsets.push(...minutes.map((text) => hours * 60 + parseInt(text)));
  }
  expect(offsets).toEqual(Array.from({ length: 191 }, (_, index) => 10 + index * 10));

  await traveller.pickReminder('31:50');
  await expect(traveller.sheet).toContainText('Reminder tomorrow at 1:15');
});

test('Acceptance 9: Cancel and reinstate', async ({ phone, stack, traveller }) => {
  await traveller.search();
  const site = await traveller.watch('Minamo 11', { cancellation: true });
  expect(site).toMatch(/Minamo 11.*9:05.*Kogane.*10:29.*Yunomori Onsen/s);
  await expect.poll(traveller.watchesOnServer).toMatchObject([{ ...MINAMO_11, state: 'active' }]);

  await stack.patchRuns({ ...MINAMO_11, cancelled: true });
  await expect(phone.notifications).toHaveText([/Minamo 11.*cancelled/i]);
  await phone.notifications.getByRole('button', { name: 'Show' }).click();
  await expect(traveller.watchCard('Minamo 11')).toContainText('Cancelled');

  await traveller.button('Find another train').click();
  await expect(traveller.button('Buy Kinsei 1')).toBeVisible();
  await traveller.back();

  await stack.patchRuns({ ...MINAMO_11, cancelled: false });
  await expect(phone.notifications).toHaveText([/Minamo 11.*reinstated/i]);
  await expect(traveller.watchCard('Minamo 11')).toContainText('Reinstated');
  expect(await traveller.watchesOnServer()).toMatchObject([{ state: 'reinstated' }]);
});

test('P4: the rider can go on without notices, and the link says nothing of the device', async ({
  phone,
  traveller,
}) => {
  await traveller.search();
  await traveller.setUpNotices('Kinsei 1');
  await expect(traveller.sheet).toContainText('If you buy a different train or change your ticket');
  const site = await phone.browserPageFrom(() => traveller.button('Continue without notices').click());
  expect(new URL(site.url()).search).toBe(`?train=7001&date=${TODAY}&from=kogane&to=yunomori-onsen&lang=en`);
  await site.close();

  await traveller.back();
  await traveller.button('My express watches').click();
  await expect(traveller.button('Search trains')).toBeVisible();
  await expect(traveller.watches).toHaveCount(0);
  await expect(phone.permissionPrompt).toBeHidden();
});

test('a reminder whose time has passed blocks saving, also when it passes with the sheet open', async ({
  phone,
  stack,
  traveller,
}) => {
  const message = traveller.sheet.getByText('Reminder time has passed.');
  await traveller.search();
  await traveller.setUpNotices('Minamo 11', { reminder: '1:00' });
  await expect(message).toBeVisible();
  await expect(traveller.confirm).toBeDisabled();
  await phone.expectAccessible();

  await traveller.pickReminder('0:50');
  await expect(traveller.sheet).toContainText('Reminder today at 8:15');
  await expect(traveller.confirm).toBeEnabled();

  await stack.clock.set(tokyoTime('08:16'));
  await expect(message).toBeVisible();
  await expect(traveller.confirm).toBeDisabled();
});

test('a denied permission still saves the watch, with a warning', async ({ phone, traveller }) => {
  const warning = traveller.button(/^Notifications are off/);
  await traveller.search();
  await traveller.setUpNotices('Minamo 11', { cancellation: true });
  await traveller.confirm.click();
  await (await phone.browserPageFrom(phone.denyNotifications)).close();
  await expect(warning).toBeVisible();
  await expect.poll(traveller.watchesOnServer).toMatchObject([{ cancelNotice: true }]);

  await traveller.openWatches();
  await expect(warning).toBeVisible();
  await expect(traveller.watches).toHaveCount(1);
});

test('a reminder fires once at its time, also after a reload, and opens its watch', async ({
  page,
  phone,
  stack,
  traveller,
}) => {
  const onTop = traveller.button(/^Next watched train, Minamo 11, Active, Today 9:05/);
  await traveller.search();
  await traveller.watch('Minamo 15', { reminder: '1:20' });
  await traveller.watch('Minamo 11', { reminder: '0:30' });
  await expect.poll(traveller.watchesOnServer).toHaveLength(2);

  await stack.clock.set(tokyoTime('08:34'));
  await page.reload();
  await expect(onTop).toBeVisible();
  await expect(phone.notifications).toHaveCount(0);

  await stack.clock.set(tokyoTime('08:35'));
  await expect(phone.notifications).toHaveText([/Reminder: Minamo 11.*Kogane: 9:05/]);

  await page.reload();
  await expect(onTop).toBeVisible();
  await stack.clock.set(tokyoTime('08:45'));
  await expect(phone.notifications).toHaveText([/Reminder: Minamo 15/]);
  await phone.notifications.getByRole('button', { name: 'Show' }).click();
  await expect(traveller.watchCard('Minamo 15')).toBeVisible();
});

test('E10, E11: no reminder comes for a cancelled or deleted watch, and a reinstated one gets it back', async ({
  phone,
  stack,
  traveller,
}) => {
  await traveller.search();
  await traveller.watch('Minamo 11', { reminder: '0:30' });
  await traveller.watch('Kinsei 1', { reminder: '1:00' });
  await traveller.watch('Minamo 15', { reminder: '1:20' });
  await expect.poll(traveller.watchesOnServer).toHaveLength(3);
  await traveller.openWatches();

  await traveller.button('Edit Kinsei 1').click();
  await traveller.button('Delete this watch').click();
  await stack.patchRuns({ ...MINAMO_11, cancelled: true }, { ...MINAMO_15, cancelled: true });
  await expect(traveller.watches).toHaveText([/Cancelled/, /Cancelled/]);
  await stack.patchRuns({ ...MINAMO_15, cancelled: false });
  await expect(traveller.watches).toHaveText([/Cancelled/, /Reinstated/]);

  // The last of the three is due now, so the others would have come before it.
  await stack.clock.set(tokyoTime('08:45'));
  await expect(phone.notifications).toHaveText([/Reminder: Minamo 15/]);
});

test('E4: a change of rolling stock changes the icons, and sends nothing', async ({ stack, traveller }) => {
  const outlet = traveller.result('Minamo 11').getByTestId('facility-outlet');
  await traveller.search();
  await traveller.watch('Minamo 11', { cancellation: true });
  await expect.poll(traveller.watchesOnServer).toHaveLength(1);
  await expect(outlet).toBeVisible();

  await stack.patchRuns({ ...MINAMO_11, formationId: 'series-12000' });
  await traveller.button('Refresh').click();
  await expect(outlet).toBeHidden();
  await expect(traveller.result('Minamo 11').getByTestId('facility-vending')).toBeVisible();
  expect((await traveller.askServer('/notices')).body.notices).toEqual([]);
});

test('E13: a watch expires after arrival, and is purged on both sides 7 days later', async ({
  page,
  stack,
  traveller,
}) => {
  await traveller.search();
  await traveller.watch('Minamo 11');
  await expect.poll(traveller.watchesOnServer).toHaveLength(1);
  await traveller.openWatches();
  await expect(traveller.watches).toHaveText([/Active/]);

  await stack.clock.set(tokyoTime('10:30'));
  await expect(traveller.watches).toHaveText([/Expired/]);
  await expect(traveller.button('Delete Minamo 11')).toBeVisible();
  await stack.clock.set(tokyoTime('10:28', '2027-01-14'));
  await expect(traveller.watches).toHaveText([/Expired.*Thu 7 Jan/]);
  expect(await traveller.watchesOnServer()).toMatchObject([{ state: 'expired' }]);

  await stack.clock.set(tokyoTime('10:30', '2027-01-14'));
  await expect(page.getByText('No trains watched yet')).toBeVisible();
  expect(await traveller.watchesOnServer()).toEqual([]);
});

test('a swipe uncovers Delete', async ({ page, traveller }) => {
  await traveller.search();
  await traveller.watch('Minamo 11');
  await expect.poll(traveller.watchesOnServer).toHaveLength(1);
  await traveller.openWatches();

  const card = traveller.watchCard('Minamo 11');
  await card.hover({ position: { x: 240, y: 8 } });
  const { x, y } = (await card.boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(x + 80, y + 8, { steps: 12 });
  await page.mouse.up();
  await card.getByText('Delete', { exact: true }).click();
  await expect(traveller.watches).toHaveCount(0);
  await expect.poll(traveller.watchesOnServer).toEqual([]);
});

test.describe('on a phone in another zone', () => {
  test.use({ timezoneId: 'America/Los_Angeles', at: '2027-01-07T23:35:00+09:00' });

  test("T1, T3: a train that leaves after midnight is shown, watched and reminded of in the railway's time", async ({
    phone,
    stack,
    traveller,
  }) => {
    await traveller.fillSearch('Kogane', 'Takamine');
    await expect(traveller.button('Time, 23:35')).toBeVisible();
    await traveller.submit();
    await expect(traveller.results).toHaveText([/Minamo 690:10.*Leaves on Fri 8 Jan/]);

    expect(await traveller.watch('Minamo 69', { reminder: '0:20' })).toContain('0:10');
    await expect
      .poll(traveller.watchesOnServer)
      .toMatchObject([{ date: TODAY, depTime: '2027-01-08T00:10:00+09:00' }]);
    await traveller.openWatches();
    await expect(traveller.watches).toHaveText([
      /0:10Tomorrow · Kogane → Takamine.*20 min before · today at 23:50/,
    ]);

    await stack.clock.set(tokyoTime('23:50'));
    await expect(phone.notifications).toHaveText([/Reminder: Minamo 69.*8 Jan.* 0:10/]);
  });
});
