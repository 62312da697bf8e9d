import { expect, test } from './support';

test('Airplane mode cuts requests and sockets, and the app still reloads', async ({ page, phone, stack }) => {
  const title = page.getByText('Noriba', { exact: true });
  const probe = () =>
    page.evaluate(async (apiUrl) => {
      const socket = new WebSocket(`${apiUrl.replace('http', 'ws')}/live`);
      const opened = new Promise((resolve) => {
        socket.onopen = () => resolve(true);
        socket.onclose = () => resolve(false);
      });
      const earlierSocket = globalThis.probeSocket?.readyState === WebSocket.OPEN;
      globalThis.probeSocket = socket;
      const request = await fetch(`${apiUrl}/health`).then(
        ({ ok }) => ok,
        () => false,
      );
      return { online: navigator.onLine, request, socket: await opened, earlierSocket };
    }, stack.apiUrl);
  const cutOff = { online: false, request: false, socket: false, earlierSocket: false };
  const connected = { online: true, request: true, socket: true };

  await phone.open();
  await expect(title).toBeVisible();
  expect(await probe()).toMatchObject(connected);

  await phone.setAirplaneMode(true);
  expect(await probe()).toEqual(cutOff);
  await page.reload();
  await expect(title).toBeVisible();
  expect(await probe()).toEqual(cutOff);

  await phone.setAirplaneMode(false);
  expect(await probe()).toMatchObject(connected);
});

test('Large text doubles size and line height once, but for capped text and icons', async ({
  page,
  phone,
}) => {
  await phone.useLargeText();
  await phone.open();
  await expect(page.getByText('Noriba', { exact: true })).toBeVisible();
  const samples = `<div id="samples" style="font: 10px/20px serif">
    <p>plain <b>nested</b></p> <p data-testid="capped-text">capped</p> <p style="font-family: feather">icon</p>
  </div>`;
  await page
    .locator('#root')
    .evaluate((root, markup) => root.insertAdjacentHTML('beforeend', markup), samples);

  const sizes = await page
    .locator('#samples *')
    .evaluateAll((texts) =>
      texts.map((text) => getComputedStyle(text)).map((style) => `${style.fontSize}/${style.lineHeight}`),
    );
  expect(sizes).toEqual(['20px/40px', '20px/40px', '13px/26px', '10px/20px']);
});

test('Console errors, uncaught errors, refusals and outside requests are all noticed', async ({
  page,
  stack,
  complaints,
}) => {
  await page.route('https://outside.invalid/', (route) => route.fulfill({ status: 204 }));
  await page.goto(`${stack.standInUrl}/control`);
  await page.evaluate(async () => {
    console.error('Logged');
    reportError(new Error('Uncaught'));
    await fetch('/missing');
    await fetch('https://outside.invalid/');
  });

  await expect.poll(() => complaints.found.length).toBe(4);
  expect(complaints.found.splice(0).sort()).toEqual([
    expect.stringMatching(/^Console error: Failed to load resource.*404/),
    expect.stringContaining('Console error: Logged'),
    expect.stringContaining('Page error: Error: Uncaught'),
    'Request to an outside host: https://outside.invalid/',
  ]);
});
