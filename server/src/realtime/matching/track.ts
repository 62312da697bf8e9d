import { metersBetween, type Crossing, type Pattern, type Station } from '../../network';

const METERS_PER_DEGREE = 111_195;

/** One gap of a pattern's track, the way that its trains cross it. */
export interface Step {
  index: number;
  crossing: Crossing;
  from: Station;
  to: Station;
  /** The call that the train last made. */
  hop: number;
  /** How much of the way to the next call lies behind the train at each end: from 0 to 1. */
  startShare: number;
  endShare: number;
  meters: number;
}

const tracks = new WeakMap<Pattern, Step[]>();

export function trackOf(pattern: Pattern): readonly Step[] {
  const known = tracks.get(pattern);
  if (known) return known;

  const track: Step[] = [];
  pattern.hops.forEach(({ crossings }, hop) => {
    const lengths = crossings.map(({ gap }) => metersBetween(gap.from, gap.to) || 1);
    const total = lengths.reduce((sum, meters) => sum + meters, 0);
    let behind = 0;
    crossings.forEach((crossing, place) => {
      const { gap, way } = crossing;
      const [from, to] = way === 'down' ? [gap.from, gap.to] : [gap.to, gap.from];
      const meters = lengths[place];
      const startShare = behind / total;
      behind += meters;
      track.push({
        index: track.length,
        crossing,
        from,
        to,
        hop,
        startShare,
        endShare: behind / total,
        meters,
      });
    });
  });
  tracks.set(pattern, track);
  return track;
}

/** The distance from a point to the straight line between a step's stations. */
export function metersFromStep(point: { lat: number; lon: number }, { from, to }: Step): number {
  const eastScale = Math.cos((point.lat * Math.PI) / 180);
  const [x, y] = [(point.lon - from.lon) * eastScale, point.lat - from.lat];
  const [dx, dy] = [(to.lon - from.lon) * eastScale, to.lat - from.lat];
  const share = Math.min(1, Math.max(0, (x * dx + y * dy) / (dx * dx + dy * dy) || 0));
  return Math.hypot(x - share * dx, y - share * dy) * METERS_PER_DEGREE;
}
