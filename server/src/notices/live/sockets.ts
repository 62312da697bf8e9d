import type { Duplex } from 'node:stream';
import { setImmediate as yieldTurn } from 'node:timers/promises';
import type { WebSocket } from '@fastify/websocket';
import type { Language, LiveMessage } from '@noriba/contract';
import { chunksOf } from '../chunks';

/** Beyond what the kernel holds. A socket that falls further behind is cut, and catches up from the inbox. */
const MAX_UNSENT_BYTES = 64 * 2 ** 10;
/** Sockets written to before HTTP requests get their turn. */
const SOCKETS_PER_TURN = 500;
const AS_TEXT = { binary: false };

/** One open app. */
export interface Rider {
  socket: WebSocket;
  /** The connection under the socket. */
  wire: Duplex;
  language: Language;
  deviceId: number | null;
  /** Both since the last heartbeat. */
  hasAnswered: boolean;
  hellos: number;
}

/** Encoded once, however many sockets it goes to. */
export function frameOf(message: LiveMessage): Buffer {
  return Buffer.from(JSON.stringify(message));
}

export function cutIfBehind({ socket }: Rider): void {
  if (socket.bufferedAmount > MAX_UNSENT_BYTES) socket.terminate();
}

/** The frames leave in one system call, which is most of what a message costs. */
export function send(rider: Rider, frames: readonly Buffer[]): void {
  if (frames.length === 0) return;
  cutIfBehind(rider);
  rider.wire.cork();
  for (const frame of frames) rider.socket.send(frame, AS_TEXT);
  rider.wire.uncork();
}

export async function forEachRider(riders: ReadonlySet<Rider>, visit: (rider: Rider) => void): Promise<void> {
  for (const chunk of chunksOf([...riders], SOCKETS_PER_TURN)) {
    chunk.forEach(visit);
    await yieldTurn();
  }
}

/** Cuts a socket that did not answer the last ping. The pings also keep proxies from closing the rest. */
export function checkPulse(rider: Rider): void {
  if (!rider.hasAnswered) return rider.socket.terminate();
  rider.hasAnswered = false;
  rider.hellos = 0;
  rider.socket.ping();
}
