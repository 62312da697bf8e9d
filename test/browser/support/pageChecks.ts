import { fileURLToPath } from 'node:url';
import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

/** Fails on any serious or critical accessibility fault. It tries again, since a fade dims text for a moment. */
export async function expectAccessible(page: Page) {
  async function faults() {
    const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
    return violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`));
  }
  await expect.poll(faults, { timeout: 30_000 }).toEqual([]);
}

/** Saves test-results/screens/NAME.png. */
export async function saveScreenshot(page: Page, name: string, options: { fullPage?: boolean } = {}) {
  const path = fileURLToPath(new URL(`../../../test-results/screens/${name}.png`, import.meta.url));
  await page.screenshot({ path, animations: 'disabled', ...options });
}
