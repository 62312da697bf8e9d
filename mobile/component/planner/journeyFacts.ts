import {
  MINUTE_MS,
  type Journey,
  type JourneyLeg,
  type JourneyQuery,
  type RideLeg,
  type SearchBy,
} from '@noriba/contract';
import type { TFunction } from 'i18next';
import type { Wording } from '@/i18n/useWording';

export type Merit = 'first' | 'last' | 'quickest' | 'easiest';

function minuteOf(time: string): number {
  return Math.floor(Date.parse(time) / MINUTE_MS);
}

/** Between the times as they are shown, without their seconds. */
export function minutesBetween(start: string, end: string): number {
  return minuteOf(end) - minuteOf(start);
}

export function minutesOf({ depTime, arrTime }: Journey | JourneyLeg): number {
  return minutesBetween(depTime, arrTime);
}

export function isRide(leg: JourneyLeg | undefined): leg is RideLeg {
  return leg !== undefined && leg.mode !== 'walk';
}

export function transfersText(t: TFunction, route: { transfers: number; legs: { mode: string }[] }): string {
  if (route.legs.every(({ mode }) => mode === 'walk')) return t('planner.onFoot');
  return route.transfers === 0
    ? t('planner.noTransfers')
    : t('planner.transfers', { count: route.transfers });
}

export function throughNotes(
  through: RideLeg['through'],
  { t, names }: Pick<Wording, 't' | 'names'>,
): string[] {
  return through.map(({ lineId, stationId }) =>
    t('planner.through', { line: names.lineName(lineId), station: names.stationName(stationId) }),
  );
}

/** What a journey is best at among those shown. A merit that all of them share is none. */
export function meritsOf(journey: Journey, all: Journey[], by: SearchBy): Merit[] {
  const costs: [Merit, (each: Journey) => number][] = [
    by === 'departure'
      ? ['first', ({ arrTime }) => minuteOf(arrTime)]
      : ['last', ({ depTime }) => -minuteOf(depTime)],
    ['quickest', minutesOf],
    ['easiest', ({ transfers }) => transfers],
  ];
  return costs
    .filter(
      ([, cost]) =>
        cost(journey) === Math.min(...all.map(cost)) && cost(journey) < Math.max(...all.map(cost)),
    )
    .map(([merit]) => merit);
}

/** The searches for the journeys just before and just after those shown. */
export function adjacentSearches(
  shown: Journey[],
): Record<'earlier' | 'later', Pick<JourneyQuery, 'at' | 'by'>> {
  const instant = (minute: number): string => new Date(minute * MINUTE_MS).toISOString();
  return {
    earlier: { by: 'arrival', at: instant(Math.min(...shown.map(({ arrTime }) => minuteOf(arrTime))) - 1) },
    later: { by: 'departure', at: instant(Math.max(...shown.map(({ depTime }) => minuteOf(depTime))) + 1) },
  };
}

/** The same while its trains are, so that a card stays open when a delay moves its times. */
export function journeyKey({ legs }: Journey): string {
  return legs.map((leg) => (isRide(leg) ? `${leg.trainId} ${leg.from} ${leg.stops.length}` : leg.to)).join();
}
