import { shiftDate, type LocalDate } from '../calendar';
import { compareText } from '../order';
import type { Task } from '../records';

/** Every version of every task, by `taskId`, earliest first. */
export type Plan = ReadonlyMap<string, readonly Task[]>;

export const buildPlan = (tasks: readonly Task[]): Plan => {
  const plan = new Map<string, Task[]>();
  for (const task of [...tasks].sort((a, b) => compareText(a.from, b.from) || compareText(a.taskId, b.taskId))) {
    const versions = plan.get(task.taskId) ?? [];
    versions.push(task);
    plan.set(task.taskId, versions);
  }
  return plan;
};

/** Undefined before the task's first version. */
export const versionOn = (versions: readonly Task[], date: LocalDate): Task | undefined =>
  versions.filter((version) => version.from <= date).at(-1);

export const firstPlannedDate = (plan: Plan): LocalDate | undefined =>
  [...plan.values()].flatMap((versions) => versions[0]?.from ?? []).sort()[0];

/** Active and not past its last day, whatever its schedule says. */
export const isRunningOn = ({ active, until }: Pick<Task, 'active' | 'until'>, date: LocalDate): boolean =>
  active && !(until && until < date);

export interface TaskStanding {
  /** The version in force, or the one that the task will start with. */
  task: Task;
  /** The patient pauses. The clinic stops, and so does a delete. A task is finished after its last day. */
  standing: 'active' | 'upcoming' | 'paused' | 'stopped' | 'finished';
  /** The day it starts, was paused or was stopped, or its last day if it is finished. If active, its version's first day. */
  date: LocalDate;
}

/** Undefined only if there are no versions. */
export const standingOf = (versions: readonly Task[], today: LocalDate): TaskStanding | undefined => {
  const current = versionOn(versions, today);
  if (current && isRunningOn(current, today)) {
    return { task: current, standing: 'active', date: current.from };
  }
  const next = versions.find((version) => version.from > today && isRunningOn(version, version.from));
  if (next) {
    return { task: next, standing: 'upcoming', date: next.from };
  }
  const task = versions.at(-1);
  if (!task) {
    return undefined;
  }
  // An edit during a pause adds a version, which does not move the day on which the pause began.
  const halt = versions[versions.map(({ active }) => active).lastIndexOf(true) + 1];
  const until = (halt ? versionOn(versions, shiftDate(halt.from, -1)) : task)?.until;
  if (until && (!halt || until < halt.from)) {
    return { task, standing: 'finished', date: until };
  }
  const standing = task.deleted || task.source === 'assigned' ? 'stopped' : 'paused';
  return { task, standing, date: (halt ?? task).from };
};

/** Every task that is not deleted, whether or not it is due today. */
export const standingsOn = (plan: Plan, today: LocalDate): TaskStanding[] =>
  [...plan.values()].flatMap((versions) => standingOf(versions, today) ?? []).filter(({ task }) => !task.deleted);

/** Tasks that are active today or will be. */
export const countActiveTasks = (plan: Plan, today: LocalDate): number =>
  standingsOn(plan, today).filter(({ standing }) => standing === 'active' || standing === 'upcoming').length;
