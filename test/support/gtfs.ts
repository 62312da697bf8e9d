import type { Network, OperatorFile } from '@noriba/server/network';
import { csvOf, feedOf, loadFiles, type FeedSpec, type NetworkFiles, type TripSpec } from './gtfsFiles';

export * from './gtfsFiles';

/** Id, Japanese name, kana, and kilometres east and north of Central. */
const STATIONS = [
  ['central', '中央', 'ちゅうおう', 0, 0],
  ['park', '公園', 'こうえん', 4, 0],
  ['junction', '追分', 'おいわけ', 8, 0],
  ['river', '川原', 'かわら', 12, 0],
  ['hill', '山手', 'やまて', 16, 0],
  ['cape', '岬', 'みさき', 20, 0],
  ['market', '市場', 'いちば', 10, -4],
  ['harbor', '港', 'みなと', 12, -8],
  ['spring', '泉', 'いずみ', 18, -4],
] as const;

function placeAt(east: number, north: number) {
  return { stop_lat: (35 + north / 111.195).toFixed(6), stop_lon: (139 + east / 91.086).toFixed(6) };
}

function clock(minutes: number): string {
  return [Math.floor(minutes / 60), minutes % 60].map((part) => `${part}`.padStart(2, '0')).join(':');
}

function callsOf(stops: string[], start: number, minutesApart: number): string {
  return stops.map((stop, call) => `${stop} ${clock(start + call * minutesApart)}`).join(', ');
}

function every(minutes: number, firstHour: number, lastHour: number): number[] {
  return Array.from(
    { length: ((lastHour - firstHour) * 60) / minutes + 1 },
    (_, turn) => firstHour * 60 + turn * minutes,
  );
}

function train(
  number: string,
  route: string,
  stations: string,
  direction: number,
  start: number,
  minutesApart: number,
): TripSpec {
  const platforms = stations.split(' ').map((station) => `${station}_${direction + 1}`);
  const calls = callsOf(direction ? platforms.reverse() : platforms, start, minutesApart);
  return { id: `t${number}`, number, route, direction, calls };
}

function locals(letter: string, route: string, stations: string, starts: number[]): TripSpec[] {
  return starts.flatMap((start) =>
    ['D', 'U'].map((way, direction) =>
      train(letter + clock(start).replace(':', '') + way, route, stations, direction, start, 5),
    ),
  );
}

function ownFeed(): FeedSpec {
  const main = 'central park junction river hill cape';
  const expressStops = 'central junction hill cape';
  return {
    stops: Object.fromEntries(
      STATIONS.flatMap(([id, , , east, north]) => [
        [id, { ...placeAt(east, north), location_type: 1 }],
        ...[1, 2, 3].map((code) => [
          `${id}_${code}`,
          { ...placeAt(east, north), parent_station: id, platform_code: code },
        ]),
      ]),
    ),
    trips: [
      ...locals('M', 'main-local', main, [...every(20, 5, 23), 23 * 60 + 50]),
      ...locals(
        'B',
        'bay-local',
        'junction market harbor',
        every(30, 6, 22).map((start) => start + 15),
      ),
      ...locals('V', 'valley-local', 'hill spring', every(60, 7, 20)),
      { ...train('R1', 'main-rapid', 'central junction cape', 0, 7 * 60 + 50, 9), service: 'weekday' },
      { ...train('R3', 'main-rapid', 'central junction cape', 0, 9 * 60 + 50, 9), service: 'holiday' },
      { ...train('T1', 'main-local', 'central park junction', 0, 12 * 60 + 10, 5), block: 'through' },
      { ...train('T3', 'bay-local', 'junction market harbor', 0, 12 * 60 + 21, 5), block: 'through' },
      train('1001', 'swift', expressStops, 0, 9 * 60 + 5, 6),
      train('1003', 'swift', expressStops, 0, 13 * 60 + 5, 6),
      train('1005', 'swift', expressStops, 0, 23 * 60 + 55, 6),
      train('1002', 'swift', expressStops, 1, 10 * 60 + 5, 6),
      train('2001', 'gull', 'central harbor', 0, 9 * 60 + 30, 14),
      train('3001', 'aurora', 'central cape', 0, 10 * 60 + 30, 15),
      train('9001', 'festival', expressStops, 0, 11 * 60 + 5, 6),
    ],
    tables: {
      'translations.txt': csvOf(
        STATIONS.flatMap(([id, ja, kana]) =>
          Object.entries({ ja, 'ja-Hrkt': kana }).map(([language, translation]) => ({
            table_name: 'stops',
            field_name: 'stop_name',
            language,
            translation,
            record_id: id,
          })),
        ),
      ),
    },
  };
}

function shuttleFeed(
  name: string,
  route: string,
  routeType: number,
  stops: NonNullable<FeedSpec['stops']>,
  minutes: number,
): FeedSpec {
  const ways = [Object.keys(stops), Object.keys(stops).reverse()];
  return {
    agency: { agency_name: name },
    stops,
    routes: { [route]: { route_type: routeType } },
    trips: every(minutes, 6, 22).flatMap((start) =>
      ways.map((way, direction) => ({
        id: `${clock(start)}-${direction}`,
        route,
        direction,
        calls: callsOf(way, start, 7),
      })),
    ),
  };
}

