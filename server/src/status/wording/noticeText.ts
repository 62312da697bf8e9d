import type { Language } from '@noriba/contract';
import type { Network } from '../../network';
import type { NoticeText } from '../../notices';
import type { IncidentRecord } from '../lifecycle';
import { worstOf } from '../sections';
import { PHRASES } from './phrases';
import { writerFor } from './writer';

type Text = NoticeText[Language];

export function disruptionText(
  network: Network,
  language: Language,
  incident: IncidentRecord,
  isUpdate: boolean,
): Text {
  const say = PHRASES[language];
  const write = writerFor(network, language, incident);
  const { sections, cause, altLines, resumeEstimate } = incident.facts;
  const { state } = worstOf(sections);
  const recovered = incident.touchedLineIds.filter((id) => !sections.some(({ lineId }) => lineId === id));
  const tellsResumption = state !== 'delayed' || resumeEstimate !== null;
  return {
    title: say.disruptionTitle(write.titleLines(state), state, isUpdate),
    body: write.body([
      ...write.sections(say.disrupted),
      say.occurred(write.dateAndTime(incident.occurredAt)),
      tellsResumption && say.resumes(resumeEstimate === null ? null : write.estimate(resumeEstimate)),
      write.ifAnyLines(altLines, say.alternatives),
      write.ifAnyLines(recovered, say.noLongerAffected),
      cause[language] && say.cause(cause[language]),
    ]),
  };
}

export function allClearText(
  network: Network,
  language: Language,
  incident: IncidentRecord,
  stillOpen: readonly IncidentRecord[],
): Text {
  const say = PHRASES[language];
  const write = writerFor(network, language, incident);
  const mistaken = incident.revisions.at(-1)?.kind === 'withdrawn';
  const openSections = stillOpen.flatMap(({ facts }) => facts.sections);
  const remaining = incident.touchedLineIds.flatMap((id) => {
    const onLine = openSections.filter(({ lineId }) => lineId === id);
    return onLine.length > 0 ? [worstOf(onLine)] : [];
  });
  const remainingStates = [...new Set(remaining.map(({ state }) => state))];
  const outcome = remaining.length === 0 && write.namesLines ? 'normal' : 'othersRemain';
  const endedAt = write.dateAndTime(incident.updatedAt);
  return {
    title: say.endTitle(write.titleLines(), mistaken ? 'mistaken' : outcome),
    body: write.body([
      ...(mistaken
        ? [say.mistaken(write.dateAndTime(incident.occurredAt))]
        : write.sections((state, ends) => say.ended(state, ends, endedAt))),
      ...remainingStates.map((state) => {
        const lineIds = remaining.filter((section) => section.state === state).map(({ lineId }) => lineId);
        return write.ifAnyLines(lineIds, (lines) => say.stillDisrupted(lines, state));
      }),
      outcome === 'normal' && say.runningNormally,
    ]),
  };
}
