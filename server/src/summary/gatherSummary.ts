import { dateAt, livedTimeAt, shiftDate, type DateRange } from '@protocol/core/calendar';
import { fastingNightsIn, type FastingNights } from '@protocol/core/progress';
import { DEFAULT_TARGETS, TARGETS_ID, type SensorDay, type Targets, type Unit } from '@protocol/core/records';
import { sensorFigures } from '@protocol/core/sensor';
import type { RecordStore } from '../records/recordStore';
import { gatherReadings, type ReadingFigures } from './gatherReadings';
import { gatherTasks, type TaskFigures } from './gatherTasks';
import { piecesOf } from './limits';

export interface Summary {
  name: string;
  email: string;
  range: DateRange;
  targets: Targets;
  glucoseUnit: Unit;
  tasks: TaskFigures;
  readings: ReadingFigures;
  nights: FastingNights;
  sensor: ReturnType<typeof sensorFigures>;
}

const gatherNights = async (records: RecordStore, range: DateRange): Promise<FastingNights> => {
  const nights = { known: 0, kept: 0 };
  for (const piece of piecesOf(range)) {
    const meals = await records.all('meals', { ...piece, from: shiftDate(piece.from, -1) });
    const { known, kept } = fastingNightsIn(meals, piece);
    nights.known += known;
    nights.kept += kept;
  }
  return nights;
};

/** A wearable's labels are most of a day's size, and enter no figure. */
const readSensorDays = async (records: RecordStore, range: DateRange): Promise<SensorDay[]> => {
  const days: SensorDay[] = [];
  for (const piece of piecesOf(range)) {
    for (const day of await records.all('sensor-days', piece)) days.push({ ...day, labels: undefined });
  }
  return days;
};

export const gatherSummary = async (
  records: RecordStore,
  email: string,
  range: DateRange,
  now: number,
): Promise<Summary> => {
  const { displayName, timezone, glucoseUnit } = await records.profile();
  const targets = (await records.get('targets', TARGETS_ID)) ?? DEFAULT_TARGETS;
  return {
    name: displayName.trim(),
    email,
    range,
    targets,
    glucoseUnit,
    tasks: await gatherTasks(records, range, dateAt(now, timezone)),
    readings: await gatherReadings(records, range, targets, glucoseUnit),
    nights: await gatherNights(records, range),
    sensor: sensorFigures(await readSensorDays(records, range), range, livedTimeAt(now, timezone)),
  };
};
