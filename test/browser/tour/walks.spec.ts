import { clippedText } from './clippedText';
import { expect, test } from './steps';
import { WALKS } from './walks';

const PHONES = [
  { language: 'en', width: 390, height: 844, textScale: 1 },
  { language: 'ja', width: 320, height: 640, textScale: 1 },
  { language: 'en', width: 320, height: 740, textScale: 2 },
  { language: 'ja', width: 430, height: 932, textScale: 2 },
] as const;

for (const { language, textScale, ...viewport } of PHONES) {
  test.describe(`in ${language}, ${viewport.width} wide, with text at ${textScale * 100}%`, () => {
    test.use({ language, viewport, scenario: true });

    for (const [who, walk] of Object.entries(WALKS)) {
      test(`${who} meets only accessible, unclipped screens`, async ({ page, phone, rider, stack }) => {
        test.slow();
        async function pause(screen: string) {
          await rider.settled();
          if (textScale === 1) await phone.expectAccessible();
          await phone.screenshot(`${language}-${viewport.width}-${textScale * 100}/${screen}`);
          expect.soft(await page.evaluate(clippedText), screen).toEqual([]);
        }

        if (textScale > 1) await phone.useLargeText(textScale);
        await phone.open();
        await walk({ page, phone, rider, stack, pause });
      });
    }
  });
}
