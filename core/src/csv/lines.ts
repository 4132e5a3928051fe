import Papa from 'papaparse';

export interface SplitRow {
  /** Where the row starts in the file, counting from 1. */
  line: number;
  cells: string[];
  /** The offset of the next row in the text. */
  end: number;
}

/** Also the longest row that may hold quotes. */
const SLICE_LENGTH = 32_768;

const countLines = (cells: readonly string[]): number =>
  cells.reduce((lines, cell) => (cell.includes('\n') ? lines + cell.split('\n').length - 1 : lines), 1);

/** The whole rows at the start of a slice, up to the first whose quotes do not pair up. */
const wholeRows = (slice: string, delimiter: string, isLast: boolean): Omit<SplitRow, 'line'>[] => {
  const rows: Omit<SplitRow, 'line'>[] = [];
  Papa.parse<string[]>(slice, {
    delimiter,
    newline: '\n',
    step: ({ data, errors, meta }, parser) => {
      if (errors.length > 0 || (!isLast && meta.cursor >= slice.length)) {
        parser.abort();
      } else {
        rows.push({ cells: data, end: Math.min(meta.cursor, slice.length) });
      }
    },
  });
  return rows;
};

/** Splits a slice at a time, so that a long file is never held as cells all at once. Lines must end in `\n`. */
export function* splitRows(text: string, delimiter: string, start = 0, firstLine = 1): Generator<SplitRow> {
  let [offset, line] = [start, firstLine];
  while (offset < text.length) {
    const from = offset;
    const rows = wholeRows(text.slice(from, from + SLICE_LENGTH), delimiter, from + SLICE_LENGTH >= text.length);
    if (rows.length === 0) {
      // A stray quote would swallow the rows after it, so its line is split as it stands.
      const lineEnd = text.indexOf('\n', from);
      const plain = text.slice(from, lineEnd === -1 ? text.length : lineEnd);
      rows.push({ cells: plain.split(delimiter, SLICE_LENGTH), end: plain.length + 1 });
    }
    for (const { cells, end } of rows) {
      offset = from + end;
      yield { line, cells, end: offset };
      line += countLines(cells);
    }
  }
}
