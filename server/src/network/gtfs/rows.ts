import { dsvFormat } from 'd3-dsv';
import { NetworkError, placeOf } from '../problems';
import { MAX_LINE_BYTES } from './limits';

export const LINE_END = /\r\n?|\n/;
/** Put after the text as a line of its own. If the parser doesn't find it so, a quotation is still open. */
const END_MARK = '.';

export interface RowLayout {
  file: string;
  separator: string;
  width: number;
  headerLine: number;
}

export interface RowSplitter {
  nextLine(): number;
  /** Takes whole lines. */
  push(text: string): void;
  end(): void;
}

/** Drops the padding around quoted values, and keeps the marks of one like `"Old" Town` as its text. */
function tidyQuotes(text: string, separator: string): string {
  if (!/ "|" /.test(text)) return text;
  const start = `(?<=^|[${separator}\r\n])`;
  const quotedValue = new RegExp(`${start} *("[^"]*(?:""[^"]*)*")([^${separator}\r\n]*)`, 'g');
  return text.replace(quotedValue, (_, value: string, after: string) =>
    after.trim() ? `"${(value + after).replaceAll('"', '""')}"` : value,
  );
}

/** Splits the lines below a header into rows of at least `width` cells, and counts the lines. */
export function createRowSplitter(
  { file, separator, width, headerLine }: RowLayout,
  onRow: (cells: string[], line: number) => void,
): RowSplitter {
  const format = dsvFormat(separator);
  let line = headerLine + 1;
  let unfinished = '';

  const unclosedQuote = (): NetworkError =>
    new NetworkError(placeOf(file, line), 'a quotation mark opens a value and does not close it');

  function takeRow(cells: string[]): undefined {
    while (cells.length < width) cells.push('');
    if (cells.length > width && cells.slice(width).some((cell) => cell.trim())) {
      const advice = `put a value that holds ${JSON.stringify(separator)} in quotation marks`;
      throw new NetworkError(placeOf(file, line), `the row has more values than the header; ${advice}`);
    }
    onRow(cells, line++);
  }

  function takeQuotedRow(cells: string[]): void {
    let breaks = 0;
    for (let column = 0; column < cells.length; column++) {
      if (!LINE_END.test(cells[column])) continue;
      const pieces = cells[column].split(LINE_END);
      const holdsRows = pieces.slice(1, -1).some((piece) => piece.split(separator).length === width);
      if (holdsRows || cells.length !== width) throw unclosedQuote();
      cells[column] = pieces.join(' ');
      breaks += pieces.length - 1;
    }
    takeRow(cells);
    line += breaks;
  }

  function takeQuoted(text: string, isLast: boolean): void {
    const rows = format.parseRows(tidyQuotes(text, separator) + END_MARK);
    const isClosed = rows.pop()?.join(separator) === END_MARK;
    unfinished = isClosed ? '' : text;
    if (!isClosed && !isLast && text.length <= MAX_LINE_BYTES) return;
    rows.forEach(takeQuotedRow);
    if (!isClosed) throw unclosedQuote();
  }

  return {
    nextLine: () => line,
    push(text): void {
      if (unfinished || text.includes('"')) takeQuoted(unfinished + text, false);
      else if (!text.trim()) line += text.split(LINE_END).length - 1;
      else format.parseRows(text, takeRow);
    },
    end(): void {
      if (unfinished) takeQuoted(unfinished, true);
    },
  };
}
