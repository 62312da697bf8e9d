import { once } from 'node:events';
import type { LiveHello, LiveMessage } from '@noriba/contract';
import { liveMessageSchema } from '@noriba/contract/schemas';
import { WebSocket } from 'ws';

/** Opens `/live` and records what arrives. With a hello, it resolves once the server is ready. */
export async function openLive(serverUrl: string, hello?: LiveHello) {
  const socket = new WebSocket(`${serverUrl.replace('http', 'ws')}/live`);
  const messages: LiveMessage[] = [];
  socket.on('message', (data) => messages.push(liveMessageSchema.parse(JSON.parse(String(data)))));
  socket.on('error', () => socket.terminate());
  await once(socket, 'open');
  if (hello) {
    socket.send(JSON.stringify({ installId: hello.installId, language: hello.language }));
    while (!messages.some(({ type }) => type === 'ready')) await once(socket, 'message');
  }

  return {
    socket,
    messages,
    notices: () => messages.flatMap((message) => (message.type === 'notice' ? message.notice : [])),
    statuses: () => messages.flatMap((message) => (message.type === 'status' ? message.statuses : [])),
    close: () => socket.terminate(),
  };
}
