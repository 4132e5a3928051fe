import { buildPlan, countActiveTasks, supersededVersions } from '@protocol/core/adherence';
import { dateAt, type LocalDate } from '@protocol/core/calendar';
import { compareText } from '@protocol/core/order';
import { LIMITS, splitDatedId, type Task, type Writer } from '@protocol/core/records';
import { keyOfRow } from '@protocol/core/sync';
import { HttpError } from '../http/httpError';
import { checkWrite, type CheckedWrite } from './checkWrite';
import { recordOfRow, type StoredRow } from './storedRows';
import type { MergeNotes, WorkingSet } from './workingSet';

export const TASK_SOURCES: Partial<Record<Writer, Task['source']>> = { patient: 'custom', clinic: 'assigned' };

/** The rules that hold between a patient's task versions. It needs all of them in the working set. */
export class TaskRules {
  private readonly today: LocalDate;
  private readonly sources = new Map<string, Task['source']>();
  private readonly versions = new Map<string, Map<string, Task>>();
  /** The ids of each task's rows, delete markers included. */
  private readonly ids = new Map<string, Set<string>>();
  private readonly active = new Set<string>();
  private readonly touched = new Set<string>();

  constructor(
    private readonly rows: WorkingSet,
    private readonly zone: string,
    private readonly now: number,
  ) {
    this.today = dateAt(now, zone);
    for (const { id, task_source } of rows.rowsOf('tasks')) {
      this.noteId(id);
      if (task_source) {
        this.sources.set(splitDatedId(id).taskId, task_source);
      }
    }
    for (const [taskId, versions] of buildPlan(rows.recordsOf('tasks'))) {
      this.setVersions(taskId, new Map(versions.map((version) => [version.id, version])));
    }
  }

  /** A task belongs to the side that first wrote it. Ask before the write is compared, or its outcome shows what the task holds. */
  requireOwner(writer: Writer, write: CheckedWrite): void {
    const side = TASK_SOURCES[writer];
    const sources = [this.sources.get(splitDatedId(write.id).taskId), write.task_source];
    if (side && sources.some((source) => source && source !== side)) {
      throw new HttpError(403, `source: The ${writer} can write only ${side} tasks`);
    }
  }

  /** Every row, in order, of the task that this version's id names. */
  rowsOfTask(versionId: string): StoredRow[] {
    const ids = [...(this.ids.get(splitDatedId(versionId).taskId) ?? [])].sort(compareText);
    return ids.flatMap((id) => this.rows.get(keyOfRow({ collection: 'tasks', id })) ?? []);
  }

  /** Throws the refusal, or stores the write. */
  put(writer: Writer, write: CheckedWrite, edited?: Pick<MergeNotes, 'whole' | 'stamps'>): void {
    this.requireOwner(writer, write);
    const { taskId, date } = splitDatedId(write.id);
    if (writer === 'clinic' && date < this.today) {
      throw new HttpError(400, `from: The clinic's changes start today (${this.today}) or later`);
    }
    const versions = new Map(this.versions.get(taskId));
    versions.delete(write.id);
    if (write.data !== null) {
      versions.set(write.id, recordOfRow('tasks', { ...write, stamp: 0 }));
    }
    if (!this.active.has(taskId) && this.active.size >= LIMITS.activeTasks && this.isActive(versions)) {
      throw new HttpError(400, `active: A patient has at most ${LIMITS.activeTasks} active tasks`);
    }

    const row = this.rows.put(write, edited);
    this.noteId(row.id);
    if (row.data !== null && row.task_source) {
      versions.set(row.id, recordOfRow('tasks', row));
      this.sources.set(taskId, row.task_source);
    }
    this.setVersions(taskId, versions);
    if (!edited && row.data !== null) {
      this.touched.add(taskId);
    }
  }

  removeSuperseded(): void {
    for (const taskId of this.touched) {
      const versions = buildPlan([...(this.versions.get(taskId)?.values() ?? [])]).get(taskId) ?? [];
      for (const { id } of supersededVersions(versions, this.zone)) {
        this.rows.put(checkWrite('server', { collection: 'tasks', id, stamp: null, record: null }, this.now));
      }
    }
  }

  private noteId(id: string): void {
    const { taskId } = splitDatedId(id);
    this.ids.set(taskId, (this.ids.get(taskId) ?? new Set<string>()).add(id));
  }

  private isActive(versions: ReadonlyMap<string, Task>): boolean {
    return countActiveTasks(buildPlan([...versions.values()]), this.today) > 0;
  }

  private setVersions(taskId: string, versions: Map<string, Task>): void {
    this.versions.set(taskId, versions);
    this.active.delete(taskId);
    if (this.isActive(versions)) {
      this.active.add(taskId);
    }
  }
}
