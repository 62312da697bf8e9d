import { DrizzleQueryError } from 'drizzle-orm';

/** Socket errors, then SQLSTATEs: connection, standby, rollback, resources, operator intervention. */
const PASSING_CODE = /^(ECONN\w+|EPIPE|ETIMEDOUT|E\w+UNREACH|ENOTFOUND|EAI_AGAIN|25006|(08|40|53|57)\w{3})$/;
/** The driver gives its own connection errors no code. */
const PASSING_MESSAGE =
  /^(Connection terminated|timeout exceeded when trying|Query read timeout)|not queryable$/;

/** The driver's own error. Drizzle wraps it in one whose message lists the query's parameters. */
export function withoutQuery(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error;
}

export function codeOf(error: unknown): string {
  const cause = withoutQuery(error);
  return cause instanceof Error && 'code' in cause ? String(cause.code) : '';
}

/** Whether the same call may well succeed later. */
export function isDatabaseAway(error: unknown): boolean {
  const cause = withoutQuery(error);
  if (!(cause instanceof Error)) return false;
  const couldNotConnect = 'syscall' in cause && cause.syscall === 'connect';
  return couldNotConnect || PASSING_CODE.test(codeOf(cause)) || PASSING_MESSAGE.test(cause.message);
}

/** The database could not be reached or migrated at start. */
export class DatabaseSetupError extends Error {
  constructor(error: unknown) {
    const cause = withoutQuery(error);
    const reason = (cause instanceof Error && cause.message) || codeOf(cause);
    super(`The database in DATABASE_URL can't be used: ${reason}.`, { cause });
  }
}
