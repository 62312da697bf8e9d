import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { startTestStack } from '../../test/support/devStack';
import { smallNetwork } from '../../test/support/gtfs';
import { alertEntity, encodeFeed } from '../../test/support/realtime';
import { loadReplay } from './replay';

const EARLIER = '2027-01-07T09:06:00+09:00';
const LATER = '2027-01-07T09:06:30+09:00';
const trip = { tripId: 't1001' };
const TRAIN = { id: 'train', tripUpdate: { trip, delay: 240 }, vehicle: { trip, stopId: 'central_1' } };

function folderWith(files: Record<string, Uint8Array | string>) {
  const folder = mkdtempSync(join(tmpdir(), 'noriba-replay-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  for (const [name, content] of Object.entries(files)) writeFileSync(join(folder, name), content);
  return folder;
}

test('a file is served for the kinds that it holds, whatever its name, and an empty one by its name', async () => {
  const [combined, empty] = [encodeFeed([TRAIN], EARLIER), encodeFeed([], LATER)];
  const { at, sources } = await loadReplay(
    folderWith({ 'alerts.pb': combined, 'Service-Alerts.pb': empty, 'vehicles.pb': empty, 'notes.txt': 'x' }),
  );
  expect(at).toBe(Date.parse(LATER));
  expect([sources.alerts?.(), sources.tripUpdates?.(), sources.vehiclePositions?.()]).toEqual([
    empty,
    combined,
    combined,
  ]);
});

test('the server shows the newest capture at its own time, and polls no feed that was not captured', async () => {
  const alert = (header: string) =>
    alertEntity('a', { effect: 'SIGNIFICANT_DELAYS', on: [{ routeId: 'bay-local' }], header });
  const replay = folderWith({
    '1.pb': encodeFeed([alert('Fog')], EARLIER),
    '2.pb': encodeFeed([alert('Snow')], LATER),
  });
  const stack = await startTestStack({ network: await smallNetwork(), replay, scenario: true });
  onTestFinished(stack.close);

  const { body, headers } = await stack.get('/status');
  expect(body.filter(({ state }) => state !== 'normal')).toMatchObject([{ lineId: 'bay', cause: 'Snow' }]);
  expect(headers.get('date')).toBe(new Date(LATER).toUTCString());
  expect((await stack.get('/positions?lineId=main')).body).toEqual([]);
});

test.each([
  [{}, /holds no \*\.pb file/],
  [{ 'alerts.pb': '<html>' }, /alerts\.pb cannot be replayed/],
  [{ 'feed.pb': encodeFeed([], LATER) }, /feed\.pb cannot be replayed\. It has no entities/],
  [{ 'feed.pb': encodeFeed([TRAIN], 0) }, /header time/],
])('a folder that cannot be replayed is refused with the cause (%#)', async (files, cause) => {
  await expect(loadReplay(folderWith(files))).rejects.toThrow(cause);
});
