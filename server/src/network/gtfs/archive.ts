import path from 'node:path';
import { sumOf } from '../collections';
import { messageOf, NetworkError } from '../problems';
import { LINE_TOO_LONG, MAX_LINE_BYTES, MAX_UNPACKED_BYTES, TOO_LARGE } from './limits';
import { listZip, unpack, type FileEntry } from './zip';

export const LINE_FEED = 10;
export const CARRIAGE_RETURN = 13;
/** Text of this size is short-lived enough for the cheap kind of garbage collection. */
const BLOCK_BYTES = 2 ** 15;

/** The tables of a GTFS zip, by their usual names such as `stops.txt`. */
export interface Archive {
  /** A table's name in messages. */
  fileOf(table: string): string;
  /** Unpacked, in bytes; 0 if the table is absent. */
  sizeOf(table: string): number;
  /** The table's bytes, in pieces that each end with a line. */
  blocksOf(table: string): AsyncGenerator<Buffer>;
}

function asNetworkError(error: unknown, file: string): NetworkError {
  if (error instanceof NetworkError) return error;
  return new NetworkError(file, `it can't be read as a zip (${messageOf(error)})`);
}

/** Some Windows tools write backslashes. */
function pathOf(entry: FileEntry): string {
  return entry.filename.replaceAll('\\', '/');
}

function tableNameOf(entry: FileEntry): string {
  return path.posix.basename(pathOf(entry).toLowerCase()).replace(/(\.txt)?\.(csv|tsv|txt)$/, '.txt');
}

/** The tables are those beside stop_times.txt, in whichever folder that is. */
function findTables(entries: readonly FileEntry[], file: string): Map<string, FileEntry> {
  const folderOf = (entry: FileEntry): string => path.posix.dirname(pathOf(entry));
  const folders = [...new Set(entries.filter((one) => tableNameOf(one) === 'stop_times.txt').map(folderOf))];
  if (folders.length === 0) throw new NetworkError(file, 'it has no stop_times.txt, which GTFS requires');
  const folder = folders.includes('.') ? '.' : folders[0];
  if (folder !== '.' && folders.length > 1) {
    throw new NetworkError(file, `it holds a feed in each of ${folders.join(' and ')}; zip them one by one`);
  }

  const tables = new Map<string, FileEntry>();
  for (const entry of entries.filter((one) => folderOf(one) === folder)) {
    const table = tableNameOf(entry);
    if (!tables.has(table) || entry.filename.endsWith(table)) tables.set(table, entry);
  }
  return tables;
}

async function* readBlocks(entry: FileEntry | undefined, file: string): AsyncGenerator<Buffer> {
  if (!entry) return;
  let rest: Buffer = Buffer.alloc(0);
  try {
    for await (const piece of unpack(entry)) {
      for (let start = 0; start < piece.length; start += BLOCK_BYTES) {
        const bytes = Buffer.concat([rest, piece.subarray(start, start + BLOCK_BYTES)]);
        // A carriage return at the very end may be half of a CRLF.
        const end = bytes.lastIndexOf(LINE_FEED) + 1 || bytes.lastIndexOf(CARRIAGE_RETURN, -2) + 1;
        rest = bytes.subarray(end);
        if (rest.length > MAX_LINE_BYTES) throw new NetworkError(file, LINE_TOO_LONG);
        if (end > 0) yield bytes.subarray(0, end);
      }
    }
  } catch (error) {
    throw asNetworkError(error, file);
  }
  if (rest.length > 0) yield Buffer.concat([rest, Buffer.of(LINE_FEED)]);
}

export async function openArchive(dir: string, file: string): Promise<Archive> {
  const entries = await listZip(path.join(dir, file)).catch((error) => {
    throw asNetworkError(error, file);
  });
  const unpackedBytes = sumOf(entries, (entry) => entry.uncompressedSize);
  if (unpackedBytes > MAX_UNPACKED_BYTES) throw new NetworkError(file, TOO_LARGE);

  const tables = findTables(entries, file);
  const fileOf = (table: string): string => `${file}/${tables.get(table)?.filename ?? table}`;
  return {
    fileOf,
    sizeOf: (table) => tables.get(table)?.uncompressedSize ?? 0,
    blocksOf: (table) => readBlocks(tables.get(table), fileOf(table)),
  };
}
