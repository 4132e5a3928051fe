import { splitRows, type SplitRow } from './lines';
import { unescapeFormula } from './toCsv';

/**
 * For each column, the names that it goes by, written as `plainName` gives them. A string must match the whole name.
 * The first column that matches a heading takes it. Or a function from such a name to its column.
 */
export type ColumnNames<Column extends string> =
  Record<Column, readonly (string | RegExp)[]> | ((name: string) => Column | undefined);

export interface Heading<Column extends string> {
  /** As the file spells it. */
  title: string;
  /** Undefined for a heading that is not in the table of names. */
  column: Column | undefined;
}

export interface TableRow<Column extends string> {
  /** Where the row starts in the file, counting from 1. */
  line: number;
  /** Trimmed, in the order of the headings. */
  cells: string[];
  /** The cell under the column's first heading, or '' if there is none. */
  get: (column: Column) => string;
  /** There is text beyond the last heading, so the cells may have slipped, as after an unquoted comma. */
  hasExtraCells: boolean;
  /** The header stands just above it, for the first time or again. */
  isUnderHeader: boolean;
  /** How much of the file has been read, from 0 to 1. */
  progress: number;
}

export interface Table<Column extends string> {
  /** If no name is known, those of the row that looks most like a header, to show in a message. */
  headings: Heading<Column>[];
  separator: string | undefined;
  has: (column: Column) => boolean;
  /** Read as they are asked for. Empty rows, `#` comments and repeats of the header are left out. */
  rows: () => Generator<TableRow<Column>>;
}

const SEPARATORS = [',', ';', '\t', '|'];
const ROWS_SEARCHED_FOR_HEADER = 50;
const LONGEST_HEADING = 200;

/** Lower case, with no accents, and single spaces for punctuation: `Glycémie_(mg/dL)` gives `glycemie mg dl`. */
export const plainName = (text: string): string =>
  text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f\u200b]/g, '')
    .toLowerCase()
    .replace(/[\s_\-–./()[\]:,*?"']+/g, ' ')
    .trim();

const columnOf = <Column extends string>(title: string, names: ColumnNames<Column>): Column | undefined => {
  const name = plainName(title.slice(0, LONGEST_HEADING));
  if (typeof names === 'function') {
    return names(name);
  }
  return (Object.keys(names) as Column[]).find((column) =>
    names[column].some((known) => (typeof known === 'string' ? known === name : known.test(name))),
  );
};

interface Header<Column extends string> {
  separator: string;
  row: SplitRow;
  headings: Heading<Column>[];
  known: number;
  filled: number;
}

/** The row and separator that give the most known columns. Papa's own guess is misled by title rows and decimal commas. */
const findHeader = <Column extends string>(
  text: string,
  names: ColumnNames<Column>,
  leastKnown: number,
): Header<Column> | undefined => {
  const declared = /^"?sep=([^\n"])/i.exec(text)?.[1];
  let best: Header<Column> | undefined;
  for (const separator of new Set(declared ? [declared, ...SEPARATORS] : SEPARATORS)) {
    let searched = 0;
    for (const row of splitRows(text, separator)) {
      const headings = row.cells.map((cell) => ({ title: cell.trim(), column: columnOf(cell, names) }));
      const found = new Set(headings.flatMap(({ column }) => column ?? [])).size;
      const known = found < leastKnown ? 0 : found;
      const filled = headings.filter(({ title }) => title).length;
      if (!best || known > best.known || (known === 0 && best.known === 0 && filled > best.filled)) {
        best = { separator, row, headings, known, filled };
      }
      if (++searched === ROWS_SEARCHED_FOR_HEADER) {
        break;
      }
    }
  }
  return best;
};

/**
 * Reads a table as people and spreadsheets save one: any separator or line end, with title rows above the header.
 * With `isValue` the headings may be unknown or missing: if it holds for a cell of the likeliest header, there is none.
 */
export const readTable = <Column extends string>(
  fileText: string,
  names: ColumnNames<Column>,
  isValue?: (cell: string) => boolean,
): Table<Column> => {
  const text = fileText.replace(/\uFEFF/g, '').replace(/\r\r?\n|\r/g, '\n');
  // One known word may be a title or a value, where the true headings are in another language.
  const header = findHeader(text, names, isValue ? 2 : 1);
  const isBare = isValue && header?.known === 0 && header.headings.some(({ title }) => isValue(title));
  const headings = (header?.headings ?? []).map((heading) => (isBare ? { title: '', column: undefined } : heading));
  const places = new Map(headings.map(({ column }, place) => [column, place] as const).reverse());

  const isData = (cells: string[]): boolean => {
    const isAlone = cells.every((cell, place) => place === 0 || cell === '');
    const isComment = cells[0]?.startsWith('#') && (isAlone || cells.length < headings.length);
    return !(isAlone && !cells[0]) && !isComment;
  };
  const isHeader = (cells: string[]): boolean => headings.every(({ title }, place) => title === cells[place]);

  function* rows(): Generator<TableRow<Column>> {
    if (!header) {
      return;
    }
    const start = isBare ? 0 : header.row.end;
    let isUnderHeader = true;
    for (const row of splitRows(text, header.separator, start, text.slice(0, start).split('\n').length)) {
      const cells = row.cells.map((cell) => unescapeFormula(cell.trim()));
      if (isHeader(cells)) {
        isUnderHeader = true;
      } else if (isData(cells)) {
        yield {
          line: row.line,
          cells,
          get: (column) => cells[places.get(column) ?? -1] ?? '',
          hasExtraCells: cells.some((cell, place) => place >= headings.length && cell !== ''),
          isUnderHeader,
          progress: Math.min(1, row.end / text.length),
        };
        isUnderHeader = false;
      }
    }
  }

  return { headings, separator: header?.separator, has: (column) => places.has(column), rows };
};
