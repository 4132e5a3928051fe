import { COLLECTIONS, LIMITS, type Collection, type RecordOf } from '@protocol/core/records';
import { isTooFarAhead, keyOfRow, stampAfter } from '@protocol/core/sync';
import { HttpError } from '../http/httpError';
import type { CheckedWrite } from './checkWrite';
import { recordOfRow, type StoredRow } from './storedRows';

type Rival = Pick<StoredRow, 'stamp' | 'data' | 'day'>;

export interface MergeNotes {
  /** When the record was last written whole, if it was edited since. */
  whole?: number;
  /** When each edited field was last changed. */
  stamps?: Record<string, number>;
  /** Checksums of the latest edits, so that one that is sent again does nothing. */
  seen?: number[];
  /** The other writes of a tick, latest first. One stands again if those after it are withdrawn. */
  rivals?: Rival[];
  /** The stamps of the latest writes that were withdrawn. A restore needs them, since an Undo lowers the stamp. */
  undone?: number[];
  /** On the marker of an imported reading: the id of the copy that stands for it. */
  replacedBy?: string;
  /** On the marker of an imported reading that the patient deleted. */
  isUnwanted?: boolean;
}

const MOST_RIVALS = 8;

export const notesOf = (row: StoredRow | undefined): MergeNotes =>
  row?.merge_notes ? (JSON.parse(row.merge_notes) as MergeNotes) : {};

const asText = (notes: MergeNotes): string | null => {
  const text = JSON.stringify(notes);
  return text === '{}' ? null : text;
};

const loweredStampsOf = (row: StoredRow | undefined): number[] =>
  row?.lowered_stamps ? (JSON.parse(row.lowered_stamps) as number[]) : [];

const withRival = (rivals: readonly Rival[] = [], { stamp, data, day }: Rival): Rival[] =>
  [...rivals.filter((rival) => rival.stamp !== stamp || rival.data !== data), { stamp, data, day }]
    .sort((a, b) => b.stamp - a.stamp)
    .slice(0, MOST_RIVALS);

/** The rows that a batch of writes touches, as they stand after the writes so far. The rule for whole writes lives here. */
export class WorkingSet {
  readonly changed = new Map<string, StoredRow>();

  constructor(
    private readonly rows: Map<string, StoredRow>,
    /** How many more rows fit, for the collections that are near their caps. */
    private readonly room: Map<Collection, number>,
    readonly now: number,
  ) {}

  /** By `keyOfRow`. */
  get(key: string): StoredRow | undefined {
    return this.rows.get(key);
  }

  /** Adds a stored row that was read after the first ones. */
  hold(row: StoredRow): void {
    const key = keyOfRow(row);
    this.rows.set(key, this.get(key) ?? row);
  }

  rowsOf(collection: Collection): StoredRow[] {
    return [...this.rows.values()].filter((row) => row.collection === collection);
  }

  recordsOf<C extends Collection>(collection: C): RecordOf<C>[] {
    return this.rowsOf(collection).flatMap((row) => (row.data === null ? [] : [recordOfRow(collection, row)]));
  }

  /**
   * The later stamp wins, and a tie loses. So does a write that was lowered before and is now sent again.
   * Edits do not count against a delete, since it would stand had it arrived first.
   */
  wins({ key, stamp, data }: CheckedWrite): boolean {
    const stored = this.get(key);
    const standing = (data === null ? notesOf(stored).whole : undefined) ?? stored?.stamp ?? 0;
    return stamp === null || (stamp > standing && !loweredStampsOf(stored).includes(stamp));
  }

  /** `edited` is given when the write is the outcome of an edit. */
  put(write: CheckedWrite, edited?: Pick<MergeNotes, 'whole' | 'stamps'>): StoredRow {
    const stored = this.get(write.key);
    if (!stored) {
      this.takeRoom(write.collection);
    }
    const { stamp } = write;
    const isLowered = stamp !== null && !edited && isTooFarAhead(stamp, this.now);
    const { seen, rivals, undone } = notesOf(stored);
    // A delete leaves no health data, so the rivals go with it.
    const hasRival = stored && write.collection === 'completions' && write.data !== null;
    return this.set(write.key, {
      collection: write.collection,
      id: write.id,
      day: write.day,
      data: write.data,
      stamp: stamp === null || isLowered ? stampAfter(stored?.stamp ?? 0, this.now) : stamp,
      task_source: write.task_source ?? stored?.task_source ?? null,
      lowered_stamps: isLowered
        ? JSON.stringify([...loweredStampsOf(stored), stamp].slice(-LIMITS.writesPerSync))
        : (stored?.lowered_stamps ?? null),
      merge_notes:
        stored || edited
          ? asText({ ...edited, seen, undone, rivals: hasRival && !edited ? withRival(rivals, stored) : undefined })
          : null,
    });
  }

  /** Remembers a tick or an untick that lost, in case the one that beat it is withdrawn. */
  keepAsRival({ key, collection, stamp, data, day }: CheckedWrite): void {
    const stored = this.get(key);
    if (collection === 'completions' && stored?.data && stamp && !loweredStampsOf(stored).includes(stamp)) {
      if (stamp !== stored.stamp || data !== stored.data) {
        this.note(key, { rivals: withRival(notesOf(stored).rivals, { stamp, data, day }) });
      }
    }
  }

  /** Takes back this very write, and no other device's. */
  withdraw({ key, stamp, data }: CheckedWrite): void {
    const stored = this.get(key);
    if (!stored) {
      return;
    }
    const notes = notesOf(stored);
    const wasLowered = loweredStampsOf(stored).includes(stamp as number);
    const all = [stored, ...(notes.rivals ?? [])];
    const [first = { stamp: 0, data: null, day: null }, ...rest] = all.filter(
      (rival) => rival.data !== data || (rival.stamp !== stamp && !wasLowered),
    );
    const rivals = first.data !== null && rest.length > 0 ? rest : undefined;
    const undone = first === stored ? notes.undone : [...(notes.undone ?? []), stored.stamp].slice(-MOST_RIVALS);
    this.set(key, {
      ...stored,
      stamp: first.stamp,
      data: first.data,
      day: first.day,
      merge_notes: asText({ ...notes, rivals, undone }),
    });
  }

  note(key: string, changes: MergeNotes): void {
    const stored = this.get(key);
    if (stored) {
      this.set(key, { ...stored, merge_notes: asText({ ...notesOf(stored), ...changes }) });
    }
  }

  private takeRoom(collection: Collection): void {
    const left = this.room.get(collection) ?? Infinity;
    if (left <= 0) {
      const cap = COLLECTIONS[collection].cap.toLocaleString('en');
      throw new HttpError(400, `${collection}: The server keeps at most ${cap} of these. Tell your clinic`);
    }
    this.room.set(collection, left - 1);
  }

  private set(key: string, row: StoredRow): StoredRow {
    this.rows.set(key, row);
    this.changed.set(key, row);
    return row;
  }
}
