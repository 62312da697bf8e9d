import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { expect, expectAccessible, saveScreenshot, test, type TestStack } from './support';

test.use({ viewport: { width: 480, height: 864 } });

const MINAMO_11 = {
  trainNo: '1011',
  date: '2027-01-07',
  depStationId: 'kogane',
  arrStationId: 'yunomori-onsen',
};

const card = (page: Page, name: string) =>
  page
    .getByRole('article')
    .filter({ has: page.getByRole('heading', { name, exact: true }) })
    .first();

async function statusOf(stack: TestStack, lineId: string, language = 'en') {
  const { body } = await stack.get('/status', { 'accept-language': language });
  return body.find((status) => status.lineId === lineId);
}

test('An incident is posted, revised and resolved, and its subscribers hear of each step', async ({
  page,
  stack,
}) => {
  const rider = await stack.registerDevice();
  await rider.subscribe(['minato']);
  await page.goto(`${stack.standInUrl}/control`);
  await expect(page.getByText('Every line is running normally.')).toBeVisible();

  const form = page.getByRole('region', { name: 'New incident' });
  await form.getByRole('combobox', { name: 'Line' }).selectOption({ label: 'Minato Line' });
  await form.getByRole('combobox', { name: 'From' }).selectOption({ label: 'Hinode' });
  await form.getByRole('combobox', { name: 'To' }).selectOption({ label: 'Shiomi' });
  await form.getByRole('combobox', { name: 'Cause' }).selectOption({ label: 'Heavy rain' });
  await form.getByRole('button', { name: 'Post incident' }).click();
  await expect(page.getByRole('status')).toHaveText('Posted: Minato Line, partly suspended.');
  const section = { state: 'partial', fromStationId: 'hinode', toStationId: 'shiomi' };
  expect(await statusOf(stack, 'minato')).toMatchObject({
    ...section,
    cause: 'Heavy rain',
    resumeEstimate: null,
  });

  const incident = card(page, 'Minato Line');
  await expect(incident).toContainText('Heavy rain, 8:14 · 1 subscriber');
  await incident.getByText('Revise').click();
  await incident.getByRole('checkbox', { name: 'Nagisa Railway' }).check();
  await incident.getByRole('combobox', { name: 'Resumption' }).selectOption({ label: 'In 30 min' });
  await incident.getByRole('button', { name: 'Post revision' }).click();
  await expect(incident).toContainText('back about 8:44');
  expect(await statusOf(stack, 'minato', 'ja')).toMatchObject({
    ...section,
    cause: '大雨',
    altLines: ['nagisa:nagisa'],
    resumeEstimate: '2027-01-07T08:44:00+09:00',
  });

  await incident.getByRole('button', { name: 'Resolve' }).click();
  await expect(incident).toBeHidden();
  expect((await rider.notices()).map(({ kind }) => kind)).toEqual(['disruption', 'update', 'allClear']);
  await page.getByRole('link', { name: 'Feeds' }).click();
  await expect(page.getByRole('article').first()).toContainText('to 1 device');
  await saveScreenshot(page, 'control-room-feeds');
});

test('A whole line is suspended and withdrawn, after a refusal that keeps the form', async ({
  page,
  stack,
  complaints,
}) => {
  complaints.expectFailure(/control\/incident/);
  await page.goto(`${stack.standInUrl}/control`);
  await page.getByRole('radio', { name: 'Suspended', exact: true }).check();
  const from = page.getByRole('combobox', { name: 'From' });
  await expect(from).toHaveValue('');

  await from.selectOption({ label: 'Sakuradai' });
  await page.getByRole('button', { name: 'Post incident' }).click();
  await expect(page.getByRole('status')).toContainText('two different stations');
  await expect(from).toHaveValue('sakuradai');

  await from.selectOption({ label: 'Whole line' });
  await page.getByRole('button', { name: 'Post incident' }).click();
  await expect(card(page, 'Kogane Main Line')).toBeVisible();
  const { state, incidentId } = await statusOf(stack, 'main');
  expect(state).toBe('suspended');

  await page.getByRole('button', { name: 'Withdraw' }).click();
  await expect(page.getByRole('status')).toContainText('Withdrawn');
  expect((await stack.get(`/incidents/${incidentId}`)).body.revisions.at(-1).kind).toBe('withdrawn');
});

