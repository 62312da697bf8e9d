import { MINUTE_MS } from '@noriba/contract';
import { instantOf, type Day, type Instant, type Network } from '@noriba/server/network';
import { workingsBetween } from '../railway/workings';

const MORNING_SECONDS = (8 * 60 + 10) * 60;
/** With only its last trains left, a railway is as good as closed. */
const LOOK_AHEAD_MS = 20 * MINUTE_MS;

/** Today, or for a timetable that doesn't cover it, the same day of the week in its middle. */
function dayWithin({ calendar }: Network, today: Day): Day {
  if (today >= calendar.firstDay && today <= calendar.lastDay) return today;
  const middle = Math.floor((calendar.firstDay + calendar.lastDay) / 2);
  const sameWeekday = today + 7 * Math.round((middle - today) / 7);
  return Math.min(Math.max(sameWeekday, calendar.firstDay), calendar.lastDay);
}

/** The real time while trains run, else 08:10, so that there are always trains to see. */
export function defaultStartTime(network: Network, now: Instant): Instant {
  const hasTrains = (instant: Instant): boolean => workingsBetween(network, instant, instant).length > 0;
  if (hasTrains(now) && hasTrains(now + LOOK_AHEAD_MS)) return now;
  return instantOf(network.calendar, dayWithin(network, network.calendar.dayAt(now)), MORNING_SECONDS);
}
