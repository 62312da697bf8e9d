import { expect, MINAMO_11, MINAMO_15, test, TODAY, tokyoTime } from './traveller';

// Tall enough for the list to draw every result.
test.use({ viewport: { width: 390, height: 3600 } });

test('Acceptance 6: Frequent limit', async ({ page, traveller }) => {
  await traveller.search();
  const saved = traveller.button(/^Remove .+ from Frequent$/);
  const star = (index: number) => traveller.results.nth(index).getByRole('button', { name: /Frequent$/ });
  for (let index = 0; index < 10; index++) await star(index).click();
  await expect(saved).toHaveCount(10);

  await star(10).click();
  await expect(page.getByText('Up to 10; remove one first.')).toBeVisible();
  await expect(star(10)).toHaveAccessibleName(/^Save/);

  await test.step('E7: starring a saved search again removes it, and frees its slot', async () => {
    await star(0).click();
    await expect(saved).toHaveCount(9);
    await star(10).click();
    await expect(star(10)).toHaveAccessibleName(/^Remove/);
    await traveller.back();
    await expect(page.getByText('10 of 10')).toBeVisible();
  });
});

test('Acceptance 7: Facility filter', async ({ page, traveller }) => {
  const outlet = page.getByRole('checkbox', { name: 'Power outlet' });
  const withoutOutlet = traveller.results.filter({ hasNot: page.getByTestId('facility-outlet') });
  await traveller.search();
  await expect(withoutOutlet.first()).toContainText('Minamo 19');

  await traveller.back();
  await outlet.check();
  await traveller.submit();
  await expect(page.getByText('Today from 8:14 · Power outlet · Seats as of 8:14')).toBeVisible();
  await expect(traveller.results).toHaveCount(13);
  await expect(withoutOutlet).toHaveCount(0);

  await traveller.back();
  await traveller.pickDate('Fri 8 Jan');
  await expect(traveller.button('Date, Tomorrow, 8 Jan')).toBeVisible();
  await expect(page.getByRole('checkbox')).toHaveCount(0);

  await test.step('E4: the change of date has cleared the filter', async () => {
    await traveller.pickDate('Thu 7 Jan');
    await expect(outlet).not.toBeChecked();
  });
});

test('a frequent search takes one tap, moves to tomorrow once its time has gone, and can be removed offline', async ({
  page,
  phone,
  stack,
  traveller,
}) => {
  const frequent = traveller.button('Search again, Kogane → Yunomori Onsen, 9:05, Minamo 11');
  await traveller.search();
  await traveller.button('Save Minamo 11 to Frequent').click();
  await traveller.back();
  await frequent.click();
  await expect(page.getByText(/^Today from 9:05/)).toBeVisible();
  await expect(traveller.results.first()).toContainText('Minamo 11');

  await stack.clock.set(tokyoTime('09:30'));
  await phone.open();
  await page.getByRole('tab', { name: 'Express' }).click();
  await frequent.click();
  await expect(page.getByText(/^Tomorrow from 9:05/)).toBeVisible();

  await traveller.back();
  await phone.setAirplaneMode(true);
  await traveller.button('Remove Minamo 11 from Frequent').click();
  await expect(page.getByText('0 of 10')).toBeVisible();
});

test('the pickers offer express stops only, recent choices first, and the two ends can be swapped', async ({
  page,
  traveller,
}) => {
  await traveller.fillSearch();
  await traveller.button('Swap stations').click();
  await traveller.button('From, Yunomori Onsen').click();
  await expect(traveller.sheet.getByRole('heading', { name: 'Recent' })).toBeVisible();
  await traveller.sheet.getByRole('searchbox').fill('Kajimachi');
  await expect(page.getByText('Nothing by that name')).toBeVisible();
});

test('E2: between the two windows only premium trains are found, and the screen says when the others open', async ({
  page,
  traveller,
}) => {
  const day = (name: string) => traveller.sheet.getByRole('radio', { name, exact: true });
  await traveller.fillSearch();
  await traveller.button(/^Date, /).click();
  await expect(day('Wed 6 Jan')).toBeDisabled();
  await expect(day('Thu 21 Jan')).toBeEnabled();
  await expect(day('Fri 22 Jan, Premium trains only')).toBeEnabled();
  await traveller.button('Next month').click();
  await expect(day('Mon 8 Feb')).toBeDisabled();
  await day('Sun 7 Feb, Premium trains only').click();
  await traveller.submit();

  await expect(page.getByText('The others open on Sun 24 Jan.')).toBeVisible();
  await expect(traveller.results).toContainText(['Kinsei 1', 'Kinsei 3', 'Kinsei 5']);
  await expect(traveller.results).toHaveCount(3);
  await expect(traveller.button(/^Later trains/)).toHaveCount(0);
});

