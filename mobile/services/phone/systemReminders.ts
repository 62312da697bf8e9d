import { SECOND_MS } from '@noriba/contract';
import * as Notifications from 'expo-notifications';
import type { ReminderScheduler } from '../types';
import { postNotification, type NotificationData } from './systemTray';

const identifierOf = (watchId: string): string => `reminder:${watchId}`;

/** The system keeps the schedule, so a reminder fires in a tunnel and with the app closed. */
export const systemReminders: ReminderScheduler = {
  async getScheduled() {
    const requests = await Notifications.getAllScheduledNotificationsAsync();
    return requests.flatMap(({ content }) => (content.data as NotificationData | undefined)?.reminder ?? []);
  },
  schedule(reminder) {
    const { watchId, title, body, fireAt } = reminder;
    return postNotification({
      identifier: identifierOf(watchId),
      channelId: 'reminders',
      title,
      body,
      data: { target: { watchId }, reminder },
      // Both systems drop a date that has passed.
      date: Math.max(fireAt, Date.now() + 2 * SECOND_MS),
    });
  },
  cancel: (watchId) => Notifications.cancelScheduledNotificationAsync(identifierOf(watchId)),
};
