import type { Notice } from '@noriba/contract';
import { generatedChannelId } from '@/services/channelId';
import { createListeners } from '@/services/listeners';
import type { OpenTarget, PushChannel, Unsubscribe } from '@/services/types';
import type { DrawnTray } from './DrawnTray';

/** A push channel with no service behind it: the stand-in gateway, or a test, calls `deliver`. */
export class LocalPushChannel implements PushChannel {
  private readonly notices = createListeners<Notice>();
  private readonly tray: DrawnTray;

  constructor(tray: DrawnTray) {
    this.tray = tray;
  }

  async requestPermission(): Promise<boolean> {
    const permission = await this.tray.getPermission();
    return permission === 'unasked' ? this.tray.prompt() : permission === 'granted';
  }

  getChannelId(): Promise<string> {
    return generatedChannelId();
  }

  onNotification(handler: (notice: Notice) => void): Unsubscribe {
    return this.notices.add(handler);
  }

  onOpen(handler: (target: OpenTarget) => void): Unsubscribe {
    return this.tray.taps.add(handler);
  }

  deliver(notice: Notice): void {
    this.notices.emit(notice);
  }
}
