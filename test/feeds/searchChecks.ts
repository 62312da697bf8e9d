import assert from 'node:assert/strict';
import { SEARCH_BY } from '@noriba/contract';
import { detourRouteSchema, expressTrainSchema, journeySchema } from '@noriba/contract/schemas';
import { sampleOf, type Checks } from './served';

const PAIRS = 10;

function pairsAmong(ids: readonly string[]): [string, string][] {
  const chosen = sampleOf(ids, PAIRS + 1);
  return chosen.slice(1).map((to, index) => [chosen[index], to]);
}

function assertJoined(legs: { from: string; to: string }[], from: string, to: string) {
  const message = `the legs from ${from} to ${to} do not join up`;
  assert.deepEqual([...legs.map((leg) => leg.from), to], [from, ...legs.map((leg) => leg.to)], message);
}

export const SEARCH_CHECKS: Checks = {
  async '/journeys'({ ask, places, now }) {
    let found = 0;
    for (const [from, to] of pairsAmong([...places.keys()])) {
      for (const by of SEARCH_BY) {
        for (const { legs } of await ask(journeySchema.array(), '/journeys', { from, to, by, at: now() })) {
          assertJoined(legs, from, to);
          const times = legs.flatMap(({ depTime, arrTime }) => [depTime, arrTime]);
          const instants = (by === 'departure' ? [now(), ...times] : [...times, now()]).map(Date.parse);
          assert.deepEqual(
            instants,
            instants.toSorted((a, b) => a - b),
            `${from} to ${to} by ${by} goes back in time`,
          );
          found++;
        }
      }
    }
    assert.ok(found > 0, 'no journey was found');
    return `${found} found`;
  },

  async '/detour'({ ask, catalog }) {
    let found = 0;
    for (const [from, to] of pairsAmong(catalog.stations.map(({ id }) => id))) {
      for (const { legs, totalMin } of await ask(detourRouteSchema.array(), '/detour', { from, to })) {
        assertJoined(legs, from, to);
        assert.equal(
          legs.reduce((sum, leg) => sum + leg.minutes + (leg.waitMin ?? 0), 0),
          totalMin,
        );
        found++;
      }
    }
    return `${found} found`;
  },

  async '/express'({ ask, catalog, now }) {
    const { stationIds } = catalog.express;
    let found = 0;
    for (const [dep, arr] of pairsAmong(
      stationIds.length > 0 ? stationIds : catalog.stations.map(({ id }) => id),
    )) {
      for (const train of await ask(expressTrainSchema.array(), '/express', { dep, arr, at: now() })) {
        assert.deepEqual([train.depStationId, train.arrStationId, train.isSpecial], [dep, arr, false]);
        assert.ok(Date.parse(train.depTime) <= Date.parse(train.arrTime));
        found++;
      }
    }
    return `${found} found`;
  },
};
