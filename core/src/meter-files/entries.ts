import { plainName, type TableRow } from '../csv';
import { parseTypedNumber } from '../readings';
import type { ReadingContext, Unit } from '../records';
import type { Column } from './columns';
import { RowTimes, type RowTime } from './rowTimes';
import type { ColumnRole, FileReading, SkippedEntry, SkipReason } from './types';
import type { ValueColumn } from './valueColumns';
import {
  contextIn,
  isLibreView,
  kindIn,
  MARK,
  NO_MARK,
  NO_VALUE,
  qualifierIn,
  remembering,
  roleOfHeading,
  STRIP_SHADE,
  unitIn,
  type Measure,
} from './vocabulary';

const LONGEST_NOTE = 500;
const LONGEST_QUOTE = 60;
const NUMBER_WITH_UNIT = /^(.*?) ?(mg\/?dl|mmol(?:\/?l)?)$/i;
// One glucose in two units differs by a factor of 18, give or take their rounding.
const UNIT_RATIO = { min: 17, max: 19 };

type Level = Pick<FileReading, 'value' | 'qualifier'>;

/** A value whose date, time and unit may still depend on the rest of the file. */
export interface Entry extends Level {
  line: number;
  text: string;
  source: ValueColumn;
  measure: Measure;
  unit: Unit | undefined;
  context: ReadingContext;
  note: string;
  when: RowTime;
}

export const skipping = (line: number, reason: SkipReason, text: string): SkippedEntry => ({
  line,
  reason,
  text: text.slice(0, LONGEST_QUOTE),
});

const isMeasure = (meaning: string | undefined): meaning is Measure =>
  meaning === 'glucose' || meaning === 'ketone' || meaning === 'sensor';

const readLevel = (text: string): Level | SkipReason => {
  // A spreadsheet pads with zeros, and writes what it has worked out to many places.
  const tidy = /^\d+[.,]\d{4,}$/.test(text) ? Number(text.replace(',', '.')).toFixed(2) : text;
  const { value, problem } = parseTypedNumber(tidy);
  if (!problem) {
    return { value };
  }
  const qualifier = qualifierIn(text);
  if (qualifier) {
    return { value: null, qualifier };
  }
  return problem === 'maybe-thousands' ? problem : 'not-a-number';
};

const readCell = (text: string): { level: Level | SkipReason; unit: ReturnType<typeof unitIn> } => {
  const [, number = text, suffix = ''] = NUMBER_WITH_UNIT.exec(text) ?? [];
  return { level: readLevel(number), unit: unitIn(suffix) };
};

const isSameInOtherUnit = (first: Entry, source: ValueColumn, unit: Unit | undefined, { value }: Level): boolean => {
  const [a, b] = [first.source.occasion, source.occasion];
  const ratio = first.value && value ? Math.max(first.value / value, value / first.value) : 0;
  return (
    (a === b || !a || !b) &&
    ((ratio >= UNIT_RATIO.min && ratio <= UNIT_RATIO.max && !(unit && unit === first.unit)) ||
      Boolean(a === b && unit && first.unit && unit !== first.unit))
  );
};

const isHeadingOver = (date: Column, cells: readonly string[]): boolean => {
  const cell = (cells[date.place] ?? '').slice(0, LONGEST_QUOTE);
  const words = /\d/.test(cell) ? '' : plainName(cell);
  return words !== '' && (words === date.words || roleOfHeading(words) === 'date');
};

/** Turns a sheet's rows, in order, into entries and skipped values. */
export class EntryReader {
  readonly entries: Entry[] = [];
  readonly skipped: SkippedEntry[] = [];
  readonly times: RowTimes;
  private readonly places: Map<ColumnRole, number>;
  /** Columns that a second table, further down the sheet, uses for something else. */
  private displaced: readonly ValueColumn[] = [];
  /** Units that stand in a row of their own, under the headings. */
  private readonly unitsAbove = new Map<ValueColumn, Unit | 'unknown'>();
  private readonly hasNumberedTypes: boolean;
  private readonly kindIn = remembering(kindIn);
  private readonly unitIn = remembering(unitIn);
  private readonly contextIn = remembering(contextIn);
  private readonly readCell = remembering(readCell);

  constructor(
    columns: readonly Column[],
    private readonly values: readonly ValueColumn[],
  ) {
    this.places = new Map(columns.map(({ role, place }) => [role, place] as const).reverse());
    this.times = new RowTimes(values, this.places.get('offset') ?? -1, this.places.get('context') ?? -1);
    this.hasNumberedTypes = isLibreView(columns.map(({ words }) => words));
  }

  read(row: TableRow<string>): void {
    if (row.isUnderHeader) {
      this.displaced = [];
    }
    if (this.values.some(({ date }) => isHeadingOver(date, row.cells))) {
      const differs = (column?: Column): boolean =>
        !!column && plainName(row.cells[column.place] ?? '') !== column.words;
      this.displaced = this.values.filter(({ column, date, time }) => [column, date, time].some(differs));
      return;
    }
    this.times.beginRow(row.cells);
    const ofRow: Entry[] = [];
    for (const source of this.values) {
      const entry = this.entryIn(row, source, ofRow);
      if (entry && 'reason' in entry) {
        this.skipped.push(entry);
      } else if (entry) {
        ofRow.push(entry);
        this.entries.push(entry);
      }
    }
  }

