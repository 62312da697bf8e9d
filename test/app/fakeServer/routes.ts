import {
  reminderHasPassed,
  type Catalog,
  type DeviceRegistration,
  type ExpressWatch,
  type Incident,
  type Notice,
  type ServiceStatus,
  type Subscriptions,
} from '@noriba/contract';
import * as schemas from '@noriba/contract/schemas';
import * as fixtures from './fixtures';

export interface FakeDevice extends DeviceRegistration, Subscriptions {
  watches: Map<string, ExpressWatch>;
  notices: Notice[];
}

export interface FakeState {
  now: number;
  catalog: Catalog;
  statuses: Map<string, ServiceStatus>;
  incidents: Map<string, Incident>;
  cancelledTrains: Set<string>;
  devices: Map<string, FakeDevice>;
  lastNoticeId: number;
}

export interface Call {
  method: string;
  path: string;
  query: any;
  body: any;
  headers: Record<string, string | undefined>;
}

export type Reply = [status: number, body?: unknown];

/** Small, so that a few notices already take several pages. */
const INBOX_PAGE = 2;

const NOT_FOUND: Reply = [404, { code: 'notFound', message: 'That could not be found.' }];
const REMINDER_PASSED: Reply = [422, { code: 'reminderPassed', message: 'Reminder time has passed.' }];

function publicReply(
  state: FakeState,
  route: string,
  id: string,
  { query, headers }: Call,
): Reply | undefined {
  switch (route) {
    case 'GET /health':
      return [204];
    case 'GET /network':
      return headers['if-none-match'] === `W/"${state.catalog.version}"` ? [304] : [200, state.catalog];
    case 'GET /status':
      return [200, [...state.statuses.values()]];
    case 'GET /incidents/:id':
      return state.incidents.has(id) ? [200, state.incidents.get(id)] : NOT_FOUND;
    case 'GET /advisories':
      return [200, fixtures.advisories];
    case 'GET /positions':
      return [200, fixtures.positions(query.lineId)];
    case 'GET /trains/:id':
      return [200, { ...fixtures.trainDetail, trainId: id }];
    case 'GET /boards':
      return [200, fixtures.board(query.stationId)];
    case 'GET /timetables':
      return [200, fixtures.timetable(schemas.timetableQuerySchema.parse(query))];
    case 'GET /detour':
      return [200, fixtures.detours(query.from, query.to)];
    case 'GET /journeys':
      return [200, fixtures.journeys(query.from, query.to)];
    case 'GET /express': {
      const { facilities } = schemas.expressQuerySchema.parse(query);
      const trains = fixtures.expressTrains
        .filter((train) => facilities.every((facility) => train.facilities.includes(facility)))
        .map((train) => ({ ...train, cancelled: state.cancelledTrains.has(train.trainNo) }));
      return [200, trains];
    }
  }
}

function storeWatch(state: FakeState, device: FakeDevice, watch: ExpressWatch): Reply {
  const isNewReminder = watch.reminderOffsetMin !== device.watches.get(watch.id)?.reminderOffsetMin;
  if (isNewReminder && reminderHasPassed(Date.parse(watch.depTime), watch.reminderOffsetMin, state.now)) {
    return REMINDER_PASSED;
  }
  device.watches.set(watch.id, watch);
  return [200, watch];
}

function deviceReply(state: FakeState, route: string, id: string, { query, body, headers }: Call): Reply {
  if (route === 'POST /devices') {
    const registration = schemas.deviceRegistrationSchema.strict().parse(body);
    const blank = { lines: [], quietHours: null, watches: new Map(), notices: [] };
    const { installId } = registration;
    state.devices.set(installId, { ...(state.devices.get(installId) ?? blank), ...registration });
    return [204];
  }

  const device = state.devices.get(headers.authorization?.replace('Bearer ', '') ?? '');
  if (!device) return [401, { code: 'unknownDevice', message: 'This device is not registered.' }];

  switch (route) {
    case 'DELETE /devices/:id':
      state.devices.delete(device.installId);
      return [204];
    case 'PUT /subscriptions':
      Object.assign(device, schemas.subscriptionsSchema.parse(body));
      return [204];
    case 'GET /watches':
      return [200, [...device.watches.values()]];
    case 'POST /watches': {
      const input = schemas.watchInputSchema.strict().parse(body);
      const train = fixtures.expressTrains.find(({ trainNo }) => trainNo === input.trainNo);
      if (!train) return [404, { code: 'unknownTrain', message: 'That train is not in the timetable.' }];
      const runState = state.cancelledTrains.has(train.trainNo) ? 'cancelled' : 'active';
      const watch = { ...train, ...input, expectedArrTime: train.arrTime, state: runState };
      return storeWatch(state, device, schemas.expressWatchSchema.parse(watch));
    }
    case 'PATCH /watches/:id': {
      const watch = device.watches.get(id);
      return watch
        ? storeWatch(state, device, { ...watch, ...schemas.watchPatchSchema.parse(body) })
        : NOT_FOUND;
    }
    case 'DELETE /watches/:id':
      device.watches.delete(id);
      return [204];
    case 'GET /notices': {
      const unread = device.notices.filter((notice) => notice.id > (query.after ?? 0));
      const notices = unread.slice(0, INBOX_PAGE);
      const more = unread.length > INBOX_PAGE;
      return [200, { notices, more, cursor: more ? notices[INBOX_PAGE - 1].id : state.lastNoticeId }];
    }
    default:
      return NOT_FOUND;
  }
}

export function replyTo(state: FakeState, call: Call): Reply {
  const [, resource, id = ''] = call.path.split('/').map(decodeURIComponent);
  const route = `${call.method} /${resource}${id && '/:id'}`;
  return publicReply(state, route, id, call) ?? deviceReply(state, route, id, call);
}
