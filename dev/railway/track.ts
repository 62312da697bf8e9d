import type { Pattern } from '@noriba/server/network';
import { trackOf, type Step } from '@noriba/server/realtime';

/** A moving train keeps this share of a gap away from either station, so that it is plainly between them. */
const STATION_CLEARANCE = 0.25;

export function stepsOfHop(pattern: Pattern, hop: number): Step[] {
  return trackOf(pattern).filter((step) => step.hop === hop);
}

/** The place `share` of the way along a hop. Null where the hop is on no line's track. */
export function pointAlong(
  pattern: Pattern,
  hop: number,
  share: number,
): { lat: number; lon: number } | null {
  const step = stepsOfHop(pattern, hop).find(({ endShare }) => share <= endShare);
  if (!step) return null;
  const { from, to, startShare, endShare } = step;
  const along =
    STATION_CLEARANCE + ((share - startShare) / (endShare - startShare)) * (1 - 2 * STATION_CLEARANCE);
  return { lat: from.lat + (to.lat - from.lat) * along, lon: from.lon + (to.lon - from.lon) * along };
}
