import { directionId, type TrainPosition } from '@noriba/contract';
import type { Line, Network } from '../network';
import type { Operations, Sighting, Train } from '../operations';
import { destinationFrom, nextStopAfter } from './destination';

export function positionsOn(network: Network, operations: Operations, line: Line): TrainPosition[] {
  return [...operations.sightings().values()]
    .filter(({ crossing }) => crossing.gap.line === line)
    .sort((a, b) => a.crossing.gap.index - b.crossing.gap.index || (a.train.id < b.train.id ? -1 : 1))
    .map((sighting) => positionOf(network, sighting));
}

export function positionOf({ calendar }: Network, sighting: Sighting): TrainPosition {
  const { train, crossing, atStation, currentCall } = sighting;
  const { gap, way } = crossing;
  const [behind, ahead] = way === 'down' ? [gap.from, gap.to] : [gap.to, gap.from];
  const lastReached =
    train.calls[currentCall].station === atStation ? currentCall : Math.max(0, currentCall - 1);
  return {
    trainId: train.id,
    trainNo: train.run.number,
    type: train.run.type,
    lineId: gap.line.id,
    direction: directionId(gap.line.id, way),
    destinationId: destinationFrom(train, lastReached).id,
    cars: sighting.cars,
    delayMin: delayFrom(train, currentCall),
    atStationId: atStation?.id ?? null,
    betweenFrom: atStation ? null : behind.id,
    betweenTo: atStation ? null : ahead.id,
    nextStationId: nextStopAfter(train, lastReached)?.id ?? null,
    observedAt: calendar.format(sighting.observedAt),
  };
}

/** Feeds drop a call once the train reaches it, and many skip some, so the next one with news speaks for it. */
export function delayFrom({ calls }: Train, call: number): number | null {
  return calls.slice(call).find(({ delayMin }) => delayMin !== null)?.delayMin ?? null;
}
