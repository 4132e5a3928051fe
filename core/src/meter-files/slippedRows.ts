import type { TableRow } from '../csv';
import { allowedRange } from '../records';
import { READING_ROLES, type Column } from './columns';
import { skipping, type Entry } from './entries';
import type { SkippedEntry } from './types';
import { NO_VALUE, qualifierIn } from './vocabulary';

const HIGHEST_IN_MMOL = allowedRange('glucose', 'mmol/L').max;
const WHOLE = /^\d{1,3}$/;
const UNIT = /mg\/?dl|mmol(\/?l)?/i;
const NUMBER = /^\d+([.,]\d+)?$/;
/** Under 40: a column of such numbers, unlike one of weights, may well hold a single digit. */
const SMALL = /^[1-3]?\d([.,]\d+)?$/;

interface Suspect {
  width: number;
  text: string;
  /** A whole number and the digits in the next cell, which may have been typed as one value. */
  split: string | undefined;
  hasNumberAsNote: boolean;
  /** The places of single digits that follow a whole reading in mmol/L. */
  tenths: number[];
  /** Words follow those digits. If the row had slipped, they would belong in the digits' column. */
  hasWordsNext: boolean;
}

/** No reading could be written so. */
const isWords = (cell = ''): boolean =>
  /[^\d\s.,]/.test(cell.replace(UNIT, '')) && !NO_VALUE.test(cell) && !qualifierIn(cell);

const isInMmol = ({ unit, value }: Entry): boolean => unit !== 'mg/dL' && (value ?? Infinity) <= HIGHEST_IN_MMOL;

/**
 * Finds the rows of a comma-separated file whose cells may have slipped after an unquoted comma, as in 5,4.
 * It must see every row that has readings.
 */
export class SlippedRows {
  private readonly notePlaces: number[];
  private readonly suspects = new Map<number, Suspect>();
  private narrowest = Infinity;
  /** The fewest cells in a row that cannot hold a split number. */
  private narrowestSound = Infinity;
  /** The places that hold small numbers of their own, since the reading before them kept its decimals. */
  private readonly smallPlaces = new Set<number>();

  constructor(private readonly columns: readonly Column[]) {
    this.notePlaces = columns.filter(({ role }) => role === 'note').map(({ place }) => place);
  }

  /** Joins a last note that was split at its own commas. A reading that had slipped would be among those cells. */
  withWholeNote(row: TableRow<string>): TableRow<string> {
    const [reading, note] = this.columns.slice(-2);
    if (!row.hasExtraCells || !reading || !READING_ROLES.includes(reading.role) || note?.role !== 'note') {
      return row;
    }
    const parts = row.cells.slice(note.place);
    return parts.every((part) => isWords(part))
      ? { ...row, cells: [...row.cells.slice(0, note.place), parts.join(', ')], hasExtraCells: false }
      : row;
  }

  /** `entries` are the row's own. */
  see({ line, cells }: TableRow<string>, entries: readonly Entry[]): void {
    const width = cells.length;
    const inMmol = entries.filter(isInMmol).map(({ source }) => source.column.place);
    const last = Math.max(...entries.map(({ source }) => source.column.place));
    const isSplitAt = (place: number): boolean =>
      WHOLE.test(cells[place] ?? '') && (inMmol.includes(place) ? /^\d\d?$/ : /^\d$/).test(cells[place + 1] ?? '');
    const at = cells.findIndex((_, place) => place <= last && isSplitAt(place));
    this.narrowest = Math.min(this.narrowest, width);
    this.narrowestSound = at < 0 ? Math.min(this.narrowestSound, width) : this.narrowestSound;
    for (const place of inMmol.filter((each) => !isSplitAt(each) && SMALL.test(cells[each + 1] ?? ''))) {
      this.smallPlaces.add(place + 1);
    }
    const tenths = inMmol
      .filter((place) => isSplitAt(place) && cells[place + 1]?.length === 1)
      .map((place) => place + 1);
    if (at >= 0 || width > this.columns.length) {
      this.suspects.set(line, {
        width,
        text: cells.join(' | '),
        split: at < 0 ? undefined : `${cells[at]},${cells[at + 1]}`,
        hasNumberAsNote: this.notePlaces.some((place) => place > at && NUMBER.test(cells[place] ?? '')),
        hasWordsNext: tenths.every((place) => isWords(cells[place + 1])),
        tenths,
      });
    }
  }

  /** Ask only after the last row. */
  about({ line }: Entry): SkippedEntry | undefined {
    const row = this.suspects.get(line);
    if (!row) {
      return undefined;
    }
    // Some programs end every row with a comma.
    const isTooWide =
      row.width > Math.max(this.columns.length, this.narrowestSound < Infinity ? this.narrowestSound : 0);
    // A program gives all rows one width. Where a person left out last cells, a split row can fit exactly.
    const isMisplaced = row.tenths.some(
      (place) => (row.width > this.narrowest && !row.hasWordsNext) || !this.smallPlaces.has(place),
    );
    if (row.split && (isTooWide || isMisplaced || row.hasNumberAsNote)) {
      return skipping(line, 'split-decimal', row.split);
    }
    return isTooWide ? skipping(line, 'extra-cells', row.text) : undefined;
  }
}
