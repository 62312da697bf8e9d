import type { Incident, IncidentRevision, Language } from '@noriba/contract';
import type { IncidentFacts } from '../db/schema/incidents';
import type { Network } from '../network';
import type { IncidentRecord } from './lifecycle';
import { placeSections } from './sections';

export function presentIncident(network: Network, incident: IncidentRecord, language: Language): Incident {
  const { calendar } = network;
  return {
    id: incident.id,
    ...presentFacts(network, incident.facts, language),
    occurredAt: calendar.format(incident.occurredAt),
    updatedAt: calendar.format(incident.updatedAt),
    endedAt: incident.endedAt === null ? null : calendar.format(incident.endedAt),
    revisions: incident.revisions.map(({ at, kind, facts }) => ({
      at: calendar.format(at),
      kind,
      ...presentFacts(network, facts, language),
    })),
  };
}

export function presentFacts(
  network: Network,
  { sections, cause, altLines, resumeEstimate }: IncidentFacts,
  language: Language,
): Omit<IncidentRevision, 'at' | 'kind'> {
  const knownAltLines = altLines.filter((id) => network.lineById.has(id));
  return {
    sections: placeSections(network, sections).map(({ line, state, ends }) => ({
      lineId: line.id,
      state,
      ...(ends && { fromStationId: ends[0].id, toStationId: ends[1].id }),
    })),
    cause: cause[language],
    altTransport: knownAltLines.length > 0,
    altLines: knownAltLines,
    resumeEstimate: resumeEstimate === null ? null : network.calendar.format(resumeEstimate),
  };
}
