/** The first item at the least distance. There must be at least one. */
export function nearest<T>(items: readonly T[], distanceOf: (item: T) => number): T {
  let [best, least] = [items[0], Infinity];
  for (const item of items) {
    const distance = distanceOf(item);
    if (distance >= least) continue;
    best = item;
    least = distance;
  }
  return best;
}
