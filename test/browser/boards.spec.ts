import { MINUTE_MS } from '@noriba/contract';
import { expect, openStation, returnToTop, SIGNAL_FAULT, test } from './tour/steps';

test('Acceptance 4: Departure board', async ({ page, phone, rider }) => {
  await phone.open();
  await openStation(rider, 'shiomi');
  const boards = page.getByTestId('board');
  await expect(boards.getByRole('heading')).toHaveText(['For Minato-Chūō', 'For Kogane', 'For Isoura']);
  for (const board of await boards.all()) {
    await expect(board.getByTestId('departure')).toHaveCount(3);
    await expect(board.getByRole('group', { name: /^8:\d\d, .+, to .+, Platform \d$/ })).toHaveCount(3);
  }

  await rider.back();
  await rider.findStation('kajimachi');
  await expect(rider.control('button', 'Timetable')).toBeVisible();
  await expect(boards).toHaveCount(0);
});

test('Acceptance 5: Favourite limit', async ({ page, phone, rider }) => {
  await phone.open();
  await rider.tap('Add a station');
  for (const stationId of ['shiomi', 'takamine']) {
    await rider.findStation(stationId);
    for (let star = 0; star < 3; star++) await rider.tap('Add to Top');
    await rider.back();
  }

  await rider.findStation('kogane');
  await rider.tap('Add to Top');
  await expect(page.getByText('Up to 6; remove one first.')).toBeVisible();
  await expect(rider.control('button', 'Remove from Top')).toBeHidden();
  await returnToTop(rider);
  await expect(page.getByTestId('board')).toHaveCount(6);
});

test('Acceptance 10: Offline cache', async ({ page, phone, rider, stack }) => {
  await stack.putIncident('fault', SIGNAL_FAULT);
  await phone.open();
  await openStation(rider, 'shiomi');
  await rider.tap('Add to Top');
  await returnToTop(rider);
  await expect(rider.control('button', 'Kogane Main Line, Partly suspended')).toBeVisible();

  await phone.setAirplaneMode(true);
  await stack.clock.advance(20 * MINUTE_MS);
  await page.reload();
  await expect(page.getByText('Offline · last updated 8:14')).toBeVisible();
  await expect(page.getByTestId('departure')).toHaveCount(3);
  await expect(page.getByTestId('board')).toContainText('Last updated 8:14');
  await rider.tap('Kogane Main Line, Partly suspended');
  await expect(rider.control('group', 'Affected section, Sakuradai – Takamine')).toBeVisible();

  await rider.back();
  await phone.setAirplaneMode(false);
  await expect(page.getByText('Updated 8:34')).toBeVisible();
  await expect(page.getByText(/last updated/i)).toHaveCount(0);
});

test('favourites are reordered and removed offline', async ({ page, phone, rider }) => {
  await phone.open();
  await openStation(rider, 'shiomi');
  for (let star = 0; star < 3; star++) await rider.tap('Add to Top');
  await returnToTop(rider);
  await phone.setAirplaneMode(true);

  await rider.tap('Edit favourite boards');
  await rider.tap('Move up, Shiomi, for Isoura');
  await rider.tap('Remove, Shiomi, for Minato-Chūō');
  await page.reload();
  await expect(page.getByTestId('board')).toContainText(['for Isoura', 'for Kogane']);
  await expect(page.getByTestId('board')).toHaveCount(2);
});

test('B3, B4: a board says in words which trains are late, cancelled or held', async ({
  page,
  phone,
  rider,
  stack,
}) => {
  const { body } = await stack.get('/boards?stationId=sakuradai');
  const [late, cancelled] = body.filter(({ direction }) => direction === 'sakura:down');
  await stack.delayTrain({ trainNo: late.trainNo, date: '2027-01-07' }, 3);
  await stack.patchRuns({ trainNo: cancelled.trainNo, date: '2027-01-07', cancelled: true });
  await phone.open();
  await openStation(rider, 'sakuradai');
  await expect(page.getByRole('group', { name: /3 minutes late/ })).toContainText('+3 min');
  await expect(page.getByTestId('departure').filter({ hasText: 'Cancelled' })).toHaveCount(1);

  await stack.putIncident('fault', SIGNAL_FAULT);
  await expect(
    page.getByTestId('board').filter({ hasText: 'For Misaki' }).getByText('Service suspended'),
  ).toHaveCount(3);
});

test.describe('late at night', () => {
  test.use({ at: '2027-01-07T23:58:00+09:00' });

  test("B1: a board runs on into tomorrow's trains, labelled", async ({ page, phone, rider }) => {
    await phone.open();
    await openStation(rider, 'shiomi');
    await expect(page.getByTestId('departure')).toHaveCount(9);
    await expect(page.getByRole('group', { name: /^Tomorrow, 5:\d\d/ }).first()).toContainText('Tomorrow');
  });
});

test.describe("past the timetable's last day", () => {
  test.use({ at: '2037-01-05T08:00:00+09:00' });

  test('a board says that the timetable has ended', async ({ page, phone, rider, stack }) => {
    phone.expectFailedRequest(/\/boards/);
    const { body: refusal } = await stack.get('/boards?stationId=shiomi');
    expect(refusal.code).toBe('timetableEnded');
    await phone.open();
    await openStation(rider, 'shiomi');
    await expect(page.getByText(refusal.message)).toBeVisible();
  });
});

test('L2: a favourite whose station has left the catalog is shown as such', async ({
  page,
  phone,
  rider,
  stack,
}) => {
  await phone.open();
  await openStation(rider, 'shiomi');
  await rider.tap('Add to Top');

  const { body: catalog } = await stack.get('/network');
  const revised = {
    ...catalog,
    version: 'revised',
    stations: catalog.stations.filter(({ id }) => id !== 'shiomi'),
  };
  await page.route(`${stack.apiUrl}/network*`, (route) => route.fulfill({ json: revised }));
  await page.reload();
  await expect(page.getByTestId('board')).toContainText('Station no longer listed');
});
