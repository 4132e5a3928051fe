import { instantOf, livedTimeAt } from '@protocol/core/calendar';
import type { Reading } from '@protocol/core/records';
import { useMemo } from 'react';
import { newId } from '../device/ids';
import { replica } from '../store';
import { useRecentRecords } from './useRecords';
import { useUser } from './useUser';

/** Newest first. Undefined while they are being read. */
export const useLatestReadings = (count: number): Reading[] | undefined => {
  const recent = useRecentRecords('readings', count);
  return useMemo(
    () => recent && [...recent].sort((a, b) => instantOf(b.measuredAt) - instantOf(a.measuredAt)).slice(0, count),
    [recent, count],
  );
};

type Measurement = Pick<Reading, 'type' | 'value' | 'unit' | 'context' | 'note'>;

/** Gives a function that saves a reading as measured now. */
export const useAddReading = (): ((measurement: Measurement) => Promise<void>) => {
  const { timezone } = useUser();
  return (measurement) =>
    replica.save('readings', { ...measurement, id: newId(), measuredAt: livedTimeAt(Date.now(), timezone) });
};
