import { spawn } from 'node:child_process';
import { createServer } from 'node:net';
import { onTestFinished, test } from 'vitest';
import { eventually } from '../../test/support/eventually';
import { listenOnLoopback } from '../../test/support/loopback';
import { startTethered } from './tethered';

/** A program that, like Metro, has a child that no signal to it would end. Each holds a socket while it lives. */
async function stubbornProgram() {
  let alive = 0;
  const witness = createServer((socket) => {
    alive++;
    socket
      .on('error', () => {})
      .on('close', () => alive--)
      .resume();
  });
  const { port } = new URL(await listenOnLoopback(witness));
  onTestFinished(() => void witness.close());
  const live = `process.on('SIGTERM', () => {}); net.connect(${port}, '127.0.0.1');`;
  const args = ['-e', `${live} child_process.spawn(process.execPath, ['-e', ${JSON.stringify(live)}]);`];
  return { args, alive: () => alive };
}

test('stopping a program ends its children too', async () => {
  const { args, alive } = await stubbornProgram();
  const program = startTethered(args, { cwd: process.cwd(), env: process.env });
  await eventually(alive).toBe(2);
  await program.stop();
  await eventually(alive).toBe(0);
});

test('nothing outlives a parent that is killed outright', async () => {
  const { args, alive } = await stubbornProgram();
  const script = `import { startTethered } from '${new URL('tethered.ts', import.meta.url)}';
    startTethered(${JSON.stringify(args)}, { cwd: process.cwd(), env: process.env });`;
  const parent = spawn(process.execPath, ['--import', 'tsx', '--input-type=module', '-e', script]);
  onTestFinished(() => void parent.kill());
  await eventually(alive).toBe(2);
  parent.kill('SIGKILL');
  await eventually(alive).toBe(0);
});
