import { expect, type Page } from '@playwright/test';

export async function openFromMore(page: Page, entry: string) {
  await page.getByRole('tab', { name: 'More' }).click();
  await page.getByRole('button', { name: entry }).click();
}

/** Fills the from/to panel with the first match of each name. */
export async function chooseEnds(page: Page, from: string, to: string) {
  const sheet = page.getByRole('dialog');
  for (const [end, name] of Object.entries({ From: from, To: to })) {
    await page.getByRole('button', { name: new RegExp(`^${end}, `) }).click();
    await sheet.locator('input').fill(name);
    await sheet
      .getByRole('button', { name: new RegExp(`^${name}, `) })
      .first()
      .click();
    await expect(sheet).toBeHidden();
  }
}
