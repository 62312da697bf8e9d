import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { DAY_MS } from '@noriba/contract';
import { and, isNotNull, isNull, lte, or, sql, type SQL } from 'drizzle-orm';
import { lockWrites, type Transaction } from '../db';
import { incidents } from '../db/schema/incidents';
import type { Core } from '../feature';
import type { Notices } from '../notices';
import { isOpen, type IncidentRecord } from './lifecycle';
import { noticeOfChange } from './noticeOfChange';

const TOPIC = 'incidents';
const KEEP_ENDED_MS = 30 * DAY_MS;

export type KnownIncidents = ReadonlyMap<string, IncidentRecord>;

/** A pure change to incidents, which the store makes on the latest rows. */
export interface Decision {
  /** Ended incidents that it needs to see. It always sees the open ones, and those with an alert in force. */
  ids: readonly string[];
  apply(known: KnownIncidents): IncidentRecord[];
}

export interface IncidentStore {
  all(): readonly IncidentRecord[];
  find(id: string): Promise<IncidentRecord | undefined>;
  wouldChange(decision: Decision): boolean;
  /** Writes what the decision changes, and its notices. Gives the incidents that it decided on. */
  commit(tx: Transaction, decision: Decision): Promise<IncidentRecord[]>;
  purge(): Promise<void>;
}

/** Every incident, kept in memory level with the table. */
export function createIncidentStore(
  core: Core,
  notices: Notices,
  onChange: (incidents: readonly IncidentRecord[]) => void,
): IncidentStore {
  const { db, clock, network } = core;
  let byId = new Map<string, IncidentRecord>();
  let stamps = new Map<string, string>();
  let all: readonly IncidentRecord[] = [];
  let catchingUp = Promise.resolve();

  async function catchUp(): Promise<void> {
    const listed = await db.orm.select({ id: incidents.id, stamp: incidents.stamp }).from(incidents);
    const changedIds = listed.filter(({ id, stamp }) => stamps.get(id) !== stamp).map(({ id }) => id);
    const changed = recordsById(await db.orm.select().from(incidents).where(hasId(changedIds)));
    all = listed.flatMap(({ id }) => changed.get(id) ?? byId.get(id) ?? []);
    byId = new Map(all.map((incident) => [incident.id, incident]));
    stamps = new Map(listed.map(({ id, stamp }) => [id, stamp]));
    onChange(all);
  }
  db.follow(TOPIC, () => (catchingUp = catchUp()));

  return {
    all: () => all,
    async find(id): Promise<IncidentRecord | undefined> {
      // A notice can reach a phone, and be opened, a moment before its incident reaches this server.
      if (!byId.has(id)) await Promise.allSettled([catchingUp]);
      const incident = byId.get(id);
      return (incident?.endedAt ?? Infinity) + KEEP_ENDED_MS > clock.now() ? incident : undefined;
    },
    wouldChange: (decision) => decision.apply(byId).some((incident) => differs(incident, byId)),
    async commit(tx, decision): Promise<IncidentRecord[]> {
      await lockWrites(tx);
      const relevant = or(isNull(incidents.endedAt), isNotNull(incidents.alert), hasId(decision.ids));
      const known = recordsById(await tx.orm.select().from(incidents).where(relevant));
      const decided = decision.apply(known);
      const changed = decided.filter((incident) => differs(incident, known));
      const outcome = new Map([...known, ...changed.map((incident) => [incident.id, incident] as const)]);
      const stillOpen = [...outcome.values()].filter(isOpen);
      for (const incident of changed) {
        const row = { ...incident, stamp: randomUUID() };
        await tx.orm.insert(incidents).values(row).onConflictDoUpdate({ target: incidents.id, set: row });
        const notice = noticeOfChange(network, known.get(incident.id), incident, stillOpen);
        if (notice) await notices.publishLineNotice(tx, notice);
      }
      if (changed.length > 0) tx.announce(TOPIC);
      return decided;
    },
    purge: () =>
      db.transaction(async (tx) => {
        // One that the operator ended while its alert lives on must stay, or the alert would open it again.
        const expired = and(lte(incidents.endedAt, clock.now() - KEEP_ENDED_MS), isNull(incidents.alert));
        await lockWrites(tx);
        if ((await tx.orm.delete(incidents).where(expired)).rowCount) tx.announce(TOPIC);
      }),
  };
}

function hasId(ids: readonly string[]): SQL {
  return sql`${incidents.id} = any(${sql.param(ids)})`;
}

function recordsById(rows: (typeof incidents.$inferSelect)[]): Map<string, IncidentRecord> {
  return new Map(rows.map(({ stamp, ...incident }) => [incident.id, incident]));
}

function differs(incident: IncidentRecord, known: KnownIncidents): boolean {
  return !isDeepStrictEqual(incident, known.get(incident.id));
}
