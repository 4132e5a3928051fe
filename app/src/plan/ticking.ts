import type { LocalDate } from '@protocol/core/calendar';
import { datedId, type Completion, type Task } from '@protocol/core/records';
import { readLivedNow } from '../account/profile';
import type { Replica, Undo } from '../store';

const record = async (
  replica: Replica,
  date: LocalDate,
  tasks: readonly Task[],
  outcome: Pick<Completion, 'status' | 'reason'>,
): Promise<Undo> => {
  const completedAt = await readLivedNow(replica);
  return replica.commitTicks(
    tasks.map(({ taskId }) => ({ id: datedId(taskId, date), taskId, date, completedAt, ...outcome })),
  );
};

export const tick = (replica: Replica, date: LocalDate, tasks: readonly Task[]): Promise<Undo> =>
  record(replica, date, tasks, { status: 'done' });

export const skip = (replica: Replica, date: LocalDate, task: Task, reason: Completion['reason']): Promise<Undo> =>
  record(replica, date, [task], { status: 'skipped', reason: reason || undefined });

/** Deletes the tick or the skip, whichever device made it. */
export const reopen = (replica: Replica, date: LocalDate, tasks: readonly Task[]): Promise<void> =>
  replica.commit(tasks.map(({ taskId }) => ({ collection: 'completions', remove: datedId(taskId, date) })));

/** Puts back a tick or a skip with its first time. */
export const restore = (replica: Replica, completion: Completion): Promise<void> =>
  replica.save('completions', completion);
