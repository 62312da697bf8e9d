// Runs a Node program, and ends it with all that it has started once the parent lets go or dies.
// Metro needs this: its Tailwind watcher outlives a signal that is sent to Metro alone.
import { spawn, spawnSync } from 'node:child_process';

function endAll(): void {
  if (process.platform === 'win32') spawnSync('taskkill', ['/pid', String(process.pid), '/t', '/f']);
  else process.kill(-process.pid, 'SIGKILL');
}

spawn(process.execPath, process.argv.slice(2), { stdio: 'inherit' }).on('exit', endAll);
process.on('disconnect', endAll).on('SIGTERM', endAll);
if (!process.connected) endAll();
