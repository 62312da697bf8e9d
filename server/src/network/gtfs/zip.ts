import { closeSync, openSync, readSync, statSync } from 'node:fs';
import { PassThrough, Writable } from 'node:stream';
import { crc32, createInflateRaw } from 'node:zlib';
import { Reader, ZipReader, type FileEntry } from '@zip.js/zip.js';

export type { FileEntry };

const DEFLATE = 8;
/** Large, so that zlib's thread unpacks the next piece while this one is parsed. */
const UNPACKED_PIECE_BYTES = 2 ** 19;

/** Reads the parts of a zip that are asked for, so that a large one is never in memory as a whole. */
class FileReader extends Reader<string> {
  constructor(private readonly file: string) {
    super(file);
    this.size = statSync(file).size;
  }

  override async readUint8Array(position: number, length: number): Promise<Uint8Array> {
    const bytes = new Uint8Array(Math.max(0, Math.min(length, this.size - position)));
    const descriptor = openSync(this.file, 'r');
    try {
      return bytes.subarray(0, readSync(descriptor, bytes, { position }));
    } finally {
      closeSync(descriptor);
    }
  }
}

export async function listZip(file: string): Promise<FileEntry[]> {
  const entries = await new ZipReader(new FileReader(file), { useWebWorkers: false }).getEntries();
  return entries.filter((entry) => !entry.directory);
}

/** An entry's bytes. It fails as soon as there are more than the zip declares, on which the limits rest. */
export async function* unpack(entry: FileEntry): AsyncGenerator<Buffer> {
  const passThrough = entry.compressionMethod === DEFLATE && !entry.encrypted;
  const output = passThrough ? createInflateRaw({ chunkSize: UNPACKED_PIECE_BYTES }) : new PassThrough();
  entry.getData(Writable.toWeb(output), { passThrough }).catch((error) => output.destroy(error));

  let size = 0;
  let checksum = 0;
  for await (const bytes of output as AsyncIterable<Buffer>) {
    size += bytes.length;
    if (size > entry.uncompressedSize) throw new Error('it is larger than the zip says');
    checksum = crc32(bytes, checksum);
    yield bytes;
  }
  if (checksum !== entry.crc32) throw new Error('its checksum is wrong');
}