test('A watched train appears, and is cancelled, reinstated, given other stock and delayed', async ({
  page,
  stack,
}) => {
  await page.goto(`${stack.standInUrl}/control?tab=trains`);
  await expect(page.getByText('Nobody is watching a train.')).toBeVisible();
  const rider = await stack.registerDevice();
  await rider.call('POST', '/watches', {
    id: randomUUID(),
    ...MINAMO_11,
    cancelNotice: true,
    reminderOffsetMin: null,
  });

  const train = card(page, 'Minamo 11');
  await expect(page.getByText('Nobody is watching a train.')).toBeHidden();
  await expect(train).toContainText('1 watching');
  await train.getByRole('button', { name: 'Cancel' }).click();
  await expect(train.getByText('Cancelled')).toBeVisible();
  await expectAccessible(page);
  await saveScreenshot(page, 'control-room-trains');
  await train.getByRole('button', { name: 'Reinstate' }).click();
  await expect(train.getByText('Cancelled')).toBeHidden();

  await train.getByRole('combobox', { name: 'Rolling stock' }).selectOption('series-12000');
  await expect(train.locator('option[value="series-12000"]')).toHaveAttribute('selected');
  await train.getByRole('combobox', { name: 'Added delay' }).selectOption({ label: '10 min' });
  await expect(page.getByRole('status')).toHaveText('Train 1011 is delayed by 10 min.');

  const { body } = await stack.get('/express?dep=kogane&arr=yunomori-onsen&at=2027-01-07T00:05:00Z');
  expect(body[0]).toMatchObject({ trainNo: '1011', cancelled: false, facilities: ['vending'], delayMin: 10 });
  expect((await rider.notices()).map(({ kind }) => kind)).toEqual(['cancelled', 'reinstated']);

  await page.getByRole('searchbox').fill('kinsei');
  await expect(card(page, 'Kinsei 3')).toBeVisible();
  await page.getByRole('searchbox').fill('<b>none');
  await expect(page.getByText('No such train runs')).toBeVisible();
});

test('A killed feed goes stale as the clock moves on, and recovers when revived', async ({ page, stack }) => {
  await page.goto(`${stack.standInUrl}/control?tab=feeds`);
  const alerts = page.getByRole('listitem').filter({ hasText: 'Alerts' });
  await alerts.getByRole('button', { name: 'Kill' }).click();
  await expect(alerts).toContainText('Dead');
  await page.getByRole('button', { name: '+1 hour' }).click();
  await expect(page.getByRole('status')).toHaveText('The clock says Thu 7 Jan, 9:14.');
  expect(await statusOf(stack, 'main')).toMatchObject({ stale: true });

  await alerts.getByRole('button', { name: 'Revive' }).click();
  await expect(page.getByRole('status')).toHaveText('The alerts feed is live again.');
  expect(await statusOf(stack, 'main')).toMatchObject({ stale: false });

  await page.getByText('Set a date and time').click();
  await page.getByLabel('Date and time').fill('2027-01-06T17:30');
  await page.getByRole('button', { name: 'Set', exact: true }).click();
  await expect(page.getByRole('status')).toHaveText('The clock says Wed 6 Jan, 17:30.');
  const { body: positions } = await stack.get('/positions?lineId=main');
  expect(positions[0].observedAt).toBe('2027-01-06T17:30:00+09:00');
});

test.describe(() => {
  test.use({ scenario: true });

  test("The scenario's incidents are listed, and the feed's stays resolved", async ({ page, stack }) => {
    await page.goto(stack.standInUrl);
    await expect(card(page, 'Kogane Main Line')).toContainText('Signal fault, 7:52 · back about 9:00');
    await expectAccessible(page);
    await saveScreenshot(page, 'control-room-lines', { fullPage: true });

    await page.setViewportSize({ width: 320, height: 640 });
    expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(320);
    await saveScreenshot(page, 'control-room-narrow', { fullPage: true });

    await card(page, 'Minato Line').getByRole('button', { name: 'Resolve' }).click();
    await expect(card(page, 'Minato Line')).toBeHidden();
    await stack.clock.advance(60_000);
    expect(await statusOf(stack, 'minato')).toMatchObject({ state: 'normal' });
  });

  test('The stand-in sites say what they are, and show the train that they were handed', async ({
    page,
    stack,
  }) => {
    const { body: trains } = await stack.get(
      '/express?dep=kogane&arr=yunomori-onsen&at=2027-01-07T00:05:00Z',
    );
    await page.goto(trains.find(({ trainNo }) => trainNo === '1011').reservationUrl);
    await expect(page.getByRole('main')).toContainText(
      /Minamo 11\s+Thu 7 Jan.*9:05\s+Kogane.*Yunomori.Onsen/s,
    );
    await expect(page.getByText('Stand-in', { exact: true })).toBeVisible();
    await expectAccessible(page);
    await saveScreenshot(page, 'stand-in-reservation');

    const { links } = (await stack.get('/network')).body;
    await page.goto(links.find(({ kind }) => kind === 'delayCertificate').url);
    await expect(page.getByRole('heading', { name: 'Delay certificate' })).toBeVisible();
    await expect(page.getByRole('listitem')).toHaveCount(2);
    await saveScreenshot(page, 'stand-in-information');
  });
});
