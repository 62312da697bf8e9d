import type { Language } from '@noriba/contract';
import { test as base, expect, type Page } from '@playwright/test';
import { startTestStack, type TestStack, type TestStackOptions } from '../../support/devStack';
import { collectComplaints, type Complaints } from './complaints';
import { controlConnection } from './connection';
import { scaleText } from './largeText';
import { expectAccessible, saveScreenshot } from './pageChecks';

export { expect, expectAccessible, saveScreenshot, type TestStack };

/** What a rider does to the phone, as against the app's screens. */
async function createPhone(page: Page, { apiUrl, standInUrl }: TestStack, complaints: Complaints) {
  const context = page.context();
  const appUrl = process.env.NORIBA_APP_URL!;
  await context.addInitScript((noribaAddresses) => Object.assign(globalThis, { noribaAddresses }), {
    apiUrl,
    standInUrl,
  });
  const permissionPrompt = page.getByRole('alertdialog');

  return {
    open: () => page.goto(appUrl),
    setAirplaneMode: await controlConnection(context, appUrl, complaints),
    permissionPrompt,
    allowNotifications: () => permissionPrompt.getByRole('button', { name: /^(Allow|許可)$/ }).click(),
    denyNotifications: () =>
      permissionPrompt.getByRole('button', { name: /^(Don.t allow|許可しない)$/ }).click(),
    notifications: page.getByTestId('notification'),
    /** Call it before `open`. */
    useLargeText: (scale = 2) => context.addInitScript(scaleText, scale),
    /** The page that `action` opens in the system browser. */
    async browserPageFrom(action: () => Promise<unknown>): Promise<Page> {
      const [opened] = await Promise.all([context.waitForEvent('page'), action()]);
      await opened.waitForURL(/^http/);
      return opened;
    },
    /** Chromium logs an error for each failed or refused request. This excuses those whose URL matches. */
    expectFailedRequest: complaints.expectFailure,
    expectAccessible: () => expectAccessible(page),
    screenshot: (name: string) => saveScreenshot(page, name),
  };
}

export type Phone = Awaited<ReturnType<typeof createPhone>>;

type Options = Omit<TestStackOptions, 'corsOrigins'> & { language: Language };

export const test = base.extend<Options & { stack: TestStack; complaints: Complaints; phone: Phone }>({
  at: [undefined, { option: true }],
  scenario: [false, { option: true }],
  network: [undefined, { option: true }],
  replay: [undefined, { option: true }],
  language: ['en', { option: true }],
  locale: ({ language }, use) => use(language === 'ja' ? 'ja-JP' : 'en-US'),
  timezoneId: ({ stack }, use) => use(stack.network.calendar.timeZone),

  async stack({ at, scenario, network, replay }, use) {
    const corsOrigins = [new URL(process.env.NORIBA_APP_URL!).origin];
    const stack = await startTestStack({ at, scenario, network, replay, corsOrigins });
    await use(stack);
    await stack.close();
  },

  // The stack is named first, so that it outlives the pages that call it.
  complaints: [
    async ({ stack, context }, use) => {
      const complaints = collectComplaints(context);
      await use(complaints);
      expect(complaints.found, "the browser's errors").toEqual([]);
      expect(stack.loggedErrors, "the server's errors").toEqual([]);
    },
    { auto: true },
  ],

  phone: async ({ page, stack, complaints }, use) => use(await createPhone(page, stack, complaints)),
});
