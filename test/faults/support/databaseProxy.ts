import { connect, createServer, type Socket } from 'node:net';
import { pipeline } from 'node:stream';
import { Client } from 'pg';
import { onTestFinished } from 'vitest';
import { listenOnLoopback } from '../../support/loopback';

/** Stands between a server and the test's own database, so that the test can cut the line. */
export async function startDatabaseProxy(databaseUrl: string) {
  const { host, port } = new Client(databaseUrl);
  const target = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
  const connections = new Set<Socket>();
  let isCut = false;

  const proxy = createServer({ noDelay: true }, (socket) => {
    if (isCut) return void socket.destroy();
    connections.add(socket);
    pipeline(socket, connect({ ...target, noDelay: true }), socket, () => connections.delete(socket));
  });
  const url = new URL(databaseUrl);
  url.host = new URL(await listenOnLoopback(proxy)).host;
  for (const name of ['host', 'port']) url.searchParams.delete(name);

  function cut(): void {
    isCut = true;
    for (const socket of connections) socket.destroy();
  }
  onTestFinished(() => {
    cut();
    proxy.close();
  });

  return { url: url.href, cut, mend: () => void (isCut = false) };
}
