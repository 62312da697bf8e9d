import type { ExpressTrain, Language } from '@noriba/contract';
import { expressQuerySchema, expressTrainSchema } from '@noriba/contract/schemas';
import { LRUCache } from 'lru-cache';
import type { Core } from '../../feature';
import { languageOf, prepareJson, Refusal, sendPrepared, type Api, type PreparedJson } from '../../http';
import { dateOfDay, requireStation, requireTimetable } from '../../network';
import { isCancelledBetween, reservationUrl, type Operations } from '../../operations';
import type { Seats } from '../seats';
import type { Windows } from '../windows';
import { connectionsBetween, findRides, type Connection, type FoundRide } from './findRides';

const MOST_CACHED_PAIRS = 5000;
const MOST_CACHED_BYTES = 16 * 2 ** 20;

const SAME_STATION = new Refusal(422, 'sameStation', {
  en: 'Choose two different stations.',
  ja: '出発駅と到着駅には、別の駅を選んでください。',
});

export function searchRoutes(
  api: Api,
  { network, clock }: Core,
  { operations, seats, windows }: { operations: Operations; seats: Seats; windows: Windows },
): void {
  const { calendar } = network;
  const hasPremium = network.runs.some(({ express }) => express?.premium && !express.special);
  const connectionsByPair = new LRUCache<number, Connection[]>({
    max: MOST_CACHED_PAIRS,
    memoMethod(pair) {
      const { stations } = network;
      return connectionsBetween(
        stations[Math.floor(pair / stations.length)],
        stations[pair % stations.length],
      );
    },
  });
  const answers = new LRUCache<string, PreparedJson>({
    maxSize: MOST_CACHED_BYTES,
    sizeCalculation: ({ bytes }, key) => bytes.length + key.length,
  });

  function present(rides: readonly FoundRide[], language: Language): ExpressTrain[] {
    const postedAt = seats.asOf();
    const seatsAsOf = postedAt === null ? null : calendar.format(postedAt);
    return rides.map((ride) => {
      const { train, run, service, boarding, alighting, fromCall, toCall } = ride;
      const seatState = seats.stateOf(train, ride);
      const cancelled = isCancelledBetween(train, fromCall, toCall);
      return {
        trainId: train.id,
        trainNo: run.key,
        date: dateOfDay(train.day),
        name: service.names[language],
        names: service.names,
        type: run.type,
        depStationId: boarding.station.id,
        arrStationId: alighting.station.id,
        depTime: calendar.format(boarding.departure),
        arrTime: calendar.format(alighting.arrival),
        delayMin: boarding.delayMin,
        seatState,
        seatsAsOf: seatState && seatsAsOf,
        facilities: [...(train.formation?.facilities ?? [])],
        isSpecial: service.special,
        premium: service.premium,
        cancelled,
        crossesSuspension: operations.crossesClosure(train, fromCall, toCall),
        reservationUrl: cancelled ? null : reservationUrl(network, train, fromCall, toCall, language),
      };
    });
  }

  const schema = {
    summary: 'Find limited expresses between two stations',
    querystring: expressQuerySchema,
    response: { 200: expressTrainSchema.array() },
  };
  api.get('/express', { schema }, (request, reply) => {
    const { dep, arr, by, facilities } = request.query;
    const [from, to] = [requireStation(network, dep), requireStation(network, arr)];
    if (from === to) throw SAME_STATION;
    const [at, now] = [Date.parse(request.query.at), clock.now()];
    requireTimetable(network, now);
    windows.requireOpen(calendar.dayAt(at), hasPremium);
    requireTimetable(network, at);

    const pair = from.index * network.stations.length + to.index;
    const rides = findRides(
      { calendar, operations, windows },
      connectionsByPair.memo(pair),
      { at, by, facilities },
      now,
    );

    // Searches differ in their minute, but mostly find the same trains.
    const language = languageOf(request);
    const state = `${operations.revision()} ${seats.revision()} ${seats.asOf()}`;
    const key = `${state} ${language} ${pair} ${rides.map(({ train }) => train.id).join('\n')}`;
    let answer = answers.get(key);
    if (!answer) answers.set(key, (answer = prepareJson(present(rides, language))));
    sendPrepared(request, reply, answer);
  });
}
