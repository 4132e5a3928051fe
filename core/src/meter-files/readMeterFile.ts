import { dateOf } from '../calendar';
import { plainName } from '../csv';
import { allowedRange, isInRange } from '../records';
import { lackOf, noteSample, readColumns, withChoices, type Column, type SheetColumns } from './columns';
import { correctYearFirst } from './dateOrders';
import { doubtsAbout } from './doubts';
import { EntryReader, skipping, type Entry } from './entries';
import { inHalf } from './halvesOfDay';
import { timePlacer } from './livedTimes';
import { People } from './people';
import { isSupportedDate, settle, type Settled } from './settle';
import { SlippedRows } from './slippedRows';
import {
  ROWS_PER_STEP,
  type FileColumn,
  type FileReading,
  type FileSensorValue,
  type FileSheet,
  type MeterFileContents,
  type MeterFileOptions,
  type MeterFileQuestion,
  type MeterFileResult,
  type Question,
  type SkippedEntry,
  type Steps,
} from './types';
import { hasUnclearTime, valueColumnsOf, type ValueColumn } from './valueColumns';

const FIRST_PASS_SHARE = 0.7;

const shown = (columns: readonly Column[]): FileColumn[] =>
  columns.map(({ name, role, samples, looksLike }) => ({ name, role, samples, looksLike }));

const asking = (question: Question, columns: readonly Column[] = []): MeterFileQuestion => ({
  status: 'question',
  columns: shown(columns),
  ...question,
});

/** The sheets that may be meant: those with readings, or failing that all that hold anything. */
const likelySheets = (sheets: readonly FileSheet[], options: MeterFileOptions): (SheetColumns & FileSheet)[] => {
  const named = sheets.filter(({ name }) => plainName(name) === plainName(options.sheet ?? ''));
  const read = (named.length > 0 ? named : sheets)
    .map((sheet) => ({ ...sheet, ...readColumns(sheet.text, Object.keys(options.columns ?? {})) }))
    .filter(({ columns }) => columns.some(({ samples }) => samples.length > 0));
  const withReadings = read.filter(({ columns }) => !lackOf(withChoices(columns, options.columns)));
  return withReadings.length > 0 ? withReadings : read;
};

/** Glucose comes before ketones of the same moment, whatever the order of the columns. */
const oldestFirst = <Item extends FileSensorValue>(timed: { at: number; item: Item }[]): Item[] =>
  timed
    .sort((a, b) => a.at - b.at || Number(a.item.type === 'ketone') - Number(b.item.type === 'ketone'))
    .map(({ item }) => item);

function* placeEntries(
  entries: readonly Entry[],
  settled: Settled,
  { timezone, now = Infinity, unit: givenUnit }: MeterFileOptions,
): Steps<Pick<MeterFileContents, 'readings' | 'untimed' | 'sensor' | 'skipped'>> {
  const { days, units, eitherHalf, answers } = settled;
  const place = timePlacer(timezone);
  const doubtOf = doubtsAbout(entries, settled, Boolean(givenUnit));
  const readings: { at: number; item: FileReading }[] = [];
  const sensor: { at: number; item: FileSensorValue }[] = [];
  const untimed = new Set<FileReading>();
  const skipped: SkippedEntry[] = [];
  // A sensor's rows follow one another, which tells the two apart when an hour repeats.
  const lastTimes = new Map<ValueColumn, number>();
  for (const [index, entry] of entries.entries()) {
    const { line, when, source, measure, value, context, note, qualifier } = entry;
    const [type, unit] = [measure === 'sensor' ? 'glucose' : measure, entry.unit ?? units.get(source) ?? 'mg/dL'];
    const date = days[index];
    const written = when.time && eitherHalf.has(entry) ? inHalf(when.time, answers.halfOfDay) : when.time;
    const time = when.slot === undefined ? written : { time: `${answers.times?.[when.slot]}:00` };
    const near = measure === 'sensor' ? lastTimes.get(source) : undefined;
    const placed = isSupportedDate(date) && time && place(date, time, near);
    const doubt = doubtOf(entry);
    if (doubt) {
      skipped.push(skipping(line, doubt, doubt === 'bad-time' || doubt === 'stray-date' ? when.text : entry.text));
    } else if (!placed || !isSupportedDate(dateOf(placed.measuredAt))) {
      skipped.push(skipping(line, isSupportedDate(date) && !time ? 'bad-time' : 'bad-date', when.text));
    } else if (placed.at > now) {
      skipped.push(skipping(line, 'future', when.text));
    } else if (value !== null && !isInRange(value, allowedRange(type, unit))) {
      skipped.push(skipping(line, 'out-of-range', `${value} ${unit}`));
    } else {
      const { at, measuredAt } = placed;
      const item: FileSensorValue = { type, value, unit, measuredAt };
      if (qualifier) {
        item.qualifier = qualifier;
      }
      if (measure === 'sensor') {
        sensor.push({ at, item });
        lastTimes.set(source, at);
      } else {
        const reading = { ...item, context, ...(note && { note }) };
        readings.push({ at, item: reading });
        if (when.slot !== undefined) untimed.add(reading);
      }
    }
    if ((index + 1) % ROWS_PER_STEP === 0) {
      yield FIRST_PASS_SHARE + ((1 - FIRST_PASS_SHARE) * index) / entries.length;
    }
  }
  return { readings: oldestFirst(readings), untimed, sensor: oldestFirst(sensor), skipped };
}

