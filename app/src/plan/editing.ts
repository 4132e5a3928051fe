import { createTask, editTask, setTaskState, type Revision } from '@protocol/core/adherence';
import { laterDate, type LocalDate } from '@protocol/core/calendar';
import { datedId, type Task, type TaskDetails } from '@protocol/core/records';
import { readToday } from '../account/profile';
import type { Change, Replica } from '../store';
import { queries } from '../store/queries';

const commitRevision = (replica: Replica, { save, remove }: Revision): Promise<void> =>
  replica.commit([
    ...save.map((version): Change => ({ collection: 'tasks', save: version })),
    ...remove.map((id): Change => ({ collection: 'tasks', remove: id })),
  ]);

const readVersions = async (replica: Replica, taskId: string): Promise<readonly Task[]> =>
  (await replica.read(queries.plan)).get(taskId) ?? [];

/** Adds the task, or changes it if it exists. */
export const saveTask = async (
  replica: Replica,
  taskId: string,
  details: TaskDetails,
  firstDay: LocalDate,
): Promise<void> => {
  const [today, versions] = [await readToday(replica), await readVersions(replica, taskId)];
  if (versions.length === 0) {
    // A form left open over midnight still holds yesterday, which must not gain a missed task.
    return commitRevision(replica, createTask(taskId, details, laterDate(today, firstDay)));
  }
  const isDoneToday = (await replica.find('completions', datedId(taskId, today)))?.status === 'done';
  return commitRevision(replica, editTask(versions, details, { today, firstDay, isDoneToday }));
};

export const switchTask = async (
  replica: Replica,
  taskId: string,
  state: Parameters<typeof setTaskState>[1],
): Promise<void> =>
  commitRevision(replica, setTaskState(await readVersions(replica, taskId), state, await readToday(replica)));
