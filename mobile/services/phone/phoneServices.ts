import { createHttp } from '../http';
import { LiveSocket } from '../connection/LiveSocket';
import type { Services } from '../types';
import { BackendPushChannel } from './BackendPushChannel';
import { systemDevice } from './systemDevice';
import { systemReminders } from './systemReminders';
import { createSystemTray } from './systemTray';

export function createPhoneServices(apiUrl: string): Services {
  const live = new LiveSocket(apiUrl);
  return {
    apiUrl,
    http: createHttp(apiUrl),
    live,
    push: new BackendPushChannel(live),
    tray: createSystemTray(),
    reminders: systemReminders,
    device: systemDevice,
    clock: { now: () => Date.now() },
  };
}
