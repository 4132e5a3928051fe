import {
  compareTasks,
  countActiveTasks,
  dosesOf,
  openDaysOf,
  standingOf,
  type TaskStanding,
} from '@protocol/core/adherence';
import { earlierDate, type LocalDate } from '@protocol/core/calendar';
import { LIMITS, type Task } from '@protocol/core/records';
import { useQuery } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';
import { marksFrom } from '../../plan/editing';
import { usePlan } from '../../plan/usePlan';

interface TaskEditing {
  /** The latest version of each dose, in the order of the day. None for a new task. */
  doses: Task[];
  standing?: TaskStanding;
  /** The day on which the item starts, for as long as that can still be chosen. */
  openFirstDay?: LocalDate;
  /** How many doses this item can have active before the plan is full. */
  room: number;
  /** The first day of a new amount for a dose. It is later than today if today's was taken. */
  doseFrom: (taskId: string) => LocalDate;
}

export const useTaskEditing = (taskId: string | undefined): TaskEditing => {
  const plan = usePlan();
  const today = useToday();
  const marks = useQuery(marksFrom(today));
  const all = taskId ? dosesOf(plan, taskId) : [];
  const live = all.filter((versions) => !versions.at(-1)?.deleted);
  const shown = live.length > 0 ? live : all;
  const firstDay = all.flatMap((versions) => versions[0]?.from ?? []).reduce(earlierDate, LIMITS.lastDate);
  const ownActive = countActiveTasks(new Map(live.map((versions, index) => [String(index), versions])), today);

  return {
    doses: shown.flatMap((versions) => versions.at(-1) ?? []).sort(compareTasks),
    standing: standingOf(shown[0] ?? [], today),
    openFirstDay: !taskId ? today : firstDay > today ? firstDay : undefined,
    room: LIMITS.activeTasks - countActiveTasks(plan, today) + ownActive,
    doseFrom: (id) => (marks ? openDaysOf(id, marks, today).doseFrom : today),
  };
};
