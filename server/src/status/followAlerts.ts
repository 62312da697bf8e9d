import { isDeepStrictEqual } from 'node:util';
import type { AlertFacts } from '../db/schema/incidents';
import { entryOf, type Instant, type Network } from '../network';
import type { FeedSnapshot } from '../realtime';
import { currentPeriod } from './alerts/periods';
import { digestOf, readAlerts, usableId } from './alerts/readAlerts';
import type { Decision, KnownIncidents } from './incidentStore';
import { endIncident, isOpen, openIncident, reviseIncident, type IncidentRecord } from './lifecycle';
import { sameSections } from './sections';

/** What the alerts in force say under one entity id, of one set of lines. */
interface Claim {
  facts: AlertFacts;
  since: Instant;
  /** Its incident's id if another claim has the entity id. */
  spareId: string;
}

/** Opens, revises and ends the feed's incidents, so that they are what its alerts say at `now`. */
export function followAlerts(network: Network, snapshot: FeedSnapshot, now: Instant): Decision {
  const byEntity = [...claimsByEntity(network, snapshot, now)];
  const unreadable = new Set(snapshot.unreadableIds?.map(usableId));
  return {
    ids: byEntity.flatMap(([id, claims]) => [id, ...claims.map(({ spareId }) => spareId)]),
    apply(known): IncidentRecord[] {
      const claims = new Map(byEntity.flatMap(([id, rivals]) => assignIds(id, rivals, known)));
      const dropped = [...known.values()].filter(
        ({ id, alert }) => alert && !claims.has(id) && !unreadable.has(id),
      );
      return [
        ...dropped.map((incident) => ({ ...endIncident(incident, 'ended', now), alert: null })),
        ...[...claims].map(([id, claim]) => ({
          ...follow(id, known.get(id), claim, now),
          alert: claim.facts,
        })),
      ];
    },
  };
}

function claimsByEntity(network: Network, snapshot: FeedSnapshot, now: Instant): Map<string, Claim[]> {
  const byEntity = new Map<string, Claim[]>();
  for (const { id, sections, cause, periods } of readAlerts(network, snapshot).alerts) {
    const period = sections.length > 0 && currentPeriod(periods, now);
    if (!period) continue;
    const lineIds = new Set(sections.map(({ lineId }) => lineId));
    const spareId = usableId(`${id}~${digestOf([...lineIds].sort().join())}`);
    const claims = entryOf(byEntity, id, () => []);
    const twin = claims.find((claim) => claim.spareId === spareId)?.facts.sections;
    const since = Number.isFinite(period.start) ? period.start : snapshot.producedAt;
    if (twin)
      twin.push(...sections.filter((section) => !twin.some((other) => isDeepStrictEqual(other, section))));
    else claims.push({ facts: { sections: [...sections], cause }, since, spareId });
  }
  return byEntity;
}

/** Alerts that share an entity id are separate incidents, and each keeps its id while the others come and go. */
function assignIds(entityId: string, claims: readonly Claim[], known: KnownIncidents): [string, Claim][] {
  const heldLineIds = known.get(entityId)?.alert?.sections.map(({ lineId }) => lineId) ?? [];
  const unsettled = claims.filter(({ spareId }) => !known.get(spareId)?.alert);
  const heir =
    unsettled.find(({ facts }) => facts.sections.some(({ lineId }) => heldLineIds.includes(lineId))) ??
    unsettled[0];
  return claims.map((claim) => [claim === heir ? entityId : claim.spareId, claim]);
}

/** The feed overrules the operator only where its own word has changed. */
function follow(
  id: string,
  incident: IncidentRecord | undefined,
  claim: Claim,
  now: Instant,
): IncidentRecord {
  const { sections, cause } = claim.facts;
  const sectionsChanged = !incident?.alert || !sameSections(incident.alert.sections, sections);
  if (isOpen(incident)) {
    const causeChanged = !isDeepStrictEqual(incident.alert?.cause, cause);
    const facts = { ...incident.facts, ...(sectionsChanged && { sections }), ...(causeChanged && { cause }) };
    return reviseIncident(incident, facts, now);
  }
  if (incident && !sectionsChanged) return incident;
  const facts = { sections, cause, altLines: [], resumeEstimate: null };
  return { ...openIncident(id, incident, facts, now), occurredAt: claim.since };
}
