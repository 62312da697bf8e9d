import { CAN_ALIGHT, type Run, type Station } from '../network';
import type { Call, Train } from '../operations';

export function stopsFor(call: Call): boolean {
  return call.canBoard || call.canAlight;
}

/** The last station where riders can get off. The train may run on empty from there. */
export function timetabledDestination({ pattern, stops }: Run): Station {
  const last = pattern.access.findLastIndex((access) => access & CAN_ALIGHT);
  return stops[last < 0 ? stops.length - 1 : last].station;
}

/** The stops that a train leaving this call will really make. */
function stopsAfter({ calls }: Train, call: number): Call[] {
  const stops: Call[] = [];
  for (let next = call + 1; next < calls.length && !calls[next - 1].onwardCancelled; next++) {
    if (stopsFor(calls[next]) && !calls[next].arrivalCancelled) stops.push(calls[next]);
  }
  return stops;
}

/** A train that is cut short is signed for where it now ends. One that goes nowhere keeps its old sign. */
export function destinationFrom(train: Train, call: number): Station {
  const last = stopsAfter(train, call).findLast(({ canAlight }) => canAlight);
  return last?.station ?? timetabledDestination(train.run);
}

export function nextStopAfter(train: Train, call: number): Station | null {
  return stopsAfter(train, call).at(0)?.station ?? null;
}
