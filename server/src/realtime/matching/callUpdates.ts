import { SECOND_MS } from '@noriba/contract';
import bindings, { type transit_realtime } from 'gtfs-realtime-bindings';
import type { Network } from '../../network';
import { arrivalSeconds, callRange, departureSeconds, findCall, stationOfStop } from './calls';
import { given, instantOfField } from './fields';
import type { CallUpdate, TripMatch } from './types';

type StopTimeEvent = transit_realtime.TripUpdate.IStopTimeEvent | null | undefined;

const { SKIPPED, NO_DATA } = bindings.transit_realtime.TripUpdate.StopTimeUpdate.ScheduleRelationship;
const { REPLACEMENT } = bindings.transit_realtime.TripDescriptor.ScheduleRelationship;
/** Beyond these, a figure is a fault in the feed, such as a wrong date or milliseconds for seconds. */
const LONGEST_DELAY_SECONDS = 20 * 3600;
const LONGEST_LEAD_SECONDS = 3 * 3600;

function credible(delay: number | null): number | null {
  return delay !== null && delay <= LONGEST_DELAY_SECONDS && delay >= -LONGEST_LEAD_SECONDS ? delay : null;
}

function bareUpdate(call: number, kind: CallUpdate['kind'], delay: number | null): CallUpdate {
  return { call, kind, arrivalDelay: delay, departureDelay: delay, platform: null };
}

function listedUpdates(network: Network, match: TripMatch, trip: transit_realtime.ITripUpdate): CallUpdate[] {
  const dayStart = network.calendar.startOf(match.day);
  const secondsOf = (event: StopTimeEvent): number | null => {
    const time = instantOfField(event?.time);
    return time === null ? null : (time - dayStart) / SECOND_MS;
  };
  // Feeds say `delay: 0` beside a late time, so the time wins.
  const delayOf = (event: StopTimeEvent, timetable: number): number | null => {
    const seconds = secondsOf(event);
    return credible(seconds === null ? null : seconds - timetable) ?? credible(given(event, 'delay'));
  };

  const updates: CallUpdate[] = [];
  let from = 0;
  for (const listed of trip.stopTimeUpdate ?? []) {
    const call = findCall(match, {
      station: stationOfStop(network, listed.stopId),
      sequence: given(listed, 'stopSequence'),
      from,
      seconds: secondsOf(listed.departure) ?? secondsOf(listed.arrival),
    });
    if (call === null) continue;
    from = call + 1;
    const relationship = listed.scheduleRelationship;
    const stop = network.stopById.get(
      (listed.stopTimeProperties?.assignedStopId || listed.stopId || '').trim(),
    );
    const isOtherStop = stop !== match.run.stops[call] && stop?.station === match.run.stops[call].station;
    updates.push({
      call,
      kind: relationship === SKIPPED ? 'skipped' : relationship === NO_DATA ? 'noData' : 'timed',
      arrivalDelay: delayOf(listed.arrival, arrivalSeconds(match.run, call)),
      departureDelay: delayOf(listed.departure, departureSeconds(match.run, call)),
      platform: isOtherStop ? stop.platform : null,
    });
  }
  return updates;
}

/** What a trip update says of each call, in call order. Stops that the train doesn't have are left out. */
export function callUpdatesOf(
  network: Network,
  match: TripMatch,
  trip: transit_realtime.ITripUpdate,
): CallUpdate[] {
  const updates = listedUpdates(network, match, trip);
  const [first, last] = callRange(match);

  // A replacement lists every call that it makes.
  if (trip.trip.scheduleRelationship === REPLACEMENT && updates.length > 1) {
    const listed = new Set(updates.map(({ call }) => call));
    for (let call = first; call <= last; call++) {
      if (!listed.has(call)) updates.push(bareUpdate(call, 'skipped', null));
    }
  }

  const tripDelay = credible(given(trip, 'delay'));
  if (tripDelay !== null) updates.unshift(bareUpdate(first, 'timed', tripDelay));
  return updates.sort((a, b) => a.call - b.call);
}
