import { inEachLanguage, LANGUAGES, SECOND_MS, type Language } from '@noriba/contract';
import { Gauge } from 'prom-client';
import { coalesce } from '../../coalesce';
import { languagesOfDevices, type Devices } from '../../devices';
import type { Core, Feature } from '../../feature';
import { noticeOf, type Entry } from '../entry';
import { entriesAfter, headOfLog, LOG_TOPIC } from '../log';
import { findRecipients } from '../recipients';
import type { Notices } from '../types';
import { liveRoute } from './route';
import { checkPulse, forEachRider, frameOf, send, type Rider } from './sockets';

const HEARTBEAT_MS = 30 * SECOND_MS;
const ENTRIES_PER_READ = 500;

type FramesByDevice = Map<number | null, Buffer[]>;
type Live = Pick<Notices, 'broadcastStatus'> &
  Required<Pick<Feature, 'routes' | 'stop'>> & { count(): number };

/**
 * Follows the log for this server's sockets. It keeps no subscriptions: it asks the database whom each
 * notice is for, so a change made through any server counts at once.
 */
export function createLive({ db, network, metrics }: Core, devices: Devices): Live {
  const riders = new Set<Rider>();
  const heartbeat = setInterval(() => void forEachRider(riders, checkPulse), HEARTBEAT_MS).unref();
  let statusFrames = inEachLanguage((): Buffer[] => []);
  let cursor: number | undefined;

  function framesOf(entry: Entry, language: Language): Buffer[] {
    const { watchId, watchState: state } = entry;
    const notice = noticeOf(entry, language, network.calendar);
    return [
      ...(watchId && state ? [frameOf({ type: 'watch', watchId, state })] : []),
      ...(notice ? [frameOf({ type: 'notice', notice })] : []),
    ];
  }

  function connectedDevices(): Set<number> {
    const connected = new Set<number>();
    for (const { deviceId } of riders) if (deviceId !== null) connected.add(deviceId);
    return connected;
  }

  async function addressLineNotice(entry: Entry): Promise<FramesByDevice> {
    const addressed: FramesByDevice = new Map();
    const recipients = await findRecipients(db, entry, [...connectedDevices()], 'device_id');
    for (const language of LANGUAGES) {
      const frames = framesOf(entry, language);
      for (const deviceId of recipients[language]) addressed.set(Number(deviceId), frames);
    }
    return addressed;
  }

  async function addressWatchChanges(entries: readonly Entry[]): Promise<FramesByDevice> {
    const addressed: FramesByDevice = new Map();
    const connected = connectedDevices();
    const owners = entries.flatMap(({ deviceId }) => (deviceId && connected.has(deviceId) ? deviceId : []));
    const languages = await languagesOfDevices(db, owners);
    for (const entry of entries) {
      const { deviceId } = entry;
      const language = deviceId && languages.get(deviceId);
      if (language)
        addressed.set(deviceId, [...(addressed.get(deviceId) ?? []), ...framesOf(entry, language)]);
    }
    return addressed;
  }

  /** Waiting status changes go along, so that a status and its notice cost a socket one write. */
  async function flush(addressed: FramesByDevice): Promise<void> {
    const statuses = statusFrames;
    if (statuses.en.length === 0 && addressed.size === 0) return;
    statusFrames = inEachLanguage(() => []);
    await forEachRider(riders, (rider) => {
      const own = addressed.get(rider.deviceId);
      send(rider, own ? [...statuses[rider.language], ...own] : statuses[rider.language]);
    });
  }

  async function sendNewEntries(): Promise<void> {
    cursor ??= await headOfLog(db);
    let isFull = true;
    while (isFull) {
      const entries = await entriesAfter(db, cursor, ENTRIES_PER_READ);
      isFull = entries.length === ENTRIES_PER_READ;
      while (entries.length > 0) {
        // One line notice, or all the watch changes before the next.
        const nextLine = entries.findIndex((entry) => entry.lineIds !== null);
        const step = entries.splice(0, nextLine < 0 ? entries.length : Math.max(nextLine, 1));
        await flush(await (nextLine === 0 ? addressLineNotice(step[0]) : addressWatchChanges(step)));
        cursor = step[step.length - 1].id;
      }
    }
  }

  const catchUp = coalesce(() => sendNewEntries().finally(() => flush(new Map())));
  db.follow(LOG_TOPIC, catchUp);

  const gauge: Gauge = new Gauge({
    name: 'noriba_live_sockets',
    help: 'Open live sockets on this server',
    registers: [metrics],
    collect: () => gauge.set(riders.size),
  });

  return {
    count: () => riders.size,
    routes: (api) => liveRoute(api, riders, devices),
    broadcastStatus(changed): void {
      if (riders.size === 0) return;
      for (const language of LANGUAGES) {
        statusFrames[language].push(frameOf({ type: 'status', statuses: [...changed[language]] }));
      }
      // The statuses go out even if the log can't be read, and its follower tries that again.
      catchUp().catch(() => {});
    },
    stop: async () => clearInterval(heartbeat),
  };
}
