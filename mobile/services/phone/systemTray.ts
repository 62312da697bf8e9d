import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { translatorFor } from '@/i18n';
import { targetOf } from '../openTarget';
import type { NotificationTray, OpenTarget, Permission, Reminder } from '../types';

/** Android's notification channels, which the rider can silence one by one. */
const CHANNELS = ['lines', 'watches', 'reminders'] as const;
const WITH_SHOW_ACTION = 'show';

/** What travels with a notification, and comes back with a tap or in the list of those scheduled. */
export type NotificationData = { target?: OpenTarget; reminder?: Reminder };

interface Posting {
  /** A notification replaces the one that has the same identifier. */
  identifier: string;
  channelId: (typeof CHANNELS)[number];
  title: string;
  body: string;
  data: NotificationData;
  /** At once if left out. */
  date?: number;
}

async function getPermission(): Promise<Permission> {
  // Android's `granted` stays true when notifications are switched off as a whole. `status` does not.
  const { status, canAskAgain } = await Notifications.getPermissionsAsync();
  if (status === 'granted') return 'granted';
  return canAskAgain ? 'unasked' : 'denied';
}

export async function postNotification({ identifier, channelId, date, ...content }: Posting): Promise<void> {
  try {
    await Notifications.scheduleNotificationAsync({
      identifier,
      content: { ...content, sound: true, categoryIdentifier: WITH_SHOW_ACTION },
      trigger:
        date === undefined
          ? { channelId }
          : { type: Notifications.SchedulableTriggerInputTypes.DATE, date, channelId },
    });
  } catch (error) {
    // iOS rejects what the rider has not allowed, which is no fault.
    if ((await getPermission()) === 'granted') throw error;
  }
}

export function createSystemTray(): NotificationTray {
  // Without a handler, nothing shows while the app is open.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermission,
    async setLanguage(language) {
      const t = translatorFor(language);
      // Android 13 and later show no permission prompt until a channel exists.
      for (const channel of Platform.OS === 'android' ? CHANNELS : []) {
        await Notifications.setNotificationChannelAsync(channel, {
          name: t(`system.channels.${channel}`),
          importance: Notifications.AndroidImportance.HIGH,
        });
      }
      await Notifications.setNotificationCategoryAsync(WITH_SHOW_ACTION, [
        { identifier: 'show', buttonTitle: t('system.show'), options: { opensAppToForeground: true } },
      ]);
    },
    show: (notice) =>
      postNotification({
        identifier: notice.collapseKey,
        channelId: notice.watchId ? 'watches' : 'lines',
        title: notice.title,
        body: notice.body,
        data: { target: targetOf(notice) },
      }),
    withdraw: (collapseKey) => Notifications.dismissNotificationAsync(collapseKey),
    clear: () => Notifications.dismissAllNotificationsAsync(),
  };
}
