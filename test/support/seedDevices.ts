import { Client } from 'pg';

export interface Crowd {
  count: number;
  lineIds: readonly string[];
}

/** The credential of the seeded device with this number. They count from 1. */
export function seededInstallId(number: number): string {
  return `00000000-0000-4000-8000-${String(number).padStart(12, '0')}`;
}

/** The number of the seeded device that has this channel. */
export function seededNumberOf(channelId: string): number {
  return Number(channelId.slice(33));
}

// One device in five reads English.
const INSERT = `
  insert into devices (install_hash, push_channel_id, language, last_seen_at, line_ids)
  select
    translate(encode(sha256(('00000000-0000-4000-8000-' || lpad(n::text, 12, '0'))::bytea), 'base64'), '+/=', '-_'),
    md5(n::text) || '-' || n,
    case when n % 5 = 0 then 'en' else 'ja' end,
    now(),
    $3
  from generate_series($1::int, $2) n`;

/** Fills a migrated database with subscribed devices, crowd after crowd, far faster than the API could. */
export async function seedDevices(databaseUrl: string, crowds: readonly Crowd[]): Promise<void> {
  const client = new Client(databaseUrl);
  await client.connect();
  try {
    let seeded = 0;
    for (const { count, lineIds } of crowds)
      await client.query(INSERT, [seeded + 1, (seeded += count), lineIds]);
    await client.query('vacuum analyze devices');
  } finally {
    await client.end();
  }
}
