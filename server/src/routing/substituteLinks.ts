import type { DiagramQuery } from '@noriba/contract';
import { metersBetween, type Line, type Station } from '../network';
import type { Closure } from '../operations';
import { DEFAULT_CHANGE_RULES } from './changes';
import { linesOf, type Ends, type Itinerary } from './itinerary';

/** Where a rider crosses between the operator's line and a substitute one. It is what the diagram shows. */
export interface SubstituteLink {
  line: Line;
  from: Station;
  substitute: Line;
  to: Station;
  closed: DiagramQuery['closed'];
}

function closedSides(line: Line, station: Station, closures: readonly Closure[]): SubstituteLink['closed'] {
  const sides = line.gaps.filter((gap) => gap.from === station || gap.to === station);
  const closed = sides.filter((gap) => closures.some(({ gaps }) => gaps.includes(gap)));
  if (closed.length === 0) return 'none';
  return closed.length > 1 && closed.length === sides.length ? 'both' : 'one';
}

function linkAt(
  from: Station,
  substitute: Line,
  to: Station,
  closures: readonly Closure[],
): SubstituteLink[] {
  const line =
    closures.find((closure) => from.lines.includes(closure.line))?.line ??
    from.lines.find((candidate) => candidate.role === 'own' && candidate !== substitute);
  if (!line || line === substitute || !to.lines.includes(substitute)) return [];
  return [{ line, from, substitute, to, closed: closedSides(line, from, closures) }];
}

/** The link that an itinerary takes: best a walk, and best one at the suspended section. */
export function linkTaken({ steps }: Itinerary, closures: readonly Closure[]): SubstituteLink | undefined {
  const substitutes = closures.flatMap(({ altLines }) => altLines);
  const links = steps.flatMap(({ ride, from, to }, index) => {
    const [before, after] = [steps[index - 1], steps[index + 1]];
    return (ride ? linesOf(ride) : [])
      .filter(({ line }) => substitutes.includes(line))
      .flatMap(({ line }) => [
        ...linkAt(before && !before.ride ? before.from : from, line, from, closures),
        ...linkAt(after && !after.ride ? after.to : to, line, to, closures),
      ]);
  });
  const worth = (link: SubstituteLink): number =>
    2 * Number(link.from !== link.to) + Number(link.closed !== 'none');
  return links.sort((a, b) => worth(b) - worth(a))[0];
}

function nearestTo(station: Station, others: readonly Station[]): Station | undefined {
  return others.toSorted((a, b) => metersBetween(station, a) - metersBetween(station, b))[0];
}

/** Of the walks from a suspended line to its substitutes, the one nearest the rider's end on that line. */
export function nearestLink(ends: Ends, closures: readonly Closure[]): SubstituteLink | undefined {
  const closure = closures.find(
    ({ line, altLines }) =>
      altLines.length > 0 && (ends.from.lines.includes(line) || ends.to.lines.includes(line)),
  );
  if (!closure) return undefined;
  const links = closure.line.stations
    .flatMap((from) =>
      closure.altLines.flatMap((substitute) => {
        const to = nearestTo(from, substitute.stations);
        return to ? linkAt(from, substitute, to, [closure, ...closures]) : [];
      }),
    )
    .sort((a, b) => metersBetween(a.from, a.to) - metersBetween(b.from, b.to));
  const walkable = links.filter(
    ({ from, to }) => metersBetween(from, to) <= DEFAULT_CHANGE_RULES.railWalkMeters,
  );
  const from = nearestTo(
    ends.from.lines.includes(closure.line) ? ends.from : ends.to,
    walkable.map((link) => link.from),
  );
  return walkable.find((link) => link.from === from) ?? links[0];
}
