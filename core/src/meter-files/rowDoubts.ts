import { plainName, type TableRow } from '../csv';
import { allowedRange } from '../records';
import type { Column } from './columns';
import { skipping, type Entry } from './entries';
import type { SkippedEntry } from './types';
import { NO_VALUE, PERSON_HEADING, remembering } from './vocabulary';

const HIGHEST_IN_MMOL = allowedRange('glucose', 'mmol/L').max;

/** A whole number in mmol/L and the digits in the next cell, which may have been typed as one value. */
interface Split {
  text: string;
  width: number;
  isTenths: boolean;
  isIntoNote: boolean;
  isIntoReading: boolean;
}

/** Finds the rows that the rest of the sheet puts in doubt. It must see every row in order. */
export class RowDoubts {
  private readonly people: { place: number; above: string; names: Map<string, string> }[];
  private readonly plainName = remembering(plainName);
  private readonly splits = new Map<number, Split>();
  /** The most cells in a row whose decimals came through whole. */
  private soundWidth = 0;

  constructor(
    private readonly columns: readonly Column[],
    private readonly isSplitAtCommas: boolean,
  ) {
    this.people = columns
      .filter(({ role, words }) => (role === 'ignored' || role === 'note') && PERSON_HEADING.test(words))
      .map(({ place }) => ({ place, above: '', names: new Map() }));
  }

  /** `entries` are the row's own. */
  see({ line, cells }: TableRow<string>, entries: readonly Entry[]): void {
    for (const person of this.people) {
      const cell = cells[person.place] ?? '';
      person.above = NO_VALUE.test(cell) ? person.above : cell;
      if (person.above && entries.length > 0) person.names.set(this.plainName(person.above), person.above);
    }
    for (const { text, unit, source } of this.isSplitAtCommas ? entries : []) {
      const next = source.column.place + 1;
      const digits = cells[next] ?? '';
      if (/\d[.,]\d/.test(text)) {
        this.soundWidth = Math.max(this.soundWidth, cells.length);
      } else if (unit !== 'mg/dL' && Number(text) <= HIGHEST_IN_MMOL && /^\d\d?$/.test(digits)) {
        const isIntoReading = entries.some((other) => other.source.column.place === next);
        const isIntoNote = this.columns[next]?.role === 'note';
        const split = { text: `${text},${digits}`, width: cells.length, isTenths: digits.length === 1 };
        this.splits.set(line, this.splits.get(line) ?? { ...split, isIntoNote, isIntoReading });
      }
    }
  }

  /** Ask only after the last row. */
  about({ line }: Entry): SkippedEntry | undefined {
    const [first, second] = this.people.find(({ names }) => names.size > 1)?.names.values() ?? [];
    if (second) {
      return skipping(line, 'several-people', `${first}, ${second}`);
    }
    const split = this.splits.get(line);
    return split && this.isLikely(split) ? skipping(line, 'split-decimal', split.text) : undefined;
  }

  private isLikely({ width, isTenths, isIntoNote, isIntoReading }: Split): boolean {
    // Meters give tenths, so a sheet in mmol/L with no decimals at all has lost them.
    const hasLostDecimals = this.soundWidth === 0 && isTenths && (isIntoReading || this.splits.size > 1);
    return isIntoNote || hasLostDecimals || width > Math.max(this.columns.length, this.soundWidth);
  }
}
