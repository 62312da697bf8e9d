import { SECOND_MS } from '@noriba/contract';
import type { Instant } from '@noriba/server/network';
import bindings, { type transit_realtime } from 'gtfs-realtime-bindings';

export const realtime = bindings.transit_realtime;

export type Entity = transit_realtime.IFeedEntity;

export function toSeconds(instant: Instant): number {
  return Math.floor(instant / SECOND_MS);
}

export function encodeEntities(entity: Entity[], at: Instant): Uint8Array {
  const header = { gtfsRealtimeVersion: '2.0', timestamp: toSeconds(at) };
  return realtime.FeedMessage.encode({ header, entity }).finish();
}
