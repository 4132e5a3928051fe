import { dateOf, HOUR_MS, instantOf, wallInstantOf } from '../calendar';
import { isRepeatOf, REPEAT_WINDOW_MS } from '../readings';
import { FILE_ROW_PREFIX, type ImportPart, type Reading } from '../records';
import { importIdOf, mayBeTwins, partFinder } from './importLog';
import type { FileReading } from './types';

/** How far a reading may lie from the time at which the patient says that they usually measure. */
const USUAL_TIME_MS = 4 * HOUR_MS;

type Known = FileReading & Pick<Reading, 'externalId'>;

export const isFromFile = ({ externalId }: Pick<Reading, 'externalId'>): boolean =>
  Boolean(externalId?.startsWith(FILE_ROW_PREFIX));

/** Finds what lies within the window for a repeat, by instant or by wall clock. */
export class NearInTime<Item> {
  private readonly slots = new Map<number, Item[]>();

  add(item: Item, at: number, wall: number): void {
    for (const slot of this.slotsOf(at, wall)) {
      if (!this.slots.get(slot)?.push(item)) {
        this.slots.set(slot, [item]);
      }
    }
  }

  find(at: number, wall: number, test: (item: Item) => boolean): Item | undefined {
    for (const slot of this.slots.size > 0 ? this.slotsOf(at, wall) : []) {
      const found =
        this.slots.get(slot)?.find(test) ??
        this.slots.get(slot - 1)?.find(test) ??
        this.slots.get(slot + 1)?.find(test);
      if (found) {
        return found;
      }
    }
    return undefined;
  }

  private slotsOf(at: number, wall: number): number[] {
    return [Math.floor(at / REPEAT_WINDOW_MS), -Math.floor(wall / REPEAT_WINDOW_MS)];
  }
}

/** The type and level that the file gave, and the instant, whatever was corrected since. */
const rowOf = (reading: Known): [level?: string, at?: string] =>
  (isFromFile(reading) && (/^(.*) (\d+)$/.exec(reading.externalId ?? '')?.slice(1) as [string, string])) || [];

const rowKeysOf = (reading: Reading): string[] => {
  const [level, at] = rowOf(reading);
  const offset = wallInstantOf(reading.measuredAt) - instantOf(reading.measuredAt);
  return level ? [`${level} at ${at}`, `${level} wall ${Number(at) + offset}`] : [];
};

const distanceBetween = (a: Known, b: Known): number =>
  Math.abs(wallInstantOf(a.measuredAt) - wallInstantOf(b.measuredAt));

export const isNearUsualTime = (a: Known, b: Known): boolean => distanceBetween(a, b) <= USUAL_TIME_MS;

/** Finds the nearest reading of the same day and level. */
export class SameDay {
  private readonly byDate = new Map<string, Reading[]>();

  constructor(held: readonly Reading[]) {
    for (const reading of held) {
      const date = dateOf(reading.measuredAt);
      if (!this.byDate.get(date)?.push(reading)) this.byDate.set(date, [reading]);
    }
  }

  find(reading: Known, test: (other: Reading) => boolean): Reading | undefined {
    return this.all(reading)
      .filter(test)
      .sort((a, b) => distanceBetween(a, reading) - distanceBetween(b, reading))[0];
  }

  all(reading: Known): Reading[] {
    const [level] = rowOf(reading);
    const isSameLevel = (other: Reading): boolean =>
      isRepeatOf({ ...reading, measuredAt: other.measuredAt }, other) || Boolean(level && level === rowOf(other)[0]);
    return this.byDate.get(dateOf(reading.measuredAt))?.filter(isSameLevel) ?? [];
  }
}

/** The importing phone held this reading and found its rows to be others, or it was taken only after the import. */
const isRuledOut = (part: ImportPart | undefined, reading: Reading): boolean =>
  Boolean(part && (part.apartFrom.includes(reading.id) || instantOf(reading.measuredAt) > instantOf(part.importedAt)));

/**
 * For a reading that reaches the server, finds the held one that its phone did not know of. One of the two is always
 * imported, and never by the same import, since a file may hold one value twice. Each held one serves once.
 */
export const copyFinder = (
  held: readonly Reading[],
  parts: readonly ImportPart[],
): ((added: Reading) => Reading | undefined) => {
  const partOf = partFinder(parts);
  const [near, byRow] = [new NearInTime<Reading>(), new Map<string, Reading[]>()];
  for (const reading of held) {
    near.add(reading, instantOf(reading.measuredAt), wallInstantOf(reading.measuredAt));
    rowKeysOf(reading).forEach((key) => byRow.get(key)?.push(reading) ?? byRow.set(key, [reading]));
  }
  const sameDay = new SameDay(parts.some(({ untimed }) => untimed) ? held : []);
  const taken = new Set<Reading>();
  return (added) => {
    const isFree = (other: Reading): boolean =>
      !taken.has(other) && (isFromFile(added) ? importIdOf(added) !== importIdOf(other) : isFromFile(other));
    const isAtAnsweredTime = (other: Reading): boolean => {
      const [ours, theirs] = [partOf(added), partOf(other)];
      if (!(ours ?? theirs)?.untimed || (ours && theirs && !mayBeTwins(ours, theirs))) {
        return false;
      }
      if (isRuledOut(ours, other) || isRuledOut(theirs, added)) {
        return false;
      }
      return isNearUsualTime(added, other) || Boolean(theirs?.untimed && theirs.fileName === ours?.fileName);
    };
    const [at, wall] = [instantOf(added.measuredAt), wallInstantOf(added.measuredAt)];
    const copy =
      rowKeysOf(added)
        .flatMap((key) => byRow.get(key) ?? [])
        .find(isFree) ??
      near.find(at, wall, (other) => isFree(other) && isRepeatOf(added, other)) ??
      sameDay.find(added, (other) => isFree(other) && isAtAnsweredTime(other));
    if (copy) taken.add(copy);
    return copy;
  };
};
