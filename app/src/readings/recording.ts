import { dateOf, shiftDate, type LivedTime } from '@protocol/core/calendar';
import { DEFAULT_TARGETS, TARGETS_ID, type Reading, type Targets } from '@protocol/core/records';
import { replica } from '../store';

/** What the repeat question and the advice look at: every reading near that time, a wearable's too. */
export const readSurroundings = async (at: LivedTime): Promise<{ nearby: Reading[]; targets: Targets }> => {
  const range = { from: shiftDate(dateOf(at), -1), to: shiftDate(dateOf(at), 1) };
  const [fingerSticks, sensor, targets] = await Promise.all([
    replica.range('readings', range),
    replica.range('sensor-readings', range),
    replica.find('targets', TARGETS_ID),
  ]);
  return { nearby: [...fingerSticks, ...sensor], targets: targets ?? DEFAULT_TARGETS };
};

export const addReadings = (readings: readonly Reading[]): Promise<void> =>
  replica.commit(readings.map((save) => ({ collection: 'readings', save })));

export const changeReading = (opened: Reading, reading: Reading): Promise<void> =>
  replica.edit('readings', opened, reading);

export const deleteReading = ({ id }: Reading): Promise<void> => replica.remove('readings', id);
