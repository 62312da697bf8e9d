import { expect, test } from 'vitest';
import { csvOf, networkOf, smallNetwork } from '../../../../test/support/gtfs';
import { jst } from '../../../../test/support/railway';
import { alertEntity, encodeFeed, posix, type AlertFields } from '../../../../test/support/realtime';
import { dateOfDay } from '../../network';
import { decodeFeed } from '../../realtime';
import { closedGaps, placeSections } from '../sections';
import { advisoriesAt } from './advisories';
import { readAlerts } from './readAlerts';
import { serviceCutsOf } from './serviceCuts';

const NOW = Date.parse(jst('08:10'));
const small = await smallNetwork();
const stops = (ids: string, selector = {}) => ids.split(' ').map((stopId) => ({ stopId, ...selector }));
const mainLine = (selector = {}) => ['main-local', 'main-rapid'].map((routeId) => ({ routeId, ...selector }));
const words = (...parts: unknown[]) => parts.filter((part) => part !== undefined).join(' ');

function read(fields: AlertFields, network = small) {
  const { snapshot } = decodeFeed(encodeFeed([alertEntity('a', fields)], NOW), NOW);
  const { alerts } = readAlerts(network, snapshot);
  const advisories = advisoriesAt(alerts, NOW, network.calendar, 'en');
  const outcome = [
    ...placeSections(network, alerts[0]?.sections ?? []).map((section) =>
      words(
        section.line.id,
        section.state,
        section.ends?.map(({ id }) => id).join('-'),
        `(${closedGaps(section).length} closed)`,
      ),
    ),
    ...serviceCutsOf(network, snapshot).map(({ route, directionId, tripId, day, station, stopId }) =>
      words(
        'cancel',
        route?.id,
        directionId,
        tripId,
        day && dateOfDay(day),
        station && `at ${stopId ?? station.id}`,
      ),
    ),
    ...advisories.map(({ lineIds }) => words('advisory', ...lineIds)),
  ];
  return { alert: alerts[0], advisory: advisories[0], outcome };
}

type Case = [string, AlertFields['on'], string[]];

test.each<Case>([
  ['a line', mainLine(), ['main delayed (0 closed)']],
  [
    'the agency alone',
    [{ agencyId: 'rail' }],
    ['main', 'bay', 'valley'].map((id) => `${id} delayed (0 closed)`),
  ],
  ['some stations', stops('river park'), ['main delayed park-river (0 closed)']],
  [
    'a route under another agency id',
    [{ agencyId: 'other', routeId: 'bay-local' }],
    ['bay delayed (0 closed)'],
  ],
  ['a route named inside a trip', [{ trip: { routeId: 'bay-local' } }], ['bay delayed (0 closed)']],
  ['one trip', [{ trip: { tripId: 'tM0820D' } }], ['advisory main']],
  ['a limited express over two lines', [{ routeId: 'gull' }], ['advisory main bay']],
  [
    'a known and an unknown route',
    [{ routeId: 'gone' }, { routeId: 'bay-local' }],
    ['bay delayed (0 closed)'],
  ],
  ['another agency alone', [{ agencyId: 'other' }], []],
  ['a route and a stop that is not on it', [{ routeId: 'bay-local', stopId: 'cape' }], []],
  ['a route and a type that it lacks', [{ routeId: 'bay-local', routeType: 0 }], []],
  ["the partner's route type", [{ routeType: 1 }], []],
  ['an empty selector', [{}], []],
])('S2: SIGNIFICANT_DELAYS on %s', (_, on, outcome) => {
  expect(read({ effect: 'SIGNIFICANT_DELAYS', on }).outcome).toEqual(outcome);
});

test.each<Case>([
  ["all of a line's trains", mainLine(), ['main suspended (5 closed)']],
  [
    'a line, and its limited expresses too',
    [...mainLine(), { routeId: 'swift' }],
    ['main suspended (5 closed)'],
  ],
  [
    'each direction',
    [0, 1].map((directionId) => ({ routeId: 'bay-local', directionId })),
    ['bay suspended (2 closed)'],
  ],
  [
    'every station of a line',
    stops('hill spring', { routeId: 'valley-local' }),
    ['valley suspended (1 closed)'],
  ],
  [
    'the agency',
    [{ agencyId: 'rail' }],
    ['main suspended (5 closed)', 'bay suspended (2 closed)', 'valley suspended (1 closed)'],
  ],
  [
    'adjacent stations, by their platforms',
    stops('park_1 park_2 central_1 central_2'),
    ['main partial central-park (1 closed)'],
  ],
  [
    'two stretches',
    stops('central park hill cape').flatMap(mainLine),
    ['main partial central-park (1 closed)', 'main partial hill-cape (1 closed)'],
  ],
  [
    'a stretch with a junction',
    stops('park junction river'),
    ['main partial park-river (2 closed)', 'cancel bay-local at junction', 'advisory bay'],
  ],
  [
    'one direction',
    [{ routeId: 'bay-local', directionId: 0 }],
    ['bay partial (0 closed)', 'cancel bay-local 0'],
  ],
  [
    'a stretch in one direction',
    stops('market harbor', { routeId: 'bay-local', directionId: 1 }),
    ['bay partial market-harbor (0 closed)', 'cancel bay-local 1 at market', 'cancel bay-local 1 at harbor'],
  ],
  ['one platform', stops('park_1'), ['cancel at park_1', 'advisory main']],
  [
    'the platforms of one direction',
    stops('central_1 park_1'),
    ['main partial central-park (0 closed)', 'cancel at central_1', 'cancel at park_1'],
  ],
  ['one station', stops('park'), ['cancel at park', 'advisory main']],
  [
    'stations that are not adjacent',
    stops('park river'),
    ['cancel at park', 'cancel at river', 'advisory main'],
  ],
  ['one service type', [{ routeId: 'main-rapid' }], ['cancel main-rapid', 'advisory main']],
  ['one trip', [{ trip: { tripId: 't1001' } }], ['cancel t1001 2027-01-07', 'advisory main']],
  [
    'one trip on a date',
    [{ trip: { tripId: 't1001', startDate: '20270109' } }],
    ['cancel t1001 2027-01-09', 'advisory main'],
  ],
  ['an unknown trip of a known route', [{ routeId: 'bay-local', trip: { tripId: 'gone' } }], []],
  ['an unknown stop of a known route', [{ routeId: 'bay-local', stopId: 'gone' }], []],
])('S2: NO_SERVICE on %s', (_, on, outcome) => {
  expect(read({ effect: 'NO_SERVICE', on }).outcome).toEqual(outcome);
});

