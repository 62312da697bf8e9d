import type { Language, ServiceStatus, WatchState } from '@noriba/contract';
import type { Transaction } from '../db';
import type { Feature } from '../feature';

export interface GatewaySettings {
  url: string;
  token?: string;
}

export type NoticeText = Record<Language, { title: string; body: string }>;

export interface LineNotice {
  kind: 'disruption' | 'update' | 'allClear';
  incidentId: string;
  /** Every line that the incident has touched. */
  lineIds: readonly string[];
  text: NoticeText;
}

export interface WatchChange {
  deviceId: number;
  watchId: string;
  state: WatchState;
  /** Null tells an open app of the change, and shows the rider nothing. */
  notice: { kind: 'cancelled' | 'reinstated'; text: NoticeText } | null;
}

export interface Notices extends Feature {
  publishLineNotice(tx: Transaction, notice: LineNotice): Promise<void>;
  publishWatchChanges(tx: Transaction, changes: readonly WatchChange[]): Promise<void>;
  /** Tells this server's sockets of the lines whose status changed. */
  broadcastStatus(changed: Record<Language, readonly ServiceStatus[]>): void;
}
