import { dateOf, shiftDate, type DateRange, type LivedTime } from '@protocol/core/calendar';
import {
  EVERYONE,
  freshSensorValues,
  importsAtSameTimes,
  readingIdsOf,
  readMeterFileInSteps,
  sensorDayIdsOf,
  separateDuplicates,
  type FileSheet,
  type LoggedImport,
  type MeterFileAnswers,
  type MeterFileContents,
  type MeterFileOptions,
  type MeterFileQuestion,
  type MeterFileRefusal,
  type SortedReadings,
  type Steps,
} from '@protocol/core/meter-files';
import {
  IMPORT_PART_SIZE,
  layoutAnswersSchema,
  LONGEST_FILE_NAME,
  MOST_APART,
  type ImportPart,
  type SensorLevel,
} from '@protocol/core/records';
import { groupByDate, packRuns, type Timed } from '@protocol/core/sensor';
import { markOf } from '@protocol/core/sync';
import type { Change, Replica } from '../store';

/** Takes a share from 0 to 1. */
type OnProgress = (share: number) => void;

export interface PickedFile {
  name: string;
  sheets: readonly FileSheet[];
}

export interface ImportPreview
  extends SortedReadings, Pick<MeterFileContents, 'skipped' | 'columns' | 'layout' | 'answers'> {
  status: 'preview';
  fileName: string;
  /** Those that the series lacks. */
  sensor: Timed<SensorLevel>[];
  heldSensorCount: number;
}

const LONGEST_PAUSE_MS = 40;
const READING_SHARE = 0.8;
// Each commit rewrites the index of all readings, so a fixed number of them keeps the time linear.
const USUAL_COMMITS = 20;
// More would touch more keys than an older Android's storage takes at once.
const MOST_PARTS_PER_COMMIT = 10;
const SENSOR_DAYS_PER_PART = 28;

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

const inGroupsOf = <Item>(size: number, items: readonly Item[]): Item[][] =>
  Array.from({ length: Math.ceil(items.length / size) }, (_, place) => items.slice(place * size, (place + 1) * size));

/** The same moment can be held under another zone's date. */
const datesAround = (items: readonly { measuredAt: LivedTime }[]): DateRange | undefined => {
  const [first, last] = [items[0], items.at(-1)];
  return first && last && { from: shiftDate(dateOf(first.measuredAt), -2), to: shiftDate(dateOf(last.measuredAt), 2) };
};

/** Answers are kept in the log, so they reach every device, and go when their import is undone. */
const recallFrom = (parts: readonly ImportPart[], layout: string): MeterFileAnswers | undefined => {
  const mark = markOf(layout);
  const [latest] = parts
    .filter(({ answers }) => answers?.layout === mark)
    .sort((a, b) => Date.parse(b.importedAt) - Date.parse(a.importedAt));
  return latest?.answers as MeterFileAnswers | undefined;
};

/** Reads the file and compares it with what the device holds. Stores nothing. */
export const previewImport = async (
  replica: Replica,
  { name, sheets }: PickedFile,
  options: MeterFileOptions,
  onProgress: OnProgress = () => undefined,
): Promise<ImportPreview | MeterFileQuestion | MeterFileRefusal> => {
  const fileName = name.slice(0, LONGEST_FILE_NAME);
  const logs = await replica.range('imports');
  const reading = readMeterFileInSteps(sheets, { recall: (layout) => recallFrom(logs, layout), ...options });
  const result = await runSteps(reading, (share) => onProgress(share * READING_SHARE));
  if (result.status !== 'read') {
    return result;
  }
  const { readings, untimed, sensor: values, ...rest } = result;
  const comparing = (half: number) => (share: number) =>
    onProgress(READING_SHARE + ((1 - READING_SHARE) * (half + share)) / 2);
  const [readingDates, sensorDates] = [datesAround(readings), datesAround(values)];
  const held = readingDates ? await replica.range('readings', readingDates) : [];
  const sorted = await runSteps(separateDuplicates({ readings, untimed }, fileName, held, logs), comparing(0));
  const heldDays = sensorDates ? await replica.range('sensor-days', sensorDates) : [];
  const sensor = await runSteps(freshSensorValues(values, heldDays), comparing(1));
  return { ...rest, ...sorted, status: 'preview', fileName, sensor, heldSensorCount: values.length - sensor.length };
};

