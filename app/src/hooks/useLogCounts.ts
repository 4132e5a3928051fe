import { useMemo } from 'react';
import type { DayCounts } from '../store/digests';
import { useDayCounts } from './useRecords';

export const LOG_KINDS = ['meals', 'readings', 'journal'] as const;

export type LogCounts = Record<(typeof LOG_KINDS)[number], DayCounts>;

/** How many meals, readings and journal entries each day has. Undefined while they are being read. */
export const useLogCounts = (): LogCounts | undefined => {
  const meals = useDayCounts('meals');
  const readings = useDayCounts('readings');
  const journal = useDayCounts('journal-entries');
  return useMemo(() => meals && readings && journal && { meals, readings, journal }, [meals, readings, journal]);
};
