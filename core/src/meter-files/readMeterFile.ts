import { instantOf, livedTimeWithOffset, type LivedTime } from '../calendar';
import { dateInOrder, isAmbiguousDate, provenDateOrder, readTable, type DateOrder, type SpelledDate } from '../csv';
import { allowedRange, isInRange, LIMITS, UNITS, type Unit } from '../records';
import { readEntry, skipping, timeOfRow, valueColumnsOf, type Entry } from './entries';
import { livedTimesIn } from './livedTimes';
import {
  ROWS_PER_STEP,
  type FileReading,
  type MeterFileOptions,
  type MeterFileResult,
  type SkippedEntry,
  type SkipReason,
  type Steps,
} from './types';
import { COLUMN_NAMES } from './vocabulary';

const FIRST_PASS_SHARE = 0.7;
const MOST_COLUMNS_LISTED = 30;

/** The one unit that some values need and none rules out. */
const provenUnit = (entries: readonly Entry[]): Unit | undefined => {
  const fits = (value: number | null, unit: Unit): boolean =>
    value !== null && isInRange(value, allowedRange('glucose', unit));
  const needed = UNITS.filter((unit) =>
    entries.some(({ value }) => UNITS.every((other) => fits(value, other) === (other === unit))),
  );
  return needed.length === 1 ? needed[0] : undefined;
};

const measuredAtOf = (
  when: SpelledDate | undefined,
  order: DateOrder | undefined,
  inZone: ReturnType<typeof livedTimesIn>,
): { measuredAt: LivedTime } | SkipReason => {
  const date = when && dateInOrder(when, order);
  if (!date || date < LIMITS.firstDate || date > LIMITS.lastDate) {
    return 'bad-date';
  }
  const { time, offset } = when;
  if (!time) {
    return 'bad-time';
  }
  const wall = Date.parse(`${date}T${time}Z`);
  return { measuredAt: offset === undefined ? inZone(date, time) : livedTimeWithOffset(wall - offset, offset) };
};

/** Reads a meter's export or a patient's own sheet. What neither the file nor `options` settles becomes a question. */
export function* readMeterFileInSteps(text: string, options: MeterFileOptions): Steps<MeterFileResult> {
  // A workbook, or text in another encoding, leaves these behind when it is read as UTF-8.
  if (text.includes('\0') || text.includes('\uFFFD')) {
    return { status: 'not-text' };
  }
  const table = readTable(text, COLUMN_NAMES);
  const columns = valueColumnsOf(table);
  if (columns.length === 0 || !(table.has('date') || table.has('time'))) {
    const titles = table.headings.map(({ title }) => title.slice(0, 60)).filter(Boolean);
    return { status: 'unknown-columns', columns: titles.slice(0, MOST_COLUMNS_LISTED) };
  }

  const entries: Entry[] = [];
  const skipped: SkippedEntry[] = [];
  // Rows that are skipped still help to prove the order of the dates.
  const datesSeen = new Map<string, SpelledDate>();
  let count = 0;
  for (const row of table.rows()) {
    const time = timeOfRow(row);
    if (time.when) {
      datesSeen.set(`${time.when.dmy} ${time.when.mdy}`, time.when);
    }
    for (const column of columns) {
      const entry = readEntry(row, column, time);
      if (entry && 'reason' in entry) {
        skipped.push(entry);
      } else if (entry) {
        entries.push(entry);
      }
    }
    if (++count % ROWS_PER_STEP === 0) {
      yield row.progress * FIRST_PASS_SHARE;
    }
  }

  const order = options.dateOrder ?? provenDateOrder([...datesSeen.values()]);
  const ambiguous = order ? undefined : entries.find(({ when }) => when && isAmbiguousDate(when));
  if (ambiguous?.when?.dmy && ambiguous.when.mdy) {
    const dates = { dmy: ambiguous.when.dmy, mdy: ambiguous.when.mdy };
    return { status: 'question', about: 'dateOrder', line: ambiguous.line, text: ambiguous.whenText, dates };
  }
  const unitless = entries.filter(({ unit, value }) => !unit && value !== null);
  const fileUnit = options.unit ?? provenUnit(unitless);
  if (!fileUnit && unitless[0]) {
    return { status: 'question', about: 'unit', line: unitless[0].line, text: unitless[0].text };
  }

  const inZone = livedTimesIn(options.timezone);
  const timed: { at: number; reading: FileReading }[] = [];
  for (const [index, entry] of entries.entries()) {
    const { line, type, value, context, note, qualifier, unit = fileUnit ?? 'mg/dL' } = entry;
    const time = measuredAtOf(entry.when, order, inZone);
    if (typeof time === 'string') {
      skipped.push(skipping(line, time, entry.whenText));
    } else if (instantOf(time.measuredAt) > (options.now ?? Infinity)) {
      skipped.push(skipping(line, 'future', entry.whenText));
    } else if (value !== null && !isInRange(value, allowedRange(type, unit))) {
      skipped.push(skipping(line, 'out-of-range', `${value} ${unit}`));
    } else {
      const reading = {
        type,
        value,
        unit,
        ...time,
        context,
        ...(note ? { note } : {}),
        ...(qualifier && { qualifier }),
      };
      timed.push({ at: instantOf(time.measuredAt), reading });
    }
    if ((index + 1) % ROWS_PER_STEP === 0) {
      yield FIRST_PASS_SHARE + ((1 - FIRST_PASS_SHARE) * index) / entries.length;
    }
  }
  // Glucose comes before ketones of the same moment, whatever the order of the columns.
  timed.sort((a, b) => a.at - b.at || Number(a.reading.type === 'ketone') - Number(b.reading.type === 'ketone'));
  return {
    status: 'read',
    readings: timed.map(({ reading }) => reading),
    skipped: skipped.sort((a, b) => a.line - b.line),
  };
}

export const readMeterFile = (text: string, options: MeterFileOptions): MeterFileResult => {
  const steps = readMeterFileInSteps(text, options);
  let step = steps.next();
  while (!step.done) {
    step = steps.next();
  }
  return step.value;
};
