import { expect, test } from './support';

test('P3: the server is probed only while it is unreachable, and the app recovers by itself', async ({
  page,
  phone,
  stack,
}) => {
  const probes: string[] = [];
  page.on('request', (request) => request.method() === 'HEAD' && probes.push(request.url()));
  phone.expectFailedRequest(new RegExp(stack.apiUrl));
  const offlineNote = page.getByText(/^Offline/);

  await phone.open();
  await expect(page.getByText(/Updated 8:14/)).toBeVisible();
  expect(probes).toEqual([]);

  await page.route(`${stack.apiUrl}/**`, (route) => route.abort());
  await page.getByRole('button', { name: 'Refresh' }).click();
  await expect(offlineNote).toBeVisible();
  await expect.poll(() => new Set(probes)).toEqual(new Set([`${stack.apiUrl}/health`]));

  await page.unrouteAll();
  await expect(offlineNote).toBeHidden({ timeout: 30_000 });
});
