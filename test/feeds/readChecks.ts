import assert from 'node:assert/strict';
import {
  MINUTE_MS,
  parseDirection,
  positionAge,
  type Departure,
  type Line,
  type TrainPosition,
} from '@noriba/contract';
import * as schemas from '@noriba/contract/schemas';
import { sampleOf, type Checks, type Served } from './served';

const SAMPLE_SIZE = 30;

function assertAscending(values: number[], what: string) {
  assert.deepEqual(
    values,
    values.toSorted((a, b) => a - b),
    `${what} are out of order`,
  );
}

function assertKnownTrain({ catalog, places }: Served, train: { type: string; destinationId: string }) {
  assert.ok(
    catalog.serviceTypes.some(({ id }) => id === train.type),
    `unknown type ${train.type}`,
  );
  assert.ok(places.has(train.destinationId), `unknown destination ${train.destinationId}`);
}

async function trainDetail(served: Served, trainId: string) {
  const train = await served.ask(schemas.trainDetailSchema, `/trains/${encodeURIComponent(trainId)}`);
  assertKnownTrain(served, train);
  assertAscending(
    train.calls.map(({ time }) => Date.parse(time)),
    `the calls of ${trainId}`,
  );
  assertAscending(
    train.calls.flatMap(({ expectedTime }) => (expectedTime ? Date.parse(expectedTime) : [])),
    `the expected times of ${trainId}`,
  );
  return train;
}

async function checkPosition(served: Served, line: Line, position: TrainPosition) {
  const { trainId, atStationId, betweenFrom, betweenTo, direction } = position;
  const ends =
    parseDirection(direction)?.way === 'down' ? [betweenFrom, betweenTo] : [betweenTo, betweenFrom];
  const isPlaced = atStationId
    ? line.stationIds.includes(atStationId) && !betweenFrom && !betweenTo
    : line.gaps.some((gap) => gap.every((index, end) => line.stationIds[index] === ends[end]));
  assert.ok(isPlaced, `${trainId} is neither at a station of ${line.id} nor in one of its gaps`);
  assert.notEqual(positionAge(Date.parse(position.observedAt), served.clock.now()), 'gone');
  const train = await trainDetail(served, trainId);
  assert.deepEqual({ ...train, ...position }, { ...train, direction }, `${trainId} differs from its detail`);
  const stopsAhead = train.calls.filter(({ passed }) => !passed).map(({ stationId }) => stationId);
  assert.ok(
    !position.nextStationId || stopsAhead.includes(position.nextStationId),
    `${trainId} has left its next stop`,
  );
}

async function checkDeparture(
  served: Served,
  { trainId, stationId, time, delayMin, cancelled, lineId }: Departure,
) {
  assert.ok(served.places.get(stationId)!.lineIds.includes(lineId), `${lineId} does not serve ${stationId}`);
  const leavesBefore = Date.parse(time) + ((delayMin ?? 0) + 1) * MINUTE_MS;
  assert.ok(cancelled || leavesBefore > served.clock.now(), `${trainId} has left ${stationId}`);
  const { calls } = await trainDetail(served, trainId);
  const isCall = calls.some((call) => call.stationId === stationId && call.time === time);
  assert.ok(isCall, `${trainId} does not leave ${stationId} at ${time}`);
}

