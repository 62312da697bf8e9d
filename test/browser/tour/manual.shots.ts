import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { test } from './steps';
import { WALKS } from './walks';

/** Long enough for a sheet to rise, a list to settle and a picture to be drawn. */
const AT_REST_MS = 1000;

const ridersGuide = readFileSync(new URL('../../../docs/riders.md', import.meta.url), 'utf8');

test.use({ scenario: true, deviceScaleFactor: 1.5, viewport: { width: 390, height: 800 } });

for (const [who, walk] of Object.entries(WALKS)) {
  test(`the manual's pictures of ${who}`, async ({ page, phone, rider, stack }) => {
    async function pause(screen: string) {
      await rider.settled();
      if (!ridersGuide.includes(`screens/${screen}.png`)) return;
      await page.waitForTimeout(AT_REST_MS);
      const path = fileURLToPath(new URL(`../../../docs/screens/${screen}.png`, import.meta.url));
      await page.screenshot({ path, style: '[data-testid="toast"] { display: none }' });
    }

    await phone.open();
    await walk({ page, phone, rider, stack, pause });
  });
}
