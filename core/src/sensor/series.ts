import { dateOf, DAY_MS, MINUTE_MS, type LocalDate } from '../calendar';
import { compareText } from '../order';
import type { SensorDay, SensorLevel } from '../records';
import { unpackRuns, type Moment, type Timed } from './runs';

export type SensorValue = Moment<SensorLevel>;

type Day = Pick<SensorDay, 'id' | 'date' | 'runs'>;

/** The longest time that one value stands for. Anything longer is a gap. */
export const LONGEST_HOLD_MS = 15 * MINUTE_MS;

const SCALE_ENDS = { low: 40, high: 400 };

/** In mg/dL. */
export const sensorLevelOf = ({ value }: SensorValue): number =>
  typeof value === 'number' ? value : SCALE_ENDS[value];

export const minuteOfDay = ({ wall }: Pick<SensorValue, 'wall'>): number => (wall % DAY_MS) / MINUTE_MS;

const groupBy = <Item>(items: readonly Item[], dateOfItem: (item: Item) => LocalDate): Map<LocalDate, Item[]> => {
  const groups = new Map<LocalDate, Item[]>();
  for (const item of items) {
    if (!groups.get(dateOfItem(item))?.push(item)) {
      groups.set(dateOfItem(item), [item]);
    }
  }
  return groups;
};

export const groupByDate = <Item extends Pick<Timed<unknown>, 'measuredAt'>>(
  items: readonly Item[],
): Map<LocalDate, Item[]> => groupBy(items, ({ measuredAt }) => dateOf(measuredAt));

/** A value that two origins hold, as when two phones import one file, counts once. */
const joinOrigins = (days: readonly Day[]): SensorValue[] =>
  days
    .map(({ runs }) => unpackRuns(runs))
    .reduce((joined, next) => {
      const [instants, walls] = [new Set(joined.map(({ at }) => at)), new Set(joined.map(({ wall }) => wall))];
      return joined.concat(next.filter(({ at, wall }) => !instants.has(at) && !walls.has(wall)));
    })
    .sort((a, b) => a.at - b.at);

/** Every origin's values as one series, oldest first. Only one day is unpacked at a time. */
export function* sensorValues(days: readonly Day[]): Generator<SensorValue> {
  const byDate = groupBy(
    [...days].sort((a, b) => compareText(a.id, b.id)),
    ({ date }) => date,
  );
  for (const date of [...byDate.keys()].sort()) {
    yield* joinOrigins(byDate.get(date) as Day[]);
  }
}

export const countSensorValues = (days: readonly Day[]): number => [...sensorValues(days)].length;
