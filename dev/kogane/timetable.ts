import type { DayKind } from '@noriba/contract';
import type { ServicePlan } from './description/types';
import type { Geography } from './geography';
import { hopsOf, splitBefore, type Hop, type Step } from './paths';

/** `departure` is in minutes from the service day's start. */
export type TimedHop = Hop & { departure: number };

export interface Train {
  service: ServicePlan;
  back: boolean;
  hops: TimedHop[];
}

const ALL_DAY = Array.from({ length: 20 }, (_, index) => 5 + index);
const RUSH_HOURS = [7, 8, 17, 18, 19];
const QUIET_HOURS: Record<DayKind, number[]> = { weekday: [5, 23, 24], holiday: [5, 6, 22, 23, 24] };
const CLOSING_MINUTE: Record<DayKind, number> = { weekday: 25 * 60, holiday: 24 * 60 + 40 };
const HEADWAY_MINUTES = 1;
const LONGEST_WAIT_MINUTES = 9;

function departuresOf(service: ServicePlan, back: boolean, day: DayKind): number[] {
  const [offPeak, rush] = service.perHour;
  const end = Number(back);
  return (service.hours?.[end] ?? ALL_DAY).flatMap((hour) => {
    const usual = QUIET_HOURS[day].includes(hour) ? Math.ceil(offPeak * 0.6) : offPeak;
    const count = day === 'weekday' && RUSH_HOURS.includes(hour) ? rush : usual;
    return Array.from(
      { length: count },
      (_, index) => hour * 60 + ((service.minutes[end] + Math.round((index * 60) / count)) % 60),
    );
  });
}

/** Who is on each stretch of track, and when. Trains keep their order on it, and a headway. */
class TrackBookings {
  private readonly slots = new Map<string, { enter: number; leave: number }[]>();

  private slotsOn({ from, to }: Step): { enter: number; leave: number }[] {
    const key = `${from.id} ${to.id}`;
    const slots = this.slots.get(key) ?? [];
    this.slots.set(key, slots);
    return slots;
  }

  isClear({ steps, departure }: TimedHop): boolean {
    return steps.every((step) =>
      this.slotsOn(step).every((other) => {
        const [atStart, atEnd] = [departure + step.enter - other.enter, departure + step.leave - other.leave];
        return Math.min(atStart, atEnd) >= HEADWAY_MINUTES || Math.max(atStart, atEnd) <= -HEADWAY_MINUTES;
      }),
    );
  }

  book({ steps, departure }: TimedHop): void {
    for (const step of steps)
      this.slotsOn(step).push({ enter: departure + step.enter, leave: departure + step.leave });
  }
}

export function arrivalOf(hops: TimedHop[]): number {
  const last = hops[hops.length - 1];
  return last.departure + last.minutes;
}

function runFrom(start: number, hops: Hop[], dwell: number): TimedHop[] {
  const timed: TimedHop[] = [];
  for (const hop of hops) timed.push({ ...hop, departure: timed.length ? arrivalOf(timed) + dwell : start });
  return timed;
}

/** A train waits in a passing loop until it can reach the next one without getting in another's way. */
function threadThrough(bookings: TrackBookings, start: number, hops: Hop[]): TimedHop[] {
  const timed: TimedHop[] = [];
  for (const toNextLoop of splitBefore(hops, (hop) => hop.steps[0].from.rank > 0)) {
    let attempt = runFrom(timed.length ? arrivalOf(timed) + 1 : start, toNextLoop, 1);
    while (!attempt.every((hop) => bookings.isClear(hop)))
      attempt = runFrom(attempt[0].departure + 1, toNextLoop, 1);
    timed.push(...attempt);
  }
  return timed;
}

function longestWait(hops: TimedHop[]): number {
  return Math.max(0, ...hops.slice(1).map((hop, index) => hop.departure - arrivalOf([hops[index]])));
}

/** The first way through, from `start` on, that keeps riders waiting in no loop for long. */
function findSlot(bookings: TrackBookings, start: number, hops: Hop[]): TimedHop[] {
  const timed = threadThrough(bookings, start, hops);
  return longestWait(timed) > LONGEST_WAIT_MINUTES ? findSlot(bookings, timed[0].departure + 1, hops) : timed;
}

/** One day's trains, by departure. Earlier services take the track first, and later ones fit around them. */
export function planDay(services: ServicePlan[], geography: Geography, day: DayKind): Train[] {
  const bookings = new TrackBookings();
  const trains: Train[] = [];
  for (const service of services.filter(({ days = day }) => days === day)) {
    for (const back of [false, true]) {
      const path = hopsOf(service, back, geography);
      for (const start of departuresOf(service, back, day)) {
        const hops = service.type === 'bus' ? runFrom(start, path, 0) : findSlot(bookings, start, path);
        if (!service.hours && arrivalOf(hops) > CLOSING_MINUTE[day]) continue;
        for (const hop of hops) bookings.book(hop);
        trains.push({ service, back, hops });
      }
    }
  }
  return trains.sort((a, b) => a.hops[0].departure - b.hops[0].departure);
}
