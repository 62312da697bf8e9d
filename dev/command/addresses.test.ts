import { createServer } from 'node:net';
import { expect, onTestFinished, test } from 'vitest';
import { listenOnLoopback } from '../../test/support/loopback';
import { freePort } from './addresses';

test('a port that is taken gives way to a free one', async () => {
  const holder = createServer();
  onTestFinished(() => void holder.close());
  const taken = Number(new URL(await listenOnLoopback(holder)).port);
  const port = await freePort(taken);
  expect(port).toBeGreaterThan(0);
  expect(port).not.toBe(taken);
});
