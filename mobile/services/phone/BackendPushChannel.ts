import type { Notice } from '@noriba/contract';
import * as Notifications from 'expo-notifications';
import { generatedChannelId } from '../channelId';
import type { LiveFeed, OpenTarget, PushChannel, Unsubscribe } from '../types';
import type { NotificationData } from './systemTray';

/** Takes notices from the app's own server, with no delivery service in between. */
export class BackendPushChannel implements PushChannel {
  private readonly live: LiveFeed;
  private lastTap: string | undefined;

  constructor(live: LiveFeed) {
    this.live = live;
  }

  async requestPermission(): Promise<boolean> {
    const answer = await Notifications.requestPermissionsAsync({
      ios: { allowAlert: true, allowSound: true },
    });
    return answer.status === 'granted';
  }

  getChannelId(): Promise<string> {
    return generatedChannelId();
  }

  onNotification(handler: (notice: Notice) => void): Unsubscribe {
    return this.live.onMessage((message) => {
      if (message.type === 'notice') handler(message.notice);
    });
  }

  onOpen(handler: (target: OpenTarget) => void): Unsubscribe {
    const handleTap = ({ notification: { request, date } }: Notifications.NotificationResponse): void => {
      Notifications.clearLastNotificationResponse();
      // The tap that launched the app may also reach the listener.
      const tap = `${request.identifier} ${date}`;
      if (tap === this.lastTap) return;
      this.lastTap = tap;

      // Android leaves a notification in the tray when its action button is tapped.
      void Notifications.dismissNotificationAsync(request.identifier);
      const target = (request.content.data as NotificationData | undefined)?.target;
      if (target) handler(target);
    };

    const subscription = Notifications.addNotificationResponseReceivedListener(handleTap);
    const launchTap = Notifications.getLastNotificationResponse();
    if (launchTap) handleTap(launchTap);
    return () => subscription.remove();
  }
}
