import { dateOf, earlierDate, laterDate, type DateRange, type LivedTime } from '../calendar';
import { compareText } from '../order';
import type { ImportPart, Run } from '../records';
import { livedTimeOfMoment, unpackRuns, type Moment } from '../sensor';

// An import leaves a log in parts, which sync like any record. It says when each reading was measured, never its value.

/** The id of a part is that of its first reading. */
const idsOf = ({ id }: Pick<ImportPart, 'id'>): { importId: string; first: number } => {
  const dot = id.lastIndexOf('.');
  return { importId: id.slice(0, dot), first: Number(id.slice(dot + 1)) };
};

export const readingIdsOf = (part: ImportPart): string[] => {
  const { importId, first } = idsOf(part);
  return part.readings.flatMap(({ values }) => values).map((_, place) => `${importId}.${first + place}`);
};

export const sensorDayIdsOf = (part: ImportPart): string[] =>
  unpackRuns(part.sensorDays).map((moment) => `${idsOf(part).importId}:${dateOf(livedTimeOfMoment(moment))}`);

type Logged = Pick<ImportPart, 'readings' | 'sensorDays'>;

/** A reading's type, or for a sensor's day the number of its values. */
const momentsOf = ({ readings, sensorDays }: Logged): Moment<string | number>[] =>
  unpackRuns([...readings, ...sensorDays] as Run<string | number>[]);

const keysOf = ({ at, wall, value }: Moment<string | number>): string[] => {
  const kind = typeof value === 'string' ? value : 'sensor';
  return [`${kind} at ${at}`, `${kind} wall ${wall}`];
};

/** The held imports that have a reading of the same type and time as one of a new import's, yet another value. */
export const importsAtSameTimes = (fresh: readonly Logged[], held: readonly ImportPart[]): string[] => {
  const keys = new Set(held.length > 0 ? fresh.flatMap(momentsOf).flatMap(keysOf) : []);
  const meeting = held.filter((part) => momentsOf(part).some((moment) => keysOf(moment).some((key) => keys.has(key))));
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
  const isTwin = (a: ImportPart, b: ImportPart): boolean => {
    const [idA, idB] = [idsOf(a).importId, idsOf(b).importId];
    return idA !== idB && !a.apartFrom.includes(idB) && !b.apartFrom.includes(idA);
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
      const keys = keysOf(moment);
      const twin = keys.map((key) => firstToLog.get(key)).find((other) => other && isTwin(part, other));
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
