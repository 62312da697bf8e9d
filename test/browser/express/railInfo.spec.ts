import { networkOf } from '../../support/gtfs';
import { expect, test } from '../support';

test('Acceptance 12: External link', async ({ page, phone, stack }) => {
  await Promise.all([page.waitForResponse(/\/network$/), phone.open()]);
  await page.getByRole('tab', { name: 'More' }).click();
  await page.getByRole('button', { name: 'Rail info' }).click();
  await expect(page.getByRole('link')).toHaveCount(6);

  const site = await phone.browserPageFrom(() =>
    page.getByRole('link', { name: 'Delay certificate' }).click(),
  );
  expect(site.url()).toBe(`${stack.standInUrl}/sites/info/delay-certificate`);
  await expect(site.getByRole('heading', { name: 'Delay certificate' })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Rail info' })).toBeVisible();
  await expect(page.locator('iframe')).toHaveCount(0);
});

test.describe('on a railway with nothing but a timetable', () => {
  test.use({
    network: async ({}, use) =>
      use(await networkOf({ trips: [{ id: 'first', route: 'valley', calls: 'mill 8:30, ford 8:40' }] })),
  });

  test('the express tab and Rail Info say that there is nothing, and what to do instead', async ({
    page,
    phone,
  }) => {
    await phone.open();
    await page.getByRole('tab', { name: 'Express' }).click();
    await expect(page.getByText('No limited expresses here')).toBeVisible();
    await expect(page.getByRole('button', { name: 'Plan a journey' })).toBeVisible();

    await page.getByRole('tab', { name: 'More' }).click();
    await page.getByRole('button', { name: 'Rail info' }).click();
    await expect(page.getByText('No links yet')).toBeVisible();
  });
});
