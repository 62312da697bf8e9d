import { SECOND_MS, type Notice } from '@noriba/contract';
import type { Clock } from '@/services/types';
import { createFollowedClock, type ClockSetting } from '../standIns/followedClock';
import type { LocalPushChannel } from '../standIns/LocalPushChannel';

type HostMessage = { type: 'notice'; notice: Notice } | { type: 'clock'; now: number; running: boolean };

const CLOCK_KEY = 'stand-in/clock';
const RECONNECT_AFTER_MS = 500;

function lastClockSetting(): ClockSetting {
  const stored = localStorage.getItem(CLOCK_KEY);
  return stored ? JSON.parse(stored) : { now: 0, setAt: 0, running: true };
}

/**
 * Hands the stand-in gateway's notices to the push channel, and follows the dev clock. It resolves once that
 * clock is known or the host proves unreachable, so that the app never starts at the wrong time.
 */
export async function followStandInHost(standInUrl: string, push: LocalPushChannel): Promise<Clock> {
  const url = `${standInUrl.replace(/^http/, 'ws')}/channel?id=${await push.getChannelId()}`;
  let setting = lastClockSetting();
  const clock = createFollowedClock(setting);

  function followClock(now: number, running: boolean): void {
    // Each reconnect repeats the time, which is no change.
    if (running === setting.running && Math.abs(now - clock.now()) <= (running ? SECOND_MS : 0)) return;
    setting = { now, running, setAt: Date.now() };
    localStorage.setItem(CLOCK_KEY, JSON.stringify(setting));
    clock.set(setting);
  }

  return new Promise((resolve) => {
    function connectLater(): void {
      resolve(clock);
      setTimeout(connect, RECONNECT_AFTER_MS);
    }

    function connect(): void {
      if (!navigator.onLine) return connectLater();
      const socket = new WebSocket(url);
      socket.onclose = connectLater;
      socket.onmessage = ({ data }) => {
        const message = JSON.parse(data) as HostMessage;
        if (message.type === 'notice') return push.deliver(message.notice);
        followClock(message.now, message.running);
        resolve(clock);
      };
    }

    connect();
  });
}
