import type { Language, LineState, ServiceStatus } from '@noriba/contract';
import { groupBy, type Instant, type Line, type Network } from '../network';
import { isOpen, newestFirst, type IncidentRecord } from './lifecycle';
import { presentFacts } from './present';
import { closedGaps, placeSections, severity, type PlacedSection } from './sections';
import type { Suspension } from './types';

interface Disruption extends PlacedSection {
  incident: IncidentRecord;
}

/** The open incidents' sections on each disrupted line: the worst first, and of equals the newest. */
export type Disruptions = ReadonlyMap<Line, readonly Disruption[]>;

export function disruptionsOf(network: Network, incidents: readonly IncidentRecord[]): Disruptions {
  const ranked = incidents
    .filter(isOpen)
    .sort(newestFirst)
    .flatMap((incident) =>
      placeSections(network, incident.facts.sections).map((section) => ({ ...section, incident })),
    )
    .sort((a, b) => severity(b.state) - severity(a.state));
  return groupBy(ranked, ({ line }) => line);
}

export function lineState(disruptions: Disruptions, line: Line): LineState {
  return disruptions.get(line)?.[0].state ?? 'normal';
}

export function suspensionsOf(network: Network, disruptions: Disruptions): Suspension[] {
  return [...disruptions.values()]
    .flat()
    .map((disruption) => {
      const { id, occurredAt, updatedAt, facts } = disruption.incident;
      return {
        incidentId: id,
        line: disruption.line,
        gaps: closedGaps(disruption),
        // An open incident is in force, even if it was posted with a time that is still to come.
        since: Math.min(occurredAt, updatedAt),
        resumeEstimate: facts.resumeEstimate,
        altLines: facts.altLines.flatMap((lineId) => network.lineById.get(lineId) ?? []),
      };
    })
    .filter(({ gaps }) => gaps.length > 0);
}

export function serviceStatus(
  network: Network,
  line: Line,
  disruptions: Disruptions,
  { language, stale, updatedAt }: { language: Language; stale: boolean; updatedAt: Instant },
): ServiceStatus {
  const onLine = disruptions.get(line) ?? [];
  const worst = onLine.at(0);
  const facts = worst && presentFacts(network, { ...worst.incident.facts, sections: [] }, language);
  const closed = new Set(onLine.flatMap(closedGaps));
  return {
    lineId: line.id,
    state: lineState(disruptions, line),
    fromStationId: worst?.ends?.[0].id ?? null,
    toStationId: worst?.ends?.[1].id ?? null,
    cause: facts?.cause ?? '',
    occurredAt: worst ? network.calendar.format(worst.incident.occurredAt) : null,
    altTransport: facts?.altTransport ?? false,
    altLines: facts?.altLines ?? [],
    resumeEstimate: facts?.resumeEstimate ?? null,
    updatedAt: network.calendar.format(updatedAt),
    incidentId: worst?.incident.id,
    incidentIds: [...new Set(onLine.map(({ incident }) => incident.id))],
    closedGaps:
      closed.size > 0 ? line.gaps.flatMap((gap, index) => (closed.has(gap) ? index : [])) : undefined,
    stale,
  };
}
