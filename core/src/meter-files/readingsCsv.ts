import { dateOf } from '../calendar';
import { toCsv, type CsvCell } from '../csv';
import { newestFirst } from '../readings';
import type { Reading } from '../records';

const HEADER = ['Date', 'Time', 'UTC offset', 'Type', 'Value', 'Unit', 'Context', 'Note', 'Source'];

const rowOf = ({ measuredAt, type, value, qualifier, unit, context, note, source }: Reading): CsvCell[] => [
  dateOf(measuredAt),
  measuredAt.slice(11, 19),
  // With UTC in front, a spreadsheet leaves the offset alone.
  `UTC${measuredAt.endsWith('Z') ? '+00:00' : measuredAt.slice(-6)}`,
  type,
  value ?? (qualifier === 'low' ? 'LO' : 'HI'),
  unit,
  context,
  note,
  source,
];

/** Oldest first, each value in the unit that it was entered in. */
export const readingsToCsv = (readings: readonly Reading[]): string =>
  toCsv([HEADER, ...newestFirst(readings).reverse().map(rowOf)]);
