import type { Way } from '../vocabulary';

/** A direction is a line plus a way along it. Favourites store this id, so its form is fixed. */
export function directionId(lineId: string, way: Way): string {
  return `${lineId}:${way}`;
}

export function parseDirection(direction: string): { lineId: string; way: Way } | null {
  const colon = direction.lastIndexOf(':');
  const way = direction.slice(colon + 1);
  return colon > 0 && (way === 'down' || way === 'up') ? { lineId: direction.slice(0, colon), way } : null;
}
