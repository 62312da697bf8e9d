// The real server is an ES module that Jest cannot load, so it runs here, in a process of its own.
import { loadNetwork } from '@noriba/server/network';
import pg from 'pg';
import { bodyOf } from '../../support/client';
import { startTestServer } from '../../support/server';

const server = await startTestServer({
  network: await loadNetwork(`${import.meta.dirname}/../../../network`),
  http: { rateLimitPerMinute: 1_000_000 },
});
const database = new pg.Client(server.databaseUrl);
await database.connect();

const commands = {
  operator: async (method: string, path: string, body?: unknown) =>
    bodyOf(await server.operator(method, path, body)),
  dropSockets: async () => server.server.api.websocketServer.clients.forEach((socket) => socket.terminate()),
  query: async (sql: string) => (await database.query(sql)).rows,
};
export type ServerCommands = typeof commands;

process.on('message', ({ id, name, args }: { id: number; name: keyof ServerCommands; args: [any, any] }) => {
  (commands[name] as ServerCommands['operator'])(...args).then(
    (result) => process.send!({ id, result }),
    (error) => process.send!({ id, error: String(error) }),
  );
});
process.on('disconnect', async () => {
  await database.end();
  await server.close();
});
process.send!({ url: server.url });
