import { maxBy } from '../collections';
import { NetworkError, placeOf, quoted, type SetAsideList } from '../problems';
import type { Archive } from './archive';
import { createRowSplitter, LINE_END, type RowSplitter } from './rows';
import { ValueError } from './values';

const SEPARATORS = [',', ';', '\t', '|'];
const MAX_LINES_ABOVE_HEADER = 50;
const utf8 = new TextDecoder('utf-8', { fatal: true });

export interface FeedSource {
  archive: Archive;
  setAside: SetAsideList;
  onProgress(message: string): void;
}

export interface TableSpec {
  name: string;
  /** Columns that the table must have. A row that leaves one empty is set aside. */
  required: readonly string[];
  optional: readonly string[];
  /** Those of `optional` that the header must have, though a row may leave them empty. */
  expected?: readonly string[];
}

/** A row's trimmed values: those of `required`, then those of `optional`. The array is reused. */
export type RowHandler = (values: readonly string[], line: number) => void;

export interface Table {
  file: string;
  read(onRow: RowHandler): Promise<void>;
  setAside(line: number, cause: string, value: string): void;
}

interface Header {
  separator: string;
  columns: string[];
}

function decode(block: Buffer, file: string, firstLine: number): string {
  try {
    // Fixed-width exports pad with NUL, which PostgreSQL can't store.
    return utf8.decode(block).replaceAll('\0', '');
  } catch {
    const linesBefore = block.toString().split('\uFFFD')[0].split(LINE_END).length - 1;
    const cause = 'the file is not UTF-8, which GTFS requires; save it as UTF-8';
    throw new NetworkError(placeOf(file, firstLine + linesBefore), cause);
  }
}

/** So that `Stop ID` and `stopId` are `stop_id`. */
function columnKey(name: string): string {
  return name.toLowerCase().replace(/[^\p{L}\d]/gu, '');
}

/** `null` for a line that names too few of the table's columns to be its header, such as a title. */
function asHeader(line: string, wanted: readonly string[]): Header | null {
  const countKnown = ({ columns }: Header): number => wanted.filter((key) => columns.includes(key)).length;
  const readings = SEPARATORS.map((separator) => ({
    separator,
    columns: line.split(separator).map(columnKey),
  }));
  const header = maxBy(readings, countKnown);
  return countKnown(header) >= 2 ? header : null;
}

/** As `trim`, but quicker for the great many values that begin and end with a visible ASCII character. */
function trimmed(cell: string): string {
  if (cell.length === 0) return cell;
  const first = cell.charCodeAt(0);
  const last = cell.charCodeAt(cell.length - 1);
  return first > 32 && first < 127 && last > 32 && last < 127 ? cell : cell.trim();
}

function rowReader(table: Table, spec: TableSpec, header: Header, onRow: RowHandler): RowHandler {
  const places = [...spec.required, ...spec.optional].map((name) => header.columns.indexOf(columnKey(name)));
  const values = places.map(() => '');
  const requiredCount = spec.required.length;
  return (cells, line) => {
    let missing = -1;
    for (let column = places.length - 1; column >= 0; column--) {
      if (places[column] < 0) continue;
      const value = (values[column] = trimmed(cells[places[column]]));
      if (value.length === 0 && column < requiredCount) missing = column;
    }
    if (missing >= 0) {
      const first = cells.find((cell) => cell.trim());
      if (first) table.setAside(line, `the row has no ${spec.required[missing]}`, first.trim());
      return;
    }
    try {
      onRow(values, line);
    } catch (error) {
      if (!(error instanceof ValueError)) throw error;
      const repeatsHeader = cells.every((cell, column) => columnKey(cell) === header.columns[column]);
      if (!repeatsHeader) throw new NetworkError(placeOf(table.file, line), error.message);
    }
  };
}

function checkColumns(spec: TableSpec, { columns }: Header, place: string): void {
  for (const name of [...spec.required, ...spec.optional]) {
    const count = columns.filter((key) => key === columnKey(name)).length;
    if (count > 1) throw new NetworkError(place, `the header has the column ${quoted(name)} twice`);
    if (count === 0 && (spec.required.includes(name) || spec.expected?.includes(name))) {
      throw new NetworkError(place, `the header lacks the column ${quoted(name)}`);
    }
  }
}

async function readRows(archive: Archive, table: Table, spec: TableSpec, onRow: RowHandler): Promise<void> {
  const { file } = table;
  const wanted = [...spec.required, ...spec.optional].map(columnKey);
  let splitter: RowSplitter | undefined;
  let headerLine = 0;
  let linesAbove = 0;

  for await (const block of archive.blocksOf(spec.name)) {
    let text = decode(block, file, splitter?.nextLine() ?? headerLine + 1);
    while (!splitter && text && linesAbove <= MAX_LINES_ABOVE_HEADER) {
      const [line] = text.split(LINE_END, 1);
      text = text.slice(line.length + (text.startsWith('\r\n', line.length) ? 2 : 1));
      headerLine += 1;
      if (!line.trim()) continue;
      linesAbove += 1;
      const header = asHeader(line, wanted);
      if (!header) continue;
      checkColumns(spec, header, placeOf(file, headerLine));
      const layout = { file, separator: header.separator, width: header.columns.length, headerLine };
      splitter = createRowSplitter(layout, rowReader(table, spec, header, onRow));
    }
    if (splitter) splitter.push(text);
    else if (linesAbove > MAX_LINES_ABOVE_HEADER) break;
  }

  if (splitter) splitter.end();
  else if (linesAbove > 0) {
    const cause = `no header was found; the first line should name the columns, such as ${spec.required.join(',')}`;
    throw new NetworkError(placeOf(file, 1), cause);
  }
}

/** An absent table has no rows. */
export function openTable(source: FeedSource, spec: TableSpec): Table {
  const file = source.archive.fileOf(spec.name);
  const table: Table = {
    file,
    setAside: (line, cause, value) => source.setAside.add(file, line, cause, value),
    async read(onRow): Promise<void> {
      if (source.archive.sizeOf(spec.name) === 0) return;
      source.onProgress(`Reading ${file}`);
      await readRows(source.archive, table, spec, onRow);
    },
  };
  return table;
}
