import type { Incident, Section } from '@noriba/contract';
import {
  gapsBetween,
  requireLine,
  requireStation,
  type Gap,
  type Instant,
  type Network,
} from '@noriba/server/network';

/** Track on which trains run late. */
export interface SlowZone {
  gaps: ReadonlySet<Gap>;
  since: Instant;
  minutes: readonly [least: number, most: number];
}

/** Track that no train may enter. */
export interface Blockage {
  gaps: ReadonlySet<Gap>;
  since: Instant;
  /** Null while there is no resumption time ahead. */
  until: Instant | null;
}

/** A delay given to one train by hand. */
export interface Setback {
  since: Instant;
  minutes: number;
}

/** Everything but the timetable that decides where the trains are. */
export interface Conditions {
  now: Instant;
  everydayDelays: boolean;
  slowZones: readonly SlowZone[];
  blockages: readonly Blockage[];
  /** By working key. */
  setbacks: ReadonlyMap<string, Setback>;
  /** What the operator has posted, by working key. `cancelled` has one entry per hop. */
  orders: ReadonlyMap<string, { cancelled: readonly boolean[]; formationId: string | null }>;
}

const DELAYED_LINE_MINUTES = [4, 12] as const;
const BESIDE_BLOCKAGE_MINUTES = [2, 6] as const;

function gapsOf(network: Network, { lineId, state, fromStationId, toStationId }: Section): readonly Gap[] {
  const line = requireLine(network, lineId);
  if (fromStationId && toStationId) {
    return gapsBetween(line, requireStation(network, fromStationId), requireStation(network, toStationId));
  }
  // A line that is partly suspended with no section has lost trains, not track.
  return state === 'partial' ? [] : line.gaps;
}

export function obstaclesOf(
  network: Network,
  incidents: readonly Pick<Incident, 'sections' | 'occurredAt' | 'resumeEstimate'>[],
  now: Instant,
): Pick<Conditions, 'slowZones' | 'blockages'> {
  const slowZones: SlowZone[] = [];
  const blockages: Blockage[] = [];
  for (const { sections, occurredAt, resumeEstimate } of incidents) {
    const since = Math.min(Date.parse(occurredAt), now);
    const until = resumeEstimate && Date.parse(resumeEstimate) > now ? Date.parse(resumeEstimate) : null;
    for (const section of sections) {
      const gaps = new Set(gapsOf(network, section));
      if (section.state === 'delayed') {
        slowZones.push({ gaps, since, minutes: DELAYED_LINE_MINUTES });
      } else {
        const wholeLine = new Set(requireLine(network, section.lineId).gaps);
        slowZones.push({ gaps: wholeLine, since, minutes: BESIDE_BLOCKAGE_MINUTES });
        blockages.push({ gaps, since, until });
      }
    }
  }
  return { slowZones, blockages };
}
