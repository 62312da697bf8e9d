import { MINUTE_MS, SECOND_MS, type TrainDetail, type TrainPosition } from '@noriba/contract';
import type { Locator, Page } from '@playwright/test';
import { smallNetwork } from '../support/gtfs';
import { expect, test, type Phone, type TestStack } from './support';

const markers = (page: Page) => page.getByTestId('train-marker');
const station = (page: Page, name: string) =>
  page.getByTestId('diagram-station').filter({ has: page.getByText(name, { exact: true }) });
const boxOf = async (locator: Locator) => (await locator.boundingBox())!;
const refresh = (page: Page) => page.getByRole('button', { name: 'Refresh' }).click();

async function openTrains(page: Page, phone: Phone) {
  await phone.open();
  await page.getByRole('tab', { name: 'Trains' }).click();
}

async function pickLine(page: Page, name: string) {
  await page.getByRole('button', { name: /^Line, / }).click();
  await page.getByRole('radio', { name }).click();
}

async function positionsOn(stack: TestStack, lineId: string): Promise<TrainPosition[]> {
  return (await stack.get(`/positions?lineId=${lineId}`)).body;
}

test('Acceptance 3: Position display', async ({ page, phone, stack }) => {
  const nameOf = (id: string | null) => stack.network.stationById.get(id!)!.names.en;
  const train = (await positionsOn(stack, 'minato')).find(({ betweenFrom }) => betweenFrom !== null)!;
  await stack.feeds.publish('tripUpdates', [{ id: train.trainNo!, tripUpdate: { trip: {}, delay: 5 * 60 } }]);
  await openTrains(page, phone);
  await pickLine(page, 'Minato Line');

  const marker = page.getByRole('button', {
    name: new RegExp(`Between ${nameOf(train.betweenFrom)} and ${nameOf(train.betweenTo)}.*5 minutes late`),
  });
  const type = stack.network.serviceTypes.find(({ id }) => id === train.type)!.names.en;
  for (const fact of [type, nameOf(train.destinationId), `${train.cars} cars`, '+5 min'])
    await expect(marker).toContainText(fact);

  await marker.scrollIntoViewIfNeeded();
  const ends = await Promise.all(
    [train.betweenFrom, train.betweenTo].map((id) => boxOf(station(page, nameOf(id)))),
  );
  const [upper, lower] = ends.sort((a, b) => a.y - b.y);
  const box = await boxOf(marker);
  expect(box.y).toBeGreaterThanOrEqual(upper.y + upper.height);
  expect(box.y + box.height).toBeLessThanOrEqual(lower.y);
  await phone.expectAccessible();
});

test('The picker offers the 19 lines, and remembers the last', async ({ page, phone }) => {
  await openTrains(page, phone);
  await page.getByRole('button', { name: /^Line, / }).click();
  await expect(page.getByRole('radio')).toHaveCount(19);
  await page.getByRole('radio', { name: 'Airport Line' }).click();
  await expect(station(page, 'Hagoromo')).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .toMatch(/positionLineId\W+airport/);

  await openTrains(page, phone);
  await station(page, 'Hagoromo').click();
  await expect(page.getByRole('heading', { name: 'Hagoromo' })).toBeVisible();
});

test('A refresh comes every 30 seconds while the diagram shows, and keeps its place', async ({
  page,
  phone,
  stack,
}) => {
  let asked = 0;
  page.on('request', (request) => void (asked += Number(request.url().includes('/positions'))));
  await page.clock.install();
  await openTrains(page, phone);
  await station(page, 'Kunisawa').scrollIntoViewIfNeeded();
  const labels = () =>
    markers(page).evaluateAll((all) => all.map((marker) => marker.getAttribute('aria-label')));
  const before = await labels();

  await stack.clock.advance(MINUTE_MS);
  await page.clock.fastForward(30 * SECOND_MS);
  await expect.poll(labels).not.toEqual(before);
  await expect(station(page, 'Kunisawa')).toBeInViewport();

  await page.getByRole('tab', { name: 'More' }).click();
  await expect(page.getByRole('heading', { name: 'More' })).toBeVisible();
  const askedWhileShown = asked;
  await page.clock.fastForward(2 * MINUTE_MS);
  expect(asked).toBe(askedWhileShown);
  await page.getByRole('tab', { name: 'Trains' }).click();
  await expect.poll(() => asked).toBeGreaterThan(askedWhileShown);
  await expect(station(page, 'Kunisawa')).toBeInViewport();
});

