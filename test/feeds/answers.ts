import type { LineState } from '@noriba/contract';
import type { OperatorFile } from '@noriba/server/network';
import type { FeedKind } from '@noriba/server/realtime';

/** The next three timetabled departures one way, whatever their lines. */
export interface BoardAnswer {
  stationId: string;
  at: string;
  /** `north`, `south`, or the Japanese name that the direction is signed for. Left out where there is one way. */
  towards?: string;
  times: string[];
}

export interface ReplayAnswer {
  everyLine?: { count: number; state: LineState; cause?: RegExp };
  /** For a device that subscribes to every line. */
  notices?: number;
  advisories?: number;
  matched?: Partial<Record<FeedKind, number>>;
  /** By train number: the station that it stands at, or the two that it is between. */
  trains?: Record<string, { place: string[]; delayMin: number }>;
  trainsShown?: number;
  /** Rows that a board must have. */
  departures?: { stationId: string; time: string; delayMin: number | null }[];
}

export interface Answers {
  refusal?: RegExp;
  operator?: OperatorFile;
  boards?: BoardAnswer[];
  replays?: Record<string, ReplayAnswer>;
  /** The same feed again, with an operator.json. */
  variants?: Record<string, Answers>;
}

const CALTRAIN_BOARDS: BoardAnswer[] = [
  { at: '2023-11-07T17:06-08:00', towards: 'north', times: ['17:09', '17:19', '17:29'] },
  // The first belongs to the previous service day.
  { at: '2023-11-08T00:10-08:00', towards: 'south', times: ['01:04', '05:51', '06:15'] },
  // A holiday on a Thursday.
  { at: '2023-11-23T08:00-08:00', towards: 'north', times: ['09:46', '10:46', '11:46'] },
  // The clocks went back that night.
  { at: '2023-11-05T06:00-08:00', towards: 'north', times: ['07:52', '09:46', '10:46'] },
].map((board) => ({ stationId: 'palo_alto', ...board }));

const CALTRAIN_REPLAY: ReplayAnswer = {
  matched: { tripUpdates: 19, vehiclePositions: 14 },
  trainsShown: 14,
  notices: 0,
  trains: {
    124: { place: ['lawrence'], delayMin: 2 },
    308: { place: ['capitol', 'blossom_hill'], delayMin: 0 },
    410: { place: ['palo_alto', 'mountain_view'], delayMin: 2 },
    411: { place: ['mountain_view', 'palo_alto'], delayMin: 0 },
  },
};

/** By the name of the feed's folder. A feed that is not here gets the general checks alone. */
export const ANSWERS: Record<string, Answers> = {
  'atb-norway': { refusal: /stops\.txt.*UTF-8/s },
  bart: {
    replays: {
      rt: {
        everyLine: { count: 8, state: 'delayed', cause: /Montgomery/ },
        notices: 1,
        departures: [
          { stationId: 'EMBR', time: '10:28', delayMin: 22 },
          { stationId: 'EMBR', time: '10:46', delayMin: 33 },
          // The feed says `delay: 32` beside a time that is 97 seconds late.
          { stationId: 'EMBR', time: '10:59', delayMin: 1 },
          // An added train.
          { stationId: 'EMBR', time: '10:58', delayMin: null },
        ],
      },
    },
  },
  caltrain: {
    boards: CALTRAIN_BOARDS,
    replays: { rt: CALTRAIN_REPLAY },
    variants: {
      'as one line': {
        operator: {
          lines: [
            {
              id: 'peninsula',
              name: 'Peninsula',
              routes: ['L1', 'L2', 'L3', 'L4', 'L5', 'L6', 'B7', 'Special'],
            },
          ],
          serviceTypes: [
            { id: 'rapid', name: 'Limited', routes: ['L3', 'L4', 'L5', 'L6'] },
            { id: 'express', name: 'Bullet', routes: ['B7'] },
          ],
        },
        boards: CALTRAIN_BOARDS,
        replays: {
          rt: {
            ...CALTRAIN_REPLAY,
            everyLine: { count: 1, state: 'normal' },
            // On the shared line these two are between stations at which they don't stop.
            trains: {
              ...CALTRAIN_REPLAY.trains,
              410: { place: ['california_ave', 'san_antonio'], delayMin: 2 },
              411: { place: ['san_antonio', 'california_ave'], delayMin: 0 },
            },
          },
        },
      },
    },
  },
  'fukuoka-subway': {
    boards: [
      {
        stationId: '11',
        at: '2019-06-05T23:56+09:00',
        towards: '福岡空港',
        times: ['00:09', '05:59', '06:09'],
      },
    ],
  },
  'metro-north': {
    boards: [{ stationId: '51', at: '2026-07-02T11:52-04:00', times: ['12:48', '13:48', '14:56'] }],
    replays: {
      rt: {
        matched: { vehiclePositions: 243 },
        trains: {
          1324: { place: ['111'], delayMin: 3 },
          1557: { place: ['140'], delayMin: 6 },
          725: { place: ['17', '18'], delayMin: 5 },
          644: { place: ['4', '1'], delayMin: 11 },
        },
      },
      'rt-alerts': { everyLine: { count: 6, state: 'normal' }, advisories: 6, notices: 0 },
    },
  },
};