test.each([undefined, 'REDUCED_SERVICE', 'DETOUR'] as const)(
  'S2: the effect %s gives an advisory',
  (effect) => {
    expect(read({ effect, on: mainLine() }).outcome).toEqual(['advisory main']);
  },
);

test('S2: with several agencies, the agency id counts', async () => {
  const agencies = ['east', 'west'];
  const network = await networkOf({
    trips: agencies.map((id) => ({ id, route: id, calls: `hub 9:00, ${id} 9:10` })),
    routes: Object.fromEntries(agencies.map((id) => [id, { agency_id: id }])),
    tables: {
      'agency.txt': csvOf(
        agencies.map((id) => ({ agency_id: id, agency_name: id, agency_timezone: 'Asia/Tokyo' })),
      ),
    },
  });
  expect(read({ effect: 'NO_SERVICE', on: [{ agencyId: 'west' }] }, network).outcome).toEqual([
    'west suspended (1 closed)',
  ]);
  expect(
    read({ effect: 'NO_SERVICE', on: [{ agencyId: 'west', routeId: 'east' }] }, network).outcome,
  ).toEqual([]);
});

test("S2: a stretch may run the long way round a loop, across the diagram's ends", async () => {
  const calls = 'a 9:00, b 9:02, c 9:04, d 9:06, e 9:08, f 9:10, a 9:12';
  const ring = [...'abcdef'].map((id, turn) => [
    id,
    { stop_lat: 35 + Math.cos(turn) / 50, stop_lon: 139 + Math.sin(turn) / 50 },
  ]);
  const network = await networkOf({
    trips: [{ id: 't', route: 'loop', calls }],
    stops: Object.fromEntries(ring),
  });
  expect(read({ effect: 'NO_SERVICE', on: stops('a b d e f') }, network).outcome).toEqual([
    'loop partial d-b (4 closed)',
  ]);
});

test.each<[string, Partial<AlertFields>, string, string]>([
  ['regional tags', { header: { 'en-US': 'Fog', ja_JP: '濃霧' } }, 'Fog', '濃霧'],
  ['plain text before HTML', { header: { 'en-html': '<p>Mist</p>', en: 'Fog' } }, 'Fog', 'Fog'],
  ['English before a third language', { header: { nl: 'Mist', en: 'Fog', ja: ' ' } }, 'Fog', 'Fog'],
  [
    'HTML alone',
    {
      header: {
        'en-html': '<h1>Fog &amp; <a href="/x">rain</a></h1><script>x()</script>',
        ja: '<b>濃霧</b>',
      },
    },
    'Fog & rain',
    '濃霧',
  ],
  ['text that only looks like markup', { header: `At <script>&"'` }, `At <script>&"'`, `At <script>&"'`],
  [
    'the cause detail first',
    { header: 'Delays', more: { causeDetail: { translation: [{ text: 'Deer' }] } } },
    'Deer',
    'Deer',
  ],
  [
    'the cause code last',
    { header: { 'en-html': '<p></p>' }, more: { cause: 'WEATHER' } },
    'Bad weather',
    '悪天候',
  ],
])('the cause is read from %s', (_, fields, en, ja) => {
  expect(read({ on: mainLine(), ...fields }).alert.cause).toEqual({ en, ja });
});

test('an absurd end is no end, and the newer period fields are honoured', () => {
  const advisoryWith = (more: object) => read({ on: mainLine(), more }).advisory;
  const tomorrow = [{ start: posix(jst('09:00', 8)) }];
  expect(advisoryWith({ activePeriod: [{ end: '18446744073709551615' }] })).toMatchObject({
    startsAt: null,
    endsAt: null,
  });
  expect(advisoryWith({ impactPeriod: tomorrow }).startsAt).toBe(jst('09:00', 8));
  expect(advisoryWith({ communicationPeriod: tomorrow })).toBeUndefined();
});
