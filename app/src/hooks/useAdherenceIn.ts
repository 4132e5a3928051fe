import { adherenceIn, wholeWeeksOf, type Adherence } from '@protocol/core/adherence';
import type { DateRange } from '@protocol/core/calendar';
import { useMemo } from 'react';
import { useMarks } from './useMarks';
import { usePlan } from './usePlan';
import { useToday } from './useToday';

/** The same figures as `GET /adherence`. Undefined while they are being read. */
export const useAdherenceIn = ({ from, to }: DateRange): Adherence | undefined => {
  const plan = usePlan();
  const today = useToday();
  const marks = useMarks(wholeWeeksOf({ from, to }));
  return useMemo(() => marks && adherenceIn(plan, marks, { from, to }, today), [plan, marks, from, to, today]);
};
