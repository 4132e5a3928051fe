import type { LivedTime, LocalDate } from '@protocol/core/calendar';
import { datedId, type Completion, type Taking, type Task } from '@protocol/core/records';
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
    tasks.map(({ taskId, title, dose }) => ({
      id: datedId(taskId, date),
      taskId,
      date,
      completedAt,
      title,
      dose,
      ...outcome,
    })),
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

/** Records one taking of an as-needed task, now unless a time is given. `id` is a new one. */
export const takeAsNeeded = async (replica: Replica, id: string, task: Task, at?: LivedTime): Promise<Undo> => {
  const { taskId, title, dose } = task;
  await replica.save('takings', { id, taskId, title, dose, takenAt: at ?? (await readLivedNow(replica)) });
  return () => replica.remove('takings', id);
};

export const removeTaking = async (replica: Replica, taking: Taking): Promise<Undo> => {
  await replica.remove('takings', taking.id);
  return () => replica.save('takings', taking);
};
