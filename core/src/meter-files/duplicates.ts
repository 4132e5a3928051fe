import { DAY_MS, instantOf, MINUTE_MS, wallInstantOf } from '../calendar';
import { classedLevel, convertGlucose, isRepeatOf } from '../readings';
import {
  FILE_ROW_PREFIX,
  SHORTEST_SENSOR_GAP_MS,
  type ImportPart,
  type Reading,
  type SensorDay,
  type SensorLevel,
} from '../records';
import { sensorValues, unpackRuns, type Timed } from '../sensor';
import { isNearUsualTime, NearInTime, SameDay } from './copies';
import { partFinder, readingIdsOf } from './importLog';
import { ROWS_PER_STEP, type FileReading, type FileSensorValue, type MeterFileContents, type Steps } from './types';

/** What the file said. It stays with a reading that is corrected, and goes with one that is deleted. */
const externalIdOf = (reading: FileReading): string =>
  `${FILE_ROW_PREFIX}${reading.type} ${classedLevel(reading)} ${instantOf(reading.measuredAt)}`;

export type FreshReading = FileReading & Pick<Reading, 'externalId'>;

export interface SortedReadings {
  fresh: FreshReading[];
  /** Those of the fresh ones whose time of day was an answer. */
  untimed: Set<FreshReading>;
  /** The ids of held readings that equal one of those, yet are others. The server must not join them. */
  lookAlikes: string[];
  duplicates: FileReading[];
  /** Imported before, and then deleted or corrected. Adding one again would undo that. */
  removed: FileReading[];
}

/** A row of an earlier import that no longer stands as the file had it. Only its type and time are known. */
interface Vacancy {
  isClaimed: boolean;
}

const vacancyKeys = (type: Reading['type'], at: number, wall: number, isByDay: boolean): string[] => [
  `${type} at ${at}`,
  `${type} wall ${wall}`,
  ...(isByDay ? [`${type} day ${Math.floor(wall / DAY_MS)}`] : []),
];

/** Says whether a row is one of those, each of which serves once. `isSameSheet` marks the logs whose times may differ. */
const vacancyClaimer = (
  parts: readonly ImportPart[],
  held: readonly Reading[],
  isSameSheet: (part: ImportPart) => boolean,
): ((reading: FileReading, isUntimed: boolean) => boolean) => {
  const byId = new Map(held.map((reading) => [reading.id, reading]));
  const byKey = new Map<string, Vacancy[]>();
  for (const part of parts) {
    const ids = readingIdsOf(part);
    unpackRuns(part.readings).forEach(({ at, wall, value: type }, place) => {
      const reading = byId.get(ids[place] as string);
      if (reading?.externalId !== (reading ? externalIdOf(reading) : '')) {
        const vacancy = { isClaimed: false };
        for (const key of vacancyKeys(type, at, wall, isSameSheet(part))) {
          if (!byKey.get(key)?.push(vacancy)) byKey.set(key, [vacancy]);
        }
      }
    });
  }
  return ({ type, measuredAt }, isUntimed) => {
    const keys = byKey.size > 0 ? vacancyKeys(type, instantOf(measuredAt), wallInstantOf(measuredAt), isUntimed) : [];
    const vacancy = keys.flatMap((key) => byKey.get(key) ?? []).find(({ isClaimed }) => !isClaimed);
    if (vacancy) vacancy.isClaimed = true;
    return Boolean(vacancy);
  };
};

/**
 * The rows with no time of their own that are held already, perhaps under another answer. Each held reading serves
 * once: first those near the time given, then those that this same sheet added at any time of the day.
 */
const heldThatDay = (
  untimed: ReadonlySet<FileReading>,
  sameDay: SameDay,
  isOfSameSheet: (reading: Reading) => boolean,
): Set<FileReading> => {
  const [found, taken] = [new Set<FileReading>(), new Set<Reading>()];
  for (const isMatch of [isNearUsualTime, (other: Reading) => isOfSameSheet(other)]) {
    for (const reading of untimed) {
      const copy =
        !found.has(reading) && sameDay.find(reading, (other) => !taken.has(other) && isMatch(other, reading));
      if (copy) {
        found.add(reading);
        taken.add(copy);
      }
    }
  }
  return found;
};

/** A duplicate repeats a held reading, or an earlier row of the file to the second. */
export function* separateDuplicates(
  { readings: incoming, untimed }: Pick<MeterFileContents, 'readings' | 'untimed'>,
  fileName: string,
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
  const isSameSheet = (part?: ImportPart): boolean => Boolean(part?.untimed) && part?.fileName === fileName;
  const partOf = partFinder(earlierImports);
  const claimsVacancy = vacancyClaimer(earlierImports, held, isSameSheet);
  const corrected = new Set(held.map(({ externalId }) => externalId));
  const sameDay = new SameDay(untimed.size > 0 ? held : []);
  const heldUntimed = heldThatDay(untimed, sameDay, (other) => isSameSheet(partOf(other)));
  const seen = new Set<string>();
  const sorted: SortedReadings = { fresh: [], untimed: new Set(), lookAlikes: [], duplicates: [], removed: [] };
  for (const reading of incoming) {
    const [at, wall] = [instantOf(reading.measuredAt), wallInstantOf(reading.measuredAt)];
    const externalId = externalIdOf(reading);
    if (
      seen.has(externalId) ||
      heldUntimed.has(reading) ||
      near.find(at, wall, (other) => isRepeatOf(reading, other))
    ) {
      sorted.duplicates.push(reading);
    } else if (claimsVacancy(reading, untimed.has(reading)) || corrected.has(externalId)) {
      sorted.removed.push(reading);
    } else {
      const fresh = { ...reading, externalId };
      sorted.fresh.push(fresh);
      if (untimed.has(reading)) {
        sorted.untimed.add(fresh);
        sorted.lookAlikes.push(...sameDay.all(reading).map(({ id }) => id));
      }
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
