import { setWasmUrl } from '@lottiefiles/dotlottie-react';
import lottiePlayerUrl from '@lottiefiles/dotlottie-web/dist/dotlottie-player.wasm';
import { registerRootComponent } from 'expo';
import type { CSSProperties } from 'react';
import { createPortal } from 'react-dom';
import { App } from '@/app/App';
import { createHttp } from '@/services/http';
import { LiveSocket } from '@/services/connection/LiveSocket';
import { systemLanguage } from '@/services/phone/systemLanguage';
import type { Services } from '@/services/types';
import { DrawnTray } from '../standIns/DrawnTray';
import { LocalPushChannel } from '../standIns/LocalPushChannel';
import { SystemOverlay } from '../standIns/SystemOverlay';
import { TimerReminders } from '../standIns/TimerReminders';
import type { Addresses } from './addresses';
import { followStandInHost } from './standInHost';

/** Above the app's sheets, which react-native-web puts at 9999. */
const ABOVE_THE_APP: CSSProperties = {
  position: 'fixed',
  inset: '0 0 auto',
  zIndex: 10_000,
  display: 'grid',
};

export async function runApp({ apiUrl, standInUrl }: Addresses): Promise<void> {
  setWasmUrl(lottiePlayerUrl);

  const tray = new DrawnTray();
  const push = new LocalPushChannel(tray);
  const clock = await followStandInHost(standInUrl, push);
  const reminders = new TimerReminders(tray, clock);
  reminders.start();

  const services: Services = {
    apiUrl,
    http: createHttp(apiUrl),
    live: new LiveSocket(apiUrl),
    push,
    tray,
    reminders,
    clock,
    device: {
      getIdentifier: async () => null,
      getLanguage: systemLanguage,
      openSettings: async () => void (await tray.prompt()),
      openExactAlarmSettings: null,
    },
  };

  registerRootComponent(() => (
    <>
      <App services={services} />
      {createPortal(
        <div style={ABOVE_THE_APP}>
          <SystemOverlay tray={tray} />
        </div>,
        document.body,
      )}
    </>
  ));
}
