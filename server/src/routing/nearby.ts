import { metersBetween, type Station } from '../network';

const METERS_PER_DEGREE = 111_000;
/** Larger than any number of columns, so that a row and a column make one key. */
const ROW_STRIDE = 2 ** 24;

type Neighbours = [Station, Station];

/** Feeds write 0, 0 for a stop whose place they don't know. */
function hasPlace({ lat, lon }: Station): boolean {
  return Number.isFinite(lat + lon) && (lat !== 0 || lon !== 0);
}

/** Each pair of stations within `radius` metres, once. A grid keeps the work linear. */
export function neighboursWithin(stations: readonly Station[], radius: number): Neighbours[] {
  if (radius <= 0) return [];
  const placed = stations.filter(hasPlace);
  const highestLatitude = placed.reduce((highest, { lat }) => Math.max(highest, Math.abs(lat)), 0);
  const cellHeight = radius / METERS_PER_DEGREE;
  const cellWidth = cellHeight / Math.cos((highestLatitude * Math.PI) / 180);

  const cells = new Map<number, Station[]>();
  const pairs: Neighbours[] = [];
  for (const b of placed) {
    const cell = Math.floor(b.lat / cellHeight) * ROW_STRIDE + Math.floor(b.lon / cellWidth);
    for (let row = -1; row <= 1; row++) {
      for (let column = -1; column <= 1; column++) {
        for (const a of cells.get(cell + row * ROW_STRIDE + column) ?? []) {
          if (metersBetween(a, b) <= radius) pairs.push([a, b]);
        }
      }
    }
    const others = cells.get(cell);
    if (others) others.push(b);
    else cells.set(cell, [b]);
  }
  return pairs;
}
