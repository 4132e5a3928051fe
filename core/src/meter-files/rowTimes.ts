import { plainName, readTimeSpelling, type SpelledTime } from '../csv';
import { readDatePart, splitCell, type CellDate } from './cellDates';
import type { ValueColumn } from './valueColumns';
import { halfOfDayIn, hoursOfOccasion, remembering, saysMorning, saysUtc } from './vocabulary';

export interface RowTime {
  date: CellDate | undefined;
  time: SpelledTime | undefined;
  /** If the sheet gives the value no time of day, the name under which to ask for one. */
  slot: string | undefined;
  /**
   * What a time that was read as written says of the sheet's clock. 18:30 proves one of 24 hours, 09:30 suggests it, and
   * 9:30 and 10:30 leave it open, unless a word such as "fasting" suggests the morning. Undefined where AM, PM, an offset
   * or a word such as "dinner" settles this time.
   */
  clock?: '24' | 'padded' | 'one-digit' | 'two-digits' | 'morning';
  text: string;
}

const hourOf = (time: SpelledTime): number => Number(time.time.slice(0, 2));

// "7:30" may be morning or evening.
const EITHER_HALF = /^([1-9]|1[012])([:.]\d\d){1,2}$/;
// A workbook's 9:30 comes as "09:30:00", so the row's words still count for more than the zero.
const PADDED = /^0[1-9][:.]\d\d(:00)?$/;
const NO_HALF = /^[^ap]*$/i;
const ISO_TIMESTAMP = /^\d{4}-\d\d-\d\d[T ]\d/i;
const EARLIEST_MORNING_HOUR = 4;
const LATEST_MORNING_HOUR = 13;

type Hours = NonNullable<ReturnType<typeof hoursOfOccasion>>;

const isWithin = (time: SpelledTime, { from, to }: Hours): boolean =>
  [hourOf(time), hourOf(time) + 24].some((hour) => hour >= from && hour <= to);

/** Reads when each value was measured. It must see every row in order, since a row may take the date above it. */
export class RowTimes {
  /** Each different date, of skipped rows too, which still help to prove the order of day and month. */
  readonly dates = new Map<string, CellDate>();
  private readonly datesAbove = new Map<number, string>();
  private readonly readTime = remembering(readTimeSpelling);
  private readonly halfIn = remembering(halfOfDayIn);
  private readonly hoursOf = remembering(hoursOfOccasion);
  private readonly saysMorning = remembering(saysMorning);
  private readonly datePlaces: number[];

  constructor(
    private readonly values: readonly ValueColumn[],
    private readonly offsetPlace: number,
    private readonly contextPlace: number,
  ) {
    this.datePlaces = [...new Set(values.map(({ date }) => date.place))];
  }

  beginRow(cells: readonly string[]): void {
    for (const place of this.datePlaces) {
      const cell = cells[place];
      if (cell && !this.isTimeAlone(cell)) {
        const [text] = splitCell(cell);
        this.datesAbove.set(place, text);
        const date = this.dates.has(text) ? undefined : readDatePart(text);
        if (date) {
          this.dates.set(text, date);
        }
      }
    }
  }

  /** `isTimeTaken` says that the row's time belongs to an earlier reading of the same type. */
  of(cells: readonly string[], value: ValueColumn, isTimeTaken: boolean, isFasting: boolean): RowTime {
    const dateCell = cells[value.date.place] ?? '';
    const timeCell = cells[value.time?.place ?? -1] ?? '';
    const dayPart = cells[value.dayPart?.place ?? -1] ?? '';
    const dateText = dateCell || timeCell || dayPart ? (this.datesAbove.get(value.date.place) ?? '') : '';
    const date = this.dates.get(dateText);
    // A spreadsheet may write the date again before a time.
    const timeText =
      this.isTimeAlone(timeCell) || value.time !== value.date ? this.timePart(timeCell) : splitCell(timeCell)[1];
    const time = timeText
      ? this.clockOf(timeText, dayPart, cells, value)
      : date?.time
        ? (date as SpelledTime)
        : undefined;
    if (value.time && !(time && this.isOthers(time, value)) && !isTimeTaken) {
      const clock = time && !dayPart ? this.clockShownBy(timeText, time, cells, value, isFasting) : undefined;
      return { date, time, slot: undefined, clock, text: `${dateText || dateCell} ${timeText}`.trim() };
    }
    const slot = [value.slot || (isTimeTaken ? value.column.name : ''), plainName(dayPart)].filter(Boolean).join(' ');
    return { date, time: undefined, slot, text: dateText };
  }

