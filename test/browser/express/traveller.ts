import type { ExpressWatch } from '@noriba/contract';
import type { Page } from '@playwright/test';
import { test as base, expect, type Phone, type TestStack } from '../support';

export { expect };

/** The tests start at 8:14 on this Thursday. */
export const TODAY = '2027-01-07';
/** Leaves Kogane at 9:05, and reaches Yunomori Onsen at 10:29. */
export const MINAMO_11 = { trainNo: '1011', date: TODAY };
/** The same, an hour later. */
export const MINAMO_15 = { trainNo: '1015', date: TODAY };

export const tokyoTime = (time: string, date = TODAY) => Date.parse(`${date}T${time}+09:00`);

interface Notices {
  cancellation?: boolean;
  /** Such as `0:30`. */
  reminder?: string;
}

/** The steps that a limited-express traveller takes through the English screens. */
function createTraveller(page: Page, phone: Phone, stack: TestStack) {
  const button = (name: string | RegExp) => page.getByRole('button', { name, exact: true });
  const sheet = page.getByRole('dialog');
  const wheel = (name: string) => sheet.getByRole('radiogroup', { name, exact: true });
  const turn = (name: string, to: string) => wheel(name).getByText(to, { exact: true }).click();
  const confirm = button('Save and open reservation site');

  let installId = '';
  page.on('request', (request) => {
    if (request.method() === 'POST' && request.url().endsWith('/devices'))
      ({ installId } = request.postDataJSON());
  });

  const askServer = (path: string) => stack.get(path, { authorization: `Bearer ${installId}` });

  async function pickStation(end: 'From' | 'To', station: string) {
    await button(new RegExp(`^${end}, `)).click();
    await sheet.getByRole('searchbox').fill(station);
    await sheet.getByText(station, { exact: true }).click();
    await expect(button(`${end}, ${station}`)).toBeVisible();
  }

  async function pickReminder(offset: string) {
    const [hours, minutes] = offset.split(':');
    await turn('Hours before departure', hours);
    await turn('Minutes before departure', minutes);
  }

  async function setUpNotices(train: string, { cancellation, reminder }: Notices = {}) {
    await button(`Buy ${train}`).click();
    if (cancellation) await sheet.getByRole('switch', { name: 'Tell me if it is cancelled' }).check();
    if (reminder) {
      await sheet.getByRole('switch', { name: 'Remind me before boarding' }).check();
      await pickReminder(reminder);
    }
  }

  async function fillSearch(from = 'Kogane', to = 'Yunomori Onsen') {
    await phone.open();
    await page.getByRole('tab', { name: 'Express' }).click();
    await pickStation('From', from);
    await pickStation('To', to);
  }

  let asked = false;

  return {
    button,
    sheet,
    wheel,
    confirm,
    fillSearch,
    pickReminder,
    setUpNotices,
    submit: () => button('Search trains').click(),
    back: () => button('Back').click(),
    results: page.getByTestId('express-train').filter({ visible: true }),
    result: (train: string) =>
      page
        .getByTestId('express-train')
        .filter({ visible: true, has: page.getByText(train, { exact: true }) }),
    watches: page.getByTestId('watch').filter({ visible: true }),
    watchCard: (train: string) =>
      page.getByTestId('watch').filter({ visible: true, has: page.getByText(train, { exact: true }) }),

    async search(from?: string, to?: string) {
      await fillSearch(from, to);
      await button('Search trains').click();
    },
    async pickDate(date: string) {
      await button(/^Date, /).click();
      if (date.endsWith('Feb')) await button('Next month').click();
      await sheet.getByRole('radio', { name: date }).click();
    },
    async pickTime(time: string) {
      const [hour, minute] = time.split(':');
      await button(/^Time, /).click();
      await turn('Hour', hour);
      await turn('Minute', minute);
      await button('Done').click();
    },
    /** Goes from the results to the reservation site and back, and gives the site's text. */
    async watch(train: string, notices?: Notices) {
      await setUpNotices(train, notices);
      const site = await phone.browserPageFrom(async () => {
        await confirm.click();
        if (!asked) await phone.allowNotifications();
        asked = true;
      });
      const text = await site.locator('body').innerText();
      await site.close();
      return text;
    },
    /** Starts the app afresh. */
    async openWatches() {
      await phone.open();
      await page.getByRole('tab', { name: 'Express' }).click();
      await button('My express watches').click();
    },
    askServer,
    watchesOnServer: async (): Promise<ExpressWatch[]> => (await askServer('/watches')).body,
  };
}

export const test = base.extend<{ traveller: ReturnType<typeof createTraveller> }>({
  traveller: ({ page, phone, stack }, use) => use(createTraveller(page, phone, stack)),
});
