import {
  MINUTE_MS,
  type DetourLeg,
  type DetourRoute,
  type DiagramQuery,
  type Language,
  type Localized,
} from '@noriba/contract';
import type { Instant, Network } from '../network';
import type { Closure } from '../operations';
import { minutesOnFoot, walkMeters, type Changes } from './changes';
import { throughOf } from './describeJourney';
import { diagramInWords } from './diagram';
import { linesOf, type Ends, type Itinerary } from './itinerary';
import { linkTaken, nearestLink, type SubstituteLink } from './substituteLinks';

export const DIAGRAM_PATH = '/detour/diagram.svg';

const WALK: Localized = { en: 'Walk', ja: '徒歩' };

interface Context {
  network: Network;
  changes: Changes;
  closures: readonly Closure[];
  language: Language;
}

function diagramUrl({ line, from, substitute, to, closed }: SubstituteLink, lang: Language): string {
  const query: DiagramQuery = {
    line: line.id,
    from: from.id,
    substitute: substitute.id,
    to: to.id,
    closed,
    lang,
  };
  return `${DIAGRAM_PATH}?${new URLSearchParams(query)}`;
}

function describeRoute(
  itinerary: Itinerary,
  link: SubstituteLink | undefined,
  context: Context,
): DetourRoute {
  const { network, changes, closures, language } = context;
  // Rounding the times rather than the legs makes the legs add up.
  const minuteOf = (instant: Instant): number => Math.round((instant - itinerary.departure) / MINUTE_MS);

  const legs = itinerary.steps.map(({ ride, from, to, departure, arrival }, index): DetourLeg => {
    const stretch = { from: from.id, to: to.id, minutes: minuteOf(arrival) - minuteOf(departure) };
    if (!ride) {
      return {
        mode: 'walk',
        lineName: WALK[language],
        ...stretch,
        meters: walkMeters(from, to),
        substitute: false,
      };
    }
    const lines = linesOf(ride).map(({ line }) => line);
    return {
      mode: 'rail',
      lineId: lines[0].id,
      lineName: lines[0].names[language],
      ...stretch,
      waitMin: index === 0 ? 0 : minuteOf(departure) - minuteOf(itinerary.steps[index - 1].arrival),
      through: throughOf(ride, network),
      substitute: closures.some(({ altLines }) => altLines.some((line) => lines.includes(line))),
    };
  });

  return {
    legs,
    totalMin: minuteOf(itinerary.arrival),
    transfers: itinerary.transfers,
    diagramUrl: link ? diagramUrl(link, language) : null,
    diagramText: link ? diagramInWords(link, minutesOnFoot(changes, link.from, link.to), language) : null,
  };
}

export function describeDetours(
  itineraries: readonly Itinerary[],
  ends: Ends,
  context: Context,
): DetourRoute[] {
  const links = itineraries.map((itinerary) => linkTaken(itinerary, context.closures));
  // Where no route takes a substitute line, the rider may still want to know the way to one.
  const nearest = links.some(Boolean) ? undefined : nearestLink(ends, context.closures);
  return itineraries.map((itinerary, index) => describeRoute(itinerary, links[index] ?? nearest, context));
}