  private cell(cells: readonly string[], role: ColumnRole): string {
    return cells[this.places.get(role) ?? -1] ?? '';
  }

  private kindOf(cells: readonly string[], { role, isChosen }: Column): ReturnType<typeof kindIn> {
    const text = this.cell(cells, 'kind');
    const kind = this.hasNumberedTypes || !/^\d+$/.test(text) ? this.kindIn(text) : undefined;
    // Under its own heading, a glucose beside "Exercise" is a reading. Only an alert's level is not.
    return kind === 'none' && role !== 'value' && !isChosen && !/^alert/i.test(text) ? undefined : kind;
  }

  /** The row's own type decides wherever it says more than the heading does. */
  private meaningOf(cells: readonly string[], { meaning, column }: ValueColumn): Measure | SkipReason | 'none' {
    const [kind, sample] = [this.kindOf(cells, column), this.kindIn(this.cell(cells, 'sample'))];
    const other = [kind, sample].find((each) => each && !isMeasure(each));
    if (other || !NO_MARK.test(this.cell(cells, 'controlMark'))) {
      return other ?? 'not-blood';
    }
    const measure = (column.role === 'value' || column.isChosen ? kind : undefined) ?? meaning;
    return measure === 'glucose' && (kind === 'sensor' || sample === 'sensor') ? 'sensor' : measure;
  }

  private contextOf(cells: readonly string[]): ReadingContext {
    if (MARK.test(this.cell(cells, 'afterMealMark'))) {
      return 'post-meal';
    }
    if (MARK.test(this.cell(cells, 'fastingMark'))) {
      return 'fasting';
    }
    return this.contextIn(this.cell(cells, 'context')) ?? this.contextIn(this.cell(cells, 'kind')) ?? 'random';
  }

  /** Undefined for a cell that holds no reading of its own. */
  private entryIn(row: TableRow<string>, source: ValueColumn, ofRow: Entry[]): Entry | SkippedEntry | undefined {
    const { line, cells } = row;
    const text = (cells[source.column.place] ?? '').slice(0, LONGEST_QUOTE);
    const measure = NO_VALUE.test(text) ? 'none' : this.meaningOf(cells, source);
    if (measure === 'none') {
      return undefined;
    }
    if (this.displaced.includes(source)) {
      return skipping(line, 'other-headings', text);
    }
    if (row.hasExtraCells) {
      return skipping(line, 'extra-cells', cells.join(' | '));
    }
    if (!isMeasure(measure)) {
      return skipping(line, measure, measure === 'unknown-type' ? this.cell(cells, 'kind') : text);
    }
    if (measure === 'ketone' && STRIP_SHADE.test(text) && source.column.role !== 'value') {
      return skipping(line, 'not-blood', text);
    }
    const ownUnit = /\d/.test(text) ? undefined : this.unitIn(text);
    if (ownUnit) {
      this.unitsAbove.set(source, ownUnit);
      return undefined;
    }
    const isValueColumn = source.column.role === 'value';
    // Beside a glucose column, a unit column does not speak for the ketones.
    const unitText = isValueColumn || measure !== 'ketone' ? cells[source.unitColumn?.place ?? -1] : '';
    const { level, unit: cellUnit } = this.readCell(text);
    const rowUnit = unitText ? (this.unitIn(unitText) ?? 'unknown') : undefined;
    const unit =
      cellUnit ??
      source.unit ??
      rowUnit ??
      this.unitsAbove.get(source) ??
      (measure === 'ketone' ? 'mmol/L' : undefined);
    if (unit === 'unknown' || (measure === 'ketone' && unit !== 'mmol/L')) {
      return skipping(line, 'unknown-unit', `${text} ${unitText ?? ''}`.trim());
    }
    if (typeof level === 'string') {
      return skipping(line, level, text);
    }
    const sharing = ofRow.filter(
      (other) => other.measure === measure && other.source.time === source.time && other.source.date === source.date,
    );
    if (measure !== 'ketone' && sharing.some((first) => isSameInOtherUnit(first, source, unit, level))) {
      return undefined;
    }
    const isTimeTaken = measure !== 'sensor' && sharing.some(({ when }) => source.time && when.slot === undefined);
    // Keto-Mojo writes LO as zero.
    const isLow = level.value === 0 && isValueColumn && measure === 'glucose';
    const context = source.context ?? this.contextOf(cells);
    return {
      line,
      text,
      source,
      measure,
      unit,
      value: isLow ? null : level.value,
      qualifier: isLow ? 'low' : level.qualifier,
      context,
      note: (cells[source.note?.place ?? -1] ?? '').slice(0, LONGEST_NOTE),
      when: this.times.of(cells, source, isTimeTaken, context === 'fasting'),
    };
  }
}
