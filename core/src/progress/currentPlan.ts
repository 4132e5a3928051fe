import { compareTasks, nextDueDates, standingsOn, type Plan, type TaskStanding } from '../adherence';
import { laterDate, shiftDate, type LocalDate } from '../calendar';
import { LIMITS } from '../records';
import { planChangesIn, type PlanChange } from './planChanges';

export interface PlannedDose extends TaskStanding {
  /** The first day that it was ever in the plan. */
  startedOn: LocalDate;
  /** What is already set to change, earliest first. */
  steps: PlanChange[];
  /** Only on a cycle, whose words alone do not say which days are meant. */
  nextDue?: LocalDate;
}

/** Every dose that is being taken, is to start or is paused, in the order of the day. */
export const currentPlanOn = (plan: Plan, today: LocalDate): PlannedDose[] =>
  standingsOn(plan, today)
    .filter(({ standing }) => standing !== 'stopped' && standing !== 'finished')
    .sort((a, b) => compareTasks(a.task, b.task))
    .map((standing) => {
      const { task } = standing;
      const versions = plan.get(task.taskId) ?? [];
      const from = laterDate(today, task.from);
      const coming = planChangesIn(new Map([[task.taskId, versions]]), {
        from: shiftDate(from, 1),
        to: LIMITS.lastDate,
      });
      return {
        ...standing,
        startedOn: (versions.find(({ active }) => active) ?? task).from,
        // The last day is told with the schedule.
        steps: coming.filter(({ type }) => type !== 'finished'),
        nextDue: task.schedule?.type === 'cycle' ? nextDueDates(task, from, 1)[0] : undefined,
      };
    });
