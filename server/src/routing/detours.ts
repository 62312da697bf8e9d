import { HOUR_MS } from '@noriba/contract';
import { groupBy, type Instant } from '../network';
import { durationOf, linesOf, type Ends, type Itinerary } from './itinerary';
import type { Router, Search, Searcher } from './router';

const MAX_ROUTES = 4;
const MAX_DEPARTURES = 120;
/** A longer wait on the way means a night at the station. */
const MAX_WAIT_MS = 3 * HOUR_MS;

function strandsRider({ steps }: Itinerary): boolean {
  return steps.some((step, index) => index > 0 && step.departure - steps[index - 1].arrival > MAX_WAIT_MS);
}

/** The next hour's departures, or those of the hour from the first one if that is further off. */
async function anHourOfDepartures(searcher: Searcher, search: Search): Promise<Itinerary[]> {
  const found: Itinerary[] = [];
  let hourEnd = search.at + HOUR_MS;
  let departures = 0;
  for await (const batch of searcher.successive(search)) {
    const usable = batch.filter((itinerary) => !strandsRider(itinerary));
    if (usable.length > 0) {
      const soonest = Math.min(...usable.map(({ departure }) => departure));
      if (soonest > hourEnd && found.length > 0) break;
      if (soonest > hourEnd) hourEnd = soonest + HOUR_MS;
      found.push(...usable.filter(({ departure }) => departure <= hourEnd));
    }
    if (++departures === MAX_DEPARTURES) break;
  }
  return found;
}

/** Itineraries over the same lines are one route, whichever trains they take. */
function routeKey({ steps }: Itinerary): string {
  const lines = steps.flatMap(({ ride }) => (ride ? linesOf(ride) : [])).map(({ line }) => line.index);
  return lines.filter((line, index) => line !== lines[index - 1]).join();
}

function quickestFirst(a: Itinerary, b: Itinerary): number {
  return durationOf(a) - durationOf(b) || a.transfers - b.transfers;
}

/** Each route by rail and on foot, as its itinerary of median duration. The quickest comes first. */
export async function findDetours(router: Router, ends: Ends, now: Instant): Promise<Itinerary[]> {
  // Waiting for a section to reopen is no way around it.
  const searcher = await router(now, 'throughout');
  const search: Search = { ...ends, at: now, by: 'departure', bus: false };
  const routes = [...groupBy(await anHourOfDepartures(searcher, search), routeKey).values()].map(
    (itineraries) => itineraries.sort(quickestFirst)[itineraries.length >> 1],
  );
  const walk = searcher.onFoot(search);
  const worthwhile = walk
    ? [walk, ...routes.filter((route) => durationOf(route) < durationOf(walk))]
    : routes;
  return worthwhile.sort(quickestFirst).slice(0, MAX_ROUTES);
}
