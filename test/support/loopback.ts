import { once } from 'node:events';
import type { AddressInfo, Server } from 'node:net';

/** Listens on a free port, and gives the server's `http://` address. */
export async function listenOnLoopback(server: Server): Promise<string> {
  await once(server.listen({ host: '127.0.0.1', port: 0, backlog: 4096 }), 'listening');
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}
