import {
  absenceOn,
  adherenceIn,
  outcomeOn,
  wholeWeeksOf,
  type DayAdherence,
  type Outcome,
} from '@protocol/core/adherence';
import { dateOf, earlierDate, monthOf, rangeOfMonth, type LocalDate, type Month } from '@protocol/core/calendar';
import { lastDayOfTask, slipsIn, type Tally } from '@protocol/core/progress';
import type { Task } from '@protocol/core/records';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { AWAY, OUTCOMES, TAKEN, TO_DO, type Look } from '../../constants/grades';
import { useQuery } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';
import { takingsIn } from '../../plan/takings';
import { useAbsences } from '../../plan/usePlan';
import type { DayMark, DayMarks } from '../../progress/MonthGrid';
import { useMarks } from '../../progress/useProgress';

export type Versions = readonly [Task, ...Task[]];

/** The month of `date`, or without one the task's last month with data. Undefined while that is being found. */
export const useOpeningMonth = (versions: Versions, date: LocalDate | undefined): Month | undefined => {
  const today = useToday();
  const from = date ? today : earlierDate(versions[0].from, today);
  const marks = useMarks(wholeWeeksOf({ from, to: today }));
  // Years of takings are read only for a task that can have some.
  const isAsNeeded = versions.some(({ schedule }) => schedule?.type === 'as-needed');
  const takings = useQuery(takingsIn({ from: isAsNeeded ? from : today, to: today }));
  return useMemo(() => {
    if (date) return monthOf(earlierDate(date, today));
    return marks && takings && monthOf(lastDayOfTask(versions, marks, takings, { from, to: today }) ?? today);
  }, [versions, date, marks, takings, from, today]);
};

const lookOfOutcome = ({ date, due }: DayAdherence, outcome: Outcome, today: LocalDate): Look | undefined => {
  if (outcome === 'open') return due === 0 ? undefined : date === today ? TO_DO : OUTCOMES.open;
  return due === 0 && outcome === 'done' ? OUTCOMES.notScheduled : OUTCOMES[outcome];
};

interface TaskMonth {
  marks: DayMarks;
  /** Counted as in What slips and the visit summary. */
  share: Tally;
  /** What that leaves out. */
  daysAway: number;
  isOpenToday: boolean;
  /** As needed. */
  timesTaken: number;
}

/** What became of one task on each day of a month. Undefined while it is being read. */
export const useTaskMonth = (versions: Versions, month: Month): TaskMonth | undefined => {
  const { t } = useTranslation();
  const today = useToday();
  const range = rangeOfMonth(month);
  const marks = useMarks(wholeWeeksOf(range));
  const allTakings = useQuery(takingsIn(range));
  const absences = useAbsences();
  if (!marks || !allTakings || !absences) return undefined;

  const { taskId } = versions[0];
  const takenOn = allTakings.filter((taking) => taking.taskId === taskId).map(({ takenAt }) => dateOf(takenAt));
  const plan = new Map([[taskId, versions]]);
  const { days } = adherenceIn(plan, marks, range, today);
  const markOf = (day: DayAdherence): DayMark => {
    const count = takenOn.filter((date) => date === day.date).length;
    if (count > 0) return { look: TAKEN, spoken: t('progress.taken', { count }) };
    const outcome = outcomeOn(marks, taskId, day.date);
    const absence = outcome === 'open' && day.due > 0 && absenceOn(absences, day.date);
    const look = absence ? AWAY[absence.reason] : lookOfOutcome(day, outcome, today);
    return { look, spoken: t(look?.labelKey ?? 'progress.nothingDue') };
  };
  return {
    marks: new Map(days.map((day) => [day.date, markOf(day)])),
    share: slipsIn({ plan, marks, absences, today }, range).total,
    daysAway: days.filter(({ date, due }) => due > 0 && date <= today && absenceOn(absences, date)).length,
    isOpenToday: days.some(({ date, due, done, skipped }) => date === today && due > done + skipped),
    timesTaken: takenOn.length,
  };
};
