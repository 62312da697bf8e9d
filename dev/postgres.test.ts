import { createServer, type Socket } from 'node:net';
import { expect, onTestFinished, test } from 'vitest';
import { listenOnLoopback } from '../test/support/loopback';
import { findPostgres } from './postgres';

function message(type: string, body: string): Buffer {
  const bytes = Buffer.from(`${type}....${body}`);
  bytes.writeInt32BE(bytes.length - 1, 1);
  return bytes;
}

const failure = (code: string) => message('E', `SERROR\0C${code}\0Mrefused\0\0`);
const READY = message('Z', 'I');

/** Gives one scripted answer to each thing that the driver says. A real server here may trust anyone. */
async function postgresAnswering(script: (socket: Socket, said: string) => void) {
  const server = createServer((socket) =>
    socket.on('error', () => {}).on('data', (data) => script(socket, `${data}`)),
  );
  onTestFinished(() => void server.close());
  return findPostgres(`postgres://rider@${new URL(await listenOnLoopback(server)).host}?sslmode=disable`);
}

test('it says when no server answers, and what to set', async () => {
  const postgres = await postgresAnswering((socket) => socket.destroy());
  await expect(postgres.ensureDatabase('x')).rejects.toThrow(
    /^No PostgreSQL server answers at 127.*DATABASE_URL=/,
  );
});

test.each([
  ['a wrong password', failure('28P01')],
  ['a missing password', message('R', '\0\0\0\x0br=nonce,s=c2FsdA==,i=1')],
])('it says when the login is refused for %s', async (_cause, answer) => {
  const postgres = await postgresAnswering((socket, said) =>
    socket.write(said.startsWith('p') ? answer : message('R', '\0\0\0\nSCRAM-SHA-256\0\0')),
  );
  await expect(postgres.ensureDatabase('x')).rejects.toThrow(/refused the login of "rider".*DATABASE_URL=/);
});

test('it says when the role may not create databases', async () => {
  const postgres = await postgresAnswering((socket, said) => {
    if (said.includes('rider')) socket.write(Buffer.concat([message('R', '\0\0\0\0'), READY]));
    if (said.includes('pg_database')) socket.write(Buffer.concat([message('C', 'SELECT 0\0'), READY]));
    if (said.includes('create database')) socket.write(Buffer.concat([failure('42501'), READY]));
  });
  await expect(postgres.ensureDatabase('x')).rejects.toThrow(/"rider" may not create databases.*CREATEDB/);
});

test("another database's address keeps the login and the options", () => {
  const postgres = findPostgres('postgresql://rider:p%40ss@db.example:6000/mine?sslmode=require');
  expect(postgres.namedDatabase).toBe('mine');
  expect(postgres.urlOf('other')).toBe('postgresql://rider:p%40ss@db.example:6000/other?sslmode=require');
  expect(() => findPostgres('localhost:5432')).toThrow('DATABASE_URL is not a PostgreSQL address');
});
