import { supersededVersions } from '@protocol/core/adherence';
import { dateAt, type LocalDate } from '@protocol/core/calendar';
import { compareText } from '@protocol/core/order';
import { LIMITS, splitDatedId, type Task, type Writer } from '@protocol/core/records';
import { keyOfRow } from '@protocol/core/sync';
import { HttpError } from '../http/httpError';
import { checkWrite, type CheckedWrite } from './checkWrite';
import type { StoredRow } from './storedRows';
import { TaskVersions } from './taskVersions';
import type { MergeNotes, WorkingSet } from './workingSet';

export const TASK_SOURCES: Partial<Record<Writer, Task['source']>> = { patient: 'custom', clinic: 'assigned' };

/** The rules that hold between a patient's task versions. It needs all of them in the working set. */
export class TaskRules {
  private readonly today: LocalDate;
  private readonly tasks = new Map<string, TaskVersions>();
  private readonly touched = new Set<TaskVersions>();
  private readonly active = new Set<TaskVersions>();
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
    if (this.versionsReached >= LIMITS.versionsPerTask) {
      throw new HttpError(413, 'id: Too many versions of tasks were changed at once. Send this change again');
    }
    const ids = this.taskOf(id).idsFrom(changes?.from ? '' : id);
    this.versionsReached += ids.length;
    return ids.flatMap((each) => this.rows.get(keyOfRow({ collection: 'tasks', id: each })) ?? []);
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

  private noteActivity(task: TaskVersions): void {
    if (task.isActive()) {
      this.active.add(task);
    } else {
      this.active.delete(task);
    }
  }
}
