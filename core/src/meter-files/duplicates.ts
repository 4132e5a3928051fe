import { instantOf, MINUTE_MS } from '../calendar';
import { classedLevel, isRepeatOf } from '../readings';
import { FILE_ROW_PREFIX, type Reading } from '../records';
import { ROWS_PER_STEP, type FileReading, type Steps } from './types';

// At least as long as the window for a repeat, so a match lies in the same slot or the next on either side.
const SLOT_MS = 2 * MINUTE_MS;

const slotOf = (reading: FileReading, shift = 0): string =>
  `${reading.type} ${classedLevel(reading)} ${Math.floor(instantOf(reading.measuredAt) / SLOT_MS) + shift}`;

/** What the file said. It stays with a reading that is corrected, and goes with one that is deleted. */
const externalIdOf = (reading: FileReading): string =>
  `${FILE_ROW_PREFIX}${reading.type} ${classedLevel(reading)} ${instantOf(reading.measuredAt)}`;

export type FreshReading = FileReading & Pick<Reading, 'externalId'>;

export interface SortedReadings {
  fresh: FreshReading[];
  duplicates: FileReading[];
}

/**
 * A duplicate repeats a held reading within two minutes, or an earlier row of the file to the second.
 * So is a row that was imported and then corrected, since adding it again would undo the correction.
 */
export function* separateDuplicates(
  incoming: readonly FileReading[],
  held: readonly FreshReading[],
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
  const taken = new Set(held.map(({ externalId }) => externalId));
  for (const reading of incoming) {
    const externalId = externalIdOf(reading);
    const isHeld = [0, -1, 1].some((shift) =>
      slots.get(slotOf(reading, shift))?.some((other) => isRepeatOf(reading, other)),
    );
    if (isHeld || taken.has(externalId)) sorted.duplicates.push(reading);
    else sorted.fresh.push({ ...reading, externalId });
    taken.add(externalId);
    if (++done % ROWS_PER_STEP === 0) {
      yield done / total;
    }
  }
  return sorted;
}
