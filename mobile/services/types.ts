import type { Language, LiveHello, LiveMessage, Notice } from '@noriba/contract';
import type { AxiosInstance } from 'axios';

export type Unsubscribe = () => void;

export type Permission = 'unasked' | 'granted' | 'denied';

/** What a tapped notice or reminder is about. */
export type OpenTarget = Pick<Notice, 'incidentId' | 'lineIds' | 'watchId'>;

/** A way for notices to reach the phone. A delivery service is one more class behind this interface. */
export interface PushChannel {
  /** Resolves to whether the rider allows notifications. */
  requestPermission(): Promise<boolean>;
  /** The address that the server hands to the push gateway. */
  getChannelId(): Promise<string>;
  /** Notices may come late, twice or out of order: the app decides which to show. */
  onNotification(handler: (notice: Notice) => void): Unsubscribe;
  /** A tap that launched the app goes to the first handler, once. */
  onOpen(handler: (target: OpenTarget) => void): Unsubscribe;
}

/** Where the rider sees notices, whichever channel brought them. */
export interface NotificationTray {
  getPermission(): Promise<Permission>;
  /** Names the "Show" action and the kinds of notification in the system's settings. */
  setLanguage(language: Language): Promise<void>;
  /** Replaces the entry that has the same collapse key. */
  show(notice: Notice): Promise<void>;
  withdraw(collapseKey: string): Promise<void>;
  clear(): Promise<void>;
}

export interface Reminder {
  watchId: string;
  title: string;
  body: string;
  /** By the server's clock. */
  dueAt: number;
  /** The same moment by the phone's clock. */
  fireAt: number;
}

/** A tap on a reminder arrives through `PushChannel.onOpen`, like any other notification's. */
export interface ReminderScheduler {
  /** Those that have not fired yet. */
  getScheduled(): Promise<Reminder[]>;
  /** Replaces the watch's earlier reminder. One whose time has passed fires at once. */
  schedule(reminder: Reminder): Promise<void>;
  cancel(watchId: string): Promise<void>;
}

/** The server's `/live` socket. */
export interface LiveFeed {
  /** Starts a new connection, and keeps one up until `close`. */
  open(hello: LiveHello): void;
  close(): void;
  onMessage(handler: (message: LiveMessage) => void): Unsubscribe;
}

export interface Device {
  /** Null while the system cannot tell, as before the first unlock. */
  getIdentifier(): Promise<string | null>;
  getLanguage(): Language;
  openSettings(): Promise<void>;
  /** Null where reminders are punctual without a setting. */
  openExactAlarmSettings: (() => Promise<void>) | null;
}

export interface Clock {
  now(): number;
  /** For a clock that can tell when it has been set to another time. */
  onSet?(handler: () => void): Unsubscribe;
}

/** What an entry point hands to the app. */
export interface Services {
  apiUrl: string;
  http: AxiosInstance;
  live: LiveFeed;
  push: PushChannel;
  tray: NotificationTray;
  reminders: ReminderScheduler;
  device: Device;
  clock: Clock;
}
