import { supersededVersions } from '@protocol/core/adherence';
import { dateAt, type LocalDate } from '@protocol/core/calendar';
import { compareText } from '@protocol/core/order';
import { LIMITS, splitDatedId, type Task, type Writer } from '@protocol/core/records';
import { keyOfRow } from '@protocol/core/sync';
import { HttpError } from '../http/httpError';
import { checkWrite, type CheckedWrite } from './checkWrite';
import { fieldsIn, type StoredRow } from './storedRows';
import { TaskVersions } from './taskVersions';
import type { MergeNotes, WorkingSet } from './workingSet';

export const TASK_SOURCES: Partial<Record<Writer, Task['source']>> = { patient: 'custom', clinic: 'assigned' };

/** The rules that hold between a patient's task versions. It needs all of them in the working set. */
export class TaskRules {
  private readonly today: LocalDate;
  private readonly tasks = new Map<string, TaskVersions>();
  private readonly touched = new Set<TaskVersions>();
  private readonly active = new Set<TaskVersions>();
  private readonly laterVersions = new Set<string>();
  private versionsReached = 0;

  constructor(
    private readonly rows: WorkingSet,
    private readonly zone: string,
    private readonly now: number,
  ) {
    this.today = dateAt(now, zone);
    for (const row of rows.rowsOf('tasks').sort((a, b) => compareText(a.id, b.id))) {
      this.taskOf(row.id).set(row);
    }
    this.tasks.forEach((task) => this.noteActivity(task));
  }

  /** A task belongs to the side that first wrote it. Ask before the write is compared, or its outcome shows what the task holds. */
  requireOwner(writer: Writer, write: CheckedWrite): void {
    const side = TASK_SOURCES[writer];
    if (side && [this.taskOf(write.id).source, write.task_source].some((source) => source && source !== side)) {
      throw new HttpError(403, `source: The ${writer} can write only ${side} tasks`);
    }
  }

  /** The rows, in order, that an edit of a task can change or be made from. */
  rowsReachedBy({ id, changes }: CheckedWrite): StoredRow[] {
    const reached = this.rowsFrom(id, changes?.from ? '' : id);
    this.allowChangesTo(reached.slice(1));
    return reached;
  }

  /** Throws the refusal, or stores the write. */
  put(writer: Writer, write: CheckedWrite, edited?: Pick<MergeNotes, 'whole' | 'stamps'>): void {
    this.requireOwner(writer, write);
    const task = this.taskOf(write.id);
    if (writer === 'clinic' && splitDatedId(write.id).date < this.today) {
      throw new HttpError(400, `from: The clinic's changes start today (${this.today}) or later`);
    }
    if (!task.has(write.id) && task.size >= LIMITS.versionsPerTask) {
      throw new HttpError(400, `id: A task has at most ${LIMITS.versionsPerTask.toLocaleString('en')} versions`);
    }
    if (!task.isActive() && task.isActivatedBy(write) && this.active.size >= LIMITS.activeTasks) {
      throw new HttpError(400, `active: A patient has at most ${LIMITS.activeTasks} active tasks`);
    }
    if (!edited && fieldsIn(write)?.active === false) {
      // A stop removes the later versions that were written before it.
      const later = this.rowsFrom(write.id, write.id).filter(({ id, data }) => id > write.id && data !== null);
      this.allowChangesTo(later.filter(({ stamp }) => stamp < (write.stamp ?? Infinity)));
    }
    task.set(this.rows.put(write, edited));
    this.noteActivity(task);
    if (!edited && write.data !== null) {
      this.touched.add(task);
    }
  }

  removeSuperseded(): void {
    for (const task of this.touched) {
      for (const { id } of supersededVersions(task.live(), this.zone)) {
        task.set(this.rows.put(checkWrite('server', { collection: 'tasks', id, stamp: null, record: null }, this.now)));
      }
    }
  }

  all(): Iterable<TaskVersions> {
    return this.tasks.values();
  }

  taskOf(versionId: string): TaskVersions {
    const { taskId } = splitDatedId(versionId);
    const task = this.tasks.get(taskId) ?? new TaskVersions(taskId, this.today);
    this.tasks.set(taskId, task);
    return task;
  }

  private rowsFrom(versionId: string, from: string): StoredRow[] {
    const ids = this.taskOf(versionId).idsFrom(from);
    return ids.flatMap((id) => this.rows.get(keyOfRow({ collection: 'tasks', id })) ?? []);
  }

  /** Everyone waits while changed rows are stored, so a change and a batch can each reach only so many. */
  private allowChangesTo(later: readonly StoredRow[]): void {
    const most = LIMITS.laterVersionsPerChange;
    if (later.length > most) {
      throw new HttpError(
        400,
        `id: A change reaches at most ${most.toLocaleString('en')} later versions of its task. Date it later`,
      );
    }
    const added = later.filter(({ id }) => !this.laterVersions.has(id));
    if (this.laterVersions.size + added.length > most || this.versionsReached + later.length > LIMITS.versionsPerTask) {
      throw new HttpError(413, 'id: Too many versions of tasks were changed at once. Send this change again');
    }
    added.forEach(({ id }) => this.laterVersions.add(id));
    this.versionsReached += later.length;
  }

  private noteActivity(task: TaskVersions): void {
    if (task.isActive()) {
      this.active.add(task);
    } else {
      this.active.delete(task);
    }
  }
}
