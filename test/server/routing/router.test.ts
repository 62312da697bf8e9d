import { buildChanges, createRouter } from '@noriba/server/routing';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { changeTimes, everyJourney, everyRide } from './exhaustiveSearch';
import { buildRailway, MINUTE, question, railwayPlan, STATION_COUNT } from './randomRailway';

function bestTradeOffs(journeys, { at, by }) {
  const inTime = journeys.filter(({ departure, arrival }) =>
    by === 'departure' ? departure >= at : arrival <= at,
  );
  const best = [];
  for (const journey of inTime.sort((a, b) => a.transfers - b.transfers || cost(a, by) - cost(b, by))) {
    if (best.length === 0 || cost(journey, by) < cost(best.at(-1), by)) best.push(journey);
  }
  return best.filter((journey) => cost(journey, by) - cost(best.at(-1), by) <= 60 * MINUTE);
}

const cost = (journey, by) => (by === 'departure' ? journey.arrival : -journey.departure);

function beats(a, b) {
  const margins = [a.departure - b.departure, b.arrival - a.arrival, b.transfers - a.transfers];
  return margins.every((margin) => margin >= 0) && margins.some((margin) => margin > 0);
}

function expectRideable({ steps }, search, rides, change) {
  expect([search.from, ...steps.map(({ to }) => to)]).toEqual([...steps.map(({ from }) => from), search.to]);
  const taken = steps.filter(({ ride }) => ride);
  taken.forEach(({ from, to, departure, arrival }, index) => {
    const offered = rides.filter((ride) => ride.departure === departure);
    expect(offered).toContainEqual({ from: from.index, to: to.index, departure, arrival });
    const before = taken[index - 1];
    if (before) expect(before.arrival + change[before.to.index][from.index]).toBeLessThanOrEqual(departure);
  });
}

describe.each(['departure', 'arrival'])('by %s', (by) => {
  test('R1, R2, T3: the router equals an exhaustive search on random railways', async () => {
    const seen = {
      transfer: 0,
      walk: 0,
      through: 0,
      loop: 0,
      otherDay: 0,
      altered: 0,
      cut: 0,
      overtaking: 0,
    };

    function tally({ steps, transfers }) {
      seen.transfer += transfers;
      for (const { ride } of steps) {
        if (!ride) seen.walk++;
        if (ride?.length > 1) seen.through++;
        for (const { lane, trip } of ride ?? []) {
          const { stations, runs, departures, arrivals } = lane.pattern;
          const last = stations.length - 1;
          const overtakes = (a, b) =>
            departures[a.offset] > departures[b.offset] &&
            arrivals[a.offset + last] < arrivals[b.offset + last];
          if (new Set(stations).size < stations.length) seen.loop++;
          if (trip.shift !== 0) seen.otherDay++;
          if (trip.train) seen.altered++;
          else if (lane.lastCall - lane.firstCall < last) seen.cut++;
          if (runs.some((other) => overtakes(trip.run, other))) seen.overtaking++;
        }
      }
    }

    await fc.assert(
      fc.asyncProperty(
        railwayPlan,
        fc.array(question, { minLength: 3, maxLength: 3 }),
        async (plan, questions) => {
          const railway = buildRailway(plan);
          const { network, live } = railway;
          const searcher = await createRouter(
            network,
            live,
            buildChanges(network),
          )(railway.instantAt(0), 'untilResumption');
          const change = changeTimes(plan);

          for (const { from, ahead, minute, bus } of questions) {
            const to = (from + ahead) % STATION_COUNT;
            const search = {
              from: network.stations[from],
              to: network.stations[to],
              at: railway.instantAt(minute),
              by,
              bus,
            };
            const rides = everyRide(railway, bus);
            const journeys = everyJourney(rides, change, from, to);
            const expected = bestTradeOffs(journeys, search);
            const summary = (journey) => [journey.transfers, cost(journey, by)];

            const tradeOffs = searcher.tradeOffs(search);
            expect(tradeOffs.map(summary)).toEqual(expected.map(summary));

            const successive = [];
            for await (const batch of searcher.successive(search)) successive.push(...batch);
            expect(bestTradeOffs(successive, search).map(summary).at(-1)).toEqual(
              expected.map(summary).at(-1),
            );
            expect(journeys.filter((journey) => successive.some((found) => beats(journey, found)))).toEqual(
              [],
            );

            for (const itinerary of [...tradeOffs, ...successive]) {
              expectRideable(itinerary, search, rides, change);
              tally(itinerary);
            }
          }
        },
      ),
      { numRuns: 400 },
    );

    // The generator must keep reaching the hard cases.
    expect(Object.entries(seen).filter(([, count]) => count < 20)).toEqual([]);
  });
});
