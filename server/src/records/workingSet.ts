import { LIMITS, type Collection, type RecordOf } from '@protocol/core/records';
import { isTooFarAhead, stampAfter } from '@protocol/core/sync';
import type { CheckedWrite } from './checkWrite';
import { recordOfRow, type StoredRow } from './storedRows';

const loweredStampsOf = (row: StoredRow | undefined): number[] =>
  row?.lowered_stamps ? (JSON.parse(row.lowered_stamps) as number[]) : [];

/** The rows that a batch of writes touches, as they stand after the writes so far. The conflict rule lives here. */
export class WorkingSet {
  readonly changed = new Map<string, StoredRow>();

  constructor(
    private readonly rows: Map<string, StoredRow>,
    private readonly now: number,
  ) {}

  /** By `keyOfRow`. */
  get(key: string): StoredRow | undefined {
    return this.rows.get(key);
  }

  rowsOf(collection: Collection): StoredRow[] {
    return [...this.rows.values()].filter((row) => row.collection === collection);
  }

  recordsOf<C extends Collection>(collection: C): RecordOf<C>[] {
    return this.rowsOf(collection).flatMap((row) => (row.data === null ? [] : [recordOfRow(collection, row)]));
  }

  /** The later stamp wins, and a tie loses. So does a write that was lowered before and is now sent again. */
  wins(write: CheckedWrite): boolean {
    const stored = this.get(write.key);
    return (
      write.stamp === null || (write.stamp > (stored?.stamp ?? 0) && !loweredStampsOf(stored).includes(write.stamp))
    );
  }

  put(write: CheckedWrite): StoredRow {
    const stored = this.get(write.key);
    const { stamp } = write;
    const isLowered = stamp !== null && isTooFarAhead(stamp, this.now);
    const row: StoredRow = {
      collection: write.collection,
      id: write.id,
      day: write.day,
      data: write.data,
      stamp: stamp === null || isLowered ? stampAfter(stored?.stamp ?? 0, this.now) : stamp,
      task_source: write.task_source ?? stored?.task_source ?? null,
      lowered_stamps: isLowered
        ? JSON.stringify([...loweredStampsOf(stored), stamp].slice(-LIMITS.writesPerSync))
        : (stored?.lowered_stamps ?? null),
    };
    this.rows.set(write.key, row);
    this.changed.set(write.key, row);
    return row;
  }
}
