import { shiftDate, type DateRange, type LocalDate } from '@protocol/core/calendar';
import { weeksEndingAt } from '@protocol/core/progress';
import { dateRangeSchema } from '@protocol/core/records';
import { useState } from 'react';
import { useLatestDay } from '../hooks/useToday';

type Length = 'month' | 'quarter' | 'year';

export type PeriodChoice = Length | 'all' | 'custom';

/** Twelve weeks begin on a Monday, so that they are the twelve bars of the chart and of the summary. */
export const periodStart = (length: Length, lastDay: LocalDate): LocalDate =>
  length === 'quarter' ? weeksEndingAt(lastDay, 12).from : shiftDate(lastDay, 1 - (length === 'month' ? 28 : 365));

export interface Period {
  choice: PeriodChoice;
  range: DateRange;
  problem: 'backwards' | 'tooLong' | undefined;
  choose: (choice: PeriodChoice) => void;
  setDates: (range: DateRange) => void;
}

/** A stretch of days that the patient picks. `everything` is what the choice "all" covers. */
export const usePeriod = (initial: PeriodChoice, everything?: DateRange): Period => {
  const lastDay = useLatestDay();
  const [choice, setChoice] = useState(initial);
  const [dates, setDates] = useState<DateRange>({ from: lastDay, to: lastDay });
  const chosenDates = choice === 'all' ? (everything ?? dates) : dates;
  const range =
    choice === 'all' || choice === 'custom' ? chosenDates : { from: periodStart(choice, lastDay), to: lastDay };
  const isRefused = choice === 'custom' && !dateRangeSchema.safeParse(range).success;
  const problem = range.from > range.to ? 'backwards' : 'tooLong';
  const choose = (next: PeriodChoice): void => {
    setDates(range);
    setChoice(next);
  };
  return { choice, range, problem: isRefused ? problem : undefined, choose, setDates };
};
