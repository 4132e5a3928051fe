import { dateAt, instantOf, type LocalDate } from '@protocol/core/calendar';
import { useCallback } from 'react';
import { useUser } from '../hooks/useUser';

/** The clinic may give the time in any zone. The patient reads the date in their own. */
export const usePublishedDate = (): ((published: { publishedAt: string }) => LocalDate) => {
  const { timezone } = useUser();
  return useCallback(({ publishedAt }) => dateAt(instantOf(publishedAt), timezone), [timezone]);
};
