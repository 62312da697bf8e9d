import { metersBetween, type Instant } from '../../network';
import { nearest } from './nearest';
import { metersFromStep, trackOf, type Step } from './track';
import type { Place, VehicleReport } from './types';

/** About a train's length, since the receiver may be at either end. */
const STATION_RADIUS_METERS = 200;
/** Track curves away from the straight line between stations: by this much, or by half a long gap. */
const OFF_TRACK_METERS = 2000;
/** Steps this alike in distance are the same track, passed twice. */
const SAME_TRACK_METERS = 1;

type Expectations = readonly { expectedArrival: Instant; expectedDeparture: Instant }[];

function within(step: Step): Place {
  return { crossing: step.crossing, atStation: null, currentCall: step.hop + 1 };
}

function atStartOf(step: Step): Place {
  const currentCall = step.startShare === 0 ? step.hop : step.hop + 1;
  return { crossing: step.crossing, atStation: step.from, currentCall };
}

function atEndOf(step: Step, track: readonly Step[]): Place {
  const next = track.at(step.index + 1);
  return next?.from === step.to ? atStartOf(next) : { ...within(step), atStation: step.to };
}

/** The step in which the train is expected at that moment, or the one nearest to it in time. */
function expectedStep(steps: readonly Step[], calls: Expectations, moment: Instant): Step {
  const distance = ({ hop, startShare, endShare }: Step): number => {
    const left = calls[hop].expectedDeparture;
    const duration = calls[hop + 1].expectedArrival - left;
    return Math.max(left + startShare * duration - moment, moment - (left + endShare * duration));
  };
  return nearest(steps, distance);
}

function nearestSteps(steps: readonly Step[], point: VehicleReport['point']): Step[] {
  if (!point) return [];
  const distances = steps.map((step) => metersFromStep(point, step));
  const reach = Math.min(...distances) + SAME_TRACK_METERS;
  return steps.filter(
    (step, index) => distances[index] <= Math.min(reach, Math.max(OFF_TRACK_METERS, step.meters / 2)),
  );
}

/** Coordinates put a train at a station only where it stops. */
function settle(step: Step, track: readonly Step[], { point, run }: VehicleReport): Place {
  if (!point) return within(step);
  const radius = Math.min(STATION_RADIUS_METERS, step.meters / 4);
  const { access } = run.pattern;
  if (step.endShare === 1 && access[step.hop + 1] && metersBetween(point, step.to) <= radius) {
    return atEndOf(step, track);
  }
  const isAtStart = step.startShare === 0 && access[step.hop] && metersBetween(point, step.from) <= radius;
  return isAtStart ? atStartOf(step) : within(step);
}

/** The step that ends at the station which the feed names. */
function approachOf(report: VehicleReport, track: readonly Step[], calls: Expectations): Step | undefined {
  if (report.call !== null) return track.findLast((step) => step.hop + 1 === report.call);
  const passing = track.filter((step) => step.to === report.station);
  return passing.length > 0 ? expectedStep(passing, calls, report.observedAt) : undefined;
}

/** The steps since the train's last stop. */
function stepsLeadingTo(approach: Step, track: readonly Step[], { run, point }: VehicleReport): Step[] {
  let lastStop = approach.hop;
  while (lastStop > 0 && point && !run.pattern.access[lastStop]) lastStop--;
  return track.filter((step) => step.hop >= lastStop && step.index <= approach.index);
}

/** Where on its own track a train is. Null if the feed doesn't tell, or puts it somewhere else. */
export function placeVehicle(report: VehicleReport, calls: Expectations): Place | null {
  const { call, status, point, observedAt } = report;
  const track = trackOf(report.run.pattern);
  if (track.length === 0) return null;
  if (call === 0) return atStartOf(track[0]);
  const approach = approachOf(report, track, calls);
  if (approach && status === 'stopped') return atEndOf(approach, track);

  // The next stop narrows the search, unless the coordinates lie nowhere near the way to it.
  const possible = approach ? stepsLeadingTo(approach, track, report) : [];
  for (const steps of [possible, track]) {
    const near = nearestSteps(steps, point);
    if (near.length === 0) continue;
    const step = expectedStep(near, calls, observedAt);
    return approach && status ? within(step) : settle(step, track, report);
  }
  if (!approach) return null;
  return within(
    status === 'incoming' || call === null ? approach : expectedStep(possible, calls, observedAt),
  );
}
