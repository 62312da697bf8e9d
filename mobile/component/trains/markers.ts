import { parseDirection, positionAge, type Line, type TrainPosition, type Way } from '@noriba/contract';
import type { Strand } from './lineLayout';

/** What a marker shows. A fresh train's time is left out, so that a train that hasn't moved isn't redrawn. */
export interface Marker extends Omit<TrainPosition, 'observedAt'> {
  way: Way;
  /** Set once the position is old enough to be greyed out. */
  lastSeenAt: string | null;
}

export function rowKey(strand: number, kind: 'station' | 'gap', place: number): string {
  return `${strand}-${kind}-${place}`;
}

/** A junction is drawn on each of its strands; a train stands on the one that leads to its next stop. */
function stationRowOf(
  strands: readonly string[][],
  { atStationId, nextStationId, way }: Marker,
): string | undefined {
  const rows = strands.flatMap((ids, strand) =>
    ids.flatMap((id, place) => {
      if (id !== atStationId) return [];
      const ahead = way === 'down' ? ids.slice(place + 1) : ids.slice(0, place);
      return { key: rowKey(strand, 'station', place), leadsOn: ahead.some((next) => next === nextStationId) };
    }),
  );
  return (rows.find(({ leadsOn }) => leadsOn) ?? rows[0])?.key;
}

function gapRowOf(strands: readonly string[][], { betweenFrom, betweenTo, way }: Marker): string | undefined {
  const [above, below] = way === 'down' ? [betweenFrom, betweenTo] : [betweenTo, betweenFrom];
  for (const [strand, ids] of strands.entries()) {
    const place = ids.findIndex((id, index) => id === above && ids[index + 1] === below);
    if (place >= 0) return rowKey(strand, 'gap', place);
  }
  return undefined;
}

export function markersByRow(
  line: Pick<Line, 'stationIds'>,
  strands: readonly Strand[],
  positions: readonly TrainPosition[],
  now: number,
): Map<string, Marker[]> {
  const stationIds = strands.map(({ stations }) => stations.map((station) => line.stationIds[station]));
  const rows = new Map<string, Marker[]>();
  for (const { observedAt, ...position } of positions) {
    const age = positionAge(Date.parse(observedAt), now);
    const way = parseDirection(position.direction)?.way;
    if (age === 'gone' || !way) continue;
    const marker = { ...position, way, lastSeenAt: age === 'old' ? observedAt : null };
    const key = marker.atStationId === null ? gapRowOf(stationIds, marker) : stationRowOf(stationIds, marker);
    if (key) rows.set(key, [...(rows.get(key) ?? []), marker]);
  }
  return rows;
}
