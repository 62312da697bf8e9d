import { resetDisk } from './os/disk';
import { resetNotifications } from './os/notifications';
import { resetPhone } from './os/phone';
import { idle } from './waiting';

const endings: (() => unknown)[] = [];

export function atTestEnd(ending: () => unknown) {
  endings.unshift(ending);
}

/** Ends every running app, and leaves a phone on which the app has never run. */
export async function takeNewPhone() {
  for (const ending of endings.splice(0)) await ending();
  await idle();
  resetDisk();
  resetNotifications();
  resetPhone();
}
