import { isDeepStrictEqual } from 'node:util';
import type { IncidentFacts, incidents, StoredRevision } from '../db/schema/incidents';
import type { Instant } from '../network';

/** A feed may reword an alert at every poll. The first revision and the latest ones are kept. */
const MAX_REVISIONS = 100;

export type IncidentRecord = Omit<typeof incidents.$inferSelect, 'stamp'>;

export function isOpen(incident: IncidentRecord | undefined): incident is IncidentRecord & { endedAt: null } {
  return incident?.endedAt === null;
}

export function newestFirst(a: IncidentRecord, b: IncidentRecord): number {
  return b.occurredAt - a.occurredAt || (a.id < b.id ? -1 : 1);
}

/** An incident that had ended starts afresh, and keeps only its history. */
export function openIncident(
  id: string,
  earlier: IncidentRecord | undefined,
  facts: IncidentFacts,
  now: Instant,
): IncidentRecord {
  const blank = {
    id,
    facts,
    alert: null,
    touchedLineIds: [],
    occurredAt: now,
    updatedAt: now,
    endedAt: null,
  };
  return withRevision({ ...blank, revisions: earlier?.revisions ?? [] }, { at: now, kind: 'opened', facts });
}

export function reviseIncident(incident: IncidentRecord, facts: IncidentFacts, now: Instant): IncidentRecord {
  if (isDeepStrictEqual(facts, incident.facts)) return incident;
  return withRevision(incident, { at: now, kind: 'revised', facts });
}

export function endIncident(
  incident: IncidentRecord,
  kind: 'ended' | 'withdrawn',
  now: Instant,
): IncidentRecord {
  if (!isOpen(incident)) return incident;
  return withRevision({ ...incident, endedAt: now }, { at: now, kind, facts: incident.facts });
}

function withRevision(incident: IncidentRecord, revision: StoredRevision): IncidentRecord {
  const { at, facts } = revision;
  const revisions = [...incident.revisions, revision];
  return {
    ...incident,
    facts,
    updatedAt: at,
    touchedLineIds: [...new Set([...incident.touchedLineIds, ...facts.sections.map(({ lineId }) => lineId)])],
    revisions: revisions.length > MAX_REVISIONS ? revisions.toSpliced(1, 1) : revisions,
  };
}
