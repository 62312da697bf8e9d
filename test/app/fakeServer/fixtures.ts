import {
  MINUTE_MS,
  type Advisory,
  type Catalog,
  type Departure,
  type DetourRoute,
  type ExpressTrain,
  type Journey,
  type ServiceStatus,
  type Timetable,
  type TimetableQuery,
  type TrainDetail,
  type TrainPosition,
} from '@noriba/contract';
import bundled from '../../../network/catalog.json';

export const catalog = bundled as unknown as Catalog;

export const TODAY = '2027-01-07';
export const at = (time: string) => `${TODAY}T${time}:00+09:00`;
/** The moment that the fixtures describe. */
export const NOW = Date.parse(at('08:10'));

export const lineOf = (id: string) => catalog.lines.find((line) => line.id === id)!;
const stationOf = (id: string) =>
  [...catalog.stations, ...catalog.busStops].find((station) => station.id === id)!;

const inMinutes = (minutes: number) => new Date(NOW + minutes * MINUTE_MS).toISOString();
const directionsAt = (stationId: string) =>
  stationOf(stationId).lineIds.flatMap((lineId) => [`${lineId}:down`, `${lineId}:up`]);

export function normalStatus(lineId: string): ServiceStatus {
  return {
    lineId,
    state: 'normal',
    fromStationId: null,
    toStationId: null,
    cause: '',
    occurredAt: null,
    altTransport: false,
    altLines: [],
    resumeEstimate: null,
    updatedAt: at('08:10'),
    incidentIds: [],
    stale: false,
  };
}

export const advisories: Advisory[] = [
  {
    id: 'lift',
    lineIds: ['main'],
    stationIds: ['sakuradai'],
    title: 'Lift closed at Sakuradai',
    body: 'Ask the staff for the way to platform 2.',
    startsAt: at('05:00'),
    endsAt: null,
  },
];

const runningTrain = {
  trainId: 'train-1009',
  trainNo: '1009',
  type: 'limitedExpress',
  delayMin: 3,
  cars: 6,
  atStationId: null,
  observedAt: at('08:10'),
};

export function positions(lineId: string): TrainPosition[] {
  const { stationIds } = lineOf(lineId);
  const [betweenFrom, betweenTo] = stationIds;
  const place = { lineId, direction: `${lineId}:down`, betweenFrom, betweenTo };
  return [{ ...runningTrain, ...place, nextStationId: betweenTo, destinationId: stationIds.at(-1)! }];
}

export const trainDetail: TrainDetail = {
  ...positions('main')[0],
  name: 'Minamo 9',
  date: TODAY,
  cancelled: false,
  reservationUrl: 'https://tickets.kogane.example/reserve?train=1009',
  calls: lineOf('main').stationIds.map((stationId, index) => ({
    stationId,
    time: inMinutes(index * 4 - 4),
    expectedTime: inMinutes(index * 4 - 1),
    platform: '1',
    platformChanged: false,
    cancelled: false,
    passed: index === 0,
  })),
};

export function board(stationId: string): Departure[] {
  return directionsAt(stationId).flatMap((direction) => {
    const [lineId, way] = direction.split(':');
    const destinationId = lineOf(lineId).stationIds.at(way === 'down' ? -1 : 0)!;
    return [7, 11, 16].map((minutes) => ({
      trainId: `${direction}-${minutes}`,
      trainNo: null,
      type: 'local',
      destinationId,
      destination: stationOf(destinationId).name,
      delayMin: minutes === 11 ? 3 : 0,
      stationId,
      lineId,
      direction,
      time: inMinutes(minutes),
      platform: way === 'down' ? '1' : '2',
      platformChanged: false,
      cancelled: false,
      suspended: false,
    }));
  });
}

export function timetable({ stopId, direction, day = 'weekday' }: TimetableQuery): Timetable {
  const departures = [17, 47].map((minute) => ({ minute, type: 'local', destinationId: 'misaki' }));
  return {
    stopId,
    directions: directionsAt(stopId),
    direction: direction ?? null,
    day,
    date: day === 'weekday' ? TODAY : '2027-01-09',
    holidays: ['2027-01-09', '2027-01-10', '2027-01-11'],
    hours: direction ? [7, 8, 9].map((hour) => ({ hour, departures })) : [],
  };
}

export const expressTrains: ExpressTrain[] = [
  [11, '09:05', '10:29'] as const,
  [13, '09:30', '10:54'] as const,
  [15, '10:05', '11:29'] as const,
].map(([number, depTime, arrTime], index) => ({
  trainId: `train-10${number}`,
  trainNo: `10${number}`,
  date: TODAY,
  depStationId: 'kogane',
  arrStationId: 'yunomori-onsen',
  name: `Minamo ${number}`,
  names: { en: `Minamo ${number}`, ja: `みなも${number}号` },
  type: 'limitedExpress',
  depTime: at(depTime),
  arrTime: at(arrTime),
  delayMin: null,
  seatState: (['available', 'few', 'full'] as const)[index],
  seatsAsOf: at('08:10'),
  facilities: index === 1 ? ['vending'] : ['outlet', 'vending'],
  isSpecial: false,
  premium: false,
  cancelled: false,
  crossesSuspension: false,
  reservationUrl: `https://tickets.kogane.example/reserve?train=10${number}`,
}));

export function detours(from: string, to: string): DetourRoute[] {
  const via = 'metro:sakura-koen';
  const legs: DetourRoute['legs'] = [
    { mode: 'walk', lineName: 'Walk', from, to: via, minutes: 5, meters: 350, substitute: false },
    {
      mode: 'rail',
      lineId: 'metro:tozai',
      lineName: 'Tōzai Line',
      from: via,
      to,
      minutes: 29,
      substitute: true,
    },
  ];
  return [{ legs, totalMin: 34, transfers: 0, diagramUrl: '/detour/diagram.svg' }];
}

export function journeys(from: string, to: string): Journey[] {
  const times = { depTime: at('08:17'), arrTime: at('08:51') };
  const ride: Journey['legs'][number] = {
    mode: 'rail',
    lineId: 'main',
    from,
    to,
    ...times,
    trainId: 'train-141',
    type: 'local',
    destinationId: to,
    depPlatform: '2',
    arrPlatform: '1',
    delayMin: null,
    stops: [],
    through: [],
    tightChange: false,
    disruption: null,
    express: null,
  };
  return [{ ...times, transfers: 0, legs: [ride] }];
}
