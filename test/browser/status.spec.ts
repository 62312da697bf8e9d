import { MINUTE_MS } from '@noriba/contract';
import { countOf, expect, SIGNAL_FAULT, subscribeFromTop, subscriptionCount, test } from './tour/steps';

test('Acceptance 1: Line alert', async ({ page, phone, rider, stack }) => {
  await phone.open();
  await expect(rider.control('button', 'Kogane Main Line, Normal')).toBeVisible();
  await expect(phone.permissionPrompt).toBeHidden();
  await subscribeFromTop(rider, phone, stack, 'main');

  await stack.putIncident('fault', SIGNAL_FAULT);
  await expect(phone.notifications).toContainText(/Kogane Main Line.*7 Jan.*7:52/);
  await expect(rider.control('button', 'Kogane Main Line, Partly suspended')).toBeVisible();

  await phone.notifications.getByRole('button', { name: 'Show' }).click();
  await expect(page.getByRole('heading', { name: 'Service status' })).toBeVisible();
  await expect(rider.control('group', 'Affected section, Sakuradai – Takamine')).toBeVisible();
  await expect(rider.control('group', 'Cause, Signal fault')).toBeVisible();
  await expect(rider.control('group', 'Occurred, Thu 7 Jan, 7:52')).toBeVisible();
  await expect(rider.control('group', 'Expected to resume, Undetermined')).toBeVisible();
  await rider.back();
  await expect(page.getByRole('heading', { name: 'Noriba' })).toBeVisible();
});

test('Acceptance 2: Unsubscribed line', async ({ page, phone, rider, stack }) => {
  await phone.open();
  await subscribeFromTop(rider, phone, stack, 'minato');
  await stack.putIncident('fault', SIGNAL_FAULT);
  await expect(rider.control('button', 'Kogane Main Line, Partly suspended')).toBeVisible();

  // Notices come in order, so once this later one is here the first can no longer be on its way.
  await stack.putIncident('wind', { sections: [{ lineId: 'minato', state: 'delayed' }], cause: 'Wind' });
  await expect(phone.notifications).toHaveText([/Minato Line/]);
  await page.reload();
  await rider.tap('Notices, 1 new');
  await expect(page.getByRole('button', { name: /Line/ })).toHaveText([/Minato Line/]);
});

test('S5, N3: revisions reach an open Status Detail, and share one tray entry', async ({
  page,
  phone,
  rider,
  stack,
}) => {
  await phone.open();
  await subscribeFromTop(rider, phone, stack, 'main');
  await rider.tap('Kogane Main Line');
  await stack.putIncident('fault', SIGNAL_FAULT);
  await expect(rider.control('group', 'Alternative transport, Not announced')).toBeVisible();

  await stack.clock.advance(5 * MINUTE_MS);
  await stack.putIncident('fault', {
    ...SIGNAL_FAULT,
    altLines: ['metro:tozai'],
    resumeEstimate: '2027-01-07T09:00:00+09:00',
  });
  await expect(rider.control('group', 'Expected to resume, About 9:00')).toBeVisible();
  await expect(rider.control('group', 'Alternative transport, In effect, Metro Tōzai Line')).toBeVisible();
  await expect(rider.control('group', '8:19, Resumption expected about 9:00')).toBeVisible();
  await expect(rider.control('group', '8:14, Partly suspended · Sakuradai – Takamine')).toBeVisible();
  await expect(phone.notifications).toHaveText([/9:00/]);

  await stack.clock.advance(60 * MINUTE_MS);
  await expect(page.getByText('This time has passed.')).toBeVisible();
  await expect(rider.control('group', 'Kogane Main Line, Partly suspended')).toBeVisible();
});

test('S1: an old notice opens its ended incident', async ({ page, phone, rider, stack }) => {
  await phone.open();
  await subscribeFromTop(rider, phone, stack, 'main');
  await rider.tap('Notices');
  await stack.putIncident('fault', SIGNAL_FAULT);
  await expect(phone.notifications).toBeVisible();
  await stack.resolveIncident('fault');

  await page
    .getByRole('button', { name: /^Kogane Main Line/ })
    .last()
    .click();
  await expect(rider.control('group', 'Kogane Main Line, Normal')).toBeVisible();
  await expect(page.getByText('This disruption has ended')).toBeVisible();
  await expect(rider.control('group', 'Cause, Signal fault')).toBeVisible();
});

test('S4: a silent feed makes normal lines unavailable, and keeps known disruptions', async ({
  phone,
  rider,
  stack,
}) => {
  await stack.putIncident('fault', SIGNAL_FAULT);
  await phone.open();
  await rider.tab('Status');
  await expect(rider.control('button', 'Minato Line, Normal')).toBeVisible();

  await stack.feeds.kill('alerts');
  await stack.clock.advance(11 * MINUTE_MS);
  await expect(rider.control('button', 'Minato Line, Status unavailable')).toBeVisible();
  await expect(rider.control('button', 'Kogane Main Line, Partly suspended')).toContainText('7:52');
});

