import { dateOf, shiftDate, type DateRange, type LivedTime } from '@protocol/core/calendar';
import { DEFAULT_TARGETS, TARGETS_ID, type Reading, type Targets } from '@protocol/core/records';
import { replica } from '../store';

/** The local value that is true while this device's form opens with both ketones and glucose. */
export const MEASURES_BOTH = 'measures-both';

export const daysAround = (at: LivedTime): DateRange => ({
  from: shiftDate(dateOf(at), -1),
  to: shiftDate(dateOf(at), 1),
});

/** What the repeat question and the advice look at. */
export const readSurroundings = async (at: LivedTime): Promise<{ nearby: Reading[]; targets: Targets }> => {
  const [nearby, targets] = await Promise.all([
    replica.range('readings', daysAround(at)),
    replica.find('targets', TARGETS_ID),
  ]);
  return { nearby, targets: targets ?? DEFAULT_TARGETS };
};

export const addReadings = (readings: readonly Reading[]): Promise<void> =>
  replica.commit(readings.map((save) => ({ collection: 'readings', save })));

export const changeReading = (opened: Reading, reading: Reading): Promise<void> =>
  replica.edit('readings', opened, reading);

/** Resolves to the readings as they stood, for an undo. */
export const deleteReadings = async (readings: readonly Reading[]): Promise<Reading[]> => {
  const standing = await Promise.all(readings.map(({ id }) => replica.find('readings', id)));
  for (const { id } of readings) await replica.remove('readings', id);
  return standing.filter((reading) => !!reading);
};

export const rememberMeasuresBoth = (measuresBoth: boolean): Promise<void> =>
  replica.setLocal(MEASURES_BOTH, measuresBoth);
