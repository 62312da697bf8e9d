import { fork } from 'node:child_process';
import { once } from 'node:events';
import type { AxiosStatic } from 'axios';
import { WebSocket } from 'ws';
import { createPhoneServices } from '@/services/phone/phoneServices';
import { phone } from './os/phone';
import type { ServerCommands } from './serverProcess';
import { networkError } from './transport';

/** Node's HTTP client, in the place of the phone's. */
export const overHttp = jest.requireActual<AxiosStatic>('axios/dist/node/axios.cjs').getAdapter('http');

/** The real server on PostgreSQL and the bundled network, with its clock held at 08:10 on the fixtures' day. */
export async function startRealServer() {
  Object.assign(globalThis, { WebSocket: PhoneSocket });
  const child = fork(require.resolve('./serverProcess.ts'), { execArgv: ['--import', 'tsx'] });
  const exit = once(child, 'exit');
  const [ready] = await Promise.race([once(child, 'message'), exit]);
  if (!ready?.url) throw new Error('The server did not start');

  let lastId = 0;
  function command<Name extends keyof ServerCommands>(name: Name) {
    return (...args: Parameters<ServerCommands[Name]>) =>
      new Promise<any>((resolve, reject) => {
        const id = ++lastId;
        child.on('message', function hear(reply: any) {
          if (reply.id !== id) return;
          child.off('message', hear);
          if (reply.error) reject(new Error(reply.error));
          else resolve(reply.result);
        });
        child.send({ id, name, args });
      });
  }

  return {
    operator: command('operator'),
    dropSockets: command('dropSockets'),
    query: command('query'),
    /** What the production entry hands to the app. */
    createServices() {
      const services = createPhoneServices(ready.url);
      services.http.defaults.proxy = false;
      services.http.defaults.adapter = (config) =>
        phone.connected ? overHttp(config) : Promise.reject(networkError(config));
      return services;
    },
    async close() {
      child.disconnect();
      await exit;
    },
  };
}

export type RealServer = Awaited<ReturnType<typeof startRealServer>>;

/** On a phone, an error that nobody listens for just closes the socket. In Node it would end the process. */
class PhoneSocket extends WebSocket {
  constructor(url: string) {
    super(url);
    this.on('error', () => {});
  }
}