test('a refused permission still saves the line, and shows the banner', async ({
  page,
  phone,
  rider,
  stack,
}) => {
  await phone.open();
  await rider.tap('Kogane Main Line');
  await rider.control('switch', 'Alert me').click();
  await phone.denyNotifications();

  await expect(rider.control('button', 'Notifications are off')).toContainText('Open settings');
  await expect.poll(() => subscriptionCount(stack)).toBe(1);
  await page.reload();
  await rider.tab('More');
  await rider.tap('Notification settings');
  await expect(rider.control('switch', 'Kogane Main Line')).toBeChecked();
  await expect(rider.control('button', 'Notifications are off')).toBeVisible();
});

test('a subscription changed offline survives a reload, and syncs later', async ({
  page,
  phone,
  rider,
  stack,
}) => {
  await phone.open();
  await subscribeFromTop(rider, phone, stack, 'minato');
  await phone.setAirplaneMode(true);
  await rider.tab('More');
  await rider.tap('Notification settings');
  await rider.control('switch', 'Kogane Main Line').click();
  await rider.tap('Save');
  await expect(page.getByText('once you are back online')).toBeVisible();

  await page.reload();
  await rider.tab('Status');
  await expect(rider.control('radio', 'My lines, 2')).toBeVisible();
  expect(await subscriptionCount(stack)).toBe(1);

  await phone.setAirplaneMode(false);
  await expect.poll(() => subscriptionCount(stack)).toBe(2);
  await stack.putIncident('fault', SIGNAL_FAULT);
  await expect(phone.notifications).toContainText('Kogane Main Line');
});

test('leaving Notification Settings with unsaved changes asks first', async ({ phone, rider }) => {
  await phone.open();
  await rider.tap('Hear it first');
  await rider.control('switch', 'Quiet hours').click();
  await rider.back();
  await rider.tap('Discard changes');
  await rider.tap('Hear it first');
  await expect(rider.control('switch', 'Quiet hours')).not.toBeChecked();
});

test('N5: quiet hours are picked in half hours, and kept', async ({ page, phone, rider }) => {
  await phone.open();
  await rider.tap('Hear it first');
  await rider.control('switch', 'Quiet hours').click();
  await rider.tap('Until, 6:00');
  await expect(page.getByRole('radiogroup', { name: 'Minute' }).getByRole('radio')).toHaveText(['00', '30']);
  await page.getByRole('radiogroup', { name: 'Hour' }).hover();
  await page.mouse.wheel(0, 50);
  await expect(rider.control('radio', '7')).toBeChecked();
  await rider.control('radio', '30').click();
  await rider.tap('Done');
  await rider.tap('Save');

  await rider.tap('Hear it first');
  await expect(rider.control('button', 'Until, 7:30')).toBeVisible();
});

test('a status is shared as text', async ({ page, phone, rider, stack }) => {
  await page.addInitScript(() => {
    navigator.share = async (data) => void Object.assign(globalThis, { shared: data?.text });
  });
  await stack.putIncident('fault', SIGNAL_FAULT);
  await phone.open();
  await rider.tap('Kogane Main Line');
  await rider.tap('Share');
  expect(await page.evaluate('shared')).toBe(
    'Kogane Main Line: Partly suspended\nSakuradai – Takamine\nCause: Signal fault\nKogane Railway · Thu 7 Jan, 8:14',
  );
});

test('N1: after a change of language, the screens and the notices follow', async ({
  phone,
  rider,
  stack,
}) => {
  await phone.open();
  await subscribeFromTop(rider, phone, stack, 'main');
  await rider.tab('More');
  await rider.tap('Language');
  await rider.control('radio', '日本語').click();
  await rider.control('tab', 'トップ').click();
  await expect.poll(() => countOf(stack, "devices where language = 'ja'")).toBe(1);

  await stack.putIncident('fault', SIGNAL_FAULT);
  await expect(rider.control('button', '黄金本線, 一部運転見合わせ')).toContainText('信号故障');
  await expect(phone.notifications).toContainText('黄金本線');
});

test('P3: "Delete my data" removes the device from the server', async ({ phone, rider, stack }) => {
  await phone.open();
  await subscribeFromTop(rider, phone, stack, 'main');
  await rider.tab('More');
  await rider.tap('About');
  await rider.tap('Delete my data');
  await rider.tap('Delete');
  await expect.poll(() => countOf(stack, 'devices')).toBe(0);
  await rider.back();
  await rider.tab('Top');
  await expect(rider.control('button', 'Hear it first')).toBeVisible();
});

test.describe('on a phone in another zone', () => {
  test.use({ timezoneId: 'America/New_York' });

  test("T1: times are the railway's, and the app says so once", async ({ page, phone, rider }) => {
    await phone.open();
    await expect(page.getByText('local time, which is 8:14 now')).toBeVisible();
    await rider.tap('OK');
    await page.reload();
    await expect(page.getByText('Updated 8:14')).toBeVisible();
    await expect(page.getByText('local time')).toBeHidden();
  });
});