export const READ_CHECKS: Checks = {
  async '/network'({ catalog, places }) {
    const lines = [...catalog.lines, ...catalog.partnerLines, ...catalog.busLines];
    assert.ok(lines.length > 0, 'there are no lines');
    assert.equal(new Set(lines.map(({ id }) => id)).size, lines.length, 'line ids repeat');
    assert.equal(places.size, catalog.stations.length + catalog.busStops.length, 'station ids repeat');
    for (const { id, stationIds } of lines) {
      assert.equal(new Set(stationIds).size, stationIds.length, `${id} lists a station twice`);
      assert.ok(
        stationIds.every((each) => places.get(each)?.lineIds.includes(id)),
        `a station of ${id} lacks it`,
      );
    }
    return `${catalog.lines.length} rail lines, ${catalog.busLines.length} bus lines, ${places.size} places`;
  },

  async '/status and /incidents'({ ask, catalog }) {
    const statuses = await ask(schemas.serviceStatusSchema.array(), '/status');
    assert.deepEqual(
      statuses.map(({ lineId }) => lineId),
      catalog.lines.map(({ id }) => id),
    );
    assert.ok(
      statuses.every(({ stale }) => !stale),
      'a fresh feed gave stale statuses',
    );
    const disrupted = statuses.filter(({ state }) => state !== 'normal');
    for (const { lineId, state, incidentId } of disrupted) {
      const { sections } = await ask(schemas.incidentSchema, `/incidents/${encodeURIComponent(incidentId!)}`);
      assert.ok(sections.some((section) => section.lineId === lineId && section.state === state));
    }
    return `${disrupted.length} disrupted`;
  },

  async '/advisories'({ ask, places, clock }) {
    const advisories = await ask(schemas.advisorySchema.array(), '/advisories');
    for (const { id, title, body, lineIds, stationIds, endsAt } of advisories) {
      assert.ok(
        title && lineIds.length > 0 && stationIds.every((each) => places.has(each)),
        `${id} is incomplete`,
      );
      assert.doesNotMatch(title + body, /<\/\w+>/);
      assert.ok(!endsAt || Date.parse(endsAt) > clock.now(), `${id} is over`);
    }
    return `${advisories.length} shown`;
  },

  async '/positions and /trains'(served) {
    const seen: string[] = [];
    for (const line of [
      ...served.catalog.lines,
      ...served.catalog.partnerLines,
      ...served.catalog.busLines,
    ]) {
      for (const position of await served.ask(schemas.trainPositionSchema.array(), '/positions', {
        lineId: line.id,
      })) {
        assert.ok(!seen.includes(position.trainId), `${position.trainId} is in two places`);
        seen.push(position.trainId);
        await checkPosition(served, line, position);
      }
    }
    return `${seen.length} trains`;
  },

  async '/boards'(served) {
    let rows = 0;
    for (const { id } of sampleOf(served.catalog.stations, SAMPLE_SIZE)) {
      const board = await served.ask(schemas.departureSchema.array(), '/boards', { stationId: id });
      assert.equal(
        new Set(board.map(({ trainId, time }) => trainId + time)).size,
        board.length,
        `${id} repeats a row`,
      );
      for (const { direction } of board) {
        assert.ok(
          board.filter((row) => row.direction === direction).length <= 3,
          `${id} has over 3 rows for ${direction}`,
        );
      }
      for (const departure of sampleOf(board, 6)) await checkDeparture(served, departure);
      rows += board.length;
    }
    assert.ok(
      rows > 0 || !served.catalog.stations.some((station) => station.hasDepartureBoard),
      'every board is empty',
    );
    return `${rows} rows`;
  },

  async '/timetables'(served) {
    const { stations, busStops } = served.catalog;
    let total = 0;
    for (const { id: stopId } of [...sampleOf(stations, SAMPLE_SIZE), ...sampleOf(busStops, SAMPLE_SIZE)]) {
      const { directions } = await served.ask(schemas.timetableSchema, '/timetables', { stopId });
      for (const direction of sampleOf(directions, 2)) {
        for (const day of ['weekday', 'holiday']) {
          const { hours } = await served.ask(schemas.timetableSchema, '/timetables', {
            stopId,
            direction,
            day,
          });
          const minutes = hours.flatMap(({ hour, departures }) =>
            departures.map(({ minute }) => hour * 60 + minute),
          );
          assertAscending(minutes, `the ${day} departures of ${stopId} for ${direction}`);
          for (const { departures } of hours) departures.forEach((each) => assertKnownTrain(served, each));
          total += minutes.length;
        }
      }
    }
    assert.ok(total > 0, 'every timetable is empty');
    return `${total} departures`;
  },
};
