import { dateOf, instantOf, isWithin, shiftDate, type DateRange } from '@protocol/core/calendar';
import {
  adviceFor,
  glucoseKetoneIndexes,
  isFastingGlucose,
  isKetone,
  levelIn,
  neighboursAmong,
  statisticsOf,
  type Advice,
  type TimePoint,
} from '@protocol/core/readings';
import type { Reading, ReadingType, Targets, Unit } from '@protocol/core/records';
import type { ListPosition, RecordStore } from '../records/recordStore';
import { MOST_ROWS, piecesOf } from './limits';

const READINGS_PER_QUERY = 5000;

export interface Flag extends Advice {
  reading: Reading;
}

export type Group = 'ketones' | 'fasting' | 'notFasting';

export interface ReadingFigures {
  groups: Record<Group, { levels: number[]; inTarget: number }>;
  /** Oldest first. */
  points: Record<ReadingType, TimePoint[]>;
  indexes: number[];
  /** Urgent ones first, then newest first; at most `MOST_ROWS`. */
  flags: Flag[];
  flagCounts: Record<Advice['level'], number>;
}

const flagsAmong = (readings: readonly Reading[], around: readonly Reading[], targets: Targets): Flag[] => {
  const neighboursOf = neighboursAmong(around);
  return readings.flatMap((reading) => {
    // Ketones that are high only beside high glucose flag themselves, so glucose is judged alone.
    const advice = adviceFor(reading, isKetone(reading) ? neighboursOf(reading) : [], targets);
    return advice ? [{ ...advice, reading }] : [];
  });
};

/** Placed by the clock on the wall, as the period is. */
export const pointOf = (reading: Reading, glucoseUnit: Unit): TimePoint => ({
  time: Date.parse(`${reading.measuredAt.slice(0, 19)}Z`),
  value: levelIn(reading, glucoseUnit),
});

const groupOf = (reading: Reading): Group => {
  if (isKetone(reading)) return 'ketones';
  return isFastingGlucose(reading) ? 'fasting' : 'notFasting';
};

const gravestFirst = (a: Flag, b: Flag): number =>
  Number(b.level === 'urgent') - Number(a.level === 'urgent') ||
  instantOf(b.reading.measuredAt) - instantOf(a.reading.measuredAt);

/** Notes are most of a reading's size, so they are read again for the few that are listed. */
const readWithoutNotes = async (records: RecordStore, range: DateRange): Promise<Reading[]> => {
  const readings: Reading[] = [];
  for (let position: ListPosition | null = [range.from, ''], size = 100; position && position[0] <= range.to;) {
    const { items, next }: { items: Reading[]; next: ListPosition | null } = await records.page(
      'readings',
      position,
      size,
    );
    for (const item of items) if (dateOf(item.measuredAt) <= range.to) readings.push({ ...item, note: null });
    [position, size] = [next, Math.min(READINGS_PER_QUERY, 2 * size)];
  }
  return readings;
};

export const gatherReadings = async (
  records: RecordStore,
  range: DateRange,
  targets: Targets,
  glucoseUnit: Unit,
): Promise<ReadingFigures> => {
  const figures: ReadingFigures = {
    groups: {
      ketones: { levels: [], inTarget: 0 },
      fasting: { levels: [], inTarget: 0 },
      notFasting: { levels: [], inTarget: 0 },
    },
    points: { ketone: [], glucose: [] },
    indexes: [],
    flags: [],
    flagCounts: { urgent: 0, retest: 0 },
  };
  for (const piece of piecesOf(range)) {
    // A reading just outside can raise the level of one inside, or pair with it.
    const around = await readWithoutNotes(records, { from: shiftDate(piece.from, -1), to: shiftDate(piece.to, 1) });
    const isInside = ({ measuredAt }: Reading): boolean => isWithin(dateOf(measuredAt), piece);
    const inside = around.filter(isInside);
    for (const reading of inside) {
      const point = pointOf(reading, glucoseUnit);
      figures.groups[groupOf(reading)].levels.push(point.value);
      figures.points[reading.type].push(point);
    }
    for (const [name, group] of Object.entries(figures.groups)) {
      const members = inside.filter((reading) => groupOf(reading) === name);
      group.inTarget += statisticsOf(members, targets, glucoseUnit, around)?.inTarget ?? 0;
    }
    for (const { glucose, index } of glucoseKetoneIndexes(around)) if (isInside(glucose)) figures.indexes.push(index);
    const flags = flagsAmong(inside, around, targets);
    for (const { level } of flags) figures.flagCounts[level]++;
    if (flags.length > 0) figures.flags = [...flags, ...figures.flags].sort(gravestFirst).slice(0, MOST_ROWS);
  }
  for (const points of Object.values(figures.points)) points.sort((a, b) => a.time - b.time);
  for (const flag of figures.flags) flag.reading = (await records.get('readings', flag.reading.id)) ?? flag.reading;
  return figures;
};
