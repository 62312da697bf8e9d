import type { LiveHello, LiveMessage } from '@noriba/contract';
import { createBackoff } from './backoff';
import { TIMEOUT_MS } from '../http';
import { createListeners } from '../listeners';
import type { LiveFeed, Unsubscribe } from '../types';

export class LiveSocket implements LiveFeed {
  private readonly url: string;
  private readonly messages = createListeners<LiveMessage>();
  private readonly backoff = createBackoff();
  private hangUp: (() => void) | undefined;

  constructor(apiUrl: string) {
    this.url = `${apiUrl.replace(/^http/, 'ws')}/live`;
  }

  open(hello: LiveHello): void {
    this.close();
    this.connect(hello);
  }

  close(): void {
    this.backoff.reset();
    this.hangUp?.();
  }

  onMessage(handler: (message: LiveMessage) => void): Unsubscribe {
    return this.messages.add(handler);
  }

  private connect(hello: LiveHello): void {
    const socket = new WebSocket(this.url);
    const reconnect = (): void => {
      this.hangUp?.();
      this.backoff.retry(() => this.connect(hello));
    };
    const deadline = setTimeout(reconnect, TIMEOUT_MS);

    // The install id goes in a message, since addresses end up in logs.
    socket.onopen = () => socket.send(JSON.stringify(hello));
    socket.onmessage = ({ data }) => {
      const message = JSON.parse(data) as LiveMessage;
      if (message.type === 'ready') {
        clearTimeout(deadline);
        this.backoff.reset();
      }
      this.messages.emit(message);
    };
    socket.onclose = reconnect;

    this.hangUp = () => {
      this.hangUp = undefined;
      clearTimeout(deadline);
      socket.onopen = socket.onmessage = socket.onclose = null;
      socket.close();
    };
  }
}
