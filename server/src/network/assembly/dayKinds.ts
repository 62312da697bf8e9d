import type { DayKind } from '@noriba/contract';
import { entryOf, groupBy } from '../collections';
import { rememberByDay, weekdayOf } from '../days';
import type { Calendar, Day, Run } from '../types';

const SATURDAY = 5;
const SUNDAY = 6;
/** Near enough to lie within one timetable, as a rule. */
const DAYS_AROUND = 21;

/** `count` departures, each of which leaves on the dates of any of `services`. */
interface DepartureGroup {
  services: number[];
  count: number;
}

/** Some feeds give every date its own services and trips, so a departure is known by its calls and time. */
function groupDepartures(runs: readonly Run[]): DepartureGroup[] {
  const groups = new Map<string, DepartureGroup>();
  for (const [pattern, ofPattern] of groupBy(runs, (run) => run.pattern)) {
    for (const alike of groupBy(ofPattern, (run) => pattern.departures[run.offset]).values()) {
      const services = alike.map((run) => run.service).sort((a, b) => a - b);
      entryOf(groups, services.join(), () => ({ services, count: 0 })).count += 1;
    }
  }
  return [...groups.values()];
}

/**
 * A day is a holiday when its departures are more like those of the Saturdays or Sundays around it than
 * like those of the other days. Its own day of the week counts only where all seven run alike.
 */
export function dayKindFinder(runs: readonly Run[], runsOn: Calendar['runsOn']): (day: Day) => DayKind {
  let grouped: DepartureGroup[] | undefined;
  const groups = (): DepartureGroup[] => (grouped ??= groupDepartures(runs));
  const runningOn = rememberByDay((day) =>
    Uint8Array.from(groups(), ({ services }) => Number(services.some((service) => runsOn(service, day)))),
  );

  /** The share of departures in common, plus how near their numbers are. */
  function likeness(one: Uint8Array, other: Uint8Array): number {
    let [inOne, inOther, inBoth] = [0, 0, 0];
    groups().forEach(({ count }, index) => {
      inOne += one[index] * count;
      inOther += other[index] * count;
      inBoth += one[index] * other[index] * count;
    });
    return inBoth / (inOne + inOther - inBoth) + Math.min(inOne, inOther) / Math.max(inOne, inOther);
  }

  return (day) => {
    const running = runningOn(day);
    if (!running.includes(1)) return 'holiday';
    const around = Array.from({ length: 2 * DAYS_AROUND + 1 }, (_, step) => day - DAYS_AROUND + step).filter(
      (other) => other !== day && runningOn(other).includes(1),
    );
    // Above the median, so that public holidays and a timetable revision among them don't count.
    const likenessTo = (isOfKind: (weekday: number) => boolean): number => {
      const scores = around
        .filter((other) => isOfKind(weekdayOf(other)))
        .map((other) => likeness(running, runningOn(other)));
      return scores.sort((a, b) => b - a)[Math.floor(scores.length / 3)] ?? 0;
    };

    const weekdays = likenessTo((weekday) => weekday < SATURDAY);
    const saturdays = likenessTo((weekday) => weekday === SATURDAY);
    const sundays = likenessTo((weekday) => weekday === SUNDAY);
    if (weekdays === saturdays && weekdays === sundays)
      return weekdayOf(day) < SATURDAY ? 'weekday' : 'holiday';
    return weekdays >= Math.max(saturdays, sundays) ? 'weekday' : 'holiday';
  };
}