/** Reads a meter's export or a patient's own sheet. What neither the file nor `options` settles becomes a question. */
export function* readMeterFileInSteps(sheets: readonly FileSheet[], options: MeterFileOptions): Steps<MeterFileResult> {
  // Text in another encoding, or a file of another kind, leaves these behind when it is read as UTF-8.
  if (sheets.some(({ text }) => text.includes('\0') || text.includes('\uFFFD'))) {
    return { status: 'not-text' };
  }
  const likely = likelySheets(sheets, options);
  const [sheet] = likely;
  if (!sheet) {
    return { status: 'empty' };
  }
  if (likely.length > 1 || (options.sheet && plainName(options.sheet) !== plainName(sheet.name))) {
    return asking({ about: 'sheet', sheets: likely.map(({ name }) => name) });
  }

  const { table, layout } = sheet;
  const recalled = (layout && options.recall?.(layout)) || {};
  const choices = options.columns ?? recalled.columns;
  const columns = withChoices(sheet.columns, choices);
  const names = new Set(columns.map(({ name }) => plainName(name)));
  const unknown = Object.keys(choices ?? {}).find((name) => !names.has(plainName(name)));
  const lacks = unknown === undefined ? lackOf(columns) : 'column';
  if (lacks) {
    return asking({ about: 'columns', lacks, unknown }, columns);
  }
  const values = valueColumnsOf(columns);
  if (!choices && hasUnclearTime(columns, values)) {
    return asking({ about: 'columns', lacks: 'clear-time' }, columns);
  }
  for (const column of columns) {
    const isUnused = (column.role === 'time' || column.role === 'date') && column.hasTimes;
    if (isUnused && !values.some(({ date, time }) => date === column || time === column)) {
      column.role = 'ignored';
    }
  }

  const reader = new EntryReader(columns, values);
  // Only a workbook's sheets have names, and their cells cannot slip.
  const slipped = table.separator === ',' && !sheet.name ? new SlippedRows(columns) : undefined;
  const people = new People(columns);
  const used = columns.filter(({ role }) => role !== 'ignored');
  // Rows above the readings, such as a sensor's alert levels, would make misleading samples.
  const ofReadings = used.map((): Pick<FileColumn, 'samples'> => ({ samples: [] }));
  let count = 0;
  for (const split of table.rows()) {
    const row = slipped?.withWholeNote(split) ?? split;
    const before = reader.entries.length;
    reader.read(row);
    const ofRow = reader.entries.slice(before);
    people.see(row, ofRow);
    if (ofRow.length > 0) {
      slipped?.see(row, ofRow);
      ofReadings.forEach((each, index) => noteSample(each, row.cells[used[index]?.place ?? -1]));
    }
    if (++count % ROWS_PER_STEP === 0) {
      yield row.progress * FIRST_PASS_SHARE;
    }
  }
  used.forEach((column, index) => {
    const samples = ofReadings[index]?.samples ?? [];
    column.samples = samples.length > 0 ? samples : column.samples;
  });
  const whose = people.settle(options, recalled);
  if ('about' in whose) {
    return asking(whose, columns);
  }
  const entries: Entry[] = [];
  for (const entry of reader.entries) {
    const other = whose.otherOn(entry.line);
    const doubt = other === undefined ? slipped?.about(entry) : skipping(entry.line, 'other-person', other);
    if (doubt) reader.skipped.push(doubt);
    else entries.push(entry);
  }
  const dates = [...reader.times.dates.values()];
  if (!options.dateOrder) {
    correctYearFirst(dates);
  }
  const settled = settle(entries, dates, options, recalled);
  if ('about' in settled) {
    return asking(settled, columns);
  }
  const placed = yield* placeEntries(entries, settled, options);
  return {
    status: 'read',
    ...placed,
    skipped: reader.skipped.concat(placed.skipped).sort((a, b) => a.line - b.line),
    columns: shown(columns),
    layout,
    answers: { ...settled.answers, sheet: options.sheet, columns: choices, person: whose.person },
  };
}

export const readMeterFile = (sheets: readonly FileSheet[], options: MeterFileOptions): MeterFileResult => {
  const steps = readMeterFileInSteps(sheets, options);
  let step = steps.next();
  while (!step.done) {
    step = steps.next();
  }
  return step.value;
};
