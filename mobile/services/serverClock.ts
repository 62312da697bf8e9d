import { SECOND_MS } from '@noriba/contract';
import { selectClockOffset } from '@/store/sessionSlice';
import type { AppThunk } from './store';

/** Smaller differences are not worth moving every reminder for. */
const TOLERANCE_MS = 2 * SECOND_MS;

export interface Exchange {
  /** By the phone's clock. */
  sentAt: number;
  receivedAt: number;
  /** The reply's `Date` header, which drops the milliseconds. */
  serverDate: number;
}

/** The reply was written at some moment of the exchange. An offset that fits that is left alone. */
export function offsetAfter(offset: number, { sentAt, receivedAt, serverDate }: Exchange): number {
  const least = serverDate - receivedAt;
  const most = serverDate + SECOND_MS - sentAt;
  if (offset < least - TOLERANCE_MS) return least;
  return offset > most + TOLERANCE_MS ? most : offset;
}

export function serverNow(): AppThunk<number> {
  return (_, getState, { clock }) => clock.now() + selectClockOffset(getState());
}
