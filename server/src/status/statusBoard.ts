import { isDeepStrictEqual } from 'node:util';
import { inEachLanguage, MINUTE_MS, type Language, type ServiceStatus } from '@noriba/contract';
import type { Core } from '../feature';
import { prepareJson, type PreparedJson } from '../http';
import type { Calendar, Instant } from '../network';
import type { Notices } from '../notices';
import type { Feeds } from '../realtime';
import type { IncidentRecord } from './lifecycle';
import { disruptionsOf, lineState, serviceStatus, suspensionsOf, type Disruptions } from './lineStates';
import type { Status, Suspension } from './types';

const STALE_AFTER_MS = 10 * MINUTE_MS;

interface StatusBoard extends Pick<Status, 'suspensions' | 'stateOf'> {
  show(incidents: readonly IncidentRecord[]): void;
  /** Every line's status. It also tells open apps of any change since the last call. */
  current(): Record<Language, PreparedJson>;
}

interface View {
  statuses: Record<Language, ServiceStatus[]>;
  prepared: Record<Language, PreparedJson>;
  disruptions: Disruptions;
  stale: boolean;
  day: { start: Instant; end: Instant };
}

export function createStatusBoard({ network, clock }: Core, feeds: Feeds, notices: Notices): StatusBoard {
  const startedAt = clock.now();
  let disruptions: Disruptions = new Map();
  let lastChanges = new Map<string, Instant>();
  let closures = { signature: '', suspensions: [] as readonly Suspension[] };
  let view: View | null = null;

  function isStale(now: Instant): boolean {
    return (
      feeds.isConfigured('alerts') &&
      now - (feeds.latest('alerts')?.producedAt ?? startedAt) >= STALE_AFTER_MS
    );
  }

  function viewAt(now: Instant, stale: boolean): View {
    const day = dayAround(network.calendar, now);
    const statuses = inEachLanguage((language) =>
      network.ownLines.map((line) => {
        const changedAt = lastChanges.get(line.id) ?? 0;
        // A quiet line is dated from the start of the day, which is the same on every server.
        const updatedAt = disruptions.has(line) ? changedAt : Math.max(changedAt, day.start);
        return serviceStatus(network, line, disruptions, { language, stale, updatedAt });
      }),
    );
    return {
      statuses,
      prepared: inEachLanguage((language) => prepareJson(statuses[language])),
      disruptions,
      stale,
      day,
    };
  }

  function broadcast(before: View, after: View): void {
    const changed = inEachLanguage((language) =>
      after.statuses[language].filter(
        (status, index) => !isDeepStrictEqual(status, before.statuses[language][index]),
      ),
    );
    if (changed.en.length + changed.ja.length > 0) notices.broadcastStatus(changed);
  }

  function current(): Record<Language, PreparedJson> {
    const now = clock.now();
    const stale = isStale(now);
    const before = view;
    if (
      before?.disruptions === disruptions &&
      before.stale === stale &&
      before.day.start <= now &&
      now < before.day.end
    ) {
      return before.prepared;
    }
    view = viewAt(now, stale);
    if (before) broadcast(before, view);
    return view.prepared;
  }

  return {
    current,
    suspensions: () => closures.suspensions,
    stateOf: (line) => lineState(disruptions, line),
    show(incidents): void {
      disruptions = disruptionsOf(network, incidents);
      lastChanges = lastChangeByLine(incidents);
      const suspensions = suspensionsOf(network, disruptions);
      const signature = signatureOf(disruptions, suspensions);
      if (signature !== closures.signature) closures = { signature, suspensions };
      current();
    },
  };
}

function dayAround(calendar: Calendar, now: Instant): View['day'] {
  let day = calendar.dayAt(now) + 1;
  while (calendar.startOf(day) > now) day--;
  return { start: calendar.startOf(day), end: calendar.startOf(day + 1) };
}

function lastChangeByLine(incidents: readonly IncidentRecord[]): Map<string, Instant> {
  const oldestFirst = incidents.toSorted((a, b) => a.updatedAt - b.updatedAt);
  return new Map(
    oldestFirst.flatMap(({ touchedLineIds, updatedAt }) => touchedLineIds.map((id) => [id, updatedAt])),
  );
}

function signatureOf(disruptions: Disruptions, suspensions: readonly Suspension[]): string {
  const states = [...disruptions.keys()].map((line) => [line.id, lineState(disruptions, line)]);
  const closed = suspensions.map(({ line, gaps, altLines, ...rest }) => [
    rest,
    gaps.map(({ index }) => index),
    altLines.map(({ id }) => id),
  ]);
  return JSON.stringify([states, closed]);
}
