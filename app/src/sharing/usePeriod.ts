import { shiftDate, type DateRange, type LocalDate } from '@protocol/core/calendar';
import { dateRangeSchema } from '@protocol/core/records';
import { useState } from 'react';
import { useLatestDay } from '../hooks/useToday';

const DAYS = { month: 28, quarter: 84, year: 365 };

export type PeriodChoice = keyof typeof DAYS | 'all' | 'custom';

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
  const since = (days: number): LocalDate => shiftDate(lastDay, 1 - days);
  const chosenDates = choice === 'all' ? (everything ?? dates) : dates;
  const range = choice === 'all' || choice === 'custom' ? chosenDates : { from: since(DAYS[choice]), to: lastDay };
  const isRefused = choice === 'custom' && !dateRangeSchema.safeParse(range).success;
  const problem = range.from > range.to ? 'backwards' : 'tooLong';
  const choose = (next: PeriodChoice): void => {
    setDates(range);
    setChoice(next);
  };
  return { choice, range, problem: isRefused ? problem : undefined, choose, setDates };
};
