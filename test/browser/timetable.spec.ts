import { expect, openStation, test } from './tour/steps';

test("a station's timetable opens at the next train, and ends with those after midnight", async ({
  page,
  phone,
  rider,
}) => {
  await phone.open();
  await openStation(rider, 'shiomi');
  await rider.tap('Timetable');
  await expect(rider.control('radio', 'Weekday')).toBeChecked();
  await expect(
    page.getByRole('group', { name: /^8:14, Local, to Minato-Chūō, next departure$/ }),
  ).toBeInViewport();
  await expect(page.getByText('No mark to Minato-Chūō')).toBeVisible();

  await page.getByTestId('timetable-grid').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 5000);
    await expect(page.getByRole('group', { name: /^0:\d\d/ }).first()).toBeInViewport({ timeout: 1000 });
  }).toPass();

  await rider.tap('Direction');
  await rider.control('radio', 'For Kogane').click();
  await rider.control('radio', 'Holiday').click();
  await expect(page.getByRole('group', { name: /^8:\d\d, Local, to Kogane$/ }).first()).toBeInViewport();
  await expect(page.getByRole('group', { name: /next departure/ })).toHaveCount(0);
});

test("L2: a bus stop's timetable is found by name, and stays readable offline", async ({
  page,
  phone,
  rider,
}) => {
  const nextBus = page.getByRole('group', { name: /^8:\d\d, Bus, to .+, next departure$/ });
  await phone.open();
  await rider.tap('Timetable');
  await rider.findStation('citybus:kogane-ekimae');
  const departure = await nextBus.getAttribute('aria-label');

  await phone.setAirplaneMode(true);
  await page.reload();
  await rider.tap('Timetable');
  await rider.tap(rider.station('citybus:kogane-ekimae'));
  await expect(nextBus).toHaveAccessibleName(departure!);

  await rider.tap('Find another station or bus stop');
  await rider.findStation('misaki');
  await expect(page.getByText('You are offline')).toBeVisible();
  await expect(rider.control('button', 'Retry')).toBeVisible();
});

test.describe('on a Monday that is a holiday', () => {
  test.use({ at: '2027-01-11T10:00:00+09:00' });

  test('T4: the timetable opens on the holiday grid', async ({ page, phone, rider }) => {
    await phone.open();
    await rider.tap('Timetable');
    await rider.findStation('shiomi');
    await expect(rider.control('radio', 'Holiday')).toBeChecked();
    await expect(page.getByRole('group', { name: /^10:\d\d.*next departure/ })).toBeInViewport();
  });
});
