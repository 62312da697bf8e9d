import { inEachLanguage, type Language } from '@noriba/contract';
import type { Database } from '../db';
import { isFor, type Recipient } from './audience';
import type { Entry } from './entry';

/** Which devices to consider: these, or those whose keys lie in a range. */
export type Among = number[] | { first: number; last: number };

interface Addresses {
  device_id: number;
  push_channel_id: string;
}

interface Group<Address> extends Omit<Recipient, 'lineIds'> {
  language: Language;
  addresses: Address[];
}

/**
 * The addresses of the devices that a notice is for, by language. PostgreSQL picks out the followers of its
 * lines and gathers those that are alike, so a million devices cost the audience rule only a few calls.
 */
export async function recipientsOf<Column extends keyof Addresses>(
  db: Database,
  entry: Entry,
  among: Among,
  address: Column,
): Promise<Record<Language, Addresses[Column][]>> {
  const [isAmong, ...bounds] = Array.isArray(among)
    ? ['= any($3)', `{${among.join()}}`]
    : ['between $3 and $4', among.first, among.last];
  const { rows } = await db.pool.query<Group<Addresses[Column]>>(
    `select language, quiet_start as "quietStart", quiet_end as "quietEnd",
       min(device_id) as "deviceId", json_agg(${address}) as addresses
     from subscription_periods
     where device_id ${isAmong} and after_notice < $1 and through_notice >= $1
       and (line_ids && $2 or $2 is null) and ${address} is not null
     group by 1, 2, 3`,
    [entry.id, entry.lineIds, ...bounds],
  );
  const groups = rows.filter((group) => isFor(entry, { ...group, lineIds: entry.lineIds ?? [] }));
  const nobody: Addresses[Column][] = [];
  return inEachLanguage((language) =>
    nobody.concat(...groups.filter((group) => group.language === language).map((group) => group.addresses)),
  );
}
