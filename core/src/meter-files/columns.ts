import { plainName, readTable, readTimeSpelling, type Table } from '../csv';
import { MOST_FILE_COLUMNS } from '../records';
import { readCellDate } from './cellDates';
import type { ColumnRole, FileColumn, MeterFileAnswers } from './types';
import { DAY_PART, isAccuChek, NO_VALUE, remembering, roleOfHeading } from './vocabulary';

const ROWS_SAMPLED = 200;
const SAMPLES_SHOWN = 3;
const LONGEST_SAMPLE = 40;
const LONGEST_NAME = 80;

export interface Column extends FileColumn {
  place: number;
  /** The heading as `plainName` gives it. */
  words: string;
  /** A person said what it holds, where the heading did not. */
  isChosen: boolean;
  /** Whether any of its first values gives a time of day. */
  hasTimes: boolean;
  /** The kind of clock that they prove. */
  clock: 12 | 24 | undefined;
}

export interface SheetColumns {
  table: Table<string>;
  columns: Column[];
  /** The same for sheets with the same headings. Empty if there are none. */
  layout: string;
}

export const noteSample = ({ samples }: Pick<FileColumn, 'samples'>, cell: string | undefined): void => {
  if (cell && samples.length < SAMPLES_SHOWN && !samples.includes(cell.slice(0, LONGEST_SAMPLE))) {
    samples.push(cell.slice(0, LONGEST_SAMPLE));
  }
};

const isDate = (cell: string): boolean => Boolean(readCellDate(cell));
const isFullDate = (cell: string): boolean => readCellDate(cell)?.hasYear === true;
const isTime = (cell: string): boolean => Boolean(readTimeSpelling(cell));

/** A spreadsheet writes midnight after a date that has no time. */
const givesTime = (cell: string): boolean => {
  const { time, offset } = readCellDate(cell) ?? {};
  return time ? time !== '00:00:00' || offset !== undefined : isTime(cell);
};

const clockOf = (cells: readonly string[]): Column['clock'] => {
  if (cells.some((cell) => /\d\s?[ap]\.? ?m\b/i.test(cell))) {
    return 12;
  }
  return cells.some((cell) => /(^|[ T])(00|1[3-9]|2[0-3]):\d\d/.test(cell)) ? 24 : undefined;
};

const most = (cells: readonly string[], test: (cell: string) => boolean): boolean =>
  cells.filter(test).length > cells.length / 2;

/** A heading must also agree with the values under it: "Day" may hold weekdays, and "Time" whole dates. */
const certainRole = (words: string, cells: readonly string[], headings: readonly string[]): ColumnRole => {
  const role = roleOfHeading(words);
  if ((!role || role === 'time') && cells.length > 0 && cells.every((cell) => DAY_PART.test(cell))) {
    return 'dayPart';
  }
  if (role === 'date' && (words === 'day' || words === 'data') && !most(cells, isFullDate)) {
    return 'ignored';
  }
  if (role === 'time' && most(cells, isFullDate) && !headings.some((other) => roleOfHeading(other) === 'date')) {
    return 'date';
  }
  if (role === 'value' && !headings.some((other) => roleOfHeading(other) === 'kind')) {
    return isAccuChek(headings) ? 'glucose' : 'ignored';
  }
  return role ?? 'ignored';
};

const looksLikeOf = (cells: readonly string[]): FileColumn['looksLike'] => {
  // 5.10 could be a date, a time or a reading.
  const telling = (test: (cell: string) => boolean) => (cell: string) => !/^\d+[.,]\d+$/.test(cell) && test(cell);
  return most(cells, telling(isDate)) ? 'date' : most(cells, telling(isTime)) ? 'time' : undefined;
};

const uniqueNames = (titles: readonly string[]): string[] => {
  const counts = new Map<string, number>();
  return titles.map((title, place) => {
    const count = (counts.get(plainName(title)) ?? 0) + 1;
    counts.set(plainName(title), count);
    return !title ? `Column ${place + 1}` : count > 1 ? `${title} (${count})` : title;
  });
};

/** What the sheet's own headings make certain. `named` are headings that a person gave, which help to find their row. */
export const readColumns = (text: string, named: readonly string[]): SheetColumns => {
  const given = new Set(named.map(plainName));
  const table = readTable(
    text,
    remembering((words) => (given.has(words) ? words : roleOfHeading(words))),
    isFullDate,
  );
  const titles = table.headings.slice(0, MOST_FILE_COLUMNS).map(({ title }) => title.slice(0, LONGEST_NAME));
  const headings = titles.map(plainName);
  const rows: string[][] = [];
  for (const { cells } of table.rows()) {
    if (rows.push(cells) === ROWS_SAMPLED) {
      break;
    }
  }
  const columns = uniqueNames(titles).map((name, place): Column => {
    const cells = rows.map((row) => row[place] ?? '').filter((cell) => !NO_VALUE.test(cell));
    const words = headings[place] as string;
    const role = certainRole(words, cells, headings);
    const looksLike = role === 'ignored' ? looksLikeOf(cells) : undefined;
    const column = {
      name,
      role,
      samples: [],
      looksLike,
      place,
      words,
      isChosen: false,
      hasTimes: cells.some(givesTime),
      clock: clockOf(cells),
    };
    cells.forEach((cell) => noteSample(column, cell));
    return column;
  });
  return { table, columns, layout: headings.some(Boolean) ? headings.join('|') : '' };
};

export const withChoices = (columns: readonly Column[], choices: MeterFileAnswers['columns'] = {}): Column[] => {
  const roles = new Map(Object.entries(choices).map(([name, role]) => [plainName(name), role]));
  const given = new Set(roles.values());
  return columns.map((column) => {
    const role = roles.get(plainName(column.name)) ?? (given.has(column.role) ? 'ignored' : column.role);
    return { ...column, role, isChosen: role !== column.role };
  });
};

export const READING_ROLES: readonly ColumnRole[] = ['glucose', 'ketone', 'sensor', 'value'];

/** What must still be said before anything can be read. */
export const lackOf = (columns: readonly FileColumn[]): 'date' | 'reading' | undefined => {
  if (!columns.some(({ role }) => role === 'date')) {
    return 'date';
  }
  return columns.some(({ role }) => READING_ROLES.includes(role)) ? undefined : 'reading';
};
