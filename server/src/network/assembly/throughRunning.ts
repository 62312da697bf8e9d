import { entryOf } from '../collections';
import { metersBetween } from '../geometry';
import type { FeedTrip } from '../gtfs/types';
import { CAN_BOARD, type Crossing, type Run, type Station } from '../types';
import type { Chain, Leg } from './chains';

/** Nobody is kept aboard through a longer layover. */
const MAX_WAIT_SECONDS = 20 * 60;
const ACROSS_THE_STREET_METERS = 150;
const BUS_STOPS_COMPARED = 4;

export interface RunSource {
  run: Run;
  chain: Chain;
}

function departureOf({ pattern, offset }: Run): number {
  return pattern.departures[offset];
}

function arrivalOf({ pattern, offset }: Run): number {
  return pattern.arrivals[offset + pattern.stations.length - 1];
}

function endsOf({ gap, way }: Crossing): [Station, Station] {
  return way === 'down' ? [gap.from, gap.to] : [gap.to, gap.from];
}

function turnsBack(run: Run, next: Run): boolean {
  const [inward, outward] = [run.pattern.hops[run.pattern.hops.length - 1], next.pattern.hops[0]];
  if (run.pattern.mode === 'rail') {
    const [cameFrom] = endsOf(inward.crossings[inward.crossings.length - 1]);
    const [meeting, goesTo] = endsOf(outward.crossings[0]);
    const retraces = run.stops.slice(-run.stops.length / 2 - 1).some(({ station }) => station === goesTo);
    // Two lines may share their track without sharing their stations.
    const isSharp =
      metersBetween(cameFrom, goesTo) <
      Math.abs(metersBetween(meeting, cameFrom) - metersBetween(meeting, goesTo)) * 1.1;
    return cameFrom === goesTo || (inward.line !== outward.line && (retraces || isSharp));
  }
  if (inward.line === outward.line) return inward.way !== outward.way;
  const before = run.stops.slice(-1 - BUS_STOPS_COMPARED, -1);
  return next.stops
    .slice(1, 1 + BUS_STOPS_COMPARED)
    .some((after) =>
      before.some(({ station }) => metersBetween(station, after.station) < ACROSS_THE_STREET_METERS),
    );
}

function meets(run: Run, next: Run): boolean {
  return (
    next !== run &&
    next.pattern.mode === run.pattern.mode &&
    next.pattern.stations[0] === run.pattern.stations.at(-1) &&
    departureOf(next) >= arrivalOf(run) &&
    departureOf(next) > departureOf(run)
  );
}

function blockOf({ trip, course }: Leg): string | null {
  return trip.blockId && `${course.owner.company.feed.file} ${trip.blockId}`;
}

/** On each date, only the vehicle's very next run counts. `block` is by departure. */
function nextInBlock({ run, chain }: RunSource, block: readonly RunSource[]): RunSource[] {
  const found: RunSource[] = [];
  const arrival = arrivalOf(run);
  let open = chain.days;
  for (const next of block) {
    const wait = departureOf(next.run) - arrival;
    if (wait > MAX_WAIT_SECONDS || !open) break;
    if (wait < 0 || next.run === run || !(open & next.chain.days)) continue;
    open &= ~next.chain.days;
    const takesRiders = next.run.pattern.access.some((access) => access & CAN_BOARD);
    if (meets(run, next.run) && takesRiders && !turnsBack(run, next.run)) found.push(next);
  }
  return found;
}

/** Fills in `continuesAs` from blocks, and from the in-seat rows of transfers.txt, which have the last word. */
export function linkThroughRuns(sources: readonly RunSource[]): void {
  const named = new Set(
    sources.flatMap(({ chain }) => [...(chain.legs[chain.legs.length - 1].trip.staysAboard?.keys() ?? [])]),
  );
  const byFirstTrip = new Map<FeedTrip, RunSource[]>();
  const byBlock = new Map<string, RunSource[]>();
  for (const source of sources) {
    const [first] = source.chain.legs;
    if (first.trip.headways) continue;
    const block = blockOf(first);
    if (block) entryOf(byBlock, block, () => []).push(source);
    if (named.has(first.trip)) entryOf(byFirstTrip, first.trip, () => []).push(source);
  }
  for (const block of byBlock.values()) block.sort((a, b) => departureOf(a.run) - departureOf(b.run));

  for (const source of sources) {
    const last = source.chain.legs[source.chain.legs.length - 1];
    const { staysAboard, blockId, headways } = last.trip;
    if (headways || !(staysAboard || blockId)) continue;
    const stated = [...(staysAboard ?? [])].flatMap(([trip, stays]) =>
      stays ? (byFirstTrip.get(trip) ?? []) : [],
    );
    const inferred = nextInBlock(source, byBlock.get(blockOf(last) ?? '') ?? []);

    let covered = 0n;
    for (const { run, chain } of [...stated, ...inferred]) {
      const days = chain.days & source.chain.days;
      if (
        !days ||
        days & covered ||
        !meets(source.run, run) ||
        staysAboard?.get(chain.legs[0].trip) === false
      )
        continue;
      covered |= days;
      source.run.continuesAs = [...source.run.continuesAs, run];
    }
  }
}
