import { dateAt, shiftDate, type LocalDate } from '@protocol/core/calendar';
import { datedId, splitDatedId } from '@protocol/core/records';
import { isTooFarAhead, type WireWrite } from '@protocol/core/sync';
import type { RecordStore } from './recordStore';
import type { SentRow } from './storedRows';

// An offline device cannot tell a clock that was set ahead from time passing, so it dates a change to the plan from a
// day that has not come. Left so, a paused task would stay due until then.

export interface Redated {
  writes: WireWrite[];
  /** What stands under each id that the device used in error. */
  corrections: SentRow[];
}

/** How many days after the device's own today the write holds from, if that is where its date came from. */
const delayOf = ({ id, stamp }: WireWrite, today: LocalDate, zone: string): number | undefined => {
  const deviceToday = dateAt(stamp, zone);
  return deviceToday > today
    ? [0, 1].find((days) => id === datedId(splitDatedId(id).taskId, shiftDate(deviceToday, days)))
    : undefined;
};

/** Moves changes to the plan from a device's wrong today to the true one. A date that the patient chose stays. */
export const redateTasks = async (records: RecordStore, writes: WireWrite[], now: number): Promise<Redated> => {
  const suspects = writes.filter(
    ({ collection, stamp, fields }) => collection === 'tasks' && fields && !fields.from && isTooFarAhead(stamp, now),
  );
  if (suspects.length === 0) {
    return { writes, corrections: [] };
  }
  const { timezone } = await records.profile();
  const today = dateAt(now, timezone);
  const misdated = suspects.flatMap((write) => {
    const delay = delayOf(write, today, timezone);
    return delay === undefined ? [] : { write, delay, taskId: splitDatedId(write.id).taskId };
  });
  // A day that is recorded keeps its plan. The changes move together, so that the doses of an item stay in step.
  const recorded = new Set((await records.all('completions', { from: today, to: today })).map(({ taskId }) => taskId));
  const wait = misdated.some(({ taskId }) => recorded.has(taskId)) ? 1 : 0;
  const moved = new Map(
    misdated.map(({ write, delay, taskId }) => [write, datedId(taskId, shiftDate(today, Math.max(delay, wait)))]),
  );
  const corrections: SentRow[] = [];
  for (const id of new Set(misdated.map(({ write }) => write.id))) {
    corrections.push({ collection: 'tasks', id, stamp: 0, data: null, ...(await records.row('tasks', id)) });
  }
  return { writes: writes.map((write) => ({ ...write, id: moved.get(write) ?? write.id })), corrections };
};
