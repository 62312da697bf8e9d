import { expect, test } from './support';

test.use({ viewport: { width: 1280, height: 900 }, isMobile: false });

test('A wide window shows the app in a phone frame, with its prompt and notices inside', async ({
  page,
  phone,
  stack,
}) => {
  await phone.open();
  const app = page.getByTitle('Noriba', { exact: true }).contentFrame();
  await expect(page.getByTitle('Control room').contentFrame().getByRole('heading').first()).toBeVisible();

  await app.getByRole('button', { name: /Pick your lines/ }).click();
  expect(await app.locator('body').evaluate(() => window.innerWidth)).toBe(390);
  await app.getByRole('switch', { name: /^Kogane Main Line/ }).click();
  const subscribed = page.waitForResponse((reply) => reply.request().method() === 'PUT');
  await app.getByRole('button', { name: 'Save' }).click();
  await expect(app.getByRole('alertdialog')).toBeVisible();
  await app.getByRole('button', { name: 'Allow', exact: true }).click();
  await subscribed;

  const section = {
    lineId: 'main',
    state: 'partial',
    fromStationId: 'sakuradai',
    toStationId: 'takamine',
  } as const;
  await stack.putIncident('signal-fault', { sections: [section], cause: 'Signal fault' });
  await expect(app.getByTestId('notification')).toContainText('Kogane Main Line');
  await app.getByRole('button', { name: 'Dismiss' }).click();
  await expect(app.getByTestId('notification')).toHaveCount(0);
});
