import { strToU8, zipSync } from 'fflate';

export type Row = Record<string, string | number | null>;

function toCsv(rows: Row[]): string {
  const columns = Object.keys(rows[0]);
  const cell = (value: Row[string]): string => {
    const text = String(value ?? '');
    return /[",\n]/.test(text) ? `"${text.replaceAll('"', '""')}"` : text;
  };
  return [columns, ...rows.map((row) => columns.map((column) => cell(row[column])))]
    .map((cells) => `${cells.join(',')}\n`)
    .join('');
}

/** A table's first row gives its columns. An empty table is left out. */
export function zipTables(tables: Record<string, Row[]>): Uint8Array {
  const files = Object.entries(tables)
    .filter(([, rows]) => rows.length > 0)
    .map(([name, rows]) => [`${name}.txt`, strToU8(toCsv(rows))]);
  // A zip holds wall-clock times, so only a local date gives the same bytes in every zone.
  return zipSync(Object.fromEntries(files), { mtime: new Date(2026, 0, 1, 12) });
}
