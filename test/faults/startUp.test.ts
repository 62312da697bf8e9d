import { createServer } from 'node:net';
import { expect, onTestFinished, test } from 'vitest';
import { listenOnLoopback } from '../support/loopback';
import { startRig } from './support/rig';

test('a server that cannot start exits, and names the setting at fault', async () => {
  const { startServer } = await startRig();
  const occupant = createServer((socket) => socket.destroy());
  const { port } = new URL(await listenOnLoopback(occupant));
  onTestFinished(() => void occupant.close());

  const mistakes = {
    OPERATOR_TOKEN: 'short',
    DATABASE_URL: `postgres://rider:secret@127.0.0.1:${port}/noriba`,
    PORT: port,
  };
  await Promise.all(
    Object.entries(mistakes).map(async ([name, value]) => {
      const outcome = await startServer({ [name]: value }).catch(String);
      expect(outcome).toMatch(new RegExp(`exited with 1.*Noriba could not start.*${name}`, 's'));
      expect(outcome).not.toMatch(/secret|\n +at /);
    }),
  );
});
