import { dateOf, DAY_MS, earlierDate, instantOf, laterDate, type DateRange, type LivedTime } from '../calendar';
import { compareText } from '../order';
import { IMPORT_PART_SIZE, type ImportPart, type Run } from '../records';
import { livedTimeOfMoment, unpackRuns, type Moment } from '../sensor';

// An import leaves a log in parts, which sync like any record. It says when each reading was measured, never its value.

/** The id of a part is that of its first reading. */
const idsOf = ({ id }: Pick<ImportPart, 'id'>): { importId: string; first: number } => {
  const dot = id.lastIndexOf('.');
  return { importId: id.slice(0, dot), first: Number(id.slice(dot + 1)) };
};

/** Of a part, or of a reading that an import added. */
export const importIdOf = (record: Pick<ImportPart, 'id'>): string => idsOf(record).importId;

export const readingIdsOf = (part: ImportPart): string[] => {
  const { importId, first } = idsOf(part);
  return part.readings.flatMap(({ values }) => values).map((_, place) => `${importId}.${first + place}`);
};

export const sensorDayIdsOf = (part: ImportPart): string[] =>
  unpackRuns(part.sensorDays).map((moment) => `${idsOf(part).importId}:${dateOf(livedTimeOfMoment(moment))}`);

type Logged = Pick<ImportPart, 'readings' | 'sensorDays' | 'untimed' | 'fileName'>;

/** A reading's type, or for a sensor's day the number of its values. */
const momentsOf = ({ readings, sensorDays }: Logged): Moment<string | number>[] =>
  unpackRuns([...readings, ...sensorDays] as Run<string | number>[]);

/** What another phone's log would say of the same row. A sheet with no times may have been given others there. */
const keysOf = ({ untimed, fileName }: Logged, { at, wall, value }: Moment<string | number>): string[] => {
  const kind = typeof value === 'string' ? value : 'sensor';
  const ofDay = untimed ? [`${kind} day ${Math.floor(wall / DAY_MS)} ${fileName}`] : [];
  return [...ofDay, `${kind} at ${at}`, `${kind} wall ${wall}`];
};

const allKeysOf = (part: Logged): string[] => momentsOf(part).flatMap((moment) => keysOf(part, moment));

/** They are of two imports, and neither phone had seen the other's. */
export const mayBeTwins = (a: ImportPart, b: ImportPart): boolean => {
  const [idA, idB] = [importIdOf(a), importIdOf(b)];
  return idA !== idB && !a.apartFrom.includes(idB) && !b.apartFrom.includes(idA);
};

/** Finds the part that logs a reading. */
export const partFinder = (parts: readonly ImportPart[]): ((reading: { id: string }) => ImportPart | undefined) => {
  const byId = new Map(parts.map((part) => [part.id, part]));
  return (reading) => {
    const { importId, first } = idsOf(reading);
    return byId.get(`${importId}.${first - (first % IMPORT_PART_SIZE)}`);
  };
};

/** The instants that hold a part's readings, with a day to spare for another zone or answer. */
const spanOf = ({ readings }: ImportPart): { from: number; to: number } => {
  const ends = readings.flatMap(({ from, gaps }) =>
    [0, gaps.reduce((sum, gap) => sum + gap, 0)].map((seconds) => instantOf(from) + seconds * 1000),
  );
  return { from: Math.min(...ends) - DAY_MS, to: Math.max(...ends) + DAY_MS };
};

