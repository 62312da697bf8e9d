import * as schemas from '@noriba/contract/schemas';
import { array, assert, asyncProperty, constantFrom, integer, nat, oneof, tuple } from 'fast-check';
import { expect, test } from 'vitest';
import { mutationsOf, ODD_VALUES } from '../support/mutations';
import { jst, startRailway, type Railway } from '../support/railway';
import { alertEntity, encodeFeed, posix, type Entity } from '../support/realtime';

/** Set FUZZ_SCALE=20 for a longer search. */
const SCALE = Number(process.env.FUZZ_SCALE ?? 1);
const WATCH_ID = '3f2b8c1e-5d4a-4b6c-9e7f-0a1b2c3d4e5f';
const KNOWN_IDS = constantFrom(
  'central',
  'cape',
  'harbor',
  'park_1',
  'metro:west',
  'bus:school',
  'main',
  'valley',
  'metro:cross',
  'bus:uptown',
  '9001',
  'M0820D',
  'suspended',
  'arrival',
);

const run = { trainNo: '1001', date: '2027-01-07' };
const section = { lineId: 'main', state: 'partial', fromStationId: 'park', toStationId: 'river' };

/** A sound request for each route. `id` fills its path, and `query` or `body` holds the rest. */
const REQUESTS: Record<string, { id?: unknown; query?: object; body?: unknown }> = {
  'PUT /operator/incidents/{id}': {
    id: 'signal',
    body: {
      sections: [section],
      cause: { en: 'Fog', ja: '霧' },
      occurredAt: jst('08:00'),
      altLines: ['metro:cross'],
      resumeEstimate: jst('09:00'),
    },
  },
  'PATCH /operator/runs': {
    body: [
      {
        ...run,
        fromStationId: 'hill',
        toStationId: 'cape',
        cancelled: true,
        formationId: 'classic',
        seatState: 'few',
      },
    ],
  },
  'GET /operator/runs': { query: { from: '2027-01-07', to: '2027-01-08', watched: false } },
  'GET /incidents/{id}': { id: 'signal' },
  'GET /positions': { query: { lineId: 'main' } },
  'GET /trains/{trainId}': { id: '2027-01-07_1001' },
  'GET /boards': { query: { stationId: 'junction' } },
  'GET /timetables': { query: { stopId: 'hill', direction: 'main:up', day: 'holiday' } },
  'GET /express': {
    query: { dep: 'central', arr: 'hill', at: jst('09:00'), by: 'departure', facilities: 'vending' },
  },
  'GET /detour': { query: { from: 'park', to: 'river' } },
  'GET /detour/diagram.svg': {
    query: {
      line: 'main',
      from: 'park',
      substitute: 'metro:cross',
      to: 'metro:west',
      closed: 'one',
      lang: 'ja',
    },
  },
  'GET /journeys': {
    query: { from: 'central', to: 'bus:temple', at: jst('09:00'), by: 'departure', bus: true },
  },
  'POST /devices': { body: { installId: WATCH_ID, pushChannelId: 'channel', language: 'ja' } },
  'PUT /subscriptions': {
    body: { lines: [{ lineId: 'main', enabled: true }], quietHours: { start: '23:00', end: '06:00' } },
  },
  'POST /watches': {
    body: {
      id: WATCH_ID,
      ...run,
      depStationId: 'central',
      arrStationId: 'hill',
      cancelNotice: true,
      reminderOffsetMin: 10,
    },
  },
  'PATCH /watches/{id}': { id: WATCH_ID, body: { cancelNotice: false, reminderOffsetMin: 20 } },
  'DELETE /watches/{id}': { id: WATCH_ID },
  'GET /notices': { query: { after: 0 } },
  'POST /operator/incidents/{id}/resolve': { id: 'signal', body: { mistaken: true } },
};

const asText = (value: unknown) => (typeof value === 'string' ? value : (JSON.stringify(value) ?? ''));

/** Whatever was accepted, riders still get answers that keep to the contract. */
async function expectSoundReads(railway: Railway) {
  const statuses = schemas.serviceStatusSchema.array().parse(await railway.read('/status'));
  for (const id of new Set(statuses.flatMap(({ incidentIds }) => incidentIds))) {
    schemas.incidentSchema.parse(await railway.read(`/incidents/${encodeURIComponent(id)}`));
  }
  schemas.advisorySchema.array().parse(await railway.read('/advisories'));
  schemas.departureSchema.array().parse(await railway.read('/boards?stationId=junction'));
  schemas.journeySchema
    .array()
    .parse(await railway.read('/journeys?from=central&to=harbor&at=2027-01-06T23:10:00Z'));
  for (const { trainId } of schemas.trainPositionSchema
    .array()
    .parse(await railway.read('/positions?lineId=main'))) {
    schemas.trainDetailSchema.parse(await railway.read(`/trains/${encodeURIComponent(trainId)}`));
  }
}

test('every route that takes input is fuzzed', async () => {
  const { paths } = await (await startRailway()).read('/openapi.json');
  const withInput = Object.entries<object>(paths).flatMap(([path, methods]) =>
    Object.entries(methods).flatMap(([method, { parameters, requestBody }]) =>
      parameters?.length || requestBody ? `${method.toUpperCase()} ${path}` : [],
    ),
  );
  expect(withInput.sort()).toEqual(Object.keys(REQUESTS).sort());
});

