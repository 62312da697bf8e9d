import { isQuietAt, type QuietSpan } from '../devices';
import type { Entry } from './entry';

export type Addressing = Pick<Entry, 'deviceId' | 'lineIds' | 'halfHour' | 'forQuietEnd' | 'missedHalfHour'>;

/** A device, with the subscription that it had when the notice was logged. */
export interface Recipient extends QuietSpan {
  deviceId: number;
  lineIds: readonly string[];
}

/** Whether a notice is for a device. The socket, the inbox and the gateway all ask here. */
export function isFor(notice: Addressing, recipient: Recipient): boolean {
  if (notice.lineIds === null) return notice.deviceId === recipient.deviceId;
  if (!notice.lineIds.some((lineId) => recipient.lineIds.includes(lineId))) return false;
  if (isQuietAt(recipient, notice.halfHour)) return false;
  if (notice.forQuietEnd === null) return true;
  return notice.forQuietEnd === recipient.quietEnd && isQuietAt(recipient, notice.missedHalfHour);
}
