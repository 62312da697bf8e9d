import type { SearchBy } from '@noriba/contract';
import type { Instant, Network } from '../network';
import { NEVER, secondsToChange, type Changes } from './changes';
import { itineraryOf, walkingItinerary, type Ends, type Itinerary } from './itinerary';
import type { TimeSign } from './layout';
import type { Path } from './paths';
import { Raptor } from './raptor';
import type { Pause } from './searchQueue';
import { createTimetables, type ClosedFor, type LiveState } from './timetables';

/** Fewer transfers are worth offering if they cost no more than this. */
const TRADE_OFF_SECONDS = 3600;
/** Most journeys end within this, and a scan that looks no further is much the quicker. */
const FIRST_LOOK_SECONDS = 4 * 3600;

export interface Search extends Ends {
  at: Instant;
  by: SearchBy;
  bus: boolean;
}

/** Searches the three service days around an instant. */
export interface Searcher {
  /** The best time, after any slower ways that save transfers and are worth it. */
  tradeOffs(search: Search): Itinerary[];
  /**
   * Batches of itineraries, moving away from `at` until the days run out. None is beaten by another on all
   * of departure, arrival and transfers, and the first batch has the best time.
   */
  successive(search: Search): AsyncGenerator<Itinerary[], void>;
  /** The whole way on foot, if that is one walk. */
  onFoot(search: Search): Itinerary | null;
}

export type Router = (around: Instant, closedFor: ClosedFor) => Promise<Searcher>;

export function createRouter(
  network: Network,
  live: LiveState,
  changes: Changes,
  pause: Pause = () => undefined,
): Router {
  const { stations, calendar } = network;
  const timetableOn = createTimetables(network, live, changes, pause);
  const raptor = new Raptor(stations.length);

  function onFoot(search: Search): Itinerary | null {
    const seconds = secondsToChange(changes, search.from.index, search.to.index);
    if (seconds === NEVER) return null;
    const departure = search.by === 'departure' ? search.at : search.at - seconds * 1000;
    return walkingItinerary(search, departure, departure + seconds * 1000);
  }

  return async (around, closedFor) => {
    const timetable = await timetableOn(calendar.dayAt(around), closedFor);
    const context = { start: timetable.start, stations, changes };

    function scan(search: Search, sign: TimeSign, time: number, limit?: number, maxRides?: number): Path[] {
      const source = (sign > 0 ? search.from : search.to).index;
      const target = (sign > 0 ? search.to : search.from).index;
      return raptor.scan(timetable.layout(sign), { source, target, time, limit, maxRides, bus: search.bus });
    }

    function bestPaths(search: Search, sign: TimeSign, time: number): Path[] {
      const firstLimit = time + sign * FIRST_LOOK_SECONDS;
      const near = scan(search, sign, time, firstLimit);
      const paths = near.length > 0 ? near : scan(search, sign, time);
      if (paths.length === 0) return paths;
      const limit = paths[paths.length - 1].time + sign * TRADE_OFF_SECONDS;
      if (paths === near && sign * limit > sign * firstLimit) {
        return [...scan(search, sign, time, limit, near[0].rides.length - 1), ...near];
      }
      return paths.filter((path) => sign * path.time <= sign * limit);
    }

    function outset({ at, by }: Search): { sign: TimeSign; time: number } {
      const seconds = (at - timetable.start) / 1000;
      return by === 'departure'
        ? { sign: 1, time: Math.ceil(seconds) }
        : { sign: -1, time: Math.floor(seconds) };
    }

    /** The same time at the far end with the least time on the way, taking each connection as it comes. */
    async function tighten(search: Search, sign: TimeSign, time: number, path: Path): Promise<Path> {
      const rideCount = path.rides.length;
      await pause();
      const back = scan(search, sign > 0 ? -1 : 1, path.time, time, rideCount).at(-1)!;
      if (sign < 0 || rideCount < 3) return back;
      await pause();
      return { rides: scan(search, 1, back.time, path.time, rideCount).at(-1)!.rides, time: back.time };
    }

    return {
      onFoot,

      tradeOffs(search) {
        const { sign, time } = outset(search);
        return bestPaths(search, sign, time).map(({ rides }) => itineraryOf(rides, search, context));
      },

      async *successive(search) {
        const { sign, time: firstTime } = outset(search);
        /** The near end's time of each itinerary given so far, by its far end's time and its rides. */
        const given = new Map<string, number>();
        for (let time = firstTime; ; await pause()) {
          const paths = bestPaths(search, sign, time);
          if (paths.length === 0) return;
          const batch: Itinerary[] = [];
          let nearest = NEVER;
          for (const path of paths) {
            const key = `${path.time} ${path.rides.length}`;
            if (!given.has(key)) {
              const tight = await tighten(search, sign, time, path);
              given.set(key, tight.time);
              batch.push(itineraryOf(tight.rides, search, context));
            }
            nearest = Math.min(nearest, sign * given.get(key)!);
          }
          yield batch;
          time = sign * (nearest + 1);
        }
      },
    };
  };
}
