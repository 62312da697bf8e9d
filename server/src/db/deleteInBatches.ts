import { sql, type SQL } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import type { Database } from './types';

const BATCH_ROWS = 2000;

/** In short statements, so that a large purge neither times out nor holds its locks for long. */
export async function deleteInBatches(db: Database, table: PgTable, condition: SQL): Promise<void> {
  const batch = sql`select ctid from ${table} where ${condition} limit ${BATCH_ROWS}`;
  for (;;) {
    const { rowCount } = await db.orm.delete(table).where(sql`ctid = any(array(${batch})) and ${condition}`);
    if (rowCount !== BATCH_ROWS) return;
  }
}
