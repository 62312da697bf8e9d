export interface Point {
  lat: number;
  lon: number;
}

const EARTH_RADIUS_METERS = 6_371_000;
const RADIANS = Math.PI / 180;

/** As the crow flies. */
export function metersBetween(a: Point, b: Point): number {
  const north = Math.sin(((b.lat - a.lat) * RADIANS) / 2);
  const east = Math.sin(((b.lon - a.lon) * RADIANS) / 2);
  const haversine = north * north + Math.cos(a.lat * RADIANS) * Math.cos(b.lat * RADIANS) * east * east;
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Where `to` lies as seen from `from`, both parts in degrees of latitude. */
export function displacement(from: Point, to: Point): { east: number; north: number } {
  return { east: (to.lon - from.lon) * Math.cos(from.lat * RADIANS), north: to.lat - from.lat };
}

export function isClockwise(ring: readonly Point[]): boolean {
  const corners = ring.map((point) => displacement(ring[0], point));
  const area = corners.reduce((sum, corner, index) => {
    const next = corners[(index + 1) % corners.length];
    return sum + corner.east * next.north - next.east * corner.north;
  }, 0);
  return area <= 0;
}
