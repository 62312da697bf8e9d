import type { Way } from '@noriba/contract';
import type { ServicePlan } from './description/types';
import { kmBetween, lookUp, type Geography, type Place, type Track } from './geography';

/** From one station to its neighbour. */
export interface Step {
  track: Track;
  way: Way;
  from: Place;
  to: Place;
}

/** From one stop to the next. A step's `enter` and `leave` are minutes since the hop began. */
export interface Hop {
  steps: (Step & { enter: number; leave: number })[];
  minutes: number;
}

const PERFORMANCE: Record<ServicePlan['type'], { stopsFromRank: number; kmPerHour: number }> = {
  bus: { stopsFromRank: 0, kmPerHour: 24 },
  local: { stopsFromRank: 0, kmPerHour: 80 },
  rapid: { stopsFromRank: 1, kmPerHour: 82 },
  express: { stopsFromRank: 2, kmPerHour: 85 },
  limitedExpress: { stopsFromRank: 3, kmPerHour: 90 },
};
const START_AND_STOP_MINUTES = 0.5;

function stepsAlong(track: Track, fromId: string, toId: string): Step[] {
  const [start, end] = [fromId, toId].map((id) => track.places.findIndex((place) => place.id === id));
  if (start < 0 || end < 0) throw new Error(`"${track.id}" does not join "${fromId}" and "${toId}"`);
  const stride = Math.sign(end - start);
  return Array.from({ length: Math.abs(end - start) }, (_, index) => ({
    track,
    way: stride > 0 ? 'down' : 'up',
    from: track.places[start + index * stride],
    to: track.places[start + (index + 1) * stride],
  }));
}

function stepsOf(path: string, back: boolean, { tracks }: Geography): Step[] {
  const whole = tracks.get(path)?.places;
  const words = whole ? [whole[0].id, path, whole[whole.length - 1].id] : path.split(' ');
  if (back) words.reverse();
  return words.flatMap((word, index) =>
    index % 2 ? stepsAlong(lookUp(tracks, word), words[index - 1], words[index + 1]) : [],
  );
}

function timeHop(steps: Step[], kmPerHour: number): Hop {
  const reached = [0];
  for (const [index, step] of steps.entries()) reached.push(reached[index] + kmBetween(step.from, step.to));
  const km = reached[steps.length];
  const minutes = Math.round((km / kmPerHour) * 60 + START_AND_STOP_MINUTES);
  return {
    minutes,
    steps: steps.map((step, index) => ({
      ...step,
      enter: (reached[index] / km) * minutes,
      leave: (reached[index + 1] / km) * minutes,
    })),
  };
}

/** Where a service stops, outward or back, and how long it takes between stops. */
export function hopsOf(service: ServicePlan, back: boolean, geography: Geography): Hop[] {
  const { stopsFromRank, kmPerHour } = PERFORMANCE[service.type];
  return splitBefore(stepsOf(service.path, back, geography), (step) => step.from.rank >= stopsFromRank).map(
    (steps) => timeHop(steps, kmPerHour),
  );
}

export function splitBefore<T>(items: T[], startsGroup: (item: T, previous: T) => boolean): T[][] {
  const groups: T[][] = [];
  for (const [index, item] of items.entries()) {
    if (index === 0 || startsGroup(item, items[index - 1])) groups.push([]);
    groups[groups.length - 1].push(item);
  }
  return groups;
}
