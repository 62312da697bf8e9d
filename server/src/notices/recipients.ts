import { inEachLanguage, type Language } from '@noriba/contract';
import type { Database } from '../db';
import { isFor, type Recipient } from './audience';
import type { Entry } from './entry';

/** Which devices to consider: these, or those whose keys lie in a range. */
export type Among = number[] | { first: number; last: number };

interface Group extends Omit<Recipient, 'lineIds'> {
  language: Language;
  /** Newline-separated, which is cheaper to serialize and parse than rows or JSON. */
  addresses: string;
}

/**
 * The addresses of the devices that a notice is for, by language. PostgreSQL picks out the followers of its
 * lines and gathers those that are alike, so a million devices cost the audience rule only a few calls.
 */
export async function findRecipients(
  db: Database,
  entry: Entry,
  among: Among,
  address: 'device_id' | 'push_channel_id',
): Promise<Record<Language, string[]>> {
  const [isAmong, ...bounds] = Array.isArray(among)
    ? ['= any($3)', `{${among.join()}}`]
    : ['between $3 and $4', among.first, among.last];
  const { rows } = await db.pool.query<Group>(
    `select language, quiet_start as "quietStart", quiet_end as "quietEnd",
       min(device_id) as "deviceId", string_agg(${address}::text, chr(10)) as addresses
     from subscription_periods
     where device_id ${isAmong} and after_notice < $1 and through_notice >= $1
       and (line_ids && $2 or $2 is null) and ${address} is not null
     group by 1, 2, 3`,
    [entry.id, entry.lineIds, ...bounds],
  );
  const groups = rows.filter((group) => isFor(entry, { ...group, lineIds: entry.lineIds ?? [] }));
  return inEachLanguage((language) => {
    const lists = groups.filter((group) => group.language === language).map((group) => group.addresses);
    return lists.length > 0 ? lists.join('\n').split('\n') : [];
  });
}
