import type { Advisory, Language } from '@noriba/contract';
import type { Calendar, Instant } from '../../network';
import { currentOrNextPeriod, currentPeriod } from './periods';
import type { Alert } from './readAlerts';

const UNTITLED = { en: 'Service notice', ja: '運行に関するお知らせ' };

/** Current advisories in the feed's order, then coming ones by their start. */
export function advisoriesAt(
  alerts: readonly Alert[],
  now: Instant,
  calendar: Calendar,
  language: Language,
): Advisory[] {
  const format = (instant: Instant): string | null =>
    Number.isFinite(instant) ? calendar.format(instant) : null;
  const repeats = new Map<string, number>();
  const found: { from: Instant; advisory: Advisory }[] = [];
  for (const alert of alerts) {
    const period = currentOrNextPeriod(alert.periods, now);
    if (!period || !currentPeriod(alert.shown, now)) continue;
    const scopes = period.start > now ? alert.scopes : alert.rest;
    if (scopes.length === 0) continue;
    const repeat = (repeats.get(alert.id) ?? 0) + 1;
    repeats.set(alert.id, repeat);
    found.push({
      from: Math.max(period.start, now),
      advisory: {
        id: repeat === 1 ? alert.id : `${alert.id}~${repeat}`,
        lineIds: [...new Set(scopes.flatMap(({ lines }) => lines.map(({ id }) => id)))],
        stationIds: [...new Set(scopes.flatMap(({ station }) => station?.id ?? []))],
        title: alert.title[language] || UNTITLED[language],
        body: alert.body[language],
        startsAt: format(period.start),
        endsAt: format(period.end),
      },
    });
  }
  return found.sort((a, b) => a.from - b.from).map(({ advisory }) => advisory);
}

/** When `advisoriesAt` next gives another answer. */
export function nextAdvisoryChange(alerts: readonly Alert[], now: Instant): Instant {
  let next = Infinity;
  for (const { start, end } of alerts.flatMap(({ periods, shown }) => [...periods, ...shown])) {
    if (end > now) next = Math.min(next, start > now ? start : end);
  }
  return next;
}
