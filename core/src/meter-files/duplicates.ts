import { dateOf, HOUR_MS, instantOf, MINUTE_MS, wallInstantOf } from '../calendar';
import { classedLevel, convertGlucose, isRepeatOf, REPEAT_WINDOW_MS } from '../readings';
import {
  FILE_ROW_PREFIX,
  SHORTEST_SENSOR_GAP_MS,
  type ImportPart,
  type Reading,
  type SensorDay,
  type SensorLevel,
} from '../records';
import { sensorValues, unpackRuns, type Timed } from '../sensor';
import { readingIdsOf } from './importLog';
import { ROWS_PER_STEP, type FileReading, type FileSensorValue, type MeterFileContents, type Steps } from './types';

/** What the file said. It stays with a reading that is corrected, and goes with one that is deleted. */
const externalIdOf = (reading: FileReading): string =>
  `${FILE_ROW_PREFIX}${reading.type} ${classedLevel(reading)} ${instantOf(reading.measuredAt)}`;

export type FreshReading = FileReading & Pick<Reading, 'externalId'>;

export interface SortedReadings {
  fresh: FreshReading[];
  duplicates: FileReading[];
  /** Imported before, and then deleted or corrected. Adding one again would undo that. */
  removed: FileReading[];
}

/** Finds what lies within the window for a repeat, by instant or by wall clock. */
class NearInTime<Item> {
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

/** A file's row as it was imported, by instant and by wall clock, whatever was corrected since. */
const rowKeysOf = ({ externalId, measuredAt }: Reading): string[] => {
  const [, row, at] = (externalId?.startsWith(FILE_ROW_PREFIX) && /^(.*) (\d+)$/.exec(externalId)) || [];
  const offset = wallInstantOf(measuredAt) - instantOf(measuredAt);
  return row ? [`${row} at ${at}`, `${row} wall ${Number(at) + offset}`] : [];
};

/** Finds the held readings that an imported one repeats, among them those that came from its row and were corrected. */
export const copyFinder = (
  held: readonly Reading[],
): ((imported: Reading, test: (copy: Reading) => boolean) => Reading | undefined) => {
  const near = new NearInTime<Reading>();
  const byRow = new Map<string, Reading>();
  for (const reading of held) {
    near.add(reading, instantOf(reading.measuredAt), wallInstantOf(reading.measuredAt));
    rowKeysOf(reading).forEach((key) => byRow.set(key, reading));
  }
  return (imported, test) =>
    rowKeysOf(imported)
      .flatMap((key) => byRow.get(key) ?? [])
      .find(test) ??
    near.find(
      instantOf(imported.measuredAt),
      wallInstantOf(imported.measuredAt),
      (other) => isRepeatOf(imported, other) && test(other),
    );
};

/** A row of an earlier import that no longer stands as the file had it. Only its type and time are known. */
interface Vacancy {
  type: Reading['type'];
  at: number;
  wall: number;
  isClaimed?: boolean;
}

const vacanciesIn = (parts: readonly ImportPart[], held: readonly Reading[]): NearInTime<Vacancy> => {
  const byId = new Map(held.map((reading) => [reading.id, reading]));
  const vacancies = new NearInTime<Vacancy>();
  for (const part of parts) {
    const ids = readingIdsOf(part);
    unpackRuns(part.readings).forEach(({ at, wall, value: type }, place) => {
      const reading = byId.get(ids[place] as string);
      if (reading?.externalId !== (reading ? externalIdOf(reading) : '')) {
        vacancies.add({ type, at, wall }, at, wall);
      }
    });
  }
  return vacancies;
};

/** How far a reading may lie from the time at which the patient says that they usually measure. */
const USUAL_TIME_MS = 4 * HOUR_MS;

/** For a row with no time of its own, which another phone may have been given another for. Each held one serves once. */
const sameDayMatcher = (held: readonly Reading[]): ((reading: FileReading) => boolean) => {
  const byDate = new Map<string, Set<Reading>>();
  for (const reading of held) {
    const date = dateOf(reading.measuredAt);
    byDate.set(date, (byDate.get(date) ?? new Set<Reading>()).add(reading));
  }
  return (reading) => {
    const ofDay = byDate.get(dateOf(reading.measuredAt)) ?? new Set<Reading>();
    const distanceTo = ({ measuredAt }: Reading): number =>
      Math.abs(wallInstantOf(measuredAt) - wallInstantOf(reading.measuredAt));
    const [nearest] = [...ofDay]
      .filter(
        (other) =>
          distanceTo(other) <= USUAL_TIME_MS && isRepeatOf({ ...reading, measuredAt: other.measuredAt }, other),
      )
      .sort((a, b) => distanceTo(a) - distanceTo(b));
    return nearest !== undefined && ofDay.delete(nearest);
  };
};

/** A duplicate repeats a held reading, or an earlier row of the file to the second. */
export function* separateDuplicates(
  { readings: incoming, untimed }: Pick<MeterFileContents, 'readings' | 'untimed'>,
  held: readonly Reading[],
  earlierImports: readonly ImportPart[],
): Steps<SortedReadings> {
  const total = held.length + incoming.length;
  let done = 0;
  const near = new NearInTime<Reading>();
  for (const reading of held) {
    near.add(reading, instantOf(reading.measuredAt), wallInstantOf(reading.measuredAt));
    if (++done % ROWS_PER_STEP === 0) {
      yield done / total;
    }
  }
  const vacancies = vacanciesIn(earlierImports, held);
  const corrected = new Set(held.map(({ externalId }) => externalId));
  const isHeldThatDay = sameDayMatcher(untimed.size > 0 ? held : []);
  const seen = new Set<string>();
  const sorted: SortedReadings = { fresh: [], duplicates: [], removed: [] };
  for (const reading of incoming) {
    const [at, wall] = [instantOf(reading.measuredAt), wallInstantOf(reading.measuredAt)];
    const externalId = externalIdOf(reading);
    if (
      seen.has(externalId) ||
      (untimed.has(reading) && isHeldThatDay(reading)) ||
      near.find(at, wall, (other) => isRepeatOf(reading, other))
    ) {
      sorted.duplicates.push(reading);
    } else {
      const vacancy = vacancies.find(
        at,
        wall,
        (each) => !each.isClaimed && each.type === reading.type && (each.at === at || each.wall === wall),
      );
      if (vacancy) vacancy.isClaimed = true;
      if (vacancy || corrected.has(externalId)) sorted.removed.push(reading);
      else sorted.fresh.push({ ...reading, externalId });
    }
    seen.add(externalId);
    if (++done % ROWS_PER_STEP === 0) {
      yield done / total;
    }
  }
  return sorted;
}

/** Whole mg/dL lose nothing of a value in mmol/L, whose steps are nearly twice as wide. */
const levelOf = ({ value, unit, qualifier }: FileSensorValue): SensorLevel =>
  value === null ? (qualifier ?? 'low') : Math.round(convertGlucose(value, unit, 'mg/dL'));

/** The values that the series lacks, in mg/dL. `incoming` is oldest first. */
export function* freshSensorValues(
  incoming: readonly FileSensorValue[],
  heldDays: readonly SensorDay[],
): Steps<Timed<SensorLevel>[]> {
  const near = new NearInTime<{ at: number; wall: number; value: SensorLevel }>();
  for (const held of sensorValues(heldDays)) {
    near.add(held, held.at, held.wall);
  }
  const fresh: Timed<SensorLevel>[] = [];
  let last = -Infinity;
  for (const [place, each] of incoming.entries()) {
    const { measuredAt } = each;
    const [at, wall, value] = [instantOf(measuredAt), wallInstantOf(measuredAt), levelOf(each)];
    // Within a minute, since a sensor may well give one value twice in two.
    const isHeld = near.find(
      at,
      wall,
      (held) =>
        held.at === at ||
        (held.value === value && Math.min(Math.abs(held.at - at), Math.abs(held.wall - wall)) < MINUTE_MS),
    );
    if (at - last >= SHORTEST_SENSOR_GAP_MS) {
      last = at;
      if (!isHeld) fresh.push({ measuredAt, value });
    }
    if ((place + 1) % ROWS_PER_STEP === 0) {
      yield place / incoming.length;
    }
  }
  return fresh;
}
