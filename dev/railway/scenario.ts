import { MINUTE_MS, type IncidentInput } from '@noriba/contract';
import { metersBetween, type Instant, type Line, type Network, type Station } from '@noriba/server/network';
import type { OperatorClient } from '../operatorClient';
import { crowdingAlert, liftAdvisory, trackWorksAdvisory } from './alerts';
import { CAUSES } from './causes';
import type { Railway } from './railway';

/** Something that happened shortly before the start. */
export interface ScenarioStep {
  at: Instant;
  play(operator: OperatorClient, railway: Railway): Promise<void> | void;
}

interface Cast {
  blocked: Line;
  from: Station;
  to: Station;
  substitutes: Line[];
  crowded: Line;
}

const ESTIMATE_STEP_MS = 5 * MINUTE_MS;
const WALKING_METERS = 800;

function koganeCast({ lineById, stationById }: Network): Cast | null {
  const [blocked, crowded] = [lineById.get('main'), lineById.get('minato')];
  const [from, to] = [stationById.get('sakuradai'), stationById.get('takamine')];
  if (!blocked || !crowded || !from || !to) return null;
  const substitutes = ['metro:tozai', 'nagisa:nagisa'].flatMap((id) => lineById.get(id) ?? []);
  return { blocked, from, to, substitutes, crowded };
}

/** Two gaps in the middle of the longest line. Its substitutes reach both ends by other track. */
function anyCast({ ownLines, lines }: Network): Cast | null {
  const [blocked, crowded = blocked] = ownLines.toSorted((a, b) => b.gaps.length - a.gaps.length);
  if (!blocked?.gaps.length) return null;
  const first = blocked.gaps[Math.floor((blocked.gaps.length - 1) / 2)];
  const second = blocked.gaps.length > 3 ? blocked.gaps.find((gap) => gap.from === first.to) : undefined;
  const [from, to] = [first.from, (second ?? first).to];
  const reaches = (line: Line, end: Station): boolean =>
    line.stations.some((station) => metersBetween(station, end) <= WALKING_METERS);
  const substitutes = lines.filter(
    (line) =>
      line.role !== 'bus' && !line.stations.includes(first.to) && reaches(line, from) && reaches(line, to),
  );
  return { blocked, from, to, substitutes: substitutes.slice(0, 2), crowded };
}

/** One partial suspension with alternative transport, one delayed line, and two advisories. */
export function scenarioFor(network: Network, start: Instant): ScenarioStep[] {
  const cast = koganeCast(network) ?? anyCast(network);
  if (!cast) return [];
  const { calendar } = network;
  const ago = (minutes: number): Instant => start - minutes * MINUTE_MS;
  const resumption = Math.round((start + 45 * MINUTE_MS) / ESTIMATE_STEP_MS) * ESTIMATE_STEP_MS;
  const fault: IncidentInput = {
    sections: [
      { lineId: cast.blocked.id, state: 'partial', fromStationId: cast.from.id, toStationId: cast.to.id },
    ],
    cause: CAUSES.signalFault,
    occurredAt: calendar.format(ago(22)),
  };
  const arrangements = {
    altLines: cast.substitutes.map(({ id }) => id),
    resumeEstimate: calendar.format(resumption),
  };
  const alerts = [
    crowdingAlert(network, cast.crowded, ago(11)),
    liftAdvisory(network, cast.crowded, start),
    trackWorksAdvisory(network, cast.blocked, start),
  ];

  return [
    { at: ago(20), play: (operator) => operator.putIncident('signal-fault', fault) },
    {
      at: ago(11),
      play: (_operator, railway) => alerts.forEach((alert) => railway.alerts.set(alert.id, alert)),
    },
    { at: ago(4), play: (operator) => operator.putIncident('signal-fault', { ...fault, ...arrangements }) },
  ];
}
