import { instantOf, MINUTE_MS } from '../calendar';
import { classedLevel, isRepeatOf } from '../readings';
import { ROWS_PER_STEP, type FileReading, type Steps } from './types';

// At least as long as the window for a repeat, so a match lies in the same slot or the next on either side.
const SLOT_MS = 2 * MINUTE_MS;

const slotOf = (reading: FileReading, shift = 0): string =>
  `${reading.type} ${classedLevel(reading)} ${Math.floor(instantOf(reading.measuredAt) / SLOT_MS) + shift}`;

export interface SortedReadings {
  fresh: FileReading[];
  duplicates: FileReading[];
}

/** A duplicate repeats a held reading within two minutes, or an earlier row of the file to the second. */
export function* separateDuplicates(
  incoming: readonly FileReading[],
  held: readonly FileReading[],
): Steps<SortedReadings> {
  const total = held.length + incoming.length;
  let done = 0;
  const slots = new Map<string, FileReading[]>();
  for (const reading of held) {
    const slot = slotOf(reading);
    slots.set(slot, [...(slots.get(slot) ?? []), reading]);
    if (++done % ROWS_PER_STEP === 0) {
      yield done / total;
    }
  }
  const sorted: SortedReadings = { fresh: [], duplicates: [] };
  const inFile = new Set<string>();
  for (const reading of incoming) {
    const key = `${reading.type} ${classedLevel(reading)} ${instantOf(reading.measuredAt)}`;
    const isHeld = [0, -1, 1].some((shift) =>
      slots.get(slotOf(reading, shift))?.some((other) => isRepeatOf(reading, other)),
    );
    (isHeld || inFile.has(key) ? sorted.duplicates : sorted.fresh).push(reading);
    inFile.add(key);
    if (++done % ROWS_PER_STEP === 0) {
      yield done / total;
    }
  }
  return sorted;
}
