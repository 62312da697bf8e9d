import { inEachLanguage, type Language, type TimetableQuery } from '@noriba/contract';
import { LRUCache } from 'lru-cache';
import type { Core } from '../feature';
import { prepareJson, Refusal, type PreparedJson } from '../http';
import {
  requireLine,
  requireStation,
  requireTimetable,
  type Instant,
  type Line,
  type Station,
} from '../network';
import { serviceDayAt, type Operations } from '../operations';
import { boardAt } from './boards';
import { positionsOn } from './positions';
import { timetableOf } from './timetables';
import { trainDetailOf } from './trainDetail';

const TIMETABLE_CACHE_BYTES = 32 * 2 ** 20;
const NOTHING = prepareJson([]);

export interface Answers {
  positions(lineId: string): PreparedJson;
  train(trainId: string, language: Language): PreparedJson;
  board(stationId: string, language: Language): PreparedJson;
  timetable(query: TimetableQuery): PreparedJson;
}

interface Kept {
  prepared: PreparedJson;
  revision: number;
}

/** Each answer is encoded once, and kept for exactly as long as it is right. */
export function createAnswers({ network, clock }: Core, operations: Operations): Answers {
  const positions = new Map<Line, Kept>();
  const boards = inEachLanguage(() => new Map<Station, Kept & { madeAt: Instant; validThrough: Instant }>());
  const timetables = new LRUCache<string, PreparedJson>({
    maxSize: TIMETABLE_CACHE_BYTES,
    sizeCalculation: ({ bytes }) => bytes.length,
  });

  return {
    positions(lineId): PreparedJson {
      const line = requireLine(network, lineId);
      if (!line.hasPosition) return NOTHING;
      requireTimetable(network, clock.now());
      const revision = operations.revision();
      const kept = positions.get(line);
      if (kept?.revision === revision) return kept.prepared;
      const prepared = prepareJson(positionsOn(network, operations, line));
      positions.set(line, { prepared, revision });
      return prepared;
    },

    train(trainId, language): PreparedJson {
      const train = operations.trainById(trainId);
      if (!train) {
        throw new Refusal(404, 'unknownTrain', {
          en: 'This train was not found.',
          ja: 'この列車は見つかりませんでした。',
        });
      }
      return prepareJson(trainDetailOf(network, operations, train, clock.now(), language));
    },

    board(stationId, language): PreparedJson {
      const station = requireStation(network, stationId);
      if (!station.hasBoard) return NOTHING;
      const now = clock.now();
      requireTimetable(network, now);
      const revision = operations.revision();
      const kept = boards[language].get(station);
      if (kept?.revision === revision && kept.madeAt <= now && now <= kept.validThrough) return kept.prepared;
      const { departures, validThrough } = boardAt(network, operations, station, now, language);
      const prepared = prepareJson(departures);
      boards[language].set(station, { prepared, revision, madeAt: now, validThrough });
      return prepared;
    },

    timetable(query): PreparedJson {
      const now = clock.now();
      requireTimetable(network, now);
      const today = serviceDayAt(network, now).day;
      const key = [today, query.day, query.stopId, query.direction].join('\0');
      let prepared = timetables.get(key);
      if (!prepared) timetables.set(key, (prepared = prepareJson(timetableOf(network, query, today))));
      return prepared;
    },
  };
}