/** The year, the sheet and a name belong to one file, so they are asked each time. */
const answersToKeep = ({ layout, answers }: ImportPreview, earlier?: MeterFileAnswers): ImportPart['answers'] => {
  const kept = {
    columns: answers.columns,
    times: answers.times ? { ...earlier?.times, ...answers.times } : earlier?.times,
    dateOrder: answers.dateOrder ?? earlier?.dateOrder,
    unit: answers.unit ?? earlier?.unit,
    halfOfDay: answers.halfOfDay ?? earlier?.halfOfDay,
    person: answers.person === EVERYONE ? EVERYONE : undefined,
  };
  const isWorthKeeping = layout && (earlier || Object.values(kept).some(Boolean));
  return isWorthKeeping ? layoutAnswersSchema.safeParse({ ...kept, layout: markOf(layout) }).data : undefined;
};

/** Each item's changes stay together in one commit. */
const commitInTurn = async <Item>(
  replica: Replica,
  items: readonly Item[],
  changesOf: (item: Item) => Change[],
  onProgress: OnProgress,
): Promise<void> => {
  const groups = inGroupsOf(Math.min(Math.ceil(items.length / USUAL_COMMITS), MOST_PARTS_PER_COMMIT), items);
  for (const [place, group] of groups.entries()) {
    await replica.commit(group.flatMap(changesOf));
    onProgress((place + 1) / groups.length);
    await letScreenDraw();
  }
};

/** If it stops part way, what was stored can be undone, and importing the file again adds the rest. */
export const storeImport = async (
  replica: Replica,
  preview: ImportPreview,
  { id, importedAt }: Pick<ImportPart, 'id' | 'importedAt'>,
  onProgress: OnProgress = () => undefined,
): Promise<void> => {
  const { fileName, fresh, untimed, layout } = preview;
  const logs = await replica.range('imports');
  const answers = answersToKeep(preview, recallFrom(logs, layout));
  const parts = [
    ...[fresh.filter((reading) => !untimed.has(reading)), [...untimed]]
      .flatMap((some) => inGroupsOf(IMPORT_PART_SIZE, some))
      .map((readings) => ({ readings, days: [] })),
    ...inGroupsOf(SENSOR_DAYS_PER_PART, [...groupByDate(preview.sensor)]).map((days) => ({ readings: [], days })),
  ].map(({ readings, days }, place) => ({
    first: place * IMPORT_PART_SIZE,
    readings,
    days,
    log: {
      fileName,
      untimed: readings.some((reading) => untimed.has(reading)) || undefined,
      answers: place === 0 ? answers : undefined,
      readings: packRuns(readings.map(({ measuredAt, type }) => ({ measuredAt, value: type }))),
      sensorDays: packRuns(days.map(([, values]) => ({ ...(values[0] as Timed<SensorLevel>), value: values.length }))),
    },
  }));
  const atSameTimes = importsAtSameTimes(
    parts.map(({ log }) => log),
    logs,
  );
  const apartFrom = [...new Set([...atSameTimes, ...preview.lookAlikes])].slice(0, MOST_APART);
  await commitInTurn(
    replica,
    parts,
    ({ first, readings, days, log }) => [
      // The log goes first, so that no device ever holds a reading that it cannot undo.
      { collection: 'imports', save: { id: `${id}.${first}`, importedAt, apartFrom, ...log } },
      ...readings.map((reading, place): Change => ({
        collection: 'readings',
        save: { ...reading, id: `${id}.${first + place}`, source: 'import' },
      })),
      ...days.map(([date, values]): Change => ({
        collection: 'sensor-days',
        save: { id: `${id}:${date}`, date, runs: packRuns(values) },
      })),
    ],
    onProgress,
  );
};

export const undoImport = (
  replica: Replica,
  { parts }: LoggedImport,
  onProgress: OnProgress = () => undefined,
): Promise<void> =>
  commitInTurn(
    replica,
    parts,
    (part) => [
      // The log goes first, so that the server never takes these for readings that the patient deleted one by one.
      { collection: 'imports', remove: part.id },
      ...readingIdsOf(part).map((remove): Change => ({ collection: 'readings', remove })),
      ...sensorDayIdsOf(part).map((remove): Change => ({ collection: 'sensor-days', remove })),
    ],
    onProgress,
  );
