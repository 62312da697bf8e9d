import type { Transaction } from './types';

/**
 * The one lock of every transaction that may log a notice. It is held until the commit, so notice ids commit
 * in order and no cursor passes one that is still to come. Take it first, so that no two writers deadlock.
 */
export async function lockWrites(tx: Transaction): Promise<void> {
  await tx.client.query(`select pg_advisory_xact_lock(hashtext('noriba writes'))`);
}
