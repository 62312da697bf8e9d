import type { Language, Notice } from '@noriba/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createListeners } from '@/services/listeners';
import { targetOf } from '@/services/openTarget';
import type { NotificationTray, OpenTarget, Permission } from '@/services/types';

const PERMISSION_KEY = 'stand-in/permission';

export interface DrawnNotification {
  key: string;
  title: string;
  body: string;
  target: OpenTarget;
}

export interface TrayView {
  language: Language;
  /** Newest first. */
  notifications: DrawnNotification[];
  /** Set while the permission prompt is up. */
  answerPrompt: ((allowed: boolean) => void) | null;
}

/** Stands in for the system's notification tray and permission prompt. `SystemOverlay` draws it. */
export class DrawnTray implements NotificationTray {
  readonly changes = createListeners();
  readonly taps = createListeners<OpenTarget>();
  view: TrayView = { language: 'en', notifications: [], answerPrompt: null };

  async getPermission(): Promise<Permission> {
    return ((await AsyncStorage.getItem(PERMISSION_KEY)) as Permission | null) ?? 'unasked';
  }

  async prompt(): Promise<boolean> {
    const allowed = await new Promise<boolean>((answerPrompt) => this.redraw({ answerPrompt }));
    this.redraw({ answerPrompt: null });
    await AsyncStorage.setItem(PERMISSION_KEY, allowed ? 'granted' : 'denied');
    return allowed;
  }

  async setLanguage(language: Language): Promise<void> {
    this.redraw({ language });
  }

  show(notice: Notice): Promise<void> {
    return this.post({
      key: notice.collapseKey,
      title: notice.title,
      body: notice.body,
      target: targetOf(notice),
    });
  }

  async post(notification: DrawnNotification): Promise<void> {
    if ((await this.getPermission()) !== 'granted') return;
    this.redraw({ notifications: [notification, ...this.without(notification.key)] });
  }

  async withdraw(key: string): Promise<void> {
    this.redraw({ notifications: this.without(key) });
  }

  async clear(): Promise<void> {
    this.redraw({ notifications: [] });
  }

  tap({ key, target }: DrawnNotification): void {
    void this.withdraw(key);
    this.taps.emit(target);
  }

  private without(key: string): DrawnNotification[] {
    return this.view.notifications.filter((notification) => notification.key !== key);
  }

  private redraw(changes: Partial<TrayView>): void {
    this.view = { ...this.view, ...changes };
    this.changes.emit();
  }
}
