import type { Line, LineState } from '@noriba/contract';

export interface Stretch {
  state: LineState;
  fromStationId?: string | null;
  toStationId?: string | null;
}

/** A section's two stations in diagram order. A section that names none is the whole line. */
export function sectionEnds({ stationIds }: Line, { fromStationId, toStationId }: Stretch): string[] {
  return [fromStationId ?? stationIds[0], toStationId ?? stationIds[stationIds.length - 1]].sort(
    (a, b) => stationIds.indexOf(a) - stationIds.indexOf(b),
  );
}
