import { groupBy } from '../collections';
import type { FeedStop, FeedTransfer } from '../gtfs/types';
import type { Stop, Transfer } from '../types';

/**
 * Folds rows between stops into one for each pair of stations, with the longest of their times. A ban or
 * a timed connection between two platforms says nothing of the rest of their station.
 */
export function foldTransfers(rows: readonly FeedTransfer[], stops: ReadonlyMap<FeedStop, Stop>): Transfer[] {
  const transfers = rows.flatMap(({ from: fromStop, to: toStop, kind, seconds }): Transfer[] => {
    const [from, to] = [stops.get(fromStop)?.station, stops.get(toStop)?.station];
    if (!from || !to) return [];
    if (kind === 'minimum') return [{ from, to, seconds }];
    if (from === to && (fromStop.parent || toStop.parent || fromStop !== toStop)) return [];
    if (kind === 'impossible') return [{ from, to, seconds: null }];
    return from === to ? [{ from, to, seconds: 0 }] : [];
  });

  return [...groupBy(transfers, ({ from, to }) => `${from.index} ${to.index}`).values()].map((alike) =>
    alike.reduce((longest, next) => ((next.seconds ?? -1) > (longest.seconds ?? -1) ? next : longest)),
  );
}