test('Offline, Train Position shows a notice with Retry, and recovers', async ({ page, phone }) => {
  await openTrains(page, phone);
  await expect(markers(page).first()).toBeVisible();
  await phone.setAirplaneMode(true);
  await refresh(page);
  await expect(page.getByRole('status').filter({ hasText: 'Offline · last updated 8:14' })).toBeVisible();

  await pickLine(page, 'Minato Line');
  await expect(page.getByText('You are offline')).toBeVisible();
  await page.getByRole('button', { name: 'Retry' }).click();
  await phone.setAirplaneMode(false);
  await expect(station(page, 'Hinode')).toBeVisible();
});

test.describe(() => {
  // Tall enough for the list's render window to cover the whole line.
  test.use({ scenario: true, viewport: { width: 320, height: 1000 } });
  test('B7: every train of the busiest line stands clear at 320 points', async ({ page, phone, stack }) => {
    await openTrains(page, phone);
    await expect(markers(page)).toHaveCount((await positionsOn(stack, 'main')).length);

    const faults = () =>
      markers(page)
        .or(page.getByTestId('diagram-station'))
        .evaluateAll((all) =>
          all.flatMap((element, index) => {
            const a = element.getBoundingClientRect();
            const overlaps = all.slice(index + 1).some((other) => {
              const b = other.getBoundingClientRect();
              return (
                a.left + 1 < b.right && b.left + 1 < a.right && a.top + 1 < b.bottom && b.top + 1 < a.bottom
              );
            });
            const spills = a.left < 0 || a.right > 320 || element.scrollWidth > element.clientWidth + 1;
            return overlaps || spills ? element.textContent : [];
          }),
        );
    await expect.poll(faults).toEqual([]);
  });
});

test.describe('On a small railway', () => {
  test.use({ at: '2027-01-07T09:14:00+09:00', network: async ({}, use) => use(await smallNetwork()) });

  test('B6: a position turns grey after 2 minutes, and goes after 10', async ({ page, phone, stack }) => {
    await openTrains(page, phone);
    const express = markers(page).filter({ hasText: 'Ltd. Exp.' });
    await expect(express).not.toContainText('Last seen');
    await stack.feeds.kill('vehiclePositions');
    await stack.clock.advance(3 * MINUTE_MS);
    await expect(express).toContainText(/Last seen 9:1[34]/);
    await phone.expectAccessible();

    await stack.clock.advance(8 * MINUTE_MS);
    await expect(markers(page)).toHaveCount(0);
    await expect(page.getByText('No trains are reporting a position')).toBeVisible();
  });

  test('Every suspended section is drawn as such', async ({ page, phone, stack }) => {
    await openTrains(page, phone);
    await expect(station(page, 'Central')).toHaveAccessibleName(/Departure board/);
    await expect(station(page, 'Park')).not.toHaveAccessibleName(/Departure board/);
    for (const [fromStationId, toStationId] of [
      ['central', 'park'],
      ['river', 'cape'],
    ]) {
      await stack.putIncident(fromStationId, {
        sections: [{ lineId: 'main', state: 'partial', fromStationId, toStationId }],
        cause: 'Flood',
      });
    }
    await expect(page.getByRole('group', { name: /^Suspended between/ })).toHaveCount(3);
    await expect(page.getByRole('group', { name: 'Suspended between Hill and Cape' })).toBeAttached();
    await page.getByRole('button', { name: 'Details', exact: true }).click();
    await expect(page.getByRole('heading', { name: 'Service status' })).toBeVisible();
  });

  test('Train Detail gives the stops to come, and Reserve only for a limited express', async ({
    page,
    phone,
    stack,
  }) => {
    await stack.delayTrain({ trainNo: '1001', date: '2027-01-07' }, 5);
    const train: TrainDetail = (await stack.get('/trains/2027-01-07_1001')).body;
    await openTrains(page, phone);
    await markers(page).filter({ hasText: 'Ltd. Exp.' }).click();

    await expect(page.getByRole('heading', { name: 'Swift 1' })).toBeVisible();
    for (const name of [
      'Train no., 1001',
      `Cars, ${train.cars} cars`,
      'Delay, 5 minutes late',
      'Next stop, Hill, 9:22',
    ]) {
      await expect(page.getByRole('group', { name })).toBeVisible();
    }
    const stops = page.getByTestId('train-stop');
    await expect(stops).toHaveText([/Hill.*9:179:22/, /Cape.*9:239:28/]);
    await page.getByRole('button', { name: 'Show all' }).click();
    await expect(stops.first()).toHaveText(/Central.*Departed/);
    await phone.expectAccessible();

    const site = await phone.browserPageFrom(() => page.getByRole('button', { name: 'Reserve' }).click());
    expect(site.url()).toBe(train.reservationUrl);

    await page.getByRole('button', { name: 'Back' }).click();
    await markers(page).filter({ hasText: 'Local' }).first().click();
    await expect(page.getByRole('group', { name: /^Next stop/ })).toBeVisible();
    await expect(page.getByRole('button', { name: 'Reserve' })).toHaveCount(0);
  });
});
