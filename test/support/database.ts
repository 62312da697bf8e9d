import { randomBytes } from 'node:crypto';
import { findPostgres } from '../../dev/postgres';

/** An empty database of the caller's own. */
export async function createTestDatabase(): Promise<{ url: string; drop(): Promise<void> }> {
  const postgres = findPostgres();
  const name = `noriba_test_${randomBytes(6).toString('hex')}`;
  return { url: await postgres.ensureDatabase(name), drop: () => postgres.dropDatabase(name) };
}
