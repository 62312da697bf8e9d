import { groupBy } from '../collections';
import { metersBetween } from '../geometry';
import type { DaySet, FeedTrip } from '../gtfs/types';
import { CAN_BOARD, type Crossing, type Hop, type Run, type Station } from '../types';
import type { Leg } from './chains';

/** Nobody is kept aboard through a longer layover. */
const MAX_WAIT_SECONDS = 20 * 60;
const ACROSS_THE_STREET_METERS = 150;
const BUS_STOPS_COMPARED = 4;
const NEARLY_IN_LINE = 1.1;

export interface RunSource {
  run: Run;
  legs: readonly Leg[];
  days: DaySet;
  departure: number;
}

function arrivalOf({ pattern, offset }: Run): number {
  return pattern.arrivals[offset + pattern.stations.length - 1];
}

function endsOf({ gap, way }: Crossing): [Station, Station] {
  return way === 'down' ? [gap.from, gap.to] : [gap.to, gap.from];
}

function trainTurnsBack(run: Run, inward: Hop, outward: Hop): boolean {
  const [cameFrom] = endsOf(inward.crossings[inward.crossings.length - 1]);
  const [meeting, goesTo] = endsOf(outward.crossings[0]);
  if (cameFrom === goesTo || inward.line === outward.line) return cameFrom === goesTo;

  // Two lines may share their track without sharing their stations.
  const lately = run.stops.slice(Math.floor(run.stops.length / 2));
  const inLine = Math.abs(metersBetween(meeting, cameFrom) - metersBetween(meeting, goesTo));
  return (
    lately.some(({ station }) => station === goesTo) ||
    metersBetween(cameFrom, goesTo) < inLine * NEARLY_IN_LINE
  );
}

function turnsBack(run: Run, next: Run): boolean {
  const [inward, outward] = [run.pattern.hops[run.pattern.hops.length - 1], next.pattern.hops[0]];
  if (run.pattern.mode === 'rail') return trainTurnsBack(run, inward, outward);
  if (inward.line === outward.line) return inward.way !== outward.way;
  const before = run.stops.slice(-1 - BUS_STOPS_COMPARED, -1);
  return next.stops
    .slice(1, 1 + BUS_STOPS_COMPARED)
    .some((after) =>
      before.some(({ station }) => metersBetween(station, after.station) < ACROSS_THE_STREET_METERS),
    );
}

function meets({ run, departure }: RunSource, next: RunSource): boolean {
  const { mode, stations } = next.run.pattern;
  const isLater = next.departure >= arrivalOf(run) && next.departure > departure;
  return isLater && mode === run.pattern.mode && stations[0] === run.pattern.stations.at(-1);
}

function firstLeavingFrom(block: readonly RunSource[], seconds: number): number {
  let [low, high] = [0, block.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (block[middle].departure < seconds) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** On each date, only the vehicle's very next run counts. `block` is by departure. */
function nextInBlock(source: RunSource, block: readonly RunSource[]): RunSource[] {
  const found: RunSource[] = [];
  const arrival = arrivalOf(source.run);
  const { company } = source.legs[0].course.owner;
  let open = source.days;
  for (let place = firstLeavingFrom(block, arrival); place < block.length; place++) {
    const next = block[place];
    if (next.departure > arrival + MAX_WAIT_SECONDS || !open) break;
    if (next === source || next.legs[0].course.owner.company !== company || !(open & next.days)) continue;
    open &= ~next.days;
    if (!meets(source, next) || turnsBack(source.run, next.run)) continue;
    if (next.run.pattern.access.some((access) => access & CAN_BOARD)) found.push(next);
  }
  return found;
}

/** Fills in `continuesAs` from blocks, and from the in-seat rows of transfers.txt, which have the last word. */
export function linkThroughRuns(sources: readonly RunSource[]): void {
  const byBlock = groupBy(sources, ({ legs }) => legs[0].trip.blockId);
  byBlock.delete(null);
  for (const block of byBlock.values()) block.sort((a, b) => a.departure - b.departure);
  let byFirstTrip: Map<FeedTrip, RunSource[]> | undefined;
  const runsBeginning = (trip: FeedTrip): RunSource[] =>
    (byFirstTrip ??= groupBy(sources, ({ legs }) => legs[0].trip)).get(trip) ?? [];

  for (const source of sources) {
    const { staysAboard, blockId } = source.legs[source.legs.length - 1].trip;
    if (!staysAboard && !blockId) continue;
    const candidates = nextInBlock(source, byBlock.get(blockId) ?? []);
    staysAboard?.forEach((stays, trip) => stays && candidates.unshift(...runsBeginning(trip)));

    let covered = 0n;
    for (const next of candidates) {
      const days = next.days & source.days;
      const mustAlight = staysAboard?.get(next.legs[0].trip) === false;
      if (!days || days & covered || mustAlight || !meets(source, next)) continue;
      covered |= days;
      source.run.continuesAs = [...source.run.continuesAs, next.run];
    }
  }
}
