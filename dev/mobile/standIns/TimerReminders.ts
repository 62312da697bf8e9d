import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Clock, Reminder, ReminderScheduler, Unsubscribe } from '@/services/types';
import type { DrawnTray } from './DrawnTray';

const KEY = 'stand-in/reminders';
/** The clock can jump or stand still, so it is read again and again and no wait is worked out. */
const LOOK_EVERY_MS = 250;

/** Stands in for the system's schedule. It is stored, so a reminder fires once however often the page reloads. */
export class TimerReminders implements ReminderScheduler {
  private readonly tray: DrawnTray;
  private readonly clock: Clock;
  private readonly byWatch = AsyncStorage.getItem(KEY).then(
    (text) => new Map<string, Reminder>(JSON.parse(text ?? '[]')),
  );

  constructor(tray: DrawnTray, clock: Clock) {
    this.tray = tray;
    this.clock = clock;
  }

  start(): Unsubscribe {
    const timer = setInterval(() => void this.fireDue(), LOOK_EVERY_MS);
    return () => clearInterval(timer);
  }

  async getScheduled(): Promise<Reminder[]> {
    return [...(await this.byWatch).values()];
  }

  async schedule(reminder: Reminder): Promise<void> {
    (await this.byWatch).set(reminder.watchId, reminder);
    await this.save();
  }

  async cancel(watchId: string): Promise<void> {
    (await this.byWatch).delete(watchId);
    await this.save();
  }

  async fireDue(): Promise<void> {
    for (const { watchId, title, body, fireAt } of await this.getScheduled()) {
      if (fireAt > this.clock.now()) continue;
      await this.cancel(watchId);
      await this.tray.post({ key: `reminder:${watchId}`, title, body, target: { watchId } });
    }
  }

  private async save(): Promise<void> {
    await AsyncStorage.setItem(KEY, JSON.stringify([...(await this.byWatch)]));
  }
}
