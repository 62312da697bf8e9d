import { createRequire } from 'node:module';
import { expect, MINAMO_11, MINAMO_15, test } from './traveller';

// The app's workspace is CommonJS to Node.
const load = createRequire(import.meta.url);

/** The tabs that lie under the open one are hidden whole, heading and all. */
const TEXTS_ON_SCREEN = '[dir="auto"]:not([aria-hidden="true"]:has([role="heading"]) *)';

const PHONES = [
  { language: 'en', width: 390, height: 844, textScale: 1 },
  { language: 'ja', width: 430, height: 932, textScale: 1 },
  { language: 'ja', width: 320, height: 640, textScale: 1 },
  { language: 'en', width: 320, height: 844, textScale: 2 },
] as const;

for (const { language, textScale, ...viewport } of PHONES) {
  test.describe(`in ${language}, ${viewport.width} wide, with text at ${textScale * 100}%`, () => {
    test.use({ language, viewport });

    test('the express screens are accessible, and nothing runs off their sides', async ({
      page,
      phone,
      stack,
      traveller,
    }) => {
      const { common, express, watches, more } = load(
        `../../../mobile/i18n/translations/${language}/index.ts`,
      )[language];
      const { stationById, runsByKey } = stack.network;
      const stations = ['kogane', 'yunomori-onsen'].map((id) => stationById.get(id)!.names[language]);
      const trains = ['1011', '7001', '1015'].map((key) => runsByKey.get(key)![0].express!.names[language]);
      const { button, sheet } = traveller;

      async function inspect(name: string) {
        await phone.expectAccessible();
        const overflowing = await page.locator(TEXTS_ON_SCREEN).evaluateAll((texts) =>
          texts
            .filter((text) => {
              const { left, right } = text.getBoundingClientRect();
              return left < 0 || right > innerWidth || text.scrollWidth > text.clientWidth + 1;
            })
            .map((text) => text.textContent),
        );
        await phone.screenshot(`express-${language}-${viewport.width}-${name}`);
        expect.soft(overflowing, name).toEqual([]);
      }

      await phone.useLargeText(textScale);
      await phone.open();
      await page.getByRole('tab', { name: common.tab.Express }).click();
      for (const [index, end] of [common.picker.from, common.picker.to].entries()) {
        await button(`${end}, ${common.picker.choose}`).click();
        await sheet.getByRole('searchbox').fill(stations[index]);
        await sheet.getByText(stations[index], { exact: true }).click();
      }
      await button(express.search).click();
      await button(express.frequent.save.replace('{{train}}', trains[0])).click();
      await inspect('results');

      for (const train of trains) {
        await button(express.train.buySpoken.replace('{{train}}', train)).click();
        await sheet.getByRole('switch', { name: watches.cancelNotice.label }).check();
        await sheet.getByRole('switch', { name: watches.reminder.label }).check();
        if (train === trains[0]) await inspect('sheet');
        const site = await phone.browserPageFrom(async () => {
          await button(express.setup.confirm).click();
          if (train === trains[0]) await phone.denyNotifications();
        });
        await site.close();
      }
      await expect.poll(traveller.watchesOnServer).toHaveLength(3);
      await stack.patchRuns({ ...MINAMO_11, cancelled: true }, { ...MINAMO_15, cancelled: true });
      await stack.patchRuns({ ...MINAMO_15, cancelled: false });

      await button(common.back).click();
      await inspect('search');
      await button(watches.title).click();
      await expect(traveller.watchCard(trains[2])).toContainText(watches.state.reinstated);
      await inspect('watches');

      await button(common.back).click();
      await page.getByRole('tab', { name: common.tab.More }).click();
      await button(more.railInfo).click();
      await inspect('rail-info');
    });
  });
}
