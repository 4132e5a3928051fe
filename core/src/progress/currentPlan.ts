import { compareTasks, groupItems, nextDueDates, standingsOn, type Plan, type TaskStanding } from '../adherence';
import { laterDate, shiftDate, type LocalDate } from '../calendar';
import { LIMITS, type Task } from '../records';
import { planChangesIn, type PlanChange } from './planChanges';

export interface PlannedDose extends TaskStanding {
  /** Its place among its item's doses of a day, from 1, and their number. */
  place: number;
  places: number;
  /** The first day that it was ever in the plan. */
  startedOn: LocalDate;
  /** The first day of today's amount, if it was another before. */
  doseSince?: LocalDate;
  /** What is already set to change, earliest first. */
  steps: PlanChange[];
  /** Only on a cycle, whose words alone do not say which days are meant. */
  nextDue?: LocalDate;
}

const doseSince = (versions: readonly Task[], { from, dose }: Task): LocalDate | undefined => {
  const taken = versions.filter((version) => version.active && version.from <= from);
  const lastOther = taken.map((version) => (version.dose ?? '') === (dose ?? '')).lastIndexOf(false);
  return lastOther < 0 ? undefined : taken[lastOther + 1]?.from;
};

/** Every dose that is being taken, is to start or is paused, in the order of the day. */
export const currentPlanOn = (plan: Plan, today: LocalDate): PlannedDose[] =>
  groupItems(standingsOn(plan, today).filter(({ standing }) => standing !== 'stopped' && standing !== 'finished'))
    .flatMap((doses) =>
      doses.map((dose) => {
        const { task } = dose;
        const versions = plan.get(task.taskId) ?? [];
        const from = laterDate(today, task.from);
        const later = { from: shiftDate(from, 1), to: LIMITS.lastDate };
        const alike = doses.filter(({ standing }) => standing === dose.standing);
        return {
          ...dose,
          place: alike.indexOf(dose) + 1,
          places: alike.length,
          startedOn: (versions.find(({ active }) => active) ?? task).from,
          doseSince: doseSince(versions, task),
          // The last day is told with the schedule.
          steps: planChangesIn(new Map([[task.taskId, versions]]), later).filter(({ type }) => type !== 'finished'),
          nextDue: task.schedule?.type === 'cycle' ? nextDueDates(task, from, 1)[0] : undefined,
        };
      }),
    )
    .sort((a, b) => compareTasks(a.task, b.task));