test.describe('on the last day of January in a leap year', () => {
  test.use({ at: '2028-01-31T08:14:00+09:00' });

  test('E1: the premium window ends on 29 February', async ({ traveller }) => {
    await traveller.fillSearch();
    await traveller.pickDate('Tue 29 Feb');
    await traveller.submit();
    await expect(traveller.results).toHaveCount(3);
    await traveller.back();
    await traveller.button(/^Date, /).click();
    await expect(traveller.button('Next month')).toBeDisabled();
  });
});

test('E3: "Arrive by" lists the latest arrival first, and both kinds of search lead to earlier and later trains', async ({
  page,
  traveller,
}) => {
  await traveller.fillSearch();
  await traveller.pickTime('12:00');
  await traveller.submit();
  await expect(traveller.results.first()).toContainText('Minamo 23');
  await traveller.button('Earlier trains').click();
  await expect(traveller.results.first()).toContainText('Minamo 11');
  await traveller.button('Later trains · Tomorrow').click();
  await expect(traveller.results.first()).toContainText('6:05');

  await traveller.back();
  await page.getByRole('radio', { name: 'Arrive by' }).click();
  await traveller.submit();
  await expect(traveller.results).toHaveText([/11:29/, /11:04/, /10:29/]);
  await traveller.button('Later trains').click();
  await expect(traveller.results.first()).toContainText('14:29');
});

test('E5, E6: a result tells its seats, delay, cancellation and a suspension on its way', async ({
  stack,
  traveller,
}) => {
  const kinsei1 = { trainNo: '7001', date: TODAY };
  await stack.patchRuns(
    { ...MINAMO_11, seatState: 'few' },
    { ...kinsei1, seatState: 'full' },
    { ...MINAMO_15, cancelled: true },
  );
  await traveller.search();
  await expect(traveller.result('Minamo 11').getByRole('group')).toHaveAccessibleName(
    'Minamo 11, Ltd. Exp., departs 9:05, arrives 10:29, 1 h 24, Seats: Few left, Power outlet, Vending, Wheelchair',
  );
  await expect(traveller.result('Kinsei 1')).toContainText(/Premium.*Full/);
  await expect(traveller.result('Minamo 15')).toContainText('Cancelled');
  await expect(traveller.result('Minamo 15').getByRole('button')).toHaveAccessibleName(
    'Save Minamo 15 to Frequent',
  );

  await stack.clock.set(tokyoTime('09:00'));
  await stack.delayTrain(MINAMO_11, 7);
  const section = {
    lineId: 'main',
    state: 'partial',
    fromStationId: 'fujigaoka',
    toStationId: 'kusunoki',
  } as const;
  await stack.putIncident('signal', { sections: [section], cause: 'Signal fault' });
  await expect(traveller.result('Minamo 11')).toContainText(
    /7 minutes late.*Runs through a suspended section/,
  );
});

test('a search that finds nothing says so, and offers the next step', async ({ page, traveller }) => {
  await traveller.fillSearch('Shiomi', 'Misaki');
  await page.getByRole('checkbox', { name: 'Café' }).check();
  await traveller.submit();
  await expect(page.getByText('No trains match.')).toBeVisible();
  await traveller.button('Clear filters').click();
  await traveller.button('Change search').click();
  await expect(traveller.button('From, Shiomi')).toBeVisible();
});

test('offline, the search says so, and goes through once the connection is back', async ({
  page,
  phone,
  traveller,
}) => {
  await traveller.fillSearch();
  await phone.setAirplaneMode(true);
  await traveller.submit();
  await expect(page.getByText('You are offline')).toBeVisible();
  await Promise.all([page.waitForRequest(/\/express\?/), traveller.button('Retry').click()]);
  await phone.setAirplaneMode(false);
  await expect(traveller.result('Minamo 11')).toBeVisible();
});
