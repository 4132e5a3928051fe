import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { isRunningOn, itemIdOf, standingOf, versionOn, type Plan } from '@protocol/core/adherence';
import { shiftDate, type LocalDate } from '@protocol/core/calendar';
import { compareText } from '@protocol/core/order';
import { datedId, MOST_DOSES, taskDetailsFields, type Task, type TaskDetails } from '@protocol/core/records';
import type { Write } from '../../records/checkWrite';
import { removing, saving } from '../../records/recordStore';
import { refusal } from '../staffFile';

type Field = keyof TaskDetails;

const FIELDS = Object.keys(taskDetailsFields) as Field[];
const OF_THE_ITEM: Field[] = ['title', 'kind', 'instructions', 'until', 'repeatDays', 'schedule'];
const AMOUNT: Field[] = ['kind', 'dose'];
/** Fields that mean something only together. */
const LINKED: Field[][] = [AMOUNT, ['repeatDays', 'schedule'], ['reminderTimes', 'isOneDose']];

const agree = (a: TaskDetails, b: TaskDetails, fields = FIELDS): boolean =>
  fields.every((field) => isDeepStrictEqual(a[field] || null, b[field] || null));

const only = (details: TaskDetails, fields: readonly Field[]): TaskDetails =>
  Object.fromEntries(fields.map((field) => [field, details[field]])) as TaskDetails;

/** The version in force on that day, or the one that the dose will start with. Undefined if it has ended. */
export const liveVersion = (versions: readonly Task[] = [], date: LocalDate): Task | undefined => {
  const found = standingOf(versions, date);
  return found?.standing === 'active' || found?.standing === 'upcoming' ? found.task : undefined;
};

/** A patient's assigned plan while it is being changed. Nothing is stored until its `writes` are. */
export class PlanDraft {
  private readonly tasks: Map<string, readonly Task[]>;

  constructor(
    readonly stored: Plan,
    readonly today: LocalDate,
  ) {
    this.tasks = new Map(stored);
  }

  get plan(): Plan {
    return this.tasks;
  }

  runningOn(taskId: string, date: LocalDate): Task | undefined {
    const version = versionOn(this.versionsOf(taskId), date);
    return version && isRunningOn(version, date) ? version : undefined;
  }

  /** The first day of the unbroken run that includes this date. */
  begunOn(taskId: string, date: LocalDate): LocalDate | undefined {
    const from = this.runningOn(taskId, date)?.from;
    return from && (this.begunOn(taskId, shiftDate(from, -1)) ?? from);
  }

  /** Sets the dose from that day until its next step. If it already is that way, nothing changes, even in the past. */
  put(taskId: string, from: LocalDate, details: TaskDetails): void {
    const inForce = versionOn(this.versionsOf(taskId), from);
    if (!inForce?.active || !agree(inForce, details)) {
      this.set({ ...only(details, FIELDS), taskId, from, active: true, itemId: inForce?.itemId });
    }
  }

  /** As `put`, and what differs from `before` also reaches the later steps, but one with an amount of its own keeps it. */
  edit(taskId: string, from: LocalDate, before: TaskDetails, after: TaskDetails): void {
    let carried = FIELDS.filter((field) => !agree(before, after, LINKED.find((set) => set.includes(field)) ?? [field]));
    this.put(taskId, from, after);
    for (const step of this.versionsOf(taskId).filter((each) => each.from > from && each.active)) {
      carried = agree(step, before, AMOUNT) ? carried : carried.filter((field) => !AMOUNT.includes(field));
      const next = { ...step, ...only(after, carried) };
      if (!isRunningOn(next, next.from)) {
        this.dropComing(taskId, (each) => each === step);
      } else if (!agree(step, next)) {
        this.set(next);
      }
    }
  }

  /** A new dose that from that day on is like this one, with the same coming steps. */
  copy(taskId: string, from: LocalDate): string {
    const copyId = randomUUID();
    const first = this.runningOn(taskId, from);
    const later = this.versionsOf(taskId).filter((each) => each.from > from);
    [...(first ? [{ ...first, from }] : []), ...later].forEach((step) => this.set({ ...step, taskId: copyId }));
    return copyId;
  }

  stop(taskId: string, from: LocalDate): void {
    this.refusePast(from);
    const planned = versionOn(this.versionsOf(taskId), from);
    this.dropComing(taskId, (step) => step.from >= from && (step !== planned || step.active));
    const running = this.runningOn(taskId, from);
    if (running) {
      this.set({ ...running, from, active: false });
    }
  }

  dropComing(taskId: string, isDropped: (step: Task) => boolean): void {
    this.tasks.set(
      taskId,
      this.versionsOf(taskId).filter((step) => step.from <= this.today || !isDropped(step)),
    );
  }

  /** From the first change to these doses on, those that agree in all that an item shares are one item. */
  regroup(taskIds: readonly string[]): void {
    const steps = taskIds.flatMap((taskId) => this.versionsOf(taskId));
    const [first] = steps
      .filter((step) => this.isNew(step))
      .map(({ from }) => from)
      .sort();
    const lastItemIds = new Map<string, string>();
    for (const from of new Set(steps.flatMap((step) => (first && step.from >= first ? step.from : [])).sort())) {
      let rest = taskIds.flatMap((taskId) => this.runningOn(taskId, from) ?? []);
      const taken = new Set<string>();
      for (let [lead] = rest; lead; [lead] = rest) {
        const model = lead;
        const doses = rest.filter((dose) => agree(dose, model, OF_THE_ITEM));
        rest = rest.filter((dose) => !doses.includes(dose));
        if (doses.length > MOST_DOSES) {
          throw refusal(`slot: ${model.title} would have more than ${MOST_DOSES} doses a day`);
        }
        const known = doses.map((dose) => lastItemIds.get(dose.taskId) ?? itemIdOf(dose));
        const itemId = known.find((id) => !taken.has(id)) ?? randomUUID();
        taken.add(itemId);
        for (const dose of doses) {
          lastItemIds.set(dose.taskId, itemId);
          if ((doses.length > 1 ? dose.itemId : itemIdOf(dose)) !== itemId) {
            this.set({ ...dose, from, itemId });
          }
        }
      }
    }
  }

  newVersions(): Task[] {
    return [...this.tasks.values()].flat().filter((version) => this.isNew(version));
  }

  writes(): Write[] {
    return [...this.tasks].flatMap(([taskId, versions]) => [
      ...(this.stored.get(taskId) ?? [])
        .filter(({ id }) => !versions.some((version) => version.id === id))
        .map(({ id }) => removing('tasks', id)),
      ...versions.filter((version) => this.isNew(version)).map((version) => saving('tasks', version)),
    ]);
  }

  private versionsOf(taskId: string): readonly Task[] {
    return this.tasks.get(taskId) ?? [];
  }

  private isNew(version: Task): boolean {
    return !this.stored.get(version.taskId)?.includes(version);
  }

  private refusePast(from: LocalDate): void {
    if (from < this.today) {
      throw refusal(`from: ${from} has passed. Changes start today (${this.today}) or later`);
    }
  }

  private set(step: Omit<Task, 'id' | 'updatedAt' | 'source'>): void {
    this.refusePast(step.from);
    const version: Task = { ...step, id: datedId(step.taskId, step.from), source: 'assigned', updatedAt: '' };
    const others = this.versionsOf(step.taskId).filter(({ from }) => from !== step.from);
    this.tasks.set(
      step.taskId,
      [...others, version].sort((a, b) => compareText(a.from, b.from)),
    );
  }
}
