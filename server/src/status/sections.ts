import { LINE_STATES, type LineState, type Section } from '@noriba/contract';
import type { StoredSection } from '../db/schema/incidents';
import { gapsBetween, type Gap, type Line, type Network, type Station } from '../network';

/** A stored section, found in today's timetable. */
export interface PlacedSection {
  line: Line;
  state: Section['state'];
  ends: [Station, Station] | null;
  stored: StoredSection;
}

/** An incident outlives a timetable revision: a line that is gone is left out, and so are ends that are gone. */
export function placeSections(network: Network, sections: readonly StoredSection[]): PlacedSection[] {
  return sections.flatMap((stored): PlacedSection[] => {
    const line = network.lineById.get(stored.lineId);
    if (line?.role !== 'own') return [];
    const from = line.stations.find(({ id }) => id === stored.fromStationId);
    const to = line.stations.find(({ id }) => id === stored.toStationId);
    return [{ line, state: stored.state, ends: from && to ? [from, to] : null, stored }];
  });
}

export function closedGaps({ line, state, ends, stored }: PlacedSection): readonly Gap[] {
  const closed = stored.closedStationIds;
  if (state === 'delayed') return [];
  if (closed) return line.gaps.filter(({ from, to }) => closed.includes(from.id) && closed.includes(to.id));
  if (ends) return gapsBetween(line, ...ends);
  return state === 'suspended' ? line.gaps : [];
}

export function severity(state: LineState): number {
  return LINE_STATES.indexOf(state);
}

/** The first of the worst. */
export function worstOf<T extends { state: LineState }>(sections: readonly T[]): T {
  return sections.reduce((worst, next) => (severity(next.state) > severity(worst.state) ? next : worst));
}

/** Whatever their order, and whichever end is named first. */
export function sameSections(a: readonly Section[], b: readonly Section[]): boolean {
  return signature(a) === signature(b);
}

function signature(sections: readonly Section[]): string {
  const keys = sections.map(({ lineId, state, fromStationId, toStationId }) =>
    JSON.stringify([lineId, state, [fromStationId, toStationId].sort()]),
  );
  return [...new Set(keys)].sort().join();
}
