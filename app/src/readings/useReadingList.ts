import type { LocalDate } from '@protocol/core/calendar';
import type { Targets, Unit } from '@protocol/core/records';
import { useMemo } from 'react';
import { useHasLargeText } from '../components';
import { useToday } from '../hooks/useToday';
import { useUser } from '../hooks/useUser';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { useTargets } from './useReadings';

export interface ReadingList {
  glucoseUnit: Unit;
  targets?: Targets;
  today: LocalDate;
  hasLargeText: boolean;
  open: (id: string) => void;
}

/** What every row of a list of readings needs. The list watches the store and the clock once, for all of them. */
export const useReadingList = (): ReadingList => {
  const navigation = useAppNavigation();
  const { glucoseUnit } = useUser();
  const targets = useTargets();
  const today = useToday();
  const hasLargeText = useHasLargeText();
  return useMemo(
    () => ({ glucoseUnit, targets, today, hasLargeText, open: (id) => navigation.navigate('ReadingEditor', { id }) }),
    [glucoseUnit, targets, today, hasLargeText, navigation],
  );
};
