import { inEachLanguage, type IncidentInput, type Localized, type Section } from '@noriba/contract';
import type { IncidentFacts } from '../db/schema/incidents';
import { Refusal } from '../http';
import type { Instant, Network } from '../network';
import type { Decision } from './incidentStore';
import { endIncident, isOpen, openIncident, reviseIncident, type IncidentRecord } from './lifecycle';
import { sameSections } from './sections';

export function unknownIncident(): Refusal {
  return new Refusal(404, 'unknownIncident', {
    en: 'This service information is no longer available.',
    ja: 'この運行情報は掲載を終了しました。',
  });
}

export function putIncident(network: Network, id: string, input: IncidentInput, now: Instant): Decision {
  for (const section of input.sections) checkSection(network, section);
  for (const lineId of input.altLines ?? []) lookUp(network.lineById, lineId, 'unknownLine');
  return {
    ids: [id],
    apply(known): IncidentRecord[] {
      const current = known.get(id);
      const incident = isOpen(current)
        ? reviseIncident(current, factsOf(input, current.facts), now)
        : openIncident(id, current, factsOf(input), now);
      return [input.occurredAt ? { ...incident, occurredAt: Date.parse(input.occurredAt) } : incident];
    },
  };
}

export function resolveIncident(id: string, mistaken: boolean, now: Instant): Decision {
  return {
    ids: [id],
    apply(known): IncidentRecord[] {
      const incident = known.get(id);
      if (!incident) throw unknownIncident();
      return [endIncident(incident, mistaken ? 'withdrawn' : 'ended', now)];
    },
  };
}

/** Sections or a cause sent back as they were read stay whole, with their closed stations and both languages. */
function factsOf(
  { sections, cause, altLines, resumeEstimate }: IncidentInput,
  current?: IncidentFacts,
): IncidentFacts {
  const echoed = typeof cause === 'string' && current && Object.values(current.cause).includes(cause);
  return {
    sections: current && sameSections(current.sections, sections) ? current.sections : sections,
    cause: echoed
      ? current.cause
      : inEachLanguage((language) => (typeof cause === 'string' ? cause : cause[language])),
    altLines: [...new Set(altLines)],
    resumeEstimate: resumeEstimate ? Date.parse(resumeEstimate) : null,
  };
}

/** An incident names many ids, so the refusal says which one is wrong. */
function lookUp<T>(byId: ReadonlyMap<string, T>, id: string, code: 'unknownLine' | 'unknownStation'): T {
  const found = byId.get(id);
  if (found) return found;
  const [en, ja] = code === 'unknownLine' ? ['line', '路線'] : ['station', '駅'];
  throw new Refusal(404, code, { en: `There is no ${en} "${id}".`, ja: `${ja}「${id}」はありません。` });
}

function checkSection(network: Network, { lineId, state, fromStationId, toStationId }: Section): void {
  const refusal = (message: Localized): Refusal => new Refusal(422, 'invalidSection', message);
  const { role, names, stations } = lookUp(network.lineById, lineId, 'unknownLine');
  if (role !== 'own') {
    throw refusal({
      en: `${names.en} is not one of the operator's own rail lines.`,
      ja: `${names.ja}は自社の鉄道路線ではありません。`,
    });
  }
  const ends = [fromStationId, toStationId]
    .filter((id) => id !== undefined)
    .map((id) => lookUp(network.stationById, id, 'unknownStation'));
  const stray = ends.find((station) => !stations.includes(station));
  if (stray) {
    throw refusal({
      en: `${stray.names.en} is not a station of ${names.en}.`,
      ja: `${stray.names.ja}は${names.ja}の駅ではありません。`,
    });
  }
  if (ends.length === 1 || (ends.length === 2 && ends[0] === ends[1] && state !== 'delayed')) {
    throw refusal({
      en: 'Give two different stations as fromStationId and toStationId, or neither for the whole line.',
      ja: 'fromStationId と toStationId には異なる2駅を指定してください。全線の場合はどちらも省略します。',
    });
  }
}
