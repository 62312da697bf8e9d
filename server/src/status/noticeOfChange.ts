import { isDeepStrictEqual } from 'node:util';
import { inEachLanguage, MINUTE_MS } from '@noriba/contract';
import type { IncidentFacts } from '../db/schema/incidents';
import type { Network } from '../network';
import type { LineNotice } from '../notices';
import { isOpen, type IncidentRecord } from './lifecycle';
import { sameSections } from './sections';
import { allClearText, disruptionText } from './wording/noticeText';

/** What riders are told of a change to an incident, if anything. */
export function noticeOfChange(
  network: Network,
  before: IncidentRecord | undefined,
  after: IncidentRecord,
  stillOpen: readonly IncidentRecord[],
): LineNotice | null {
  const earlier = isOpen(before) ? before.facts : null;
  const audience = { incidentId: after.id, lineIds: after.touchedLineIds };
  if (after.endedAt !== null) {
    if (!earlier) return null;
    const text = inEachLanguage((language) => allClearText(network, language, after, stillOpen));
    return { kind: 'allClear', ...audience, text };
  }
  if (earlier && !isNews(earlier, after.facts)) return null;
  const text = inEachLanguage((language) => disruptionText(network, language, after, earlier !== null));
  return { kind: earlier ? 'update' : 'disruption', ...audience, text };
}

function isNews(before: IncidentFacts, after: IncidentFacts): boolean {
  const arrangements = ({ altLines, resumeEstimate }: IncidentFacts): unknown => [
    altLines.toSorted(),
    resumeEstimate && Math.floor(resumeEstimate / MINUTE_MS),
  ];
  return (
    !sameSections(before.sections, after.sections) ||
    !isDeepStrictEqual(arrangements(before), arrangements(after))
  );
}
