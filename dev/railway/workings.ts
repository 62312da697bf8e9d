import type { RunReport } from '@noriba/contract';
import { dayOfDate, instantOf, type Day, type Instant, type Network, type Run } from '@noriba/server/network';

/** A run on one service date. */
export interface Working {
  run: Run;
  day: Day;
}

export function workingKey({ run, day }: Working): string {
  return `${day}/${run.key}`;
}

export function reportsByWorking(reports: readonly RunReport[]): Map<string, RunReport> {
  return new Map(reports.map((report) => [`${dayOfDate(report.date)}/${report.trainNo}`, report]));
}

export function lastCall(run: Run): number {
  return run.pattern.stations.length - 1;
}

export function arrivalOf(network: Network, { run, day }: Working, call: number): Instant {
  return instantOf(network.calendar, day, run.pattern.arrivals[run.offset + call]);
}

export function departureOf(network: Network, { run, day }: Working, call: number): Instant {
  return instantOf(network.calendar, day, run.pattern.departures[run.offset + call]);
}

/** The operator's trains that the timetable has under way at some time from `from` to `to`. */
export function workingsBetween(network: Network, from: Instant, to: Instant): Working[] {
  const { calendar } = network;
  const patterns = network.patterns.filter(({ hops }) => hops.some(({ line }) => line.role === 'own'));
  const workings: Working[] = [];
  for (let day = calendar.dayAt(from) - 1; day <= calendar.dayAt(to); day++) {
    for (const run of patterns.flatMap(({ runs }) => runs)) {
      if (!calendar.runsOn(run.service, day)) continue;
      const working = { run, day };
      if (departureOf(network, working, 0) <= to && arrivalOf(network, working, lastCall(run)) >= from) {
        workings.push(working);
      }
    }
  }
  return workings;
}
