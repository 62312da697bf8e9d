import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders, type RequestListener } from 'node:http';
import type { FeedKind, FeedSettings } from '@noriba/server/realtime';
import bindings, { type transit_realtime } from 'gtfs-realtime-bindings';
import { listenOnLoopback } from './loopback';

const { FeedMessage } = bindings.transit_realtime;
const KINDS: FeedKind[] = ['alerts', 'tripUpdates', 'vehiclePositions'];
const ONLY_WHEN_ASKED_MS = 3_600_000;

/** Milliseconds, or an ISO 8601 instant. */
type Time = number | string;

/** An entity as plain fields. Enums may be given by name, as in `scheduleRelationship: 'CANCELED'`. */
export type Entity = { id: string } & Record<string, unknown>;

/** A time as feeds write it. */
export function posix(time: Time): number {
  return Math.floor(new Date(time).getTime() / 1000);
}

export function encodeFeed(entities: Entity[], at: Time, header: object = {}): Buffer {
  const message = FeedMessage.fromObject({
    header: { gtfsRealtimeVersion: '2.0', timestamp: posix(at), ...header },
    entity: entities,
  });
  return Buffer.from(FeedMessage.encode(message).finish());
}

export interface AlertFields {
  effect?: keyof typeof transit_realtime.Alert.Effect;
  on: transit_realtime.IEntitySelector[];
  /** One text, or one for each language tag. */
  header?: string | Record<string, string>;
  description?: string | Record<string, string>;
  periods?: { start?: Time; end?: Time }[];
  /** Any other field of an alert. */
  more?: object;
}

export function alertEntity(id: string, fields: AlertFields): Entity {
  const { effect, on, header, description, periods = [], more } = fields;
  const alert = {
    effect,
    informedEntity: on,
    headerText: translated(header),
    descriptionText: translated(description),
    activePeriod: periods.map(({ start, end }) => ({ start: start && posix(start), end: end && posix(end) })),
    ...more,
  };
  return { id, alert };
}

function translated(texts: AlertFields['header']): transit_realtime.ITranslatedString | undefined {
  if (texts === undefined) return undefined;
  if (typeof texts === 'string') return { translation: [{ text: texts }] };
  return { translation: Object.entries(texts).map(([language, text]) => ({ language, text })) };
}

export interface FeedHost {
  urls: Record<FeedKind, string>;
  /** For a server that polls those kinds (all, if none is named), and only in `runChores()`. */
  settings(...kinds: FeedKind[]): FeedSettings;
  publish(kind: FeedKind, entities: Entity[], at: Time): void;
  /** Serves these very bytes, or lets a handler misbehave. */
  serve(kind: FeedKind, answer: Uint8Array | RequestListener): void;
  requests: { kind: string; headers: IncomingHttpHeaders }[];
  close(): Promise<void>;
}

/** An operator's feed host, on loopback. A kind answers 503 until something is published for it. */
export async function startFeedHost(): Promise<FeedHost> {
  const answers = new Map<string, Uint8Array | RequestListener>();
  const requests: FeedHost['requests'] = [];
  const server = createServer((request, response) => {
    const kind = request.url!.slice(1).split('?')[0];
    requests.push({ kind, headers: request.headers });
    const answer = answers.get(kind);
    if (typeof answer === 'function') answer(request, response);
    else response.writeHead(answer ? 200 : 503, { connection: 'close' }).end(answer);
  });
  const origin = await listenOnLoopback(server);
  const urlsOf = (kinds: FeedKind[]) => Object.fromEntries(kinds.map((kind) => [kind, `${origin}/${kind}`]));

  return {
    urls: urlsOf(KINDS) as FeedHost['urls'],
    settings: (...kinds) => ({ urls: urlsOf(kinds.length ? kinds : KINDS), pollEveryMs: ONLY_WHEN_ASKED_MS }),
    publish: (kind, entities, at) => void answers.set(kind, encodeFeed(entities, at)),
    serve: (kind, answer) => void answers.set(kind, answer),
    requests,
    async close() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
