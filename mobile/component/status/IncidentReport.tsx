import type { Incident, Line, ServiceStatus } from '@noriba/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIncidentQuery } from '@/services/api';
import { SectionTitle } from '../common/SectionTitle';
import { Skeleton } from '../common/Skeleton';
import { IncidentFacts } from './IncidentFacts';
import { IncidentUpdates } from './IncidentUpdates';
import { ResumptionCard } from './ResumptionCard';
import { SectionDiagram } from './SectionDiagram';

/** A line's status holds all of its worst incident but the history, so that one shows at once, and offline. */
function incidentFrom(status: ServiceStatus, incidentId: string): Incident | undefined {
  const { lineId, state, fromStationId, toStationId, occurredAt } = status;
  if (status.incidentId !== incidentId || state === 'normal' || occurredAt === null) return undefined;
  const section = {
    lineId,
    state,
    fromStationId: fromStationId ?? undefined,
    toStationId: toStationId ?? undefined,
  };
  return { ...status, id: incidentId, sections: [section], occurredAt, endedAt: null, revisions: [] };
}

interface IncidentReportProps {
  incidentId: string;
  line: Line;
  status: ServiceStatus;
}

/** One incident, as it bears on one line. */
export function IncidentReport({ incidentId, line, status }: IncidentReportProps): ReactElement | null {
  const { t } = useTranslation();
  const query = useIncidentQuery(incidentId);
  const full = query.currentData?.value;
  const brief = incidentFrom(status, incidentId);
  // A history that could not be refreshed may be older than the status.
  const incident = query.error && brief ? { ...brief, revisions: full?.revisions ?? [] } : (full ?? brief);
  if (!incident) return query.error ? null : <Skeleton count={2} />;

  const sections = incident.sections.filter((section) => section.lineId === line.id);
  const over = incident.endedAt !== null || sections.length === 0;
  const stopped = sections.some((section) => section.state !== 'delayed');
  const withdrawn = incident.revisions.at(-1)?.kind === 'withdrawn';
  return (
    <>
      {over && <SectionTitle title={t(withdrawn ? 'status.withdrawn' : 'status.ended')} />}
      {!over &&
        sections.map((section, index) => <SectionDiagram key={index} line={line} section={section} />)}
      {!over && (stopped || incident.resumeEstimate !== null) && (
        <ResumptionCard estimate={incident.resumeEstimate} />
      )}
      <IncidentFacts incident={incident} />
      <IncidentUpdates lineId={line.id} revisions={incident.revisions} />
    </>
  );
}
