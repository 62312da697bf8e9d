import type { Place, Track } from './geography';
import type { Step } from './paths';
import type { Train } from './timetable';

/** The platform at `place` for a train that enters or leaves it by `step`. */
export type PlatformChooser = (place: Place, step: Step, inLoop: boolean) => number;

/**
 * A station numbers its lines' platforms in turn, the up side first. Where fast trains run, a ranked station
 * has four for the line: the through tracks in the middle, and a loop outside each.
 */
export function platformChooser(tracks: Track[], trains: Train[]): PlatformChooser {
  const fast = trains.filter(({ service }) => service.type !== 'local');
  const withLoops = new Set(
    fast.flatMap(({ hops }) => hops.flatMap(({ steps }) => steps.map(({ track }) => track))),
  );

  function platformCount(place: Place, track: Track): number {
    if (!track.places.includes(place)) return 0;
    return place.rank > 0 && withLoops.has(track) ? 4 : 2;
  }

  return (place, { track, way }, inLoop) => {
    const before = tracks
      .slice(0, tracks.indexOf(track))
      .reduce((sum, other) => sum + platformCount(place, other), 0);
    const count = platformCount(place, track);
    const fromOutside = count === 4 && !inLoop ? 1 : 0;
    return before + (way === 'up' ? 1 + fromOutside : count - fromOutside);
  };
}
