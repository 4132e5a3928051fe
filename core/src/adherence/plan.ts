import type { LocalDate } from '../calendar';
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

export interface TaskStanding {
  /** The version in force, or the one that the task will start with. */
  task: Task;
  standing: 'active' | 'upcoming' | 'paused';
}

/** Every task that is not deleted, whether or not it is due today. */
export const standingsOn = (plan: Plan, today: LocalDate): TaskStanding[] =>
  [...plan.values()].flatMap((versions): TaskStanding[] => {
    const current = versionOn(versions, today);
    if (current?.active) {
      return [{ task: current, standing: 'active' }];
    }
    const next = versions.find(({ from, active }) => from > today && active);
    if (next) {
      return [{ task: next, standing: 'upcoming' }];
    }
    const latest = versions.at(-1);
    return latest && !latest.deleted ? [{ task: latest, standing: 'paused' }] : [];
  });

/** Tasks that are active today or will be. */
export const countActiveTasks = (plan: Plan, today: LocalDate): number =>
  standingsOn(plan, today).filter(({ standing }) => standing !== 'paused').length;