test('no path, query or body makes the server fail', { timeout: 120_000 * SCALE }, async () => {
  const railway = await startRailway();
  for (const [route, sound] of Object.entries(REQUESTS)) {
    const [method, path] = route.split(' ');
    const device = await railway.subscriber(['main']);
    await device.call('POST', '/watches', REQUESTS['POST /watches'].body);
    function send({ id, query, body }: typeof sound) {
      const search = new URLSearchParams(
        Object.entries(query ?? {})
          .slice(0, 20)
          .flatMap(([name, value]) => (value === undefined ? [] : [[name, asText(value)]])),
      );
      const address = `${path.replace(/\{\w+\}/, encodeURIComponent(Buffer.from(asText(id)).toString()))}?${search}`;
      return (path.startsWith('/operator') ? railway.operator : device.call)(method, address, body);
    }
    expect((await send(sound)).status, route).toBeLessThan(300);

    const property = asyncProperty(
      mutationsOf(sound, oneof(ODD_VALUES, ODD_VALUES, KNOWN_IDS)),
      async (request) => {
        const { status, body } = await send(request);
        expect(status, route).toBeLessThan(500);
        if (status >= 400) schemas.refusalSchema.parse(body);
      },
    );
    await assert(property, { numRuns: 50 * SCALE, unbiased: true, endOnFailure: true });
    await expectSoundReads(railway);
    await device.call('DELETE', '/devices/me');
  }
});

const trip = (tripId: string, scheduleRelationship = 0) => ({
  tripId,
  routeId: 'main-local',
  directionId: 0,
  startDate: '20270107',
  startTime: '',
  scheduleRelationship,
});
const event = (time: string) => ({ time: posix(jst(time)), delay: 60 });
const call = (stopId: string, stopSequence: number, time: string) => ({
  stopId,
  stopSequence,
  arrival: event(time),
  departure: event(time),
  scheduleRelationship: 0,
});

const ENTITIES: Entity[] = [
  alertEntity('closure', {
    effect: 'NO_SERVICE',
    on: [
      { agencyId: 'rail', stopId: 'river' },
      { routeType: 2, stopId: 'hill' },
      { routeId: 'bay-local', directionId: 1 },
      { trip: trip('tM0840D') },
    ],
    header: { en: 'Fog', 'ja-html': '<p>霧</p>' },
    periods: [{ start: jst('08:00'), end: jst('09:00') }],
  }),
  {
    id: 'late',
    tripUpdate: {
      trip: trip('tM0800D'),
      delay: 30,
      stopTimeUpdate: [call('junction_1', 3, '08:12'), call('hill_3', 5, '08:24')],
    },
  },
  {
    id: 'added',
    tripUpdate: {
      trip: trip('extra', 1),
      stopTimeUpdate: [
        call('park_1', 1, '08:09'),
        call('junction_1', 2, '08:14'),
        call('cape_1', 3, '08:25'),
      ],
    },
  },
  {
    id: 'copy',
    tripUpdate: {
      trip: trip('tM0820D', 6),
      tripProperties: { tripId: 'copy', startDate: '20270107', startTime: '08:15:00' },
    },
  },
  {
    id: 'seen',
    vehicle: {
      trip: trip('tM0800D'),
      stopId: 'junction_1',
      currentStopSequence: 3,
      currentStatus: 2,
      timestamp: posix(jst('08:09')),
    },
  },
  {
    id: 'located',
    vehicle: {
      trip: trip('extra', 1),
      position: { latitude: 35, longitude: 139.06 },
      vehicle: { label: 'R1' },
    },
  },
];

const FEED_VALUES = oneof(
  constantFrom<unknown>(
    undefined,
    0,
    1,
    2,
    3,
    5,
    7,
    8,
    -1,
    2 ** 31 - 1,
    2 ** 62,
    NaN,
    Infinity,
    Date.parse(jst('08:10')),
  ),
  integer({ min: -400_000, max: 400_000 }).map((seconds) => posix(jst('08:10')) + seconds),
  constantFrom(
    '',
    '\0',
    'x'.repeat(3000),
    'central',
    'cape_2',
    'bus:school',
    't1005',
    'tT1',
    'gull',
    '00000101',
    '99991231',
    '20270231',
    '99:99:99',
    '00:00:00',
  ),
);

/** Nothing, where a mutation has left something that protobuf cannot hold. */
function encodedOrEmpty(entities: Entity[]): Buffer {
  try {
    return encodeFeed(entities, jst('08:10'));
  } catch {
    return Buffer.alloc(0);
  }
}

const soundFeed = encodeFeed(ENTITIES, jst('08:10'));
const FEEDS = {
  'odd values': mutationsOf(ENTITIES, FEED_VALUES, 5)
    .map(encodedOrEmpty)
    .filter(({ length }) => length > 0),
  'damaged bytes': array(tuple(nat(soundFeed.length - 1), nat(255)), { minLength: 1, maxLength: 4 }).map(
    (changes) => {
      const damage = new Map(changes);
      return soundFeed.map((byte, index) => damage.get(index) ?? byte);
    },
  ),
};

test.for(Object.entries(FEEDS))(
  'no realtime feed with %s makes the server fail',
  { timeout: 120_000 * SCALE },
  async ([, feeds]) => {
    const railway = await startRailway();
    const property = asyncProperty(feeds, async (bytes) => {
      for (const kind of ['alerts', 'tripUpdates', 'vehiclePositions'] as const)
        railway.host.serve(kind, bytes);
      await railway.server.runChores();
      await expectSoundReads(railway);
      expect(railway.loggedErrors).toEqual([]);
    });
    await assert(property, { numRuns: 60 * SCALE, unbiased: true, endOnFailure: true });
  },
);
