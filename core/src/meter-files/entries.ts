import { readDateSpelling, type SpelledDate, type Table, type TableRow } from '../csv';
import { parseTypedNumber } from '../readings';
import type { ReadingType, Unit } from '../records';
import type { FileReading, SkippedEntry, SkipReason } from './types';
import { contextIn, kindIn, NO_VALUE, qualifierIn, unitIn, type Column } from './vocabulary';

const LONGEST_NOTE = 500;
const LONGEST_QUOTE = 60;
const NUMBER_WITH_UNIT = /^(.*?) ?(mg\/?dl|mmol(?:\/?l)?)$/i;

/** A value whose date order and unit may still depend on the rest of the file. */
export interface Entry extends Omit<FileReading, 'unit' | 'measuredAt'> {
  line: number;
  text: string;
  unit: Unit | undefined;
  when: SpelledDate | undefined;
  whenText: string;
}

const COLUMN_MEANINGS: Partial<Record<Column, ReadingType | SkipReason>> = {
  glucose: 'glucose',
  ketone: 'ketone',
  sensor: 'sensor',
  derived: 'derived',
  notBlood: 'not-blood',
  value: 'unknown-type',
};

export const skipping = (line: number, reason: SkipReason, text: string): SkippedEntry => ({
  line,
  reason,
  text: text.slice(0, LONGEST_QUOTE),
});

const isType = (meaning: string | undefined): meaning is ReadingType => meaning === 'glucose' || meaning === 'ketone';

interface ValueColumn {
  place: number;
  meaning: ReadingType | SkipReason;
  unit: ReturnType<typeof unitIn>;
  context: ReturnType<typeof contextIn>;
}

export const valueColumnsOf = ({ headings }: Table<Column>): ValueColumn[] =>
  headings.flatMap(({ title, column }, place) => {
    const meaning = column && COLUMN_MEANINGS[column];
    return meaning ? [{ place, meaning, unit: unitIn(title), context: contextIn(title) }] : [];
  });

export interface RowTime {
  when: SpelledDate | undefined;
  whenText: string;
}

export const timeOfRow = ({ get }: TableRow<Column>): RowTime => {
  // A spreadsheet may write midnight after a plain date, or the date again before a time.
  const date = get('time') ? get('date').replace(/[ T]\d\d?:\d\d.*$/, '') : get('date');
  const whenText = [date, get('time'), get('offset')].filter(Boolean).join(' ');
  return { whenText, when: readDateSpelling(whenText) ?? readDateSpelling(get('time')) ?? readDateSpelling(date) };
};

const readValue = (text: string, isMeterGlucose: boolean): Pick<Entry, 'value' | 'qualifier'> | SkipReason => {
  const { value, problem } = parseTypedNumber(text.replace(/^(\d+[.,]\d\d?)0{3,}$/, '$1'));
  if (!problem) {
    // Keto-Mojo writes LO as zero.
    return value === 0 && isMeterGlucose ? { value: null, qualifier: 'low' } : { value };
  }
  const qualifier = qualifierIn(text);
  if (qualifier) {
    return { value: null, qualifier };
  }
  return problem === 'maybe-thousands' ? problem : 'not-a-number';
};

/** Undefined for a cell that holds no reading. */
export const readEntry = (
  row: TableRow<Column>,
  column: ValueColumn,
  time: RowTime,
): Entry | SkippedEntry | undefined => {
  const { line, get } = row;
  const text = (row.cells[column.place] ?? '').slice(0, LONGEST_QUOTE);
  if (NO_VALUE.test(text)) {
    return undefined;
  }
  const kinds = [kindIn(get('kind')), kindIn(get('sample'))];
  const isValueColumn = column.meaning === 'unknown-type';
  const type = kinds.find((kind) => kind && !isType(kind)) ?? (isValueColumn ? kinds[0] : undefined) ?? column.meaning;
  if (type === 'none') {
    return undefined;
  }
  if (row.hasExtraCells) {
    return skipping(line, 'extra-cells', row.cells.join(' | '));
  }
  if (!isType(type)) {
    return skipping(line, type, type === 'unknown-type' ? get('kind') : text);
  }
  const [, number = text, suffix = ''] = NUMBER_WITH_UNIT.exec(text) ?? [];
  // Beside a glucose column, a unit column does not speak for the ketones.
  const rowUnit = get('unit') && (isValueColumn || type === 'glucose') ? (unitIn(get('unit')) ?? 'unknown') : undefined;
  const unit = unitIn(suffix) ?? column.unit ?? rowUnit ?? (type === 'ketone' ? 'mmol/L' : undefined);
  if (unit === 'unknown' || (type === 'ketone' && unit !== 'mmol/L')) {
    return skipping(line, 'unknown-unit', `${text} ${get('unit')}`.trim());
  }
  const value = readValue(number, isValueColumn && type === 'glucose');
  if (typeof value === 'string') {
    return skipping(line, value, text);
  }
  const context = column.context ?? contextIn(get('context')) ?? 'random';
  return { line, text, type, unit, context, note: get('note').slice(0, LONGEST_NOTE), ...value, ...time };
};
