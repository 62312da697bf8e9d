import type { Network, Run, Station } from '../../network';
import { nearest } from './nearest';
import type { TripMatch } from './types';

export function stationOfStop(network: Network, stopId: string | null | undefined): Station | null {
  if (!stopId) return null;
  const id = stopId.trim();
  return network.stopById.get(id)?.station ?? network.stationById.get(id) ?? null;
}

/** The first and last call of the trip, or of the whole run. */
export function callRange({ run, part }: Pick<TripMatch, 'run' | 'part'>): [first: number, last: number] {
  return part
    ? [part.firstCall, part.firstCall + part.sequences.length - 1]
    : [0, run.pattern.stations.length - 1];
}

export function departureSeconds(run: Run, call: number): number {
  return run.pattern.departures[run.offset + call];
}

export function arrivalSeconds(run: Run, call: number): number {
  return run.pattern.arrivals[run.offset + call];
}

interface CallClues {
  station: Station | null;
  sequence: number | null;
  /** Updates come in order, so the call is likely to be this one or a later one. */
  from: number;
  /** Roughly when, in seconds of the service day. */
  seconds: number | null;
}

function callsWithSequence({ run, part }: TripMatch, sequence: number | null): number[] {
  const calls = [];
  for (const { firstCall, sequences } of part ? [part] : run.parts) {
    for (let index = 0; index < sequences.length; index++) {
      if (sequences[index] === sequence) calls.push(firstCall + index);
    }
  }
  return calls;
}

function callsAt({ pattern }: Run, station: Station): number[] {
  const calls = [];
  for (let call = 0; call < pattern.stations.length; call++) {
    if (pattern.stations[call] === station.index) calls.push(call);
  }
  return calls;
}

/** The stop wins over the sequence, which then only tells a loop's two visits apart. */
export function findCall(match: TripMatch, { station, sequence, from, seconds }: CallClues): number | null {
  let calls = station ? callsAt(match.run, station) : callsWithSequence(match, sequence);
  if (calls.length < 2) return calls[0] ?? null;

  const [first, last] = callRange(match);
  const numbered = callsWithSequence(match, sequence);
  for (const fits of [
    (call: number): boolean => call >= first && call <= last,
    (call: number): boolean => numbered.includes(call),
    (call: number): boolean => call >= from,
  ]) {
    if (calls.some(fits)) calls = calls.filter(fits);
  }
  if (seconds === null) return calls[0];
  return nearest(calls, (call) => Math.abs(departureSeconds(match.run, call) - seconds));
}
