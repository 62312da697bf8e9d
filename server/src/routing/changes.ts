import { metersBetween, type Network, type Station } from '../network';
import { neighboursWithin } from './nearby';

/** A time that is never reached. The sum of two still fits a 32-bit integer. */
export const NEVER = 2 ** 28;

/** Along the straight line, so slower than people walk. */
const WALK_METERS_PER_MINUTE = 70;

interface ChangeRules {
  /** Where transfers.txt is silent. No walk is shorter either. */
  changeSeconds: number;
  railWalkMeters: number;
  /** To or from a bus stop. */
  stopWalkMeters: number;
}

export const DEFAULT_CHANGE_RULES: ChangeRules = {
  changeSeconds: 120,
  railWalkMeters: 1000,
  stopWalkMeters: 400,
};

/** The walks at station `s` are entries `start[s]` up to `start[s + 1]`. */
export interface Walks {
  start: Int32Array;
  station: Int32Array;
  seconds: Int32Array;
}

export interface Changes {
  /** The time to change within each station, or NEVER. */
  seconds: Int32Array;
  walksOut: Walks;
  walksIn: Walks;
}

export function walkMeters(from: Station, to: Station): number {
  return Math.round(metersBetween(from, to) / 10) * 10;
}

function walkSeconds(meters: number, rules: ChangeRules = DEFAULT_CHANGE_RULES): number {
  return Math.max(rules.changeSeconds, Math.ceil(meters / WALK_METERS_PER_MINUTE) * 60);
}

function packWalks(byStation: readonly Map<number, number>[]): Walks {
  const start = new Int32Array(byStation.length + 1);
  byStation.forEach((walks, index) => (start[index + 1] = start[index] + walks.size));
  return {
    start,
    station: Int32Array.from(byStation.flatMap((walks) => [...walks.keys()])),
    seconds: Int32Array.from(byStation.flatMap((walks) => [...walks.values()])),
  };
}

export function buildChanges(network: Network, rules: ChangeRules = DEFAULT_CHANGE_RULES): Changes {
  const { stations } = network;
  const seconds = new Int32Array(stations.length).fill(rules.changeSeconds);
  const walksOut = stations.map(() => new Map<number, number>());
  const walksIn = stations.map(() => new Map<number, number>());

  function setWalk(from: Station, to: Station, time: number | null): void {
    if (time === null) {
      walksOut[from.index].delete(to.index);
      walksIn[to.index].delete(from.index);
    } else {
      walksOut[from.index].set(to.index, time);
      walksIn[to.index].set(from.index, time);
    }
  }

  const railStations = stations.filter((station) => station.mode === 'rail');
  const pairs = neighboursWithin(stations, rules.stopWalkMeters).concat(
    neighboursWithin(railStations, rules.railWalkMeters),
  );
  for (const [a, b] of pairs) {
    const time = walkSeconds(walkMeters(a, b), rules);
    setWalk(a, b, time);
    setWalk(b, a, time);
  }
  for (const transfer of network.transfers) {
    const time = transfer.seconds === null ? null : Math.min(transfer.seconds, NEVER);
    if (transfer.from === transfer.to) seconds[transfer.from.index] = time ?? NEVER;
    else setWalk(transfer.from, transfer.to, time);
  }
  return { seconds, walksOut: packWalks(walksOut), walksIn: packWalks(walksIn) };
}

/** From stepping off at one station to being able to board at the same or another, or NEVER. */
export function secondsToChange({ seconds, walksOut }: Changes, from: number, to: number): number {
  if (from === to) return seconds[from];
  for (let walk = walksOut.start[from]; walk < walksOut.start[from + 1]; walk++) {
    if (walksOut.station[walk] === to) return walksOut.seconds[walk];
  }
  return NEVER;
}

/** Also between stations that no journey would join. */
export function minutesOnFoot(changes: Changes, from: Station, to: Station): number {
  const seconds = secondsToChange(changes, from.index, to.index);
  return Math.round((seconds === NEVER ? walkSeconds(walkMeters(from, to)) : seconds) / 60);
}
