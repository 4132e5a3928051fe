import { rangeOfMonth, type Month } from '@protocol/core/calendar';
import { rate, sumOf, type RatedShare } from '@protocol/core/progress';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { GRADES } from '../constants/grades';
import { useToday } from '../hooks/useToday';
import type { DayMarks } from './MonthGrid';
import { lookOfShare, shareInWords } from './tally';
import { useRatedAdherence } from './useProgress';

export const GRADE_LEGEND = [GRADES.good, GRADES.fair, GRADES.low];

/** A month's total, and each day's grade or reason for being away. Undefined while they are being read. */
export const useMonth = (month: Month): { marks: DayMarks; share: RatedShare } | undefined => {
  const { t } = useTranslation();
  const today = useToday();
  const adherence = useRatedAdherence(rangeOfMonth(month));
  return useMemo(
    () =>
      adherence && {
        marks: new Map(
          adherence.days.map((day) => [day.date, { look: lookOfShare(day), spoken: shareInWords(t, day) }]),
        ),
        share: rate(sumOf(adherence.days), adherence.days, today, adherence.absences),
      },
    [adherence, t, today],
  );
};
