import type { TimetableHour } from '@noriba/contract';

/** Each destination's mark, commonest first: none for that one, and for the others the start of the name. */
export function destinationMarks(
  hours: readonly TimetableHour[],
  nameOf: (id: string) => string,
): Map<string, string> {
  const counts = new Map<string, number>();
  for (const { destinationId } of hours.flatMap((hour) => hour.departures)) {
    counts.set(destinationId, (counts.get(destinationId) ?? 0) + 1);
  }

  const marks = new Map<string, string>();
  for (const [id] of [...counts].sort((a, b) => b[1] - a[1])) {
    const letters = [...nameOf(id).replace(/[\s.-]/g, '')];
    const lengths = /^[\u3000-\u9fff]/.test(letters[0]) ? [1, 2, 3] : [3, 4, 5];
    const starts = lengths.map((length) => letters.slice(0, length).join(''));
    const taken = [...marks.values()];
    marks.set(
      id,
      marks.size === 0 ? '' : (starts.find((start) => !taken.includes(start)) ?? `${starts[0]}${marks.size}`),
    );
  }
  return marks;
}
