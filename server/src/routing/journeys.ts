import { durationOf, type Itinerary } from './itinerary';
import type { Search, Searcher } from './router';

const WANTED_JOURNEYS = 5;
const MIN_DEPARTURES = 3;
const MAX_DEPARTURES = 8;

/** The best trade-offs for the next few departures; by arrival, for the last few. The best time comes first. */
export async function findJourneys(searcher: Searcher, search: Search): Promise<Itinerary[]> {
  const walk = searcher.onFoot(search);
  const found = walk ? [walk] : [];
  let departures = 0;
  for await (const batch of searcher.successive(search)) {
    found.push(...batch.filter((itinerary) => !walk || durationOf(itinerary) < durationOf(walk)));
    if (++departures >= (found.length < WANTED_JOURNEYS ? MAX_DEPARTURES : MIN_DEPARTURES)) break;
  }
  const byTime = (a: Itinerary, b: Itinerary): number =>
    search.by === 'departure' ? a.arrival - b.arrival : b.departure - a.departure;
  return found.sort((a, b) => byTime(a, b) || a.transfers - b.transfers);
}
