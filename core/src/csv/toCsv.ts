import Papa from 'papaparse';

export type CsvCell = string | number | null | undefined;

export const CSV_MIME_TYPE = 'text/csv';

// Papa's own pattern misses text of several lines. Text that already looks escaped is escaped again, so it comes back whole.
const FORMULA = /^'*[=+\-@\t\r]/;

/** The byte order mark makes Excel read UTF-8. Text that a spreadsheet would run gets an apostrophe in front. */
export const toCsv = (rows: readonly (readonly CsvCell[])[]): string =>
  `\uFEFF${Papa.unparse(rows as CsvCell[][], { escapeFormulae: FORMULA, newline: '\r\n' })}\r\n`;

/** Takes off the apostrophe that `toCsv` added. */
export const unescapeFormula = (cell: string): string =>
  cell.startsWith("'") && FORMULA.test(cell) ? cell.slice(1) : cell;