function operatorFile(): OperatorFile {
  return {
    name: { en: 'Small Railway', ja: '小鉄道' },
    feeds: [
      { file: 'rail.zip', role: 'own' },
      { file: 'metro.zip', role: 'partner' },
      { file: 'bus.zip', role: 'bus' },
    ],
    lines: [
      {
        id: 'main',
        name: { en: 'Main Line', ja: '本線' },
        code: 'M',
        color: '#C62839',
        stations: ['central', 'park', 'junction', 'river', 'hill', 'cape'],
        routes: ['main-local', 'main-rapid'],
      },
      {
        id: 'bay',
        name: { en: 'Bay Line', ja: '湾岸線' },
        code: 'B',
        color: '#1565C0',
        routes: ['bay-local'],
      },
      {
        id: 'valley',
        name: { en: 'Valley Line', ja: '渓谷線' },
        code: 'V',
        color: '#12805C',
        routes: ['valley-local'],
        positions: false,
      },
    ],
    boards: ['central', 'junction', 'hill', 'cape'],
    serviceTypes: [
      { id: 'local', routes: ['main-local', 'bay-local'], formation: 'commuter' },
      { id: 'rapid', routes: ['main-rapid'] },
    ],
    formations: [
      { id: 'commuter', cars: 4 },
      { id: 'modern', cars: 6, facilities: ['outlet', 'vending', 'wifi'] },
      { id: 'classic', cars: 4, facilities: ['vending'] },
      { id: 'lounge', cars: 8, facilities: ['outlet', 'cafe'] },
    ],
    express: {
      windowDays: 14,
      reservationUrl:
        'https://tickets.example/buy?train={trainNo}&date={date}&from={dep}&to={arr}&lang={lang}',
      services: [
        { name: { en: 'Swift', ja: 'はやて' }, routes: ['swift'], formation: 'modern', numberBase: 1000 },
        { name: { en: 'Gull', ja: 'かもめ' }, routes: ['gull'], formation: 'classic', numberBase: 2000 },
        {
          name: { en: 'Aurora', ja: 'あかつき' },
          routes: ['aurora'],
          formation: 'lounge',
          numberBase: 3000,
          premium: true,
        },
        { name: { en: 'Festival', ja: 'まつり' }, routes: ['festival'], numberBase: 9000, special: true },
      ],
    },
    links: [
      {
        id: 'delay',
        kind: 'delayCertificate',
        name: { en: 'Delay certificate', ja: '遅延証明書' },
        url: 'https://rail.example/delay',
      },
    ],
  };
}

/** The files of `smallNetwork`, made anew, for a test to change or to write with `writeNetwork`. */
export function smallNetworkFiles() {
  const metro = { west: placeAt(4, 0.2), middle: placeAt(8, 3), east: placeAt(12, 0.35) };
  const bus = { square: placeAt(16, 0.1), school: placeAt(16, 3), temple: placeAt(16, 6) };
  return {
    feeds: {
      'rail.zip': feedOf(ownFeed()),
      'metro.zip': feedOf(shuttleFeed('Metro', 'cross', 1, metro, 10)),
      'bus.zip': feedOf(shuttleFeed('Town Bus', 'uptown', 3, bus, 30)),
    },
    operator: operatorFile(),
  } satisfies NetworkFiles;
}

let small: Promise<Network> | undefined;

/**
 * A railway in Asia/Tokyo for all of 2027. Monday 11 January has the holiday timetable.
 *
 *                 metro:west - metro:middle - metro:east      bus:square - bus:school - bus:temple
 *                     : 200 m                     : 350 m        : 100 m
 *     main  central* - park - junction* ------- river -------- hill* - cape*      (* has a board)
 *     bay                     junction - market - harbor
 *     valley (no positions)                                    hill - spring
 *
 * Down trains use the stop `<station>_1` (platform 1), and up trains `<station>_2`; `<station>_3` is spare.
 * A trip's id is `t` and its train number, and stop_sequence counts from 1.
 *
 *     M0800D, M0800U  main-local    Every 20 minutes from 5:00 to 23:00, and at 23:50; 5 minutes a stop; 4 cars
 *     B0815D, B0815U  bay-local     Every 30 minutes from 6:15 to 22:15
 *     V0800D, V0800U  valley-local  Hourly from 7:00 to 20:00
 *     R1, R3          main-rapid    central junction cape, 9 minutes apart: weekdays 7:50, holidays 9:50; no formation
 *     T1, T3          one block     central 12:10 to junction 12:20, on from 12:21 to harbor 12:31
 *     1001, 1003, 1005  swift       central junction hill cape, 6 minutes apart, at 9:05, 13:05 and 23:55; `modern`
 *     1002            swift         The way back, at 10:05
 *     2001            gull          central 9:30 to harbor 9:44, over two lines without a stop; `classic`
 *     3001            aurora        Premium: central 10:30 to cape 10:45; `lounge`
 *     9001            festival      Special: as swift, at 11:05
 *
 * The line `metro:cross` runs every 10 minutes, and `bus:uptown` every 30, from 6:00 to 22:00, 7 minutes a stop.
 */
export function smallNetwork(): Promise<Network> {
  return (small ??= loadFiles(smallNetworkFiles()));
}
