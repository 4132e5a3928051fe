import { dateOf, shiftDate } from '@protocol/core/calendar';
import {
  readMeterFileInSteps,
  separateDuplicates,
  type FreshReading,
  type MeterFileOptions,
  type MeterFileQuestion,
  type MeterFileRefusal,
  type SkippedEntry,
  type SortedReadings,
  type Steps,
} from '@protocol/core/meter-files';
import type { Change, Replica } from '../store';

/** Takes a share from 0 to 1. */
type OnProgress = (share: number) => void;

export interface ImportPreview extends SortedReadings {
  status: 'preview';
  skipped: SkippedEntry[];
}

/** An import's readings have the ids `{id}.0` up to `{id}.{count - 1}`, so undoing it needs no list. */
export interface StoredImport {
  id: string;
  fileName: string;
  count: number;
}

export const LAST_IMPORT = 'last-import';

const LONGEST_PAUSE_MS = 40;
const READING_SHARE = 0.85;
// Each commit rewrites the index of all readings, so a fixed number of them keeps the time linear.
const MOST_COMMITS = 20;
const SMALLEST_COMMIT = 500;

const letScreenDraw = (): Promise<void> => new Promise((resolve) => setTimeout(resolve));

const runSteps = async <Result>(steps: Steps<Result>, onProgress: OnProgress): Promise<Result> => {
  let lastDrawn = Date.now();
  for (let step = steps.next(); ; step = steps.next()) {
    if (step.done) {
      return step.value;
    }
    if (Date.now() - lastDrawn >= LONGEST_PAUSE_MS) {
      onProgress(step.value);
      await letScreenDraw();
      lastDrawn = Date.now();
    }
  }
};

const commitSize = (count: number): number => Math.max(SMALLEST_COMMIT, Math.ceil(count / MOST_COMMITS));

/** Reads the file and compares it with what the device holds. Stores nothing. */
export const previewImport = async (
  replica: Replica,
  text: string,
  options: MeterFileOptions,
  onProgress: OnProgress = () => undefined,
): Promise<ImportPreview | MeterFileQuestion | MeterFileRefusal> => {
  const result = await runSteps(readMeterFileInSteps(text, options), (share) => onProgress(share * READING_SHARE));
  if (result.status !== 'read') {
    return result;
  }
  const { readings, skipped } = result;
  const [first, last] = [readings[0], readings.at(-1)];
  // The same moment can be held under another zone's date.
  const range = first &&
    last && { from: shiftDate(dateOf(first.measuredAt), -2), to: shiftDate(dateOf(last.measuredAt), 2) };
  const sorted = await runSteps(
    separateDuplicates(readings, range ? await replica.range('readings', range) : []),
    (share) => onProgress(READING_SHARE + share * (1 - READING_SHARE)),
  );
  return { status: 'preview', ...sorted, skipped };
};

/** If it stops part way, what was stored can be undone, and importing the file again adds the rest. */
export const storeImport = async (
  replica: Replica,
  readings: readonly FreshReading[],
  { id, fileName }: Omit<StoredImport, 'count'>,
  onProgress: OnProgress = () => undefined,
): Promise<void> => {
  const size = commitSize(readings.length);
  for (let start = 0; start < readings.length; start += size) {
    const changes = readings.slice(start, start + size).map((reading, index): Change => ({
      collection: 'readings',
      save: { ...reading, id: `${id}.${start + index}`, source: 'import' },
    }));
    const count = start + changes.length;
    // Noted first, so that no stored reading is ever beyond the reach of Undo.
    await replica.setLocal<StoredImport>(LAST_IMPORT, { id, fileName, count });
    await replica.commit(changes).catch(async (error: unknown) => {
      await replica.setLocal(LAST_IMPORT, start > 0 ? { id, fileName, count: start } : undefined);
      throw error;
    });
    onProgress(count / readings.length);
    await letScreenDraw();
  }
};

export const undoImport = async (
  replica: Replica,
  { id, count }: StoredImport,
  onProgress: OnProgress = () => undefined,
): Promise<void> => {
  const size = commitSize(count);
  for (let start = 0; start < count; start += size) {
    const length = Math.min(size, count - start);
    await replica.commit(
      Array.from({ length }, (_, index) => ({ collection: 'readings', remove: `${id}.${start + index}` })),
    );
    onProgress((start + length) / count);
    await letScreenDraw();
  }
  await replica.setLocal(LAST_IMPORT, undefined);
};
