import { expect, test } from './support';
import { chooseEnds, openFromMore } from './support/routeSearch';

const suspension = (lineId, fromStationId?, toStationId?) => ({
  sections: [{ lineId, state: fromStationId ? 'partial' : 'suspended', fromStationId, toStationId }],
  cause: 'Signal fault',
});

test('Acceptance 11: Detour diagram', async ({ page, phone, stack }) => {
  await phone.open();
  await page.getByRole('button', { name: /Pick your lines/ }).click();
  await page.getByRole('switch', { name: /^Kogane Main Line/ }).click();
  const subscribed = page.waitForResponse(
    (response) => response.request().method() === 'PUT' && response.ok(),
  );
  await page.getByRole('button', { name: 'Save' }).click();
  await phone.allowNotifications();
  await subscribed;

  await stack.putIncident('fault', {
    ...suspension('main', 'sakuradai', 'takamine'),
    altLines: ['metro:tozai', 'nagisa:nagisa'],
  });
  await phone.notifications.getByRole('button', { name: 'Show' }).click();
  await page.getByRole('button', { name: 'Find detour' }).click();

  await expect(
    page.getByRole('group', { name: 'Sakuradai → Takamine, Avoiding the suspended section' }),
  ).toBeVisible();
  const routes = page.getByTestId('detour-route');
  await expect(routes.first().getByRole('button')).toHaveAccessibleName(/^\d+ min, 1 transfer, Substitute$/);
  await expect(routes.first().getByRole('group', { name: /^Nagisa Railway, Substitute line/ })).toBeVisible();
  await routes.nth(1).getByRole('button').click();
  for (const walk of [
    /Takamine to Takamine-Honmachi.*280 m · 4 min/,
    /Sakuradai to Sakura-Kōen.*350 m · 5 min/,
  ]) {
    const diagram = page.getByRole('img', { name: walk });
    await expect(diagram).toBeVisible();
    await expect(diagram).toHaveJSProperty('naturalWidth', 324);
  }
  await phone.expectAccessible();
});

test('with no way around, the detour search points to the service status', async ({ page, phone, stack }) => {
  await stack.putIncident('fault', suspension('okuyu'));
  await phone.open();
  await openFromMore(page, 'Detour search');
  await page.getByRole('button', { name: /→.*Okuyu Line/ }).click();

  await expect(page.getByText('No detour found; use alternative transport info.')).toBeVisible();
  await page.getByRole('button', { name: 'See service status' }).click();
  await expect(page.getByRole('heading', { name: 'Service status' })).toBeVisible();
});

test('an offline detour search says so, and answers once the phone is back online', async ({
  page,
  phone,
}) => {
  await phone.open();
  await openFromMore(page, 'Detour search');
  await chooseEnds(page, 'Sakuradai', 'Takamine');
  await phone.expectAccessible();
  await phone.setAirplaneMode(true);
  await page.getByRole('button', { name: 'Find detour' }).click();

  await expect(page.getByText('You are offline')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await phone.setAirplaneMode(false);
  await expect(page.getByTestId('detour-route').first()).toContainText('No transfers');
});
