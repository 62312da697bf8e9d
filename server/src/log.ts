import { pino, type DestinationStream, type Logger } from 'pino';
import { codeOf, withoutQuery } from './db';

/** A database error's other fields may quote a row, and so a channel id. */
function describeError(thrown: unknown): object {
  const error = withoutQuery(thrown);
  if (!(error instanceof Error)) return { message: String(error) };
  return { type: error.name, code: codeOf(error) || undefined, message: error.message, stack: error.stack };
}

/** JSON lines that hold no rider's address, query or identifier. */
export function createLog(level: string, destination?: DestinationStream): Logger {
  return pino(
    {
      level,
      timestamp: pino.stdTimeFunctions.isoTime,
      formatters: { level: (label) => ({ level: label }) },
      serializers: { err: describeError },
    },
    destination,
  );
}
