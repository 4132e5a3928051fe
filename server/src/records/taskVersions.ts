import { buildPlan, countActiveTasks } from '@protocol/core/adherence';
import type { LocalDate } from '@protocol/core/calendar';
import { datedId, type Task } from '@protocol/core/records';
import { recordOfRow, type StoredRow } from './storedRows';

type Version = Pick<StoredRow, 'id' | 'data'>;

/** How many of the sorted ids are at or before `id`. */
const countThrough = (ids: readonly string[], id: string): number => {
  let [low, high] = [0, ids.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    [low, high] = (ids[middle] as string) <= id ? [middle + 1, high] : [low, middle];
  }
  return low;
};

const setMember = (ids: string[], id: string, isMember: boolean): void => {
  // Rows are loaded in order, so most belong at the end.
  const place = id > (ids.at(-1) ?? '') ? ids.length : countThrough(ids, id);
  const isThere = ids[place - 1] === id;
  if (isMember && !isThere) {
    ids.splice(place, 0, id);
  } else if (isThere && !isMember) {
    ids.splice(place - 1, 1);
  }
};

/** One task's rows, kept in order so that no write has to look at all of them. */
export class TaskVersions {
  source: Task['source'] | undefined;
  private readonly rows = new Map<string, StoredRow>();
  /** Sorted, with delete markers. */
  private readonly ids: string[] = [];
  private readonly liveIds: string[] = [];
  private readonly todayId: string;
  /** The versions after today that are active. */
  private readonly upcoming = new Set<string>();
  private isActiveToday: boolean | undefined;

  constructor(
    taskId: string,
    private readonly today: LocalDate,
  ) {
    this.todayId = datedId(taskId, today);
  }

  get size(): number {
    return this.ids.length;
  }

  /** Of the live versions. */
  get firstId(): string | undefined {
    return this.liveIds[0];
  }

  has(id: string): boolean {
    return this.rows.has(id);
  }

  set(row: StoredRow): void {
    this.rows.set(row.id, row);
    this.source = row.task_source ?? this.source;
    setMember(this.ids, row.id, true);
    setMember(this.liveIds, row.id, row.data !== null);
    if (row.id <= this.todayId) {
      this.isActiveToday = undefined;
    } else if (row.data !== null && this.runs(row)) {
      this.upcoming.add(row.id);
    } else {
      this.upcoming.delete(row.id);
    }
  }

  /** In order, from the version that is in force at `id`. All of them if none is. */
  idsFrom(id: string): string[] {
    const inForce = this.liveIds[countThrough(this.liveIds, id) - 1];
    return this.ids.slice(inForce ? countThrough(this.ids, inForce) - 1 : 0);
  }

  live(): Task[] {
    return this.liveIds.map((id) => recordOfRow('tasks', this.rows.get(id) as StoredRow));
  }

  latest(): Task | undefined {
    const row = this.rows.get(this.liveIds.at(-1) ?? '');
    return row && recordOfRow('tasks', row);
  }

  /** Today or later. */
  isActive(): boolean {
    return (
      this.upcoming.size > 0 ||
      (this.isActiveToday ??= this.runs(this.rows.get(this.liveIds[this.placeInForce()] ?? '')))
    );
  }

  /** For a task that is not active. */
  isActivatedBy(write: Version): boolean {
    const place = this.placeInForce();
    if (write.data !== null) {
      return write.id >= (this.liveIds[place] ?? '') && this.runs(write);
    }
    return write.id === this.liveIds[place] && this.runs(this.rows.get(this.liveIds[place - 1] ?? ''));
  }

  private placeInForce(): number {
    return countThrough(this.liveIds, this.todayId) - 1;
  }

  private runs(version: Version | undefined): boolean {
    const records = version ? [recordOfRow('tasks', { ...version, stamp: 0 })] : [];
    return countActiveTasks(buildPlan(records), this.today) > 0;
  }
}
