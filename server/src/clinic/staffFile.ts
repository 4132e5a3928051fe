import { readTable, type ColumnNames, type Table, type TableRow } from '@protocol/core/csv';
import { HttpError } from '../http/httpError';

export const refusal = (message: string): HttpError => new HttpError(400, message);

/** Runs `work`, and puts `place` before the message of any refusal. */
export const at = <T>(place: string | undefined, work: () => T): T => {
  try {
    return work();
  } catch (error) {
    throw place && error instanceof HttpError ? refusal(`${place}: ${error.message}`) : error;
  }
};

/** The rows of a spreadsheet that staff saved. `needed` is the column that it must have. */
export const readStaffFile = <Column extends string>(
  text: string,
  columns: ColumnNames<Column>,
  needed: { column: NoInfer<Column>; heading: string; mostRows: number },
): { table: Table<Column>; rows: TableRow<Column>[] } => {
  const table = readTable(text, columns);
  if (!table.has(needed.column)) {
    throw refusal(`The file has no ${needed.heading} column. Save it as "CSV UTF-8", with a row of headings`);
  }
  const rows: TableRow<Column>[] = [];
  for (const row of table.rows()) {
    // A row of dashes or other marks is decoration.
    if (!row.cells.some((cell) => /[\p{L}\p{N}]/u.test(cell))) {
      continue;
    }
    if (row.hasExtraCells) {
      throw refusal(
        `Line ${row.line}: There are more cells than headings. Put quotes around a cell that holds a comma`,
      );
    }
    if (row.cells.some((cell) => cell.includes('\uFFFD'))) {
      throw refusal(`Line ${row.line}: Some letters cannot be read. Save the file as "CSV UTF-8"`);
    }
    if (rows.push(row) > needed.mostRows) {
      throw refusal(`A file has at most ${needed.mostRows.toLocaleString('en-US')} rows`);
    }
  }
  if (rows.length === 0) {
    throw refusal('The file has no rows below its headings');
  }
  return { table, rows };
};
