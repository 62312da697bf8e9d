import { SECOND_MS, type LiveHello } from '@noriba/contract';
import { liveHelloSchema } from '@noriba/contract/schemas';
import { coalesce } from '../../coalesce';
import type { Devices } from '../../devices';
import { languageOf, Refusal, type Api } from '../../http';
import { cutIfBehind, frameOf, send, type Rider } from './sockets';

const POLICY_VIOLATION = 1008;
const HELLOS_PER_HEARTBEAT = 20;

const NOT_A_SOCKET = new Refusal(400, 'malformed', {
  en: 'This address takes WebSocket connections only.',
  ja: 'このアドレスはWebSocket接続専用です。',
});

function parseHello(text: string): LiveHello | undefined {
  try {
    return liveHelloSchema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}

/** A later hello replaces the earlier, as when the app has registered or changed its language. */
function listenForHellos(rider: Rider, devices: Devices): void {
  const { socket } = rider;
  let hello: LiveHello = {};
  let retry: NodeJS.Timeout | undefined;

  const identify = coalesce(async () => {
    clearTimeout(retry);
    if (socket.readyState !== socket.OPEN) return;
    const { installId, language } = hello;
    try {
      const device = installId === undefined ? undefined : await devices.find(installId);
      rider.deviceId = device?.id ?? null;
      rider.language = language ?? device?.language ?? rider.language;
      send(rider, [frameOf({ type: 'ready', known: device !== undefined })]);
    } catch {
      // The database is away. Closing would only bring every app straight back.
      retry = setTimeout(identify, SECOND_MS).unref();
    }
  });

  socket.on('message', (data) => {
    const given = ++rider.hellos <= HELLOS_PER_HEARTBEAT && parseHello(String(data));
    if (!given) return socket.close(POLICY_VIOLATION, 'Send one message: { installId?, language? }');
    hello = given;
    void identify();
  });
}

export function liveRoute(api: Api, riders: Set<Rider>, devices: Devices): void {
  api.route({
    method: 'GET',
    url: '/live',
    schema: {
      summary: "A WebSocket: status changes and, after a hello, the device's notices and watch changes",
    },
    handler() {
      throw NOT_A_SOCKET;
    },
    wsHandler(socket, request) {
      const rider: Rider = {
        socket,
        wire: request.raw.socket,
        language: languageOf(request),
        deviceId: null,
        hasAnswered: true,
        hellos: 0,
      };
      riders.add(rider);
      socket.on('close', () => riders.delete(rider));
      socket.on('pong', () => (rider.hasAnswered = true));
      // Each ping is answered, so pings too can fill the buffer of a client that never reads.
      socket.on('ping', () => cutIfBehind(rider));
      listenForHellos(rider, devices);
    },
  });
}
