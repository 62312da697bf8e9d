import type { Locator, Page } from '@playwright/test';
import { networkOf } from '../support/gtfs';
import { expect, test } from './support';

const LINE_COUNT = 100;
const LAST_LINE_NAME = /line99\b/i;

const trips = Array.from({ length: LINE_COUNT }, (_, index) => ({
  id: `trip${index}`,
  route: `line${index}`,
  calls: `hub 8:30, terminus${index} 8:40`,
}));

test.use({ network: async ({}, use) => use(await networkOf({ trips })) });

async function scrollUntilVisible(page: Page, locator: Locator) {
  await page.mouse.move(200, 600);
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(locator).toBeInViewport({ timeout: 500 });
  }).toPass();
}

test('the last of 100 lines can be subscribed to', async ({ page, phone }) => {
  await phone.open();
  await page.getByRole('button', { name: 'Hear it first' }).click();
  const toggle = page.getByRole('switch', { name: LAST_LINE_NAME });
  await scrollUntilVisible(page, toggle);
  await toggle.click();

  await expect(toggle).toBeChecked();
  await phone.screenshot('large-network/notification-settings');
});

test('the last of 100 lines can be picked in Train Position', async ({ page, phone }) => {
  await phone.open();
  await page.getByRole('tab', { name: 'Trains' }).click();
  await page.getByRole('button', { name: /^Line, line0/i }).click();
  const option = page.getByRole('radio', { name: LAST_LINE_NAME });
  await scrollUntilVisible(page, option);
  await phone.screenshot('large-network/line-picker');
  await option.click();

  await expect(page.getByTestId('diagram-station').last()).toContainText(/terminus99/i);
});
