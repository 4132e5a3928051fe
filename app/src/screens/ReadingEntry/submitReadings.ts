import type { WallTime } from '@protocol/core/calendar';
import { adviceAfterSaving, type Advice } from '@protocol/core/readings';
import type { Reading } from '@protocol/core/records';
import { addReadings, changeReading, readSurroundings } from '../../readings/recording';
import { clock } from '../../store';
import { askBeforeSaving } from './askBeforeSaving';

export interface Outcome {
  saved: Reading[];
  advice: Advice[];
  /** The time that the patient gave; null for "just now". */
  when: WallTime | null;
}

const MEASURED_FIELDS = ['type', 'value', 'unit', 'qualifier', 'measuredAt'] as const;

/**
 * Resolves to the advice, or to null if the patient thought better of it. `stored` are the same readings as they were
 * opened. A change to the note or context alone asks and advises nothing.
 */
export const submitReadings = async (readings: Reading[], stored?: readonly Reading[]): Promise<Advice[] | null> => {
  const measured = readings.filter((reading, index) =>
    MEASURED_FIELDS.some((field) => (reading[field] ?? null) !== (stored?.[index]?.[field] ?? null)),
  );
  let advice: Advice[] = [];
  if (measured[0]) {
    const { nearby, targets } = await readSurroundings(measured[0].measuredAt);
    const others = nearby.filter((other) => !readings.some(({ id }) => id === other.id));
    if (!(await askBeforeSaving(measured, others))) return null;
    advice = adviceAfterSaving(readings, others, targets, clock.now());
  }
  if (!stored) await addReadings(readings);
  for (const [index, opened] of stored?.entries() ?? []) await changeReading(opened, readings[index] ?? opened);
  return advice;
};
