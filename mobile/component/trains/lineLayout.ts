import type { Line } from '@noriba/contract';

/** An unbroken run of track, drawn downwards. `gaps[i]` lies between `stations[i]` and `stations[i + 1]`. */
export interface Strand {
  /** Indexes into the line's `stationIds`. */
  stations: number[];
  /** Indexes into the line's `gaps`. */
  gaps: number[];
}

/**
 * A phone has room for one track, so each branch is drawn below the main line, from its junction on,
 * and a loop ends with its first station again. Every gap is drawn exactly once.
 */
export function strandsOf({ stationIds, gaps }: Pick<Line, 'stationIds' | 'gaps'>): Strand[] {
  let undrawn = gaps
    .map(([from, to], index) => ({ from, to, index }))
    .sort((a, b) => a.from - b.from || a.to - b.to);
  const leaving = (station: number): (typeof undrawn)[number] | undefined => {
    const choices = undrawn.filter(({ from }) => from === station);
    return choices.find(({ to }) => to === station + 1) ?? choices[0];
  };

  const strands: Strand[] = [];
  while (undrawn.length > 0) {
    const reached = new Set(undrawn.map(({ to }) => to));
    const start = (undrawn.find(({ from }) => !reached.has(from)) ?? undrawn[0]).from;
    const strand: Strand = { stations: [start], gaps: [] };
    for (let gap = leaving(start); gap; gap = leaving(gap.to)) {
      strand.stations.push(gap.to);
      strand.gaps.push(gap.index);
      undrawn = undrawn.filter((other) => other !== gap);
    }
    strands.push(strand);
  }

  const drawn = new Set(gaps.flat());
  const apart = [...stationIds.keys()].filter((station) => !drawn.has(station));
  return [...strands, ...apart.map((station) => ({ stations: [station], gaps: [] }))];
}
