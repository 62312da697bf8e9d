import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { bodyOf, clientOf, OPERATOR_TOKEN } from './client';

const BUILT_SERVER = fileURLToPath(new URL('../../server/dist/main.js', import.meta.url));

/** Of the caller's environment it gets only what reaches PostgreSQL, so never a real feed or gateway. */
function inheritedEnvironment(): NodeJS.ProcessEnv {
  return Object.fromEntries(
    Object.entries(process.env).filter(([name]) => /^(PG|HOME$|NODE_OPTIONS$)/.test(name)),
  );
}

/** The production build in a process of its own, on a free loopback port. */
export async function startServerProcess(settings: Record<string, string>) {
  const child = spawn(process.execPath, [BUILT_SERVER], {
    env: { ...inheritedEnvironment(), HOST: '127.0.0.1', PORT: '0', OPERATOR_TOKEN, ...settings },
  });
  const kill = (): boolean => child.kill('SIGKILL');
  process.on('exit', kill);
  const exited = once(child, 'close').finally(() => process.off('exit', kill));

  let output = '';
  const url = await new Promise<string>((resolve, reject) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.on('data', (chunk) => {
        output += chunk;
        const address = /listening at ([^"]+)"/.exec(output)?.[1];
        if (address) resolve(address);
      });
    }
    void exited.then(([code]) => reject(new Error(`The server exited with ${code}:\n${output}`)));
  });
  const client = clientOf(url);

  async function metric(name: string): Promise<number> {
    const lines: string[] = bodyOf(await client.operator('GET', '/operator/metrics')).split('\n');
    return Number(lines.find((line) => line.startsWith(`${name} `))?.slice(name.length));
  }

  return {
    ...client,
    child,
    output: () => output,
    metric,
    residentMb: async () => (await metric('process_resident_memory_bytes')) / 2 ** 20,
    /** Gives the exit code. */
    async end(signal: NodeJS.Signals): Promise<number | null> {
      child.kill(signal);
      return (await exited)[0];
    },
  };
}

export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;
