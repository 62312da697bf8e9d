import { DAY_MS, SECOND_MS } from '@noriba/contract';
import type { transit_realtime } from 'gtfs-realtime-bindings';
import type { Day, Instant } from '../../network';

/** A decoded message inherits a default for each field that was left out, and a delay of 0 is not "unknown". */
export function given<Message extends object, Field extends keyof Message>(
  message: Message | null | undefined,
  field: Field,
): NonNullable<Message[Field]> | null {
  return message && Object.hasOwn(message, field) ? (message[field] ?? null) : null;
}

export function instantOfField(seconds: transit_realtime.ITripUpdate['timestamp']): Instant | null {
  const value = typeof seconds === 'number' ? seconds : (seconds?.toNumber() ?? 0);
  return value > 0 ? value * SECOND_MS : null;
}

export function dayOfField(date: string | null | undefined): Day | null {
  const parts = /^(\d{4})-?(0[1-9]|1[0-2])-?(0[1-9]|[12]\d|3[01])$/.exec(date?.trim() ?? '');
  return parts && Date.UTC(Number(parts[1]), Number(parts[2]) - 1, Number(parts[3])) / DAY_MS;
}

export function secondsOfField(time: string | null | undefined): number | null {
  const parts = /^(\d{1,2}):(\d\d)(?::(\d\d))?$/.exec(time?.trim() ?? '');
  return parts && Number(parts[1]) * 3600 + Number(parts[2]) * 60 + Number(parts[3] ?? 0);
}

/** Where feeds put the train number. An entity id that merely counts the entities is none. */
export function trainNumbersOf(entity: transit_realtime.IFeedEntity, index: number): string[] {
  const counts = entity.id === String(index) || entity.id === String(index + 1);
  return [
    entity.tripUpdate?.tripProperties?.tripShortName,
    entity.tripUpdate?.vehicle?.label,
    entity.vehicle?.vehicle?.label,
    counts ? null : entity.id,
  ].filter((text): text is string => Boolean(text));
}
