import { on } from 'node:events';
import path from 'node:path';
import type { Readable } from 'node:stream';
import { promisify } from 'node:util';
import { crc32 } from 'node:zlib';
import { open, type Entry, type Options, type ZipFile } from 'yauzl';
import { messageOf, NetworkError } from '../problems';
import { LINE_TOO_LONG, MAX_LINE_BYTES, MAX_UNPACKED_BYTES, TOO_LARGE } from './limits';

export const LINE_FEED = 10;
export const CARRIAGE_RETURN = 13;

/** The tables of a GTFS zip, by their usual names such as `stops.txt`. */
export interface Archive {
  /** A table's name in messages. */
  fileOf(table: string): string;
  /** Unpacked, in bytes; 0 if the table is absent. */
  sizeOf(table: string): number;
  /** The table's bytes, in pieces that each end with a line. */
  blocksOf(table: string): AsyncGenerator<Buffer>;
  close(): void;
}

function asNetworkError(error: unknown, file: string): NetworkError {
  if (error instanceof NetworkError) return error;
  return new NetworkError(file, `it can't be read as a zip (${messageOf(error)})`);
}

function tableNameOf(entry: Entry): string {
  return path.posix.basename(entry.fileName.toLowerCase()).replace(/(\.txt)?\.(csv|tsv|txt)$/, '.txt');
}

/** The tables are those beside stop_times.txt, in whichever folder that is. */
async function listTables(zip: ZipFile, file: string): Promise<Map<string, Entry>> {
  const entries: Entry[] = [];
  let unpacked = 0;
  const listing = on(zip, 'entry', { close: ['end'] }) as AsyncIterable<[Entry]>;
  zip.readEntry();
  for await (const [entry] of listing) {
    unpacked += entry.uncompressedSize;
    if (unpacked > MAX_UNPACKED_BYTES) throw new NetworkError(file, TOO_LARGE);
    entries.push(entry);
    zip.readEntry();
  }

  const folderOf = (entry: Entry): string => path.posix.dirname(entry.fileName);
  const folders = [...new Set(entries.filter((one) => tableNameOf(one) === 'stop_times.txt').map(folderOf))];
  if (folders.length === 0) throw new NetworkError(file, 'it has no stop_times.txt, which GTFS requires');
  const folder = folders.includes('.') ? '.' : folders[0];
  if (folder !== '.' && folders.length > 1) {
    throw new NetworkError(file, `it holds a feed in each of ${folders.join(' and ')}; zip them one by one`);
  }

  const tables = new Map<string, Entry>();
  for (const entry of entries.filter((one) => folderOf(one) === folder)) {
    const table = tableNameOf(entry);
    if (!tables.has(table) || entry.fileName.endsWith(table)) tables.set(table, entry);
  }
  return tables;
}

async function* readBlocks(zip: ZipFile, entry: Entry | undefined, file: string): AsyncGenerator<Buffer> {
  if (!entry) return;
  let rest: Buffer = Buffer.alloc(0);
  let checksum = 0;
  try {
    const stream = await promisify<Entry, Readable>(zip.openReadStream.bind(zip))(entry);
    for await (const chunk of stream as AsyncIterable<Buffer>) {
      checksum = crc32(chunk, checksum);
      const bytes = Buffer.concat([rest, chunk]);
      // A carriage return at the very end may be half of a CRLF.
      const end = bytes.lastIndexOf(LINE_FEED) + 1 || bytes.lastIndexOf(CARRIAGE_RETURN, -2) + 1;
      rest = bytes.subarray(end);
      if (rest.length > MAX_LINE_BYTES) throw new NetworkError(file, LINE_TOO_LONG);
      if (end > 0) yield bytes.subarray(0, end);
    }
  } catch (error) {
    throw asNetworkError(error, file);
  }
  if (checksum !== entry.crc32) throw new NetworkError(file, 'it is damaged: its checksum is wrong');
  if (rest.length > 0) yield Buffer.concat([rest, Buffer.of(LINE_FEED)]);
}

export async function openArchive(dir: string, file: string): Promise<Archive> {
  let opened: ZipFile | undefined;
  try {
    const options = { lazyEntries: true, autoClose: false };
    const zip = (opened = await promisify<string, Options, ZipFile>(open)(path.join(dir, file), options));
    const tables = await listTables(zip, file);
    const fileOf = (table: string): string => `${file}/${tables.get(table)?.fileName ?? table}`;
    return {
      fileOf,
      sizeOf: (table) => tables.get(table)?.uncompressedSize ?? 0,
      blocksOf: (table) => readBlocks(zip, tables.get(table), fileOf(table)),
      close: () => zip.close(),
    };
  } catch (error) {
    opened?.close();
    throw asNetworkError(error, file);
  }
}
