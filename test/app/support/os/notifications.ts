import type {
  NotificationAction,
  NotificationChannelInput,
  NotificationHandler,
  NotificationRequestInput,
} from 'expo-notifications';
import { AppState, Platform } from 'react-native';
import { createListeners } from '@/services/listeners';

type Request = NotificationRequestInput & {
  identifier: string;
  trigger: { channelId: string; date?: number };
};
type Tap = { notification: { request: Request; date: number } };

function blankSystem() {
  return {
    status: 'undetermined' as 'undetermined' | 'granted' | 'denied',
    riderAllows: true,
    prompts: 0,
    channels: new Map<string, NotificationChannelInput>(),
    categories: new Map<string, NotificationAction[]>(),
    foregroundHandler: null as NotificationHandler | null,
    scheduled: new Map<string, Request>(),
    tray: new Map<string, Request>(),
    /** Everything that has ever been shown, in order. */
    shown: [] as Request[],
    lastTap: null as Tap | null,
    taps: createListeners<Tap>(),
  };
}

/** The system's side of expo-notifications, after its documentation. */
export const system = blankSystem();
export const resetNotifications = () => Object.assign(system, blankSystem());

async function present(request: Request) {
  if (system.status !== 'granted') throw new Error('Notifications are not allowed');
  if (Platform.OS === 'android' && !system.channels.has(request.trigger.channelId)) return;
  if (AppState.currentState === 'active') {
    const behavior = await system.foregroundHandler?.handleNotification({ request } as never);
    if (!behavior?.shouldShowBanner) return;
  }
  system.tray.set(request.identifier, request);
  system.shown.push(request);
}

export function tapNotification(identifier: string) {
  const request = system.tray.get(identifier);
  if (!request) throw new Error(`The tray has no ${identifier}`);
  const tap = { notification: { request, date: system.shown.indexOf(request) } };
  system.taps.emit((system.lastTap = tap));
  return tap;
}

const getPermissionsAsync = async () => ({ status: system.status, canAskAgain: system.status !== 'denied' });

export const expoNotifications = {
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  getPermissionsAsync,
  async requestPermissionsAsync() {
    if (system.status === 'undetermined' && (Platform.OS === 'ios' || system.channels.size > 0)) {
      system.prompts++;
      system.status = system.riderAllows ? 'granted' : 'denied';
    }
    return getPermissionsAsync();
  },
  setNotificationHandler: (handler: NotificationHandler) => (system.foregroundHandler = handler),
  setNotificationChannelAsync: async (id: string, channel: NotificationChannelInput) =>
    system.channels.set(id, channel),
  setNotificationCategoryAsync: async (id: string, actions: NotificationAction[]) =>
    system.categories.set(id, actions),
  async scheduleNotificationAsync(input: Request) {
    const request: Request = JSON.parse(JSON.stringify(input));
    if (request.trigger.date === undefined) await present(request);
    else system.scheduled.set(request.identifier, request);
  },
  getAllScheduledNotificationsAsync: async () => [...system.scheduled.values()],
  cancelScheduledNotificationAsync: async (identifier: string) => system.scheduled.delete(identifier),
  dismissNotificationAsync: async (identifier: string) => system.tray.delete(identifier),
  dismissAllNotificationsAsync: async () => system.tray.clear(),
  addNotificationResponseReceivedListener: (listener: (tap: Tap) => void) => ({
    remove: system.taps.add(listener),
  }),
  getLastNotificationResponse: () => system.lastTap,
  clearLastNotificationResponse: () => (system.lastTap = null),
};