  private clockShownBy(
    text: string,
    time: SpelledTime,
    cells: readonly string[],
    value: ValueColumn,
    isFasting: boolean,
  ): RowTime['clock'] {
    if (time.offset !== undefined || time.time !== this.readTime(text)?.time || !NO_HALF.test(text)) {
      return undefined;
    }
    const hour = hourOf(time);
    // Only a program gives the seconds, and it would not leave out AM and PM.
    if (hour === 0 || hour > 12 || !time.time.endsWith(':00')) {
      return '24';
    }
    const isMorning = (other: ValueColumn): boolean =>
      other.time === value.time && Boolean(cells[other.column.place]) && this.saysMorning(other.column.words);
    const isSaid = isFasting || this.values.some(isMorning) || this.saysMorning(cells[this.contextPlace] ?? '');
    if (this.hoursIn(cells, value)) {
      return undefined;
    }
    if (isSaid && hour >= EARLIEST_MORNING_HOUR) {
      return 'morning';
    }
    if (hour < 10) {
      return text.startsWith('0') ? 'padded' : 'one-digit';
    }
    return ISO_TIMESTAMP.test(cells[value.date.place] ?? '') ? 'padded' : 'two-digits';
  }

  /** The row's time cannot be that of this column's reading. */
  private isOthers(time: SpelledTime, { half, occasion, time: column }: ValueColumn): boolean {
    if (half) {
      return half === 'pm' ? hourOf(time) < 12 : hourOf(time) > LATEST_MORNING_HOUR;
    }
    const hours = this.hoursOf(occasion);
    const isShared = (other: ValueColumn): boolean => other.time === column && other.occasion !== occasion;
    return Boolean(hours && !isWithin(time, hours) && this.values.some(isShared));
  }

  /** The hours that the row or the heading names. A heading says nothing of a time that another reading shares. */
  private hoursIn(cells: readonly string[], value: ValueColumn): Hours | undefined {
    const ofHeading = this.hoursOf(value.occasion);
    const isAlone = (other: ValueColumn): boolean =>
      other.time !== value.time || other.occasion === value.occasion || !cells[other.column.place];
    return (
      (ofHeading && this.values.every(isAlone) ? ofHeading : undefined) ??
      this.hoursOf(cells[value.dayPart?.place ?? -1] ?? '') ??
      this.hoursOf(cells[this.contextPlace] ?? '')
    );
  }

  private isTimeAlone(cell: string): boolean {
    return /^\d\d?:\d\d/.test(cell) && Boolean(this.readTime(cell));
  }

  private timePart(cell: string): string {
    return this.readTime(cell) ? cell : splitCell(cell)[1] || cell;
  }

  private clockOf(
    text: string,
    dayPart: string,
    cells: readonly string[],
    value: ValueColumn,
  ): SpelledTime | undefined {
    const zone = cells[this.offsetPlace] || (saysUtc(value.time?.words ?? '') ? 'Z' : '');
    const read = (spelling: string): SpelledTime | undefined =>
      (zone ? this.readTime(`${spelling} ${zone}`) : undefined) ??
      (cells[this.offsetPlace] ? undefined : this.readTime(spelling));
    const rowHalf = this.halfIn(dayPart);
    if (rowHalf) {
      return read(`${text} ${rowHalf}`) ?? read(text);
    }
    const isPadded = PADDED.test(text) && value.time?.clock !== 24;
    if (!isPadded && !EITHER_HALF.test(text)) {
      return read(text);
    }
    const isAlone = (other: ValueColumn): boolean =>
      other.time !== value.time || other.half === value.half || !cells[other.column.place];
    if (value.half === 'pm' && this.values.every(isAlone)) {
      return read(`${text} pm`);
    }
    const hours = value.time?.clock === 24 ? undefined : this.hoursIn(cells, value);
    const fitting = hours && [read(`${text} am`), read(`${text} pm`)].find((time) => time && isWithin(time, hours));
    if (hours || isPadded) {
      return fitting ?? (isPadded ? read(text) : undefined);
    }
    // Where other rows say AM or PM, a time with neither is unclear.
    const isUnclear = value.dayPart ? !dayPart : value.time?.clock === 12 && value.half !== 'am';
    return isUnclear ? undefined : read(text);
  }
}
