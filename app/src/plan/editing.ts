import {
  createTask,
  editTask,
  MOST_DAYS_LIVED_AHEAD,
  openDaysOf,
  setTaskState,
  type Marks,
  type OpenDays,
  type TaskChoices,
  type TaskEdit,
  type TaskState,
} from '@protocol/core/adherence';
import { laterDate, shiftDate, type LocalDate } from '@protocol/core/calendar';
import type { Task } from '@protocol/core/records';
import { readToday } from '../account/profile';
import type { Replica } from '../store';
import { queries, type Query } from '../store/queries';

/** Today's, and those of the days that a flight west or a phone further east may have ticked already. */
export const marksFrom = (today: LocalDate): Query<Marks> =>
  queries.marks({ from: today, to: shiftDate(today, MOST_DAYS_LIVED_AHEAD) });

export const addTask = async (replica: Replica, taskId: string, choices: TaskChoices): Promise<void> => {
  const today = await readToday(replica);
  // A form left open over midnight still holds yesterday, which must not gain a missed task.
  await replica.save('tasks', createTask(taskId, choices, laterDate(today, choices.firstDay ?? today)));
};

const revise = async (
  replica: Replica,
  taskId: string,
  edits: (first: Task, days: OpenDays) => TaskEdit[],
): Promise<void> => {
  const today = await readToday(replica);
  const first = (await replica.read(queries.plan)).get(taskId)?.[0];
  if (!first) {
    throw new Error('There is no such task');
  }
  const days = openDaysOf(taskId, await replica.read(marksFrom(today)), today);
  await replica.commit(edits(first, days).map(({ id, fields }) => ({ collection: 'tasks', edit: id, fields })));
};

/** `before` is what the form opened with. */
export const changeTask = (replica: Replica, taskId: string, before: TaskChoices, after: TaskChoices): Promise<void> =>
  revise(replica, taskId, (first, days) => editTask(first, before, after, days));

export const switchTask = (replica: Replica, taskId: string, state: TaskState): Promise<void> =>
  revise(replica, taskId, (first, days) => [setTaskState(first, state, days)]);
