import { createHttp } from '@/services/http';
import { systemDevice } from '@/services/phone/systemDevice';
import { DrawnTray } from '../../../dev/mobile/standIns/DrawnTray';
import { LocalPushChannel } from '../../../dev/mobile/standIns/LocalPushChannel';
import { TimerReminders } from '../../../dev/mobile/standIns/TimerReminders';
import type { FakeServer } from '../fakeServer/FakeServer';

const API_URL = 'http://noriba.test:8080';

/** The dev stand-ins, joined to the fake server. The phone's clock runs `clockErrorMs` ahead of the server's. */
export async function createLocalServices(server: FakeServer, clockErrorMs = 0) {
  const tray = new DrawnTray();
  const push = new LocalPushChannel(tray);
  server.channels.set(await push.getChannelId(), push);

  const http = createHttp(API_URL);
  http.defaults.adapter = server.adapter;
  const clock = { now: () => server.now + clockErrorMs };
  const reminders = new TimerReminders(tray, clock);
  return {
    apiUrl: API_URL,
    http,
    live: server.createLiveFeed(),
    push,
    tray,
    reminders,
    device: systemDevice,
    clock,
  };
}
