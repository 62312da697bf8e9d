import { createHash } from 'node:crypto';
import { idSchema } from '@noriba/contract/schemas';
import bindings, { type transit_realtime } from 'gtfs-realtime-bindings';
import { entryOf, type Instant, type Network } from '../../network';
import type { FeedSnapshot } from '../../realtime';
import { alertText, type AlertText } from './alertText';
import { delayEffect, noServiceEffect, type Effect } from './effects';
import { currentOrNextPeriod, readPeriods, type Period } from './periods';
import { readSelector, type Scope } from './selectors';

const { NO_SERVICE, SIGNIFICANT_DELAYS } = bindings.transit_realtime.Alert.Effect;

/** An alert as it bears on the timetable, whatever the time. */
export interface Alert extends AlertText, Effect {
  /** Feeds repeat ids, so several alerts may share one. */
  id: string;
  scopes: Scope[];
  periods: Period[];
  /** When riders may be told of it. */
  shown: Period[];
}

interface AlertFeed {
  alerts: Alert[];
  unmatchedIds: string[];
}

const readings = new WeakMap<FeedSnapshot, AlertFeed>();

/** Reads a snapshot once, however many ask. */
export function readAlerts(network: Network, snapshot: FeedSnapshot): AlertFeed {
  return entryOf(readings, snapshot, () => readFeed(network, snapshot));
}

function readFeed(network: Network, snapshot: FeedSnapshot): AlertFeed {
  const feed: AlertFeed = { alerts: [], unmatchedIds: [] };
  for (const entity of snapshot.entities) {
    if (!entity.alert || entity.isDeleted) continue;
    const id = usableId(entity.id);
    const alert = readAlert(network, id, entity.alert, snapshot.producedAt);
    if (alert) feed.alerts.push(alert);
    else feed.unmatchedIds.push(id);
  }
  return feed;
}

function readAlert(network: Network, id: string, alert: transit_realtime.IAlert, now: Instant): Alert | null {
  const periods = readPeriods(alert.impactPeriod?.length ? alert.impactPeriod : alert.activePeriod);
  const at = Math.max(now, currentOrNextPeriod(periods, now)?.start ?? now);
  const scopes = (alert.informedEntity ?? []).flatMap(
    (selector) => readSelector(network, selector, at) ?? [],
  );
  if (scopes.length === 0) return null;
  return {
    id,
    scopes,
    periods,
    shown: readPeriods(alert.communicationPeriod),
    ...alertText(alert),
    ...effectOf(network, alert, scopes),
  };
}

function effectOf(network: Network, { effect }: transit_realtime.IAlert, scopes: Scope[]): Effect {
  if (effect === NO_SERVICE) return noServiceEffect(network, scopes);
  if (effect === SIGNIFICANT_DELAYS) return delayEffect(network, scopes);
  return { sections: [], cuts: [], rest: scopes };
}

/** The id itself, unless it can't be stored or can't stand in a path. */
export function usableId(id: string): string {
  return idSchema.safeParse(id).success && !/^\.\.?$/.test(id) ? id : `alert-${digestOf(id)}`;
}

export function digestOf(text: string): string {
  return createHash('sha256').update(text).digest('hex').slice(0, 10);
}
