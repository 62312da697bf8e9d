import type { AlertCut } from '../../db/schema/runs';
import { instantOf, type Calendar, type Day, type Instant, type Network, type TripPart } from '../../network';
import { callRange, type DatedRun } from '../../realtime';
import type { ServiceCut } from '../../status';
import { serviceDayAt } from '../serviceDay';
import type { Timed } from '../timedMemo';
import type { StretchChange } from '../types';
import { reviseCancellation, type Cancellation } from './cancellation';

/** A cut in one of its periods, with the time over which it cancels trains. */
export interface CutInForce extends AlertCut {
  start: Instant;
  end: Instant;
  serviceDay: Day;
}

const NO_CUTS: readonly CutInForce[] = [];

export function storableCut({ periods, runs, route, station, ...plain }: ServiceCut): AlertCut {
  const finite = (instant: Instant): Instant | null => (Number.isFinite(instant) ? instant : null);
  return {
    ...plain,
    periods: periods.map(({ start, end }) => ({ start: finite(start), end: finite(end) })),
    trainNos: runs && [...new Set(runs.map(({ key }) => key))],
    routeId: route?.id,
    stationId: station?.id,
  };
}

export function cutsInForce(
  network: Network,
  cuts: readonly AlertCut[],
  now: Instant,
): Timed<readonly CutInForce[]> {
  const today = serviceDayAt(network, now);
  const turningPoints = [today.start, today.end];
  const inForce = cuts.flatMap((cut) =>
    cut.periods.flatMap((period) => {
      // An alert with no end speaks for the rest of the day, and not for next week's trains.
      const [start, end] = [period.start ?? today.start, period.end ?? today.end];
      turningPoints.push(start, end);
      return start <= now && now < end ? [{ ...cut, start, end, serviceDay: today.day }] : [];
    }),
  );
  return { value: inForce.length > 0 ? inForce : NO_CUTS, turningPoints };
}

function selects(cut: AlertCut, { tripId, route, directionId }: TripPart): boolean {
  return (
    (cut.tripId ?? tripId) === tripId &&
    (cut.routeId ?? route.id) === route.id &&
    (cut.directionId ?? directionId) === directionId
  );
}

/** The alerts' word on a train. */
export function cancellationFromCuts(
  calendar: Calendar,
  cuts: readonly CutInForce[],
  { run, day }: DatedRun,
): Cancellation | undefined {
  const { arrivals, departures } = run.pattern;
  const changes: StretchChange<boolean>[] = [];
  const skipped: number[] = [];

  for (const cut of cuts) {
    if ((cut.day ?? day) !== day || cut.trainNos?.includes(run.key) === false) continue;
    const isNamed = cut.trainNos !== undefined && day === (cut.day ?? cut.serviceDay);
    const concerns = (fromCall: number, toCall: number): boolean =>
      isNamed ||
      (instantOf(calendar, day, arrivals[run.offset + fromCall]) < cut.end &&
        instantOf(calendar, day, departures[run.offset + toCall]) >= cut.start);

    for (const part of run.parts) {
      const [fromCall, toCall] = callRange({ run, part });
      if (!selects(cut, part) || !concerns(fromCall, toCall)) continue;
      if (cut.stationId === undefined) changes.push({ fromCall, toCall, value: true });
      for (let call = fromCall; call <= toCall; call++) {
        const { id, station } = run.stops[call];
        if (station.id === cut.stationId && (cut.stopId ?? id) === id && concerns(call, call))
          skipped.push(call);
      }
    }
  }
  return changes.length + skipped.length > 0
    ? reviseCancellation(run, undefined, changes, skipped)
    : undefined;
}
