import { buildMarks, buildPlan, wholeWeeksOf, type Marks, type Plan } from '@protocol/core/adherence';
import { dateAt, type DateRange, type LocalDate } from '@protocol/core/calendar';
import { splitDatedId, type Completion } from '@protocol/core/records';
import type { RecordStore } from './recordStore';
import { fieldsIn } from './storedRows';

export interface AdherenceInputs {
  plan: Plan;
  marks: Marks;
  today: LocalDate;
}

/** What the engine in `core` needs for a range and the whole weeks that it touches. */
export const readAdherenceInputs = async (
  records: RecordStore,
  range: DateRange,
  now: number,
): Promise<AdherenceInputs> => {
  const completions = (await records.liveRows('completions', wholeWeeksOf(range))).map((row) => {
    // Spreading these two would take longer than reading the row.
    const { taskId, date } = splitDatedId(row.id);
    return { taskId, date, status: fieldsIn(row)?.status as Completion['status'] };
  });
  return {
    plan: buildPlan(await records.all('tasks')),
    marks: buildMarks(completions),
    today: dateAt(now, (await records.profile()).timezone),
  };
};
