import type { LocalDate } from '../calendar';
import type { DateOrder } from '../csv';
import type { Reading, Unit } from '../records';

export type FileReading = Pick<Reading, 'type' | 'value' | 'unit' | 'measuredAt' | 'context' | 'note' | 'qualifier'>;

export type SkipReason =
  | 'sensor'
  | 'derived'
  | 'not-blood'
  | 'unknown-type'
  | 'unknown-unit'
  | 'not-a-number'
  | 'maybe-thousands'
  | 'out-of-range'
  | 'bad-date'
  | 'bad-time'
  | 'future'
  | 'extra-cells';

export interface SkippedEntry {
  line: number;
  reason: SkipReason;
  /** The cell at fault, as the file has it. */
  text: string;
}

export interface MeterFileAnswers {
  dateOrder?: DateOrder;
  /** For glucose values that have none. */
  unit?: Unit;
}

export interface MeterFileOptions extends MeterFileAnswers {
  timezone: string;
  /** If given, later readings are skipped. */
  now?: number;
}

/** It quotes one value from the file. `dates` is what that value would mean in each order. */
export type MeterFileQuestion = { status: 'question'; line: number; text: string } & (
  { about: 'unit' } | { about: 'dateOrder'; dates: Record<DateOrder, LocalDate> }
);

export type MeterFileRefusal = { status: 'not-text' } | { status: 'unknown-columns'; columns: string[] };

export interface MeterFileContents {
  status: 'read';
  /** Oldest first. */
  readings: FileReading[];
  skipped: SkippedEntry[];
}

export type MeterFileResult = MeterFileContents | MeterFileQuestion | MeterFileRefusal;

/** Long work that pauses to give its progress, from 0 to 1, so that a screen can be drawn meanwhile. */
export type Steps<Result> = Generator<number, Result>;

export const ROWS_PER_STEP = 500;
