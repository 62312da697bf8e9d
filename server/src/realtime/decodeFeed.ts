import { SECOND_MS } from '@noriba/contract';
import bindings, { type transit_realtime } from 'gtfs-realtime-bindings';
import protobuf from 'protobufjs/minimal.js';
import type { Instant } from '../network';
import { FeedFault } from './feedFault';
import type { FeedSnapshot } from './types';

const { FeedEntity, FeedHeader } = bindings.transit_realtime;

/** The tags of length-delimited fields 1 and 2. */
const HEADER_TAG = 0x0a;
const ENTITY_TAG = 0x12;
const ENTITY_ID_TAG = 0x0a;
/** Far more than any railway has. Each costs memory, and 50 MB could hold twelve million. */
const MAX_ENTITIES = 500_000;
const MAX_UNREADABLE_ENTITIES = 1000;

export interface DecodedFeed {
  /** As the header gives it, however unlikely. */
  headerTime: Instant | null;
  snapshot: FeedSnapshot;
}

interface FeedParts {
  header: transit_realtime.FeedHeader;
  entities: transit_realtime.FeedEntity[];
  unreadableIds: string[];
}

export function decodeFeed(bytes: Uint8Array, receivedAt: Instant): DecodedFeed {
  if (bytes.length === 0) throw new FeedFault('The feed is empty.');
  const { header, ...content } = readParts(bytes);
  if (header.incrementality === FeedHeader.Incrementality.DIFFERENTIAL) {
    throw new FeedFault('The feed is differential. Only FULL_DATASET feeds can be read.');
  }
  const headerTime = Number(header.timestamp) * SECOND_MS || null;
  const producedAt = Math.min(headerTime ?? receivedAt, receivedAt);
  return { headerTime, snapshot: { producedAt, receivedAt, ...content } };
}

/** Goes entity by entity, because `FeedMessage.decode` gives up on all of them if one lacks a field. */
function readParts(bytes: Uint8Array): FeedParts {
  const reader = protobuf.Reader.create(bytes);
  const entities: transit_realtime.FeedEntity[] = [];
  const unreadableIds: string[] = [];
  let header: transit_realtime.FeedHeader | undefined;

  function readEntity(entity: Uint8Array): void {
    try {
      entities.push(FeedEntity.decode(entity));
    } catch (error) {
      if (unreadableIds.push(leadingId(entity)) > MAX_UNREADABLE_ENTITIES) throw error;
    }
  }

  try {
    while (reader.pos < reader.len && entities.length <= MAX_ENTITIES) {
      const tag = reader.uint32();
      if (tag === HEADER_TAG) header = FeedHeader.decodeDelimited(reader);
      else if (tag === ENTITY_TAG) readEntity(reader.bytes());
      else reader.skipType(tag & 7);
    }
  } catch {
    header = undefined;
  }
  if (entities.length > MAX_ENTITIES) throw new FeedFault(`The feed has more than ${MAX_ENTITIES} entities.`);
  if (!header) throw new FeedFault('The feed is cut short, or is not GTFS-Realtime.');
  return { header, entities, unreadableIds };
}

function leadingId(entity: Uint8Array): string {
  try {
    const reader = protobuf.Reader.create(entity);
    return reader.uint32() === ENTITY_ID_TAG ? reader.string() : '';
  } catch {
    return '';
  }
}
