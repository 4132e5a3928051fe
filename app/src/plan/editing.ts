import {
  asItem,
  createItem,
  dosesOf,
  MOST_DAYS_LIVED_AHEAD,
  reviseItem,
  setItemState,
  type ItemChoices,
  type Marks,
  type TaskChoices,
  type TaskEdit,
  type TaskState,
  type TaskVersion,
} from '@protocol/core/adherence';
import { laterDate, shiftDate, type LocalDate } from '@protocol/core/calendar';
import type { Task } from '@protocol/core/records';
import { readToday } from '../account/profile';
import type { Replica } from '../store';
import { queries, type Query } from '../store/queries';

/** Today's, and those of the days that a flight west or a phone further east may have ticked already. */
export const marksFrom = (today: LocalDate): Query<Marks> =>
  queries.marks({ from: today, to: shiftDate(today, MOST_DAYS_LIVED_AHEAD) });

const commit = (replica: Replica, added: readonly TaskVersion[], edits: readonly TaskEdit[]): Promise<void> =>
  replica.commit([
    ...added.map((save) => ({ collection: 'tasks' as const, save })),
    ...edits.map(({ id, fields }) => ({ collection: 'tasks' as const, edit: id, fields })),
  ]);

const readDoses = async (replica: Replica, taskId: string): Promise<(readonly Task[])[]> => {
  const doses = dosesOf(await replica.read(queries.plan), taskId);
  if (doses.length === 0) {
    throw new Error('There is no such task');
  }
  return doses;
};

export const addItem = async (replica: Replica, itemId: string, choices: ItemChoices): Promise<void> => {
  const today = await readToday(replica);
  // A form left open over midnight still holds yesterday, which must not gain a missed task.
  await commit(replica, createItem(itemId, choices, laterDate(today, choices.firstDay ?? today)), []);
};

/** Changes the item that has this task as a dose. `before` is what the form opened with. Returns the doses that it added. */
export const changeItem = async (
  replica: Replica,
  taskId: string,
  before: ItemChoices,
  after: ItemChoices,
): Promise<TaskVersion[]> => {
  const today = await readToday(replica);
  const marks = await replica.read(marksFrom(today));
  const ticks = await replica.range('completions', { from: today, to: today });
  const { added, edits } = reviseItem(await readDoses(replica, taskId), before, after, { today, marks, ticks });
  await commit(replica, added, edits);
  return added;
};

/** As `changeItem`, for a change that shows only this dose. */
export const changeTask = async (
  replica: Replica,
  taskId: string,
  before: TaskChoices,
  after: TaskChoices,
): Promise<void> => {
  await changeItem(replica, taskId, asItem(taskId, before), asItem(taskId, after));
};

/** Pauses, resumes or deletes every dose of the task's item. */
export const switchTask = async (replica: Replica, taskId: string, state: TaskState): Promise<void> => {
  const today = await readToday(replica);
  const marks = await replica.read(marksFrom(today));
  await commit(replica, [], setItemState(await readDoses(replica, taskId), state, marks, today));
};
