import type { Transaction } from './types';

const KEY = `hashtext('noriba writes')`;

/**
 * The one lock of every transaction that may log a notice. It is held until the commit, so notice ids commit
 * in order and no cursor passes one that is still to come. Take it first, so that no two writers deadlock.
 */
export async function lockWrites(tx: Transaction): Promise<void> {
  await tx.client.query(`select pg_advisory_xact_lock(${KEY})`);
}

/** Keeps those writers out, but not others who share it. Such a transaction must log no notice. */
export async function shareWritesLock(tx: Transaction): Promise<void> {
  await tx.client.query(`select pg_advisory_xact_lock_shared(${KEY})`);
}
