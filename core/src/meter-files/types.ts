import type { ClockTime, LocalDate } from '../calendar';
import type { DateOrder } from '../csv';
import type { Reading, Unit } from '../records';

export type FileReading = Pick<Reading, 'type' | 'value' | 'unit' | 'measuredAt' | 'context' | 'note' | 'qualifier'>;
export type FileSensorValue = Omit<FileReading, 'context' | 'note'>;

/** A text file is one sheet with no name. */
export interface FileSheet {
  name: string;
  text: string;
}

export type SkipReason =
  | 'derived'
  | 'not-blood'
  | 'unknown-type'
  | 'unknown-unit'
  | 'not-a-number'
  | 'maybe-thousands'
  | 'out-of-range'
  | 'other-scale'
  | 'other-headings'
  | 'bad-date'
  | 'bad-time'
  | 'future'
  | 'extra-cells'
  | 'split-decimal'
  | 'other-person'
  | 'stray-date';

export interface SkippedEntry {
  line: number;
  reason: SkipReason;
  /** The cell at fault, as the file has it. */
  text: string;
}

/** What a person can say that a column holds. */
export const CHOSEN_ROLES = ['date', 'time', 'glucose', 'ketone', 'sensor', 'note'] as const;

export type ColumnRole =
  | (typeof CHOSEN_ROLES)[number]
  | 'ignored'
  | 'dayPart'
  | 'offset'
  | 'value'
  | 'kind'
  | 'sample'
  | 'unit'
  | 'context'
  | 'fastingMark'
  | 'afterMealMark'
  | 'controlMark'
  | 'derived'
  | 'notBlood';

export interface FileColumn {
  /** Its heading, made unique: `Time (2)` for a repeat, and `Column 3` where there is none. */
  name: string;
  role: ColumnRole;
  /** Its first few different values. */
  samples: string[];
  /** What an ignored column's values look like. Offer it, but never use it unasked. */
  looksLike?: 'date' | 'time';
}

/** Readings that have no time of day, and may share one. */
export interface TimeSlot {
  /** The words that set them apart, such as `am` or `after dinner`. Empty if there are none. */
  name: string;
  columns: string[];
}

/** Of times such as 9:30: all as written, all from noon on, or some of each, which cannot be read. */
export const HALVES_OF_DAY = ['am', 'pm', 'both'] as const;

/** In place of a name: every row is the patient's own. */
export const EVERYONE = 'all';

export interface MeterFileAnswers {
  sheet?: string;
  /** By a column's name. A role that is given here is taken from the columns that are not. */
  columns?: Record<string, ColumnRole>;
  dateOrder?: DateOrder;
  /** For glucose values that have none. */
  unit?: Unit;
  /** By a slot's name, or that of one of its columns. `''` also serves a file with just one slot. */
  times?: Record<string, ClockTime>;
  /** Of the first row, for dates that have none. */
  year?: number;
  halfOfDay?: (typeof HALVES_OF_DAY)[number];
  /** Whose rows to read, where a column may name several people. */
  person?: string;
}

export interface MeterFileOptions extends MeterFileAnswers {
  timezone: string;
  /** If given, later readings are skipped. */
  now?: number;
  /** Earlier answers for files with these headings. What this file proves comes before them. */
  recall?: (layout: string) => MeterFileAnswers | undefined;
}

interface Quote {
  line: number;
  text: string;
}

export type Question =
  | { about: 'sheet'; sheets: string[] }
  /** `unknown` is a name among the answers that no column has. */
  | { about: 'columns'; lacks: 'date' | 'reading' | 'clear-time' | 'column'; unknown?: string }
  | ({ about: 'unit' } & Quote)
  /** `dates` is what the text would mean in each order. */
  | ({ about: 'dateOrder'; dates: Record<DateOrder, LocalDate>; hasYear: boolean } & Quote)
  | ({ about: 'year' } & Quote)
  | ({ about: 'halfOfDay'; examples: string[] } & Quote)
  | { about: 'person'; column: string; names: string[] }
  | { about: 'times'; slots: TimeSlot[] };

export type MeterFileQuestion = { status: 'question'; columns: FileColumn[] } & Question;

export interface MeterFileRefusal {
  status: 'not-text' | 'bad-workbook' | 'too-large' | 'empty';
}

export interface MeterFileContents {
  status: 'read';
  /** Oldest first, as are the sensor's values. */
  readings: FileReading[];
  /** Those of the readings whose time of day was an answer, and not in the file. */
  untimed: Set<FileReading>;
  sensor: FileSensorValue[];
  skipped: SkippedEntry[];
  columns: FileColumn[];
  /** The same for files with the same headings. Empty if there are none. */
  layout: string;
  /** The answers, given or recalled, without which the file could not have been read. */
  answers: MeterFileAnswers;
}

export type MeterFileResult = MeterFileContents | MeterFileQuestion | MeterFileRefusal;

/** Long work that pauses to give its progress, from 0 to 1, so that a screen can be drawn meanwhile. */
export type Steps<Result> = Generator<number, Result>;

export const ROWS_PER_STEP = 500;
