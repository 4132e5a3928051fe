import type { LocalDate } from '@protocol/core/calendar';
import { datedId, type Completion, type Task } from '@protocol/core/records';
import { readLivedNow } from '../account/profile';
import type { Change, Replica } from '../store';

const record = async (
  replica: Replica,
  date: LocalDate,
  tasks: readonly Task[],
  outcome: Pick<Completion, 'status' | 'reason'>,
): Promise<void> => {
  const completedAt = await readLivedNow(replica);
  await replica.commit(
    tasks.map(({ taskId }): Change => ({
      collection: 'completions',
      save: { id: datedId(taskId, date), taskId, date, completedAt, ...outcome },
    })),
  );
};

export const tick = (replica: Replica, date: LocalDate, tasks: readonly Task[]): Promise<void> =>
  record(replica, date, tasks, { status: 'done' });

export const skip = (replica: Replica, date: LocalDate, task: Task, reason: Completion['reason']): Promise<void> =>
  record(replica, date, [task], { status: 'skipped', reason: reason || undefined });

export const reopen = (replica: Replica, date: LocalDate, tasks: readonly Task[]): Promise<void> =>
  replica.commit(tasks.map(({ taskId }) => ({ collection: 'completions', remove: datedId(taskId, date) })));

/** Puts back a tick with its first time. */
export const restore = (replica: Replica, completion: Completion): Promise<void> =>
  replica.save('completions', completion);
