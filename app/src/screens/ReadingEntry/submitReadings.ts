import { adviceAfterSaving, type Advice } from '@protocol/core/readings';
import type { Reading } from '@protocol/core/records';
import { addReadings, changeReading, readSurroundings } from '../../readings/recording';
import { clock } from '../../store';
import { askBeforeSaving } from './askBeforeSaving';

export interface Outcome {
  saved: Reading[];
  advice: Advice[];
}

const MEASURED_FIELDS = ['type', 'value', 'unit', 'qualifier', 'measuredAt'] as const;

/** Null if the patient thought better of it. A change to the note or context alone asks and advises nothing. */
export const submitReadings = async (readings: Reading[], stored?: Reading): Promise<Outcome | null> => {
  const measured = readings.filter(
    (reading) => !stored || MEASURED_FIELDS.some((field) => (reading[field] ?? null) !== (stored[field] ?? null)),
  );
  let advice: Advice[] = [];
  if (measured[0]) {
    const { nearby, targets } = await readSurroundings(measured[0].measuredAt);
    const others = nearby.filter(({ id }) => id !== stored?.id);
    if (!(await askBeforeSaving(measured, others))) return null;
    advice = adviceAfterSaving(measured, others, targets, clock.now());
  }
  await (stored && readings[0] ? changeReading(stored, readings[0]) : addReadings(readings));
  return { saved: readings, advice };
};