/** By id, the ids that other imports gave to the same row. It needs no value, so it also serves a deleted reading. */
export const twinsOf = (ids: readonly string[], parts: readonly ImportPart[]): Map<string, string[]> => {
  const partOf = partFinder(parts);
  const own = [...new Set(ids.flatMap((id) => partOf({ id }) ?? []))];
  const spans = own.map(spanOf);
  const others = parts.filter((part) => {
    const { from, to } = spanOf(part);
    return spans.some(
      (span, place) => span.from <= to && from <= span.to && mayBeTwins(own[place] as ImportPart, part),
    );
  });
  const byKey = new Map<string, Map<ImportPart, string[]>>();
  for (const part of others.length > 0 ? new Set([...own, ...others]) : []) {
    const readingIds = readingIdsOf(part);
    unpackRuns(part.readings).forEach((moment, place) => {
      for (const key of keysOf(part, moment)) {
        const byPart = byKey.get(key) ?? (own.includes(part) ? new Map<ImportPart, string[]>() : undefined);
        if (byPart) byKey.set(key, byPart.set(part, [...(byPart.get(part) ?? []), readingIds[place] as string]));
      }
    });
  }
  const twins = new Map(ids.map((id): [string, string[]] => [id, []]));
  for (const byPart of byKey.values()) {
    for (const [part, rows] of byPart) {
      // Rows at one time are told apart by their order, which holds only if both logs have them all.
      const alike = [...byPart].filter(([other, { length }]) => length === rows.length && mayBeTwins(part, other));
      rows.forEach((id, place) => twins.get(id)?.push(...alike.map(([, theirs]) => theirs[place] as string)));
    }
  }
  return twins;
};

/** The held imports that have a reading of the same type and time as one of a new import's, yet another value. */
export const importsAtSameTimes = (fresh: readonly Logged[], held: readonly ImportPart[]): string[] => {
  const keys = new Set(held.length > 0 ? fresh.flatMap(allKeysOf) : []);
  const meeting = held.filter((part) => allKeysOf(part).some((key) => keys.has(key)));
  return [...new Set(meeting.map((part) => idsOf(part).importId))];
};

/** One import as the patient knows it. */
export interface LoggedImport {
  id: string;
  /** Empty for an import from before version 1.2. */
  fileNames: string[];
  importedAt: LivedTime;
  range: DateRange;
  readingCount: number;
  sensorCount: number;
  parts: ImportPart[];
}

/**
 * Newest first. Devices that import the same rows before they sync each log them, and the server keeps one copy.
 * Such imports are one here, so that undoing it leaves nothing.
 */
export const loggedImports = (parts: readonly ImportPart[]): LoggedImport[] => {
  const byImport = new Map<string, LoggedImport>();
  const firstToLog = new Map<string, ImportPart>();
  const ordered = [...parts].sort(
    (a, b) => Date.parse(a.importedAt) - Date.parse(b.importedAt) || compareText(a.id, b.id),
  );
  const join = (kept: LoggedImport, other: LoggedImport): void => {
    kept.fileNames = [...new Set([...kept.fileNames, ...other.fileNames])];
    kept.range = { from: earlierDate(kept.range.from, other.range.from), to: laterDate(kept.range.to, other.range.to) };
    kept.readingCount += other.readingCount;
    kept.sensorCount += other.sensorCount;
    kept.parts.push(...other.parts);
    other.parts.forEach((part) => byImport.set(idsOf(part).importId, kept));
  };

  for (const part of ordered) {
    const { importId } = idsOf(part);
    const moments = momentsOf(part);
    const walls = moments.map(({ wall }) => wall);
    const [from, to] = [Math.min(...walls), Math.max(...walls)].map((wall) =>
      new Date(wall).toISOString().slice(0, 10),
    );
    const own: LoggedImport = {
      id: importId,
      fileNames: part.fileName ? [part.fileName] : [],
      importedAt: part.importedAt,
      range: { from, to } as DateRange,
      readingCount: 0,
      sensorCount: 0,
      parts: [part],
    };
    const relatives = new Set([importId]);
    for (const moment of moments) {
      const keys = keysOf(part, moment);
      const twin = keys.map((key) => firstToLog.get(key)).find((other) => other && mayBeTwins(part, other));
      if (twin) {
        relatives.add(idsOf(twin).importId);
      } else {
        keys.forEach((key) => firstToLog.set(key, part));
        if (typeof moment.value === 'string') own.readingCount++;
        else own.sensorCount += moment.value;
      }
    }
    const [kept = own, ...others] = new Set([...[...relatives].flatMap((id) => byImport.get(id) ?? []), own]);
    byImport.set(importId, byImport.get(importId) ?? kept);
    others.forEach((other) => join(kept, other));
  }
  return [...new Set(byImport.values())].sort((a, b) => Date.parse(b.importedAt) - Date.parse(a.importedAt));
};
