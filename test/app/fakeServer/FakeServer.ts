import type { Incident, LiveHello, LiveMessage, Notice, Section, ServiceStatus } from '@noriba/contract';
import type { AxiosAdapter } from 'axios';
import { createListeners } from '@/services/listeners';
import type { LiveFeed } from '@/services/types';
import type { LocalPushChannel } from '../../../dev/mobile/standIns/LocalPushChannel';
import { phone } from '../support/os/phone';
import { networkError, respond } from '../support/transport';
import { at, catalog, lineOf, normalStatus, NOW } from './fixtures';
import { replyTo, type Call, type FakeDevice, type FakeState, type Reply } from './routes';

/** The server in memory. It serves fixtures, accepts the app's calls, and delivers injected events to its handlers. */
export class FakeServer implements FakeState {
  now = NOW;
  catalog = catalog;
  statuses = new Map(catalog.lines.map(({ id }) => [id, normalStatus(id)]));
  incidents = new Map<string, Incident>();
  cancelledTrains = new Set<string>();
  devices = new Map<string, FakeDevice>();
  lastNoticeId = 0;

  /** Every call that has reached it. */
  calls: Call[] = [];
  /** A test replaces this to delay, change or withhold replies. */
  intercept: (call: Call, usualReply: () => Reply) => Reply | Promise<Reply> = (_, usualReply) =>
    usualReply();
  /** Each reachable push channel, by its id. */
  channels = new Map<string, LocalPushChannel>();
  sockets = new Map<(message: LiveMessage) => void, LiveHello>();

  /** The one device, in a test that has one. */
  get device(): FakeDevice {
    if (this.devices.size !== 1) throw new Error(`The server holds ${this.devices.size} devices`);
    return [...this.devices.values()][0];
  }

  get writes(): string[] {
    return this.calls.filter(({ method }) => method !== 'GET').map(({ method, path }) => `${method} ${path}`);
  }

  adapter: AxiosAdapter = async (config) => {
    if (!phone.connected) throw networkError(config);
    const call: Call = {
      method: config.method!.toUpperCase(),
      path: config.url!,
      query: config.params ?? {},
      body: config.data && JSON.parse(config.data),
      headers: Object.fromEntries(
        [...config.headers].map(([name, value]) => [name.toLowerCase(), `${value}`]),
      ),
    };
    this.calls.push(call);
    const [status, body] = await this.intercept(call, () => replyTo(this, call));
    return respond(config, status, body, { date: new Date(this.now).toUTCString() });
  };

  /** Calls are dealt with as they come, but their replies travel only once the returned function is called. */
  holdReplies(): () => void {
    let release = () => {};
    const released = new Promise<void>((resolve) => (release = resolve));
    this.intercept = (_, usualReply) => {
      const reply = JSON.stringify(usualReply());
      return released.then(() => JSON.parse(reply));
    };
    return release;
  }

  createLiveFeed(): LiveFeed {
    const { add, emit } = createListeners<LiveMessage>();
    return {
      onMessage: add,
      close: () => void this.sockets.delete(emit),
      open: (hello) => {
        if (!phone.connected) return;
        this.sockets.set(emit, hello);
        void Promise.resolve().then(() =>
          emit({ type: 'ready', known: this.devices.has(hello.installId ?? '') }),
        );
      },
    };
  }

  /** Opens an incident, or revises the one with that id. */
  injectDisruption(section: Section, id = `incident-${section.lineId}`): Notice {
    const earlier = this.incidents.get(id);
    const updatedAt = new Date(this.now).toISOString();
    const facts = {
      cause: 'Signal fault',
      altTransport: true,
      altLines: ['metro:tozai'],
      resumeEstimate: at('09:00'),
    };
    const times = { occurredAt: at('07:52'), updatedAt };
    const revision = { ...facts, sections: [section], at: updatedAt };
    this.incidents.set(id, {
      id,
      ...facts,
      ...times,
      sections: [section],
      endedAt: null,
      revisions: [...(earlier?.revisions ?? []), { ...revision, kind: earlier ? 'revised' : 'opened' }],
    });
    const { lineId } = section;
    this.setStatus({
      ...normalStatus(lineId),
      ...section,
      ...facts,
      ...times,
      incidentId: id,
      incidentIds: [id],
    });
    return this.notifyLine(earlier ? 'update' : 'disruption', id, lineId);
  }

  injectAllClear(id: string): Notice {
    const incident = this.incidents.get(id)!;
    incident.endedAt = new Date(this.now).toISOString();
    const [{ lineId }] = incident.sections;
    this.setStatus(normalStatus(lineId));
    return this.notifyLine('allClear', id, lineId);
  }

  injectCancellation(trainNo: string) {
    this.cancelledTrains.add(trainNo);
    this.changeWatches(trainNo, 'cancelled');
  }

  injectReinstatement(trainNo: string) {
    this.cancelledTrains.delete(trainNo);
    this.changeWatches(trainNo, 'reinstated');
  }

  private setStatus(status: ServiceStatus) {
    this.statuses.set(status.lineId, status);
    for (const send of this.sockets.keys()) send({ type: 'status', statuses: [status] });
  }

  private notifyLine(kind: Notice['kind'], incidentId: string, lineId: string): Notice {
    const subscribers = [...this.devices.values()].filter(({ lines }) =>
      lines.some((line) => line.enabled && line.lineId === lineId),
    );
    const title = `${lineOf(lineId).name}: ${this.statuses.get(lineId)!.state}`;
    const collapseKey = `incident:${incidentId}`;
    return this.notify(subscribers, { kind, collapseKey, title, incidentId, lineIds: [lineId] });
  }

  private changeWatches(trainNo: string, state: 'cancelled' | 'reinstated') {
    for (const device of this.devices.values()) {
      for (const watch of device.watches.values()) {
        if (watch.trainNo !== trainNo) continue;
        watch.state = state;
        for (const [send, { installId }] of this.sockets) {
          if (installId === device.installId) send({ type: 'watch', watchId: watch.id, state });
        }
        const about = {
          collapseKey: `watch:${watch.id}`,
          title: `${watch.name}: ${state}`,
          watchId: watch.id,
        };
        if (watch.cancelNotice) this.notify([device], { kind: state, ...about });
      }
    }
  }

  private notify(devices: FakeDevice[], content: Omit<Notice, 'id' | 'createdAt' | 'body'>): Notice {
    const createdAt = new Date(this.now).toISOString();
    const notice = { ...content, id: ++this.lastNoticeId, body: `As of ${createdAt}`, createdAt };
    for (const device of devices) {
      device.notices.push(notice);
      if (phone.connected) this.channels.get(device.pushChannelId)?.deliver(notice);
    }
    return notice;
  }
}
