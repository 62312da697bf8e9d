import { dateOfDay, dayOfDate, type Day, type Network } from '../network';
import type { DatedRun } from '../realtime';

export function trainIdOf({ run, day }: DatedRun): string {
  return `${dateOfDay(day)}_${run.key}`;
}

export function findRun(network: Network, trainNo: string, day: Day): DatedRun | null {
  const run = network.runsByKey.get(trainNo)?.find(({ service }) => network.calendar.runsOn(service, day));
  return run ? { run, day } : null;
}

export function findRunById(network: Network, trainId: string): DatedRun | null {
  const [, date, trainNo] = /^(\d{4}-\d\d-\d\d)_(.+)$/s.exec(trainId) ?? [];
  const day = date ? dayOfDate(date) : NaN;
  return Number.isInteger(day) && dateOfDay(day) === date ? findRun(network, trainNo, day) : null;
}

/** A number for each timetabled run and date: far quicker to look up than its id. */
export function slotOf(network: Network, { run, day }: DatedRun): number {
  return (day - network.calendar.firstDay) * network.runs.length + run.index;
}
