import { MINUTE_MS, SECOND_MS } from '@noriba/contract';
import { LiveSocket } from './LiveSocket';

let sockets: any[];

beforeEach(() => {
  jest.useFakeTimers({ now: 0 });
  sockets = [];
  function WebSocket(url: string) {
    sockets.push({ url, openedAt: Date.now(), send: jest.fn(), close: jest.fn() });
    return sockets.at(-1);
  }
  Object.assign(globalThis, { WebSocket });
});

function open() {
  const live = new LiveSocket('https://noriba.test');
  live.open({ installId: 'secret', language: 'ja' });
  return live;
}

function dropAndTimeTheReturn() {
  const droppedAt = Date.now();
  sockets.at(-1).onclose();
  jest.runOnlyPendingTimers();
  return sockets.at(-1).openedAt - droppedAt;
}

test('P1: the install id goes in the first message, not in the address', () => {
  open();
  sockets[0].onopen();
  expect(sockets[0].url).toBe('wss://noriba.test/live');
  expect(sockets[0].send).toHaveBeenCalledWith('{"installId":"secret","language":"ja"}');
});

test('phones that are dropped together do not come back together', () => {
  Array.from({ length: 100 }, open);
  for (const socket of sockets.splice(0)) socket.onclose();
  jest.advanceTimersByTime(2 * SECOND_MS);
  expect(sockets).toHaveLength(100);
  expect(new Set(sockets.map(({ openedAt }) => openedAt)).size).toBeGreaterThan(50);
});

test('the wait grows to a limit, and is short again once a connection has worked', () => {
  open();
  const waits = Array.from({ length: 12 }, dropAndTimeTheReturn);
  expect(waits.at(-1)).toBeGreaterThanOrEqual(15 * SECOND_MS);
  expect(Math.max(...waits)).toBeLessThanOrEqual(45 * SECOND_MS);

  sockets.at(-1).onmessage({ data: '{"type":"ready","known":true}' });
  expect(dropAndTimeTheReturn()).toBeLessThan(2 * SECOND_MS);
});

test('a connection that never becomes ready is replaced, and none follows a close', () => {
  const live = open();
  jest.advanceTimersByTime(12 * SECOND_MS);
  expect(sockets).toHaveLength(2);

  live.close();
  jest.advanceTimersByTime(10 * MINUTE_MS);
  expect(sockets.map(({ close }) => close.mock.calls.length)).toEqual([1, 1]);
});
