import type { DetourLeg } from '@noriba/contract';
import type { Wording } from '@/i18n/useWording';
import { dotted } from '@/utils/joinParts';
import { throughNotes } from '../planner/journeyFacts';

export interface DetourRow {
  title: string;
  details: string[];
  minutes: number;
  lineIds?: string[];
  substitute?: boolean;
}

/** A walk between two trains and the wait after it read as one change. */
export function detourRows(legs: DetourLeg[], { t, names }: Pick<Wording, 't' | 'names'>): DetourRow[] {
  const walkText = ({ meters }: DetourLeg): string => t('planner.walk', { meters });

  function change(before: DetourLeg, { from, waitMin = 0 }: DetourLeg): DetourRow {
    const walk = before.mode === 'walk' ? before : null;
    const station = names.stationName(from);
    const isElsewhere = walk && names.stationName(walk.from) !== station;
    const place = isElsewhere ? names.trip(walk.from, from) : t('detour.changeAt', { station });
    return {
      title: t('detour.change'),
      details: [dotted(place, walk && walkText(walk))],
      minutes: waitMin + (walk?.minutes ?? 0),
    };
  }

  return legs.flatMap((leg, index) => {
    const { lineId, minutes, through = [], substitute } = leg;
    const trip = names.trip(leg.from, leg.to);
    if (!lineId)
      return index > 0 && index < legs.length - 1 ? [] : { title: walkText(leg), details: [trip], minutes };
    const ride = {
      title: names.lineName(lineId),
      details: [trip, ...throughNotes(through, { t, names })],
      minutes,
      lineIds: [lineId, ...through.map((onto) => onto.lineId)],
      substitute,
    };
    return index === 0 ? ride : [change(legs[index - 1], leg), ride];
  });
}
