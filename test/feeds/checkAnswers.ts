import assert from 'node:assert/strict';
import { parseDirection, type Departure } from '@noriba/contract';
import * as schemas from '@noriba/contract/schemas';
import type { BoardAnswer, ReplayAnswer } from './answers';
import type { Served } from './served';

const wallTime = (instant: string) => instant.slice(11, 16);
const boardOf = ({ ask }: Served, stationId: string) =>
  ask(schemas.departureSchema.array(), '/boards', { stationId });

function heads({ catalog, places }: Served, departure: Departure, towards: string): boolean {
  const northward = places.get(departure.destinationId)!.lat > places.get(departure.stationId)!.lat;
  const { lineId, way } = parseDirection(departure.direction)!;
  const sign = catalog.lines.find(({ id }) => id === lineId)!.towards[way].ja;
  return towards === (northward ? 'north' : 'south') || sign.includes(towards);
}

export async function checkBoardAnswer(served: Served, { stationId, at, towards, times }: BoardAnswer) {
  served.clock.set(Date.parse(at));
  const next = (await boardOf(served, stationId))
    .filter((departure) => !towards || heads(served, departure, towards))
    .sort((a, b) => Date.parse(a.time) - Date.parse(b.time))
    .slice(0, 3);
  assert.deepEqual(
    next.map(({ time }) => wallTime(time)),
    times,
  );
}

export async function checkReplayAnswer(served: Served, answer: ReplayAnswer) {
  const { ask, catalog } = served;
  const statuses = await ask(schemas.serviceStatusSchema.array(), '/status');
  if (answer.everyLine) {
    const { count, state, cause = /^$/ } = answer.everyLine;
    assert.deepEqual(
      statuses.map((status) => status.state),
      new Array(count).fill(state),
    );
    for (const status of statuses) assert.match(status.cause, cause);
  }

  const onLines = catalog.lines.map(({ id }) =>
    ask(schemas.trainPositionSchema.array(), '/positions', { lineId: id }),
  );
  const positions = (await Promise.all(onLines)).flat();
  const counts = {
    notices: (await served.rider.notices()).length,
    advisories: (await ask(schemas.advisorySchema.array(), '/advisories')).length,
    trainsShown: positions.length,
  };
  for (const [what, count] of Object.entries(counts)) {
    assert.equal(count, answer[what as keyof typeof counts] ?? count, `${what}: ${count}`);
  }

  const { feeds } = (await served.operator('GET', '/operator/health')).body;
  for (const [kind, matched] of Object.entries(answer.matched ?? {}))
    assert.equal(feeds[kind].matched, matched);

  for (const [trainNo, expected] of Object.entries(answer.trains ?? {})) {
    const found = positions.find((position) => position.trainNo === trainNo);
    const place = [found?.atStationId, found?.betweenFrom, found?.betweenTo].filter(Boolean);
    assert.deepEqual({ trainNo, place, delayMin: found?.delayMin }, { trainNo, ...expected });
  }

  for (const { stationId, time, delayMin } of answer.departures ?? []) {
    const rows = (await boardOf(served, stationId)).map((row) => `${wallTime(row.time)} +${row.delayMin}`);
    assert.ok(
      rows.includes(`${time} +${delayMin}`),
      `${stationId} lacks ${time} +${delayMin}: ${rows.join(', ')}`,
    );
  }
}
