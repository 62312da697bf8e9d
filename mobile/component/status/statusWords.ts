import type { IncidentRevision, ServiceStatus } from '@noriba/contract';
import type { Wording } from '@/i18n/useWording';
import { dotted, spoken } from '@/utils/joinParts';
import { shownState } from '../common/StatePill';
import type { Stretch } from './sectionEnds';

export function sectionWords({ state, fromStationId, toStationId }: Stretch, { t, names }: Wording): string {
  if (!fromStationId || !toStationId)
    return t(state === 'partial' ? 'status.oneDirection' : 'status.wholeLine');
  return `${names.stationName(fromStationId)} – ${names.stationName(toStationId)}`;
}

/** A time that has passed is never shown as a promise. */
export function resumptionWords(resumeEstimate: string | null, { t, formats, now }: Wording): string | null {
  if (!resumeEstimate) return null;
  const time = formats.stamp(resumeEstimate, now);
  return t(Date.parse(resumeEstimate) < now ? 'status.estimatePassed' : 'status.backAbout', { time });
}

function substituteWords(lineIds: readonly string[], { t, names }: Wording): string {
  return t('status.change.altStarted', {
    lines: lineIds.map(names.lineName).join(t('common.listSeparator')),
  });
}

/** A line's status in one breath, for a screen reader. */
export function spokenStatus(status: ServiceStatus, wording: Wording): string {
  const headline = spoken(
    wording.names.lineName(status.lineId),
    wording.t(`common.state.${shownState(status)}`),
  );
  if (status.state === 'normal') return headline;
  return spoken(
    headline,
    sectionWords(status, wording),
    resumptionWords(status.resumeEstimate, wording),
    status.cause,
  );
}

export function shareText(status: ServiceStatus, asOf: number, wording: Wording): string {
  const { t, names, formats } = wording;
  const details = [
    dotted(sectionWords(status, wording), resumptionWords(status.resumeEstimate, wording)),
    status.cause && t('status.change.cause', { cause: status.cause }),
    status.altTransport && substituteWords(status.altLines, wording),
  ];
  return [
    `${names.lineName(status.lineId)}: ${t(`common.state.${shownState(status)}`)}`,
    ...(status.state === 'normal' ? [] : details.filter(Boolean)),
    dotted(names.catalog.operator.names[names.language], formats.dateTime(asOf)),
  ].join('\n');
}

/** What a revision changed for the riders of one line. Empty if it changed nothing for them. */
export function revisionWords(
  revision: IncidentRevision,
  previous: IncidentRevision | undefined,
  lineId: string,
  wording: Wording,
): string[] {
  const { t, formats, now } = wording;
  if (revision.kind === 'ended' || revision.kind === 'withdrawn')
    return [t(`status.change.${revision.kind}`)];

  const sectionsOf = (of: IncidentRevision | undefined): string =>
    (of?.sections ?? [])
      .filter((section) => section.lineId === lineId)
      .map((section) => dotted(t(`common.state.${section.state}`), sectionWords(section, wording)))
      .join('\n');
  const before = revision.kind === 'opened' ? undefined : previous;
  const { resumeEstimate, altLines, cause } = revision;
  const changes: string[] = [];

  if (sectionsOf(revision) !== sectionsOf(before))
    changes.push(sectionsOf(revision) || t('status.change.lineCleared'));
  if (resumeEstimate !== (before?.resumeEstimate ?? null)) {
    changes.push(
      resumeEstimate
        ? t('status.change.resume', { time: formats.stamp(resumeEstimate, now) })
        : t('status.change.resumeUndetermined'),
    );
  }
  if (altLines.join() !== (before?.altLines ?? []).join()) {
    changes.push(altLines.length > 0 ? substituteWords(altLines, wording) : t('status.change.altEnded'));
  }
  if (before && cause !== before.cause) changes.push(t('status.change.cause', { cause }));
  return changes;
}
