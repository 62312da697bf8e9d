import { expect, test } from './support';
import { chooseEnds, openFromMore } from './support/routeSearch';

test.beforeEach(async ({ page, phone }) => {
  await phone.open();
  await openFromMore(page, 'Journey planner');
});

const search = (page) => page.getByRole('button', { name: 'Search journeys' }).click();

test('plans a journey by rail and bus, and keeps it as a recent search', async ({ page, phone }) => {
  await chooseEnds(page, 'Shiomi', 'Shimin-Byōin');
  await phone.expectAccessible();
  await search(page);

  const journey = page.getByTestId('journey').first();
  await expect(
    journey.getByRole('group', { name: /^Minato Line, .*for Kogane.*Board at platform/ }),
  ).toBeVisible();
  await expect(journey.getByText(/^Walk \d+ m · \d+ min$/)).toBeVisible();
  await expect(journey.getByRole('group', { name: /, Bus, for / })).toBeVisible();
  await expect(
    journey.getByRole('group', { name: /^Shimin-Byōin, Arrives \d+:\d\d, Bus stop$/ }),
  ).toBeVisible();
  await phone.expectAccessible();

  await page.getByRole('button', { name: 'Later' }).click();
  await expect(page.getByText(/^Today from (9|10):\d\d$/)).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Shiomi → Shimin-Byōin' }).click();
  await expect(page.getByText('Today from 8:14')).toBeVisible();
});

test('with buses off, a far bus stop has no journey until they are included', async ({ page }) => {
  await chooseEnds(page, 'Shiomi', 'Shimin-Byōin');
  await page.getByRole('switch', { name: 'Include buses' }).click();
  await search(page);

  await expect(page.getByText('No journeys found')).toBeVisible();
  await page.getByRole('button', { name: 'Include buses' }).click();
  await expect(page.getByTestId('journey').first()).toBeVisible();
});

test('a disrupted leg leads to its status, and a limited express to the seat search', async ({
  page,
  stack,
}) => {
  await stack.putIncident('wind', { sections: [{ lineId: 'main', state: 'delayed' }], cause: 'Strong wind' });
  await stack.clock.set(Date.parse('2027-01-07T09:04:00+09:00'));
  await chooseEnds(page, 'Kogane', 'Yunomori Onsen');
  await expect(page.getByRole('button', { name: 'Time, 9:04' })).toBeVisible();
  await search(page);

  await page.getByRole('button', { name: 'Kogane Main Line, Delayed', exact: true }).click();
  await expect(page.getByRole('heading', { name: 'Service status' })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Check seats, Minamo 11' }).click();
  await expect(page.getByRole('button', { name: /^Buy.*Minamo 11/ })).toBeVisible();
});

test('an offline journey search says so, and answers once the phone is back online', async ({
  page,
  phone,
}) => {
  await chooseEnds(page, 'Kogane', 'Shiomi');
  await phone.setAirplaneMode(true);
  await search(page);

  await expect(page.getByText('You are offline')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await phone.setAirplaneMode(false);
  await expect(page.getByTestId('journey').first()).toBeVisible();
});
