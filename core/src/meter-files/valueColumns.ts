import type { ReadingContext, Unit } from '../records';
import { READING_ROLES, type Column } from './columns';
import type { ColumnRole, SkipReason } from './types';
import { contextIn, halfOfDayIn, isSiDiary, occasionIn, ownerWordsIn, unitIn, type Measure } from './vocabulary';

/** A column of values, with the columns that say when and in what they were measured. */
export interface ValueColumn {
  column: Column;
  meaning: Measure | SkipReason;
  unit: Unit | 'unknown' | undefined;
  context: ReadingContext | undefined;
  occasion: string;
  half: 'am' | 'pm' | undefined;
  /** The name under which its time of day is asked for, should it have none. */
  slot: string;
  date: Column;
  /** The date's column, if the time is in it. Undefined if the sheet gives none. */
  time: Column | undefined;
  dayPart: Column | undefined;
  unitColumn: Column | undefined;
  note: Column | undefined;
}

const MEANINGS: Partial<Record<ColumnRole, ValueColumn['meaning']>> = {
  glucose: 'glucose',
  ketone: 'ketone',
  sensor: 'sensor',
  derived: 'derived',
  notBlood: 'not-blood',
  value: 'unknown-type',
};

/** Where a sheet repeats a group of columns, each value takes the one of its own group. */
const inGroupOf = (value: Column, firstValue: Column, candidates: readonly Column[]): Column | undefined => {
  const before = candidates.filter(({ place }) => place < value.place).at(-1);
  const after = candidates.find(({ place }) => place > value.place);
  return (candidates[0]?.place ?? 0) < firstValue.place ? (before ?? after) : (after ?? before);
};

const ownersOf = (column: Column): string[] => (column.isChosen ? [] : ownerWordsIn(column.words));

/** "Ketone time" serves only the ketones, and "Bed time" only a reading taken at bedtime. */
const sourceFor = (value: Column, firstValue: Column, candidates: readonly Column[]): Column | undefined => {
  const words = [value.role, ...value.words.split(' ')];
  const own = candidates.filter((each) => ownersOf(each).length > 0 && ownersOf(each).every((w) => words.includes(w)));
  const shared = candidates.filter((each) => ownersOf(each).length === 0);
  return inGroupOf(value, firstValue, own.length > 0 ? own : shared);
};

/** The columns must hold a date and a reading. */
export const valueColumnsOf = (columns: readonly Column[]): ValueColumn[] => {
  const all = (role: ColumnRole): Column[] => columns.filter((column) => column.role === role);
  const first = columns.find(({ role }) => READING_ROLES.includes(role)) as Column;
  const isTimed = all('time').some(({ hasTimes }) => hasTimes);
  const times = columns.filter(({ role, hasTimes }) => (role === 'time' && isTimed) || (role === 'date' && hasTimes));
  const fileUnit = isSiDiary(columns.map(({ words }) => words)) ? 'mg/dL' : undefined;
  return columns.flatMap((column): ValueColumn | [] => {
    const meaning = MEANINGS[column.role];
    if (!meaning) {
      return [];
    }
    const date = sourceFor(column, first, all('date')) ?? (all('date')[0] as Column);
    const time = sourceFor(
      column,
      first,
      times.filter((each) => each.role === 'time' || each === date),
    );
    const occasion = occasionIn(column.words);
    const half = halfOfDayIn(occasion);
    const isOneOfSeveral = all(column.role).some(
      (other) => other !== column && (occasionIn(other.words) !== occasion || other.words === column.words),
    );
    const isRepeat = all(column.role).find(({ words }) => words === column.words) !== column;
    return {
      column,
      meaning,
      unit: unitIn(column.words) ?? (meaning === 'ketone' ? undefined : fileUnit),
      context: contextIn(column.words),
      occasion,
      half,
      slot: isRepeat ? column.name : half || isOneOfSeveral ? occasion : '',
      date,
      time,
      dayPart: all('dayPart').find(({ place }) => place > (time ?? date).place) ?? all('dayPart').at(-1),
      unitColumn: inGroupOf(column, first, all('unit')),
      note: inGroupOf(column, first, all('note')),
    };
  });
};

/** Two time columns in a row before a value: nothing says which is the reading's. */
export const hasUnclearTime = (columns: readonly Column[], values: readonly ValueColumn[]): boolean =>
  columns.some(
    (column) =>
      column.role === 'time' &&
      column.hasTimes &&
      ownersOf(column).length === 0 &&
      !values.some(({ time }) => time === column) &&
      values.some(({ time }) => time?.role === 'time' && time.place > column.place && ownersOf(time).length === 0),
  );
