import { instantOf, type Calendar, type Instant } from '../../network';
import type { ReportedTrain } from '../reportedTrains';
import { callNames } from '../stretches';
import { reviseCancellation, type Cancellation } from './cancellation';

/** The trip updates' word on a train. Trips of its run that the feed leaves out keep their last one. */
export function cancellationFromReports(
  calendar: Calendar,
  { run, day, reports }: ReportedTrain,
  stored: Cancellation | undefined,
  now: Instant,
): Cancellation | undefined {
  const updates = reports.flatMap((report) => report.updates);
  const skipped = updates.filter(({ kind }) => kind === 'skipped').map(({ call }) => call);
  if (!stored && skipped.length === 0 && !reports.some(({ cancelled }) => cancelled)) return undefined;

  // Feeds drop the calls that lie behind a train, which doesn't mean that it stopped there after all.
  const isRestored = (call: number): boolean =>
    reports.some((report) => {
      if (call < report.firstCall || call > report.lastCall) return false;
      const isAhead = instantOf(calendar, day, run.pattern.departures[run.offset + call]) > now;
      return isAhead || call >= (report.updates[0]?.call ?? Infinity);
    });
  const stillSkipped = (stored?.skipped ?? [])
    .map((name) => callNames(run).indexOf(name))
    .filter((call) => !isRestored(call));

  const changes = reports.map(({ firstCall, lastCall, cancelled }) => ({
    fromCall: firstCall,
    toCall: lastCall,
    value: cancelled,
  }));
  return reviseCancellation(run, stored, changes, [...skipped, ...stillSkipped]);
}
