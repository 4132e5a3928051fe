import { dateOf } from '../calendar';
import { toCsv, type CsvCell } from '../csv';
import { newestFirst, shownLevel } from '../readings';
import type { Reading, Unit } from '../records';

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

const inUnit = (reading: Reading, unit?: Unit): Reading =>
  unit && reading.type === 'glucose' && reading.unit !== unit
    ? { ...reading, unit, value: reading.value && shownLevel(reading, unit) }
    : reading;

/** Oldest first. Without `glucoseUnit`, each value is in the unit that it was entered in. */
export const readingsToCsv = (readings: readonly Reading[], glucoseUnit?: Unit): string =>
  toCsv([
    HEADER,
    ...newestFirst(readings)
      .reverse()
      .map((reading) => rowOf(inUnit(reading, glucoseUnit))),
  ]);
