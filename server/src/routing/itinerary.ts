import type { Instant, Line, Station } from '../network';
import { secondsToChange, type Changes } from './changes';
import { arrivalAt, departureAt, type Ride, type Stage } from './paths';

interface Step {
  from: Station;
  to: Station;
  departure: Instant;
  arrival: Instant;
}

export interface WalkStep extends Step {
  ride: null;
}

export interface RideStep extends Step {
  ride: Ride;
  /** What the change onto it leaves over. Infinite for the first ride. */
  spareSeconds: number;
}

export interface Itinerary {
  /** The instant from which the stages' seconds count. */
  start: Instant;
  departure: Instant;
  arrival: Instant;
  transfers: number;
  steps: (WalkStep | RideStep)[];
}

export interface Ends {
  from: Station;
  to: Station;
}

export function durationOf({ departure, arrival }: { departure: Instant; arrival: Instant }): number {
  return arrival - departure;
}

export function walkingItinerary({ from, to }: Ends, departure: Instant, arrival: Instant): Itinerary {
  return {
    start: departure,
    departure,
    arrival,
    transfers: 0,
    steps: [{ from, to, departure, arrival, ride: null }],
  };
}

/** Fills in the walks around and between rides. The first ends as its train leaves; the others start at once. */
export function itineraryOf(
  rides: readonly Ride[],
  ends: Ends,
  { start, stations, changes }: { start: Instant; stations: readonly Station[]; changes: Changes },
): Itinerary {
  const stationAt = ({ lane }: Stage, call: number): Station => stations[lane.pattern.stations[call]];
  const msToChange = (from: Station, to: Station): number =>
    secondsToChange(changes, from.index, to.index) * 1000;
  const steps: Itinerary['steps'] = [];
  let here = ends.from;
  let since = -Infinity;

  function walk(to: Station, departure: Instant): void {
    if (to !== here)
      steps.push({ from: here, to, departure, arrival: departure + msToChange(here, to), ride: null });
  }

  for (const ride of rides) {
    const [first, last] = [ride[0], ride[ride.length - 1]];
    const from = stationAt(first, first.fromCall);
    const to = stationAt(last, last.toCall);
    const departure = start + departureAt(first, first.fromCall) * 1000;
    const arrival = start + arrivalAt(last, last.toCall) * 1000;
    const setOffBy = departure - msToChange(here, from);
    walk(from, ride === rides[0] ? setOffBy : since);
    steps.push({ from, to, departure, arrival, ride, spareSeconds: (setOffBy - since) / 1000 });
    here = to;
    since = arrival;
  }
  walk(ends.to, since);

  const { departure } = steps[0];
  return { start, departure, arrival: steps[steps.length - 1].arrival, transfers: rides.length - 1, steps };
}

/** Each line that a ride runs over, with the index of the station where it joins it. */
export function linesOf(ride: Ride): { line: Line; station: number }[] {
  const lines: { line: Line; station: number }[] = [];
  function pass(line: Line, station: number): void {
    if (lines.at(-1)?.line !== line) lines.push({ line, station });
  }
  for (const { lane, fromCall, toCall } of ride) {
    for (let call = fromCall; call < toCall; call++) {
      const hop = lane.pattern.hops[call];
      pass(hop.line, lane.pattern.stations[call]);
      for (const { gap, way } of hop.crossings) pass(gap.line, (way === 'down' ? gap.from : gap.to).index);
    }
  }
  return lines;
}
